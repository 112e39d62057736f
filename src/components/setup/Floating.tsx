import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand';
import type { Point } from './boardLayout';

export interface FloatingProps {
  corner: StoreApi<Point>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Follows `corner` without drawing its children again. */
export function Floating({ corner, style, children }: FloatingProps): ReactElement {
  const at = useSharedValue(corner.getState());
  useEffect(() => corner.subscribe((point) => at.set(point)), [corner, at]);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: at.get().x }, { translateY: at.get().y }],
  }));
  return (
    <Animated.View aria-hidden style={[style, following]}>
      {children}
    </Animated.View>
  );
}
