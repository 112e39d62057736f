import { completed } from '@/contract/apply/result';
import { buildLeaderboard } from '@/golf/leaderboard';
import { contestOf, flatCard, scoresOf, times } from '@/golf/testing/contests';
import { ageText } from './age';
import { progressOf } from './ending';
import { holeByHole } from './holeByHole';
import { leadersOf } from './leaders';
import { outcomeOf } from './outcome';
import { recapText } from './recapText';
import { namesOn, shortened, standingsOf } from './standings';

const over = { state: 'completed', card: flatCard(9) };
const tableOf = (contest, strokes, order = 'format') =>
  standingsOf(contest, buildLeaderboard(contest, scoresOf(strokes)), order);
const brief = ({ lines }) => lines.map((line) => [line.rank, namesOn(line), line.result]);

describe('standings', () => {
  test('pairs rank as pairs, and one with no hole counted comes last', () => {
    const strokes = { a: [5], b: [5], c: [3], d: [6], g: [6] };
    const table = tableOf(contestOf('bestNetBall', ['abcd', 'efg']), strokes);
    expect(brief(table)).toEqual([
      ['1', 'c & d', '1'],
      ['2', 'a & b', '−1'],
      ['3', 'g', '−2'],
      ['–', 'e & f', '–'],
    ]);
    expect(table.lines.map(({ aside }) => aside)).toEqual(['1 UP', '1 DN', 'All Square', null]);
  });

  test('matches stay together in tee order, also in a shortened table', () => {
    const table = tableOf(contestOf('bestBall', ['abcd', 'efgh', 'ijkl']), {
      a: [4],
      b: [4],
      c: [3],
      d: [4],
    });
    const lines = shortened(table, 4, 'l');
    expect(lines.map((line) => [line.opens, namesOn(line), line.result])).toEqual([
      ['Match 1', 'a & b', '1 DN'],
      [null, 'c & d', '1 UP'],
      ['Match 3', 'i & j', '–'],
      [null, 'k & l', '–'],
    ]);
  });

  test('net and gross rank apart', () => {
    const contest = contestOf('skins', ['ab'], { indexes: { b: 36 } });
    const order = (by) => brief(tableOf(contest, { a: [4], b: [5] }, by)).join(' ');
    expect(order('net')).toBe('1,b,−1 2,a,E');
    expect(order('gross')).toBe('1,a,E 2,b,+1');
  });

  test('a gross game calls no figure net', () => {
    const gross = { allowancePct: 0, indexes: { b: 36 } };
    const strokes = { a: times(9, 4), b: times(9, 5) };
    const live = tableOf(contestOf('skins', ['ab'], gross), strokes);
    const final = tableOf(contestOf('skins', ['ab'], { ...gross, ...over }), strokes);
    for (const { headings } of [live, final]) expect(headings).toEqual(['Thru', 'Gross', 'Skins']);
    expect(live.lines[1].players[0].figures).toEqual(['9', '+9']);
    expect(final.lines[1].players[0].figures).toEqual(['9', '45']);
  });
});

