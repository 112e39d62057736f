import { rulesOf } from '../formats';
import { netDoubleBogey, parOn } from '../handicap';
import type { Leaderboard, LeaderboardRow } from '../leaderboard';
import { sum, sumOfPoints } from '../numbers';
import { compareRanks, type Place, places } from '../ranking';
import type { TripPlayer, TripRound, TripRules } from './types';

/** One player's figures in one round. */
export interface TripCard {
  gross: number;
  net: number;
  netToPar: number;
  points: number;
  /** The holes played so far, or null once there are no more to play. */
  thru: number | null;
  /** False where it is not among the player's best. */
  counts: boolean;
}

/** Totals are of the cards that count, and null for someone with none. */
export interface TripRow extends TripPlayer, Place {
  gross: number | null;
  net: number | null;
  netToPar: number | null;
  points: number;
  /** How many rounds they are short of those that count. */
  missed: number;
  /** One for each of the trip's rounds. Null where they have no score of their own. */
  cards: (TripCard | null)[];
}

interface Attendance {
  player: TripPlayer;
  cards: TripRow['cards'];
  /** The rounds that they played, or have still to tee off in. */
  present: Set<Leaderboard>;
}

/** More than any total, so that holes missed come before the score. */
const MISSED_HOLE = 1e6;

/** Someone who has gone home has net double bogeys for the rest, as they will when the round ends. */
function cardOf(row: LeaderboardRow, { holes }: Leaderboard): TripCard | null {
  const { gross, net, netToPar, points, card } = row;
  if (gross === null || net === null || netToPar === null) return null;
  const unplayed = holes.filter((hole) => row.holeStrokes[hole - 1] === null);
  const forfeited = row.out ? unplayed : [];
  return {
    gross: gross + sum(forfeited.map((hole) => netDoubleBogey(row.playingHandicap, card, hole))),
    net: net + sum(forfeited.map((hole) => parOn(card, hole) + 2)),
    netToPar: netToPar + 2 * forfeited.length,
    points,
    thru: unplayed.length > forfeited.length ? row.thru : null,
    counts: false,
  };
}

function bestCards(cards: TripCard[], { standing, bestOf }: TripRules): TripCard[] {
  const isOpen = ({ thru }: TripCard): number => Number(thru !== null);
  // Level par after one hole must not displace a whole round.
  const byNet = (a: TripCard, b: TripCard): number => isOpen(a) - isOpen(b) || a.netToPar - b.netToPar;
  return cards.sort(standing === 'net' ? byNet : (a, b) => b.points - a.points).slice(0, bestOf ?? undefined);
}

/** Everyone's totals, in rank order. Rounds of one ball a team give nobody a card. */
export function tripRows(rules: TripRules, rounds: readonly TripRound[]): TripRow[] {
  const everyone = new Map<string, Attendance>();
  const begun: Leaderboard[] = [];
  rounds.forEach(({ round, boardOf, players }, nth) => {
    for (const player of players.values()) {
      const known = everyone.get(player.playerKey) ?? { cards: rounds.map(() => null), present: new Set() };
      everyone.set(player.playerKey, { ...known, player });
    }
    if (rulesOf(round).teamWeights) return;
    const board = boardOf();
    if (board.rows.every(({ gross }) => gross === null)) return;
    begun.push(board);
    for (const row of board.rows) {
      const { cards, present } = everyone.get(players.get(row.playerKey)!.playerKey)!;
      cards[nth] ??= cardOf(row, board);
      if (cards[nth] || (round.state !== 'completed' && !row.out)) present.add(board);
    }
  });

  const needed = Math.min(rules.bestOf ?? Infinity, begun.length);
  const shortestFirst = begun.sort((a, b) => a.holes.length - b.holes.length);
  const totals = [...everyone.values()].map(({ player, cards, present }) => {
    const best = bestCards(
      cards.filter((card) => card !== null),
      rules,
    );
    for (const card of best) card.counts = true;
    const total = (figure: 'gross' | 'net' | 'netToPar'): number | null =>
      best.length > 0 ? sum(best.map((card) => card[figure])) : null;
    const missed = Math.max(0, needed - present.size);
    const absences = shortestFirst.filter((board) => !present.has(board)).slice(0, missed);
    const [netToPar, points] = [total('netToPar'), sumOfPoints(best.map((card) => card.points))];
    const behind = MISSED_HOLE * sum(absences.map(({ holes }) => holes.length));
    return {
      row: { ...player, gross: total('gross'), net: total('net'), netToPar, points, missed, cards },
      figure: netToPar === null ? null : rules.standing === 'net' ? behind + netToPar : 0 - points,
    };
  });
  const placed = places(totals.map(({ figure }) => figure));
  return totals
    .map(({ row }, nth) => ({ ...row, ...placed[nth] }))
    .sort((a, b) => compareRanks(a.rank, b.rank));
}
