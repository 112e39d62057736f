import { clockText } from '@/components/round/wording';
import { foursomeTeeTime } from '@/golf/draw';
import { formats, type FormatId } from '@/golf/formats';
import { formatIndex, ordinal } from '@/golf/notation';
import { typedNumber } from '@/services/setup/draft';
import type { Plan } from '@/services/setup/plan';
import type { Candidate } from '@/services/setup/roster';
import type { CardWording } from './FoursomeCard';
import type { TileWording } from './SeatTile';

export function indexWording({ indexUsed, hasAccount }: Candidate): string {
  if (indexUsed !== null) return formatIndex(indexUsed);
  return hasAccount ? '–' : 'guest';
}

function markOf(format: FormatId, position: number): TileWording['mark'] {
  const pair = position < 2 ? 'A' : 'B';
  if (formats[format].hasPairs) return { short: pair, spoken: `pair ${pair}` };
  if (!formats[format].usesPicks) return undefined;
  return { short: String(position + 1), spoken: `tees off ${ordinal(position + 1)}` };
}

/** What the marks on the tiles mean, or else how to move a player. */
export function drawHint(format: FormatId): string {
  if (formats[format].hasPairs) return 'Each row is a pair.';
  return formats[format].usesPicks ? 'The Wolf goes in this order.' : 'Drag, or tap two to swap.';
}

export function cardsOf(
  { draft, draw, startHoles, fixed, problems }: Plan,
  profileId: string,
): CardWording[] {
  const interval = problems.interval ? 0 : typedNumber(draft.interval);
  return draw.map((players, nth) => ({
    teeTime: clockText(foursomeTeeTime(draft.teeTime, nth, interval)),
    startHole: startHoles[nth],
    fixed: fixed.foursomeIds.has(draft.foursomes[nth].id),
    tiles: players.map((player, position) => ({
      name: player.profileId === profileId ? 'You' : player.name,
      index: indexWording(player),
      mark: markOf(draft.format, position),
    })),
  }));
}
