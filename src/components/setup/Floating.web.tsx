import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Box } from '@/components/common';
import type { FloatingProps } from './Floating';

/** A browser has no second thread for reanimated to use, and it would add a third to the download. */
export function Floating({ corner, style, children }: FloatingProps): ReactElement {
  const { x, y } = useStore(corner);
  return (
    <Box aria-hidden style={[style, { transform: [{ translateX: x }, { translateY: y }] }]}>
      {children}
    </Box>
  );
}
