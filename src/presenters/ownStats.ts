import { playedRounds } from '@/contract/history';
import { isSame } from '@/contract/isSame';
import { seasonEarnings } from '@/contract/season';
import { type PlayedRound, type PlayerStats, playerStats } from '@/golf/stats';
import { type Records, roundList } from '@/services/store/records';

type Known = Pick<Records, 'groups'> & { pastCards: PlayedRound[]; stats: PlayerStats };

const known = new WeakMap<Records['rounds'], Known>();

/** `pastCards` are from groups that the user has left. The answer is kept until one of their records changes. */
export function ownStats(
  { rounds, groups, profile }: Pick<Records, 'rounds' | 'groups' | 'profile'>,
  pastCards: PlayedRound[] = [],
): PlayerStats {
  const last = known.get(rounds);
  if (last?.groups === groups && isSame(last.pastCards, pastCards)) return last.stats;
  const stats = playerStats(
    [...playedRounds(roundList(rounds), profile.id), ...pastCards],
    seasonEarnings(Object.values(groups), roundList(rounds), profile.id),
  );
  known.set(rounds, { groups, pastCards, stats });
  return stats;
}
