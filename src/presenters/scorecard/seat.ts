import { cellHistories, cellKey, enteredAt, valueIn } from '@/contract/cells';
import { foursomeOf } from '@/contract/players';
import type { Foursome, PlayerRef } from '@/contract/records';
import { holesOf } from '@/golf/contest';
import { likelyStart, playingOrder } from '@/golf/order';
import type { RoundData } from '@/services/store/roundData';

export const SEAT_KEY = 'seat';

/** What the user chose on the scorecard of the round that they scored last. */
export interface SeatChoice {
  roundId: string;
  foursomeId?: string;
  /** Those left to another phone. Whoever joins the foursome later is scored by default. */
  leftOut?: string[];
  /** Scores are kept on the phone while a handicap is unconfirmed. */
  keeping?: boolean;
}

export interface Seat {
  foursome: Foursome;
  /** Whether the user may change this foursome's scores. */
  canScore: boolean;
  /** The players whom this phone scores. */
  players: PlayerRef[];
  /** Those left to another phone, in this foursome or any other. */
  leftOut: string[];
  /** Where play really began, which need not be where it was planned to. */
  startHole: number;
}

/** A player stays with their own foursome; an admin or a spectator can go to any. */
export const canSwitchFoursome = ({ round, isAdmin, me }: RoundData): boolean =>
  round.foursomes.length > 1 && (isAdmin || !me);

export const mayScore = ({ round, isAdmin, me }: RoundData): boolean =>
  isAdmin || (!!me && round.state !== 'completed');

function startOf({ round, entries, scores }: RoundData, { playerRefs, startHole }: Foursome): number {
  const histories = cellHistories(entries);
  const firsts = playingOrder(holesOf(round), startHole)
    .flatMap((hole) => playerRefs.map(({ playerKey }) => ({ playerKey, hole })))
    .flatMap((cell) => (valueIn(scores, cell) && histories.get(cellKey(cell))?.[0]) || [])
    .sort((a, b) => Date.parse(enteredAt(a)) - Date.parse(enteredAt(b)));
  return likelyStart(round.card.holes, startHole, [...new Set(firsts.map(({ hole }) => hole))]);
}

export function seatIn(data: RoundData, choice: SeatChoice | undefined): Seat {
  const { round, me } = data;
  const chosen = canSwitchFoursome(data) && round.foursomes.find(({ id }) => id === choice?.foursomeId);
  const foursome = chosen || (me && foursomeOf(round, me.playerKey)) || round.foursomes[0];
  const { leftOut = [] } = choice ?? {};
  const players = foursome.playerRefs.filter(({ playerKey }) => !leftOut.includes(playerKey));
  return {
    foursome,
    canScore: mayScore(data),
    ...(players.length > 0 ? { players, leftOut } : { players: foursome.playerRefs, leftOut: [] }),
    startHole: startOf(data, foursome),
  };
}
