import type { ReactElement } from 'react';
import { Image } from 'react-native';
import mark from '../../../assets/icons/classic.png';

export function AppMark({ size = 72 }: { size?: number }): ReactElement {
  return <Image aria-hidden source={mark} style={{ width: size, height: size, borderRadius: size * 0.22 }} />;
}
