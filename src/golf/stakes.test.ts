import fc from 'fast-check';
import { balancesOf, paymentsFor } from './stakes';
import { contestOf, times } from './testing/contests';
import { OVER, play } from './testing/play';

function balances(format, strokes, stake, changes) {
  const board = play(format, ['abcd'], strokes, { ...OVER, stake, ...changes });
  return Object.fromEntries(balancesOf(contestOf(format, ['abcd']), [board]));
}

const starting = (...strokes) => [...strokes, ...times(18 - strokes.length, 4)];

test('a pot is split by skins won, in whole cents, and a no-show pays nothing', () => {
  const strokes = { a: starting(3), b: starting(4, 3, 3), c: starting() };
  expect(balances('skins', { ...strokes, d: starting() }, { cents: 500 })).toEqual({
    a: 167,
    b: 833,
    c: -500,
    d: -500,
  });
  expect(balances('skins', strokes, { cents: 500 })).toEqual({ a: 0, b: 500, c: -500 });
});

test('nobody pays for a void round, or where no skin was won', () => {
  expect(balances('skins', { a: starting(), b: starting() }, { cents: 500 })).toEqual({});
  expect(balances('skins', { a: starting(3), b: starting() }, { cents: 500 }, { void: true })).toEqual({});
});

test('tied places are pooled, and a pair shares its place', () => {
  const strokes = { a: starting(3), b: starting(), c: starting(), d: starting(5) };
  expect(balances('stroke', strokes, { cents: 1000, places: [60, 30, 10] })).toEqual({
    a: 1400,
    b: -200,
    c: -200,
    d: -1000,
  });
  expect(balances('bestBall', strokes, { cents: 1000, places: [100] })).toEqual({
    a: 1000,
    b: 1000,
    c: -1000,
    d: -1000,
  });
});

test('equal amounts settle each other', () => {
  expect(paymentsFor(new Map(Object.entries({ a: 7, b: 5, c: -5, d: -4, e: -3 })))).toHaveLength(3);
});

test('payments settle any balances, in fewer steps than there are players', () => {
  const check = (amounts) => {
    const owed = new Map([...amounts, -amounts.reduce((a, b) => a + b, 0)].entries());
    const payments = paymentsFor(owed);
    for (const { fromKey, toKey, cents } of payments)
      owed.set(fromKey, owed.get(fromKey) + cents).set(toKey, owed.get(toKey) - cents);
    expect([...owed.values()].filter(Boolean)).toEqual([]);
    expect(payments.length).toBeLessThan(owed.size);
  };
  fc.assert(fc.property(fc.array(fc.integer({ min: -5000, max: 5000 })), check), { seed: 1 });
});
