import { mdiAccountOffOutline, mdiCheckCircle, mdiClockOutline, mdiPencilOutline } from '@mdi/js';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Button, Icon, IconButton, Tap, Text } from '@/components/common';
import type { PlayerRef } from '@/contract/records';
import { formatIndex } from '@/golf/notation';
import type { HandicapLine } from '@/presenters/setup/handicaps';
import { type ColorName, space, useAppTheme } from '@/theme';

type Handler = (player: PlayerRef) => void;

interface Props extends HandicapLine {
  isMe: boolean;
  /** A new index of theirs, which confirming would take. */
  offered?: number;
  onExplain: Handler;
  onEdit?: Handler;
  onConfirm?: Handler;
}

function statusOf({ confirmed, awaitsAdmin }: PlayerRef): string {
  if (awaitsAdmin) return 'Changed, waits for an admin';
  return confirmed ? 'Confirmed' : 'Not confirmed';
}

function markOf({ out, confirmed }: PlayerRef): { path: string; color: ColorName } {
  if (out) return { path: mdiAccountOffOutline, color: 'faint' };
  return confirmed
    ? { path: mdiCheckCircle, color: 'fairway' }
    : { path: mdiClockOutline, color: 'onPending' };
}

export const HandicapRow = memo(function HandicapRow(props: Props) {
  const { player, from, figure, spoken, note, isMe, offered, onExplain, onEdit, onConfirm } = props;
  const { colors } = useAppTheme();
  const { name } = player;
  const isOffered = offered !== undefined;
  const status = isOffered ? `New index ${formatIndex(offered)} waits for an admin` : statusOf(player);
  return (
    <Box style={[styles.row, isMe && { backgroundColor: colors.highlight }]}>
      <Tap
        aria-label={[`${name}: ${spoken}`, status, note].filter(Boolean).join('. ')}
        onPress={() => onExplain(player)}
        style={styles.player}
      >
        <Icon {...markOf(player)} size={22} />
        <Box style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {name}
            {isMe && <Text variant="detail"> you</Text>}
          </Text>
          <Text variant="detail" tabular>
            {`${from} → `}
            <Text variant="strong">{figure}</Text>
          </Text>
          {note !== '' && <Text variant="caption">{note}</Text>}
          {(player.awaitsAdmin || isOffered) && (
            <Text variant="caption" color="onPending">
              {status}
            </Text>
          )}
        </Box>
      </Tap>
      {onConfirm && (
        <Button
          variant="outlined"
          label="Confirm"
          aria-label={`Confirm ${name}`}
          onPress={() => onConfirm(player)}
        />
      )}
      {onEdit && (
        <IconButton
          icon={mdiPencilOutline}
          size={20}
          color="onSurfaceVariant"
          label={`Change index for ${name}`}
          onPress={() => onEdit(player)}
        />
      )}
    </Box>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  player: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: 14,
    paddingRight: space.sm,
    paddingVertical: 7,
    outlineOffset: -2,
  },
  words: { flex: 1 },
});
