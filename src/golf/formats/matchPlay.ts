import { sum } from '../numbers';
import { type Field, type NetCard, type Outcome, pointsStatus, type Rules } from './format';
import { Tally } from './holes';
import { type Match, matchStatusOf, playMatch, seenFrom, standingOf, walkover } from './match';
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

function prizesByHole(sides: NetCard[][], whole: Match, field: Field, options: MatchOptions): Prize[] {
  const { holePts = 0, totalPts = 0 } = options;
  const holes = walkover(sides) === 0 ? [...whole.results.keys()] : field.holes;
  const [ours, theirs] = sides.map((side) => sum(holes.map((hole) => teamNet(side, hole, 1))));
  return [
    ...holes.map((hole) => ({ points: holePts, lead: whole.results.get(hole) ?? 0 })),
    { points: totalPts, lead: theirs - ours },
  ];
}

function pointsOf(sides: NetCard[][], prizes: Prize[], nth: number): number {
  const unopposed = walkover(sides);
  const shares = prizes.map(
    (prize) => (prize.points * (Math.sign(seenFrom(nth, unopposed || prize.lead)) + 1)) / 2,
  );
  // Whole millionths shed the error of decimal fractions, so that equal totals tie.
  return Math.round(sum(shares) * 1e6) / 1e6;
}

function settle(
  tally: Tally,
  sides: NetCard[][],
  order: number[],
  field: Field,
  options: MatchOptions,
): void {
  const { nassau } = options;
  const whole = playMatch(sides, order, field, isByHole(options));
  const nine = (name: string, prize: number, isBack: boolean): Match & Prize & { name: string } => {
    const holes = order.filter((hole) => hole > 9 === isBack);
    return { name, points: prize, ...playMatch(sides, holes, field) };
  };
  const nines = nassau ? [nine('Front', nassau.front, false), nine('Back', nassau.back, true)] : [];
  const prizes = isByHole(options)
    ? prizesByHole(sides, whole, field, options)
    : [...nines, { points: nassau?.overall ?? 1, lead: whole.lead }];
  sides.forEach((side, nth) => {
    for (const card of side) {
      const earned = tally.of(card);
      for (const [hole, result] of whole.results) earned.holePoints[hole - 1] = seenFrom(nth, result);
      earned.points = pointsOf(sides, prizes, nth);
      earned.matchStatus = matchStatusOf(sides, whole, nth);
      const begun = nines.filter(({ results }) => results.size > 0);
      earned.matchParts = begun.map((part) => `${part.name}: ${standingOf(part, nth)}`).join(' · ');
    }
  });
}

/** The rules of any game in which each side plays one other. */
export function matchPlay(options: MatchOptions): Partial<Rules> {
  const showsMatchStatus = !options.nassau && !isByHole(options);
  return {
    isMatch: true,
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
      for (const { cards, order } of field.foursomes) {
        for (const sides of matchesOf(rules, cards)) settle(tally, sides, order, field, options);
      }
      return tally;
    },
    status(standing) {
      if (!standing.matchStatus) return pointsStatus(standing);
      return showsMatchStatus ? standing.matchStatus : `${standing.matchStatus} · ${pointsStatus(standing)}`;
    },
  };
}
