import type { Award, AwardGiven, Scores } from './types';

export interface AwardWon {
  award: Award;
  hole: number;
  holderKey: string;
}

export const isOfferedOn = ({ holes }: Pick<Award, 'holes'>, hole: number): boolean =>
  holes.length === 0 || holes.includes(hole);

const latestFirst = (a: AwardGiven, b: AwardGiven): number =>
  a.updatedAt + a.holderKey < b.updatedAt + b.holderKey ? 1 : -1;

/** Who holds what, by award and then by hole. */
export function awardsWon(awards: readonly Award[], scores: Scores, holes: readonly number[]): AwardWon[] {
  const given = Object.values(scores.awards ?? {}).sort(latestFirst);
  return awards.flatMap((award) => {
    const ofAward = given.filter(({ awardId }) => awardId === award.id);
    return holes
      .filter((hole) => isOfferedOn(award, hole))
      .flatMap((hole) =>
        ofAward.filter((each) => each.hole === hole).slice(0, award.holders === 'one' ? 1 : undefined),
      )
      .map(({ hole, holderKey }) => ({ award, hole, holderKey }));
  });
}
