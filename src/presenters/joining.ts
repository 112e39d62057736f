import { millisecondsInDay } from 'date-fns/constants';
import { ownRef, personKey, playersOf } from '@/contract/players';
import type { Group, Round, UsualPlayer } from '@/contract/records';
import { foldText, inNameOrder } from '@/golf/names';
import { oldestFirst } from '@/golf/inTime';

/** A name-only player whom a member could be. */
export interface Claimable {
  guest: UsualPlayer;
  rounds: number;
  /** The name is like the member's own. */
  isLikely: boolean;
}

/** One starts the other, and the shorter is all of it or has at least `least` letters. */
function agree(a: string, b: string, least: number): boolean {
  const [shorter, longer] = a.length < b.length ? [a, b] : [b, a];
  return a === b || (shorter.length >= least && longer.startsWith(shorter));
}

/** 2 for the same name. 1 for "Sam" or "Sam L" and "Samuel Lee", but not for someone with another surname. */
function likeness(a: string, b: string): number {
  const [[first, ...rest], [otherFirst, ...otherRest]] = [a, b].map((name) => foldText(name).split(' '));
  if (first === otherFirst && rest.join() === otherRest.join()) return 2;
  return Number(agree(first, otherFirst, 3) && agree(rest.at(-1) ?? '', otherRest.at(-1) ?? '', 0));
}

/** Likeliest first. Nobody can be two players, nor someone they have shared a round with. */
export function claimableGuests(group: Group, rounds: readonly Round[], profileId: string): Claimable[] {
  const member = group.players.find(({ playerKey }) => playerKey === profileId);
  const guests = group.players.filter(({ kind }) => kind === 'guest');
  if (!member || guests.length === 0 || group.claims.some((claim) => claim.profileId === profileId))
    return [];
  const counts = new Map<string, number>();
  const met = new Set<string>();
  for (const round of rounds.filter(({ groupId }) => groupId === group.id)) {
    const isShared = ownRef(round, profileId) !== undefined;
    for (const playerKey of playersOf(round).map(personKey)) {
      counts.set(playerKey, (counts.get(playerKey) ?? 0) + 1);
      if (isShared) met.add(playerKey);
    }
  }
  return inNameOrder(guests.filter(({ playerKey }) => !met.has(playerKey)))
    .map((guest) => ({ guest, like: likeness(guest.name, member.name) }))
    .sort((a, b) => b.like - a.like)
    .map(({ guest, like }) => ({ guest, rounds: counts.get(guest.playerKey) ?? 0, isLikely: like > 0 }));
}

/** The tournament in the link, else the group's next one: under way, or still to come. */
export function landingRound(
  groupId: string,
  rounds: readonly Round[],
  linkedId: string | undefined,
  now: number,
): Round | undefined {
  const own = rounds.filter((round) => round.groupId === groupId);
  const open = oldestFirst(
    own.filter(
      ({ state, teeTime }) => state !== 'completed' && Date.parse(teeTime) > now - millisecondsInDay,
    ),
  );
  return own.find(({ id }) => id === linkedId) ?? open[0];
}
