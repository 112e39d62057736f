import { satOutAfterMark } from '@/contract/apply/onCourse';
import type { Foursome, PlayerRef } from '@/contract/records';
import { iso } from '@/contract/stamps';
import { startOfPlay } from '@/contract/startOfPlay';
import type { LocalStore } from './LocalStore';
import { roundIn, scorersScores } from './scoring';
import { scorersEntries } from './view';

/** Now, or just after the stamp that it must beat if this phone's clock is behind. */
export const stampAfter = (store: LocalStore, earlier: string | undefined): string =>
  iso(Math.max(store.now(), earlier ? Date.parse(earlier) + 1 : 0));

/** The holes that they miss are fixed here and now, however much is scored before the server hears. */
export function markOut(store: LocalStore, roundId: string, ref: PlayerRef, out: boolean): void {
  const round = roundIn(store, roundId);
  const satOut = satOutAfterMark(round, scorersScores(store, roundId), ref, out);
  store.submit('markOut', roundId, {
    playerKey: ref.playerKey,
    out,
    satOut,
    updatedAt: stampAfter(store, ref.markedAt),
  });
}

export function setStartHole(
  store: LocalStore,
  roundId: string,
  foursome: Foursome,
  startHole: number,
): void {
  const updatedAt = stampAfter(store, foursome.startSetAt);
  store.submit('setStartHole', roundId, { foursomeId: foursome.id, startHole, updatedAt });
}

/** Moves a foursome's start to where its scores say that it began. Call it before an entry on the hole `entering`. */
export function followStart(store: LocalStore, roundId: string, foursomeId: string, entering?: number): void {
  const round = roundIn(store, roundId);
  const foursome = round.foursomes.find(({ id }) => id === foursomeId);
  if (!foursome || round.result || round.reopenedWith) return;
  const entries = scorersEntries(store.view, roundId);
  const startHole = startOfPlay(round, foursome, entries, entering);
  if (startHole === foursome.startHole) return;
  store.submit('setStartHole', roundId, { foursomeId, startHole, guessed: true });
}

export function finishCard(store: LocalStore, roundId: string): void {
  if (!roundIn(store, roundId).result) store.submit('finishCard', roundId, { deviceId: store.device.id });
}

/** Scores that this phone has not seen may leave no hole that all have finished. The round must still end. */
export function endRound(store: LocalStore, roundId: string, shorten: boolean): void {
  store.submit('endRound', roundId, { shorten, orWhole: true });
}
