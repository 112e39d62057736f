import { type Cell, cellKey, historyOf, scoresOf, strokesIn, valueIn } from '@/contract/cells';
import type { Entry, Round } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import type { EntryItem } from '@/contract/schemas/entries';
import { type Author, stampToCorrect, stampToFill } from '@/contract/stamps';
import { ballsIn } from '@/golf/balls';
import { teesOf } from '@/golf/contest';
import { MAX_STROKES, type Scores } from '@/golf/types';
import { entryCommand } from './changes';
import type { LocalStore } from './LocalStore';
import { scorersEntries } from './view';

export type CellValue =
  | { playerKey: string; hole: number; strokes: number | null; pickedUp?: true }
  | { foursomeId: string; hole: number; partnerKey: string | null }
  | { awardId: string; holderKey: string; hole: number; given: boolean };

export function roundIn(store: LocalStore, roundId: string): Round {
  const round = store.view.rounds[roundId];
  if (!round) throw new Refusal('not_found', 'That round was deleted.');
  return round;
}

/** With those kept on the phone while scoring is blocked. */
export const scorersScores = (store: LocalStore, roundId: string): Scores =>
  scoresOf(roundIn(store, roundId), scorersEntries(store.view, roundId));

function scorersHistory(store: LocalStore, roundId: string, cell: Cell): Entry[] {
  return historyOf(scorersEntries(store.view, roundId), cell);
}

export const authorOf = ({ view, device }: LocalStore): Author => ({
  enteredBy: view.profile.id,
  deviceId: device.id,
});

function submit(store: LocalStore, round: Round, items: EntryItem[]): void {
  if (items.length === 0) return;
  store.submitEntries(items.map((item) => entryCommand(round.id, [item])));
}

/** Records, corrects or clears a score, makes a Wolf pick or gives an award. Throws a `Refusal` if it is not allowed. */
export function enter(store: LocalStore, roundId: string, ...values: CellValue[]): void {
  const now = store.now();
  const items = values.map((value) => ({
    ...value,
    id: store.device.newId(),
    updatedAt: stampToCorrect(scorersHistory(store, roundId, value), authorOf(store), now),
  }));
  submit(store, roundIn(store, roundId), items);
}

/** Adds or removes a stroke, starting from the ball's own par. It reads the store, so that fast taps all count. */
export function stepScore(
  store: LocalStore,
  roundId: string,
  cell: { playerKey: string; hole: number },
  step: 1 | -1,
): void {
  const round = roundIn(store, roundId);
  const par = (): number => {
    const ball = ballsIn(round).find(({ playerKey }) => playerKey === cell.playerKey);
    return teesOf(round, ball ?? {}).card.par[cell.hole - 1];
  };
  const strokes = (strokesIn(scorersScores(store, roundId), cell) ?? par()) + step;
  if (strokes >= 1 && strokes <= MAX_STROKES) enter(store, roundId, { ...cell, strokes });
}

/** Each is stamped now, like a score. Stamped on arrival, it would beat the corrections made since. */
export function acceptHeld(store: LocalStore, roundId: string, held: Entry[]): void {
  const accepted = new Map<string, Entry>();
  const reviews = held.map((entry) => {
    const history = scorersHistory(store, roundId, entry).concat(accepted.get(cellKey(entry)) ?? []);
    const updatedAt = stampToCorrect(history, authorOf(store), store.now());
    accepted.set(cellKey(entry), { ...entry, updatedAt });
    return { entryId: entry.id, acceptAs: store.device.newId(), updatedAt };
  });
  store.submit('reviewManyHeld', roundId, { reviews });
}

/** "Par for the rest": their own par for those of these balls that have no score on the hole. */
export function fillPars(store: LocalStore, roundId: string, playerKeys: string[], hole: number): void {
  const round = roundIn(store, roundId);
  const scores = scorersScores(store, roundId);
  const empty = ballsIn(round).filter(
    ({ playerKey }) => playerKeys.includes(playerKey) && !valueIn(scores, { playerKey, hole }),
  );
  const items = empty.map(({ playerKey, teeId }) => ({
    playerKey,
    hole,
    id: store.device.newId(),
    strokes: teesOf(round, { teeId }).card.par[hole - 1],
    updatedAt: stampToFill(scorersHistory(store, roundId, { playerKey, hole })),
    filledAt: new Date(store.now()).toISOString(),
  }));
  submit(store, round, items);
}
