import { isRoundAdmin, scorableKeys } from '@/contract/access';
import { cellKey, valueIn } from '@/contract/cells';
import { type Command, parseCommand } from '@/contract/commands';
import { isSame } from '@/contract/isSame';
import { LIMITS } from '@/contract/limits';
import { playersOf, withRefs } from '@/contract/players';
import type { Entry, Round } from '@/contract/records';
import type { EntryItem } from '@/contract/schemas/entries';
import { type Change, entryCommand } from '../store/changes';
import { NO_ENTRIES, type Records } from '../store/records';

// A phone can hold scores with no receipt: those that release 1.0 stored, and others' in a large field. They are
// sent as new, with whatever must be added for them to land. Nothing that the server has is edited.

/** A phone's records beside those of a restored server that has had its receipts. */
interface Loss {
  old: Records;
  fresh: Records;
  /** The groups, and the user's own id, in which this phone saw changes that the server lost. */
  lostIds: string[];
  deletedIds: string[];
  newId: () => string;
}

type Leftover = Pick<Change, 'command' | 'refusal'>;

const WAS_HELD = { code: 'held', message: 'It was waiting for an admin when the server was restored.' };

const itemFrom = ({ roundId, enteredBy, deviceId, claimedAt, held, accepts, ...item }: Entry): EntryItem =>
  item;

/** A past round's entries are no longer on the phone, but its final cards are. */
function itemsOnCards({ result, endedAt }: Round, newId: () => string): EntryItem[] {
  if (!result || !endedAt) return [];
  const { strokes, pickedUp, picks, awards = {} } = result.scores;
  const scores = Object.entries(strokes).flatMap(([playerKey, card]) =>
    card
      .map((value, nth) => ({
        playerKey,
        hole: nth + 1,
        strokes: value,
        pickedUp: pickedUp?.[playerKey]?.includes(nth + 1) || undefined,
      }))
      .filter((score) => score.strokes),
  );
  const wolfPicks = Object.entries(picks).flatMap(([foursomeId, byHole]) =>
    Object.entries(byHole).map(([hole, partnerKey]) => ({ foursomeId, hole: Number(hole), partnerKey })),
  );
  const given = Object.values(awards).map((award) => ({ ...award, given: true }));
  return [...scores, ...wolfPicks, ...given].map((value) => ({ updatedAt: endedAt, ...value, id: newId() }));
}

/** Adds the group, course, round, players and confirmations that the server lacks. */
function groundwork({ old, fresh }: Loss, round: Round): Command[] {
  const { id, groupId, courseId } = round;
  const kept: Round | undefined = fresh.rounds[id];
  const accounts = fresh.groups[groupId ?? '']?.memberIds ?? [old.profile.id];
  const details = withRefs(round, (ref) =>
    accounts.includes(ref.playerKey)
      ? ref
      : { ...ref, kind: 'guest', guestName: [...ref.name].slice(0, LIMITS.guestName).join('') },
  );
  const keptRefs = new Map(kept && playersOf(kept).map((ref) => [ref.playerKey, ref]));
  const entries = playersOf(round).filter((ref) => ref.confirmed && !keptRefs.get(ref.playerKey)?.confirmed);
  const course = old.courses[courseId];
  const lacksPlayers = playersOf(round).some(({ playerKey }) => !keptRefs.has(playerKey));
  return [
    groupId && !fresh.groups[groupId] && parseCommand('createGroup', groupId, old.groups[groupId]),
    !kept && course?.createdBy === old.profile.id && parseCommand('createCourse', courseId, course),
    lacksPlayers && parseCommand(kept ? 'addPlayers' : 'createRound', id, details),
    entries.length > 0 && parseCommand('confirmHandicaps', id, { entries }),
  ].filter((command): command is Command => !!command);
}

function leftoversOf(loss: Loss, round: Round): Leftover[] {
  const { old, fresh, newId } = loss;
  const { id, groupId } = round;
  const me = old.profile.id;
  const group = fresh.groups[groupId ?? ''] ?? old.groups[groupId ?? ''];
  const admin = isRoundAdmin(round, group, me);
  const kept: Round | undefined = fresh.rounds[id];
  const finalCards = kept?.result?.scores;
  // Whatever a player sends to a completed round is held in their name, so they send only their own.
  const ownOnly = !admin && !!finalCards;
  const scorable = scorableKeys(round, group, me);
  const mayEnter = (item: EntryItem): boolean =>
    'foursomeId' in item
      ? round.foursomes.some(
          (each) => each.id === item.foursomeId && scorable.has(each.playerRefs[0].playerKey),
        )
      : scorable.has('playerKey' in item ? item.playerKey : item.holderKey);
  const isBlank = (item: EntryItem): boolean => !finalCards || valueIn(finalCards, item) === undefined;

  const logged = old.entries[id] ?? NO_ENTRIES;
  const keptIds = fresh.entries[id] && new Set(fresh.entries[id].map((entry) => entry.id));
  // Sync leaves out the entries of a round long over, so there only the cards can tell.
  const lost = logged.filter((entry) => (keptIds ? !keptIds.has(entry.id) : isBlank(entry)));
  const loggedCells = new Set(logged.filter(({ held }) => !held).map(cellKey));
  const items = [
    ...lost.filter(({ held, enteredBy }) => !held && (!ownOnly || enteredBy === me)).map(itemFrom),
    ...(ownOnly ? [] : itemsOnCards(round, newId)).filter(
      (item) => isBlank(item) && !loggedCells.has(cellKey(item)),
    ),
  ].filter(mayEnter);
  const waiting = lost.filter((entry) => entry.enteredBy === me && round.heldIds.includes(entry.id));

  const rebuilds = admin && (!kept || items.length > 0);
  const commands = [
    ...(rebuilds ? groundwork(loss, round) : []),
    ...items.map((item) => entryCommand(id, [item])),
    ...(rebuilds && round.result && !finalCards
      ? [parseCommand('endRound', id, { shorten: round.shortened })]
      : []),
  ];
  return [
    ...commands.map((command) => ({ command })),
    ...waiting.map((entry) => ({ command: entryCommand(id, [itemFrom(entry)]), refusal: WAS_HELD })),
  ];
}

export function leftovers(loss: Loss): Leftover[] {
  const { old, fresh, lostIds, deletedIds } = loss;
  return Object.values(old.rounds)
    .filter(({ id, groupId, ownerId }) => lostIds.includes(groupId ?? ownerId) && !deletedIds.includes(id))
    .filter(
      (round) =>
        old.entries[round.id] ||
        !isSame(round.result?.scores ?? null, fresh.rounds[round.id]?.result?.scores),
    )
    .flatMap((round) => leftoversOf(loss, round));
}
