import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Sheet } from '@/components/common';
import { netDoubleBogey } from '@/golf/handicap';
import { scoreName } from '@/golf/notation';
import { oneTo } from '@/golf/numbers';
import { MAX_STROKES } from '@/golf/types';
import type { Scoring } from '@/hooks/useScoring';
import { rowsOf } from '@/presenters/scorecard/standing';
import { space } from '@/theme';
import { CellLog } from './CellLog';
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
  const { data, seat, scores, acts } = scoring;
  const { card } = data.round;
  const { playerKey, hole } = cell;
  const row = rowsOf(data, seat).find((each) => each.playerKey === playerKey);
  if (!row) return null;
  const par = card.par[hole - 1];
  const current = scores.strokes[playerKey]?.[hole - 1] ?? 0;
  const pickedUp = netDoubleBogey(row.playingHandicap, card, hole);
  const keys = oneTo(MAX_STROKES).map((number) => ({
    number,
    label: String(number),
    note: Math.abs(number - par) < 2 ? scoreName(number, par) : undefined,
  }));
  const record = (strokes: number | null): void => {
    acts.record({ ...cell, strokes });
    onClose();
  };
  const subtitle = seat.canScore ? `Par ${par} · Picking up counts as ${pickedUp}` : `Par ${par}`;
  return (
    // The log is above the keys, so that a new line in it moves none of them.
    <Sheet title={`${row.name}, hole ${hole}`} subtitle={subtitle} onClose={onClose}>
      <View>
        <CellLog scoring={scoring} cell={cell} limit={seat.canScore ? 3 : undefined} />
      </View>
      {seat.canScore && (
        <>
          <KeyGrid keys={keys} columns={5} current={current} onPress={record} />
          <View style={styles.others}>
            <Button
              variant="outlined"
              label="Clear"
              disabled={!current}
              onPress={() => record(null)}
              style={styles.other}
            />
            <Button
              variant="outlined"
              label="Picked up"
              onPress={() => record(pickedUp)}
              style={styles.other}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', gap: space.sm },
  other: { flex: 1, minHeight: 64 },
});
