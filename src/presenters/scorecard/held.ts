import { byStamp, cellKey, enteredAt, historyOf, standingEntry, valueIn, valueOf } from '@/contract/cells';
import { refNamed } from '@/contract/players';
import type { Entry, HeldMark } from '@/contract/records';
import { counted, holesText, listed } from '@/golf/words';
import type { RoundData } from '../roundData';
import { authorName, cellName, valueName } from './wording';

/** By hole, and then oldest first, so that accepting them in turn leaves each cell with its latest. */
export function heldEntries({ round, entries }: RoundData): Entry[] {
  if (round.heldIds.length === 0) return [];
  return entries
    .filter(({ id }) => round.heldIds.includes(id))
    .sort((a, b) => a.hole - b.hole || byStamp(a, b));
}

const standingFor = ({ entries }: RoundData, entry: Entry): Entry | undefined =>
  standingEntry(historyOf(entries, entry));

/** Whether the card has a value that was entered later, which accepting this one leaves standing. */
export function isOutdated(data: RoundData, entry: Entry): boolean {
  const standing = standingFor(data, entry);
  return !!standing && byStamp(standing, entry) > 0;
}

export function describeHeld(data: RoundData, entry: Entry): string {
  const what = `${valueName(data, entry, valueOf(entry))} for ${cellName(data, entry)}`;
  const deed =
    enteredAt(entry) <= data.round.endedAt!
      ? `entered ${what} during the round, and it arrived late`
      : `entered ${what} after the round ended`;
  const standing = valueName(data, entry, valueIn(data.scores, entry));
  const filled = standingFor(data, entry)?.filledAt ? ', from “Par for the rest”' : '';
  return `${authorName(data, entry)} ${deed}. The card has ${standing}${isOutdated(data, entry) ? ', entered later' : filled}.`;
}

export function describeAllHeld(data: RoundData, held: Entry[]): string {
  const authors = listed([...new Set(held.map((entry) => authorName(data, entry)))]);
  const holes = holesText([...new Set(held.map(({ hole }) => hole))]);
  const rivals = held.filter((entry) => valueIn(data.scores, entry) !== undefined);
  const replaced = new Set(rivals.filter((entry) => !isOutdated(data, entry)).map(cellKey)).size;
  const harmless =
    rivals.length > 0 ? 'replace nothing: the card’s scores were entered later' : 'only fill empty holes';
  const effect = replaced > 0 ? `would replace ${counted(replaced, 'score')} on the card` : harmless;
  return `${authors} sent ${holes} after the round ended. These ${effect}.`;
}

/** "Cal is out", or "Foursome 2 began on hole 10". */
function markText({ round }: RoundData, mark: HeldMark): string {
  if ('playerKey' in mark)
    return `${refNamed(round, mark.playerKey)?.name ?? 'a player'} is ${mark.out ? 'out' : 'back in'}`;
  const number = round.foursomes.findIndex(({ id }) => id === mark.foursomeId) + 1;
  return `${round.foursomes.length > 1 && number ? `Foursome ${number}` : 'play'} began on hole ${mark.startHole}`;
}

export const describeMark = (data: RoundData, mark: HeldMark): string =>
  `${authorName(data, mark)} sent word, after the round ended, that ${markText(data, mark)}.`;

type Decided = Entry | HeldMark;

/** The user's own held entries that were dismissed, the entries that accept the others, and their settled marks. */
export function decisionsFor({ round, entries, profileId }: RoundData): Decided[] {
  const dismissed = new Set(round.dismissedIds);
  return [
    ...entries.filter(({ id, accepts }) => accepts || dismissed.has(id)),
    ...(round.heldMarks ?? []).filter(({ id }) => !round.heldIds.includes(id)),
  ].filter(({ enteredBy }) => enteredBy === profileId);
}

/** "An admin dismissed your 5 for Ben's 7th." */
export function describeDecisions(data: RoundData, decisions: Decided[]): string {
  const dismissed = new Set(data.round.dismissedIds);
  const entryText = (entry: Entry): string =>
    `your ${valueName(data, entry, valueOf(entry))} for ${cellName(data, entry)}`;
  const deeds = (['accepted', 'dismissed'] as const).flatMap((deed) => {
    const decided = decisions.filter(({ id }) => dismissed.has(id) === (deed === 'dismissed'));
    const entries = decided.filter((each) => 'hole' in each);
    const texts = [
      ...(entries.length > 1 ? [`${entries.length} of your held scores`] : entries.map(entryText)),
      ...decided.flatMap((each) => ('hole' in each ? [] : `your word that ${markText(data, each)}`)),
    ];
    return texts.length > 0 ? `${deed} ${listed(texts)}` : [];
  });
  return `An admin ${deeds.join(', and ')}.`;
}
