import { mdiShieldOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/common';
import { sessions } from '@/services/session';

const open = (): void => void Linking.openURL(`${sessions.servers.chosen}/privacy`);

export function PrivacyButton(): ReactElement {
  return <Button variant="text" icon={mdiShieldOutline} label="Privacy" onPress={open} />;
}
