import { ballsIn } from '../balls';
import { gameProblem } from '../gameFit';
import { contestOf, flatCard, times } from '../testing/contests';
import { off, oneHole, OVER, play } from '../testing/play';

test('Stableford has a standard and a modified table', () => {
  const holePoints = (options) =>
    play('stableford', ['a'], { a: [7, 6, 5, 4, 3, 2, 1] }, { options }).rows[0].holePoints;
  expect(holePoints({}).slice(0, 7)).toEqual([0, 0, 1, 2, 3, 4, 5]);
  expect(holePoints({ table: 'modified' }).slice(0, 7)).toEqual([-3, -3, -1, 0, 2, 5, 8]);
});

describe('matches', () => {
  test('singles of four are 1 against 3, and 2 against 4', () => {
    expect(play('singles', ['abcd'], oneHole([3, 6, 4, 5])).matches).toEqual([
      '1 UP',
      '1 DN',
      '1 DN',
      '1 UP',
    ]);
  });

  test('off 4 and 6, the second player gets strokes on the two hardest holes only', () => {
    const board = play(
      'singles',
      ['ab'],
      { a: times(18, 4), b: times(18, 4) },
      { players: off({ a: 4, b: 6 }) },
    );
    expect(board.column('holePoints')[1].slice(0, 7)).toEqual([1, 1, 0, 0, 0, 0, 0]);
    expect(board.column('net')).toEqual([68, 66]);
  });

  test('a Nassau is three matches, each with its own points', () => {
    const strokes = { a: [...times(6, 3), ...times(11, 4), 5], b: times(18, 4) };
    const board = play('singles', ['ab'], strokes, {
      options: { nassau: { front: 1, back: 1, overall: 2 } },
    });
    expect(board.points).toEqual([3, 1]);
    expect(board.rows[0]).toMatchObject({
      matchStatus: 'Won 6&5',
      matchParts: 'Front: Won 5&4 · Back: 1 DN',
    });
  });

  test('points by the hole are played out, with more for the lower total', () => {
    const strokes = { a: [...times(7, 3), 4, 12], b: times(9, 4) };
    const board = play('singles', ['ab'], strokes, { nine: 'front', options: { holePts: 2, totalPts: 2 } });
    expect(board).toMatchObject({ points: [15, 5], matches: ['6 UP', '6 DN'] });
  });
});

test('Best Net Ball counts a foursome’s best two, once it has two', () => {
  const options = { teams: 'foursome', count: 2 };
  expect(play('bestNetBall', ['abcd'], { a: [2, 3], b: [5], c: [3], d: [6] }, { options }).points).toEqual(
    times(4, 3),
  );
});

test('Skins with no carrying leave a tied hole unwon', () => {
  const board = play('skins', ['ab'], { a: [4, 3], b: [4, 4] }, { options: { carry: false } });
  expect(board).toMatchObject({ points: [1, 0], skins: { carried: 0, unwon: 1 } });
});

describe('one ball a team', () => {
  test.each([
    ['scramble', { a: 27, b: 10, c: 18, d: 4 }, 100, 8],
    ['scramble', { a: 10, b: 20, c: 30 }, 100, 10],
    ['scramble', { a: 10, b: 20 }, 100, 7],
    ['scramble', { a: 10, b: 20 }, 50, 3],
    ['alternateShot', { a: 10, b: 15 }, 100, 13],
  ])('%s off %j at %d%% plays off %d', (format, handicaps, allowancePct, expected) => {
    const board = play(
      format,
      [Object.keys(handicaps).join('')],
      {},
      { allowancePct, players: off(handicaps) },
    );
    expect(new Set(board.column('playingHandicap'))).toEqual(new Set([expected]));
  });

  test('each member has the team’s figures, but a no-show has none and gives no strokes', () => {
    const [{ playerKey }] = ballsIn(contestOf('scramble', ['abc']));
    const players = { ...off({ a: 10, b: 20 }), c: { courseHandicap: 30, out: true } };
    const board = play('scramble', ['abc'], { [playerKey]: times(18, 4) }, { ...OVER, players });
    expect([board.column('net'), board.winners]).toEqual([
      [65, 65, null],
      ['a', 'b'],
    ]);
  });
});

