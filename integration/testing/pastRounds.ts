import { randomUUID } from 'node:crypto';
import { holes } from '../../server/testing/fixtures';

/** Copies of a completed round with other draws, indexes and cards, so that they pack no better than real ones. */
export function pastRoundsLike(template, count) {
  let seed = 1;
  const random = (below) => (seed = (seed * 48271) % 2147483647) % below;
  const refs = template.foursomes.flatMap(({ playerRefs }) => playerRefs);
  const shuffled = (list) =>
    list
      .map((item) => [random(1e6), item])
      .sort(([a], [b]) => a - b)
      .map(([, item]) => item);
  return holes(count).map(() => {
    const drawn = shuffled(refs).map((ref) => ({ ...ref, indexUsed: random(360) / 10 }));
    const strokes = Object.fromEntries(
      refs.map(({ playerKey }) => [playerKey, holes().map(() => 3 + random(6))]),
    );
    return {
      ...template,
      id: randomUUID(),
      foursomes: holes(template.foursomes.length).map((n) => ({
        id: randomUUID(),
        startHole: 1,
        playerRefs: drawn.slice(n * 4 - 4, n * 4),
      })),
      result: {
        ...template.result,
        rows: shuffled(template.result.rows).map((row, i) => ({
          ...row,
          gross: 75 + random(40),
          net: 65 + random(20),
          rank: i + 1,
        })),
        scores: { strokes, picks: {} },
      },
    };
  });
}
