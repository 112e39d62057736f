import { logOf } from './cellLog';
import { dataOf, entryBy } from './testing/rounds';

test('a cell’s log says who entered what and what became of it, newest first', () => {
  const cell = { playerKey: 'b', hole: 7 };
  const filledAt = '2026-05-09T10:00:00.000Z';
  const entries = [
    entryBy('c', { ...cell, strokes: 4, filledAt }),
    entryBy('gone', { ...cell, strokes: null }),
    entryBy('a', { ...cell, strokes: 6 }),
    entryBy('d', { ...cell, strokes: 8, held: true }),
    entryBy('b', { ...cell, strokes: 9, held: true }),
  ];
  expect(logOf(dataOf('c', entries, { heldIds: [entries[4].id] }), entries, cell)).toMatchObject([
    { text: 'Ben entered 9', fate: 'held' },
    { text: 'Dee entered 8', fate: 'not counted' },
    { text: 'Ana entered 6', fate: null },
    { text: 'A former member cleared it', fate: 'replaced' },
    { text: 'You filled in par, 4', fate: 'replaced', at: filledAt },
  ]);
});
