import { ballsIn, ballsOf } from '@/golf/balls';
import { oncePer } from '@/golf/maps';
import { someOf } from '@/golf/words';
import type { Foursome, Group, PlayerRef, Profile, Round, UsualPlayer } from './records';

export const FORMER_PLAYER = 'Former player';

export function playersOf(round: Pick<Round, 'foursomes'>): PlayerRef[] {
  return round.foursomes.flatMap((foursome) => foursome.playerRefs);
}

/** The key that a person goes by across rounds, and in their group's usual players. */
export function personKey(ref: Pick<PlayerRef, 'playerKey' | 'profileId' | 'usualKey'>): string {
  return ref.profileId ?? ref.usualKey ?? ref.playerKey;
}

const successorsIn = oncePer(
  (group: Group) =>
    new Map([
      ...Object.entries(group.merges ?? {}),
      ...group.claims.map(({ guest, profileId }) => [guest.playerKey, profileId] as const),
    ]),
);

/** Gives the `personKey` of whoever once went by a key, which a claim or a merge may have changed. */
export function keyToday(group: Group | undefined): (key: string) => string {
  if (!group) return (key) => key;
  const successors = successorsIn(group);
  const today = (key: string): string => (successors.has(key) ? today(successors.get(key)!) : key);
  return today;
}

export function ownRef(round: Round, profileId: string): PlayerRef | undefined {
  const isOwn = (ref: PlayerRef): boolean => ref.profileId === profileId;
  return round.foursomes.find(({ playerRefs }) => playerRefs.some(isOwn))?.playerRefs.find(isOwn);
}

/** Every key that a player answers to, since a phone with no signal may know them by an older one. */
export const keysOf = (ref: PlayerRef): string[] => [ref.playerKey, personKey(ref), ...(ref.otherKeys ?? [])];

const refsByKey = oncePer((round: Round) => {
  const keyed = playersOf(round).flatMap((ref) => keysOf(ref).map((each) => [each, ref] as const));
  return new Map(keyed.reverse());
});

/** Indexed, since a batch asks once for each of its items. */
export function refNamed(round: Round, key: string): PlayerRef | undefined {
  return refsByKey(round).get(key);
}

const namedIn = oncePer((round: Round) => [...playersOf(round), ...ballsIn(round)]);

/** Of a player, or of a one-ball team. */
export const nameIn = (round: Round, key: string): string | undefined =>
  namedIn(round).find(({ playerKey }) => playerKey === key)?.name;

export function foursomeOf(round: Round, playerKey: string): Foursome | undefined {
  return round.foursomes.find(({ playerRefs }) => playerRefs.some((ref) => ref.playerKey === playerKey));
}

/** The keys of a foursome's players and, in a one-ball game, of its teams. */
export function keysIn(round: Round, foursome: Foursome): string[] {
  return [
    ...new Set([...foursome.playerRefs, ...ballsOf(round, foursome)].map(({ playerKey }) => playerKey)),
  ];
}

/** Nobody waits for someone who is out. */
export function unconfirmedPlayers(round: Round): PlayerRef[] {
  return playersOf(round).filter((ref) => !ref.confirmed && !ref.out);
}

/** Whether a player's own confirmation is what their handicap waits for. */
export const mayConfirmOwn = ({ confirmed, awaitsAdmin }: PlayerRef): boolean => !confirmed && !awaitsAdmin;

export function withRefs(round: Round, change: (ref: PlayerRef) => PlayerRef): Round {
  const foursomes = round.foursomes.map((each) => ({ ...each, playerRefs: each.playerRefs.map(change) }));
  return { ...round, foursomes };
}

export function guestRef(
  playerKey: string,
  name: string,
  indexUsed: number | null,
  usualKey = playerKey,
): PlayerRef {
  return {
    playerKey,
    kind: 'guest',
    profileId: null,
    guestName: name,
    name,
    indexUsed,
    confirmed: true,
    ...(usualKey !== playerKey && { usualKey }),
  };
}

export function asUsualPlayer({ id, displayName, handicapIndex }: Profile): UsualPlayer {
  return { playerKey: id, kind: 'member', name: displayName, handicapIndex };
}

/** Today's members and name-only players. */
export function usualPlayers(group: Group): UsualPlayer[] {
  const [memberIds, deletedIds] = [new Set(group.memberIds), new Set(group.deletedIds)];
  return group.players.filter(({ kind, playerKey }) =>
    kind === 'guest' ? !deletedIds.has(playerKey) : memberIds.has(playerKey),
  );
}

/** Those who deleted their accounts. Each is nameless until an admin names them. */
export function formerPlayers(group: Group): UsualPlayer[] {
  const named = new Map(group.players.map((player) => [player.playerKey, player]));
  return (group.deletedIds ?? [])
    .filter((id) => keyToday(group)(id) === id)
    .map(
      (playerKey) =>
        named.get(playerKey) ?? { playerKey, kind: 'guest', name: FORMER_PLAYER, handicapIndex: null },
    );
}

export function listNames(players: readonly { name: string }[], most = Infinity): string {
  return someOf(
    players.map((player) => player.name),
    most,
  );
}

/** Why scoring is blocked, or null when it is not. */
export const confirmationBlock = oncePer((round: Round): string | null => {
  const waiting = unconfirmedPlayers(round);
  if (waiting.length === 0) return null;
  return `Scoring opens once every handicap is confirmed. Still to confirm: ${listNames(waiting)}.`;
});
