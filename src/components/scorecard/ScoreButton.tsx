import { mdiCloudUploadOutline } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Text } from '@/components/common';
import { LiveWords } from '@/components/sync/LiveWords';
import { cellKey, scoresOf } from '@/contract/cells';
import type { Round } from '@/contract/records';
import { scoreName } from '@/golf/notation';
import { useLocal } from '@/hooks/session';
import { cellStates } from '@/presenters/scorecard/cellStates';
import type { LocalState } from '@/services/store/LocalStore';
import { scorersEntries } from '@/services/store/view';
import { radius, useAppTheme } from '@/theme';
import { ScoreMark } from './ScoreMark';

export interface ScoreButtonProps {
  round: Round;
  playerKey: string;
  name: string;
  hole: number;
  /** That of its line. */
  height: number;
  /** The net double bogey that stands for a hole missing from a completed round. */
  filled: number | null;
  editable: boolean;
  onOpen: (playerKey: string) => void;
}

/** The number between the steppers. A tap shows the number first; its mark and name follow with the rest of the screen. */
export const ScoreButton = memo(function ScoreButton(props: ScoreButtonProps): ReactElement {
  const { round, playerKey, name, hole, height, filled, editable, onOpen } = props;
  const { colors } = useAppTheme();
  const par = round.card.par[hole - 1];
  const standIn = filled || (editable ? par : null);
  const strokesIn = ({ view }: LocalState): number =>
    scoresOf(round, scorersEntries(view, round.id)).strokes[playerKey]?.[hole - 1] ?? 0;
  const strokes = useLocal(strokesIn);
  const state = useLocal(({ queue, unsavedIds }) =>
    cellStates(queue, unsavedIds, round).get(cellKey({ playerKey, hole })),
  );

  const describe = (): string => {
    if (state === 'unsaved') return 'not saved';
    if (!strokes) return filled ? 'filled in' : 'no score';
    return state === 'kept' ? 'not counting' : scoreName(strokes, par);
  };
  const caption = describe();
  const spoken = [strokes || filled, caption, state === 'pending' && 'pending'].filter(Boolean).join(', ');
  return (
    <Tap aria-label={`Score for ${name}: ${spoken}`} onPress={() => onOpen(playerKey)} style={styles.score}>
      <ScoreMark
        strokes={strokes || standIn}
        par={par}
        size={Math.min(56, height - 24)}
        provisional={!strokes || state === 'unsaved' || state === 'kept'}
      >
        <LiveWords read={(local) => String(strokesIn(local) || standIn || '')} />
      </ScoreMark>
      <Text
        variant="caption"
        color={state === 'unsaved' ? 'error' : undefined}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.caption}
      >
        {caption}
      </Text>
      {/* Hidden rather than removed, since it comes and goes with every tap. */}
      <View
        style={[styles.pending, { backgroundColor: colors.pending }, state !== 'pending' && styles.hidden]}
      >
        <Icon path={mdiCloudUploadOutline} size={13} color="onPending" />
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  score: {
    width: 76,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -2,
  },
  caption: { letterSpacing: -0.3 },
  pending: { position: 'absolute', top: 3, right: 1, padding: 2, borderRadius: radius.pill },
  hidden: { opacity: 0 },
});
