import { mdiBellOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Card, toast, ToggleRow } from '@/components/common';
import { useDeviceValue } from '@/hooks/session';
import { REMINDERS_KEY } from '@/presenters/widgets/reminders';
import { hasAppIcons } from '@/services/device/appIcon';
import { push } from '@/services/device/push';
import { AppIconChoice } from './AppIconChoice';

export function PhoneSettings(): ReactElement {
  const [wanted = false, setWanted] = useDeviceValue<boolean>(REMINDERS_KEY);

  async function switchReminders(on: boolean): Promise<void> {
    if (!on || (await push.register())) return setWanted(on);
    toast('Notifications are off for this app in the phone’s settings.', {
      label: 'Open settings',
      onPress: () => void Linking.openSettings(),
    });
  }

  return (
    <>
      <Card flush>
        <ToggleRow
          icon={mdiBellOutline}
          title="Notifications"
          subtitle="An hour before you tee off, and when your handicap is still to confirm"
          value={wanted}
          onChange={switchReminders}
        />
      </Card>
      {hasAppIcons() && <AppIconChoice />}
    </>
  );
}
