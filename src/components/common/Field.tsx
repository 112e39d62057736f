import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '@/theme';
import { Box } from './Box';
import { Text } from './Text';

export interface FieldWording {
  label: string;
  /** Keeps the label for screen readers alone, as in a table of inputs. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldWording {
  children: ReactNode;
  /** Lets the input name its hint or error as its description. */
  noteId?: string;
}

/** Sets a label above any input, and its hint or error below. */
export function Field({ label, hideLabel, hint, error, noteId, style, children }: Props): ReactElement {
  return (
    <Box style={[fieldStyles.field, style]}>
      {!hideLabel && (
        <Text variant="label" color="onSurfaceVariant">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text id={noteId} role="alert" aria-live="polite" variant="detail" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="detail">
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}

export const fieldStyles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