describe('the outcome', () => {
  test('the text has every tied winner, unwon skins, each order and the filled holes', () => {
    const contest = contestOf('skins', ['abc'], over);
    const scores = scoresOf({ a: [3, ...times(8, 4)], b: [4, 3, ...times(7, 4)], c: times(8, 4) });
    expect(recapText('Cup', contest, scores, [buildLeaderboard(contest, scores)]).split('\n\n')).toEqual([
      'Cup',
      'Joint winners: a and b (1 skin)',
      '7 skins unwon',
      'Skins\nT1. a: 1\nT1. b: 1\n3. c*: 0',
      'Net\nT1. a: 35 (−1)\nT1. b: 35 (−1)\n3. c*: 38 (+2)',
      'Gross\nT1. a: 35 (−1)\nT1. b: 35 (−1)\n3. c*: 38 (+2)',
      '* Holes with no score count as net double bogey.',
    ]);
  });

  test('matches won by different margins are given no common score', () => {
    const contest = contestOf('bestBall', ['abcd', 'efgh'], over);
    const board = buildLeaderboard(contest, scoresOf({ a: times(9, 4), c: [5], g: [4] }));
    expect(outcomeOf(contest, board)).toMatchObject({ names: 'a and g', score: null });
  });

  test('winning pairs are parted by a comma', () => {
    const contest = contestOf('bestBall', ['abcd', 'efgh'], over);
    const board = buildLeaderboard(contest, scoresOf({ a: [4], b: [4], g: [4], h: [4] }));
    expect(outcomeOf(contest, board).names).toBe('a & b, g & h');
  });

  test.each([
    ['singles', ['ab'], {}, 'Halved'],
    ['skins', ['abc'], {}, 'No skins won'],
    ['wolf', ['abc'], {}, 'No points won'],
    ['stroke', ['ab'], { void: true }, 'This round counts for nothing'],
    ['stroke', ['abcd', 'efgh'], {}, 'a, b, c and 5 more'],
  ])('level cards in %s among %j %j are told as “%s”', (format, foursomes, changes, names) => {
    const contest = contestOf(format, foursomes, { ...over, ...changes });
    const board = buildLeaderboard(
      contest,
      scoresOf(Object.fromEntries([...'abcdefgh'].map((key) => [key, times(9, 4)]))),
    );
    const isWon = foursomes.length > 1;
    expect(outcomeOf(contest, board)).toMatchObject({ names, isWon });
    expect(standingsOf(contest, board, 'net').lines[0].winner).toBe(isWon);
  });

  test('a countback says why', () => {
    const contest = contestOf('stroke', ['ab'], { state: 'completed', options: { ties: 'countback' } });
    const board = buildLeaderboard(contest, scoresOf({ a: [3, ...times(17, 4)], b: [...times(17, 4), 3] }));
    expect(outcomeOf(contest, board)).toMatchObject({ names: 'b', score: 'Net 71, on the back nine' });
  });

  test('a finished round’s chips come from its stored result', () => {
    const round = completed(
      contestOf('stroke', ['ab'], over),
      scoresOf({ a: times(9, 5), b: times(9, 4) }),
      0,
    );
    expect(leadersOf({ round, scores: round.result.scores, me: { playerKey: 'a' } })).toEqual([
      { name: 'b', score: '36', winner: true },
      { name: 'You', score: '45', winner: false },
    ]);
  });
});

describe('hole by hole', () => {
  function rowsFor(contest, scores, holes) {
    const board = buildLeaderboard(contest, scores);
    const own = board.rows.filter(({ playerKey }) => playerKey === 'a');
    const rows = holeByHole(contest, scores, board, own, holes);
    return Object.fromEntries(rows.map(({ label, cells }) => [label, cells.map(({ text }) => text).join()]));
  }

  test('Wolf shows the side taken, the points and the nets played against', () => {
    const scores = scoresOf({ a: [3, 4, 4], b: [4, 3, 4], c: [4, 4, 3] }, { 1: null, 2: 'a', 3: 'b' });
    expect(rowsFor(contestOf('wolf', ['abc']), scores, [1, 2, 3])).toMatchObject({
      Wolf: 'L,P,',
      Points: '3,1,0',
      c: '4,4,3',
    });
  });

  test('Skins shows the best of the field, and a filled hole is marked', () => {
    const scores = scoresOf({ a: [4, 3], b: [5, 4, 4], c: [4, 5, 3] });
    expect(rowsFor(contestOf('skins', ['ab', 'c'], over), scores, [1, 2, 3])).toMatchObject({
      Score: '4,3,6*',
      Skins: '0,2,0',
      Field: '4,4,3',
    });
  });
});

test('before the end, each foursome says when it was last heard from and what it lacks', () => {
  const round = contestOf('wolf', ['abc', 'def'], { players: { c: { out: true } } });
  const scores = scoresOf({ a: times(18, 4), b: [4, 0, ...times(13, 4)] }, times(18, null));
  const entries = [{ playerKey: 'b', updatedAt: new Date(60_000).toISOString() }];
  expect(progressOf({ round, scores, entries }, 13 * 60_000)).toMatchObject([
    { lastHeard: 'last heard from 12 min ago', gaps: ['b: missing holes 2 and 16–18', 'c: out, no scores'] },
    { lastHeard: 'not heard from', gaps: ['d: no scores', 'e: no scores', 'f: no scores'] },
  ]);
});

test.each([
  [-1200, null],
  [-1, 'just now'],
  [0.9, 'just now'],
  [59, '59 min ago'],
  [135, '2 h 15 min ago'],
  [3000, '2 days ago'],
])('data %s minutes old is from %s', (minutes, text) => {
  expect(ageText(minutes * 60_000)).toBe(text);
});
