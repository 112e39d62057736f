import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Message, Page } from '@/components/common';
import { RecapActions } from '@/components/results/RecapActions';
import { recapMessage, ShareRecap } from '@/components/results/ShareRecap';
import { StandingList } from '@/components/results/StandingList';
import { TableChoice } from '@/components/results/TableChoice';
import { Winners } from '@/components/results/Winners';
import { RoundGate } from '@/components/round/RoundGate';
import { RoundOptions } from '@/components/round/RoundOptions';
import { VoidNotice } from '@/components/round/VoidNotice';
import { DismissedScores, HeldScores } from '@/components/sync/HeldScores';
import { OverrideNotice } from '@/components/sync/OverrideNotice';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { TripRows } from '@/components/trip/TripRows';
import type { ScreenProps } from '@/hooks/routes';
import { useTable } from '@/hooks/useTable';
import { summaryText } from '@/presenters/agenda/wording';
import type { RoundData } from '@/presenters/roundData';
import { hasShareSheet, shareText } from '@/services/device/share';

type Props = ScreenProps<'Recap'>;

function Recap({ data, route, navigation }: Props & { data: RoundData }): ReactElement {
  const { round } = data;
  const [table, setTable] = useTable(round);
  const [sharing, setSharing] = useState(false);

  // Read from an address, the parameter is text, so neither a reload nor a link opens the share sheet.
  const justFinished = route.params.share === true;
  const offerShare = useEffectEvent(() => {
    navigation.setParams({ share: undefined });
    // A browser refuses if the last tap was too long ago. Nobody asked, so that is no error.
    if (hasShareSheet()) shareText(recapMessage(data)).catch(() => undefined);
  });
  useEffect(() => {
    if (justFinished) offerShare();
  }, [justFinished]);

  return (
    <Page
      title={round.name}
      subtitle={summaryText(round)}
      right={<SyncBadge quiet />}
      action={{ label: 'Share', onPress: () => setSharing(true) }}
      scroll={false}
    >
      <StandingList
        data={data}
        table={table}
        linesInView={8}
        above={
          <>
            <VoidNotice data={data} />
            <HeldScores data={data} />
            <OverrideNotice data={data} />
            <Winners data={data} game={table.game} />
            <TripRows group={data.group} roundId={round.id} />
            <RecapActions data={data} />
            <TableChoice round={round} table={table} onChange={setTable} />
          </>
        }
        below={
          <>
            <DismissedScores data={data} />
            <RoundOptions data={data} />
          </>
        }
      />
      {sharing && <ShareRecap data={data} onClose={() => setSharing(false)} />}
    </Page>
  );
}

export function RecapScreen(props: Props): ReactElement {
  const { id } = props.route.params;
  const toBoard = {
    label: 'Open the leaderboard',
    onPress: () => props.navigation.replace('Leaderboard', { id }),
  };
  return (
    <RoundGate id={id}>
      {(data) =>
        data.round.state === 'completed' ? (
          <Recap {...props} data={data} />
        ) : (
          <Page title={data.round.name} right={<SyncBadge quiet />}>
            <Message
              title="This round is not over yet"
              message="The recap appears once every score is in, or when an admin ends the round."
              actions={[toBoard]}
            />
          </Page>
        )
      }
    </RoundGate>
  );
}
