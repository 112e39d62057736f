import { times } from '@/golf/testing/contests';
import { roundData } from '../roundData';
import { forgetCard, holeToScore, holeToShow, rememberCard, rememberHole, roundToResume } from './resume';
import { scorersCard } from './scorersCard';
import { dataOf, entriesOf, viewOf } from './testing/rounds';

const HOUR = 3_600_000;

function storeLeft(view, hoursAgo, hole = 1) {
  const deviceValues = {};
  const store = {
    view,
    device: { id: 'phone' },
    deviceValue: (name) => deviceValues[name],
    setDeviceValue: (name, value) => (deviceValues[name] = value),
  };
  rememberCard({ ...store, now: () => 0 }, 'r', scorersCard(dataOf('a')), hole);
  return { ...store, now: () => hoursAgo * HOUR };
}

const solo = (viewer, card, changes = {}) =>
  viewOf(viewer, entriesOf({ a: card }), { foursomes: ['a'], ...changes });

test.each([
  ['a card in play an hour ago', solo('a', [4]), 1, 'r'],
  ['yesterday’s', solo('a', [4]), 20, undefined],
  ['one not begun', solo('a', []), 1, undefined],
  ['a finished one', solo('a', times(18, 4)), 1, undefined],
  ['a full one, still open', solo('a', times(18, 4), { openCards: { 'a phone': '' } }), 1, 'r'],
  ['one whose round was ended', solo('a', [4], { state: 'completed' }), 1, undefined],
  ['one only watched', solo('e', [4]), 1, undefined],
  ['one whose round is gone', { ...solo('a', [4]), rounds: {} }, 1, undefined],
])('reopening after %s', (_, view, hoursAgo, roundId) => {
  expect(roundToResume(storeLeft(view, hoursAgo))).toBe(roundId);
});

test.each([
  ['the 10th, before any score', solo('a', []), 1, 10, 10],
  ['the 10th, looked at yesterday', solo('a', []), 20, 10, 1],
  ['the 10th, looked at from the 3rd', solo('a', [4, 4]), 1, 10, 3],
  ['the 10th, with another foursome', viewOf('b', [], { foursomes: ['a', 'b'] }), 1, 10, 1],
  ['the 1st, before the start moved to the 7th', solo('a', [], { startHole: 7 }), 1, 1, 7],
])('the hole that opens after %s', (_, view, hoursAgo, left, opened) => {
  const data = roundData(view, 'r');
  const store = storeLeft(view, hoursAgo, left);
  expect(holeToScore(store, data.round, scorersCard(data), data.scores)).toBe(opened);
});

const cardIn = (view) => {
  const data = roundData(view, 'r');
  return [data.round, scorersCard(data), data.scores];
};

test('the Hole tab returns to the hole that was looked at, until play moves on', () => {
  const onThird = solo('a', [4, 4]);
  const store = storeLeft(onThird, 0);
  rememberHole(store, ...cardIn(onThird), 1);
  expect(holeToShow(store, ...cardIn(onThird))).toBe(1);
  expect(holeToScore(store, ...cardIn(onThird))).toBe(3);
  expect(holeToShow(store, ...cardIn(solo('a', [4, 4, 4])))).toBe(4);
});

test('a card left for Home is not reopened', () => {
  const store = storeLeft(solo('a', [4]), 1);
  forgetCard(store);
  rememberHole(store, ...cardIn(solo('a', [4])), 1);
  expect(roundToResume(store)).toBeUndefined();
});
