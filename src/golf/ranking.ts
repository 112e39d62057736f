export interface Place {
  rank: number | null;
  tied: boolean;
}

/** The shared rank (1, T2, T2, 4) of each value, lowest first. A null value is unranked. */
export function places(values: readonly (number | null)[]): Place[] {
  const sorted = new Float64Array(values.filter((value) => value !== null)).sort();
  const byValue = new Map<number | null, Place>([[null, { rank: null, tied: false }]]);
  sorted.forEach((value, i) => {
    if (i === 0 || sorted[i - 1] !== value)
      byValue.set(value, { rank: i + 1, tied: sorted[i + 1] === value });
  });
  return values.map((value) => byValue.get(value)!);
}

/** Orders ranks with the unranked last. */
export const compareRanks = (a: number | null, b: number | null): number =>
  (a ?? Number.MAX_SAFE_INTEGER) - (b ?? Number.MAX_SAFE_INTEGER);
