import { format as formatDate } from 'date-fns/format';
import type { CommandBody } from '@/contract/commands';
import type { Profile } from '@/contract/records';
import { guestName } from '@/contract/schemas/group';
import { fieldProblems } from '@/contract/schemas/parse';
import { lineupProblem, type FormatId } from '@/golf/formats';
import { foldText } from '@/golf/names';
import { asRefInput } from './roster';

const SOLO_GAMES: FormatId[] = ['stroke', 'niners', 'sixes', 'bestBall'];

export const soloGames = (playerCount: number): FormatId[] =>
  SOLO_GAMES.filter((game) => lineupProblem(game, [playerCount]) === null);

/** Why this name cannot join these guests, if it cannot. */
export function guestProblem(name: string, guests: readonly string[]): string | undefined {
  const twin = guests.find((guest) => foldText(guest) === foldText(name));
  return fieldProblems(guestName, name)[''] ?? (twin && `${twin} is already playing. Add an initial.`);
}

interface SoloRound {
  id: string;
  courseId: string;
  teeId: string;
  teeTime: Date;
  format: FormatId;
  guests: readonly string[];
}

export function soloRound(
  { guests, teeTime, ...rest }: SoloRound,
  { id: profileId, displayName, handicapIndex }: Profile,
  newId: () => string,
): CommandBody<'createRound'> {
  const players = [
    { playerKey: profileId, profileId, name: displayName, indexUsed: handicapIndex },
    ...guests.map((name) => ({ playerKey: newId(), profileId: null, name, indexUsed: null })),
  ];
  return {
    ...rest,
    groupId: null,
    name: `${formatDate(teeTime, 'EEEE')} round`,
    teeTime: teeTime.toISOString(),
    foursomes: [{ id: newId(), playerRefs: players.map(asRefInput) }],
  };
}
