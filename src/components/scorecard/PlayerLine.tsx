import { mdiCloudUploadOutline, mdiMinus, mdiPlus } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Tap, Text } from '@/components/common';
import { scoreName } from '@/golf/notation';
import type { CellState } from '@/services/scorecard/cellStates';
import { strokesLine } from '@/services/scorecard/standing';
import { radius, space, useAppTheme } from '@/theme';
import { STEPPER_SIZE } from './holeLayout';
import { ScoreMark } from './ScoreMark';
import { useTouchRelease } from './useTouchRelease';

interface StepperProps {
  playerKey: string;
  name: string;
  step: 1 | -1;
  onStep: (playerKey: string, step: 1 | -1) => void;
}

const Stepper = memo(function Stepper({ playerKey, name, step, onStep }: StepperProps): ReactElement {
  const { colors } = useAppTheme();
  const onPress = (): void => onStep(playerKey, step);
  return (
    <Tap
      {...useTouchRelease(onPress)}
      aria-label={`${step > 0 ? 'Add' : 'Remove'} a stroke for ${name}`}
      onPress={onPress}
      style={[styles.stepper, { backgroundColor: colors.primary }]}
    >
      <Icon path={step > 0 ? mdiPlus : mdiMinus} size={36} color="onPrimary" />
    </Tap>
  );
});

/** Hidden rather than removed, since it comes and goes with every tap. */
const PendingMark = memo(function PendingMark({ shown }: { shown: boolean }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.pending, { backgroundColor: colors.pending, opacity: shown ? 1 : 0 }]}>
      <Icon path={mdiCloudUploadOutline} size={13} color="onPending" />
    </View>
  );
});

interface Props extends Omit<StepperProps, 'step'> {
  isViewer: boolean;
  height: number;
  totals: string;
  award: string | null;
  received: number;
  par: number;
  /** 0 where there is no score. */
  strokes: number;
  /** The net double bogey that stands for a hole missing from a completed round. */
  filled: number | null;
  state: CellState | undefined;
  editable: boolean;
  onOpen: (playerKey: string) => void;
}

function captionOf({ strokes, par, filled, state }: Props): string {
  if (state === 'unsaved') return 'not saved';
  if (!strokes) return filled ? 'filled in' : 'no score';
  return state === 'kept' ? 'not counting' : scoreName(strokes, par);
}

/** One player on one hole. Its props are plain values, so a tap redraws only the line that changed. */
export const PlayerLine = memo(function PlayerLine(props: Props): ReactElement {
  const { playerKey, name, isViewer, height, totals, award, received, par, strokes, state, editable } = props;
  const { colors } = useAppTheme();
  const caption = captionOf(props);
  const stepper = (step: 1 | -1): ReactElement =>
    editable ? (
      <Stepper {...{ playerKey, name, step }} onStep={props.onStep} />
    ) : (
      <View style={styles.stepper} />
    );
  const spoken = [strokes || null, caption, state === 'pending' && 'pending'].filter(Boolean).join(', ');
  return (
    <Card flush aria-label={name} style={[styles.line, { height }]}>
      <View style={styles.player}>
        <View style={styles.naming}>
          <Text variant="title" {...oneLine} style={styles.name}>
            {isViewer ? 'You' : name}
          </Text>
          {award && (
            <Text
              variant="label"
              color="onChip"
              {...oneLine}
              style={[styles.award, { backgroundColor: colors.chip }]}
            >
              {award}
            </Text>
          )}
        </View>
        <Text variant="detail" {...oneLine} style={styles.small}>
          {totals}
        </Text>
        <Text variant="label" color="primary" {...oneLine} style={styles.small}>
          {`${'●'.repeat(Math.max(0, received))} ${strokesLine(received)}`.trim()}
        </Text>
      </View>
      {stepper(-1)}
      <Tap
        aria-label={`Score for ${name}: ${spoken}`}
        onPress={() => props.onOpen(playerKey)}
        style={styles.score}
      >
        <ScoreMark
          strokes={strokes || props.filled || (editable ? par : null)}
          par={par}
          size={Math.min(56, height - 24)}
          provisional={!strokes || state === 'unsaved' || state === 'kept'}
        />
        <Text
          variant="caption"
          color={state === 'unsaved' ? 'error' : undefined}
          {...oneLine}
          style={styles.caption}
        >
          {caption}
        </Text>
        <PendingMark shown={state === 'pending'} />
      </Tap>
      {stepper(1)}
    </Card>
  );
});

const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10, paddingRight: 6 },
  player: { flex: 1, paddingRight: 2 },
  naming: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1, fontSize: 17 },
  award: { flexShrink: 0, fontSize: 12, paddingHorizontal: 4, borderRadius: 6, overflow: 'hidden' },
  small: { fontSize: 13 },
  stepper: {
    width: STEPPER_SIZE,
    height: STEPPER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card + 2,
  },
  score: {
    width: 76,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -2,
  },
  caption: { letterSpacing: -0.3 },
  pending: { position: 'absolute', top: 3, right: 1, padding: 2, borderRadius: radius.pill },
});
