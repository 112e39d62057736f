import { mdiMedalOutline } from '@mdi/js';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Button, Text } from '@/components/common';
import type { Round } from '@/contract/records';
import { atStake, type OnHole } from '@/golf/atStake';
import { useIsPainted } from '@/hooks/useIsPainted';
import type { Scoring } from '@/hooks/useScoring';
import { awardsOn } from '@/presenters/scorecard/awards';
import { confined, space } from '@/theme';

interface Props {
  hole: number;
  height: number;
  onOpen: (sheet: 'awards') => void;
}

const Line = memo(function Line(
  props: Props & OnHole & { contest: Round; viewerKey?: string },
): ReactElement {
  const { contest, scores, hole, height, viewerKey, onOpen } = props;
  const isPainted = useIsPainted();
  const offers = awardsOn(contest, scores, hole);
  const given = offers
    .flatMap(({ holders }) => holders)
    .filter((holder) => props.foursome.playerRefs.includes(holder));
  return (
    <Box style={[styles.line, { minHeight: height }]}>
      <Text
        {...confined}
        variant="label"
        color="primary"
        centred={offers.length === 0}
        numberOfLines={2}
        aria-live="polite"
        style={styles.words}
      >
        {isPainted && atStake(props, viewerKey)}
      </Text>
      {offers.length > 0 && (
        <Button
          variant="tonal"
          icon={mdiMedalOutline}
          label={given.length > 0 ? `Awards · ${given.length}` : 'Awards'}
          onPress={() => onOpen('awards')}
          style={{ height }}
        />
      )}
    </Box>
  );
});

const SETTLE_MS = 120;

/** What this hole is worth, and the way to its awards. That may play every game through, so it waits for the taps to end. */
export function StakeLine({
  scoring: { data, card, scores },
  ...rest
}: Props & { scoring: Scoring }): ReactElement {
  const { hole } = rest;
  const [settled, settle] = useState({ scores, hole });
  useEffect(() => {
    const timer = setTimeout(() => settle({ scores, hole }), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [scores, hole]);
  return (
    <Line
      {...rest}
      contest={data.round}
      scores={settled.hole === hole ? settled.scores : scores}
      foursome={card.foursome}
      viewerKey={data.me?.playerKey}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
