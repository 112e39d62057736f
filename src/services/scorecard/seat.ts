import { foursomeOf } from '@/contract/players';
import type { Foursome, PlayerRef } from '@/contract/records';
import type { RoundData } from '../store/roundData';

export const SEAT_NOTE = 'seat';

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
}

/** A player stays with their own foursome; an admin or a spectator can go to any. */
export const canSwitchFoursome = ({ round, isAdmin, me }: RoundData): boolean =>
  round.foursomes.length > 1 && (isAdmin || !me);

export const mayScore = ({ round, isAdmin, me }: RoundData): boolean =>
  isAdmin || (!!me && round.state !== 'completed');

export function seatIn(data: RoundData, choice: SeatChoice | undefined): Seat {
  const { round, me } = data;
  const chosen = canSwitchFoursome(data) && round.foursomes.find(({ id }) => id === choice?.foursomeId);
  const foursome = chosen || (me && foursomeOf(round, me.playerKey)) || round.foursomes[0];
  const players = foursome.playerRefs.filter(({ playerKey }) => !choice?.leftOut?.includes(playerKey));
  return { foursome, canScore: mayScore(data), players: players.length > 0 ? players : foursome.playerRefs };
}
