import {
  formatHandicap,
  formatIndex,
  formatPoints,
  formatRank,
  formatToPar,
  ordinal,
  parseIndex,
  scoreName,
} from './notation';

test.each([
  ['', null],
  [' 12,4 ', 12.4],
  ['+2.2', -2.2],
  ['+ 10', -10],
  ['54', 54],
  ['+0.0', 0],
  ['.5', 0.5],
  ['4.10', 4.1],
  ['Scr', 0],
])('reads the index “%s”', (text, index) => expect(parseIndex(text)).toEqual({ index }));

test.each([
  ['54.1', /\+10\.0 to 54\.0/],
  ['+10.1', /\+10\.0 to 54\.0/],
  ['-2.2', /Write \+2\.2/],
  ['12.45', /one decimal/],
  ['1e1', /such as/],
  ['+', /such as/],
])('refuses the index “%s”', (text, problem) =>
  expect(parseIndex(text)).toEqual({ problem: expect.stringMatching(problem) }),
);

test('writes numbers as golfers do, and never −0', () => {
  expect([12, -2.2, -0, null].map(formatIndex)).toEqual(['12.0', '+2.2', '0.0', '']);
  expect([9, -2, -0].map(formatHandicap)).toEqual(['9', '+2', '0']);
  expect([-0, 3, -2].map(formatToPar)).toEqual(['E', '+3', '−2']);
  expect([14, 2.5, 4 / 3, 0.25, 19 / 12, -3, -0].map(formatPoints)).toEqual([
    '14',
    '2½',
    '1⅓',
    '¼',
    '1⁷⁄₁₂',
    '−3',
    '0',
  ]);
  expect([formatRank(1, false), formatRank(2, true), formatRank(null, false)]).toEqual(['1', 'T2', '–']);
  expect([1, 2, 3, 4, 11, 13, 22, 112].map(ordinal).join(' ')).toBe('1st 2nd 3rd 4th 11th 13th 22nd 112th');
});

test('names scores', () => {
  expect([1, 2, 3, 4, 5, 7, 10].map((strokes) => scoreName(strokes, 5))).toEqual([
    'hole in one',
    'albatross',
    'eagle',
    'birdie',
    'par',
    'double bogey',
    '5 over',
  ]);
});
