import { ballPlayedBy, hasScore } from '@/golf/balls';
import { holesOf } from '@/golf/contest';
import { playingOrder } from '@/golf/order';
import type { Scores } from '@/golf/types';
import { enteredAt, scoresOf } from '../cells';
import { foursomeOf, refNamed, withRefs } from '../players';
import type { PlayerRef, Round } from '../records';
import { Refusal } from '../refusal';
import { outSchema, startHoleSchema } from '../schemas/round';
import { noLaterThan } from '../stamps';
import { firstScore } from '../startOfPlay';
import { command } from './command';
import { isInTime } from './lateEntries';
import { leaversNamed } from './leavers';
import { settled } from './result';
import { checkStartHoles } from './roundChecks';
import { roundScorer, type ScorerContext } from './who';

/** The holes that a player misses if they are marked out, or back in, as the scores stand. */
export function satOutAfterMark(round: Round, scores: Scores, ref: PlayerRef, out: boolean): number[] {
  const { id, startHole } = foursomeOf(round, ref.playerKey)!;
  const ballKey = ballPlayedBy(round, ref.playerKey)!.playerKey;
  const order = playingOrder(holesOf(round), startHole);
  const lastDone = order.findLastIndex(
    (hole) => hasScore(scores, ballKey, hole) || scores.picks[id]?.[hole] !== undefined,
  );
  return order.filter((hole, turn) => (turn > lastDone ? out : ref.satOut?.includes(hole)));
}

/** Like a score, what a scorer did on the course still lands if it was done before the end. Gives its stamp. */
function stampFor(
  { round, scorable, isAdmin, now }: ScorerContext,
  players: PlayerRef[],
  updatedAt?: string,
): string {
  if (!players.every(({ playerKey }) => scorable.has(playerKey))) {
    throw new Refusal('not_allowed', 'That is not your foursome.');
  }
  const stamp = noLaterThan(now, updatedAt);
  if (isAdmin || !round.result || (updatedAt && isInTime(round, stamp, now))) return stamp;
  throw new Refusal('not_allowed', 'This round is over, so only an admin can change it.');
}

export const markOut = command({
  label: 'Mark a player as out, or back in',
  target: 'round',
  path: '/rounds/:id/out',
  schema: outSchema,
  who: roundScorer,
  readsEntries: true,
  apply(context, { playerKey, out, satOut, updatedAt }) {
    const { round, entries, now } = context;
    const ref = refNamed(round, playerKey);
    if (!ref && leaversNamed(round, new Set([playerKey])).length > 0) return {};
    if (!ref) throw new Refusal('invalid', 'That player is not in this round.');
    const markedAt = stampFor(context, [ref], updatedAt);
    if (markedAt < (ref.markedAt ?? '')) return {};
    const scores = scoresOf(round, entries);
    const marked: PlayerRef = {
      ...ref,
      out,
      markedAt,
      satOut: satOut ?? satOutAfterMark(round, scores, ref, out),
      // Someone who turns up after all must not stop the whole field from scoring.
      confirmed: ref.confirmed || (!!ref.out && !out && round.state !== 'upcoming' && !ref.awaitsAdmin),
    };
    return {
      round: settled(
        round,
        withRefs(round, (each) => (each === ref ? marked : each)),
        scores,
        now,
      ),
    };
  },
});

export const setStartHole = command({
  label: 'Set the starting hole',
  target: 'round',
  path: '/rounds/:id/start-hole',
  schema: startHoleSchema,
  who: roundScorer,
  readsEntries: true,
  apply(context, { foursomeId, startHole, updatedAt, guessed }) {
    const { round: before, entries, now } = context;
    const foursome = before.foursomes.find(({ id }) => id === foursomeId);
    if (!foursome) throw new Refusal('invalid', 'That foursome is not in this round.');
    const startSetAt = stampFor(context, foursome.playerRefs, updatedAt);
    if (startSetAt < (foursome.startSetAt ?? '')) return {};
    const first = guessed && firstScore(before, foursome, entries);
    // A guess is worth nothing if it was made without seeing another scorer's earlier holes.
    if (first && first.enteredBy !== context.actor.id && enteredAt(first) < startSetAt) return {};
    const { plannedStart = foursome.startHole, ...others } = foursome;
    const how = guessed ? plannedStart !== startHole && { plannedStart } : { startSetAt };
    const foursomes = before.foursomes.map((each) =>
      each === foursome ? { ...others, startHole, ...how } : each,
    );
    const round = { ...before, foursomes };
    checkStartHoles(round);
    return { round: settled(before, round, scoresOf(before, entries), now) };
  },
});
