import { personKey, withRefs } from '../players';
import type { Round } from '../records';
import { isInTime } from './lateEntries';
import { leaversNamed, withLeaverBack } from './leavers';
import { completed } from './result';
import { roundScorer, type ScorerContext } from './who';

type Unchecked = Record<string, unknown>;

const timeIn = (given: unknown): string => (typeof given === 'string' ? given : '');

function withLeaversBack(context: ScorerContext, items: Unchecked[]): ScorerContext {
  const named = new Set(
    items.flatMap(({ playerKey, partnerKey, holderKey, foursomeId }) => [
      playerKey,
      partnerKey,
      holderKey,
      foursomeId,
    ]),
  );
  // A stored result gains a player only from an admin, or as soon after the end as a late score would count.
  const { endedAt } = context.round;
  if (endedAt && !context.isAdmin && !isInTime(context.round, endedAt, context.now)) return context;
  const round = leaversNamed(context.round, named)
    .filter(({ foursomeId }) => context.isAdmin || context.scorable.has(foursomeId))
    .reduce(withLeaverBack, context.round);
  if (round === context.round) return context;
  return roundScorer({
    ...context,
    round: round.result ? completed(round, round.result.scores, context.now) : round,
  });
}

function withClaimedIndexesBack({ round, group }: ScorerContext, items: Unchecked[]): Round {
  const claims = group?.claims.filter(({ indexes = {} }) => round.id in indexes) ?? [];
  if (claims.length === 0 || round.state !== 'upcoming') return round;
  const began = Math.min(
    ...items.map(({ filledAt, updatedAt }) => Date.parse(timeIn(filledAt ?? updatedAt)) || Infinity),
  );
  const later = new Map(
    claims.filter(({ at }) => Date.parse(at!) > began).map((claim) => [claim.profileId, claim]),
  );
  if (later.size === 0) return round;
  return withRefs(round, (ref) => {
    const { awaitsAdmin, ...listed } = ref;
    const claim = later.get(personKey(ref));
    return claim && awaitsAdmin ? { ...listed, indexUsed: claim.indexes![round.id], confirmed: true } : ref;
  });
}

/**
 * Players who seemed not to have begun may have been scoring with no signal. Their scores then take back what a
 * removal or a claim did meanwhile, as neither does to someone who has scored.
 */
export function asBegun(found: ScorerContext, given: unknown[]): ScorerContext {
  const items: Unchecked[] = given.map(Object);
  const context = withLeaversBack(found, items);
  return { ...context, round: withClaimedIndexesBack(context, items) };
}
