import { formatToPar } from '../notation';
import { defineFormat, type Field, type NetCard, type Outcome, type Rules } from './format';
import { hasPlayedHole, Tally } from './holes';
import { holeResults, matchStatusOf, playMatch } from './match';
import { choice, teams } from './options';
import { matchesOf, sidesOf } from './sides';
import { teamNet } from './teamNet';

function hasEnoughBalls(team: NetCard[], hole: number, count: number): boolean {
  let balls = 0;
  let awaitsMore = false;
  for (const card of team) {
    if (hasPlayedHole(card, hole)) balls++;
    else awaitsMore ||= card.isAwaited;
  }
  return balls >= count || (balls > 0 && !awaitsMore);
}

function score(field: Field, rules: Rules, count: number): Outcome {
  const tally = new Tally(field);
  for (const { cards, counting } of field.foursomes) {
    for (const team of sidesOf(rules, cards).filter((side) => side.some((card) => card.hasPlayed))) {
      for (const hole of field.holes) {
        if (!field.isOver && !hasEnoughBalls(team, hole, count)) continue;
        const underPar = 0 - teamNet(team, hole, count);
        for (const card of team) tally.add(card, hole, underPar);
      }
    }
    for (const sides of matchesOf(rules, cards)) {
      const match = playMatch(holeResults(sides, field), counting);
      sides.forEach((side, nth) => {
        for (const card of side) tally.of(card).matchStatus = matchStatusOf(sides, match, nth);
      });
    }
  }
  return tally;
}

export const bestNetBall = defineFormat({
  name: 'Best Net Ball',
  summary: 'Pairs against the whole field: the better net ball counts on each hole.',
  usualAllowancePct: 85,
  options: { teams, count: choice('Balls that count', [1, '1'], [2, '2'], [3, '3']) },
  rules({ teams: chosen, count }) {
    const needsWholePairs = chosen === 'pairs' && count > 1;
    return {
      teams: chosen,
      sizes: needsWholePairs ? [2, 4] : [1, 2, 3, 4].slice(count - 1),
      pointsLabel: 'Points',
      problem: () =>
        chosen === 'pairs' && count > 2 ? 'A “count” of 3 needs “teams” of a whole foursome.' : null,
      score: (field, rules) => score(field, rules, count),
      status: ({ matchStatus, points }) => matchStatus ?? `Best net ${formatToPar(-points)}`,
    };
  },
});
