import { administeredGroup, administeredRound, visibleGroup, visibleRound } from '@/contract/access';
import { knownCourse } from '@/contract/apply/courses';
import type { CommandContext } from '@/contract/apply/types';
import { commandRules, type CommandType, isCreate, type RecordIds } from '@/contract/commands';
import type { Db } from '../db/tables';
import { loadCourse } from '../store/courses';
import { loadGroup } from '../store/groups';
import { loadRound } from '../store/rounds';

export type Records = Pick<CommandContext, 'course' | 'group' | 'round'>;

export async function loadRecords(db: Db, ids: RecordIds): Promise<Records> {
  const round = await loadRound(db, ids.roundId);
  const group = await loadGroup(db, round ? round.groupId : ids.groupId);
  return { round, group, course: await loadCourse(db, ids.courseId) };
}

const OPEN_TO_MEMBERS: CommandType[] = ['removePlayer', 'confirmHandicaps', 'enterScores'];

/** For a body too broken to apply: someone who may not act is told that, and nothing about the body. */
export async function checkAccess(db: Db, userId: string, type: CommandType, id: string): Promise<void> {
  const { target } = commandRules[type];
  if (isCreate(type) || target === 'profile') return;
  const { course, group, round } = await loadRecords(db, { [`${target}Id`]: id });
  const open = OPEN_TO_MEMBERS.includes(type);
  if (target === 'course') knownCourse(course);
  else if (target === 'group') (open ? visibleGroup : administeredGroup)(group, userId);
  else (open ? visibleRound : administeredRound)(round, group, userId);
}
