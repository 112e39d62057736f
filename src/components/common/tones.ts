import type { ViewStyle } from 'react-native';
import { useAppTheme, type ColorName } from '@/theme';

const tones = {
  info: { ground: 'chip', ink: 'onChip' },
  warning: { ground: 'pending', ink: 'onPending' },
  error: { ground: 'errorContainer', ink: 'onErrorContainer' },
  winner: { ground: 'winner', ink: 'onWinner' },
} satisfies Record<string, { ground: ColorName; ink: ColorName }>;

export type Tone = keyof typeof tones;

export function useTone(tone: Tone): { ground: ViewStyle; ink: ColorName } {
  const { ground, ink } = tones[tone];
  return { ground: { backgroundColor: useAppTheme().colors[ground] }, ink };
}
