import cards from '@/golf/paste/testing/pasted-cards.json';
import {
  blankDraft,
  detailsOf,
  draftOf,
  draftProblems,
  renumberedDraft,
  withHoles,
  withPaste,
  withTyped,
} from './courseDraft';
import { readLocation } from './location';

const ID = '6f1f4c1e-8a51-4c3b-9d0e-2b7a5c9e1f00';
const NINE = 'Par 4 3 5 4 4 3 5 4 4\nSI 4 9 2 1 6 8 3 5 7';
const blank = blankDraft('Heron Park', () => ID);
const tee = { id: ID, name: 'White', rating: ' 35,6 ', slope: '120' };
const whole = withPaste({ ...blank, town: 'Eastwick', tees: [tee] }, NINE);

test.each(cards.filter(({ par }) => par))('a paste fills the grid: $form', ({ text, par, strokeIndex }) => {
  const pasted = withPaste(blank, text);
  const draft = renumberedDraft(pasted) ?? pasted;
  expect(detailsOf(draft)).toMatchObject({ holes: par.length, par, strokeIndex });
  expect(draftProblems(draft).fields.pasted).toBeUndefined();
});

test('a whole draft has no problem, and comes back from its course unchanged', () => {
  expect(draftProblems(whole).first).toBeUndefined();
  const details = detailsOf({ ...whole, location: '56.3, -2.8' });
  expect(details.tees[0].rating).toBe(35.6);
  expect(detailsOf(draftOf({ ...details, id: ID } as never))).toEqual(details);
});

test('a paste with a hole too many cannot be saved, though the grid looks whole', () => {
  const draft = withPaste(whole, 'Par 4 3 5 4 4 4 3 5 4 4\nSI 4 9 2 1 6 8 3 5 7');
  expect(draftProblems(draft).fields.pasted).toMatch(/10 pars for 9 holes/);
  expect(draftProblems(withTyped(draft, 'par', 6, '3').draft).first).toBeUndefined();
});

test('text that is no card, a paste of one row and a change of length all keep what was typed', () => {
  for (const draft of [withPaste(whole, 'hello'), withPaste(whole, ''), withHoles(withHoles(whole, 18), 9)]) {
    expect(detailsOf(draft)).toEqual(detailsOf(whole));
  }
  const parsOnly = withPaste(whole, 'Par 4 4 4 4 4 4 4 4 4');
  expect(parsOnly.strokeIndex).toEqual(whole.strokeIndex);
  expect(draftProblems(parsOnly).first).toBeUndefined();
});

test.each([
  ['par', '4', ['4'], 1],
  ['par', '45', ['5'], 1],
  ['par', '9', ['9'], 0],
  ['par', '', [''], 0],
  ['par', '4 4 3', ['4', '4', '3'], 3],
  ['strokeIndex', '7', ['7'], 1],
  ['strokeIndex', '1', ['1'], 0],
  ['strokeIndex', '1 ', ['1'], 1],
  ['strokeIndex', '01', ['01'], 1],
  ['strokeIndex', '18', ['18'], 1],
] as const)('%s typed as "%s" reads %j and moves on %i', (row, text, cells, filled) => {
  const typed = withTyped(blank, row, 1, text);
  expect([typed.draft[row].slice(0, cells.length), typed.filled]).toEqual([cells, filled]);
});

test('each problem belongs to its field, and the topmost comes first', () => {
  const tees = [tee, { ...tee, name: 'WHITE', rating: 'abc', slope: '200' }];
  const { fields, first } = draftProblems({
    ...withTyped(whole, 'par', 7, '').draft,
    tees,
    location: '95, 3',
  });
  expect(first).toBe('par.7');
  expect(fields).toMatchObject({
    'par.7': 'Hole 7 needs a par from 3 to 6.',
    'tees.1.name': expect.stringMatching(/already has White/),
    'tees.1.rating': expect.stringMatching(/Enter the course rating/),
    'tees.1.slope': expect.stringMatching(/55 to 155/),
    location: expect.stringMatching(/Latitude/),
  });
});

test.each(['56.34, -2.8', '56.34,-2.8', '(56.34 −2.8)', '56,34; -2,8', '56.34° N, 2.8° w'])(
  'location %s',
  (text) => {
    expect(readLocation(text)).toEqual({ lat: 56.34, lon: -2.8 });
  },
);

test.each(['56,34', '56.34', 'St Andrews', '56°20′N 2°48′W'])('location %s is not guessed at', (text) => {
  expect(readLocation(text)).toBeNull();
});
