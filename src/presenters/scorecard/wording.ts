import type { Cell, valueIn } from '@/contract/cells';
import { playersOf } from '@/contract/players';
import type { Entry } from '@/contract/records';
import { ordinal } from '@/golf/notation';
import type { RoundData } from '@/services/store/roundData';

type People = Pick<RoundData, 'round' | 'group' | 'profileId'>;

function playerName({ round }: People, playerKey: string): string {
  return playersOf(round).find((ref) => ref.playerKey === playerKey)?.name ?? 'A former player';
}

export function authorName({ round, group, profileId }: People, { enteredBy }: Entry): string {
  if (enteredBy === profileId) return 'You';
  const author =
    playersOf(round).find((ref) => ref.profileId === enteredBy) ??
    group?.players.find(({ playerKey }) => playerKey === enteredBy);
  return author?.name ?? 'A former member';
}

/** "Ben's 7th". */
export function cellName(people: People, cell: Cell): string {
  const hole = ordinal(cell.hole);
  return 'playerKey' in cell
    ? `${playerName(people, cell.playerKey)}'s ${hole}`
    : `the Wolf's pick on the ${hole}`;
}

/** "5", "Ben" or "Lone Wolf". */
export function valueName(people: People, cell: Cell, value: ReturnType<typeof valueIn>): string {
  if ('playerKey' in cell) return String(value ?? 'no score');
  if (value === undefined) return 'no pick';
  return value === null ? 'Lone Wolf' : playerName(people, String(value));
}
