import { contestOf, flatCard, times } from '../testing/contests';
import { fairnessOf } from './fairness';
import { indexCardOf, indexOfCards, USUAL_HANDICAP_RULES } from './groupIndex';

function cardOf(strokes, player = {}, { format = 'stroke', pickedUp, ...changes } = {}) {
  const result = { scores: { strokes: { a: strokes }, pickedUp: { a: pickedUp } } };
  const round = contestOf(format, ['a'], { players: { a: player }, result, ...changes });
  return indexCardOf(round, round.foursomes[0].playerRefs[0]);
}

describe('a card for the group’s index', () => {
  const blowUp = [12, ...times(17, 4)];

  test.each([
    ['par + 5 with no handicap', {}, 77],
    ['net double bogey', { indexUsed: 0 }, 74],
    ['the full course handicap, whatever the allowance', { indexUsed: 20 }, 76],
    ['strokes typed directly', { indexUsed: 0, courseHandicap: 18.5 }, 76],
  ])('is capped by %s', (_, player, cappedGross) => {
    expect(cardOf(blowUp, player, { allowancePct: 50 })).toEqual({
      gross: 80,
      cappedGross,
      differential: cappedGross - 72,
    });
  });

  test('uses the player’s own tees and nine, and is doubled', () => {
    const card = flatCard(18, { par: times(18, 5), back: { rating: 40, slope: 226 } });
    const venue = { nine: 'back', otherTees: { red: { card } } };
    const strokes = [...times(9, 0), 9, 9, ...times(7, 5)];
    expect(cardOf(strokes, { teeId: 'red', courseHandicap: 1 }, venue)).toEqual({
      gross: 53,
      cappedGross: 50,
      differential: 10,
    });
  });

  test('may have a pick-up, but no missing hole, team ball or void round', () => {
    expect(cardOf(times(18, 4).with(0, 7), { indexUsed: 5 }, { pickedUp: [1] }).cappedGross).toBe(75);
    expect(cardOf(times(17, 4))).toBeUndefined();
    expect(cardOf(blowUp, {}, { format: 'scramble' })).toBeUndefined();
    expect(cardOf(blowUp, {}, { void: true })).toBeUndefined();
    expect(cardOf(blowUp, {}, { result: null })).toBeUndefined();
  });
});

test.each([
  [[18], undefined],
  [[10, 18], 14],
  [[24, 10, 18], 14],
  [[30, 24, 10, 18], 17.3],
  [[20, 30, 24, 10, 18], 18],
  [[16, 20, 30, 24, 10, 18, 0], 16],
  [[10.1, 10.2], 10.2],
  [[-2.2, -2.3], -2.2],
  [[70, 80], 54],
  [[-14, -12], -10],
])('differentials %j, latest first, give %s', (differentials, index) => {
  const cards = differentials.map((differential) => ({ differential }));
  expect(indexOfCards(cards, USUAL_HANDICAP_RULES)).toBe(index);
});

describe('is it fair?', () => {
  // Nets at 80, 90 and 100%: a 74 74 74; b 76 75 74; c 78 76 74.
  const handicaps = { a: 0, b: 10, c: 20, d: 0, e: 10, f: 20 };
  const strokes = Object.fromEntries(
    Object.entries({ ...handicaps, g: 0 }).map(([key, over]) => [
      key,
      [6, ...times(2, 4 + over / 2), ...times(15, 4)],
    ]),
  );
  const round = contestOf('stableford', ['abc', 'defg'], {
    indexes: handicaps,
    result: { scores: { strokes } },
  });

  test('replays each third of the handicaps at each allowance', () => {
    const { bands, evenest } = fairnessOf(times(5, round));
    expect(
      bands.map(({ from, cards, fortunes }) => [
        from,
        cards,
        ...fortunes.map(({ beaten }) => Math.round(beaten * 100)),
      ]),
    ).toEqual([
      [0, 10, 90, 90, 50],
      [10, 10, 50, 50, 50],
      [20, 10, 10, 10, 50],
    ]);
    expect(bands.map(({ fortunes }) => fortunes[0].won)).toEqual([5, 0, 0]);
    expect(evenest).toBe(100);
  });

  test('gives no verdict on too few rounds', () => {
    expect(fairnessOf(times(4, round))).toMatchObject({ rounds: 4, evenest: null });
    expect(fairnessOf([])).toEqual({ rounds: 0, bands: [], evenest: null });
  });
});
