import {
  administeredGroup,
  administeredRound,
  isRoundAdmin,
  scorableKeys,
  visibleGroup,
  visibleRound,
} from '../access';
import type { Foursome, Group, Round } from '../records';
import { Refusal } from '../refusal';
import type { CommandContext } from './types';

export interface GroupContext extends CommandContext {
  group: Group;
}

export interface RoundContext extends CommandContext {
  round: Round;
  isAdmin: boolean;
}

export interface ScorerContext extends RoundContext {
  /** Keys of players and balls. */
  scorable: Set<string>;
}

export const anyone = (context: CommandContext): CommandContext => context;

export function groupMember(context: CommandContext): GroupContext {
  return { ...context, group: visibleGroup(context.group, context.actor.id) };
}

export function groupAdmin(context: CommandContext): GroupContext {
  return { ...context, group: administeredGroup(context.group, context.actor.id) };
}

export function roundViewer(context: CommandContext): RoundContext {
  const round = visibleRound(context.round, context.group, context.actor.id);
  return { ...context, round, isAdmin: isRoundAdmin(round, context.group, context.actor.id) };
}

export function roundScorer(found: CommandContext): ScorerContext {
  const context = roundViewer(found);
  const scorable = scorableKeys(context.round, context.group, context.actor.id);
  if (scorable.size === 0)
    throw new Refusal('not_allowed', 'Only this round’s players and admins can score it.');
  return { ...context, scorable };
}

export const notYourFoursome = (): Refusal => new Refusal('not_allowed', 'That is not your foursome.');

/** One that the user is in, or was in before a move that their phone may not know of. */
export function scorableFoursome({ round, isAdmin, scorable }: ScorerContext, foursomeId: string): Foursome {
  const foursome = round.foursomes.find(({ id }) => id === foursomeId);
  if (!foursome) throw new Refusal('invalid', 'That foursome is not in this round.');
  if (isAdmin || scorable.has(foursomeId)) return foursome;
  throw notYourFoursome();
}

export function roundAdmin(context: CommandContext): RoundContext {
  return {
    ...context,
    round: administeredRound(context.round, context.group, context.actor.id),
    isAdmin: true,
  };
}
