import {
  courseHandicapOf,
  type Handicap,
  handicapWorking,
  playingHandicap,
  STANDARD_SLOPE,
  strokesOn,
} from './handicap';
import { formatHandicap, formatIndex } from './notation';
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

function strokesText(handicap: number, card: Card, holes: readonly number[]): string {
  const strokes = holes.map((hole) => strokesOn(handicap, card, hole));
  const size = Math.min(...strokes.map(Math.abs));
  const extra = holes.filter((_, nth) => Math.abs(strokes[nth]) > size);
  const parts = [
    ...(size > 0 ? [`${counted(size, 'stroke')} on every hole`] : []),
    ...(extra.length > 0 ? [`${size > 0 ? 'one more' : 'a stroke'} on ${holesText(extra)}`] : []),
  ];
  if (parts.length === 0) return 'No strokes: net is the same as gross.';
  return `${handicap < 0 ? 'Gives back' : 'Gets'} ${parts.join(', and ')}.`;
}

function stepsFromIndex(index: number, card: Card): WorkingStep[] {
  const { indexForHoles, slope, rating, par, exactCourseHandicap, courseHandicap } = handicapWorking(
    index,
    card,
    100,
  );
  const forNine = { title: 'For nine holes', detail: 'Half of the index', value: formatIndex(indexForHoles) };
  const sum = `${signed(indexForHoles.toFixed(1))} × ${slope} ÷ ${STANDARD_SLOPE} + (${rating.toFixed(1)} − ${par})`;
  return [
    {
      title: 'Handicap index',
      detail: index < 0 ? 'A plus index counts as below zero' : 'As listed for this round',
      value: formatIndex(index),
    },
    ...(card.holes === 9 ? [forNine] : []),
    {
      title: 'Course handicap',
      detail: `Index × slope ÷ ${STANDARD_SLOPE} + (rating − par)\n${sum} = ${unrounded(exactCourseHandicap)}`,
      value: formatHandicap(courseHandicap),
    },
  ];
}

function stepsToCourseHandicap({ indexUsed, courseHandicap = null }: Handicap, card: Card): WorkingStep[] {
  if (courseHandicap === null) return indexUsed === null ? [] : stepsFromIndex(indexUsed, card);
  const detail = 'Given in strokes for this round';
  return [{ title: 'Course handicap', detail, value: formatHandicap(courseHandicap) }];
}

/** The way to a playing handicap, with one player's own numbers, and where the strokes fall. */
export function workingSteps(
  player: Handicap,
  card: Card,
  allowancePct: number,
  holes: readonly number[],
): { steps: WorkingStep[]; strokes: string } {
  const steps = stepsToCourseHandicap(player, card);
  const course = courseHandicapOf(player, card);
  const playing = playingHandicap(player, card, allowancePct);
  const detail =
    steps.length === 0
      ? 'A player with no index plays off 0, whatever the tees.'
      : `Course handicap × allowance\n${unrounded(course)} × ${allowancePct}% = ${unrounded((course * allowancePct) / 100 || 0)}`;
  return {
    steps: [...steps, { title: 'Playing handicap', detail, value: formatHandicap(playing) }],
    strokes: strokesText(playing, card, holes),
  };
}
