import { isRoundAdmin } from '@/contract/access';
import { type Command, parseCommand } from '@/contract/commands';
import { LIMITS } from '@/contract/limits';
import { playersOf, withRefs } from '@/contract/players';
import type { Group, PlayerRef, Round } from '@/contract/records';
import { entryCommand } from '../../store/changes';
import { lostItems } from './entries';
import { groupAfterwards, type Loss } from './loss';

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

/** All of a round's setup that its scores depend on. */
function gameOf({ teeId, format, allowancePct, houseRules, foursomes }: Round): string {
  const lineups = foursomes.map(({ id, startHole, playerRefs }) => [
    id,
    startHole,
    playerRefs.map((ref) => ref.playerKey),
  ]);
  return JSON.stringify([teeId, format, allowancePct, houseRules, lineups]);
}

/** The server may lack a round's course and tees. Where it has them, these change nothing. */
function venueCommands({ old, fresh }: Loss, { courseId, teeId }: Round): Command[] {
  const course = old.courses[courseId];
  if (!course || fresh.courses[courseId]?.tees.some(({ id }) => id === teeId)) return [];
  const tees = course.tees.filter(({ id }) => id === teeId);
  return [
    parseCommand('createCourse', courseId, course),
    ...tees.map((tee) => parseCommand('addTee', courseId, tee)),
  ];
}

/**
 * What the server lacks is added. What it has is replaced only from a round that was played at least as far,
 * since an admin may have set an upcoming one up again after the restore.
 */
export function salvageRound(loss: Loss, round: Round): Command[] {
  const { id } = round;
  const me = loss.old.profile.id;
  const group = groupAfterwards(loss, round.groupId);
  const admin = isRoundAdmin(round, group, me);
  const kept: Round | undefined = loss.fresh.rounds[id];
  const keptState = kept?.state ?? 'upcoming';
  const keptRefs = new Map(kept && playersOf(kept).map((ref) => [ref.playerKey, ref]));
  const leads = round.state !== 'upcoming' && PROGRESS[round.state] >= PROGRESS[keptState];
  const lacksPlayers = playersOf(round).some(({ playerKey }) => !keptRefs.has(playerKey));
  const setsUp =
    admin && keptState !== 'completed' && (lacksPlayers || (leads && gameOf(round) !== gameOf(kept)));

  function isUnconfirmed(ref: PlayerRef): boolean {
    const keptRef = keptRefs.get(ref.playerKey);
    if (!keptRef) return setsUp;
    if (keptRef.indexUsed !== ref.indexUsed) return admin && (leads || !keptRef.confirmed);
    return !keptRef.confirmed && (admin || ref.profileId === me);
  }
  const entries = playersOf(round).filter((ref) => ref.confirmed && isUnconfirmed(ref));

  const commands: Command[] = [];
  if (setsUp) {
    const details = withKnownMembers(round, group);
    commands.push(
      ...venueCommands(loss, round),
      parseCommand(kept ? 'editRound' : 'createRound', id, details),
    );
  }
  if (entries.length > 0) commands.push(parseCommand('confirmHandicaps', id, { entries }));
  if (admin && leads && keptState === 'upcoming') commands.push(parseCommand('startRound', id, {}));
  const scores = lostItems(loss, round, admin).map((item) => entryCommand(id, [item]));
  const ends = admin && round.state === 'completed' && keptState !== 'completed';
  return commands.concat(scores, ends ? parseCommand('endRound', id, {}) : []);
}

/** Deletes a round that came back with the backup, unless it has been played since. */
export function deleteAgain({ old, fresh }: Loss, round: Round): Command[] {
  const admin = isRoundAdmin(round, fresh.groups[round.groupId ?? ''], old.profile.id);
  const deletable = round.groupId === null || round.state === 'upcoming';
  return admin && deletable ? [parseCommand('deleteRound', round.id, {})] : [];
}
