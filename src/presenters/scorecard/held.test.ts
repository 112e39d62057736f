import {
  decisionsFor,
  describeAllHeld,
  describeDecisions,
  describeHeld,
  describeMark,
  heldEntries,
} from './held';
import { dataOf, entryBy } from './testing/rounds';

const late = (by, playerKey, hole, strokes) => entryBy(by, { playerKey, hole, strokes, held: true });
const filled = entryBy('b', { playerKey: 'b', hole: 7, strokes: 4, filledAt: new Date(1).toISOString() });
const inPlay = late('c', 'b', 7, 7);
const afterwards = [late('c', 'c', 9, 5), late('d', 'b', 7, 6), late('c', 'c', 8, 4)];

function ended() {
  const held = [...afterwards, inPlay];
  const data = dataOf('a', [filled, ...held]);
  return { ...data, round: { ...data.round, endedAt: inPlay.updatedAt, heldIds: held.map(({ id }) => id) } };
}

test('held scores go by hole, and say when each was entered and what the card has', () => {
  const data = ended();
  expect(heldEntries(data).map((entry) => describeHeld(data, entry))).toEqual([
    "Cal entered 7 for Ben's 7th during the round, and it arrived late. The card has 4, from “Par for the rest”.",
    "Dee entered 6 for Ben's 7th after the round ended. The card has 4, from “Par for the rest”.",
    "Cal entered 4 for Cal's 8th after the round ended. The card has no score.",
    "Cal entered 5 for Cal's 9th after the round ended. The card has no score.",
  ]);
});

test('a summary says whether accepting them all replaces anything', () => {
  const data = ended();
  const held = heldEntries(data);
  expect([held, held.slice(2)].map((some) => describeAllHeld(data, some))).toEqual([
    'Cal and Dee sent holes 7–9 after the round ended. These would replace 1 score on the card.',
    'Cal sent holes 8 and 9 after the round ended. These only fill empty holes.',
  ]);
});

test('a held mark says what it would change, and its sender is told what became of it', () => {
  const data = dataOf('c', []);
  const heldMarks = [
    { id: 'start', enteredBy: 'c', foursomeId: data.round.foursomes[0].id, startHole: 4 },
    { id: 'out', enteredBy: 'c', playerKey: 'b', out: true },
    { id: 'in', enteredBy: 'd', playerKey: 'b', out: false },
  ];
  const settled = { ...data, round: { ...data.round, heldMarks, heldIds: ['in'], dismissedIds: ['out'] } };
  expect(describeMark(settled, heldMarks[2])).toBe(
    'Dee sent word, after the round ended, that Ben is back in.',
  );
  expect(describeDecisions(settled, decisionsFor(settled))).toMatch(
    /^An admin accepted your word that .* began on hole 4, and dismissed your word that Ben is out.$/,
  );
});
