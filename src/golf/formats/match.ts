import { playingOrder } from '../order';
import type { Flight } from './format';
import { bestNet } from './holes';

/** Players 1 and 2, then 3 and 4. An odd player is a side alone. */
export const sidesOf = <Player>(players: readonly Player[]): Player[][] =>
  [players.slice(0, 2), players.slice(2)].filter((side) => side.length > 0);

export interface Match {
  /** Holes up for the first side. */
  lead: number;
  /** For the first side, 1 won, 0 halved or −1 lost. Holes after the match was decided are left out. */
  results: { hole: number; result: number }[];
}

function describe(lead: number, holesLeft: number): string {
  const margin = Math.abs(lead);
  if (margin === 0) return 'All Square';
  if (holesLeft > 0 && margin > holesLeft) return `${lead > 0 ? 'Won' : 'Lost'} ${margin}&${holesLeft}`;
  return `${margin} ${lead > 0 ? 'UP' : 'DN'}`;
}

/** Plays a foursome's two sides against each other and sets each player's status. Null with only one side. */
export function playMatch(foursome: Flight, holes: number): Match | null {
  const [first, second] = sidesOf(foursome.playerRefs);
  if (!second) return null;

  const match: Match = { lead: 0, results: [] };
  let holesLeft = holes;
  for (const hole of playingOrder(holes, foursome.startHole)) {
    if (Math.abs(match.lead) > holesLeft) break;
    const ours = bestNet(first, hole);
    const theirs = bestNet(second, hole);
    if (ours === null || theirs === null) continue;
    const result = Math.sign(theirs - ours);
    match.results.push({ hole, result });
    match.lead += result;
    holesLeft--;
  }

  for (const player of first) player.matchStatus = describe(match.lead, holesLeft);
  for (const player of second) player.matchStatus = describe(-match.lead, holesLeft);
  return match;
}
