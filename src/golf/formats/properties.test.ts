import fc from 'fast-check';
import { ballsIn } from '../balls';
import { gameProblem, optionProblem } from '../gameFit';
import { buildLeaderboard, storedPlacings } from '../leaderboard';
import { oneTo, sum } from '../numbers';
import { resultOf } from '../scoreGame';
import { sidesBy } from '../sides';
import { balancesOf } from '../stakes';
import { byPlayer, contestOf, times } from '../testing/contests';
import { FORMAT_IDS, formats, rulesOf } from '.';

/** Every format with every combination of its options that can be played. */
const GAMES = FORMAT_IDS.flatMap((format) =>
  Object.entries(formats[format].options)
    .reduce(
      (combinations, [key, { choices, suggested }]) => {
        const settings = choices?.map(({ value }) => ({ [key]: value })) ?? [{}, { [key]: suggested }];
        return combinations.flatMap((options) => settings.map((setting) => ({ ...options, ...setting })));
      },
      [{}],
    )
    .map((options) => ({ format, options }))
    .filter((game) => !optionProblem(game, 18)),
);

const PLAYERS = 'abcdefgh';
const houseRules = { holeWinPts: 1, birdiePts: 0 };

const listOf = (length, value) => fc.array(value, { minLength: length, maxLength: length });

/** Two foursomes. With `gaps`, holes are missing, players are out or never came, and the round may be live. */
function days({ format, options }, gaps) {
  const size = rulesOf({ format, options }).sizes.at(-1);
  const strokes = listOf(18, fc.constantFrom(gaps ? 0 : 2, 3, 4, 4, 4, 5, 5, 6, 7, 9));
  return fc
    .record({
      cards: listOf(
        8,
        gaps
          ? fc.oneof({ arbitrary: strokes, weight: 6 }, { arbitrary: fc.constant(times(18, 0)), weight: 1 })
          : strokes,
      ),
      refs: listOf(
        8,
        fc.record({
          courseHandicap: fc.integer({ min: -4, max: 40 }),
          out: fc.constantFrom(false, false, gaps),
        }),
      ),
      partners: listOf(18, fc.constantFrom(null, ...PLAYERS)),
      startHole: listOf(2, fc.constantFrom(1, 1, 10, 7)),
      state: fc.constantFrom('completed', gaps ? 'live' : 'completed'),
    })
    .map(({ cards, refs, partners, ...changes }) => {
      const players = Object.fromEntries(refs.map((ref, nth) => [PLAYERS[nth], ref]));
      const foursomes = [PLAYERS.slice(0, size), PLAYERS.slice(4, 4 + size)];
      const contest = contestOf(format, foursomes, { ...changes, options, players, houseRules });
      const picks = Object.fromEntries(partners.map((partner, i) => [i + 1, partner]));
      const balls = ballsIn(contest).map(({ playerKey }, nth) => [playerKey, cards[nth]]);
      return { contest, scores: { strokes: Object.fromEntries(balls), picks: { f1: picks, f2: picks } } };
    });
}

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 12 });

function atStakeInMatch({ nassau, holePts, totalPts }) {
  if (nassau) return sum(Object.values(nassau));
  return (holePts ?? totalPts) ? 18 * (holePts ?? 0) + (totalPts ?? 0) : 1;
}

const AT_STAKE_IN_FIELD = { niners: 2 * 18 * 9, sixes: 2 * 18 * 6, skins: 18, house: 18 };

describe.each(GAMES)('$format $options', (game) => {
  test('points add up', () => {
    holds(days(game, false), ({ contest, scores }) => {
      const board = buildLeaderboard(contest, scores);
      if (board.rules.isMatch) {
        const sides = sidesBy(contest, board).map(({ lead }) => lead);
        const opposite = { UP: 'DN', DN: 'UP', Won: 'Lost', Lost: 'Won' };
        for (let nth = 0; nth < sides.length; nth += 2) {
          expect(sides[nth].points + sides[nth + 1].points).toBe(atStakeInMatch(game.options));
          expect(sides[nth + 1].matchStatus).toBe(
            sides[nth].matchStatus.replace(/UP|DN|Won|Lost/, (word) => opposite[word]),
          );
        }
        return;
      }
      const awarded = sum(board.rows.map(({ points }) => points)) + (board.skins?.unwon ?? 0);
      expect(awarded).toBeCloseTo(
        AT_STAKE_IN_FIELD[game.format] ?? sum(board.rows.flatMap(({ holePoints }) => holePoints)),
      );
    });
  });

  test('a list of rounds places everyone as the leaderboard does', () => {
    holds(days(game, true), ({ contest, scores }) => {
      const ended = { ...contest, state: 'completed' };
      const stored = { ...ended, result: resultOf(ended, scores) };
      expect(buildLeaderboard(stored, scores)).toMatchObject(storedPlacings(stored, stored.result));
    });
  });

  test('a better score never lowers your points', () => {
    holds(days(game, true), fc.nat(), ({ contest, scores }, pick) => {
      const balls = ballsIn(contest);
      const { playerKey, players } = balls[pick % balls.length];
      const pointsWith = (card) =>
        byPlayer(
          buildLeaderboard(contest, { ...scores, strokes: { ...scores.strokes, [playerKey]: card } }),
          'points',
        )[players[0].playerKey];
      const card = scores.strokes[playerKey];
      const improved = card.flatMap((strokes, i) =>
        strokes > 1 ? pointsWith(card.with(i, strokes - 1)) : [],
      );
      expect(Math.min(...improved)).toBeGreaterThanOrEqual(pointsWith(card));
    });
  });

  test('the order of entry does not matter', () => {
    holds(
      days(game, true),
      fc.shuffledSubarray(oneTo(18), { minLength: 18 }),
      ({ contest, scores }, holes) => {
        const boards = holes.map((_, turn) => {
          const soFar = Object.entries(scores.strokes)
            .reverse()
            .map(([key, card]) => [
              key,
              card.map((strokes, i) => (holes.indexOf(i + 1) <= turn ? strokes : 0)),
            ]);
          return buildLeaderboard(contest, { ...scores, strokes: Object.fromEntries(soFar) });
        });
        expect(boards.at(-1)).toEqual(buildLeaderboard(structuredClone(contest), scores, boards[0].game));
      },
    );
  });

  test('payments sum to zero, in whole cents', () => {
    holds(days(game, true), fc.integer({ min: 1, max: 9999 }), ({ contest, scores }, cents) => {
      const staked = { ...contest, state: 'completed', stake: { cents, places: [50, 33, 17] } };
      const balances = [...balancesOf(staked, [buildLeaderboard(staked, scores)]).values()];
      expect([sum(balances), balances.every(Number.isInteger)]).toEqual([0, true]);
    });
  });

  test('it scores as a side game as it would alone', () => {
    const { teamWeights, teams } = rulesOf(game);
    const main = teamWeights
      ? { format: 'scramble', options: { teams } }
      : { format: 'stableford', options: {} };
    holds(days(game, true), ({ contest, scores }) => {
      const sizes = contest.foursomes.map(({ playerRefs }) => playerRefs.length);
      expect(gameProblem(main, game, 18, sizes)).toBeNull();
      const alone = { ...contest, state: 'completed' };
      const beside = {
        ...alone,
        ...main,
        allowancePct: 50,
        sideGames: [{ id: 'side', ...game, allowancePct: 100 }],
      };
      const { id, ...result } = resultOf(beside, scores).sideGames[0];
      expect(resultOf(alone, scores)).toMatchObject(result);
    });
  });
});
