import * as v from 'valibot';
import { LIMITS } from '../limits';
import { handicapIndex, line, uuid, wholeNumber } from './fields';
import { handicapRulesSchema, seasonRulesSchema } from './league';

const groupName = line('a name for the group', LIMITS.name);

export const guestName = line('the guest’s name', LIMITS.guestName);

const guests = v.pipe(
  v.array(v.object({ playerKey: uuid, name: guestName, handicapIndex: v.optional(handicapIndex, null) })),
  v.maxLength(LIMITS.playersPerGroup, `A group has at most ${LIMITS.playersPerGroup} players.`),
);

export const newGroupSchema = v.object({
  id: uuid,
  name: groupName,
  guests: v.optional(guests, []),
  roundId: v.optional(uuid),
});

export const groupDetailsSchema = v.object({
  name: v.optional(groupName),
  seasonYear: v.optional(wholeNumber('The season', 1900, 2999)),
  handicaps: v.nullish(handicapRulesSchema),
  season: v.nullish(seasonRulesSchema),
});

export const guestListSchema = v.object({ guests });

export const playerChoiceSchema = v.object({ playerKey: uuid });

export const removalSchema = v.object({
  playerKey: uuid,
  /** A member who is removed still has the group's link, and could follow it with a new account. */
  withdrawInvite: v.optional(v.boolean()),
});

export const mergeSchema = v.object({ playerKey: uuid, intoKey: uuid });
