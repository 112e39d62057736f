import { mdiAccountMultiple, mdiChevronLeft, mdiChevronRight, mdiHistory } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Button, IconButton, Tap, Text } from '@/components/common';
import { space } from '@/theme';

export type HoleSheetName = 'holes' | 'foursome' | 'log';

const LOG_LABEL = 'Who entered what';

interface ToolProps {
  foursomeLabel: string;
  onOpen: (sheet: HoleSheetName) => void;
}

interface Props extends ToolProps {
  hole: number;
  par: number;
  strokeIndex: number;
  height: number;
  /** Without the room for `HoleTools`, the heading carries them as icons. */
  roomy: boolean;
  narrow: boolean;
  onTurn: (step: 1 | -1) => void;
}

export const HoleHeading = memo(function HoleHeading(props: Props): ReactElement {
  const { hole, par, strokeIndex, height, roomy, narrow, foursomeLabel, onTurn, onOpen } = props;
  const arrow = {
    repeats: true,
    size: 40,
    color: 'primary',
    style: { width: roomy ? 64 : 52, height },
  } as const;
  return (
    <Box style={[styles.heading, { height }]}>
      <IconButton {...arrow} icon={mdiChevronLeft} label="Previous hole" onPress={() => onTurn(-1)} />
      {!roomy && (
        <IconButton
          icon={mdiAccountMultiple}
          color="primary"
          label={foursomeLabel}
          onPress={() => onOpen('foursome')}
        />
      )}
      <Tap onPress={() => onOpen('holes')} style={styles.titles}>
        <Text variant={roomy ? 'display' : 'headline'} aria-live="polite" maxFontSizeMultiplier={1}>
          {`Hole ${hole}`}
        </Text>
        <Text
          variant={roomy ? 'body' : 'detail'}
          color="onSurface"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {`Par ${par} · ${narrow && !roomy ? 'SI' : 'Stroke index'} ${strokeIndex}`}
        </Text>
      </Tap>
      {!roomy && (
        <IconButton icon={mdiHistory} color="primary" label={LOG_LABEL} onPress={() => onOpen('log')} />
      )}
      <IconButton {...arrow} icon={mdiChevronRight} label="Next hole" onPress={() => onTurn(1)} />
    </Box>
  );
});

export const HoleTools = memo(function HoleTools({ foursomeLabel, onOpen }: ToolProps): ReactElement {
  return (
    <Box style={styles.tools}>
      <Button
        variant="outlined"
        icon={mdiAccountMultiple}
        label={foursomeLabel}
        onPress={() => onOpen('foursome')}
        inBar
        style={styles.tool}
      />
      <Button
        variant="outlined"
        icon={mdiHistory}
        label={LOG_LABEL}
        onPress={() => onOpen('log')}
        inBar
        style={styles.tool}
      />
    </Box>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.md },
  titles: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tools: { flexDirection: 'row', gap: space.sm },
  tool: { flex: 1, paddingHorizontal: space.xs },
});
