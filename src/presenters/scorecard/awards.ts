import { valueIn } from '@/contract/cells';
import { playersOf } from '@/contract/players';
import type { Foursome, PlayerRef, Round } from '@/contract/records';
import { awardsWon, isOfferedOn } from '@/golf/awards';
import type { Award, Scores } from '@/golf/types';
import type { CellValue } from '@/services/store/scoring';

export interface AwardOnHole {
  award: Award;
  hole: number;
  /** From the whole field. */
  holders: PlayerRef[];
}

export function awardsOn(round: Round, scores: Scores, hole: number): AwardOnHole[] {
  return round.awards
    .filter((award) => isOfferedOn(award, hole))
    .map((award) => {
      const keys = awardsWon([award], scores, [hole]).map(({ holderKey }) => holderKey);
      return { award, hole, holders: playersOf(round).filter(({ playerKey }) => keys.includes(playerKey)) };
    });
}

/**
 * What a tap on a player's name enters. An award that one can hold is also taken from the rest of the foursome, or
 * taking it back later would hand it to one of them.
 */
export function awardTap(
  { award, hole, holders }: AwardOnHole,
  foursome: Foursome,
  scores: Scores,
  player: PlayerRef,
): CellValue[] {
  const cellOf = ({ playerKey }: PlayerRef) => ({ awardId: award.id, holderKey: playerKey, hole });
  const rivals = foursome.playerRefs.filter(
    (ref) => award.holders === 'one' && ref !== player && valueIn(scores, cellOf(ref)),
  );
  return [
    ...rivals.map((ref) => ({ ...cellOf(ref), given: false })),
    { ...cellOf(player), given: !holders.includes(player) },
  ];
}
