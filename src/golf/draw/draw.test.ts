import fc from 'fast-check';
import { FORMAT_IDS } from '../formats';
import { fieldProblem, foursomeProblem } from '../gameFit';
import { oneTo, sum } from '../numbers';
import { seededRandom } from '../random';
import {
  balanceFoursomes,
  drawFoursomes,
  foursomeTeeTime,
  movePlayer,
  patchFoursomes,
  refitFoursomes,
  shuffleFoursomes,
  swapPlayers,
} from '.';
import { foursomeSizes } from './sizes';

/** A letter for each player: a capital has an account, and indexes rise through the alphabet. */
const field = (letters) =>
  [...letters].map((key) => ({ playerKey: key, indexUsed: parseInt(key, 36) - 10, hasAccount: key < 'a' }));
const drawOf = (text) => text.split(' ').map(field);
const keysOf = (draw) => draw.map((foursome) => foursome.map((player) => player.playerKey));
const written = (draw) =>
  keysOf(draw)
    .map((keys) => keys.join(''))
    .join(' ');

test.each([
  ['stroke', 11, [4, 4, 3]],
  ['stroke', 9, [3, 3, 3]],
  ['stroke', 5, [3, 2]],
  ['stroke', 1, [1]],
  ['stroke', 0, []],
  ['niners', 12, [3, 3, 3, 3]],
  ['bestNetBall', 10, [4, 4, 2]],
  ['bestNetBall', 9, [4, 3, 2]],
])('%s for %d players goes out as %j', (format, count, sizes) => {
  expect(foursomeSizes({ format }, count)).toEqual(sizes);
});

test.each(FORMAT_IDS)('sizes suit %s whenever any can, and leave nobody alone', (format) => {
  for (const count of oneTo(144)) {
    const sizes = foursomeSizes({ format }, count);
    expect(sum(sizes)).toBe(count);
    expect(sizes.includes(1)).toBe(count === 1);
    expect(foursomeProblem({ format }, sizes) === null).toBe(fieldProblem({ format }, count) === null);
  }
});

test('a draw keeps the listed order but for spreading the scorers', () => {
  expect(written(drawFoursomes({ format: 'stroke' }, field('ABcdefgh')))).toBe('Ahcd efgB');
});

test.each([
  ['an even field stays as it was', 'stroke', 'abc defg', 'gfedcba', 'abc defg'],
  ['a newcomer takes an empty place', 'stroke', 'abcd efgh ijkl', 'acdefghijkx', 'axcd efgh ijk'],
  ['one player moves to even the sizes', 'stroke', 'abcd efgh', 'abefgh', 'abh efg'],
  ['the emptiest foursome is broken up', 'stroke', 'abcd efgh ijkl', 'abchijkl', 'abch ijkl'],
  ['a new foursome is made when needed', 'stroke', 'abcd efgh', 'abcdefghx', 'abc efg dhx'],
  ['a gap does not split a pair', 'bestNetBall', 'abcd efgh', 'acdefgh', 'cda efgh'],
  ['a new format brings its own sizes', 'niners', 'abcd ef', 'abcdef', 'abc efd'],
])('refitting: %s', (_, format, earlier, today, expected) => {
  expect(written(refitFoursomes({ format }, keysOf(drawOf(earlier)), field(today)))).toBe(expected);
});

test.each(['a', 'b', 'c', 'd'])(
  'a stand-in added after %s left a four of singles parts neither match',
  (gone) => {
    const game = { format: 'singles' };
    const staying = 'abcd'.replace(gone, '');
    const short = patchFoursomes(game, [[...'abcd']], field(staying));
    const [[p, q, r, s]] = keysOf(patchFoursomes(game, keysOf(short), field(`${staying}x`)));
    const matches = [p + r, q + s].map((match) => [...match.replace('x', gone)].sort().join(''));
    expect(matches.sort()).toEqual(['ac', 'bd']);
  },
);

