import { administeredGroup, visibleGroup } from '../access';
import { formerPlayers, keyToday, personKey, withRefs } from '../players';
import type { Claim, Group, PlayerRef, Round, UsualPlayer } from '../records';
import { Refusal } from '../refusal';
import { iso } from '../stamps';
import { withPlayers } from './groups';
import { playsOffListedIndex } from './handicaps';
import { refOfPerson, reidentified, withKeyMerged } from './identity';
import { leaversNamed, withLeaverBack } from './leavers';

export interface HistoryContext {
  group: Group | undefined;
  /** Those that name the player concerned. */
  rounds: Round[];
  actorId: string;
  now: number;
}

/** A change to a group and to the past: it needs the group's whole history, so only the server applies it. */
export interface HistoryChange {
  group: Group;
  rounds: Round[];
}

const roundWithBoth = (rounds: Round[], ...keys: string[]): Round | undefined =>
  rounds.find((round) => keys.every((key) => refOfPerson(round, key)));

const withPerson = (round: Round, key: string, change: (ref: PlayerRef) => PlayerRef): Round =>
  withRefs(round, (ref) => (personKey(ref) === key ? change(ref) : ref));

/** Nobody confirms a name-only player's index, so one that differs from the claimer's is open again. */
function withOwnIndex(round: Round, { playerKey, handicapIndex }: UsualPlayer): Round {
  if (round.state !== 'upcoming' || handicapIndex === null) return round;
  return withPerson(round, playerKey, (ref) =>
    ref.indexUsed === handicapIndex || !playsOffListedIndex(ref)
      ? ref
      : { ...ref, indexUsed: handicapIndex, confirmed: false, awaitsAdmin: true },
  );
}

/** "I am Sam": a member takes over a name-only player and their rounds. */
export function claimGuest(
  { rounds, actorId: profileId, now, ...found }: HistoryContext,
  guestKey: string,
): HistoryChange {
  const before = visibleGroup(found.group, profileId);
  const earlier = before.claims.find((claim) => claim.profileId === profileId);
  if (earlier?.guest.playerKey === guestKey) return { group: before, rounds: [] };
  if (earlier) {
    throw new Refusal('wrong_state', `You already play as ${earlier.guest.name}. An admin can undo that.`);
  }
  const guest = before.players.find((player) => player.playerKey === guestKey && player.kind === 'guest');
  const member = before.players.find((player) => player.playerKey === profileId);
  if (!guest || !member) throw new Refusal('wrong_state', 'Someone else has already taken that name.');
  const clash = roundWithBoth(rounds, guestKey, profileId);
  if (clash) {
    throw new Refusal(
      'wrong_state',
      `You and ${guest.name} are both in ${clash.name}, so you cannot be one player.`,
    );
  }
  const indexes = rounds.flatMap((round) => {
    const ref = refOfPerson(round, guestKey);
    return ref && !round.result ? [[round.id, ref.indexUsed]] : [];
  });
  const claim: Claim = {
    guest,
    profileId,
    at: iso(now),
    indexes: Object.fromEntries(indexes),
    ...(member.handicapIndex === null && { hadNoIndex: true }),
  };
  const rest = { ...before, players: before.players.filter((player) => player !== guest) };
  const handicapIndex = member.handicapIndex ?? guest.handicapIndex;
  const group = {
    ...withPlayers(rest, [{ ...guest, ...member, handicapIndex }]),
    claims: [...before.claims, claim],
  };
  return {
    group,
    rounds: rounds.map((round) => withOwnIndex(reidentified(round, group, [guestKey]), member)),
  };
}

/** The name's own index again and, if the claimer's leaving took it away, its place. */
function asBeforeClaim(round: Round, { guest, indexes = {} }: Claim, hasClaimerLeft: boolean): Round {
  if (round.result) return round;
  const isPlaceLost = hasClaimerLeft && round.state === 'upcoming';
  const leavers = isPlaceLost ? leaversNamed(round, new Set([guest.playerKey])) : [];
  const { [round.id]: indexUsed = guest.handicapIndex } = indexes;
  return withPerson(leavers.reduce(withLeaverBack, round), guest.playerKey, (ref) => {
    const { out, satOut, ...playing } = ref;
    return { ...(isPlaceLost && !ref.markedAt ? playing : ref), indexUsed };
  });
}

export function undoClaim({ rounds, actorId, ...found }: HistoryContext, guestKey: string): HistoryChange {
  const before = administeredGroup(found.group, actorId);
  const claim = before.claims.find(({ guest }) => guest.playerKey === guestKey);
  if (!claim) return { group: before, rounds: [] };
  const { guest, profileId, hadNoIndex } = claim;
  const borrower = before.players
    .filter((each) => each.playerKey === profileId)
    .map(({ fixedIndex, ...member }) => ({
      ...member,
      ...(hadNoIndex && member.handicapIndex === guest.handicapIndex && { handicapIndex: null }),
      ...(fixedIndex !== guest.fixedIndex && { fixedIndex }),
    }));
  const group = {
    ...withPlayers(before, [guest, ...borrower]),
    claims: before.claims.filter((other) => other !== claim),
  };
  return {
    group,
    rounds: rounds.map((round) =>
      asBeforeClaim(
        reidentified(round, group, [keyToday(before)(guestKey)]),
        claim,
        !group.memberIds.includes(profileId),
      ),
    ),
  };
}

/** Two name-only players are one person, who keeps `intoKey`'s name and gains the other's rounds. */
export function mergeGuests(
  { rounds, actorId, ...found }: HistoryContext,
  playerKey: string,
  intoKey = playerKey,
): HistoryChange {
  const before = administeredGroup(found.group, actorId);
  if (keyToday(before)(playerKey) === keyToday(before)(intoKey)) return { group: before, rounds: [] };
  const nameOnly = [...before.players, ...formerPlayers(before)].filter(({ kind }) => kind === 'guest');
  const [spare, kept] = [playerKey, intoKey].map((key) =>
    nameOnly.find((player) => player.playerKey === key),
  );
  if (!spare || !kept)
    throw new Refusal('invalid', 'Only two of the group’s name-only players can be merged.');
  const clash = roundWithBoth(rounds, playerKey, intoKey);
  if (clash) {
    const remedy = clash.result ? ', so they cannot be one player.' : '. Take one of them out of it first.';
    throw new Refusal('wrong_state', `${spare.name} and ${kept.name} are both in ${clash.name}${remedy}`);
  }
  const handicapIndex = kept.handicapIndex ?? spare.handicapIndex;
  const group = withPlayers(withKeyMerged(before, playerKey, intoKey), [
    { ...spare, ...kept, handicapIndex },
  ]);
  return { group, rounds: rounds.map((round) => reidentified(round, group, [playerKey])) };
}
