import { noSuchRound, visibleRound } from '@/contract/access';
import type { Effects, CommandContext } from '@/contract/apply/types';
import {
  applyCommand,
  type Command,
  commandRules,
  isCreate,
  keysToLookUp,
  recordsNamed,
} from '@/contract/commands';
import { isSame } from '@/contract/isSame';
import { usualPlayers } from '@/contract/players';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { journalled } from '../journal/journal';
import { loadCourse, notePlayed, saveCourse } from '../store/courses';
import { addEntries, loadEntries } from '../store/entries';
import { roundsBehindIndexes } from '../store/groupRounds';
import { loadGroup, saveGroup, withdrawInvite } from '../store/groups';
import { saveRoundChange } from '../store/playerUpdates';
import { addRound, buryRound, hasTombstone, loadRound, scopeOfRound } from '../store/rounds';
import { courseScope, roundScope, userScope, type Write, writing } from '../store/scopes';
import { hasAccount, loadActor, loadProfile, saveProfile } from '../store/users';
import { spreadProfile, spreadToRounds } from './account';
import { checkCourseChange } from './courses';
import { COMMAND, type GivenCommand, keptOf } from './receipts';
import { loadRecords } from './records';
import { moveIntoGroup } from './soloRounds';

async function scopesToLock(db: Db, userId: string, command: Command): Promise<string[]> {
  const own = userScope(userId);
  if (command.type === 'createGroup') return [own, command.targetId];
  if (command.type === 'createRound') {
    return [roundScope({ groupId: command.body.groupId ?? null, ownerId: userId })];
  }
  switch (commandRules[command.type].target) {
    case 'profile':
      return [own];
    case 'course':
      return [own, courseScope(command.targetId)];
    case 'group':
      return [command.targetId];
    case 'round': {
      const scope = await scopeOfRound(db, command.targetId);
      if (!scope) throw noSuchRound();
      return [scope];
    }
  }
}

const rememberChange = prepared((db, user_id: string, key: string) =>
  db
    .insertInto('applied_changes')
    .values({ user_id, key })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key'),
);

async function store(write: Write, before: CommandContext, effects: Effects): Promise<void> {
  if (effects.profile && !isSame(effects.profile, before.actor)) await saveProfile(write, effects.profile);
  if (effects.course) {
    await checkCourseChange(write.db, before.course, effects.course);
    await saveCourse(write.db, effects.course);
    // Moves the author's cursor, so that their phone notices if a restore loses the course.
    write.nextVersion(userScope(before.actor.id));
  }
  if (before.course && effects.round?.courseId === before.course.id) {
    await notePlayed(write.db, roundScope(effects.round), before.course);
  }
  if (effects.group) await saveGroup(write, effects.group, before.group);
  if (!before.round) return effects.round && addRound(write, effects.round);
  if (effects.round?.groupId && !before.round.groupId) return moveIntoGroup(write, effects.round);
  if (effects.deletedRoundId) return buryRound(write, before.round);

  const round = effects.round ?? before.round;
  const { newEntries = [] } = effects;
  await addEntries(write, round, newEntries);
  // Saving a completed round again puts its entries back into sync.
  if (effects.round || (round.result && newEntries.length > 0))
    await saveRoundChange(write, round, before.round);
}

/** Gives the records as they now stand. A replay comes this way too, with the actor and course of its day. */
async function applyGiven(
  write: Write,
  scopeId: string,
  given: GivenCommand,
): Promise<Effects & { wrote: boolean }> {
  const { db, now } = write;
  const { command, course } = given;
  const { type, targetId } = command;
  const { target, readsEntries } = commandRules[type];
  const version = write.versionOf(scopeId);
  if (target === 'course') await write.lock(courseScope(targetId));
  const records = await loadRecords(db, recordsNamed(command));
  const isBuried = type === 'createRound' && !records.round && (await hasTombstone(db, targetId));
  const isElsewhere = !isCreate(type) && records.round && roundScope(records.round) !== scopeId;
  if (isBuried || isElsewhere) throw noSuchRound();
  if (course && !records.course) await saveCourse(db, course);

  const actor = target === 'profile' ? await loadProfile(db, targetId) : given.actor;
  const isAdmin = records.group?.adminIds.includes(actor.id);
  const history = await roundsBehindIndexes(db, records.group, isAdmin ? keysToLookUp(command, records) : []);
  const before = {
    history: () => history,
    actor,
    now,
    ...records,
    round: records.round?.groupId ? records.round : (given.solo ?? records.round),
    course: target === 'course' ? (records.course ?? course) : course,
    entries:
      readsEntries && visibleRound(records.round, records.group, actor.id)
        ? await loadEntries(db, targetId)
        : [],
  };
  const effects = applyCommand(before, command);
  await store(write, before, effects);
  if (target === 'group' && records.group && effects.group) {
    await spreadToRounds(write, scopeId, usualPlayers(records.group), usualPlayers(effects.group));
  }
  return {
    ...effects,
    profile: effects.profile ?? actor,
    course: effects.course ?? records.course,
    group: effects.group ?? records.group,
    round: effects.deletedRoundId ? undefined : (effects.round ?? records.round),
    wrote: write.versionOf(scopeId) > version,
  };
}

const applyJournalled = journalled(COMMAND, applyGiven, keptOf);

/** Notes a command's key, and gives whether its sender has used it before. */
export async function isRepeat(db: Db, { actor, command, changeKey }: GivenCommand): Promise<boolean> {
  if (!changeKey || !(await hasAccount(db, actor.id))) return false;
  return (
    (await rememberChange(db, actor.id, `${command.type} ${command.targetId} ${changeKey}`)).length === 0
  );
}

/** Not for someone who is gone already, as when two admins each removed them. */
async function withdrawsInvite(db: Db, command: Command): Promise<boolean> {
  if (command.type !== 'removePlayer' || !command.body.withdrawInvite) return false;
  const group = await loadGroup(db, command.targetId);
  return !!group?.memberIds.includes(command.body.playerKey);
}

/**
 * Applies a command and stores what it changed, all or nothing. One whose `changeKey` this user has sent
 * before changes nothing. Gives the records as they now stand, whether or not the user may still see them.
 */
export async function runCommand(
  context: Context,
  userId: string,
  command: Command,
  changeKey?: string,
): Promise<Effects> {
  const scopeIds = await scopesToLock(context.db, userId, command);
  const scopeId = command.type === 'createGroup' ? command.targetId : scopeIds[0];
  return writing(context, scopeIds, async (write) => {
    const { db } = write;
    const named = recordsNamed(command);
    const actor = await loadActor(db, userId);
    const solo = command.type === 'createGroup' ? await loadRound(db, named.roundId) : undefined;
    const given = { command, actor, course: await loadCourse(db, named.courseId), solo, changeKey };
    if (await isRepeat(db, given)) return { profile: actor, ...(await loadRecords(db, named)) };
    const endsInvite = await withdrawsInvite(db, command);
    const outcome = await applyJournalled(write, scopeId, given);
    // Outside the journal, since a replay must not end a link that was made later.
    if (endsInvite) await withdrawInvite(db, scopeId);
    await spreadProfile(write, actor, outcome.profile!);
    return outcome;
  });
}
