import { holesOf, usesHouseRules, usesPicks } from '@/golf/contest';
import type { Scores } from '@/golf/types';
import { administeredGroup, administeredRound } from '../access';
import { withAbsences } from '../attendance';
import { scoresOf } from '../cells';
import { playersOf, withRefs } from '../players';
import type { Round } from '../records';
import { Refusal } from '../refusal';
import { roundToCreateSchema } from '../schemas/pastScores';
import { arrivalsSchema, nothingSchema, type RoundDetails, roundEditSchema } from '../schemas/round';
import { withStartsFollowed } from '../startOfPlay';
import { UNPLAYED } from '../unplayed';
import { command } from './command';
import { foursomesFrom, pastFoursomesAfter } from './field';
import { refsIn, withLatecomersMatched } from './latecomers';
import { withLeaversNoted } from './leavers';
import { satOutAfterMark } from './onCourse';
import { withPastScores } from './pastScores';
import { detailsAfter, detailsIn, withArrivals } from './rebase';
import { remembering } from './remembering';
import { settled } from './result';
import { checkRound, checkScoresKept } from './roundChecks';
import type { CommandContext, Effects } from './types';
import { venueOf, withPlayersTees } from './venue';
import { anyone, roundAdmin, type RoundContext } from './who';

type Unarranged = typeof UNPLAYED & Pick<Round, 'id' | 'groupId' | 'ownerId'>;

function arranged(
  context: CommandContext,
  start: Unarranged,
  details: RoundDetails,
  refreshCard?: boolean,
): Round {
  const venue = venueOf(context, details, refreshCard);
  const { teeName, card } = venue.teeCard(details.teeId);
  const drawn: Round = {
    ...start,
    ...details,
    houseRules: usesHouseRules(details) ? details.houseRules : null,
    courseName: venue.courseName,
    teeName,
    card,
    foursomes: foursomesFrom(details.foursomes, holesOf({ nine: details.nine, card }), context),
  };
  return withPlayersTees(drawn, venue, context.round);
}

/** A latecomer sat out the holes already picked, so those keep the Wolf that they had. */
function withLatecomers(round: Round, before: Round, scores: Scores): Round {
  const known = new Set(playersOf(before).map(({ playerKey }) => playerKey));
  return withRefs(round, (ref) => {
    if (known.has(ref.playerKey) || !usesPicks(round)) return ref;
    const satOut = satOutAfterMark(round, scores, { ...ref, satOut: [...holesOf(round)] }, false);
    return satOut.length > 0 ? { ...ref, satOut } : ref;
  });
}

export function rearranged(context: RoundContext, details: RoundDetails, refreshCard?: boolean): Effects {
  const { round: before, group, entries, now } = context;
  const scores = scoresOf(before, entries);
  const changed = arranged(context, before, details, refreshCard);
  checkScoresKept(before, changed, scores);
  checkRound(changed);
  const noted = before.state === 'upcoming' ? changed : withLeaversNoted(before, changed);
  const round = {
    ...withStartsFollowed(withAbsences(before, withLatecomers(noted, before, scores), group), entries),
    pastFoursomes: pastFoursomesAfter(before, changed),
  };
  return { round: settled(before, round, scores, now), group: remembering(group, before, round) };
}

export const createRound = command({
  label: 'Create the round',
  target: 'round',
  path: '/rounds',
  schema: roundToCreateSchema,
  who: anyone,
  names: ({ courseId, groupId }) => ({ courseId, groupId: groupId ?? undefined }),
  lists: refsIn,
  apply(context, { id, groupId, cards, ...details }) {
    const { actor, group, round: existing } = context;
    // Two admins who bring the same past scores mean the same round.
    if (existing && existing.ownerId !== actor.id && !cards)
      throw new Refusal('taken', 'Another round already has that id.');
    if (existing) {
      administeredRound(existing, group, actor.id);
      return {};
    }
    if (groupId !== null) administeredGroup(group, actor.id);
    const drawn = arranged(context, { id, groupId, ownerId: actor.id, ...UNPLAYED }, details);
    checkRound(drawn);
    const round = cards ? withPastScores(drawn, cards, context.now) : drawn;
    return { round, group: remembering(group, undefined, round, context.course) };
  },
});

export const editRound = command({
  label: 'Change the round',
  target: 'round',
  path: '/rounds/:id',
  schema: roundEditSchema,
  who: roundAdmin,
  names: ({ courseId }) => ({ courseId }),
  readsEntries: true,
  lists: refsIn,
  apply(found, given) {
    const [context, edit] = withLatecomersMatched(found, given);
    return rearranged(context, detailsAfter(edit, context.round), edit.refreshCard);
  },
});

export const addPlayers = command({
  label: 'Add players',
  target: 'round',
  path: '/rounds/:id/players',
  schema: arrivalsSchema,
  who: roundAdmin,
  readsEntries: true,
  lists: refsIn,
  apply(found, given) {
    const [context, arrivals] = withLatecomersMatched(found, given);
    const details = detailsIn(context.round);
    const foursomes = withArrivals(details.foursomes, arrivals.foursomes);
    const isRepeat = foursomes === details.foursomes && context.round === found.round;
    return isRepeat ? {} : rearranged(context, { ...details, foursomes });
  },
});

export const deleteRound = command({
  label: 'Delete the round',
  target: 'round',
  path: '/rounds/:id/delete',
  schema: nothingSchema,
  who: roundAdmin,
  unless: ({ round }) =>
    round.groupId !== null && round.state !== 'upcoming' && 'Only an upcoming tournament can be deleted.',
  apply: ({ round }) => ({ deletedRoundId: round.id }),
});
