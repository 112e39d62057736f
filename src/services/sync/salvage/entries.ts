import { scorableKeys } from '@/contract/access';
import { cellKey, scoresOf, valueIn, valueOf } from '@/contract/cells';
import type { Entry, Round } from '@/contract/records';
import type { EntryItem } from '@/contract/schemas/entries';
import { NO_ENTRIES } from '../../store/records';
import { groupAfterwards, type Loss } from './loss';

function itemFrom({ roundId, enteredBy, deviceId, claimedAt, setAside, ...item }: Entry): EntryItem {
  return item;
}

/** A past round's entries are no longer on the phone, but its final cards are. */
function itemsFromResult({ result, endedAt }: Round, newId: () => string): EntryItem[] {
  if (!result || !endedAt) return [];
  const scores = Object.entries(result.scores.strokes).flatMap(([playerKey, card]) =>
    card.flatMap((strokes, position) => (strokes ? { playerKey, hole: position + 1, strokes } : [])),
  );
  const picks = Object.entries(result.scores.picks).flatMap(([foursomeId, byHole]) =>
    Object.entries(byHole).map(([hole, partnerKey]) => ({ foursomeId, hole: Number(hole), partnerKey })),
  );
  return [...scores, ...picks].map((value) => ({ ...value, id: newId(), updatedAt: endedAt }));
}

/** The scores and Wolf picks of a round that the server lacks and this user may send. */
export function lostItems(loss: Loss, round: Round, admin: boolean): EntryItem[] {
  const { old, fresh, newId } = loss;
  const me = old.profile.id;
  const kept: Round | undefined = fresh.rounds[round.id];
  const keptEntries = fresh.entries[round.id] ?? NO_ENTRIES;
  const keptIds = new Set(keptEntries.map(({ id }) => id));
  const keptScores = scoresOf(kept ?? { ...round, result: null }, keptEntries);
  // Whatever a player sends to a completed round is held in their name, so they send only their own.
  const ownOnly = !admin && kept?.state === 'completed';

  const entries = (old.entries[round.id] ?? NO_ENTRIES).filter((entry) =>
    entry.enteredBy === me
      ? !entry.setAside || round.heldIds.includes(entry.id)
      : !entry.setAside && !ownOnly,
  );
  // A correction brings a past round its one entry, and not the rest of its card.
  const logged = new Set(entries.filter(({ setAside }) => !setAside).map(cellKey));
  const unlogged = (ownOnly ? [] : itemsFromResult(round, newId)).filter(
    (item) => !logged.has(cellKey(item)) && valueIn(keptScores, item) !== valueOf(item),
  );

  const scorable = scorableKeys(round, groupAfterwards(loss, round.groupId), me);
  const firstKeyOf = (foursomeId: string): string =>
    round.foursomes.find(({ id }) => id === foursomeId)?.playerRefs[0].playerKey ?? '';
  return [...entries.filter(({ id }) => !keptIds.has(id)).map(itemFrom), ...unlogged].filter((item) =>
    scorable.has('playerKey' in item ? item.playerKey : firstKeyOf(item.foursomeId)),
  );
}
