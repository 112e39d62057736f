import { LIMITS } from '@/contract/limits';
import { guestName } from '@/contract/schemas/group';
import { fieldProblems } from '@/contract/schemas/parse';
import { foldText } from '@/golf/names';
import { parseIndex } from '@/golf/notation';
import {
  matchPlayers,
  readPlayerList,
  type MatchedList,
  type MatchedPlayer,
  type PlayerList,
} from '@/golf/paste';
import type { Draft, DraftFoursome } from './draft';
import { seatedAs, type Plan } from './plan';
import type { Candidate } from './roster';

/** Someone to put in the round: a known player, or a new name. */
export type Joiner = Pick<MatchedPlayer<Candidate>, 'known' | 'name' | 'index'>;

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
  const whole = { name: text.trim().replace(/\s+/g, ' '), index: null };
  const { players, problems } = readPlayerList(text);
  const endsInIndex = /\d\)?$/.test(whole.name) && !namesake(plan, whole.name);
  if (endsInIndex && problems.length > 0)
    return { nameProblem: problems[0].message.replace(/^Line 1: /, '') };
  const { name, index } = (endsInIndex && players[0]) || whole;
  const known = namesake(plan, name);
  const nameProblem = known ? undefined : fieldProblems(guestName, name)[''];
  return nameProblem ? { nameProblem } : { known, name, index: parsed.index ?? index };
}

/** The changes that seat `joiners` beside those `staying`, starting from the foursomes `from`. */
export function withJoiners(
  plan: Plan,
  from: readonly DraftFoursome[],
  staying: readonly string[],
  joiners: readonly Joiner[],
  newId: () => string,
): Partial<Draft> {
  const newGuests = { ...plan.draft.newGuests };
  const indexes = { ...plan.draft.indexes };
  const keys = joiners.map(({ known, name, index }) => {
    const key = known?.playerKey ?? newId();
    if (!known) newGuests[key] = name;
    if (index !== null) indexes[key] = index;
    return key;
  });
  const playing = [...new Set([...staying, ...keys])];
  return { newGuests, indexes, foursomes: seatedAs(plan, from, playing, plan.draft.format) };
}

/** "Christopher Featherstone" as "Christopher F", or cut short if that is still too long. */
function shortName(name: string): string {
  const [first, ...rest] = name.split(' ');
  const tries = [
    [first, rest.at(-1) ?? ''],
    [first, [...(rest.at(-1) ?? '')][0] ?? ''],
  ];
  const fitting = tries
    .map((words) => words.join(' ').trim())
    .find((each) => [...each].length <= LIMITS.guestName);
  return fitting ?? [...first].slice(0, LIMITS.guestName).join('');
}

export const isTooLong = ({ known, name }: Joiner): boolean => !known && [...name].length > LIMITS.guestName;

/** `shorten` mends the new names that are too long for a guest. */
export function readPasted(text: string, { roster }: Plan, shorten: boolean): MatchedList<Candidate> {
  const match = (list: PlayerList) => matchPlayers(list, [...roster.values()], LIMITS.guestName);
  const read = readPlayerList(text);
  const matched = match(read);
  if (!shorten) return matched;
  const names = matched.players.map((each) => (isTooLong(each) ? shortName(each.name) : each.name));
  // A short form that two players would share is no remedy, so those names keep their message.
  const isShared = (name: string): boolean =>
    names.filter((other) => foldText(other) === foldText(name)).length > 1;
  const players = read.players.map((each, nth) =>
    names[nth] === each.name || isShared(names[nth]) ? each : { ...each, name: names[nth] },
  );
  return match({ ...read, players });
}
