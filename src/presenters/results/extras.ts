import { awardsWon } from '@/golf/awards';
import { type Contest, holesOf } from '@/golf/contest';
import type { Leaderboard } from '@/golf/leaderboard';
import { formatMoney } from '@/golf/notation';
import { balancesOf, paymentsFor } from '@/golf/stakes';
import type { Scores } from '@/golf/types';
import { listed } from '@/golf/words';

const namesIn = ({ foursomes }: Contest): Map<string, string> =>
  new Map(foursomes.flatMap(({ playerRefs }) => playerRefs.map(({ playerKey, name }) => [playerKey, name])));

/** Each award that anyone holds, with who and where: "Ana (7 and 12), Ben (3)". */
export function awardLines(
  contest: Contest,
  scores: Scores,
): { id: string; name: string; holders: string }[] {
  const names = namesIn(contest);
  const won = awardsWon(contest.awards, scores, contest.result?.holes ?? holesOf(contest));
  return contest.awards.flatMap((award) => {
    const wins = won.filter((each) => each.award === award && names.has(each.holderKey));
    const holders = [...new Set(wins.map(({ holderKey }) => holderKey))].map((key) => {
      const holes = wins.filter(({ holderKey }) => holderKey === key).map(({ hole }) => hole);
      return `${names.get(key)} (${listed(holes)})`;
    });
    return holders.length > 0 ? { id: award.id, name: award.name, holders: holders.join(', ') } : [];
  });
}

/** Who pays whom, over all of a round's games. */
export function paymentLines(contest: Contest, boards: Leaderboard[]): { who: string; amount: string }[] {
  const names = namesIn(contest);
  return paymentsFor(balancesOf(contest, boards)).map(({ fromKey, toKey, cents }) => ({
    who: `${names.get(fromKey)} pays ${names.get(toKey)}`,
    amount: formatMoney(cents),
  }));
}
