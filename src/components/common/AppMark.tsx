import type { ReactElement } from 'react';
import { Image, Platform } from 'react-native';
import mark from '../../../assets/icons/classic.png';

export function AppMark({ size = 72 }: { size?: number }): ReactElement {
  // A browser already has this one, as the tab's icon.
  if (Platform.OS === 'web') return <img alt="" src="/icons/mark.svg" width={size} height={size} />;
  return <Image aria-hidden source={mark} style={{ width: size, height: size, borderRadius: size * 0.22 }} />;
}
