import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Message, Page } from '@/components/common';
import { OrderChoice } from '@/components/results/OrderChoice';
import { RecapActions } from '@/components/results/RecapActions';
import { ShareRecap, shareRecapText } from '@/components/results/ShareRecap';
import { StandingList } from '@/components/results/StandingList';
import { Winners } from '@/components/results/Winners';
import { RoundGate } from '@/components/round/RoundGate';
import { summaryText } from '@/components/round/wording';
import { HeldScores } from '@/components/sync/HeldScores';
import { OverrideNotice } from '@/components/sync/OverrideNotice';
import { SyncBadge } from '@/components/sync/SyncBadge';
import type { ScreenProps } from '@/hooks/routes';
import { useOrder } from '@/hooks/useOrder';
import { hasShareSheet } from '@/services/device/share';
import type { RoundData } from '@/services/store/roundData';

type Props = ScreenProps<'Recap'>;

function Recap({ data, route, navigation }: Props & { data: RoundData }): ReactElement {
  const { round } = data;
  const [order, setOrder] = useOrder(round);
  const [sharing, setSharing] = useState(false);

  // Read from an address, the parameter is text, so neither a reload nor a link opens the share sheet.
  const justFinished = route.params.share === true;
  const offerShare = useEffectEvent(() => {
    navigation.setParams({ share: undefined });
    // A browser refuses if the last tap was too long ago. Nobody asked, so that is no error.
    if (hasShareSheet()) shareRecapText(data).catch(() => undefined);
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
        order={order}
        linesInView={8}
        above={
          <>
            <HeldScores data={data} />
            <OverrideNotice data={data} />
            <Winners data={data} />
            <RecapActions data={data} />
            <OrderChoice round={round} order={order} onChange={setOrder} />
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
