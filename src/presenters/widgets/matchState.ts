import { ownRef } from '@/contract/players';
import type { MatchState } from '@/services/device/widgetContent';
import type { View } from '@/services/store/view';
import { agendaOf, lapsesAt } from '../agenda/agenda';
import { leaderboardOf, roundData } from '../roundData';

/** How the round that the user is playing stands for them, or null if they are not playing one. */
export function matchState(view: View, now: number): MatchState | null {
  const inPlay = Object.values(view.rounds).filter(
    (round) =>
      round.state === 'live' && !round.void && lapsesAt(round) > now && ownRef(round, view.profile.id),
  );
  const [round] = agendaOf(inPlay).live;
  if (!round) return null;
  const data = roundData(view, round.id)!;
  const { rows, skins, rules } = leaderboardOf(data);
  const row = rows.find(({ playerKey }) => playerKey === data.me!.playerKey)!;
  return {
    title: round.name,
    status: rules.status(row, skins),
    detail: row.thru > 0 ? `${rules.name} · thru ${row.thru}` : rules.name,
    path: `/round/${round.id}/score`,
  };
}
