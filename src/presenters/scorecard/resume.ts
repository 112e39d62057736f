import { scoresOf } from '@/contract/cells';
import type { Round } from '@/contract/records';
import type { Scores } from '@/golf/types';
import type { LocalStore } from '@/services/store/LocalStore';
import { roundData } from '@/services/store/roundData';
import { scorersEntries } from '@/services/store/view';
import { isBegun, isMidCard, openingHole } from './progress';
import { type Seat, SEAT_KEY, type SeatChoice, seatIn } from './seat';

const OPEN_CARD_KEY = 'openCard';
/** Long enough for a rain delay or a flat battery, and over by the next morning. */
const RECENT_MS = 4 * 60 * 60 * 1000;

interface OpenCard {
  roundId: string;
  at: number;
  /** The hole on show, unless it is the starting one. */
  turnedTo?: { foursomeId: string; hole: number };
}

export function rememberCard(store: LocalStore, roundId: string, seat: Seat, hole: number): void {
  const turnedTo = hole === seat.startHole ? undefined : { foursomeId: seat.foursome.id, hole };
  store.setDeviceValue(OPEN_CARD_KEY, { roundId, at: store.now(), turnedTo } satisfies OpenCard);
}

export function forgetCard(store: LocalStore): void {
  if (store.state.getState().deviceValues[OPEN_CARD_KEY]) store.setDeviceValue(OPEN_CARD_KEY, undefined);
}

function recentCard(store: LocalStore): OpenCard | undefined {
  const card = store.state.getState().deviceValues[OPEN_CARD_KEY] as OpenCard | undefined;
  return card && store.now() - card.at < RECENT_MS ? card : undefined;
}

/** Until a score shows where play is, only the hole that the user turned to does. */
export function holeToResume(store: LocalStore, round: Round, seat: Seat, scores: Scores): number {
  const { roundId, turnedTo } = recentCard(store) ?? {};
  const isThisCard = roundId === round.id && turnedTo?.foursomeId === seat.foursome.id;
  return isThisCard && !isBegun(seat, scores) ? turnedTo.hole : openingHole(round, seat, scores);
}

/** The round whose card the user was in the middle of when the app closed. */
export function roundToResume(store: LocalStore): string | undefined {
  const { view, deviceValues } = store.state.getState();
  const card = recentCard(store);
  const data = card && roundData(view, card.roundId);
  if (!data) return undefined;
  const choice = deviceValues[SEAT_KEY] as SeatChoice | undefined;
  const scores = scoresOf(data.round, scorersEntries(view, card.roundId));
  const seat = seatIn(data, choice?.roundId === card.roundId ? choice : undefined);
  return seat.canScore && isMidCard(data.round, seat, scores) ? card.roundId : undefined;
}
