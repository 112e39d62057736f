import { describeOverride, overridesOf, valueToRestore } from './overrides';
import { dataOf, entryBy } from './testing/rounds';

const cell = { playerKey: 'b', hole: 7 };
const score = (author, strokes, more = {}) => entryBy(author, { ...cell, strokes, ...more });
const pick = (author, partnerKey) => entryBy(author, { foursomeId: 'f1', hole: 1, partnerKey });
const onCalsPhone = (entries) => overridesOf(entries, 'c', 'phone');

test.each([
  ['a later score', [score('c', 5), score('a', 6)], "Ana changed Ben's 7th from 5 to 6"],
  [
    'only the last word of each',
    [score('c', 4), score('c', 5), score('a', 7), score('d', 6)],
    "Dee changed Ben's 7th from 5 to 6",
  ],
  [
    'a pick-up',
    [score('c', 5), score('a', 7, { pickedUp: true })],
    "Ana changed Ben's 7th from 5 to picked up",
  ],
  [
    'a number over its par',
    [score('c', 4, { filledAt: '2027' }), score('a', 7)],
    "Ana changed Ben's 7th from a filled-in par to 7",
  ],
  ['a cleared score', [score('c', 5), score('a', null)], "Ana changed Ben's 7th from 5 to no score"],
  [
    'the same account elsewhere',
    [score('c', 5), score('c', 6, { deviceId: 'tablet' })],
    "Your other phone changed Ben's 7th from 5 to 6",
  ],
  [
    'a Wolf pick',
    [pick('c', 'd'), pick('a', null)],
    "Ana changed the Wolf's pick on the 1st from Dee to Lone Wolf",
  ],
])('the losing phone is told of %s, in whatever order the entries came', (_, entries, notice) => {
  for (const arrived of [entries, [...entries].reverse()]) {
    expect(onCalsPhone(arrived).map((each) => describeOverride(dataOf('c', arrived), each))).toEqual([
      notice,
    ]);
  }
});

test.each([
  ['corrected itself', [score('c', 5), score('c', 6)]],
  ['won', [score('a', 6), score('c', 5)]],
  ['agrees with the other', [score('c', 5), score('a', 6), score('a', 5)]],
  ['had no say', [score('d', 5), score('a', 6)]],
  ['put its score back', [score('c', 5), score('a', 6), score('c', 5)]],
  ['is only challenged by a held score', [score('c', 5), score('d', 6, { held: true })]],
  ['has its own score held', [score('c', 5, { held: true }), score('a', 6)]],
])('a phone that %s is told nothing', (_, entries) => {
  expect(onCalsPhone(entries)).toEqual([]);
});

test('the newest comes first, and putting back gives the lost value', () => {
  const entries = [score('c', 5), pick('c', null), score('a', 6), pick('a', 'b')];
  expect(onCalsPhone(entries).map(valueToRestore)).toEqual([
    { foursomeId: 'f1', hole: 1, partnerKey: null },
    { ...cell, strokes: 5 },
  ]);
});
