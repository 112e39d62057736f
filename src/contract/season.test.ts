import { seasonInPlay } from './season';

const round = (year, state, rest) => ({
  groupId: 'club',
  teeTime: `${year}-06-01T09:00:00Z`,
  state,
  ...rest,
});

test.each([
  ['no rounds', [], 2027],
  ['last year’s rounds only', [round(2026, 'completed')], 2026],
  ['this year’s first round set up', [round(2026, 'completed'), round(2027, 'upcoming')], 2027],
  ['a round booked for next year', [round(2027, 'completed'), round(2028, 'upcoming')], 2027],
  ['next year under way', [round(2027, 'completed'), round(2028, 'live')], 2028],
  ['only a void round next year', [round(2027, 'completed'), round(2028, 'completed', { void: true })], 2027],
])('the season opens on the year being played, with %s', (_, rounds, year) => {
  expect(seasonInPlay({ id: 'club', seasonYear: 2027 }, rounds)).toBe(year);
});