test('balancing evens foursomes, and pairs where there are pairs', () => {
  const totals = (teams) => teams.map((team) => sum(team.map((player) => player.indexUsed)));
  expect(totals(balanceFoursomes({ format: 'stroke' }, drawOf('abcd efgh ijkl mnop')))).toEqual([
    30, 30, 30, 30,
  ]);
  const pairs = balanceFoursomes({ format: 'bestBall' }, drawOf('abcd efgh')).flatMap((four) => [
    four.slice(0, 2),
    four.slice(2),
  ]);
  expect(totals(pairs)).toEqual([7, 7, 7, 7]);
});

test.each([1, 2, 3])('shuffling avoids recent company and recent partners (seed %d)', (seed) => {
  const last = drawOf('abcd efgh ijkl mnop');
  for (const foursome of shuffleFoursomes({ format: 'stroke' }, last, [keysOf(last)], seededRandom(seed))) {
    expect(foursome.map((player) => Math.floor(player.indexUsed / 4)).sort()).toEqual([0, 1, 2, 3]);
  }
  const recent = ['abcd', 'acbd'].map((keys) => [[...keys]]);
  expect(
    written(shuffleFoursomes({ format: 'bestBall' }, drawOf('abcd'), recent, seededRandom(seed))),
  ).toMatch(/^(ad|da|bc|cb)/);
});

test('players move, swap and reorder, never more than four together', () => {
  const draw = drawOf('abcd ef g');
  expect(written(movePlayer(draw, 'g', 1))).toBe('abcd efg');
  expect(written(movePlayer(draw, 'd', 0, 0))).toBe('dabc ef g');
  expect(written(movePlayer(draw, 'a', 3))).toBe('bcd ef g a');
  expect(movePlayer(draw, 'e', 0)).toBe(draw);
  expect(written(swapPlayers(draw, 'b', 'g'))).toBe('agcd ef b');
  expect(written(draw)).toBe('abcd ef g');
});

test('tee times follow from the interval', () => {
  expect(foursomeTeeTime('2026-05-09T07:50:00Z', 2, 9).toISOString()).toBe('2026-05-09T08:08:00.000Z');
});

test('every way to draw 1 to 144 players keeps each exactly once, with scorers spread', () => {
  const drawn = fc.record({
    format: fc.constantFrom(...FORMAT_IDS),
    count: fc.integer({ min: 1, max: 144 }),
    seed: fc.nat(),
  });
  fc.assert(
    fc.property(drawn, ({ format, count, seed }) => {
      const random = seededRandom(seed);
      const everyone = oneTo(count * 2).map((nth) => ({
        playerKey: `p${nth}`,
        indexUsed: random() < 0.1 ? null : Math.round(random() * 400 - 40) / 10,
        hasAccount: random() < 0.3,
      }));
      const players = everyone.slice(0, count);
      const earlier = keysOf(
        drawFoursomes(
          { format: 'stroke' },
          everyone.filter((_, i) => i === count || random() < 0.5),
        ),
      );
      const draw = drawFoursomes({ format }, players);
      const accounts = players.filter((player) => player.hasAccount).length;

      for (const result of [
        draw,
        refitFoursomes({ format }, earlier, players),
        balanceFoursomes({ format }, draw),
        shuffleFoursomes({ format }, draw, [earlier], random),
      ]) {
        expect(keysOf(result).flat().sort()).toEqual(keysOf([players])[0].sort());
        expect(result.every((foursome) => foursome.length >= 1 && foursome.length <= 4)).toBe(true);
        const withScorer = result.filter((foursome) => foursome.some((player) => player.hasAccount));
        expect(withScorer).toHaveLength(Math.min(accounts, result.length));
      }
    }),
    { seed: 1, numRuns: 40, examples: [1, 144].map((count) => [{ format: 'bestNetBall', count, seed: 1 }]) },
  );
});
