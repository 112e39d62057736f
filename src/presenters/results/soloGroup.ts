import type { CommandBody } from '@/contract/commands';
import { LIMITS } from '@/contract/limits';
import { playersOf } from '@/contract/players';
import type { Group, PlayerRef, Round } from '@/contract/records';
import { listed } from '@/golf/words';

export const soloGuests = (round: Round): PlayerRef[] =>
  round.groupId === null ? playersOf(round).filter(({ kind }) => kind === 'guest') : [];

/** The guests keep their keys, which is how the group is known again on any of the owner's phones. */
export function groupFrom(round: Round, id: string): CommandBody<'createGroup'> {
  const firstNames = playersOf(round).map(({ name }) => name.split(' ')[0]);
  const name = listed(firstNames);
  return {
    id,
    name: name.length > LIMITS.name ? `${firstNames[0]} and friends` : name,
    guests: soloGuests(round).map(({ playerKey, name, indexUsed }) => ({
      playerKey,
      name,
      handicapIndex: indexUsed,
    })),
  };
}

export function groupMadeFrom(round: Round, groups: Record<string, Group>): Group | undefined {
  const keys = soloGuests(round).map(({ playerKey }) => playerKey);
  return Object.values(groups).find(({ players, claims }) =>
    [...players, ...claims.map(({ guest }) => guest)].some(({ playerKey }) => keys.includes(playerKey)),
  );
}
