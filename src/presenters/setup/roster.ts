import { asUsualPlayer, personKey, playersOf, usualPlayers } from '@/contract/players';
import type { Group, Profile, Round } from '@/contract/records';
import type { PlayerRefInput } from '@/contract/schemas/round';
import type { DrawPlayer } from '@/golf/draw';
import { inNameOrder } from '@/golf/names';
import type { Draft } from './draft';

/** Someone who can be put in the round. */
export interface Candidate extends DrawPlayer {
  name: string;
  profileId: string | null;
}

export interface Setting {
  profile: Profile;
  /** Undefined while the group is still to be made. */
  group: Group | undefined;
  /** The round being edited. */
  round?: Round;
}

/** By player key. Those in a round being edited come as it has them, even if they have since left the group. */
export function rosterOf({ profile, group, round }: Setting, draft: Draft): Map<string, Candidate> {
  const inRound = round ? playersOf(round) : [];
  const taken = new Set(inRound.map(personKey));
  const usual = (group ? usualPlayers(group) : [asUsualPlayer(profile)])
    .filter(({ playerKey }) => !taken.has(playerKey))
    .map(({ playerKey, kind, name, handicapIndex }) => ({
      playerKey,
      name,
      indexUsed: handicapIndex,
      profileId: kind === 'member' ? playerKey : null,
    }));
  const added = Object.entries(draft.newGuests).map(([playerKey, name]) => ({
    playerKey,
    name,
    indexUsed: null,
    profileId: null,
  }));
  return new Map(
    [...added, ...usual, ...inRound].map(({ playerKey, name, indexUsed, profileId }) => [
      playerKey,
      {
        playerKey,
        name,
        profileId,
        hasAccount: profileId !== null,
        indexUsed: playerKey in draft.indexes ? draft.indexes[playerKey] : indexUsed,
      },
    ]),
  );
}

export function asRefInput({
  playerKey,
  name,
  profileId,
  indexUsed,
}: Omit<Candidate, 'hasAccount'>): PlayerRefInput {
  return profileId === null
    ? { kind: 'guest', playerKey, guestName: name, indexUsed }
    : { kind: 'member', playerKey, profileId, indexUsed };
}

/** Those who played at least half of `recent` come first. Each part goes by name, so that a name is easy to find. */
export function usualFirst(players: Iterable<Candidate>, recent: readonly Round[]): Candidate[] {
  const played = new Map<string, number>();
  for (const key of recent.flatMap(playersOf).map(personKey)) played.set(key, (played.get(key) ?? 0) + 1);
  const isRegular = (player: Candidate): number =>
    Number((played.get(personKey(player)) ?? 0) * 2 >= recent.length);
  return inNameOrder([...players]).sort((a, b) => isRegular(b) - isRegular(a));
}
