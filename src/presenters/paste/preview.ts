import { foldText } from '@/golf/names';
import { type PastedName, matchPlayers, MAY_BE_TITLE } from '@/golf/paste';
import { listed, quoted } from '@/golf/words';
import type { Candidate } from '../setup/roster';
import { claimName, fittedName, oddities } from './newNames';

/** What the organiser has said about one row. */
export interface Answer {
  ticked?: boolean;
  /** A known player's key, or null for someone new. */
  who?: string | null;
  name?: string;
  index?: number | null;
  /** Mending a name or an index answers whatever the text left in doubt. */
  isCorrected?: boolean;
}

export interface PreviewRow extends PastedName {
  /** Survives changes to the rest of the text. */
  key: string;
  /** As it was pasted or corrected. `name` is who they will be. */
  written: string;
  known: Candidate | null;
  ticked: boolean;
  /** The known players to choose from, where the name alone does not settle it. */
  choices: Candidate[];
  /** Nobody has chosen among them yet. */
  isOpen: boolean;
}

/** An index that moves further than this casts doubt on a match by first name alone. */
const USUAL_MOVE = 3;
const MOST_CHOICES = 6;

function countsOf<Key>(keys: readonly Key[]): Map<Key, number> {
  const counts = new Map<Key, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

function keysOf(entries: readonly PastedName[]): string[] {
  const seen = new Map<string, number>();
  return entries.map(({ name }) => `${name} #${seen.set(name, (seen.get(name) ?? 0) + 1).get(name)}`);
}

/** Who each entry will be, and whether they play. Nobody known is ticked twice, and no two new names are the same. */
export function previewRows(
  pasted: readonly PastedName[],
  roster: Candidate[],
  answers: Record<string, Answer> = {},
): PreviewRow[] {
  const keys = keysOf(pasted);
  const entries = pasted.map((entry, nth) => {
    if (!answers[keys[nth]]) return entry;
    const { name = entry.name, index = entry.index } = answers[keys[nth]];
    return { ...entry, name, index };
  });
  const takenNames = new Set(roster.map(({ name }) => foldText(name)));
  const names = entries.map(({ name }) => (takenNames.has(foldText(name)) ? name : fittedName(name)));
  const matches = matchPlayers(names, roster);
  const timesNamed = countsOf(names.map(foldText));
  const timesMeant = countsOf(matches.flatMap(({ players }) => players));
  const odd = oddities(entries);
  const placed = new Set<Candidate>();
  const chosen = new Set(keys.map((key) => answers[key]?.who));

  return entries.map((entry, nth) => {
    const answer = answers[keys[nth]] ?? {};
    const { kind, players } = matches[nth];
    const move = Math.abs((entry.index ?? NaN) - (players[0]?.indexUsed ?? NaN));
    const isPlainlyShort = kind === 'short' && timesMeant.get(players[0]) === 1 && !(move > USUAL_MOVE);
    const isSure = players.length === 1 && (kind === 'same' || isPlainlyShort);
    const isFree = (player: Candidate) =>
      isSure || player.playerKey === answer.who || !chosen.has(player.playerKey);
    const free = players.filter((player) => !placed.has(player) && isFree(player));
    const choices = isSure ? [] : free.slice(0, MOST_CHOICES);
    const isOpen = !isSure && free.length > 0 && answer.who === undefined && !answer.ticked;
    const known =
      free.find(({ playerKey }) => (answer.who === undefined ? isSure : playerKey === answer.who)) ?? null;

    const choiceNames = choices.map(({ name }) => name);
    const doubt = [
      !answer.isCorrected && !(known && entry.doubt === MAY_BE_TITLE) && entry.doubt,
      timesNamed.get(foldText(names[nth]))! > 1 && 'Listed twice. Tick one, or both if they are two people',
      isOpen && `Is this ${listed(choiceNames, 'or')}?`,
      !known && !answer.isCorrected && odd[nth],
    ].find((reason) => typeof reason === 'string');
    const ticked = answer.ticked ?? !doubt;
    if (ticked && known) placed.add(known);
    const name = known?.name ?? (ticked ? claimName(names[nth], takenNames) : names[nth]);
    const isAsListed = name === entry.name || foldText(name) === foldText(entry.name);
    const note = entry.note ?? (isAsListed ? undefined : `Listed as ${quoted(entry.name)}`);
    return {
      ...entry,
      key: keys[nth],
      written: entry.name,
      name,
      known,
      ticked,
      choices,
      isOpen,
      doubt,
      note,
    };
  });
}

export const isToCheck = ({ offered, warning }: PreviewRow): boolean => offered !== undefined || !!warning;

/** Those that start unticked or with a question come first, so that a long list hides none. */
export function inOrderOfNeed(rows: readonly PreviewRow[], unanswered: readonly PreviewRow[]): PreviewRow[] {
  const needsLook = (nth: number): boolean => !unanswered[nth].ticked || isToCheck(unanswered[nth]);
  return [...rows.filter((_, nth) => needsLook(nth)), ...rows.filter((_, nth) => !needsLook(nth))];
}
