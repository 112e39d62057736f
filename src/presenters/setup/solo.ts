import { format as formatDate } from 'date-fns/format';
import type { CommandBody } from '@/contract/commands';
import type { Profile } from '@/contract/records';
import { guestName } from '@/contract/schemas/group';
import { fieldProblems } from '@/contract/schemas/parse';
import type { FormatId } from '@/golf/formats';
import { foursomeProblem } from '@/golf/gameFit';
import { foldText } from '@/golf/names';
import type { Venue } from './draft';
import { asRefInput } from './roster';

const SOLO_GAMES: FormatId[] = ['stroke', 'niners', 'sixes', 'bestBall'];

export interface SoloDraft extends Venue {
  id: string;
  teeTime: Date;
  format: FormatId;
  guests: readonly string[];
  /** A guest's name that is not added yet. */
  typedName: string;
}

export const soloGames = (guests: readonly string[]): FormatId[] =>
  SOLO_GAMES.filter((format) => foursomeProblem({ format }, [guests.length + 1]) === null);

/** The chosen game while it fits the players, else stroke play. */
export const gameOf = ({ format, guests }: SoloDraft): FormatId =>
  soloGames(guests).includes(format) ? format : 'stroke';

/** Why this name cannot join these guests, if it cannot. */
export function guestProblem(name: string, guests: readonly string[]): string | undefined {
  const twin = guests.find((guest) => foldText(guest) === foldText(name));
  return fieldProblems(guestName, name)[''] ?? (twin && `${twin} is already playing. Add an initial.`);
}

export function soloRound(
  draft: SoloDraft,
  { id: profileId, displayName, handicapIndex }: Profile,
  newId: () => string,
): CommandBody<'createRound'> {
  const { id, courseId, teeId, guests, teeTime } = draft;
  const players = [
    { playerKey: profileId, profileId, name: displayName, indexUsed: handicapIndex },
    ...guests.map((name) => ({ playerKey: newId(), profileId: null, name, indexUsed: null })),
  ];
  return {
    id,
    courseId: courseId ?? '',
    teeId: teeId ?? '',
    format: gameOf(draft),
    groupId: null,
    name: `${formatDate(teeTime, 'EEEE')} round`,
    teeTime: teeTime.toISOString(),
    foursomes: [{ id: newId(), playerRefs: players.map(asRefInput) }],
  };
}
