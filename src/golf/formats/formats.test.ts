import { fieldProblem, foursomeProblem } from '../gameFit';
import { contestOf, scoresOf, times } from '../testing/contests';
import { oneHole, play } from '../testing/play';
import { wolfTurnsOf } from '../wolfPicks';

describe('Niners and Sixes', () => {
  test('acceptance 6: nets of 4, 5 and 5 give 5, 2 and 2', () => {
    const { points, status } = play('niners', ['abc'], oneHole([4, 5, 5]));
    expect(points).toEqual([5, 2, 2]);
    expect(status('a')).toBe('5 points');
  });

  test.each([
    [
      [5, 3, 4],
      [1, 5, 3],
      [0, 4, 2],
    ],
    [
      [4, 4, 5],
      [4, 4, 1],
      [3, 3, 0],
    ],
    [
      [4, 5, 5],
      [5, 2, 2],
      [4, 1, 1],
    ],
    [
      [4, 4, 4],
      [3, 3, 3],
      [2, 2, 2],
    ],
  ])('nets %j', (nets, niners, sixes) => {
    expect(play('niners', ['abc'], oneHole(nets)).points).toEqual(niners);
    expect(play('sixes', ['abc'], oneHole(nets)).points).toEqual(sixes);
  });

  test('a hole waits for all three, and a net of 0 is a score', () => {
    expect(play('niners', ['abc'], oneHole([4, 5])).points).toEqual([0, 0, 0]);
    expect(play('niners', ['abc'], oneHole([3, 2, 4]), { indexes: { b: 36 } }).points).toEqual([3, 5, 1]);
  });
});

describe('Best Ball', () => {
  const match = (a, c, changes) =>
    play('bestBall', ['abcd'], { a, b: a.map((s) => s && 9), c, d: c }, changes);

  test('acceptance 7: winning holes 1 and 2 is 2 UP for one side and 2 DN for the other', () => {
    const { matches, points, status } = match([3, 3], [4, 4]);
    expect(matches).toEqual(['2 UP', '2 UP', '2 DN', '2 DN']);
    expect(points).toEqual([1, 1, 0, 0]);
    expect([status('b'), status('d')]).toEqual(['2 UP', '2 DN']);
  });

  test('all square is a half each', () => {
    expect(match([3, 5], [4, 4])).toMatchObject({ matches: times(4, 'All Square'), points: times(4, 0.5) });
  });

  test('a decided match does not move', () => {
    const fiveUp = [...times(9, 4), ...times(5, 3)];
    const decided = ['Won 5&4', 'Won 5&4', 'Lost 5&4', 'Lost 5&4'];
    expect(match(fiveUp, times(14, 4)).matches).toEqual(decided);
    expect(match([...fiveUp, ...times(4, 8)], times(18, 4)).matches).toEqual(decided);
    expect(match(fiveUp, times(14, 4), { state: 'completed' })).toMatchObject({
      matches: decided,
      winners: ['a', 'b'],
    });
  });

  test('dormie is not over, and a match decided on the last stays UP', () => {
    expect(match([...times(14, 4), 3, 3], times(16, 4)).matches[0]).toBe('2 UP');
    expect(match([...times(16, 4), 3, 3], times(18, 4)).matches[0]).toBe('2 UP');
    expect(match([...times(17, 4), 3], times(18, 4)).matches).toEqual(['1 UP', '1 UP', '1 DN', '1 DN']);
  });

  test('holes count in playing order', () => {
    const card = [...times(9, 4), ...times(5, 3), ...times(4, 4)];
    expect(match(card, times(18, 4), { startHole: 10 }).matches[0]).toBe('Won 5&4');
    expect(match(card, times(18, 4), { startHole: 15 }).matches[0]).toBe('Won 3&2');
  });
});

test('Best Net Ball ranks pairs across the field, and an odd player plays their own ball', () => {
  const strokes = {
    a: [3, 5],
    b: [5, 3],
    c: [4, 4],
    d: [5, 5],
    e: [4, 5],
    f: [6, 5],
    g: [3, 4],
    h: [4, 2],
    i: [4],
  };
  const { points, ranks, matches, status } = play('bestNetBall', ['abcd', 'efg', 'hi'], strokes);
  expect(points).toEqual([2, 2, 0, 0, -1, -1, 1, 2, 2]);
  expect(ranks).toEqual([1, 1, 6, 6, 8, 8, 5, 1, 1]);
  expect(matches).toEqual(['2 UP', '2 UP', '2 DN', '2 DN', '2 DN', '2 DN', '2 UP', null, null]);
  expect(status('h')).toBe('Best net −2');
});

