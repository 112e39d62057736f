import { randomUUID } from 'node:crypto';
import cards from '@/golf/paste/testing/pasted-cards.json';
import { typedRow } from './cardDraft';
import {
  blankDraft,
  detailsOf,
  draftOf,
  draftProblems,
  renumberedDraft,
  withHoles,
  withPaste,
  withRow,
} from './courseDraft';
import { readLocation } from './location';

const ID = '6f1f4c1e-8a51-4c3b-9d0e-2b7a5c9e1f00';
const NINE = 'Par 4 3 5 4 4 3 5 4 4\nSI 4 9 2 1 6 8 3 5 7';
const paste = (draft, text) => withPaste(draft, text, randomUUID);
const type = (draft, row, hole, text) => withRow(draft, row, typedRow(draft, row, hole, text).cells);
const blank = blankDraft('Heron Park', () => ID);
const tee = { id: ID, name: 'White', rating: ' 35,6 ', slope: '120' };
const whole = paste({ ...blank, town: 'Eastwick', tees: [tee] }, NINE);

test.each(cards.filter(({ par }) => par))('a paste fills the grid: $form', ({ text, par, strokeIndex }) => {
  const pasted = paste(blank, text);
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
  const draft = paste(whole, 'Par 4 3 5 4 4 4 3 5 4 4\nSI 4 9 2 1 6 8 3 5 7');
  expect(draftProblems(draft).fields.pasted).toMatch(/10 pars for 9 holes/);
  expect(draftProblems(type(draft, 'par', 6, '3')).first).toBeUndefined();
});

test('text that is no card, a paste of one row and a change of length all keep what was typed', () => {
  for (const draft of [paste(whole, 'hello'), paste(whole, ''), withHoles(withHoles(whole, 18), 9)]) {
    expect(detailsOf(draft)).toEqual(detailsOf(whole));
  }
  const parsOnly = paste(whole, 'Par 4 4 4 4 4 4 4 4 4');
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
  const typed = typedRow(blank, row, 1, text);
  expect([typed.cells.slice(0, cells.length), typed.filled]).toEqual([cells, filled]);
});

test('each problem belongs to its field, and the topmost comes first', () => {
  const tees = [tee, { ...tee, name: 'WHITE', rating: 'abc', slope: '200' }];
  const { fields, first } = draftProblems({
    ...type(whole, 'par', 7, ''),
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

describe('tees', () => {
  const { par, strokeIndex } = cards[0];
  const womensPar = par.map((value, nth) => (nth === 4 ? 5 : value));
  const rows = `Par ${par.join(' ')}\nHcp ${strokeIndex.join(' ')}`;
  const fresh = { ...blank, town: 'Eastwick' };
  const teesOf = (draft) => detailsOf(draft).tees.map(({ id, ...tee }) => tee);

  test('a pasted card fills them in, with nines and women’s rows, and they survive an edit of the course', () => {
    const rated = 'White M 70.6/128 Front 35.1/126 Back 35.5/130 W 76.1/135\nGold Out 34.0/119 In 34.3/122';
    const draft = paste(fresh, `${rated}\n${rows}\nWomen's Par ${womensPar.join(' ')}`);
    expect(teesOf(draft)).toEqual([
      {
        name: 'White',
        rating: 70.6,
        slope: 128,
        front: { rating: 35.1, slope: 126 },
        back: { rating: 35.5, slope: 130 },
      },
      { name: 'White (women)', rating: 76.1, slope: 135, par: womensPar, strokeIndex },
      {
        name: 'Gold',
        rating: 68.3,
        slope: 121,
        front: { rating: 34, slope: 119 },
        back: { rating: 34.3, slope: 122 },
      },
    ]);
    expect(draftProblems(draft).first).toBeUndefined();
    expect(teesOf(draftOf(detailsOf(draft) as never))).toEqual(teesOf(draft));
  });

  test('women’s rows with no rating get tees of their own, which ask for one', () => {
    const draft = paste(fresh, `White 70.6/128\n${rows}\nLadies Par ${womensPar.join(' ')}`);
    expect(teesOf(draft)[1]).toMatchObject({ name: 'Women’s', par: womensPar });
    expect(draftProblems(draft).first).toBe('tees.1.rating');
  });

  test('another paste replaces the tees that the last one gave, and keeps those typed', () => {
    const draft = paste(paste(whole, 'Blue 36.1/125'), 'Red 34.0/110\nwhite 70.8/121, nine holes 35.4/121');
    expect(draft.tees).toMatchObject([{ id: ID, rating: '35.4' }, { name: 'Red' }]);
    expect(draftProblems(draft).first).toBeUndefined();
  });

  test('they may have no rating, but an empty one is not taken for that', () => {
    const empty = { ...tee, rating: '', slope: '' };
    expect(draftProblems({ ...whole, tees: [empty] }).first).toBe('tees.0.rating');
    const unrated = { ...whole, tees: [{ ...tee, isUnrated: true }] };
    expect([draftProblems(unrated).first, teesOf(unrated)]).toEqual([undefined, [{ name: 'White' }]]);
  });

  test('each nine’s rating, and their own card, are checked', () => {
    const draft = paste(fresh, `White 70.6/128\n${rows}`);
    const card = {
      par: draft.par,
      strokeIndex: draft.strokeIndex.map((cell) => (cell === '3' ? '7' : cell)),
    };
    const tees = [{ ...draft.tees[0], back: { rating: '70.6', slope: '' }, hasOwnCard: true, card }];
    expect(draftProblems({ ...draft, tees }).fields).toMatchObject({
      'tees.0.back.rating': expect.stringMatching(/looks like an 18-hole rating/),
      'tees.0.back.slope': expect.stringMatching(/Enter the slope/),
      'tees.0.strokeIndex.1': expect.stringMatching(/Holes 1 and 2 both/),
    });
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
