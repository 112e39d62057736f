import fc from 'fast-check';
import { appended, historyOf, scoresOf } from '@/contract/cells';
import { mayIn, roundData } from './roundData';
import { entriesOf, viewOf } from './scorecard/testing/rounds';

test('an older and a newer view each keep their own answer, however they take turns', () => {
  const older = viewOf('a', entriesOf({ a: [4] }));
  const views = [
    older,
    { ...older, entries: { r: entriesOf({ a: [5] }) } },
    { ...older, groups: { g: { ...older.groups.g, adminIds: [] } } },
  ];
  const answers = views.map((view) => roundData(view, 'r'));
  views.forEach((view, position) => expect(roundData(view, 'r')).toBe(answers[position]));
  expect(answers.map((data) => [data.scores.strokes.a[0], mayIn(data, 'editRound')])).toEqual([
    [4, true],
    [5, true],
    [4, false],
  ]);
});

test('scores and histories carried over from an earlier list equal those worked out afresh', () => {
  const { r: round } = viewOf('a').rounds;
  const entry = fc.record({
    id: fc.uuid(),
    playerKey: fc.constantFrom('a', 'b'),
    hole: fc.integer({ min: 1, max: 2 }),
    strokes: fc.constantFrom(null, 4, 5),
    updatedAt: fc.constantFrom('1', '2', '3'),
    held: fc.constantFrom(undefined, undefined, true),
  });
  const property = fc.property(fc.array(fc.array(entry)), (batches) => {
    let entries = [];
    for (const batch of batches) {
      const [earlier, before] = [entries, scoresOf(round, entries)];
      entries = appended(entries, batch);
      expect(scoresOf(round, entries)).toEqual(scoresOf(round, [...entries]));
      const historiesIn = (list) => entries.map((cell) => historyOf(list, cell));
      expect(historiesIn(entries)).toEqual(historiesIn([...entries]));
      expect(before).toEqual(scoresOf(round, [...earlier]));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
