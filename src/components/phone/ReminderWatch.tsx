import { useEffect } from 'react';
import { useAppNavigation } from '@/hooks/routes';
import { useDeviceValue, useView } from '@/hooks/session';
import { REMINDERS_KEY, remindersFor } from '@/presenters/widgets/reminders';
import { push } from '@/services/device/push';

/** Asks for leave to notify once there is a round to remind of, and opens the round of a tapped reminder. */
export function ReminderWatch(): null {
  const navigation = useAppNavigation();
  const [wanted, setWanted] = useDeviceValue<boolean>(REMINDERS_KEY);
  const rounds = useView((view) => view.rounds);
  const profile = useView((view) => view.profile);
  const needed = wanted ?? remindersFor({ rounds, profile }, Date.now()).length > 0;

  useEffect(() => {
    if (needed) void push.register().then(setWanted);
  }, [needed, setWanted]);
  useEffect(() => push.onReceive((id) => navigation.navigate('Round', { id })), [navigation]);
  return null;
}
