import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Text, TextField } from '@/components/common';
import type { CardProblem } from '@/golf/courseRules';
import { oneTo } from '@/golf/numbers';
import type { Inputs } from '@/hooks/useInputs';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';
import { type CardDraft, type CardRow, totalPar, typedRow } from '@/presenters/course/cardDraft';
import { confined, radius, space } from '@/theme';

const HOLES_ACROSS = 6;
/** As many as a phone shows. The rest are drawn a moment later. */
const FIRST_HOLES = 12;
const ROWS = [
  { row: 'par', heading: 'Par', name: 'Par' },
  { row: 'strokeIndex', heading: 'SI', name: 'Stroke index' },
] as const;

interface Props {
  card: CardDraft;
  problems: CardProblem[];
  inputs: Inputs;
  /** For a card that is not the course's own: what starts its inputs' names, and whose it is. */
  prefix?: string;
  owner?: string;
  /** The input that follows the last cell. */
  next?: string;
  onChange: (row: CardRow, cells: string[]) => void;
}

interface CellProps {
  row: CardRow;
  hole: number;
  label: string;
  value: string;
  invalid: boolean;
  inputs: Inputs;
  prefix: string;
  onType: (row: CardRow, hole: number, text: string) => void;
  onMove: (row: CardRow, hole: number) => void;
}

/** A keystroke redraws its own cell, not all 36. */
const Cell = memo(function Cell({ row, hole, inputs, prefix, onType, onMove, ...field }: CellProps) {
  return (
    <TextField
      {...field}
      hideLabel
      ref={inputs.refOf(`${prefix}${row}.${hole}`)}
      onChangeText={(text) => onType(row, hole, text)}
      onSubmitEditing={() => onMove(row, hole + 1)}
      blurOnSubmit={false}
      // The web selects a moment late, which would swallow a first digit typed at speed.
      selectTextOnFocus={field.value !== ''}
      inputMode="numeric"
      enterKeyHint="next"
      autoComplete="off"
      style={styles.cell}
      inputStyle={styles.input}
    />
  );
});

/** Pars and stroke indexes, typed a row at a time as a printed card is read. */
export function CardGrid({
  card,
  problems,
  inputs,
  prefix = '',
  owner,
  next = '',
  onChange,
}: Props): ReactElement {
  const par = totalPar(card);
  const drawn = Math.min(card.holes, useDeferredValue(Infinity, FIRST_HOLES));

  const onMove = useSteadyCallback((row: CardRow, hole: number) => {
    if (hole <= card.holes) inputs.focus(`${prefix}${row}.${hole}`);
    else inputs.focus(row === 'par' ? `${prefix}strokeIndex.1` : next);
  });

  const onType = useSteadyCallback((row: CardRow, hole: number, text: string) => {
    const typed = typedRow(card, row, hole, text);
    onChange(row, typed.cells);
    if (typed.filled > 0) onMove(row, hole + typed.filled);
  });

  const cell = ({ row, name }: (typeof ROWS)[number], hole: number) => (
    <Cell
      key={hole}
      {...{ row, hole, inputs, prefix, onType, onMove }}
      label={`${name}, hole ${hole}${owner ? `, ${owner}` : ''}`}
      value={card[row][hole - 1]}
      invalid={problems.some(({ field, holes }) => field === row && holes.includes(hole))}
    />
  );

  function block(first: number): ReactElement {
    const holes = oneTo(HOLES_ACROSS).map((nth) => first + nth - 1);
    const line = (heading: string, draw: (hole: number) => ReactElement) => (
      <Box key={heading} style={styles.line}>
        <Text {...confined} variant="caption" style={styles.heading}>
          {heading}
        </Text>
        {holes.map((hole) => (hole <= card.holes ? draw(hole) : <Box key={hole} style={styles.cell} />))}
      </Box>
    );
    return (
      <Box key={first} style={styles.block}>
        {line('Hole', (hole) => (
          <Text key={hole} variant="label" centred style={styles.cell}>
            {hole}
          </Text>
        ))}
        {ROWS.map((row) => line(row.heading, (hole) => cell(row, hole)))}
        {problems
          .filter((problem) => holes.includes(problem.holes[0]))
          .map(({ message }) => (
            <Text key={message} role="alert" variant="detail" color="error">
              {message}
            </Text>
          ))}
      </Box>
    );
  }

  return (
    <Box style={styles.card}>
      {oneTo(Math.ceil(drawn / HOLES_ACROSS)).map((nth) => block((nth - 1) * HOLES_ACROSS + 1))}
      <Text variant="detail">
        {par === null ? '' : `Par ${par}. `}Each cell moves on by itself. For stroke index (SI) 1, type 01 or
        press Next.
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  block: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  heading: { width: 30 },
  cell: { flex: 1 },
  input: {
    width: '100%',
    minHeight: 44,
    paddingHorizontal: 0,
    textAlign: 'center',
    borderRadius: radius.chip,
  },
});
