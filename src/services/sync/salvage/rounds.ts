import { isRoundAdmin } from '@/contract/access';
import { enteredAt } from '@/contract/cells';
import { type Command, parseCommand } from '@/contract/commands';
import { gameText, isEditedSince } from '@/contract/editTimes';
import { LIMITS } from '@/contract/limits';
import { playersOf, withRefs } from '@/contract/players';
import type { Group, PlayerRef, Round } from '@/contract/records';
import { entryCommand } from '../../store/changes';
import { lostItems } from './entries';
import { groupAfterwards, type Loss, putBack } from './loss';

const PROGRESS = { upcoming: 0, live: 1, completed: 2 };

/** Someone who joined after the backup is unknown to the group, and goes back in under their name alone. */
function withKnownMembers(round: Round, group: Group | undefined): Round {
  const accounts = new Set(
    group?.players.filter(({ kind }) => kind === 'member').map((each) => each.playerKey),
  );
  return withRefs(round, (ref) =>
    ref.playerKey === ref.profileId && (!group || accounts.has(ref.playerKey))
      ? ref
      : { ...ref, kind: 'guest', guestName: [...ref.name].slice(0, LIMITS.guestName).join('') },
  );
}

/** The server may lack a round's course and tees. Where it has them, these change nothing. */
function venueCommands({ old, fresh }: Loss, { courseId, teeId }: Round): Command[] {
  const course = old.courses[courseId];
  if (!course || fresh.courses[courseId]?.tees.some(({ id }) => id === teeId)) return [];
  const tees = course.tees.filter(({ id }) => id === teeId);
  return [putBack('createCourse', course), ...tees.map((tee) => putBack('addTee', course, tee))];
}

/** Whether this phone's copy was begun, and played at least as far as the server's. */
const leads = (round: Round, kept: Round | undefined): boolean =>
  round.state !== 'upcoming' && PROGRESS[round.state] >= PROGRESS[kept?.state ?? 'upcoming'];

/** A later setup stands, unless only this copy was played: its scores need the game that they were made in. */
function setupCommands(
  loss: Loss,
  round: Round,
  kept: Round | undefined,
  group: Group | undefined,
): Command[] {
  const details = withKnownMembers(round, group);
  if (!kept) return [...venueCommands(loss, round), putBack('createRound', details)];
  const keptKeys = new Set(playersOf(kept).map((ref) => ref.playerKey));
  const lacksPlayers = playersOf(round).some(({ playerKey }) => !keptKeys.has(playerKey));
  const differs = lacksPlayers || (leads(round, kept) && gameText(round) !== gameText(kept));
  if (!differs) return [];
  const isLatest = !isEditedSince(kept, round.editedAt, 'setup');
  if (kept.state === 'completed') return isLatest && lacksPlayers ? [putBack('addPlayers', details)] : [];
  if (isLatest) return [...venueCommands(loss, round), putBack('editRound', details)];
  if (round.state === 'upcoming' || kept.state !== 'upcoming') return [];
  const { name, teeTime, teeIntervalMinutes } = kept;
  const editedAt = { ...round.editedAt, ...kept.editedAt };
  return [
    ...venueCommands(loss, round),
    putBack('editRound', { ...details, editedAt }, { ...details, name, teeTime, teeIntervalMinutes }),
  ];
}

/** What the server lacks is added. What it has is replaced only where it has not been edited since. */
export function salvageRound(loss: Loss, round: Round): Command[] {
  const { id } = round;
  const me = loss.old.profile.id;
  const group = groupAfterwards(loss, round.groupId);
  const admin = isRoundAdmin(round, group, me);
  const kept: Round | undefined = loss.fresh.rounds[id];
  const keptState = kept?.state ?? 'upcoming';
  const keptRefs = new Map(kept && playersOf(kept).map((ref) => [ref.playerKey, ref]));
  const commands = admin ? setupCommands(loss, round, kept, group) : [];

  function isUnconfirmed(ref: PlayerRef): boolean {
    const keptRef = keptRefs.get(ref.playerKey);
    if (!keptRef) return commands.length > 0;
    if (keptRef.indexUsed === ref.indexUsed) return !keptRef.confirmed && (admin || ref.profileId === me);
    const replaces = leads(round, kept) || !keptRef.confirmed;
    return admin && replaces && !isEditedSince(kept, round.editedAt, ref.playerKey);
  }
  const entries = playersOf(round).filter((ref) => ref.confirmed && isUnconfirmed(ref));

  if (entries.length > 0) commands.push(putBack('confirmHandicaps', round, { entries }));
  if (admin && leads(round, kept) && keptState === 'upcoming')
    commands.push(parseCommand('startRound', id, {}));
  const scores = lostItems(loss, round, admin).map((item) => entryCommand(id, [item]));
  const ends = admin && round.state === 'completed' && keptState !== 'completed';
  return commands.concat(scores, ends ? parseCommand('endRound', id, {}) : []);
}

/** Deletes a round that came back with the backup, unless it has been edited or played since. */
export function deleteAgain({ old, fresh, deletedAt }: Loss, round: Round): Command[] {
  const admin = isRoundAdmin(round, fresh.groups[round.groupId ?? ''], old.profile.id);
  const deletable = round.groupId === null || round.state === 'upcoming';
  const times = [
    ...Object.values(round.editedAt ?? {}),
    round.endedAt,
    ...(fresh.entries[round.id] ?? []).map(enteredAt),
  ];
  const usedSince = times.some((time) => time && Date.parse(time) > deletedAt);
  return admin && deletable && !usedSince ? [parseCommand('deleteRound', round.id, {})] : [];
}
