import { isSame } from '@/contract/isSame';
import { foursomeOf } from '@/contract/players';
import type { Round } from '@/contract/records';
import { gamesOf } from '@/golf/contest';
import { foursomeSizes } from '@/golf/draw/sizes';
import { fieldProblem } from '@/golf/gameFit';
import { FOURSOME_SIZE } from '@/golf/types';
import { holesText } from '@/golf/words';
import type { Draft } from './draft';
import { keysIn, sizesOf } from './foursomes';
import { foursomesFor, type Plan } from './plan';
import type { Candidate } from './roster';

/** Those with no handicap, who would play off 0 against others who get strokes. */
export function offScratch({ draft, draw }: Plan): Candidate[] {
  const players = draw.flat();
  const handicapOf = ({ courseHandicap, indexUsed }: Candidate): number | null => courseHandicap ?? indexUsed;
  const areStrokesGiven =
    gamesOf(draft).some(({ allowancePct }) => allowancePct > 0) &&
    players.some((each) => (handicapOf(each) ?? 0) > 0);
  return areStrokesGiven ? players.filter((each) => handicapOf(each) === null) : [];
}

/** Those who were taken out before their first score arrived. */
export function leftOutWithScores({ roster, draw }: Plan): Candidate[] {
  const playing = new Set(draw.flat());
  return [...roster.values()].filter((player) => player.hasScores && !playing.has(player));
}

/** Returns them to their places in the round or, where a foursome has since filled, to open ones. */
export function withPlayersBack(plan: Plan, round: Round): Partial<Draft> {
  const keys = leftOutWithScores(plan).map(({ playerKey }) => playerKey);
  const foursomes = plan.draft.foursomes.map((each) => ({ ...each, playerKeys: [...each.playerKeys] }));
  for (const key of keys) {
    const { id, playerRefs } = foursomeOf(round, key)!;
    const home = foursomes.find((each) => each.id === id && each.playerKeys.length < FOURSOME_SIZE);
    home?.playerKeys.splice(
      playerRefs.findIndex(({ playerKey }) => playerKey === key),
      0,
      key,
    );
  }
  return { foursomes: foursomesFor(plan, foursomes, [...keysIn(plan.draft.foursomes), ...keys]) };
}

/** Whether the same players would make fewer or more even foursomes. */
export function isUneven({ draft, draw, live }: Plan): boolean {
  const count = draw.flat().length;
  if (live || fieldProblem(draft, count)) return false;
  return sizesOf(draft.foursomes).sort().join() !== foursomeSizes(draft, count).sort().join();
}

const RATINGS = ['rating', 'slope', 'front', 'back'] as const;

/** A course's author may be a stranger, so an organiser is told how its card differs from the group's last there. */
export function cardChangesText(
  { draft, card, holes }: Plan,
  latestFirst: readonly Round[],
): string | undefined {
  const last = latestFirst.find(
    ({ courseId, teeId }) => courseId === draft.courseId && teeId === draft.teeId,
  );
  if (!card || !last) return undefined;
  const onHoles = (name: string, row: 'par' | 'strokeIndex'): string[] => {
    const changed = holes.filter((hole) => card[row][hole - 1] !== last.card[row][hole - 1]);
    return changed.length > 0 ? [`the ${name} of ${holesText(changed)}`] : [];
  };
  const isRerated = RATINGS.some((figure) => !isSame(card[figure], last.card[figure]));
  const changes = [
    ...onHoles('par', 'par'),
    ...onHoles('stroke index', 'strokeIndex'),
    ...(isRerated ? ['the rating or slope'] : []),
  ];
  return changes.length > 0 ? `The card has changed since ${last.name}: ${changes.join('; ')}.` : undefined;
}
