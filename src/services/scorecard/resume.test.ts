import { times } from '@/golf/testing/contests';
import { forgetCard, rememberCard, roundToResume } from './resume';
import { entriesOf, viewOf } from './testing/rounds';

const HOUR = 3_600_000;

function storeLeft(view, hoursAgo) {
  const notes = {};
  const store = {
    state: { getState: () => ({ view, notes }) },
    setNote: (name, value) => (notes[name] = value),
  };
  rememberCard({ ...store, now: () => 0 }, 'r');
  return { ...store, now: () => hoursAgo * HOUR };
}

const solo = (viewer, card, changes = {}) =>
  viewOf(viewer, entriesOf({ a: card }), { foursomes: ['a'], ...changes });

test.each([
  ['a card in play an hour ago', solo('a', [4]), 1, 'r'],
  ['yesterday’s', solo('a', [4]), 20, undefined],
  ['one not begun', solo('a', []), 1, undefined],
  ['a finished one', solo('a', times(18, 4)), 1, undefined],
  ['one whose round was ended', solo('a', [4], { state: 'completed' }), 1, undefined],
  ['one only watched', solo('e', [4]), 1, undefined],
  ['one whose round is gone', { ...solo('a', [4]), rounds: {} }, 1, undefined],
])('reopening after %s', (_, view, hoursAgo, roundId) => {
  expect(roundToResume(storeLeft(view, hoursAgo))).toBe(roundId);
});

test('a card left for Home is not reopened', () => {
  const store = storeLeft(solo('a', [4]), 1);
  forgetCard(store);
  expect(roundToResume(store)).toBeUndefined();
});
