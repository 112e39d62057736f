import { mdiCheckCircle, mdiClockOutline, mdiPencilOutline } from '@mdi/js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, IconButton, Tap, Text } from '@/components/common';
import type { PlayerRef } from '@/contract/records';
import { handicapWorking } from '@/golf/handicap';
import { formatHandicap, formatIndex } from '@/golf/notation';
import type { Card } from '@/golf/types';
import { space, useAppTheme } from '@/theme';

type Handler = (player: PlayerRef) => void;

interface Props {
  player: PlayerRef;
  card: Card;
  allowancePct: number;
  isMe: boolean;
  onExplain: Handler;
  onEdit?: Handler;
  onConfirm?: Handler;
}

function statusOf({ kind, confirmed, awaitsAdmin }: PlayerRef): string {
  if (awaitsAdmin) return 'Changed, waits for an admin';
  if (!confirmed) return 'Not confirmed';
  return kind === 'guest' ? 'Guest' : 'Confirmed';
}

export const HandicapRow = memo(function HandicapRow(props: Props) {
  const { player, card, allowancePct, isMe, onExplain, onEdit, onConfirm } = props;
  const { colors } = useAppTheme();
  const { name, confirmed, indexUsed } = player;
  const working = handicapWorking(indexUsed, card, allowancePct);
  const [course, playing] = [working.courseHandicap, working.playingHandicap].map(formatHandicap);
  const index = formatIndex(indexUsed);
  const status = statusOf(player);
  const spoken = index ? `index ${index}, course handicap ${course}` : 'no index';
  return (
    <View style={[styles.row, isMe && { backgroundColor: colors.highlight }]}>
      <Tap
        aria-label={`${name}: ${spoken}, playing handicap ${playing}. ${status}`}
        onPress={() => onExplain(player)}
        style={styles.player}
      >
        <Icon
          path={confirmed ? mdiCheckCircle : mdiClockOutline}
          size={22}
          color={confirmed ? 'fairway' : 'onPending'}
        />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {name}
            {(isMe || player.kind === 'guest') && <Text variant="detail">{isMe ? ' you' : ' guest'}</Text>}
          </Text>
          <Text variant="detail" tabular>
            {index ? `${index} → ${course} → ` : 'No index → '}
            <Text variant="strong">{playing}</Text>
          </Text>
          {player.awaitsAdmin && (
            <Text variant="caption" color="onPending">
              {status}
            </Text>
          )}
        </View>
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
    </View>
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
