import { rulesOf } from '../formats';
import { matchesOf, pairsOf } from '../formats/sides';
import { oneTo } from '../numbers';
import { drawFoursomes, rotateFoursomes } from '.';

const SINGLES = { format: 'singles' };
const field = (count) =>
  oneTo(count).map((nth) => ({ playerKey: `p${nth}`, indexUsed: null, hasAccount: true }));
const keysIn = (draw) => draw.map((foursome) => foursome.map(({ playerKey }) => playerKey));
const text = (keys) => keys.flat().sort().join();

/** Latest first. */
function season(game, rotation, count, weeks, earlier = []) {
  let draw = drawFoursomes(game, field(count));
  const played = [...earlier];
  while (played.length < weeks) {
    draw = rotateFoursomes(game, rotation, draw, played);
    expect(text(keysIn(draw))).toBe(text(keysIn([field(count)])));
    played.unshift({ ...game, foursomes: keysIn(draw) });
  }
  return played;
}

const foursomesIn = (weeks) => weeks.flatMap(({ foursomes }) => foursomes);
const singlesIn = (weeks) =>
  foursomesIn(weeks).flatMap((keys) => matchesOf(rulesOf(SINGLES), keys).map(text));
const week = (draw, game = SINGLES) => ({
  ...game,
  foursomes: draw.split(' ').map((foursome) => [...foursome].map((nth) => `p${nth}`)),
});

test.each([4, 6, 8, 10, 12, 14, 16, 18, 22, 32])(
  '%i singles players meet each other exactly once',
  (count) => {
    const matches = singlesIn(season(SINGLES, 'opponents', count, count - 1));
    expect(new Set(matches).size).toBe((count * (count - 1)) / 2);
  },
);

test('eight meet exactly twice in fourteen weeks, and week eight is not week seven again', () => {
  const weeks = season(SINGLES, 'opponents', 8, 14);
  expect(new Set(singlesIn(weeks.slice(0, 7))).size).toBe(28);
  expect(new Set(singlesIn(weeks.slice(6, 8))).size).toBe(8);
});

test('weeks drawn by hand are built on, and a stroke-play week is no meeting', () => {
  const byHand = [week('1234 5678'), week('1526 3748'), week('1283 4657')];
  const weeks = season(SINGLES, 'opponents', 8, 8, [...byHand, week('1357 2468', { format: 'stroke' })]);
  expect(new Set(singlesIn(weeks.slice(0, 7))).size).toBe(28);
});

test('two who join after three weeks bring no repeat while one can be avoided', () => {
  const weeks = season(SINGLES, 'opponents', 10, 7, season(SINGLES, 'opponents', 8, 3));
  expect(new Set(singlesIn(weeks)).size).toBe(3 * 4 + 4 * 5);
});

test.each([
  ['bestBall', 4, 3],
  ['bestBall', 6, 5],
  ['bestBall', 10, 9],
  ['singles', 6, 5],
  ['bestNetBall', 5, 5],
])('in %s, %i regular pairs stay together and all meet in %i weeks', (format, pairs, weeks) => {
  const foursomes = foursomesIn(season({ format }, 'pairs', pairs * 2, weeks));
  expect(new Set(foursomes.flatMap(pairsOf).map(text)).size).toBe(pairs);
  expect(new Set(foursomes.filter((keys) => keys.length === 4).map(text)).size).toBe(
    (pairs * (pairs - 1)) / 2,
  );
});

test.each([
  [16, 3],
  [32, 5],
])('%i players have new company for %i rounds', (count, weeks) => {
  const twos = foursomesIn(season({ format: 'stroke' }, 'company', count, weeks)).flatMap((keys) =>
    keys.flatMap((key, nth) => keys.slice(0, nth).map((other) => text([key, other]))),
  );
  expect(new Set(twos).size).toBe(twos.length);
});

test('matches are put together so that each foursome has a scorer, and an odd field is left alone', () => {
  const players = field(8).map((player, nth) => ({ ...player, hasAccount: nth < 3 }));
  const draw = rotateFoursomes(SINGLES, 'opponents', drawFoursomes(SINGLES, players), []);
  expect(draw.map((foursome) => foursome.some(({ hasAccount }) => hasAccount))).toEqual([true, true]);
  const odd = drawFoursomes(SINGLES, field(7));
  expect(rotateFoursomes(SINGLES, 'opponents', odd, [])).toBe(odd);
});
