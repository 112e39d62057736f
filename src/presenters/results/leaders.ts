import { playersOf } from '@/contract/players';
import { rulesOf } from '@/golf/formats';
import { formatPoints, formatToPar } from '@/golf/notation';
import { leaderboardOf, type RoundData } from '@/services/store/roundData';

export interface Leader {
  name: string;
  score: string;
  winner: boolean;
}

const matchOutcome = (points: number): string => (points === 1 ? 'won' : points === 0 ? 'lost' : 'halved');

/** Those who have scored, in rank order. A completed round is read from its stored result, not worked out. */
export function leadersOf(data: RoundData): Leader[] {
  const { round, me } = data;
  const { pointsLabel, showsMatchStatus } = rulesOf(round);
  const names = new Map(playersOf(round).map(({ playerKey, name }) => [playerKey, name]));
  if (me) names.set(me.playerKey, 'You');

  if (round.result) {
    const { rows, winners } = round.result;
    const pointsText = showsMatchStatus ? matchOutcome : formatPoints;
    return rows.map(({ playerKey, net, points }) => ({
      name: names.get(playerKey) ?? '',
      score: pointsLabel ? pointsText(points) : String(net),
      winner: winners.includes(playerKey),
    }));
  }
  return leaderboardOf(data).rows.flatMap(({ playerKey, netToPar, points, matchStatus }) => {
    if (netToPar === null) return [];
    const score = pointsLabel
      ? (showsMatchStatus && matchStatus) || formatPoints(points)
      : formatToPar(netToPar);
    return { name: names.get(playerKey) ?? '', score, winner: false };
  });
}
