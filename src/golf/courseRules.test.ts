import { cardProblems, renumbered, teeProblems } from './courseRules';
import { flatCard } from './testing/contests';

test('a sound card has no problems', () => {
  expect(cardProblems(flatCard())).toEqual([]);
  expect(teeProblems({ rating: 54, slope: 155 }, 72)).toEqual([]);
});

test('problems name the holes', () => {
  const card = { holes: 9, par: [4, 7, 4, 4, null, 4, 3, 6, 4], strokeIndex: [4, 9, 2, 1, 6, 8, 3, 4, 10] };
  expect(cardProblems(card)).toEqual([
    { field: 'par', holes: [2, 5], message: 'Holes 2 and 5 need a par from 3 to 6.' },
    { field: 'strokeIndex', holes: [9], message: 'Hole 9 needs a stroke index from 1 to 9.' },
    {
      field: 'strokeIndex',
      holes: [1, 8],
      message: 'Holes 1 and 8 both have stroke index 4, and 5 and 7 are missing.',
    },
  ]);
});

test('each hole needs a par and a stroke index', () => {
  expect(
    cardProblems(flatCard(9, { par: Array(8).fill(4), strokeIndex: [1] })).map(({ message }) => message),
  ).toEqual(['The card has 8 pars for 9 holes.', 'The card has 1 stroke index for 9 holes.']);
});

test.each([
  [70.2, 113, 36, 'rating', /18-hole rating.*35\.1/],
  [35.1, 113, 72, 'rating', /looks like a 9-hole rating/],
  [130, 113, 72, 'rating', /may be the slope/],
  [53.9, 113, 72, 'rating', /too far from the par of 72/],
  [NaN, 113, 72, 'rating', /Enter the course rating/],
  [72, 54, 72, 'slope', /55 to 155/],
  [72, 156, 72, 'slope', /55 to 155/],
  [72, 113.5, 72, 'slope', /whole number/],
])('refuses rating %d and slope %d on par %d', (rating, slope, par, field, message) => {
  expect(teeProblems({ rating, slope }, par)).toEqual([{ field, message: expect.stringMatching(message) }]);
});

test('offers to renumber only nine odd or nine even stroke indexes', () => {
  const inOrder = [4, 9, 2, 1, 6, 8, 3, 5, 7];
  expect(renumbered([7, 17, 3, 1, 11, 15, 5, 9, 13])).toEqual(inOrder);
  expect(renumbered([8, 18, 4, 2, 12, 16, 6, 10, 14])).toEqual(inOrder);
  expect(renumbered(inOrder)).toBeNull();
  expect(renumbered([7, 17, 3, 1, 11, 15, 5, 9, 9])).toBeNull();
});
