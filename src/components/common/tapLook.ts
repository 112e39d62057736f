import { StyleSheet, type ViewProps } from 'react-native';
import { touchSize } from '@/theme';

export interface TapProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
}

export const tapStyles = StyleSheet.create({
  target: { minWidth: touchSize, minHeight: touchSize, userSelect: 'none', cursor: 'pointer' },
  disabled: { opacity: 0.45, cursor: 'auto' },
});
