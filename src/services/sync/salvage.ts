import { isRoundAdmin, scorableKeys } from '@/contract/access';
import { scoresOf, valueIn, valueOf } from '@/contract/cells';
import { type Command, parseCommand } from '@/contract/commands';
import { LIMITS } from '@/contract/limits';
import { playersOf } from '@/contract/players';
import type { Entry, Group, Round } from '@/contract/records';
import type { EntryItem } from '@/contract/schemas/entries';
import { entryCommand } from '../store/changes';
import { NO_ENTRIES, type Records } from '../store/records';

/** Someone who joined after the backup is unknown to the server, and goes back in under their name alone. */
function detailsOf(round: Round, group: Group | undefined): object {
  const accounts = new Set(
    group?.players.filter(({ kind }) => kind === 'member').map(({ playerKey }) => playerKey),
  );
  const foursomes = round.foursomes.map((foursome) => ({
    ...foursome,
    playerRefs: foursome.playerRefs.map((ref) => {
      const isMember = ref.playerKey === ref.profileId && (!round.groupId || accounts.has(ref.playerKey));
      return isMember
        ? ref
        : { ...ref, kind: 'guest', guestName: [...ref.name].slice(0, LIMITS.guestName).join('') };
    }),
  }));
  return { ...round, foursomes };
}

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

function lostItems(round: Round, old: Records, fresh: Records, newId: () => string): EntryItem[] {
  const me = old.profile.id;
  const kept: Round | undefined = fresh.rounds[round.id];
  const keptEntries = fresh.entries[round.id] ?? NO_ENTRIES;
  const keptIds = new Set(keptEntries.map(({ id }) => id));
  const keptScores = scoresOf(kept ?? { ...round, result: null }, keptEntries);
  const lost = (old.entries[round.id] ?? NO_ENTRIES).filter(
    (entry) =>
      !keptIds.has(entry.id) &&
      (!entry.setAside || (entry.enteredBy === me && round.heldIds.includes(entry.id))),
  );
  const items = old.entries[round.id]
    ? lost.map(itemFrom)
    : itemsFromResult(round, newId).filter((item) => valueIn(keptScores, item) !== valueOf(item));

  const scorable = scorableKeys(round, old.groups[round.groupId ?? ''], me);
  const firstKeyOf = (foursomeId: string): string =>
    round.foursomes.find(({ id }) => id === foursomeId)?.playerRefs[0].playerKey ?? '';
  return items.filter((item) =>
    scorable.has('playerKey' in item ? item.playerKey : firstKeyOf(item.foursomeId)),
  );
}

function salvageRound(round: Round, old: Records, fresh: Records, newId: () => string): Command[] {
  const { id, groupId } = round;
  const me = old.profile.id;
  const admin = isRoundAdmin(round, old.groups[groupId ?? ''], me);
  const kept: Round | undefined = fresh.rounds[id];
  const keptRefs = new Map(kept && playersOf(kept).map((ref) => [ref.playerKey, ref]));
  const open = kept?.state !== 'completed';
  const commands: Command[] = [];

  if (admin && open && playersOf(round).some(({ playerKey }) => !keptRefs.has(playerKey))) {
    const course = old.courses[round.courseId];
    if (course && !fresh.courses[course.id] && course.createdBy !== me) {
      commands.push(parseCommand('createCourse', course.id, course));
    }
    const details = detailsOf(round, fresh.groups[groupId ?? ''] ?? foundedAgain(old, groupId));
    commands.push(parseCommand(kept ? 'editRound' : 'createRound', id, details));
  }
  const entries = playersOf(round).filter((ref) => {
    const keptRef = keptRefs.get(ref.playerKey);
    const lost = !keptRef?.confirmed || (admin && keptRef.indexUsed !== ref.indexUsed);
    return (
      ref.confirmed &&
      lost &&
      (admin || (!!keptRef && ref.profileId === me && keptRef.indexUsed === ref.indexUsed))
    );
  });
  if (entries.length > 0) commands.push(parseCommand('confirmHandicaps', id, { entries }));
  if (admin && round.state !== 'upcoming' && (kept?.state ?? 'upcoming') === 'upcoming') {
    commands.push(parseCommand('startRound', id, {}));
  }
  commands.push(...lostItems(round, old, fresh, newId).map((item) => entryCommand(id, [item])));
  if (admin && open && round.state === 'completed') commands.push(parseCommand('endRound', id, {}));
  return commands;
}

/** A group that is put back holds only the admin who did it; the others need a new invite. */
function foundedAgain({ groups, profile }: Records, groupId: string | null): Group | undefined {
  const group: Group | undefined = groups[groupId ?? ''];
  return group && { ...group, players: group.players.filter(({ playerKey }) => playerKey === profile.id) };
}

/** The changes that give a restored server what this phone holds and it lacks. */
export function salvage(
  old: Records,
  fresh: Records,
  deletedIds: Set<string>,
  newId: () => string,
): Command[] {
  const { profile } = old;
  const commands: Command[] = [];
  if (
    profile.displayName !== fresh.profile.displayName ||
    profile.handicapIndex !== fresh.profile.handicapIndex
  ) {
    commands.push(parseCommand('editProfile', profile.id, profile));
  }
  for (const course of Object.values(old.courses)) {
    const kept = fresh.courses[course.id];
    if (!kept && course.createdBy === profile.id)
      commands.push(parseCommand('createCourse', course.id, course));
    const lostTees = course.tees.filter((tee) => kept && !kept.tees.some(({ id }) => id === tee.id));
    commands.push(...lostTees.map((tee) => parseCommand('addTee', course.id, tee)));
  }
  for (const group of Object.values(old.groups)) {
    if (fresh.groups[group.id] || !group.adminIds.includes(profile.id)) continue;
    const guests = group.players.filter(({ kind }) => kind === 'guest');
    commands.push(parseCommand('createGroup', group.id, { ...group, guests }));
  }
  const rounds = Object.values(old.rounds).filter(({ id }) => !deletedIds.has(id));
  return commands.concat(rounds.flatMap((round) => salvageRound(round, old, fresh, newId)));
}
