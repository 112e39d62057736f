import fc from 'fast-check';
import { FORMAT_IDS } from './formats';
import { buildLeaderboard, rowsBy } from './leaderboard';
import { formatRank } from './notation';
import { oneTo, sum } from './numbers';
import { byPlayer, contestOf, scoresOf, times } from './testing/contests';

const order = (rows) => rows.map((row) => `${formatRank(row.rank, row.tied)} ${row.name}`);

test('a live board ranks by net against the par of the holes played, and shares ranks', () => {
  const contest = contestOf('stroke', ['abcd'], { indexes: { d: 18 } });
  const board = buildLeaderboard(contest, scoresOf({ a: [5], b: [4, 4, 4], c: [4], d: [4, 5, 5] }));
  expect(order(board.rows)).toEqual(['1 d', 'T2 b', 'T2 c', '4 a']);
  expect(order(rowsBy(board, 'gross'))).toEqual(['T1 b', 'T1 c', '3 a', '4 d']);
  expect(board.rows[0]).toMatchObject({
    playingHandicap: 18,
    thru: 3,
    gross: 14,
    net: 11,
    grossToPar: 2,
    netToPar: -1,
    points: 0,
    matchStatus: null,
    netRank: 1,
    grossRank: 4,
  });
  expect(board.winners).toEqual([]);
});

test.each(FORMAT_IDS)('an empty card comes last and unranked in %s', (format) => {
  const board = buildLeaderboard(contestOf(format, ['abcd']), scoresOf({ b: [9], c: [9], d: [9] }));
  expect(board.rows[3]).toMatchObject({
    playerKey: 'a',
    thru: 0,
    gross: null,
    net: null,
    rank: null,
    points: 0,
  });
});

describe('an ended round', () => {
  const contest = contestOf('stroke', ['abcd'], { state: 'completed', indexes: { b: 20 } });
  const board = buildLeaderboard(
    contest,
    scoresOf({ a: times(18, 4), b: [0, ...times(17, 6)], c: times(18, 4) }),
  );

  test('counts a missing hole as net double bogey, and marks it', () => {
    expect(board.rows[2]).toMatchObject({ playerKey: 'b', thru: 17, gross: 110, net: 90, filledHoles: [1] });
  });

  test('fills the whole card of a player who was not removed', () => {
    expect(board.rows[3]).toMatchObject({ thru: 0, gross: 108, rank: 4, filledHoles: oneTo(18) });
  });

  test('lists every tied winner', () => expect(board.winners).toEqual(['a', 'c']));
});

describe('for any scores', () => {
  const card = fc.array(fc.constantFrom(0, 3, 4, 4, 4, 5, 5, 6, 7, 9), { minLength: 18, maxLength: 18 });
  const index = fc.option(fc.integer({ min: -50, max: 300 }).map((tenths) => tenths / 10));
  const each = (value) => fc.record({ a: value, b: value, c: value, d: value });
  const rounds = fc.record({
    strokes: each(card),
    indexes: each(index),
    startHole: fc.integer({ min: 1, max: 18 }),
    state: fc.constantFrom('live', 'completed'),
  });

  const holds = (format, keys, check) =>
    fc.assert(
      fc.property(rounds, ({ strokes, ...changes }) => {
        const contest = contestOf(format, [keys], changes);
        const isSettled = (hole) =>
          changes.state === 'completed' || [...keys].every((key) => strokes[key][hole - 1]);
        check(buildLeaderboard(contest, scoresOf(strokes)), oneTo(18).filter(isSettled).length);
      }),
      { seed: 1 },
    );
  const awarded = (board) => sum(board.rows.map((row) => row.points));

  test.each([
    ['niners', 9],
    ['sixes', 6],
  ])('%s gives out %d points a hole', (format, perHole) => {
    holds(format, 'abc', (board, settled) => expect(awarded(board)).toBe(perHole * settled));
  });

  test('skins won, carried and unwon equal the holes settled', () => {
    holds('skins', 'abcd', (board, settled) => {
      expect(awarded(board) + board.skins.carried + board.skins.unwon).toBe(settled);
    });
  });

  test('the two sides of a match mirror each other', () => {
    const opposite = { UP: 'DN', DN: 'UP', Won: 'Lost', Lost: 'Won' };
    holds('bestBall', 'abcd', (board) => {
      const { a, b, c, d } = byPlayer(board, 'matchStatus');
      const mirrored = a.replace(/UP|DN|Won|Lost/, (word) => opposite[word]);
      expect([b, c, d]).toEqual([a, mirrored, mirrored]);
      expect(awarded(board)).toBe(2);
    });
  });

  test.each(FORMAT_IDS)('the order in which scores arrive changes nothing in %s', (format) => {
    const cells = [...'abcd'].flatMap((key) => oneTo(18).map((hole) => [key, hole]));
    const picks = { 1: 'b', 2: null, 7: 'a' };
    fc.assert(
      fc.property(
        rounds,
        fc.shuffledSubarray(cells, { minLength: cells.length }),
        ({ strokes, ...changes }, arrivals) => {
          const contest = contestOf(format, ['abcd'], {
            ...changes,
            houseRules: { holeWinPts: 1, birdiePts: 1 },
          });
          const arrived = scoresOf({}, picks);
          let board;
          for (const [key, hole] of arrivals) {
            (arrived.strokes[key] ??= times(18, 0))[hole - 1] = strokes[key][hole - 1];
            board = buildLeaderboard(contest, arrived);
          }
          expect(board).toEqual(buildLeaderboard(contest, scoresOf(strokes, picks)));
        },
      ),
      { seed: 1, numRuns: 10 },
    );
  });
});
