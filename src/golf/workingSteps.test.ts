import { contestOf, flatCard } from './testing/contests';
import { workingSteps } from './workingSteps';

function workingOfFirst(format, keys, changes) {
  const contest = contestOf(format, [keys], changes);
  return workingSteps(contest, contest.foursomes[0].playerRefs[0]);
}
const fromIndex = (a, card, allowancePct) =>
  workingOfFirst('stroke', 'a', { indexes: { a }, card, allowancePct });
const values = (...given) => fromIndex(...given).steps.map(({ value }) => value);

test('both roundings are shown with the player’s own numbers', () => {
  const { steps, strokes } = fromIndex(11.8, flatCard(18, { slope: 122, rating: 68.3 }), 85);
  expect(steps.map(({ value }) => value)).toEqual(['11.8', '9', '8']);
  expect(steps[1].detail).toContain('11.8 × 122 ÷ 113 + (68.3 − 72) = 9.03…');
  expect(steps[2].detail).toContain('9 × 85% = 7.65');
  expect(strokes).toBe('Gets a stroke on holes 1–8.');
});

test('a figure just under a half is not shown as one', () => {
  const { steps } = fromIndex(9.8, flatCard(18, { slope: 121 }), 100);
  expect(steps[1]).toMatchObject({ detail: expect.stringContaining('= 10.49…'), value: '10' });
});

test('strokes given for a back nine stand in for the index, and fall on holes 10 to 18', () => {
  const { steps, strokes } = workingOfFirst('stroke', 'a', {
    players: { a: { indexUsed: 20, courseHandicap: 4 } },
    nine: 'back',
    allowancePct: 75,
  });
  expect(steps.map(({ value }) => value)).toEqual(['4', '3']);
  expect(strokes).toBe('Gets a stroke on holes 10–12.');
});

test('a team’s handicap is worked out from each player’s', () => {
  const { steps } = workingOfFirst('scramble', 'abcd', { indexes: { a: 18, b: 4, c: 27, d: 10 } });
  expect(steps.at(-1)).toMatchObject({ title: 'Team handicap', value: '8' });
  expect(steps.at(-1).detail).toContain('(25% of 4 + 20% of 10 + 15% of 18 + 10% of 27) × 100% = 8.4');
});

test('in a match, the strokes are those left after the low player’s', () => {
  const { steps, strokes } = workingOfFirst('singles', 'ab', { indexes: { a: 6, b: 4 } });
  expect(steps.map(({ value }) => value)).toEqual(['6.0', '6', '6', '2']);
  expect(strokes).toBe('Gets a stroke on holes 1 and 2.');
});

test('nine holes halve the index', () => {
  expect(values(8.7, flatCard(9, { slope: 121, rating: 35.3 }), 100)).toEqual(['8.7', '4.4', '4', '4']);
});

test.each([
  [-2.2, ['+2.2', '+2', '+2'], 'Gives back a stroke on holes 17 and 18.'],
  [18, ['18.0', '18', '18'], 'Gets 1 stroke on every hole.'],
  [37, ['37.0', '37', '37'], 'Gets 2 strokes on every hole, and one more on hole 1.'],
  [null, ['0'], 'No strokes: net is the same as gross.'],
])('index %s says where its strokes fall', (index, shown, strokes) => {
  expect(values(index, flatCard(), 100)).toEqual(shown);
  expect(fromIndex(index, flatCard(), 100).strokes).toBe(strokes);
});
