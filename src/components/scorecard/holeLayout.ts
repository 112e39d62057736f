import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FOURSOME_SIZE } from '@/golf/types';

export const STEPPER_SIZE = 72;

/** The page's header, tabs and footer. */
const FRAME_HEIGHT = 196;
const ROW = { least: STEPPER_SIZE + 4, comfortable: 84, most: 100 };

const sizes = {
  roomy: { roomy: true, gap: 8, heading: 72, wolf: 60, tools: 44, notice: 58 },
  tight: { roomy: false, gap: 4, heading: 46, wolf: 52, tools: 0, notice: 56 },
};

type Sizes = typeof sizes.roomy;
export type HoleLayout = Sizes & { row: number };

function rowHeight({ gap, heading, wolf, tools, notice }: Sizes, body: number, hasWolf: boolean): number {
  const others = heading + notice + (hasWolf ? wolf + gap : 0) + (tools && tools + gap) + gap;
  return Math.floor((body - others) / FOURSOME_SIZE - gap);
}

/** Depends on the window alone and leaves room for a notice, so that nothing that arrives moves a button. */
export function useHoleLayout(hasWolf: boolean): HoleLayout {
  const { top, bottom } = useSafeAreaInsets();
  const body = useWindowDimensions().height - top - bottom - FRAME_HEIGHT;
  const fit = rowHeight(sizes.roomy, body, hasWolf) >= ROW.comfortable ? sizes.roomy : sizes.tight;
  return { ...fit, row: Math.min(ROW.most, Math.max(ROW.least, rowHeight(fit, body, hasWolf))) };
}
