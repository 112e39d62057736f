import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StackedName, Tap } from '@/components/common';
import { radius, useAppTheme } from '@/theme';

interface Props {
  name: string;
  role: 'radio' | 'checkbox';
  'aria-label': string;
  checked: boolean;
  /** A choice is due. */
  inviting?: boolean;
  unsaved: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** A player's name as a key, large enough for a glove. It shares its row's width and takes its height. */
export function NameKey({ name, checked, inviting, unsaved, ...tap }: Props): ReactElement {
  const { colors } = useAppTheme();
  const ground = unsaved ? colors.error : colors.primary;
  const look = checked
    ? { backgroundColor: ground, borderColor: ground }
    : { backgroundColor: colors.surface, borderColor: inviting ? colors.fairway : colors.outlineVariant };
  return (
    <Tap {...tap} aria-checked={checked} style={[styles.key, look]}>
      <StackedName name={name} color={checked ? (unsaved ? 'onError' : 'onPrimary') : 'primary'} centred />
    </Tap>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: radius.field,
  },
});
