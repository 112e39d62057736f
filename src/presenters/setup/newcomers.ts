import { guestName } from '@/contract/schemas/group';
import { fieldProblems } from '@/contract/schemas/parse';
import { foldText } from '@/golf/names';
import { parseIndex } from '@/golf/notation';
import { type PastedName, readEntry } from '@/golf/paste';
import { listedFoursomes } from '../paste/foursomes';
import { changedPlayer, type Draft, type DraftFoursome } from './draft';
import { evenedUp, foursomesFor, type Plan } from './plan';
import type { Candidate } from './roster';
import { keysIn } from './foursomes';

/** Someone to put in the round: a known player, or a new name. */
export interface Joiner extends Pick<
  PastedName,
  'name' | 'index' | 'foursome' | 'startHole' | 'courseHandicap'
> {
  known: Candidate | null;
  teeId?: string;
}

export function namesake({ roster }: Plan, name: string): Candidate | null {
  const folded = foldText(name);
  return [...roster.values()].find((player) => foldText(player.name) === folded) ?? null;
}

/** Reads a name, which may have its index after it or in a field of its own. */
export function readTyped(
  plan: Plan,
  text: string,
  indexText: string,
): Joiner | { nameProblem: string } | { indexProblem: string } {
  const parsed = parseIndex(indexText);
  if ('problem' in parsed) return { indexProblem: parsed.problem };
  const whole: PastedName = { name: text.trim().replace(/\s+/g, ' '), index: null };
  const read = /\d\)?$/.test(whole.name) && !namesake(plan, whole.name) ? readEntry(text) : whole;
  const { name, index, doubt, offered } = read.name ? read : whole;
  if (doubt || offered !== undefined) {
    return { nameProblem: 'Type only the name here, and any index below. It runs from +10.0 to 54.0.' };
  }
  const known = namesake(plan, name);
  const nameProblem = known ? undefined : fieldProblems(guestName, name)[''];
  return nameProblem ? { nameProblem } : { known, name, index: parsed.index ?? index };
}

/**
 * The changes that place `joiners` beside those `staying`, starting from the foursomes `from`. Joiners who come in
 * foursomes keep them, unless the round is under way. `evensUp` lets the rest be moved into even foursomes.
 */
export function withJoiners(
  plan: Plan,
  from: readonly DraftFoursome[],
  staying: readonly string[],
  joiners: readonly Joiner[],
  newId: () => string,
  evensUp = false,
): Partial<Draft> {
  const newGuests = { ...plan.draft.newGuests };
  const players = { ...plan.draft.players };
  const keyed = joiners.map((joiner) => {
    const playerKey = joiner.known?.playerKey ?? newId();
    if (!joiner.known) newGuests[playerKey] = joiner.name;
    const { index, courseHandicap, teeId } = joiner;
    const given = {
      ...(index !== null && { indexUsed: index }),
      ...(courseHandicap !== undefined && { courseHandicap, holeCount: undefined }),
      ...(teeId && { teeId }),
    };
    if (Object.keys(given).length > 0) players[playerKey] = changedPlayer(players[playerKey], given);
    return { ...joiner, playerKey };
  });
  const drawn = listedFoursomes(plan.live ? [] : keyed).map((four) => ({
    startHole: four[0].startHole,
    playerKeys: four.map(({ playerKey }) => playerKey),
  }));
  const rest = new Set([...staying, ...keyed.map(({ playerKey }) => playerKey)]);
  for (const key of keysIn(drawn)) rest.delete(key);
  const others = foursomesFor(plan, from, [...rest]);
  // A start from the 1st and the 10th is no shotgun.
  const isShotgun = new Set(drawn.flatMap(({ startHole }) => startHole ?? [])).size > 2;
  return {
    newGuests,
    players,
    foursomes: [...drawn, ...(evensUp ? evenedUp(plan, others) : others)],
    ...(isShotgun && { shotgun: true, teeIntervalMinutes: 0 }),
  };
}
