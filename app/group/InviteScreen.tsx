import { mdiCloudOffOutline, mdiLinkOff } from '@mdi/js';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  confirm,
  DeadEnd,
  Message,
  Notice,
  Page,
  Progress,
  Text,
  toast,
} from '@/components/common';
import { Claims } from '@/components/invite/Claims';
import { QrCode } from '@/components/invite/QrCode';
import { InviteContact } from '@/components/phone';
import type { Group, Round } from '@/contract/records';
import type { ScreenProps } from '@/hooks/routes';
import { useSession, useView } from '@/hooks/session';
import { useAttempt } from '@/hooks/useAttempt';
import { useLoad } from '@/hooks/useLoad';
import { useMay } from '@/hooks/useMay';
import { teeTimeText } from '@/presenters/agenda/times';
import { Unreachable } from '@/services/api/client';
import { shareText } from '@/services/device/share';
import { inviteLink } from '@/services/links/invites';
import { space } from '@/theme';

function Invitation({ group, round }: { group: Group; round: Round | undefined }): ReactElement {
  const session = useSession();
  const load = useCallback(() => inviteLink(session, group.id, round?.id), [session, group.id, round?.id]);
  const { value: url, error, retry } = useLoad(load);
  const sharing = useAttempt();
  const withdrawal = useAttempt();
  const [withdrawn, setWithdrawn] = useState(false);
  const problem = sharing.problem ?? withdrawal.problem;

  const occasion = round ? `${round.name} at ${round.courseName}, ${teeTimeText(round.teeTime)}` : group.name;
  const message = `Join ${occasion}: ${url}`;

  async function share(): Promise<void> {
    if ((await shareText(message)) === 'copied') toast('Link copied. Paste it into your chat.');
  }

  async function withdraw(): Promise<void> {
    const agreed = await confirm({
      title: 'Withdraw this link?',
      message: `Every link and QR code sent for ${group.name} stops working. Those who have joined stay in.`,
      confirmLabel: 'Withdraw',
      danger: true,
    });
    if (agreed)
      setWithdrawn(await withdrawal.run(() => session.api.post(`/groups/${group.id}/invites/withdraw`)));
  }

  function renew(): void {
    setWithdrawn(false);
    retry();
  }

  function body(): ReactElement {
    if (withdrawn) {
      const actions = [{ label: 'Make a new link', onPress: renew }];
      return (
        <Message
          icon={mdiLinkOff}
          title="Link withdrawn"
          message="Nobody can join with it now."
          actions={actions}
        />
      );
    }
    if (error) {
      const why =
        error instanceof Unreachable
          ? {
              icon: mdiCloudOffOutline,
              title: 'Inviting needs a connection',
              message: 'Meanwhile, add players by name. They can take over their rounds when they join.',
            }
          : { tone: 'error' as const, title: 'No link could be made', message: error.message };
      return <Message {...why} actions={[{ label: 'Try again', onPress: retry }]} />;
    }
    if (!url) return <Progress label="Fetching the link" />;
    return (
      <>
        <Card style={styles.code}>
          <Text variant="title" centred>
            Scan to join {group.name}
          </Text>
          <QrCode text={url} label="QR code of the invite link" />
          <Text variant="detail" centred selectable style={styles.link}>
            {url}
          </Text>
        </Card>
        <Text variant="detail" centred>
          One link serves everyone, and anyone who has it can join. They need a connection, and land on{' '}
          {round?.name ?? 'the next tournament'}.
        </Text>
        <InviteContact subject={`Join ${group.name}`} message={message} />
        {problem && <Notice tone="error" message={problem} />}
        <Button
          variant="text"
          icon={mdiLinkOff}
          label="Withdraw link"
          busy={withdrawal.busy}
          onPress={() => void withdraw()}
        />
      </>
    );
  }

  return (
    <Page
      title="Invite"
      subtitle={round?.name ?? group.name}
      action={{ label: 'Share link', disabled: !url || withdrawn, onPress: () => void sharing.run(share) }}
    >
      {body()}
      <Claims group={group} />
    </Page>
  );
}

export function InviteScreen({ route: { params } }: ScreenProps<'Invite'>): ReactElement {
  const group = useView((view): Group | undefined => view.groups[params.id]);
  const round = useView((view): Round | undefined => view.rounds[params.roundId ?? '']);
  const mayInvite = useMay('invite', { group });
  if (group && mayInvite) return <Invitation group={group} round={round} />;
  return (
    <DeadEnd
      page="Invite"
      title="Only an admin can invite"
      message="Ask an admin of the group to send its link."
    />
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center', gap: space.sm }, link: { width: '100%' } });
