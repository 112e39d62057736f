import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { FloatingProps } from './Floating';

/** A browser has no second thread for reanimated to use, and it would add a third to the download. */
export function Floating({ corner, style, children }: FloatingProps): ReactElement {
  const { x, y } = useStore(corner);
  // A Box would add a rule to the style sheet for every place that it passes.
  return (
    <View aria-hidden style={[style, { transform: [{ translateX: x }, { translateY: y }] }]}>
      {children}
    </View>
  );
}
