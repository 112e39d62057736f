import { mdiMinus, mdiPlus } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Card, Icon, Tap, Text } from '@/components/common';
import { strokesLine } from '@/presenters/scorecard/standing';
import { radius, space, useAppTheme } from '@/theme';
import { STEPPER_SIZE } from './holeLayout';
import { ScoreButton, type ScoreButtonProps } from './ScoreButton';

interface StepperProps {
  playerKey: string;
  name: string;
  step: 1 | -1;
  onStep: (playerKey: string, step: 1 | -1) => void;
}

const Stepper = memo(function Stepper({ playerKey, name, step, onStep }: StepperProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Tap
      repeats
      aria-label={`${step > 0 ? 'Add' : 'Remove'} a stroke for ${name}`}
      onPress={() => onStep(playerKey, step)}
      style={[styles.stepper, { backgroundColor: colors.primary }]}
    >
      <Icon path={step > 0 ? mdiPlus : mdiMinus} size={36} color="onPrimary" />
    </Tap>
  );
});

interface Props extends ScoreButtonProps, Pick<StepperProps, 'onStep'> {
  shownName: string;
  totals: string;
  earnings: string | null;
  /** Its par and stroke index, where its tees' differ from the heading's. */
  ownHole: string | null;
  received: number;
  /** The line takes the page's gutters too, and the name keeps its row to itself. */
  narrow: boolean;
}

/** One ball on one hole. Its props are plain values, so a tap redraws only the line that changed. */
export const PlayerLine = memo(function PlayerLine(props: Props): ReactElement {
  const { shownName, totals, earnings, ownHole, received, narrow, onStep, ...score } = props;
  const { playerKey, name, height, editable } = score;
  const { colors } = useAppTheme();
  const stepper = (step: 1 | -1): ReactElement =>
    editable ? <Stepper {...{ playerKey, name, step, onStep }} /> : <Box style={styles.stepper} />;
  const earned = earnings && (
    <Text
      variant="label"
      color="onChip"
      {...oneLine}
      style={[styles.earnings, { backgroundColor: colors.chip }]}
    >
      {earnings}
    </Text>
  );
  const dots = '●'.repeat(Math.max(0, received));
  const strokes = (text: string): ReactElement => (
    <Text variant="label" color="primary" {...oneLine} style={styles.strokes}>
      {text}
    </Text>
  );
  return (
    <Card flush aria-label={name} style={[styles.line, narrow && styles.wide, { height }]}>
      <Box style={styles.player}>
        <Box style={styles.naming}>
          <Text variant="title" {...oneLine} style={styles.name}>
            {shownName}
          </Text>
          {!narrow && earned}
        </Box>
        <Text variant="detail" {...oneLine} adjustsFontSizeToFit style={styles.small}>
          {totals}
        </Text>
        {ownHole && (
          <Text variant="caption" color="onSurface" {...oneLine}>
            {ownHole}
          </Text>
        )}
        {narrow && earned ? (
          <Box style={styles.naming}>
            {earned}
            {strokes(received < 0 ? strokesLine(received) : dots)}
          </Box>
        ) : (
          strokes(`${dots} ${strokesLine(received)}`.trim())
        )}
      </Box>
      {stepper(-1)}
      <ScoreButton {...score} />
      {stepper(1)}
    </Card>
  );
});

const small = { fontSize: 13, lineHeight: 17 };
const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10, paddingRight: 6 },
  wide: { marginHorizontal: -space.md, paddingLeft: 6, paddingRight: 2 },
  player: { flex: 1, paddingRight: 2 },
  naming: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1, fontSize: 17 },
  earnings: { flexShrink: 0, fontSize: 12, paddingHorizontal: 4, borderRadius: 6, overflow: 'hidden' },
  small,
  strokes: { ...small, flexShrink: 1 },
  stepper: {
    width: STEPPER_SIZE,
    height: STEPPER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card + 2,
  },
});
