import { ownRef, playersOf } from '@/contract/players';
import type { Group, Round, UsualPlayer } from '@/contract/records';
import { foldText } from '@/golf/names';

/** A name-only player whom a member could be. */
export interface Claimable {
  guest: UsualPlayer;
  rounds: number;
  /** The name is like the member's own. */
  isLikely: boolean;
}

/** 2 for the same name, 1 where one first name starts the other, as "Sam" does "Samuel". */
function likeness(a: string, b: string): number {
  const [one, other] = [foldText(a), foldText(b)];
  if (one === other) return 2;
  const [shorter, longer] = [one, other]
    .map((name) => name.split(' ')[0])
    .sort((x, y) => x.length - y.length);
  return shorter === longer || (shorter.length >= 3 && longer.startsWith(shorter)) ? 1 : 0;
}

/** Likeliest first. Nobody can be two players, nor someone they have shared a round with. */
export function claimableGuests(group: Group, rounds: readonly Round[], profileId: string): Claimable[] {
  const member = group.players.find(({ playerKey }) => playerKey === profileId);
  if (!member || group.claims.some((claim) => claim.profileId === profileId)) return [];
  const counts = new Map<string, number>();
  const met = new Set<string>();
  for (const round of rounds.filter(({ groupId }) => groupId === group.id)) {
    const isShared = ownRef(round, profileId) !== undefined;
    for (const { playerKey } of playersOf(round)) {
      counts.set(playerKey, (counts.get(playerKey) ?? 0) + 1);
      if (isShared) met.add(playerKey);
    }
  }
  return group.players
    .filter(({ kind, playerKey }) => kind === 'guest' && !met.has(playerKey))
    .map((guest) => ({ guest, like: likeness(guest.name, member.name) }))
    .sort((a, b) => b.like - a.like || a.guest.name.localeCompare(b.guest.name))
    .map(({ guest, like }) => ({ guest, rounds: counts.get(guest.playerKey) ?? 0, isLikely: like > 0 }));
}

const DAY_MS = 24 * 60 * 60 * 1000;

/** The tournament in the link, else the group's next one: under way, or still to come. */
export function landingRound(
  groupId: string,
  rounds: readonly Round[],
  linkedId: string | undefined,
  now: number,
): Round | undefined {
  const own = rounds.filter((round) => round.groupId === groupId);
  const open = own
    .filter(({ state, teeTime }) => state !== 'completed' && Date.parse(teeTime) > now - DAY_MS)
    .sort((a, b) => (a.teeTime < b.teeTime ? -1 : 1));
  return own.find(({ id }) => id === linkedId) ?? open[0];
}
