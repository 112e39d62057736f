import { byStamp, cellHistories, cellKey, scoresOf, standingEntry, valueIn, valueOf } from '@/contract/cells';
import { isSame } from '@/contract/isSame';
import { ENTRIES_SENT_FOR_MS } from '@/contract/limits';
import { resultOf } from '@/golf/scoreGame';

/** Jest's own comparison would take much of a history's time, so it only explains a difference. */
export function expectSame(found, wanted) {
  if (!isSame(found, wanted)) expect(found).toEqual(wanted);
}

/** Play may overtake these two. Nothing else that a phone took may be refused. */
export const MAY_BE_REFUSED = ['startRound', 'revertRound'];

const inIdOrder = (entries) => entries.toSorted((a, b) => (a.id < b.id ? -1 : 1));

export async function expectPhonesToMatch(fleet, round, entries) {
  for (const phone of fleet) {
    // What is on its disk counts, not what is in its memory.
    await phone.restart();
    const stuck = phone.queue.filter(
      ({ refusal, command }) => !refusal || !MAY_BE_REFUSED.includes(command.type),
    );
    expectSame(stuck, []);
    expectSame(phone.round(round).round, round);
    const { entries: kept } = phone.round(round);
    // A phone lets go of the entries of a round that has long been over, and then holds only those that came since.
    const wasLongOver = Date.parse(round.endedAt) + ENTRIES_SENT_FOR_MS <= phone.store.now();
    if (kept.length > 0)
      expectSame(inIdOrder(kept), inIdOrder(wasLongOver ? entries.slice(-kept.length) : entries));
  }
}

/** The stored result is that of the entries which stand. */
export function expectTrueResult(round, entries) {
  const { scores } = round.result;
  for (const history of cellHistories(entries).values()) {
    const standing = standingEntry(history);
    expectSame(
      { history, value: valueIn(scores, history[0]) },
      { history, value: standing && valueOf(standing) },
    );
  }
  expectSame(round.result, resultOf(round, scores));
}

export function expectEveryEntryAccountedFor(made, round, entries) {
  const scores = scoresOf(round, entries);
  for (const { item, corrected } of made) {
    const cell = cellHistories(entries).get(cellKey(item)) ?? [];
    const copies = cell.filter(({ id }) => id === item.id);
    expectSame({ item, copies: copies.length }, { item, copies: 1 });

    const [entry] = copies;
    expectSame(valueOf(entry), valueOf(item));
    const isAccountedFor =
      valueIn(scores, entry) === valueOf(entry) ||
      cell.some((other) => byStamp(other, entry) > 0) ||
      round.dismissedIds.includes(entry.id);
    expectSame({ lost: isAccountedFor ? null : { entry, cell } }, { lost: null });

    // Between two entries of one value, it does not matter which stands.
    const beaten = cell.find((other) => other.id === corrected?.id && valueOf(other) !== valueOf(entry));
    const failedCorrection = beaten && byStamp(entry, beaten) < 0 ? { entry, cell } : null;
    expectSame({ failedCorrection }, { failedCorrection: null });
  }
}
