import type { ReactElement } from 'react';
import { unstable_createElement } from 'react-native-web';

/** One element, which index.html lays out. The library's View also sets up a dozen hooks for touches and layout. */
export function Box({ accessible, ...props }: { accessible?: boolean }): ReactElement {
  return unstable_createElement('div', { ...props, 'data-box': '' });
}
