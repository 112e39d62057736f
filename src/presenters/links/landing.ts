import { linkHeldBy, type LinkTarget } from '@/contract/links';
import type { Round } from '@/contract/records';
import type { Routes } from '@/contract/screens';
import { tripIn } from '@/contract/trips';
import type { Records } from '@/services/store/records';
import { agendaOf } from '../agenda/agenda';

/** The least that passes for a television or a tablet. A phone on its side is wide, but not this tall. */
const BIG_SCREEN = { width: 900, height: 500 };

/** The screen on which a link opens. */
export function linkLanding(
  link: LinkTarget,
  { rounds, groups }: Records,
  { width, height }: typeof BIG_SCREEN,
): { name: keyof Routes; params?: Routes['Round'] } {
  if (Object.values(groups).some((group) => tripIn(group, link.targetId)))
    return { name: 'Trip', params: { id: link.targetId } };
  const { live, upcoming, played } = agendaOf(Object.values(rounds));
  const round: Round | undefined = live[0] ?? played[0] ?? upcoming[0];
  if (!round) return { name: 'Home' };
  const params = { id: round.id };
  if (link.foursomeId) return { name: round.result ? 'Recap' : 'Score', params };
  return {
    name: width >= BIG_SCREEN.width && height >= BIG_SCREEN.height ? 'Clubhouse' : 'Leaderboard',
    params,
  };
}

export const linkRoute = (holderId: string): 'ScoringLink' | 'WatchLink' =>
  linkHeldBy(holderId)?.foursomeId ? 'ScoringLink' : 'WatchLink';
