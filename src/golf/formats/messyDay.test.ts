import { buildLeaderboard } from '../leaderboard';
import { isFullyScored } from '../progress';
import { resultOf } from '../scoreGame';
import { contestOf, scoresOf, times } from '../testing/contests';
import { oneHole, OVER, play } from '../testing/play';
import { missingPicks, wolfTurnsOf } from '../wolfPicks';

const pars = (changes = {}) => times(18, 4).map((par, i) => changes[i + 1] ?? par);
const out = { out: true };
const from = (hole) => times(19 - hole, 0).map((_, i) => hole + i);

describe('playing order', () => {
  const strokes = { a: pars({ 10: 3 }), b: pars({ 1: 3 }) };

  test('Skins from the 10th carry from the 18th to the 1st', () => {
    const board = play('skins', ['ab'], strokes, { startHole: 10 });
    expect(board).toMatchObject({ points: [1, 9], skins: { carried: 0, unwon: 8 } });
  });

  test('Skins in a shotgun follow the card', () => {
    expect(play('skins', ['a', 'b'], strokes, { startHole: [10, 4] }).points).toEqual([9, 1]);
  });

  test('player 1 is the first Wolf from the 10th', () => {
    const tenth = (strokesThere) => [...times(9, 0), strokesThere];
    const cards = { a: tenth(3), b: tenth(4), c: tenth(4), d: tenth(4) };
    expect(play('wolf', ['abcd'], cards, { startHole: 10, picks: { 10: null } }).points).toEqual([
      3, 0, 0, 0,
    ]);
  });
});

describe('someone who never turns up', () => {
  test('leaves a partner to play alone', () => {
    const strokes = { a: [3, 3], c: [4, 4], d: [4, 4] };
    expect(play('bestBall', ['abcd'], strokes).matches).toEqual(['2 UP', '2 UP', '2 DN', '2 DN']);
    expect(play('bestNetBall', ['abcd'], strokes).points).toEqual([2, 0, 0, 0]);
    expect(play('bestBall', ['abcd'], strokes, OVER)).toMatchObject({
      winners: ['a'],
      ranks: [1, null, 2, 2],
    });
  });

  test('holds up neither Wolf nor Niners', () => {
    expect(play('wolf', ['abcd'], oneHole([5, 4, 4]), { picks: { 1: null } }).points).toEqual([0, 1, 1, 0]);
    expect(play('niners', ['abc'], { a: [4, 4], b: [5, 5] }).points).toEqual([5, 3, 0]);
    expect(play('niners', ['abc'], { a: [4, 4], b: [5, 5] }, { players: { c: out } }).points).toEqual([
      10, 6, 0,
    ]);
  });

  test('wins no skin, however badly the others play', () => {
    const board = play('skins', ['abc'], { a: times(18, 7), b: times(18, 8) }, OVER);
    expect(board).toMatchObject({ points: [18, 0, 0], ranks: [1, 2, null] });
  });

  test('loses by walkover, with all the points', () => {
    const board = play('singles', ['ab'], { a: [9] }, { ...OVER, options: { holePts: 2, totalPts: 2 } });
    expect(board).toMatchObject({ points: [38, 0], matches: ['Won by walkover', 'Lost by walkover'] });
  });

  test('is no winner even if nobody plays', () =>
    expect(play('stroke', ['ab'], {}, OVER).winners).toEqual([]));
});

describe('a ball that was not holed', () => {
  test('never beats a triple bogey', () => {
    const strokes = { a: pars({ 18: 0 }), b: pars({ 18: 7 }), c: pars({ 18: 7 }) };
    expect(play('skins', ['abc'], strokes, OVER).points).toEqual([0, 0, 0]);
    expect(play('singles', ['ab'], strokes, OVER).matches[0]).toBe('All Square');
    expect(play('niners', ['abc'], strokes, OVER).points).toEqual([54, 54, 54]);
    expect(play('bestNetBall', ['ab'], strokes, OVER).points).toEqual([-3, -3]);
    expect(play('skins', ['abc'], { ...strokes, c: pars({ 18: 8 }) }, OVER).points).toEqual([0, 18, 0]);
  });

  test('concedes the hole if it was picked up, and counts as net double bogey', () => {
    const board = play('singles', ['ab'], oneHole([6, 9]), { pickedUp: { a: [1] } });
    expect([board.matches, board.column('gross')]).toEqual([
      ['1 DN', '1 UP'],
      [6, 9],
    ]);
    expect(play('singles', ['ab'], oneHole([6, 6]), { pickedUp: { a: [1], b: [1] } }).matches[0]).toBe(
      'All Square',
    );
  });
});

describe('someone who is out', () => {
  const contest = contestOf('wolf', ['abcd'], { players: { b: { out: true, satOut: from(4) } } });
  const wolves = (scores) =>
    [...wolfTurnsOf(contest, scores, contest.foursomes[0]).values()].map(({ wolf }) => wolf.name).join('');

  test('is passed over as Wolf from then on, unless their scores arrive after all', () => {
    expect(wolves(scoresOf({ b: times(3, 4) }))).toBe('abcdacdacdacdacdac');
    expect(wolves(scoresOf({ b: pars() }))).toBe('abcdabcdabcdabcdab');
  });

  test('is not waited for', () => {
    const alone = Object.fromEntries(from(1).map((hole) => [hole, null]));
    const scores = scoresOf({ a: pars(), c: pars(), d: pars() }, { ...alone, 2: undefined });
    expect(missingPicks(contest, scores, contest.foursomes[0])).toEqual([]);
    expect(isFullyScored(contest, scores)).toBe(true);
  });

  test('does not let a match be decided on holes that nobody has reached', () => {
    const strokes = { a: [3], b: [4], c: [4], d: [4] };
    expect(
      play('bestBall', ['abcd'], strokes, { players: { b: out, d: out } }).column('holePoints')[0],
    ).toEqual([1, ...times(17, null)]);
  });
});

test('house rules give a pair no more than a four', () => {
  const strokes = Object.fromEntries([...'abcdef'].map((key) => [key, pars()]));
  const houseRules = { holeWinPts: 1, birdiePts: 0 };
  expect(play('house', ['abcd', 'ef'], strokes, { houseRules }).points).toEqual(times(6, 3));
});

test('a shortened round counts the holes that all who stayed have finished', () => {
  const players = { c: { out: true, satOut: from(3) } };
  const contest = contestOf('stroke', ['abcd'], { ...OVER, shortened: true, players });
  const result = resultOf(
    contest,
    scoresOf({ a: [...times(11, 4), 9, 9], b: [5, ...times(10, 4)], c: [4, 4] }),
  );
  expect(result.holes).toHaveLength(11);
  expect(result.rows.map(({ gross }) => gross)).toEqual([44, 45, 62, null]);
});

test('a completed round is read from its stored result, whatever the rules would say now', () => {
  const contest = contestOf('skins', ['ab'], OVER);
  const scores = scoresOf({ a: pars({ 10: 3 }), b: pars({ 1: 3 }) });
  const result = resultOf(contest, scores);
  const fromTenth = contestOf('skins', ['ab'], { ...OVER, startHole: 10, result });
  expect(buildLeaderboard(fromTenth, scores)).toMatchObject({
    winners: ['a'],
    rows: [{ points: 9 }, { points: 1 }],
  });
});
