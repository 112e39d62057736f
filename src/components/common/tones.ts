import type { ColorName } from '@/theme';

export const tones = {
  info: { ground: 'chip', ink: 'onChip' },
  warning: { ground: 'pending', ink: 'onPending' },
  error: { ground: 'errorContainer', ink: 'onErrorContainer' },
  neutral: { ground: 'surfaceVariant', ink: 'onSurfaceVariant' },
  winner: { ground: 'winner', ink: 'onWinner' },
} satisfies Record<string, { ground: ColorName; ink: ColorName }>;

export type Tone = keyof typeof tones;
