import { mdiPaw } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Icon, Text } from '@/components/common';
import { cellKey } from '@/contract/cells';
import { startOfPlay } from '@/contract/startOfPlay';
import { wolfTurnsOf } from '@/golf/wolfPicks';
import type { Scoring } from '@/hooks/useScoring';
import { confined, space } from '@/theme';
import { NameKey } from './NameKey';

interface Props {
  scoring: Scoring;
  hole: number;
  height: number;
}

/** Whose turn it is, and their choice of partner. */
export function WolfPick({ scoring, hole, height }: Props): ReactElement {
  const { data, card, entries, scores, states, acts } = scoring;
  const { foursome, access } = card;
  // The turn is shown as it will stand once the pick is made, which may move the start.
  const startHole =
    access === 'score' ? startOfPlay(data.round, foursome, entries, hole) : foursome.startHole;
  const turn = wolfTurnsOf(data.round, scores, { ...foursome, startHole }).get(hole);
  if (!turn) return <Box style={{ height }} />;
  const cell = { foursomeId: foursome.id, hole };
  return (
    <Box role="radiogroup" aria-label={`${turn.wolf.name} is the Wolf`} style={[styles.strip, { height }]}>
      <Box style={styles.turn}>
        <Text variant="label" numberOfLines={1} {...confined}>
          {turn.wolf.name}
        </Text>
        <Box style={styles.role}>
          <Icon path={mdiPaw} size={14} color="fairway" />
          <Text variant="caption" {...confined}>
            is Wolf
          </Text>
        </Box>
      </Box>
      {[...turn.others, null].map((partner) => (
        <NameKey
          key={partner?.playerKey ?? 'alone'}
          role="radio"
          name={partner?.name ?? 'Lone Wolf'}
          aria-label={partner ? `Partner ${partner.name}` : 'Lone Wolf'}
          checked={turn.partner === partner}
          inviting={turn.partner === undefined}
          unsaved={states.get(cellKey(cell)) === 'unsaved'}
          disabled={access === 'watch'}
          onPress={() => acts.record({ ...cell, partnerKey: partner?.playerKey ?? null })}
        />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.xs },
  turn: { width: 66, justifyContent: 'center', paddingLeft: 2 },
  role: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
