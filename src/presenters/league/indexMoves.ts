import { countingRounds } from '@/contract/groupRounds';
import { personKey, playersOf } from '@/contract/players';
import type { Group, PlayerRef, Round } from '@/contract/records';
import type { HandicapRules } from '@/golf/league/groupIndex';
import { formatIndex } from '@/golf/notation';
import { counted } from '@/golf/words';

export const handicapRulesText = ({ best, of, minRounds }: HandicapRules): string =>
  `The best ${best} of each player’s last ${counted(of, 'card')}, once they have played ${minRounds}`;

const playsOffGroupIndex = ({ groupIndex, indexUsed, courseHandicap = null }: PlayerRef): boolean =>
  groupIndex === indexUsed && courseHandicap === null;

function moveText(index: number, was: number | null): string {
  if (was === null) return 'New group index';
  if (was === index) return 'Group index, unchanged';
  return `Group index, ${index < was ? 'down' : 'up'} from ${formatIndex(was)}`;
}

/** By player key: how each of the group's indexes in an unfinished round has moved since that player last played. */
export function indexMoves(
  round: Round,
  group: Group | undefined,
  rounds: readonly Round[],
): Map<string, string> {
  if (!group?.handicaps || round.result) return new Map();
  const players = playersOf(round).filter(playsOffGroupIndex);
  const moves = new Map(players.map((ref) => [ref.playerKey, moveText(ref.groupIndex!, null)]));
  const waiting = new Map(players.map((ref) => [personKey(ref), ref]));
  for (const earlier of countingRounds(group, rounds).reverse()) {
    if (waiting.size === 0) break;
    for (const then of playersOf(earlier)) {
      const ref = waiting.get(personKey(then));
      if (ref) moves.set(ref.playerKey, moveText(ref.groupIndex!, then.indexUsed));
      waiting.delete(personKey(then));
    }
  }
  return moves;
}

/** Those whose group index has changed since they were listed. A figure that was set for this round is left alone. */
export function outdatedIndexes(
  round: Round,
  indexes: Map<string, number>,
): { player: PlayerRef; index: number }[] {
  return playersOf(round).flatMap((player) => {
    const index = indexes.get(personKey(player));
    const follows = player.groupIndex === undefined || playsOffGroupIndex(player);
    return follows && !player.out && index !== undefined && index !== player.indexUsed
      ? { player, index }
      : [];
  });
}
