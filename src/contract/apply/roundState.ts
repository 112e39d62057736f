import type { InferOutput } from 'valibot';
import { administeredRound } from '../access';
import { hasAnyScore, hasScored, scoresOf } from '../cells';
import { playersOf } from '../players';
import type { PlayerRef } from '../records';
import { Refusal } from '../refusal';
import type { endingSchema } from '../schemas/round';
import { checkField, regrouped } from './field';
import { completed } from './result';
import type { Effects, CommandContext } from './types';

export function startRound({ round: found, group, actor }: CommandContext): Effects {
  const round = administeredRound(found, group, actor.id);
  if (round.state === 'completed') throw new Refusal('wrong_state', 'This round is already over.');
  return round.state === 'live' ? {} : { round: { ...round, state: 'live' } };
}

export function revertRound({ round: found, group, actor, entries }: CommandContext): Effects {
  const round = administeredRound(found, group, actor.id);
  if (round.state === 'completed') throw new Refusal('wrong_state', 'This round is already over.');
  if (hasAnyScore(scoresOf(round, entries))) {
    throw new Refusal('wrong_state', 'Someone has scored, so the round cannot return to Upcoming.');
  }
  return round.state === 'upcoming' ? {} : { round: { ...round, state: 'upcoming' } };
}

/** A round that is already over can still lose its no-shows, such as a latecomer who never came. */
export function endRound(context: CommandContext, { noShows }: InferOutput<typeof endingSchema>): Effects {
  const before = administeredRound(context.round, context.group, context.actor.id);
  if (before.state === 'upcoming') throw new Refusal('wrong_state', 'This round has not started.');
  const scores = scoresOf(before, context.entries);
  const isAbsent = ({ playerKey }: PlayerRef): boolean =>
    noShows.includes(playerKey) && !hasScored(scores, playerKey);
  if (before.state === 'completed' && !playersOf(before).some(isAbsent)) return {};
  const foursomes = before.foursomes
    .map((each) => ({
      ...each,
      playerRefs: each.playerRefs.filter((ref) => !noShows.includes(ref.playerKey)),
    }))
    .filter(({ playerRefs }) => playerRefs.length > 0);
  const round = regrouped(before, scores, foursomes);
  checkField(round);
  return { round: completed(round, scores, context.now) };
}
