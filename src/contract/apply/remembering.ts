import { isSame } from '../isSame';
import { personKey, playersOf } from '../players';
import type { Course, Group, PlayerRef, Round, UsualPlayer } from '../records';
import { withPlayers } from './groups';

function learnt(
  usual: UsualPlayer,
  was: PlayerRef | undefined,
  ref: PlayerRef,
  round: Round,
  course?: Course,
): UsualPlayer {
  const hasNewIndex = !was || (ref.confirmed && (was.awaitsAdmin || was.indexUsed !== ref.indexUsed));
  const ownTees = ref.teeId ? round.otherTees[ref.teeId] : undefined;
  // Their usual tees are kept through a round on a course without them, or one in which everyone plays from them.
  const couldHaveUsual = course?.tees.some(({ id, name }) => name === usual.teeName && id !== round.teeId);
  const hasNewTees = ref.teeId !== was?.teeId || (!was && couldHaveUsual);
  return {
    ...usual,
    // The listed index must outlast the group's own, which may lapse or be turned off.
    ...(hasNewIndex && ref.groupIndex === undefined && { handicapIndex: ref.indexUsed }),
    ...(hasNewTees && { teeName: ownTees?.teeName }),
  };
}

/** The group with what a change to one of its rounds says of its players and awards. Undefined with nothing to learn. */
export function remembering(
  group: Group | undefined,
  before: Round | undefined,
  round: Round,
  course?: Course,
): Group | undefined {
  if (!group) return undefined;
  const usual = new Map(group.players.map((player) => [player.playerKey, player]));
  const earlier = new Map(playersOf(before ?? { foursomes: [] }).map((ref) => [ref.playerKey, ref]));
  const players = playersOf(round).flatMap((ref) => {
    const { playerKey, kind, name } = ref;
    const was = earlier.get(playerKey);
    const known = usual.get(personKey(ref));
    // A correction of the past says nothing of today.
    if (known) return round.result ? [] : learnt(known, was, ref, round, course);
    if (was || group.deletedIds?.includes(personKey(ref))) return [];
    return learnt({ playerKey: personKey(ref), kind, name, handicapIndex: null }, was, ref, round);
  });
  const updated = withPlayers(group, players);
  const hasNewAwards =
    !round.result && round.awards.length > 0 && !isSame(round.awards, before?.awards ?? group.awards);
  if (hasNewAwards) return { ...updated, awards: round.awards };
  return updated === group ? undefined : updated;
}
