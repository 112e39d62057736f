import type { InferOutput } from 'valibot';
import { administeredGroup, administeredRound } from '../access';
import { hasAnyScore, scoresOf } from '../cells';
import { personKey, playersOf } from '../players';
import type { Group, PlayerRef, Round } from '../records';
import { Refusal } from '../refusal';
import type { arrivalsSchema, newRoundSchema, RoundDetails, roundEditSchema } from '../schemas/round';
import { knownCourse } from './courses';
import { checkField, foursomesFrom, regrouped } from './field';
import { withPlayers } from './groups';
import { detailsIn, rebased, withArrivals } from './rebase';
import { settled } from './result';
import type { Effects, CommandContext } from './types';

type Schedule = Pick<Round, 'name' | 'teeTime' | 'teeIntervalMinutes'>;
type Game = Pick<Round, 'courseId' | 'teeId' | 'format' | 'allowancePct' | 'houseRules'>;
type Venue = Pick<Round, 'courseName' | 'teeName' | 'card'>;

const scheduleOf = ({ name, teeTime, teeIntervalMinutes }: Schedule): Schedule => ({
  name,
  teeTime,
  teeIntervalMinutes,
});

export function gameOf({ courseId, teeId, format, allowancePct, houseRules }: Game): Game {
  if (format === 'house' && !houseRules) {
    throw new Refusal('invalid', 'House rules need points for winning a hole and for a birdie.');
  }
  return { courseId, teeId, format, allowancePct, houseRules: format === 'house' ? houseRules : null };
}

/** A copy, so that later edits to the course change no result. */
function venueOf(context: CommandContext, teeId: string): Venue {
  const { name, holes, par, strokeIndex, tees } = knownCourse(context.course);
  const tee = tees.find(({ id }) => id === teeId);
  if (!tee) throw new Refusal('invalid', `${name} has no such tees. Choose them again.`);
  return {
    courseName: name,
    teeName: tee.name,
    card: { holes, par, strokeIndex, rating: tee.rating, slope: tee.slope },
  };
}

/** The group remembers these players and their indexes. Undefined when it has nothing to learn. */
export function remembering(group: Group | undefined, refs: PlayerRef[]): Group | undefined {
  if (!group) return undefined;
  const usual = new Map(group.players.map((player) => [player.playerKey, player]));
  const present = refs.filter(({ playerKey }) => !group.deletedIds?.includes(playerKey));
  const players = present.map((ref) => ({
    ...(usual.get(personKey(ref)) ?? { playerKey: ref.playerKey, kind: ref.kind, name: ref.name }),
    handicapIndex: ref.indexUsed,
  }));
  const updated = withPlayers(group, players);
  return updated === group ? undefined : updated;
}

export function createRound(context: CommandContext, body: InferOutput<typeof newRoundSchema>): Effects {
  const { actor, group, round: existing } = context;
  if (existing && existing.ownerId !== actor.id)
    throw new Refusal('taken', 'Another round already has that id.');
  if (existing) {
    administeredRound(existing, group, actor.id);
    return {};
  }
  if (body.groupId !== null) administeredGroup(group, actor.id);
  const round: Round = {
    id: body.id,
    groupId: body.groupId,
    ownerId: actor.id,
    state: 'upcoming',
    ...scheduleOf(body),
    ...gameOf(body),
    ...venueOf(context, body.teeId),
    foursomes: foursomesFrom(body.foursomes, context),
    pastLineups: [],
    heldIds: [],
    endedAt: null,
    result: null,
  };
  checkField(round);
  return { round, group: remembering(group, playersOf(round)) };
}

/** `before` with these foursomes and settings. */
function redrawn(
  context: CommandContext,
  before: Round,
  draw: RoundDetails['foursomes'],
  settings?: Partial<Round>,
): Effects {
  const scores = scoresOf(before, context.entries);
  const round: Round = { ...regrouped(before, scores, foursomesFrom(draw, context)), ...settings };
  checkField(round);
  const stayers = new Set(playersOf(before));
  const newcomers = playersOf(round).filter((ref) => !stayers.has(ref));
  return { round: settled(round, scores, context.now), group: remembering(context.group, newcomers) };
}

export function editRound(
  context: CommandContext,
  { base, ...edit }: InferOutput<typeof roundEditSchema>,
): Effects {
  const { actor, group, entries } = context;
  const before = administeredRound(context.round, group, actor.id);
  if (before.state === 'completed') {
    throw new Refusal('wrong_state', 'This round is over. Only its scores and handicaps can be corrected.');
  }
  const details = base ? rebased(edit, base, detailsIn(before)) : edit;
  const game = gameOf(details);
  const underWay = hasAnyScore(scoresOf(before, entries));
  if (underWay && JSON.stringify(game) !== JSON.stringify(gameOf(before))) {
    throw new Refusal(
      'wrong_state',
      'Scores are in, so the course, tees, format and handicap percentage are fixed.',
    );
  }
  // The course at hand is the one that the edit names, which someone else may have changed since.
  const keepsCard = underWay || details.courseId !== edit.courseId;
  return redrawn(context, before, details.foursomes, {
    ...scheduleOf(details),
    ...game,
    ...(!keepsCard && venueOf(context, details.teeId)),
  });
}

/** A completed round takes them too: it can complete while the admin who added them has no signal. */
export function addPlayers(context: CommandContext, arrivals: InferOutput<typeof arrivalsSchema>): Effects {
  const before = administeredRound(context.round, context.group, context.actor.id);
  const { foursomes } = detailsIn(before);
  const draw = withArrivals(foursomes, arrivals.foursomes);
  return draw === foursomes ? {} : redrawn(context, before, draw);
}

export function deleteRound({ round: found, group, actor }: CommandContext): Effects {
  const round = administeredRound(found, group, actor.id);
  if (round.groupId !== null && round.state !== 'upcoming') {
    throw new Refusal('wrong_state', 'Only an upcoming tournament can be deleted.');
  }
  return { deletedRoundId: round.id };
}
