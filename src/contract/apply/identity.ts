import { LIMITS } from '../limits';
import { FORMER_PLAYER, guestRef, keyToday, personKey, playersOf, withRefs } from '../players';
import type { Group, PlayerRef, Round } from '../records';
import { Refusal } from '../refusal';

function asToday(ref: PlayerRef, group: Group): PlayerRef {
  const key = keyToday(group)(ref.playerKey);
  const usual = group.players.find(({ playerKey }) => playerKey === key);
  const { kind = 'guest', name = group.deletedIds?.includes(key) ? FORMER_PLAYER : ref.name } = usual ?? {};
  if (key === personKey(ref) && kind === ref.kind) return ref;
  const { usualKey, awaitsAdmin, offeredIndex, ...played } = ref;
  if (kind === 'member') return { ...played, kind, profileId: key, guestName: null, name };
  return { ...played, ...guestRef(ref.playerKey, name, ref.indexUsed, key) };
}

/**
 * The round once these people have been claimed, merged or deleted. Only who a player is changes: their key stays, and
 * with it their scores and their row of the result.
 */
export function reidentified(round: Round, group: Group, personKeys: string[]): Round {
  const change = (ref: PlayerRef): PlayerRef =>
    personKeys.includes(personKey(ref)) ? asToday(ref, group) : ref;
  const leavers = round.leavers?.map((leaver) => ({ ...leaver, ref: change(leaver.ref) }));
  return { ...withRefs(round, change), ...(leavers && { leavers }) };
}

export const refOfPerson = (round: Round, key: string): PlayerRef | undefined =>
  playersOf(round).find((ref) => personKey(ref) === key);

/** From now on `playerKey` is another key of `intoKey`'s. */
export function withKeyMerged(group: Group, playerKey: string, intoKey: string): Group {
  const earlier = Object.entries(group.merges ?? {}).map(([from, to]) => [
    from,
    to === playerKey ? intoKey : to,
  ]);
  if (earlier.length >= LIMITS.mergesPerGroup) {
    throw new Refusal('too_large', `A group can merge at most ${LIMITS.mergesPerGroup} players.`);
  }
  return {
    ...group,
    players: group.players.filter((player) => player.playerKey !== playerKey),
    merges: { ...Object.fromEntries(earlier), [playerKey]: intoKey },
  };
}
