import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface SwipeProps {
  onTurn: (step: 1 | -1) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const stepOf = (travelX: number): 1 | -1 => (travelX < 0 ? 1 : -1);
