import { sum } from '../numbers';
import { type Nine, NINES } from '../types';
import { type Field, type NetCard, type Outcome, pointsStatus, type Rules } from './format';
import { Tally } from './holes';
import { holeResults, type Match, matchStatusOf, playMatch, seenFrom, standingOf, walkover } from './match';
import { points, pointsByPart, type strokes } from './options';
import { matchesOf } from './sides';
import { teamNet } from './teamNet';

/** The ways to count a match other than 1 point for winning it. */
export const matchPointOptions = {
  nassau: pointsByPart('Nassau', { front: 1, back: 1, overall: 1 }),
  holePts: points('Points a hole', 2),
  totalPts: points('Points for the lower total', 2),
};

export type MatchOptions = { strokes: (typeof strokes)['standard'] } & {
  [Key in keyof typeof matchPointOptions]: (typeof matchPointOptions)[Key]['standard'];
};

/** Points that go to whichever side is ahead, and are shared on a tie. `lead` is the first side's. */
interface Prize {
  points: number;
  lead: number;
}

const isByHole = ({ holePts, totalPts }: MatchOptions): boolean => (holePts ?? totalPts) !== undefined;

function prizesByHole(
  sides: NetCard[][],
  results: (number | null)[],
  field: Field,
  options: MatchOptions,
): Prize[] {
  const { holePts = 0, totalPts = 0 } = options;
  const holes =
    walkover(sides) === 0 ? field.holes.filter((hole) => results[hole - 1] !== null) : field.holes;
  const [ours, theirs] = sides.map((side) => sum(holes.map((hole) => teamNet(side, hole, 1))));
  return [
    ...holes.map((hole) => ({ points: holePts, lead: results[hole - 1] ?? 0 })),
    { points: totalPts, lead: theirs - ours },
  ];
}

function pointsOf(prizes: Prize[], unopposed: number, nth: number): number {
  let total = 0;
  for (const prize of prizes)
    total += (prize.points * (Math.sign(seenFrom(nth, unopposed || prize.lead)) + 1)) / 2;
  // Whole millionths shed the error of decimal fractions, so that equal totals tie.
  return Math.round(total * 1e6) / 1e6;
}

const onNine = (holes: readonly number[], nine: Nine): number[] =>
  holes.filter((hole) => hole > 9 === (nine === 'back'));

/** A Nassau's matches on the front and the back. */
function ninesOf(
  results: (number | null)[],
  order: readonly number[],
  { nassau }: MatchOptions,
): (Prize & { name: string; match: Match })[] {
  if (!nassau) return [];
  return NINES.map((nine) => {
    const match = playMatch(results, onNine(order, nine));
    return { name: nine === 'back' ? 'Back' : 'Front', points: nassau[nine], lead: match.lead, match };
  });
}

function settle(
  tally: Tally,
  sides: NetCard[][],
  order: readonly number[],
  field: Field,
  options: MatchOptions,
): void {
  const results = holeResults(sides, field);
  const whole = playMatch(results, order, isByHole(options));
  const nines = ninesOf(results, order, options);
  const begun = nines.filter(({ match }) => match.holes.length > 0);
  // A nine goes on after the eighteen are decided.
  const counted = whole.holes.concat(...begun.map(({ match }) => match.holes));
  const prizes = isByHole(options)
    ? prizesByHole(sides, results, field, options)
    : [...nines, { points: options.nassau?.overall ?? 1, lead: whole.lead }];
  sides.forEach((side, nth) => {
    const standing = {
      points: pointsOf(prizes, walkover(sides), nth),
      matchStatus: matchStatusOf(sides, whole, nth),
      matchParts: begun.map(({ name, match }) => `${name}: ${standingOf(match, nth)}`).join(' · '),
    };
    for (const card of side) {
      const { holePoints } = Object.assign(tally.of(card), standing);
      for (const hole of counted) holePoints[hole - 1] = seenFrom(nth, results[hole - 1]!);
    }
  });
}

export const WHOLE_MATCH = 'the match';

/** The rules of any game in which each side plays one other. */
export function matchPlay(options: MatchOptions): Partial<Rules> {
  const showsMatchStatus = !options.nassau && !isByHole(options);
  return {
    isMatch: true,
    matchWorth(holeCount) {
      const { nassau, holePts = 0, totalPts = 0 } = options;
      if (nassau) return sum(Object.values(nassau));
      return showsMatchStatus ? 1 : holePts * holeCount + totalPts;
    },
    stretches(holes) {
      const whole = { name: WHOLE_MATCH, holes };
      const { nassau } = options;
      if (!nassau) return showsMatchStatus ? [whole] : [];
      const nines = NINES.filter((nine) => nassau[nine] > 0).map((nine) => ({
        name: `the ${nine} nine`,
        holes: onNine(holes, nine),
      }));
      return nassau.overall > 0 ? [whole, ...nines] : nines;
    },
    showsMatchStatus,
    offLowPlayer: options.strokes === 'low',
    pointsLabel: showsMatchStatus ? 'Match' : 'Points',
    problem(holeCount) {
      if (!options.nassau) return null;
      if (isByHole(options))
        return 'A match is counted by “nassau”, or by “holePts” and “totalPts”, but not both.';
      return holeCount === 18 ? null : 'A “nassau” needs 18 holes.';
    },
    score(field, rules): Outcome {
      const tally = new Tally(field);
      for (const { cards, counting } of field.foursomes) {
        for (const sides of matchesOf(rules, cards)) settle(tally, sides, counting, field, options);
      }
      return tally;
    },
    status(standing) {
      if (!standing.matchStatus) return pointsStatus(standing);
      return showsMatchStatus ? standing.matchStatus : `${standing.matchStatus} · ${pointsStatus(standing)}`;
    },
  };
}
