import { oncePer } from '@/golf/maps';
import { linkedFoursomeId, linkHeldBy } from './links';
import { keysIn, ownRef } from './players';
import type { Group, Round } from './records';
import { Refusal } from './refusal';

const adminsOnly = (): Refusal => new Refusal('not_allowed', 'Only an admin of the group can do that.');

export function isRoundAdmin(round: Round, group: Group | undefined, profileId: string): boolean {
  return round.groupId === null ? round.ownerId === profileId : !!group?.adminIds.includes(profileId);
}

/** A group that is hidden from this user is refused in the same words as one that does not exist. */
export function visibleGroup(group: Group | undefined, profileId: string): Group {
  if (group?.memberIds.includes(profileId)) return group;
  throw new Refusal('not_found', 'That group no longer exists, or you are not in it.');
}

export function administeredGroup(group: Group | undefined, profileId: string): Group {
  const visible = visibleGroup(group, profileId);
  if (visible.adminIds.includes(profileId)) return visible;
  throw adminsOnly();
}

export function canSeeRound(round: Round, group: Group | undefined, profileId: string): boolean {
  if (linkHeldBy(profileId)?.targetId === round.id) return true;
  return round.groupId === null ? round.ownerId === profileId : !!group?.memberIds.includes(profileId);
}

export function noSuchRound(): Refusal {
  return new Refusal('not_found', 'That round was deleted, or you are not in its group.');
}

export function visibleRound(round: Round | undefined, group: Group | undefined, profileId: string): Round {
  if (round && canSeeRound(round, group, profileId)) return round;
  throw noSuchRound();
}

export function administeredRound(
  round: Round | undefined,
  group: Group | undefined,
  profileId: string,
): Round {
  const visible = visibleRound(round, group, profileId);
  if (isRoundAdmin(visible, group, profileId)) return visible;
  throw adminsOnly();
}

/** The holder of a scoring link goes by the foursome's own id. */
function matesOf(round: Round, profileId: string): Set<string> {
  const ownKey = linkedFoursomeId(round, profileId) ?? ownRef(round, profileId)?.playerKey ?? profileId;
  const present = round.foursomes.map((foursome) => [...keysIn(round, foursome), foursome.id]);
  const left = (round.leavers ?? []).map(({ order, foursomeId }) => [...order, foursomeId]);
  return new Set(
    [...present, ...round.pastFoursomes, ...left].filter((keys) => keys.includes(ownKey)).flat(),
  );
}

/** The players and balls that a user scores. Former mates count: a phone with no signal cannot know of a move. */
export function scorableKeys(round: Round, group: Group | undefined, profileId: string): Set<string> {
  if (!isRoundAdmin(round, group, profileId)) return matesOf(round, profileId);
  return everyKey(round);
}

const everyKey = oncePer(
  (round: Round) => new Set(round.foursomes.flatMap((foursome) => keysIn(round, foursome))),
);
