import { type Cell, PICKED_UP, type Value } from '@/contract/cells';
import { linkedFoursomeId, linkHeldBy } from '@/contract/links';
import { nameIn, playersOf } from '@/contract/players';
import type { Entry } from '@/contract/records';
import type { HoleMark } from '@/golf/formats/format';
import { ordinal } from '@/golf/notation';
import type { RoundData } from '../roundData';

type People = Pick<RoundData, 'round' | 'group' | 'profileId'>;

export const MARK_WORDS: Record<HoleMark, string | null> = {
  holed: null,
  pickedUp: 'picked up',
  missing: 'filled in',
};

function playerName({ round }: People, playerKey: string): string {
  return nameIn(round, playerKey) ?? 'A former player';
}

export function authorName(
  { round, group, profileId }: People,
  { enteredBy }: Pick<Entry, 'enteredBy'>,
): string {
  const linkedId = linkedFoursomeId(round, enteredBy);
  if (linkedId) {
    const number = round.foursomes.findIndex(({ id }) => id === linkedId) + 1;
    return number > 0 ? `Foursome ${number}'s link` : 'A scoring link';
  }
  if (enteredBy === profileId) return 'You';
  const author =
    playersOf(round).find((ref) => ref.profileId === enteredBy) ??
    group?.players.find(({ playerKey }) => playerKey === enteredBy);
  return author?.name ?? (linkHeldBy(profileId) ? 'An admin' : 'A former member');
}

/** "Ben's 7th". */
export function cellName(people: People, cell: Cell): string {
  const hole = ordinal(cell.hole);
  if ('playerKey' in cell) return `${playerName(people, cell.playerKey)}'s ${hole}`;
  if ('foursomeId' in cell) return `the Wolf's pick on the ${hole}`;
  const award = people.round.awards.find(({ id }) => id === cell.awardId)?.name ?? 'award';
  return `${playerName(people, cell.holderKey)}'s ${award} on the ${hole}`;
}

/** "5", "picked up", "Ben", "Lone Wolf" or, of an award, "given". */
export function valueName(people: People, cell: Cell, value: Value): string {
  if ('playerKey' in cell) return String(value === PICKED_UP ? MARK_WORDS.pickedUp : (value ?? 'no score'));
  if ('awardId' in cell) return value ? 'given' : 'not given';
  if (value === undefined) return 'no pick';
  return value === null ? 'Lone Wolf' : playerName(people, String(value));
}
