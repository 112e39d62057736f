import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrow } from '@/components/common';
import type { Round } from '@/contract/records';
import { hasStakes } from '@/golf/atStake';
import { usesPicks } from '@/golf/contest';
import { sum } from '@/golf/numbers';
import { FOURSOME_SIZE } from '@/golf/types';

export const STEPPER_SIZE = 72;

/** The page's header, tabs and footer. */
const FRAME_HEIGHT = 196;
const ROW = { least: STEPPER_SIZE + 4, comfortable: 84, most: 100 };

const sizes = {
  roomy: { roomy: true, gap: 8, heading: 72, wolf: 60, stake: 20, awards: 56, tools: 44, notice: 58 },
  tight: { roomy: false, gap: 4, heading: 46, wolf: 52, stake: 18, awards: 48, tools: 0, notice: 56 },
};

type Sizes = typeof sizes.roomy;
/** A part that the round does not have is 0 high. */
export type HoleLayout = Omit<Sizes, 'awards'> & { row: number; narrow: boolean };

function fitted({ awards, ...size }: Sizes, body: number, round: Round): Omit<HoleLayout, 'narrow'> {
  const wolf = usesPicks(round) ? size.wolf : 0;
  const stake = round.awards.length > 0 ? awards : hasStakes(round) ? size.stake : 0;
  const others = sum([size.heading, wolf, stake, size.tools].map((height) => height && height + size.gap));
  return { ...size, wolf, stake, row: Math.floor((body - others - size.notice) / FOURSOME_SIZE - size.gap) };
}

/** Depends on no score or hole and leaves room for a notice, so that nothing that arrives moves a button. */
export function useHoleLayout(round: Round): HoleLayout {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const narrow = useIsNarrow();
  const body = height - top - bottom - FRAME_HEIGHT;
  const roomy = fitted(sizes.roomy, body, round);
  const fit = roomy.row >= ROW.comfortable ? roomy : fitted(sizes.tight, body, round);
  return { ...fit, narrow, row: Math.min(ROW.most, Math.max(ROW.least, fit.row)) };
}
