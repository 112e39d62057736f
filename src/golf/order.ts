/** The holes in the order played: from the 10th, 10 … 18 and then 1 … 9. */
export function playingOrder(holes: readonly number[], startHole: number): number[] {
  const first = Math.max(
    0,
    holes.findIndex((hole) => hole >= startHole),
  );
  return holes.slice(first).concat(holes.slice(0, first));
}
