import { clockText } from '@/components/round/wording';
import type { Round } from '@/contract/records';
import { foursomeTeeTime } from '@/golf/draw';
import { formats, type GameChoice, rulesOf } from '@/golf/formats';
import { formatIndex, ordinal } from '@/golf/notation';
import { counted } from '@/golf/words';
import type { Draft } from '@/presenters/setup/draft';
import type { Plan } from '@/presenters/setup/plan';
import type { Candidate } from '@/presenters/setup/roster';
import type { CardWording } from './FoursomeCard';
import type { TileWording } from './PlayerTile';

export const titleOf = ({ name }: Draft): string => name.trim() || 'No name yet';

/** The title and subtitle of the row that says what is played. */
export function gameWording({
  format,
  allowancePct,
  houseRules,
}: Pick<Round, 'format' | 'allowancePct' | 'houseRules'>): { title: string; subtitle: string } {
  const { name, summary } = formats[format];
  return {
    title: `${name} · ${allowancePct}% handicap`,
    subtitle:
      rulesOf({ format }).usesHouseRules && houseRules
        ? `${counted(houseRules.holeWinPts, 'point')} for a hole, ${houseRules.birdiePts} for a net birdie`
        : summary,
  };
}

export function indexWording({ indexUsed, hasAccount }: Candidate, none = '–'): string {
  if (indexUsed !== null) return formatIndex(indexUsed);
  return hasAccount ? none : 'guest';
}

function markOf(game: GameChoice, position: number): TileWording['mark'] {
  const pair = position < 2 ? 'A' : 'B';
  if (rulesOf(game).teams === 'pairs') return { short: pair, spoken: `pair ${pair}` };
  if (!rulesOf(game).usesPicks) return undefined;
  return { short: String(position + 1), spoken: `tees off ${ordinal(position + 1)}` };
}

/** What the marks on the tiles mean, or else how to move a player. */
export function drawHint(game: GameChoice): string {
  if (rulesOf(game).teams === 'pairs') return 'Each row is a pair.';
  return rulesOf(game).usesPicks ? 'The Wolf goes in this order.' : 'Drag, or tap two to swap.';
}

export function cardsOf({ draft, draw, startHoles, problems }: Plan, profileId: string): CardWording[] {
  const interval = problems.teeIntervalMinutes ? 0 : draft.teeIntervalMinutes;
  return draw.map((players, nth) => ({
    teeTime: clockText(foursomeTeeTime(draft.teeTime, nth, interval)),
    startHole: startHoles[nth],
    tiles: players.map((player, position) => ({
      name: player.profileId === profileId ? 'You' : player.name,
      index: indexWording(player),
      spokenIndex: indexWording(player, 'no index'),
      mark: markOf(draft, position),
    })),
  }));
}
