import { FORMAT_IDS, rulesOf } from './formats';
import { buildLeaderboard, rowsBy } from './leaderboard';
import { formatRank } from './notation';
import { contestOf, scoresOf, times } from './testing/contests';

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

const ownBallFormats = FORMAT_IDS.filter((format) => !rulesOf({ format }).teamWeights);

test.each(ownBallFormats)('an empty card comes last and unranked in %s', (format) => {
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

  test('lists someone who did not play last, unranked and with blank totals', () => {
    expect(board.rows[3]).toMatchObject({
      playerKey: 'd',
      thru: 0,
      gross: null,
      rank: null,
      filledHoles: [],
    });
  });

  test('lists every tied winner', () => expect(board.winners).toEqual(['a', 'c']));
});
