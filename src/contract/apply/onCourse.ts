import { ballPlayedBy, hasScore } from '@/golf/balls';
import { holesOf } from '@/golf/contest';
import { playingOrder } from '@/golf/order';
import type { Scores } from '@/golf/types';
import { scoresOf } from '../cells';
import { isSame } from '../isSame';
import { foursomeOf, refNamed } from '../players';
import type { Mark, PlayerRef, Round } from '../records';
import { Refusal } from '../refusal';
import { outSchema, startHoleSchema } from '../schemas/round';
import { iso, noLaterThan } from '../stamps';
import { asBegun } from './begunOffline';
import { command } from './command';
import { isLate } from './lateEntries';
import { leaversNamed } from './leavers';
import { guessOf, withMarkJudged } from './marks';
import { settled } from './result';
import { checkStartHoles } from './roundChecks';
import type { Effects } from './types';
import { notYourFoursome, roundScorer, scorableFoursome, type ScorerContext } from './who';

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

/** A stamp from the future comes down to now, or to just after the one that stands. */
function stampFor(context: ScorerContext, updatedAt?: string, standing = iso(0)): string {
  if (!updatedAt && isLate(context))
    throw new Refusal('not_allowed', 'This round is over, so only an admin can change it.');
  return noLaterThan(Math.max(context.now, Date.parse(standing) + 1), updatedAt);
}

function marking(context: ScorerContext, mark: Mark): Effects {
  const { round: before, entries, now } = context;
  const round = withMarkJudged(context, mark);
  return isSame(round, before) ? {} : { round: settled(before, round, scoresOf(before, entries), now) };
}

export const markOut = command({
  label: 'Mark a player as out, or back in',
  target: 'round',
  path: '/rounds/:id/out',
  schema: outSchema,
  who: roundScorer,
  readsEntries: true,
  apply(context, { playerKey, out, satOut, updatedAt }) {
    const { round, entries, scorable } = context;
    const ref = refNamed(round, playerKey);
    if (!ref && leaversNamed(round, new Set([playerKey])).length > 0) return {};
    if (!ref) throw new Refusal('invalid', 'That player is not in this round.');
    if (!scorable.has(ref.playerKey)) throw notYourFoursome();
    return marking(context, {
      playerKey: ref.playerKey,
      out,
      satOut: satOut ?? satOutAfterMark(round, scoresOf(round, entries), ref, out),
      updatedAt: stampFor(context, updatedAt, ref.markedAt),
    });
  },
});

export const setStartHole = command({
  label: 'Set the starting hole',
  target: 'round',
  path: '/rounds/:id/start-hole',
  schema: startHoleSchema,
  who: roundScorer,
  readsEntries: true,
  apply(found, { foursomeId, startHole, updatedAt, guessed }) {
    const context = asBegun(found, [{ foursomeId }]);
    const foursome = scorableFoursome(context, foursomeId);
    checkStartHoles({ ...context.round, foursomes: [{ ...foursome, startHole }] });
    if (guessed) return marking(context, guessOf(foursomeId, startHole));
    return marking(context, {
      foursomeId,
      startHole,
      updatedAt: stampFor(context, updatedAt, foursome.startSetAt),
    });
  },
});
