import { LIMITS } from '@/contract/limits';
import { personKey, playersOf, usualPlayers } from '@/contract/players';
import type { Group, Round } from '@/contract/records';
import { evenTeams, playersByMatch } from '@/golf/draw/cupDraw';
import { inNameOrder } from '@/golf/names';
import { cupGameOf } from '@/golf/trip/cup';
import type { CupTeam } from '@/golf/trip/types';
import type { Golfer } from '@/golf/types';

const playersIn = (rounds: readonly Round[]): Golfer[] =>
  rounds.flatMap(playersOf).map((ref) => ({ ...ref, playerKey: personKey(ref) }));

const onceEach = (players: Golfer[]): Golfer[] => [
  ...new Map(players.map((each) => [each.playerKey, each])).values(),
];

/** Who can be picked: the group's players, and anyone in the trip's rounds who has since left it. */
export function pickable(group: Group, rounds: readonly Round[]): Golfer[] {
  const usual = usualPlayers(group).map((player) => ({ ...player, indexUsed: player.handicapIndex }));
  return inNameOrder(onceEach([...playersIn(rounds), ...usual]));
}

const withPlayers = (teams: readonly CupTeam[], keys: string[][]): CupTeam[] =>
  teams.map((team, nth) => ({ ...team, playerKeys: keys[nth].slice(0, LIMITS.playersPerTeam) }));

export const evenedTeams = (teams: readonly CupTeam[], players: readonly Golfer[]): CupTeam[] =>
  withPlayers(teams, evenTeams(players));

/** The two sides of the trip's first matches, or else its players split evenly. */
export function firstTeams(group: Group, rounds: readonly Round[]): CupTeam[] {
  const teams = ['Red', 'Blue'].map((name) => ({ id: name.toLowerCase(), name, playerKeys: [] }));
  const drawn = rounds.find(cupGameOf);
  if (!drawn)
    return evenedTeams(teams, rounds.length > 0 ? onceEach(playersIn(rounds)) : pickable(group, []));
  const matches = drawn.foursomes.flatMap(({ playerRefs }) =>
    playersByMatch(cupGameOf(drawn)!, playerRefs.map(personKey)),
  );
  return withPlayers(
    teams,
    [0, 1].map((side) => matches.flatMap((match) => match[side])),
  );
}

/** Any `teamId` that is neither team's leaves the player out. */
export const withPick = (teams: readonly CupTeam[], playerKey: string, teamId: string): CupTeam[] =>
  teams.map((team) => ({
    ...team,
    playerKeys: team.playerKeys
      .filter((key) => key !== playerKey)
      .concat(team.id === teamId ? playerKey : []),
  }));
