import fc from 'fast-check';
import { rebased } from './rebase';

const keysIn = (foursomes) => foursomes.flatMap(({ playerRefs }) => playerRefs.map((ref) => ref.playerKey));

/** Any of ten players, in any of the positions of four foursomes. */
const draw = fc
  .shuffledSubarray([...'abcdefghij', ...Array(12).fill(null)], { minLength: 16 })
  .map((positions) =>
    [0, 1, 2, 3]
      .map((nth) => ({
        id: `f${nth}`,
        startHole: 1,
        playerRefs: positions
          .slice(nth * 4, nth * 4 + 4)
          .flatMap((playerKey) => (playerKey ? { playerKey } : [])),
      }))
      .filter(({ playerRefs }) => playerRefs.length > 0),
  );

const merge = (...draws) => rebased(...draws.map((foursomes) => ({ foursomes }))).foursomes;
const holds = (check) => fc.assert(fc.property(draw, draw, draw, check), { seed: 4, numRuns: 500 });

test('merged draws place, once each, everyone whom neither admin removed', () =>
  holds((edit, base, current) => {
    const [edited, seen, standing] = [edit, base, current].map(keysIn);
    const isRemoved = (key) => seen.includes(key) && !(edited.includes(key) && standing.includes(key));
    const merged = merge(edit, base, current);
    expect(keysIn(merged).sort()).toEqual(
      [...new Set([...edited, ...standing])].filter((key) => !isRemoved(key)).sort(),
    );
    expect(merged.filter(({ playerRefs: { length } }) => length < 1 || length > 4)).toEqual([]);
    expect(new Set(merged.map(({ id }) => id)).size).toBe(merged.length);
  }));

test('a draw that only one admin changed is theirs exactly', () =>
  holds((changed, base) => {
    expect(merge(changed, base, base)).toEqual(changed);
    expect(merge(base, base, changed)).toEqual(changed);
    expect(merge(changed, base, changed)).toEqual(changed);
  }));
