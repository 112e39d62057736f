import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Button, Sheet } from '@/components/common';
import { netDoubleBogey } from '@/golf/handicap';
import { scoreName } from '@/golf/notation';
import { oneTo } from '@/golf/numbers';
import { MAX_STROKES } from '@/golf/types';
import type { Scoring } from '@/hooks/useScoring';
import { cellOn } from '@/presenters/scorecard/lines';
import { space } from '@/theme';
import { CellLog } from './CellLog';
import { OutRows } from './FoursomeSheet';
import { KeyGrid } from './KeyGrid';

export interface ScoreCell {
  playerKey: string;
  hole: number;
}

interface Props {
  scoring: Scoring;
  cell: ScoreCell;
  onClose: () => void;
}

/** Any score in one more tap. For a user who cannot score, it shows only who entered what. */
export function StrokePad({ scoring, cell, onClose }: Props): ReactElement | null {
  const { card, lines, scores, acts } = scoring;
  const { playerKey, hole } = cell;
  const line = lines.find(({ ball }) => ball.playerKey === playerKey);
  if (!line) return null;
  const { ball, row } = line;
  const { strokes, mark, par } = cellOn(line, scores, hole);
  const worst = netDoubleBogey(row.playingHandicap, row.card, hole);
  const hasKeys = card.access !== 'watch';
  const keys = oneTo(MAX_STROKES).map((number) => ({
    number,
    label: String(number),
    note: Math.abs(number - par) < 2 ? scoreName(number, par) : undefined,
  }));
  const record = (value: { strokes: number; pickedUp?: true }): void => {
    acts.record({ ...cell, ...value });
    onClose();
  };
  const clear = (): void => {
    acts.clear(playerKey, hole);
    onClose();
  };
  const subtitle = {
    score: `Par ${par} · Picking up counts as ${worst}`,
    ask: `Par ${par} · The round is over, so an admin must accept your correction`,
    watch: `Par ${par}`,
  }[card.access];
  return (
    // The log is above the keys, so that a new line in it moves none of them.
    <Sheet title={`${ball.name}, hole ${hole}`} subtitle={subtitle} onClose={onClose}>
      <Box>
        <CellLog scoring={scoring} cell={cell} limit={hasKeys ? 3 : undefined} />
      </Box>
      {ball.out && card.access === 'score' && <OutRows scoring={scoring} players={ball.players} />}
      {hasKeys && (
        <>
          <KeyGrid
            keys={keys}
            current={mark === 'holed' ? strokes : null}
            onPress={(number) => record({ strokes: number })}
          />
          <Box style={styles.others}>
            <Button
              variant="outlined"
              label="Clear"
              disabled={!mark || mark === 'missing'}
              onPress={clear}
              style={styles.other}
            />
            <Button
              variant="outlined"
              label="Picked up"
              onPress={() => record({ strokes: worst, pickedUp: true })}
              style={styles.other}
            />
          </Box>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', gap: space.sm },
  other: { flex: 1, minHeight: 64 },
});
