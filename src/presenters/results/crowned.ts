import type { Leaderboard, Placings } from '@/golf/leaderboard';

/** Why a game's shared first place crowns nobody, such as "Halved". Null where it does. */
export function deadHeatOf({ rows, rules, winners }: Placings): string | null {
  const played = rows.filter(({ rank }) => rank !== null);
  if (winners.length === 0 || winners.length < played.length) return null;
  // With every opponent absent, all who played have won.
  if (rules.isMatch)
    return played.every(({ matchStatus }) => matchStatus?.startsWith('Won')) ? null : 'Halved';
  const startsFromNothing = rules.acrossField || rules.usesPicks;
  return startsFromNothing && played[0].points === 0 ? `No ${rules.pointsLabel!.toLowerCase()} won` : null;
}

export const crownedIn = (board: Placings): ReadonlySet<string> =>
  new Set(deadHeatOf(board) ? [] : board.winners);

/** "on the back nine". */
export function countbackText(stretch: number, { holes }: Leaderboard): string {
  if (stretch === 1) return 'on the last hole';
  return stretch === 9 && holes.length === 18 ? 'on the back nine' : `on the last ${stretch} holes`;
}
