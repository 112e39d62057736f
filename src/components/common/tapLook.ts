import { StyleSheet, type ViewProps } from 'react-native';
import { touchSize } from '@/theme';

export interface TapProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
  /** For a button that stays down. A phone's screen reader calls it selected. */
  'aria-pressed'?: boolean;
  /** Quick taps each count. On any other control, a double tap is one press. */
  repeats?: boolean;
}

export const tapStyles = StyleSheet.create({
  target: { minWidth: touchSize, minHeight: touchSize, userSelect: 'none', cursor: 'pointer' },
  disabled: { opacity: 0.45, cursor: 'auto' },
});
