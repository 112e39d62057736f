import { mdiCloudUploadOutline } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Icon, Tap, Text } from '@/components/common';
import { scoreName } from '@/golf/notation';
import type { CellState } from '@/presenters/scorecard/cellStates';
import type { LineCell } from '@/presenters/scorecard/lines';
import { MARK_WORDS } from '@/presenters/scorecard/wording';
import { radius, useAppTheme } from '@/theme';
import { ScoreMark } from './ScoreMark';

export interface ScoreButtonProps extends Omit<LineCell, 'received'> {
  playerKey: string;
  name: string;
  state: CellState | undefined;
  /** That of its line. */
  height: number;
  out: boolean;
  editable: boolean;
  onOpen: (playerKey: string) => void;
}

/** Hidden rather than removed, since it comes and goes with every tap. */
const PendingMark = memo(function PendingMark({ shown }: { shown: boolean }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Box style={[styles.pending, { backgroundColor: colors.pending }, !shown && styles.hidden]}>
      <Icon path={mdiCloudUploadOutline} size={13} color="onPending" />
    </Box>
  );
});

function captionOf({ strokes, mark, par, state, out }: ScoreButtonProps): string {
  if (state === 'unsaved') return 'not saved';
  if (!strokes || !mark) return out ? 'out' : 'no score';
  if (state === 'kept') return 'not counting';
  return MARK_WORDS[mark] ?? scoreName(strokes, par);
}

/** The number between the steppers. */
export const ScoreButton = memo(function ScoreButton(props: ScoreButtonProps): ReactElement {
  const { playerKey, name, strokes, mark, par, state, height, editable, onOpen } = props;
  const caption = captionOf(props);
  const spoken = [strokes, caption, state === 'pending' && 'pending'].filter(Boolean).join(', ');
  return (
    <Tap aria-label={`Score for ${name}: ${spoken}`} onPress={() => onOpen(playerKey)} style={styles.score}>
      <ScoreMark
        strokes={strokes ?? (editable ? par : null)}
        par={par}
        mark={mark}
        size={Math.min(56, height - 24)}
        provisional={!strokes || state === 'unsaved' || state === 'kept'}
      />
      <Text
        variant="caption"
        color={state === 'unsaved' ? 'error' : undefined}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.caption}
      >
        {caption}
      </Text>
      <PendingMark shown={state === 'pending'} />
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
