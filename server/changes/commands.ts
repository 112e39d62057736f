import { noSuchRound, visibleRound } from '@/contract/access';
import type { Effects, CommandContext } from '@/contract/apply/types';
import { applyCommand, type Command, commandRules, recordsNamed } from '@/contract/commands';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { notePlayed, saveCourse } from '../store/courses';
import { saveGroup } from '../store/groups';
import {
  addEntries,
  addRound,
  buryRound,
  hasTombstone,
  loadEntries,
  saveRound,
  scopeOfRound,
} from '../store/rounds';
import { courseScope, roundScope, userScope, type Write, writing } from '../store/scopes';
import { loadProfile } from '../store/users';
import { spreadProfile } from './account';
import { checkCourseChange } from './courses';
import { loadRecords } from './records';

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
  if (effects.profile) await spreadProfile(write, before.actor, effects.profile);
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
  if (effects.deletedRoundId) return buryRound(write, before.round);

  const round = effects.round ?? before.round;
  const { newEntries = [] } = effects;
  await addEntries(write, round, newEntries);
  // Saving a completed round again puts its entries back into sync.
  if (effects.round || (round.result && newEntries.length > 0)) await saveRound(write, round);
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
  const { type, targetId } = command;
  return writing(context, await scopesToLock(context.db, userId, command), async (write) => {
    const { db, now } = write;
    const actor = await loadProfile(db, userId);
    const records = await loadRecords(db, recordsNamed(command));
    const standing = { profile: actor, ...records };
    if (changeKey && (await rememberChange(db, userId, `${type} ${targetId} ${changeKey}`)).length === 0) {
      return standing;
    }
    const isBuried = type === 'createRound' && !records.round && (await hasTombstone(db, targetId));
    if (isBuried) throw noSuchRound();

    const readsEntries =
      commandRules[type].readsEntries && visibleRound(records.round, records.group, userId);
    const before = {
      actor,
      now,
      ...records,
      entries: readsEntries ? await loadEntries(db, targetId) : [],
    };
    const effects = applyCommand(before, command);
    await store(write, before, effects);
    return {
      profile: effects.profile ?? actor,
      course: effects.course ?? records.course,
      group: effects.group ?? records.group,
      round: effects.deletedRoundId ? undefined : (effects.round ?? records.round),
      results: effects.results,
    };
  });
}
