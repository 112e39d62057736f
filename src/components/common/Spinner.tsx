import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppTheme, type ColorName } from '@/theme';

/** Decoration only: the text beside it says what is going on. */
export function Spinner({ size, color }: { size: 'small' | 'large'; color: ColorName }): ReactElement {
  return <ActivityIndicator aria-hidden size={size} color={useAppTheme().colors[color]} />;
}