describe('countback', () => {
  const options = { ties: 'countback' };
  const [strongStart, strongFinish] = [
    [3, ...times(17, 4)],
    [...times(17, 4), 3],
  ];

  test.each(['stroke', 'stableford'])(
    'breaks a tie in %s on the back nine, once the round is over',
    (format) => {
      const strokes = { a: strongStart, b: strongFinish };
      expect(play(format, ['ab'], strokes, { ...OVER, options })).toMatchObject({
        ranks: [2, 1],
        rows: [{ countback: 9 }, {}],
      });
      expect(play(format, ['ab'], strokes, OVER).ranks).toEqual([1, 1]);
      expect(play(format, ['ab'], strokes, { options }).ranks).toEqual([1, 1]);
    },
  );

  test('takes half the handicap, unrounded, and shares a tie that outlasts the last hole', () => {
    const strokes = { a: times(18, 4), b: [5, ...times(17, 4)], c: times(18, 4) };
    expect(play('stroke', ['abc'], strokes, { ...OVER, options, players: off({ b: 1 }) }).ranks).toEqual([
      2, 1, 2,
    ]);
  });
});

test('an award with one holder goes to the latest given, and another to all', () => {
  const awards = [
    { id: 'pin', points: 3, holders: 'one', holes: [1] },
    { id: 'putts', points: -1, holders: 'any', holes: [] },
  ];
  const given = [
    ['pin', 'a'],
    ['pin', 'b'],
    ['putts', 'a'],
    ['putts', 'b'],
  ].map(([awardId, holderKey], nth) => ({ awardId, holderKey, hole: 1, updatedAt: `${nth}` }));
  const houseRules = { holeWinPts: 0, birdiePts: 0 };
  expect(play('house', ['ab'], oneHole([4, 4]), { houseRules, awards, given }).points).toEqual([-1, 2]);
});

describe('nines and tees', () => {
  test('a back nine deals its strokes in ascending stroke index', () => {
    const strokeIndex = [9, 7, 5, 13, 1, 15, 11, 3, 17, 10, 4, 18, 2, 12, 16, 6, 14, 8];
    const changes = {
      nine: 'back',
      startHole: 10,
      card: flatCard(18, { strokeIndex }),
      players: off({ a: 3 }),
    };
    const [{ holeNets, thru }] = play('stroke', ['a'], { a: times(18, 4) }, changes).rows;
    expect([thru, holeNets.flatMap((net, i) => (net === 3 ? i + 1 : []))]).toEqual([9, [11, 13, 16]]);
  });

  test.each([
    ['its own rating', { front: { rating: 35.3, slope: 121 } }, 4],
    ['half the rating', { rating: 76.1, slope: 140 }, 8],
    ['its par when unrated', { unrated: true, par: [5, 5, ...times(16, 4)], rating: 74 }, 4],
  ])('a nine plays to %s', (_, card, handicap) => {
    const changes = { nine: 'front', card: flatCard(18, card), indexes: { a: 8.7 } };
    expect(play('stroke', ['a'], {}, changes).rows[0].playingHandicap).toBe(handicap);
  });

  test('mixed tees compare each net with its own par', () => {
    const red = { card: flatCard(18, { par: [5, ...times(17, 4)], rating: 73 }) };
    const changes = { otherTees: { red }, players: { b: { teeId: 'red' } } };
    expect(play('stroke', ['ab'], oneHole([4, 5]), changes).ranks).toEqual([1, 1]);
    expect(play('skins', ['ab'], oneHole([4, 4]), changes).points).toEqual([0, 1]);
  });
});

test.each([
  ['stroke', { carry: false }, 18, /“carry” is not an option of Stroke play/],
  ['skins', { strokes: 'half' }, 18, /“strokes” must be "full" or "low"/],
  ['singles', { nassau: { front: 1 } }, 18, /“nassau” must be/],
  ['singles', { nassau: { front: 1, back: 1, overall: 1 } }, 9, /“nassau” needs 18 holes/],
  ['bestNetBall', { count: 3 }, 18, /“count”/],
  ['scramble', { match: true }, 18, /“match” needs “teams” of pairs/],
  ['alternateShot', { holePts: 1 }, 18, /“holePts” is only for a “match”/],
])('%s with %j is refused by name', (format, options, holeCount, problem) => {
  expect(gameProblem({ format, options }, { format, options }, holeCount, [4])).toMatch(problem);
});
