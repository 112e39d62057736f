import { handicapWorking, STANDARD_SLOPE, strokesReceived } from './handicap';
import { formatHandicap, formatIndex } from './notation';
import { oneTo } from './numbers';
import type { Card } from './types';
import { counted, holesText } from './words';

export interface WorkingStep {
  title: string;
  detail: string;
  value: string;
}

const signed = (text: string): string => text.replace('-', '−');

/** Cut rather than rounded, so that 10.497 is never shown as a 10.5 that rounds down. */
function unrounded(value: number): string {
  const [, kept, rest] = /^(.*\.\d\d)(.*)$/.exec(value.toFixed(8))!;
  return signed(Number(rest) === 0 ? String(Number(kept)) : `${kept}…`);
}

function strokesText(handicap: number, { strokeIndex, holes }: Card): string {
  const strokes = strokeIndex.map((index) => strokesReceived(handicap, index, holes));
  const size = Math.min(...strokes.map(Math.abs));
  const extra = oneTo(holes).filter((hole) => Math.abs(strokes[hole - 1]) > size);
  const parts = [
    ...(size > 0 ? [`${counted(size, 'stroke')} on every hole`] : []),
    ...(extra.length > 0 ? [`${size > 0 ? 'one more' : 'a stroke'} on ${holesText(extra)}`] : []),
  ];
  if (parts.length === 0) return 'No strokes: net is the same as gross.';
  return `${handicap < 0 ? 'Gives back' : 'Gets'} ${parts.join(', and ')}.`;
}

/** The way from an index to a playing handicap, with one player's own numbers, and where the strokes fall. */
export function workingSteps(
  index: number | null,
  card: Card,
  allowancePct: number,
): { steps: WorkingStep[]; strokes: string } {
  const working = handicapWorking(index, card, allowancePct);
  const { indexForHoles, slope, rating, par, courseHandicap, playingHandicap } = working;
  const strokes = strokesText(playingHandicap, card);
  if (index === null) {
    const detail = 'A player with no index plays off 0, whatever the tees.';
    return { steps: [{ title: 'Playing handicap', detail, value: '0' }], strokes };
  }
  const forNine = { title: 'For nine holes', detail: 'Half of the index', value: formatIndex(indexForHoles) };
  const sum = `${signed(indexForHoles.toFixed(1))} × ${slope} ÷ ${STANDARD_SLOPE} + (${rating.toFixed(1)} − ${par})`;
  const steps = [
    {
      title: 'Handicap index',
      detail: index < 0 ? 'A plus index counts as below zero' : 'As listed for this round',
      value: formatIndex(index),
    },
    ...(card.holes === 9 ? [forNine] : []),
    {
      title: 'Course handicap',
      detail: `Index × slope ÷ ${STANDARD_SLOPE} + (rating − par)\n${sum} = ${unrounded(working.exactCourseHandicap)}`,
      value: formatHandicap(courseHandicap),
    },
    {
      title: 'Playing handicap',
      detail: `Course handicap × allowance\n${unrounded(courseHandicap)} × ${allowancePct}% = ${unrounded(working.exactPlayingHandicap)}`,
      value: formatHandicap(playingHandicap),
    },
  ];
  return { steps, strokes };
}
