import { v5 as namedId } from 'uuid';
import type { CommandBody } from '@/contract/commands';
import { listNames, personKey, playersOf } from '@/contract/players';
import type { Course, Round } from '@/contract/records';
import type { SheetCard } from '@/contract/schemas/pastScores';
import { ballsIn } from '@/golf/balls';
import { holesOf } from '@/golf/contest';
import { foldText } from '@/golf/names';
import { FOURSOME_SIZE, type Nine, NINES } from '@/golf/types';
import { counted, holesText } from '@/golf/words';
import { listedFoursomes } from '../paste/foursomes';
import type { PreviewRow } from '../paste/preview';
import { NAMES_SHOWN } from '../paste/wording';
import { PLAIN_GAME } from '../setup/draft';
import { asRefInput } from '../setup/roster';
import { NO_SCORES } from './scoreSheet';

export type PastPlayer = PreviewRow & Omit<SheetCard, 'playerKey'> & { teeId?: string };

type Pars = SheetCard['strokes'];

const NAMESPACE = '3d0b6c52-7c1e-4b0e-9a57-5f1c2e8d4a61';

/** Why scores on these holes make no round on this course. */
export function holesProblem(holes: readonly number[], course: Course | undefined): string | undefined {
  if (holes.length === 0) return 'No holes were found. Head their columns 1 to 9, 10 to 18 or 1 to 18.';
  const isWhole = /^holes (1–9|10–18|1–18)$/.test(holesText(holes));
  if (!isWhole) return `The sheet has ${holesText(holes)}. A round has holes 1–9, 10–18 or 1–18.`;
  if (course && holes.length > course.holes)
    return `The sheet has 18 holes, and ${course.name} has ${course.holes}.`;
}

const parsThatDiffer = (pars: Pars, course: Course, nine: Nine | null): number[] =>
  holesOf({ nine, card: course }).filter((hole, nth) => pars[nth] && pars[nth] !== course.par[hole - 1]);

/** Leagues often head either nine 1 to 9, and then only its pars tell which it was. */
export function likelyNine(holes: readonly number[], course: Course, pars: Pars = []): Nine {
  if (holes[0] > 9) return 'back';
  return NINES.find((nine) => parsThatDiffer(pars, course, nine).length === 0) ?? 'front';
}

export function parWarning(course: Course, nine: Nine | null, pars: Pars = []): string | undefined {
  const holes = parsThatDiffer(pars, course, nine);
  if (holes.length === 0) return undefined;
  return `The sheet’s par is not ${course.name}’s on ${holesText(holes)}. Check the course${nine ? ' and the nine' : ''}.`;
}

/** A picked-up hole's number follows the handicap, so only its mark is compared. */
const cardText = (holes: readonly number[], { strokes, pickedUp }: Omit<SheetCard, 'playerKey'>): string =>
  holes.map((hole, nth) => (pickedUp.includes(hole) ? 'x' : strokes[nth] || '')).join();

const fieldText = (cards: string[]): string =>
  cards
    .filter((card) => /\w/.test(card))
    .sort()
    .join(' ');

/** The round that already has these very cards. Two or more are proof enough, whatever names they now have. */
export function roundWith(players: readonly PastPlayer[], rounds: readonly Round[]): Round | undefined {
  return rounds.find((round) => {
    const [scores, holes, refs] = [round.result?.scores, holesOf(round), playersOf(round)];
    if (!scores || round.void || holes.length !== players[0]?.strokes.length) return false;
    if (refs.length < players.length) return false;
    if (players.length === 1 && !refs.some((ref) => personKey(ref) === players[0].known?.playerKey))
      return false;
    const stored = ballsIn(round).flatMap(({ playerKey, players: team }) => {
      const strokes = holes.map((hole) => scores.strokes[playerKey]?.[hole - 1]);
      return team.map(() => cardText(holes, { strokes, pickedUp: scores.pickedUp?.[playerKey] ?? [] }));
    });
    return fieldText(stored) === fieldText(players.map((player) => cardText(holes, player)));
  });
}

/** What the organiser should know before saving, since a long sheet hides it and a saved round can only be voided. */
export function cautions(rows: readonly PreviewRow[], parProblem: string | undefined): string {
  const leftOut = listNames(
    rows.filter(({ ticked, doubt }) => !ticked && doubt && doubt !== NO_SCORES),
    NAMES_SHOWN,
  );
  const toCheck = listNames(
    rows.filter(({ ticked, warning }) => ticked && warning),
    NAMES_SHOWN,
  );
  return [
    leftOut && `Left out: ${leftOut}.`,
    toCheck && `A hole is missing or a total disagrees for ${toCheck}.`,
    parProblem,
  ]
    .filter(Boolean)
    .join(' ');
}

export const saveWording = (players: readonly PastPlayer[]): string =>
  players.length > 0 ? `Save ${counted(players.length, 'card')}` : 'Save round';

type Details = Pick<CommandBody<'createRound'>, 'name' | 'courseId' | 'teeId' | 'nine' | 'teeTime'> & {
  groupId: string;
};

/** Its ids come from its cards, so that two phones which bring one sheet while offline make one round. */
export function pastRound(
  details: Details,
  players: readonly PastPlayer[],
  isTaken: (id: string) => boolean,
): CommandBody<'createRound'> {
  const holes = holesOf({ nine: details.nine ?? null, card: { holes: 18 } });
  let id = namedId(details.groupId + fieldText(players.map((player) => cardText(holes, player))), NAMESPACE);
  // A round that was voided keeps its id.
  while (isTaken(id)) id = namedId('again', id);

  const keyed = players.map((player) => ({
    ...player,
    playerKey: player.known?.playerKey ?? namedId(foldText(player.name), id),
  }));
  const drawn = listedFoursomes(keyed);
  const placed = new Set(drawn.flat());
  const rest = keyed.filter((player) => !placed.has(player));
  while (rest.length > 0) drawn.push(rest.splice(0, FOURSOME_SIZE));
  return {
    ...{ ...details, id, ...PLAIN_GAME },
    foursomes: drawn.map((four, nth) => ({
      id: namedId(`#${nth}`, id),
      playerRefs: four.map(({ playerKey, name, known, index, courseHandicap, teeId }) =>
        asRefInput({
          playerKey,
          name,
          courseHandicap,
          teeId: teeId ?? known?.teeId,
          profileId: known?.profileId ?? null,
          indexUsed: index ?? known?.indexUsed,
        }),
      ),
    })),
    cards: keyed.map(({ playerKey, strokes, pickedUp }) => ({ playerKey, strokes, pickedUp })),
  };
}
