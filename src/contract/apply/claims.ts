import { administeredGroup, visibleGroup } from '../access';
import { guestRef, ownRef, playersOf, withRefs } from '../players';
import type { Group, Round } from '../records';
import { Refusal } from '../refusal';
import { withPlayers } from './groups';

/** A change to a group and to the past: it needs the group's whole history, so only the server applies it. */
export interface HistoryChange {
  group: Group;
  rounds: Round[];
}

const roundsWith = (rounds: Round[], playerKey: string): Round[] =>
  rounds.filter((round) => playersOf(round).some((ref) => ref.playerKey === playerKey));

/** "I am Sam": a member takes over a name-only player and their rounds. */
export function claimGuest(
  found: Group | undefined,
  rounds: Round[],
  profileId: string,
  guestKey: string,
): HistoryChange {
  const group = visibleGroup(found, profileId);
  const earlier = group.claims.find((claim) => claim.profileId === profileId);
  if (earlier?.guest.playerKey === guestKey) return { group, rounds: [] };
  if (earlier) {
    throw new Refusal('wrong_state', `You already play as ${earlier.guest.name}. An admin can undo that.`);
  }
  const guest = group.players.find((player) => player.playerKey === guestKey && player.kind === 'guest');
  const member = group.players.find((player) => player.playerKey === profileId);
  if (!guest || !member) throw new Refusal('wrong_state', 'Someone else has already taken that name.');
  const played = roundsWith(rounds, guestKey);
  const clash = played.find((round) => ownRef(round, profileId));
  if (clash) {
    throw new Refusal(
      'wrong_state',
      `You and ${guest.name} are both in ${clash.name}, so you cannot be one player.`,
    );
  }
  const rest = { ...group, players: group.players.filter((player) => player !== guest) };
  const handicapIndex = member.handicapIndex ?? guest.handicapIndex;
  return {
    group: {
      ...withPlayers(rest, [{ ...member, handicapIndex }]),
      claims: [...group.claims, { guest, profileId }],
    },
    rounds: played.map((round) =>
      withRefs(round, (ref) =>
        ref.playerKey === guestKey
          ? { ...ref, kind: 'member', profileId, guestName: null, name: member.name }
          : ref,
      ),
    ),
  };
}

export function undoClaim(
  found: Group | undefined,
  rounds: Round[],
  adminId: string,
  guestKey: string,
): HistoryChange {
  const group = administeredGroup(found, adminId);
  const claim = group.claims.find(({ guest }) => guest.playerKey === guestKey);
  if (!claim) return { group, rounds: [] };
  const { name } = claim.guest;
  return {
    group: { ...withPlayers(group, [claim.guest]), claims: group.claims.filter((other) => other !== claim) },
    rounds: roundsWith(rounds, guestKey).map((round) => asGuest(round, guestKey, name)),
  };
}

/** Cuts a player's tie to an account and leaves their scores as they are. */
export function asGuest(round: Round, playerKey: string, name: string): Round {
  return withRefs(round, (ref) => {
    const { awaitsAdmin, ...played } = ref;
    return ref.playerKey === playerKey ? { ...played, ...guestRef(playerKey, name, ref.indexUsed) } : ref;
  });
}
