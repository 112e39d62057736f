import { mdiPaw } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, StackedName, Tap, Text } from '@/components/common';
import type { Foursome, PlayerRef } from '@/contract/records';
import type { CellValue } from '@/services/store/scoring';
import { confined, radius, space, useAppTheme } from '@/theme';

interface Props {
  foursome: Foursome;
  wolf: PlayerRef;
  hole: number;
  /** Null is a lone Wolf, and undefined no pick. */
  picked: string | null | undefined;
  unsaved: boolean;
  height: number;
  disabled: boolean;
  onPick: (value: CellValue) => void;
}

/** Whose turn it is, and their choice of partner. */
export const WolfPick = memo(function WolfPick(props: Props): ReactElement {
  const { foursome, wolf, hole, picked, unsaved, height, disabled, onPick } = props;
  const { colors } = useAppTheme();
  const partners = foursome.playerRefs.filter((player) => player !== wolf);
  const off = {
    backgroundColor: colors.surface,
    borderColor: picked === undefined ? colors.fairway : colors.outlineVariant,
  };
  const on = unsaved
    ? { backgroundColor: colors.error, borderColor: colors.error }
    : { backgroundColor: colors.primary, borderColor: colors.primary };
  return (
    <View role="radiogroup" aria-label={`${wolf.name} is the Wolf`} style={[styles.strip, { height }]}>
      <View style={styles.turn}>
        <Text variant="label" numberOfLines={1} {...confined}>
          {wolf.name}
        </Text>
        <View style={styles.role}>
          <Icon path={mdiPaw} size={14} color="fairway" />
          <Text variant="caption" {...confined}>
            is Wolf
          </Text>
        </View>
      </View>
      {[...partners, { playerKey: null, name: 'Lone Wolf' }].map(({ playerKey, name }) => {
        const checked = picked === playerKey;
        return (
          <Tap
            key={playerKey}
            role="radio"
            aria-checked={checked}
            aria-label={playerKey ? `Partner ${name}` : name}
            disabled={disabled}
            onPress={() => onPick({ foursomeId: foursome.id, hole, partnerKey: playerKey })}
            style={[styles.option, checked ? on : off]}
          >
            <StackedName
              name={name}
              color={checked ? (unsaved ? 'onError' : 'onPrimary') : 'primary'}
              centred
            />
          </Tap>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.xs },
  turn: { width: 66, justifyContent: 'center', paddingLeft: 2 },
  role: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  option: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: radius.field,
  },
});
