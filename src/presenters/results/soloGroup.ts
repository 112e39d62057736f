import { playersKnownTo } from '@/contract/apply/founding';
import type { CommandBody } from '@/contract/commands';
import { LIMITS } from '@/contract/limits';
import { may } from '@/contract/may';
import { playersOf, usualPlayers } from '@/contract/players';
import type { Group, Round } from '@/contract/records';
import { derivedId } from '@/golf/derivedId';
import { listed } from '@/golf/words';
import type { Records } from '@/services/store/records';

export const isSoloWithGuests = (round: Round): boolean =>
  round.groupId === null && playersOf(round).some(({ kind }) => kind === 'guest');

/** Its id comes from the round's, so a second tap or a second phone makes the same group. */
export function groupFrom(round: Round): CommandBody<'createGroup'> {
  const firstNames = playersOf(round).map(({ name }) => name.split(' ')[0]);
  const name = listed(firstNames);
  return {
    id: derivedId(round.id, 1),
    name: name.length > LIMITS.name ? `${firstNames[0]} and friends` : name,
    roundId: round.id,
  };
}

/** A group of the user's that is just these players, as when the same friends have played again. */
export function groupOfSamePlayers(
  round: Round,
  { groups, profile }: Pick<Records, 'groups' | 'profile'>,
): Group | undefined {
  const { length } = playersOf(round);
  return Object.values(groups).find(
    (group) =>
      may('createTournament', { actor: profile, group }) &&
      usualPlayers(group).length === length &&
      playersKnownTo(group, round).size === length,
  );
}