describe('Skins', () => {
  test('ties carry to the next lone low net', () => {
    expect(play('skins', ['abc'], { a: [4, 3, 5], b: [5, 3, 4], c: [4, 4, 5] }).points).toEqual([0, 3, 0]);
  });

  test('are played across the field, and a hole is provisional until all have played it', () => {
    const { points, waitingFor } = play('skins', ['ab', 'c'], {
      a: [3, 3, 3, 2],
      b: [4, 4, 4, 4],
      c: [4, 3, 3],
    });
    expect(points).toEqual([4, 0, 0]);
    expect(waitingFor).toEqual(['c']);
    expect(play('skins', ['abc'], { a: [3, 4, 4, 2], b: [4, 4, 4] }).status('a')).toBe('1 skin · 2 carried');
  });

  test('carried skins show as unwon when the round ends early', () => {
    const { points, skins, status } = play('skins', ['ab'], { a: [3, 4], b: [4, 4] }, { state: 'completed' });
    expect({ points, skins }).toEqual({ points: [1, 0], skins: { carried: 0, unwon: 17 } });
    expect(status('b')).toBe('0 skins · 17 unwon');
  });
});

describe('Wolf', () => {
  test('rotates in tee order through to the last hole', () => {
    const contest = contestOf('wolf', ['abcd', 'efg']);
    const [four, three] = contest.foursomes;
    const wolfOnHole = (foursome, hole) => wolfTurnsOf(contest, scoresOf({}), foursome).get(hole).wolf;
    expect([1, 4, 5, 17, 18].map((hole) => wolfOnHole(four, hole).name).join('')).toBe('adaab');
    expect([3, 4, 18].map((hole) => wolfOnHole(three, hole).name).join('')).toBe('geg');
  });

  test.each([
    ['a pair wins', 'c', [5, 4, 3, 4], [1, 0, 1, 0]],
    ['a pair loses', 'c', [4, 3, 4, 5], [0, 1, 0, 1]],
    ['a lone Wolf wins', null, [3, 4, 4, 4], [3, 0, 0, 0]],
    ['a lone Wolf loses', null, [4, 3, 5, 5], [0, 1, 1, 1]],
    ['a tie', 'b', [3, 4, 3, 5], [0, 0, 0, 0]],
    ['no pick', undefined, [3, 4, 4, 4], [0, 0, 0, 0]],
    ['a pick from outside the foursome', 'z', [3, 4, 4, 4], [0, 0, 0, 0]],
  ])('%s', (_, pick, nets, points) => {
    expect(play('wolf', ['abcd'], oneHole(nets), { picks: { 1: pick } }).points).toEqual(points);
  });
});

describe('house rules', () => {
  test('share the hole and pay for each net birdie or better', () => {
    const houseRules = { holeWinPts: 3, birdiePts: 2 };
    expect(play('house', ['abcd'], oneHole([2, 2, 3, 4]), { houseRules }).points).toEqual([3.5, 3.5, 2, 0]);
    expect(play('house', ['abcd'], oneHole([3]), { houseRules }).points).toEqual([2, 0, 0, 0]);
  });

  test('six thirds tie with two whole points', () => {
    const strokes = { a: times(8, 4), b: times(8, 4), c: times(8, 4), d: [...times(6, 5), 3, 3] };
    const board = play('house', ['abc', 'd'], strokes, { houseRules: { holeWinPts: 1, birdiePts: 0 } });
    expect(board).toMatchObject({ points: times(4, 2), ranks: times(4, 1) });
  });
});

test('a format that does not fit says why', () => {
  expect(foursomeProblem({ format: 'wolf' }, [4, 3])).toBeNull();
  expect(foursomeProblem({ format: 'niners' }, [3, 4])).toBe(
    'Niners needs exactly 3 players in each foursome, and foursome 2 has 4.',
  );
  expect([3, 6, 7].map((count) => fieldProblem({ format: 'wolf' }, count))).toEqual([null, null, null]);
  expect(fieldProblem({ format: 'wolf' }, 5)).toMatch(/3 or 4 players.*add 1 or take out 1\.$/);
  expect(fieldProblem({ format: 'bestBall' }, 1)).toMatch(/You have 1 player: add 3\.$/);
  expect(fieldProblem({ format: 'stroke' }, 0)).toBe('Add at least one player.');
});
