import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Box, Card, Text, TextField } from '@/components/common';
import { parOn } from '@/golf/handicap';
import { sum } from '@/golf/numbers';
import type { CardLine } from '@/presenters/scorecard/lines';
import { readDigits } from '@/presenters/scorecard/paperCard';
import { ScoreMark } from './ScoreMark';

interface Props {
  line: CardLine;
  holes: readonly number[];
  text: string;
  autoFocus: boolean;
  ref: Ref<TextInput>;
  onChange: (text: string) => void;
  onDone: () => void;
}

/** One ball's digits, and beneath them the card that they make, to check against the paper. */
export function PaperLine({
  line: { ball, row },
  holes,
  text,
  onChange,
  onDone,
  ...input
}: Props): ReactElement {
  const { strokes, problem } = readDigits(text, holes.length);
  const typedOn = (hole: number): number => strokes[holes.indexOf(hole)];
  const shownOn = (hole: number): number => typedOn(hole) || (row.holeStrokes[hole - 1] ?? 0);
  const nines = [holes.slice(0, 9), holes.slice(9)].filter((nine) => nine.length > 0);
  return (
    <Card>
      <TextField
        {...input}
        label={ball.name}
        value={text}
        error={problem}
        inputMode="decimal"
        autoComplete="off"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={onChange}
        onSubmitEditing={onDone}
      />
      {text !== '' && (
        <>
          {nines.map((nine) => (
            <Box key={nine[0]} style={styles.nine}>
              {nine.map((hole) => (
                <Box key={hole} style={styles.hole}>
                  <Text variant="caption" allowFontScaling={false}>
                    {hole}
                  </Text>
                  <ScoreMark
                    strokes={shownOn(hole)}
                    par={parOn(row.card, hole)}
                    size={24}
                    provisional={!typedOn(hole)}
                  />
                </Box>
              ))}
              <Text variant="label" centred tabular allowFontScaling={false} style={styles.sum}>
                {sum(nine.map(shownOn))}
              </Text>
            </Box>
          ))}
          <Text variant="label" style={styles.total}>{`Total ${sum(holes.map(shownOn))}`}</Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  nine: { flexDirection: 'row', alignItems: 'flex-end' },
  hole: { flex: 1, alignItems: 'center' },
  sum: { width: 28, lineHeight: 24 },
  total: { textAlign: 'right' },
});
