import { useEffect } from 'react';
import { useAppNavigation } from '@/hooks/routes';
import { useNote, useView } from '@/hooks/session';
import { push } from '@/services/device/push';
import { REMINDERS_NOTE, remindersFor } from '@/services/glance/reminders';

/** Asks for leave to notify once there is a round to remind of, and opens the round of a tapped reminder. */
export function ReminderWatch(): null {
  const navigation = useAppNavigation();
  const [wanted, setWanted] = useNote<boolean>(REMINDERS_NOTE);
  const rounds = useView((view) => view.rounds);
  const profile = useView((view) => view.profile);
  const needed = wanted ?? remindersFor({ rounds, profile }, Date.now()).length > 0;

  useEffect(() => {
    if (needed) void push.register().then(setWanted);
  }, [needed, setWanted]);
  useEffect(() => push.onReceive((id) => navigation.navigate('Round', { id })), [navigation]);
  return null;
}
