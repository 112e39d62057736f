import { scoresOf } from '@/contract/cells';
import type { LocalStore } from '../store/LocalStore';
import { roundData } from '../store/roundData';
import { scorersEntries } from '../store/view';
import { isMidCard } from './progress';
import { SEAT_NOTE, type SeatChoice, seatIn } from './seat';

const NOTE = 'openCard';
/** Long enough for a rain delay or a flat battery, and over by the next morning. */
const RECENT_MS = 4 * 60 * 60 * 1000;

interface OpenCard {
  roundId: string;
  at: number;
}

export function rememberCard(store: LocalStore, roundId: string): void {
  store.setNote(NOTE, { roundId, at: store.now() } satisfies OpenCard);
}

export function forgetCard(store: LocalStore): void {
  if (store.state.getState().notes[NOTE]) store.setNote(NOTE, undefined);
}

/** The round whose card the user was in the middle of when the app closed. */
export function roundToResume(store: LocalStore): string | undefined {
  const { view, notes } = store.state.getState();
  const card = notes[NOTE] as OpenCard | undefined;
  const data = card && store.now() - card.at < RECENT_MS && roundData(view, card.roundId);
  if (!data) return undefined;
  const choice = notes[SEAT_NOTE] as SeatChoice | undefined;
  const scores = scoresOf(data.round, scorersEntries(view, card.roundId));
  const seat = seatIn(data, choice?.roundId === card.roundId ? choice : undefined);
  return seat.canScore && isMidCard(data.round, seat, scores) ? card.roundId : undefined;
}
