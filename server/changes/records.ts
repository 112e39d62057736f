import type { RecordIds } from '@/contract/apply/command';
import type { CommandContext } from '@/contract/apply/types';
import { commandRules, type CommandType } from '@/contract/commands';
import type { Db } from '../db/tables';
import { loadCourse } from '../store/courses';
import { loadGroup } from '../store/groups';
import { loadRound } from '../store/rounds';
import { loadActor } from '../store/users';

export type Records = Pick<CommandContext, 'course' | 'group' | 'round'>;

export async function loadRecords(db: Db, ids: RecordIds): Promise<Records> {
  const round = await loadRound(db, ids.roundId);
  const group = await loadGroup(db, round?.groupId ?? ids.groupId);
  return { round, group, course: await loadCourse(db, ids.courseId) };
}

/** For a body too broken to apply: someone who may not act is told that, and nothing about the body. */
export async function checkAccess(db: Db, userId: string, type: CommandType, id: string): Promise<void> {
  const { target, who } = commandRules[type];
  const records = await loadRecords(db, { [`${target}Id`]: id });
  who({ actor: await loadActor(db, userId), now: 0, entries: [], ...records });
}
