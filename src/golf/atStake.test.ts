import { atStake } from './atStake';
import { contestOf, scoresOf, times } from './testing/contests';

function stake(format, foursomes, strokes, hole, changes = {}) {
  const contest = contestOf(format, foursomes, changes);
  return atStake({ contest, scores: scoresOf(strokes), foursome: contest.foursomes[0], hole }, 'a');
}

/** A card of pars that begins with some birdies. */
const up = (birdies, thru) => [...times(birdies, 3), ...times(thru - birdies, 4)];

describe('skins', () => {
  const twoTied = { a: [4, 4], b: [4, 4] };

  test.each([
    ['the first hole', ['ab'], {}, 1, {}, '1 skin on this hole'],
    ['two carried', ['ab'], twoTied, 3, {}, '3 skins on this hole'],
    ['no carrying', ['ab'], twoTied, 3, { options: { carry: false } }, '1 skin on this hole'],
    [
      'a foursome ahead that holds the hole',
      ['ab', 'cd'],
      { ...twoTied, c: [4, 4, 3, 4], d: up(0, 4) },
      3,
      {},
      '3 skins on this hole',
    ],
    ['a skin won in another foursome', ['ab', 'c'], { ...twoTied, c: [3, 4] }, 3, {}, '2 skins on this hole'],
    [
      'a start on the 18th',
      ['ab'],
      { a: [...times(17, 0), 4], b: [...times(17, 0), 4] },
      1,
      { startHole: 18 },
      '2 skins on this hole',
    ],
    ['a hole that is done', ['ab'], twoTied, 2, {}, null],
    ['a void round', ['ab'], twoTied, 3, { void: true }, null],
  ])('with %s', (_, foursomes, strokes, hole, changes, line) => {
    expect(stake('skins', foursomes, strokes, hole, changes)).toBe(line);
  });

  test('on the side, beside an award that is only given here', () => {
    const sideGames = [{ id: 'skins', format: 'skins', allowancePct: 0 }];
    const awards = [
      { name: 'Closest to the pin', holes: [3] },
      { name: 'Sandy', holes: [] },
    ];
    expect(stake('stableford', ['ab'], twoTied, 3, { sideGames, awards })).toBe(
      '3 skins on this hole · Closest to the pin',
    );
    expect(stake('stableford', ['ab'], twoTied, 4, { awards })).toBeNull();
  });
});

describe('a match', () => {
  test.each([
    [{ a: up(1, 5), b: up(0, 5) }, 6, null],
    [{ a: up(2, 15), b: up(0, 15) }, 16, 'a can win the match here'],
    [{ a: up(0, 16), b: up(2, 16) }, 17, 'Dormie'],
    [{ a: up(0, 17), b: up(0, 17) }, 18, 'This hole decides the match'],
    [{ a: up(3, 16), b: up(0, 16) }, 17, null],
    [{ a: [...up(0, 16), 5], b: up(2, 16) }, 17, "b's 5 wins the match"],
    [{ a: [...up(0, 17), 6], b: up(0, 17) }, 18, "b's 5 wins the match"],
    [{ a: up(2, 17), b: up(0, 16) }, 17, "b's 3 keeps the match alive"],
    [{ a: up(1, 18), b: up(0, 17) }, 18, "b's 3 halves the match"],
    [{ a: [5] }, 1, "b's 4 wins the hole"],
    [{ a: [2] }, 1, "b's 2 halves the hole"],
  ])('%j on hole %i: %s', (strokes, hole, line) => {
    expect(stake('singles', ['ab'], strokes, hole)).toBe(line);
  });

  test('counts the stroke received', () => {
    expect(stake('singles', ['ab'], { a: [5] }, 1, { indexes: { a: 4, b: 6 } })).toBe("b's 5 wins the hole");
  });

  test('for points by the hole is never dormie', () => {
    expect(
      stake('singles', ['ab'], { a: up(0, 16), b: up(2, 16) }, 17, { options: { holePts: 2 } }),
    ).toBeNull();
  });

  test('that is not the viewer’s is named', () => {
    const strokes = { a: up(5, 16), b: up(2, 16), c: up(0, 16), d: up(0, 16) };
    expect(stake('singles', ['abcd'], strokes, 17)).toBe('b v d: Dormie');
  });

  test('asks nothing of a player whose partner has already won the hole', () => {
    expect(stake('bestBall', ['abcd'], { a: [4], b: [4], c: [3] }, 1)).toBeNull();
    expect(stake('bestBall', ['abcd'], { a: [4], b: [4], c: [4] }, 1)).toBe("d's 3 wins the hole");
  });
});

describe('a Nassau', () => {
  const nassau = { front: 1, back: 1, overall: 1 };

  test.each([
    [{ a: up(1, 7), b: up(0, 7) }, 8, 'a can win the front nine here'],
    [{ a: up(2, 7), b: up(0, 7) }, 8, 'Dormie in the front nine'],
    [{ a: up(0, 8), b: up(0, 8) }, 9, 'This hole decides the front nine'],
    [{ a: up(0, 9), b: up(0, 8) }, 9, "b's 3 wins the front nine"],
    [{ a: up(3, 8), b: up(0, 8) }, 9, null],
    [{ a: up(3, 9), b: up(0, 8) }, 9, "b's 3 wins the hole"],
    [{ a: up(2, 16), b: up(0, 16) }, 17, 'Dormie'],
    [{ a: up(0, 17), b: up(0, 17) }, 18, 'This hole decides the match and the back nine'],
    [{ a: up(1, 18), b: up(0, 17) }, 18, "b's 3 halves the match · b's 3 wins the back nine"],
    // The eighteen were lost on the 10th, before b won the 16th.
    [{ a: up(9, 16), b: [...up(0, 15), 3] }, 17, 'b can win the back nine here'],
    [{ a: up(9, 12), b: up(0, 11) }, 12, "b's 3 wins the hole"],
  ])('%j on hole %i: %s', (strokes, hole, line) => {
    expect(stake('singles', ['ab'], strokes, hole, { options: { nassau } })).toBe(line);
  });

  test('has nothing at stake in a nine for no points', () => {
    const options = { nassau: { ...nassau, front: 0 } };
    expect(stake('singles', ['ab'], { a: up(0, 8), b: up(0, 8) }, 9, { options })).toBeNull();
  });
});
