import type { ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';

export type BoxProps = Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'accessible' | Extract<keyof ViewProps, `aria-${string}`>
>;

/** A View that is only laid out and read. One that moves, is measured or hears touches is React Native's own. */
export const Box: ComponentType<BoxProps> = View;
