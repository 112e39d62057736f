import { type Contest, type Game, holesOf, mainGameOf, playedCardOf, rulesIn } from './contest';
import { type Entrant, entrantsOf } from './entrants';
import {
  courseHandicapOf,
  type Handicap,
  handicapWorking,
  hasHandicap,
  STANDARD_SLOPE,
  strokesOn,
} from './handicap';
import { formatHandicap, formatIndex } from './notation';
import { sum } from './numbers';
import type { Card, Golfer } from './types';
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
  const figures = `${signed(indexForHoles.toFixed(1))} × ${slope} ÷ ${STANDARD_SLOPE} + (${rating.toFixed(1)} − ${par})`;
  return [
    {
      title: 'Handicap index',
      detail: index < 0 ? 'A plus index counts as below zero' : 'As listed for this round',
      value: formatIndex(index),
    },
    ...(card.holes === 9 ? [forNine] : []),
    {
      title: 'Course handicap',
      detail: `Index × slope ÷ ${STANDARD_SLOPE} + (rating − par)\n${figures} = ${unrounded(exactCourseHandicap)}`,
      value: formatHandicap(courseHandicap),
    },
  ];
}

function stepsToCourseHandicap({ indexUsed, courseHandicap = null }: Handicap, card: Card): WorkingStep[] {
  if (courseHandicap === null) return indexUsed === null ? [] : stepsFromIndex(indexUsed, card);
  const detail = 'Given in strokes for this round';
  return [{ title: 'Course handicap', detail, value: formatHandicap(courseHandicap) }];
}

function playingStep(contest: Contest, game: Game, { present, playingHandicap }: Entrant): WorkingStep {
  const value = formatHandicap(playingHandicap);
  const lowestFirst = present
    .map((each) => courseHandicapOf(each, playedCardOf(contest, each)))
    .sort((a, b) => a - b);
  const weights = rulesIn(contest, game).teamWeights?.find(({ length }) => length === present.length);
  const allowed = (total: number): string =>
    `× ${game.allowancePct}% = ${unrounded((total * game.allowancePct) / 100 || 0)}`;
  if (weights) {
    const shares = lowestFirst.map((handicap, nth) => `${weights[nth]}% of ${unrounded(handicap)}`);
    const total = sum(lowestFirst.map((handicap, nth) => (handicap * weights[nth]) / 100));
    const detail = `A share of each course handicap × allowance\n(${shares.join(' + ')}) ${allowed(total)}`;
    return { title: 'Team handicap', detail, value };
  }
  const detail = !hasHandicap(present[0])
    ? 'A player with no index plays off 0, whatever the tees.'
    : `Course handicap × allowance\n${unrounded(lowestFirst[0])} ${allowed(lowestFirst[0])}`;
  return { title: 'Playing handicap', detail, value };
}

function offLowStep({ playingHandicap, gameHandicap }: Entrant): WorkingStep {
  const detail = `Less the lowest playing handicap, ${formatHandicap(playingHandicap - gameHandicap)}`;
  return { title: 'Strokes in this game', detail, value: String(gameHandicap) };
}

/** The way to a player's strokes in one game, with their own numbers, and where the strokes fall. */
export function workingSteps(
  contest: Contest,
  player: Golfer,
  game: Game = mainGameOf(contest),
): { steps: WorkingStep[]; strokes: string } {
  const rules = rulesIn(contest, game);
  const entrant = entrantsOf(contest, game, rules)
    .flat()
    .find(({ playerKeys }) => playerKeys.includes(player.playerKey))!;
  return {
    steps: [
      ...stepsToCourseHandicap(player, playedCardOf(contest, player)),
      playingStep(contest, game, entrant),
      ...(rules.offLowPlayer ? [offLowStep(entrant)] : []),
    ],
    strokes: strokesText(entrant.gameHandicap, entrant.card, holesOf(contest)),
  };
}
