/** Times are stored in UTC and at one length, so they sort as text. */
export const byTeeTime = (a: { teeTime: string }, b: { teeTime: string }): number =>
  a.teeTime < b.teeTime ? -1 : a.teeTime > b.teeTime ? 1 : 0;

export const oldestFirst = <Round extends { teeTime: string }>(rounds: readonly Round[]): Round[] =>
  [...rounds].sort(byTeeTime);
