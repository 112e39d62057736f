import { roundsFollowing } from '@/contract/apply/following';
import { withProfileChange } from '@/contract/apply/profile';
import type { Effects, CommandContext } from '@/contract/apply/types';
import { appended } from '@/contract/cells';
import { applyCommand, type Command, isCreate, recordsNamed } from '@/contract/commands';
import { asUsualPlayer, confirmationBlock, usualPlayers } from '@/contract/players';
import type { Entry, Round } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import { type Change, commandOf, itemOf, runsOf } from './changes';
import { byId, including, NO_ENTRIES, type Records, withoutGroups, withoutRounds } from './records';

/** What the screens show: the server's state with the queue applied on top. */
export interface View extends Records {
  /** For a round whose scoring is blocked: its entries plus those kept on this phone, which do not count yet. */
  keptEntries: Record<string, Entry[]>;
}

export function isScoringBlocked(round: Round | undefined): boolean {
  return !!round && round.state !== 'completed' && confirmationBlock(round) !== null;
}

export const isBlockedScore = ({ type, targetId }: Command, { rounds }: Records): boolean =>
  type === 'enterScores' && isScoringBlocked(rounds[targetId]);

/** A round's entries as its scorer sees them. */
export function scorersEntries(view: View, roundId: string): Entry[] {
  return view.keptEntries[roundId] ?? view.entries[roundId] ?? NO_ENTRIES;
}

export function contextOf(view: View, command: Command, now: number): CommandContext {
  const { courseId = '', groupId = '', roundId = '' } = recordsNamed(command);
  const round: Round | undefined = view.rounds[roundId];
  return {
    actor: view.profile,
    now,
    round,
    course: view.courses[courseId],
    group: view.groups[round?.groupId ?? groupId],
    entries: view.entries[roundId] ?? NO_ENTRIES,
    history: () => Object.values(view.rounds),
  };
}

/** The rounds that a change of profile, or one made to a group itself, reaches. */
function roundsReached(view: View, { profile, group }: Effects, targetId: string): Round[] {
  if (profile)
    return roundsFollowing(
      [asUsualPlayer(view.profile)],
      [asUsualPlayer(profile)],
      Object.values(view.rounds),
    );
  if (group?.id !== targetId || !view.groups[targetId]) return [];
  const rounds = Object.values(view.rounds).filter(({ groupId }) => groupId === targetId);
  return roundsFollowing(usualPlayers(view.groups[targetId]), usualPlayers(group), rounds);
}

function withEffects(view: View, effects: Effects, targetId: string): View {
  const { profile, course, group, round, newEntries, deletedRoundId } = effects;
  let next = { ...view, rounds: including(view.rounds, roundsReached(view, effects, targetId)) };
  if (profile) {
    const groups = Object.values(view.groups).map((each) => withProfileChange(each, view.profile, profile));
    next = { ...next, profile, groups: byId(groups) };
  }
  if (course) next.courses = including(view.courses, [course]);
  if (group) next.groups = including(view.groups, [group]);
  if (round) next.rounds = including(view.rounds, [round]);
  if (newEntries?.length) {
    next.entries = {
      ...view.entries,
      [targetId]: appended(view.entries[targetId] ?? NO_ENTRIES, newEntries),
    };
  }
  if (deletedRoundId) return withoutRounds(next, [deletedRoundId]);
  return group && !group.memberIds.includes(view.profile.id) ? withoutGroups(next, [group.id]) : next;
}

/** Applies one request's worth of changes, or throws the `Refusal` that the server would give. */
export function withRun(view: View, run: Change[], deviceId: string): { view: View; effects: Effects } {
  const command = commandOf(run, deviceId);
  const { targetId } = command;
  if (isBlockedScore(command, view)) {
    const author = { roundId: targetId, enteredBy: view.profile.id, deviceId };
    const kept = [
      ...scorersEntries(view, targetId),
      ...run.map((change) => ({ ...itemOf(change)!, ...author })),
    ];
    return { view: { ...view, keptEntries: { ...view.keptEntries, [targetId]: kept } }, effects: {} };
  }
  const context = contextOf(view, command, run[run.length - 1].madeAt);
  const effects = applyCommand(context, command);
  return { view: withEffects(view, effects, targetId), effects };
}

export function project(records: Records, queue: Change[], deviceId: string): View {
  // A refused create stays in sight, since all that was scored on it waits behind it.
  const standing = queue.filter((change) => !change.refusal || isCreate(change.command.type));
  let view: View = { ...records, keptEntries: {} };
  let blocked: Change[] = [];

  const apply = (run: Change[]): void => {
    try {
      view = withRun(view, run, deviceId).view;
    } catch (error) {
      // The server has the last word, and its refusal is what the user is shown.
      if (!(error instanceof Refusal)) throw error;
    }
  };
  const isBlocked = ({ command }: Change): boolean => isBlockedScore(command, view);

  for (const run of runsOf(standing)) {
    if (isBlocked(run[0])) {
      blocked.push(...run);
      continue;
    }
    apply(run);
    const freed = blocked.filter((change) => !isBlocked(change));
    blocked = blocked.filter(isBlocked);
    runsOf(freed).forEach(apply);
  }
  runsOf(blocked).forEach(apply);
  return view;
}
