import { mdiAccountCircle, mdiCloudSyncOutline, mdiLockOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { DownloadDataRow } from '@/components/account/DownloadDataRow';
import { LeaveAccount } from '@/components/account/LeaveAccount';
import { NameAndIndexSheet } from '@/components/account/NameAndIndexSheet';
import { PasswordSheet } from '@/components/account/PasswordSheet';
import { PrivacyButton } from '@/components/account/PrivacyButton';
import { Card, Page, Row } from '@/components/common';
import { PhoneSettings, ServerRow } from '@/components/phone';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { asUsualPlayer } from '@/contract/players';
import { displayName } from '@/contract/schemas/account';
import { formatIndex } from '@/golf/notation';
import type { ScreenProps } from '@/hooks/routes';
import { useSession, useView } from '@/hooks/session';
import { useSubmit } from '@/hooks/useSubmit';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { hasPassword } = useSession();
  const profile = useView((view) => view.profile);
  const submit = useSubmit();
  const [sheet, setSheet] = useState<'profile' | 'password'>();
  const close = (): void => setSheet(undefined);
  const index = `Handicap index: ${formatIndex(profile.handicapIndex) || 'none'}`;

  return (
    <Page title="Settings" right={<SyncBadge quiet />}>
      <Card flush>
        <Row
          icon={mdiAccountCircle}
          title={profile.displayName}
          subtitle={index}
          aria-label={`Edit profile: ${profile.displayName}. ${index}`}
          onPress={() => setSheet('profile')}
        />
        {hasPassword && (
          <Row icon={mdiLockOutline} title="Change password" onPress={() => setSheet('password')} />
        )}
        <Row
          icon={mdiCloudSyncOutline}
          title="Sync"
          subtitle="What this phone has still to send"
          onPress={() => navigation.navigate('Sync')}
        />
        <DownloadDataRow />
      </Card>
      <PhoneSettings />
      <ServerRow />
      <LeaveAccount />
      <PrivacyButton />
      {sheet === 'profile' && (
        <NameAndIndexSheet
          title="Your profile"
          initial={asUsualPlayer(profile)}
          nameRule={displayName}
          onSave={({ name, handicapIndex }) =>
            submit('editProfile', profile.id, { displayName: name, handicapIndex })
          }
          onClose={close}
        />
      )}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
    </Page>
  );
}
