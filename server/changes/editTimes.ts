import type { Effects, CommandContext } from '@/contract/apply/types';
import type { TargetKind } from '@/contract/commands';
import { isEditedSince, setupText } from '@/contract/editTimes';
import { playersOf } from '@/contract/players';
import type { Course, Edited, EditTimes, Group, Profile, Round } from '@/contract/records';
import { isoTime } from '../context';

// After a restore, phones send back copies of any age. These times keep a copy from undoing a later edit.

type Parts = Record<string, string | number | null>;

const indexPart = (playerKey: string): string => `index:${playerKey}`;

function groupParts({ seasonYear, players, adminIds, memberIds }: Group): Parts {
  const roles = new Map([
    ...memberIds.map((id) => [id, 'member'] as const),
    ...adminIds.map((id) => [id, 'admin'] as const),
  ]);
  const parts: Parts = { seasonYear };
  for (const { playerKey, handicapIndex } of players) {
    parts[playerKey] = roles.get(playerKey) ?? 'listed';
    parts[indexPart(playerKey)] = handicapIndex;
  }
  return parts;
}

/** What can be changed in each kind of record, and be put back, apart from the rest. */
const PARTS = {
  profile: ({ displayName, handicapIndex }: Profile): Parts => ({ displayName, handicapIndex }),
  course: ({ name, town, lat, lon, par, strokeIndex, tees }: Course): Parts => ({
    card: JSON.stringify([name, town, lat, lon, par, strokeIndex]),
    ...Object.fromEntries(tees.map((tee) => [tee.id, JSON.stringify([tee.name, tee.rating, tee.slope])])),
  }),
  group: groupParts,
  round: (round: Round): Parts => ({
    setup: setupText(round),
    ...Object.fromEntries(playersOf(round).map((ref) => [ref.playerKey, ref.indexUsed])),
  }),
} as Record<TargetKind, (record: Edited) => Parts>;

function changedParts(kind: TargetKind, before: Edited | undefined, after: Edited): string[] {
  const [was, is] = [before ? PARTS[kind](before) : {}, PARTS[kind](after)];
  return Object.keys({ ...was, ...is }).filter((part) => was[part] !== is[part]);
}

function withTimes<R extends Edited>(
  record: R,
  parts: string[],
  timeOf: (part: string) => string | undefined,
) {
  const times = parts.map((part) => [part, timeOf(part)]).filter(([, time]) => time);
  if (times.length === 0) return record;
  return { ...record, editedAt: { ...record.editedAt, ...Object.fromEntries(times) } };
}

/** A group as a change to a round or a profile leaves it. One put back spares the players edited since. */
export function timedGroup(before: Group, after: Group, now: number, restores?: EditTimes): Group {
  const time = restores ? Object.values(restores).sort().pop() : isoTime(now);
  const players = after.players.flatMap((player) => {
    const part = indexPart(player.playerKey);
    if (!restores || !isEditedSince(before, { [part]: time ?? '' }, part)) return player;
    const standing = before.players.find(({ playerKey }) => playerKey === player.playerKey);
    return standing ? { ...player, handicapIndex: standing.handicapIndex } : [];
  });
  const group = restores ? { ...after, players } : after;
  return withTimes(group, changedParts('group', before, group), () => time);
}

/**
 * Notes when each part of a command's target changed: now, or as in the copy that the command `restores`.
 * A copy that would undo a later edit changes nothing.
 */
export function timedEffects(
  context: CommandContext,
  target: TargetKind,
  effects: Effects,
  restores?: EditTimes,
): Effects {
  const { actor, group, now } = context;
  const [before, after] = [target === 'profile' ? actor : context[target], effects[target]];
  if (!after) return effects;
  const changed = before || restores ? changedParts(target, before, after) : [];
  if (restores && changed.some((part) => isEditedSince(before, restores, part))) return {};
  // A round's times also tell how old its indexes are, so even one that was never edited has a time.
  const parts = !before && target === 'round' ? ['created', ...changed] : changed;
  return {
    ...effects,
    ...(target === 'round' &&
      group &&
      effects.group && { group: timedGroup(group, effects.group, now, restores) }),
    [target]: withTimes(after, parts, (part) => (restores ? restores[part] : isoTime(now))),
  };
}
