import { millisecondsInWeek } from 'date-fns/constants';
import type { Profile, Round } from './records';

/** What a link opens. With a foursome it scores, and without one it watches. */
export interface LinkTarget {
  targetId: string;
  foursomeId?: string | null;
}

export const LINK_ENDED = 'This link no longer works. Ask the organiser for a new one.';

const PREFIX = 'link:';

/** Stands where a profile's id would, and says all that the holder may do. A link's replacement has the same one. */
export const holderIdOf = ({ targetId, foursomeId }: LinkTarget): string =>
  PREFIX + (foursomeId ? `${targetId}:${foursomeId}` : targetId);

/** Undefined for an account's id. */
export function linkHeldBy(id: string): LinkTarget | undefined {
  if (!id.startsWith(PREFIX)) return undefined;
  const [targetId, foursomeId] = id.slice(PREFIX.length).split(':');
  return { targetId, foursomeId };
}

/** The foursome that this holder's link scores in the round, if any. */
export function linkedFoursomeId(round: Pick<Round, 'id'>, holderId: string): string | undefined {
  const link = linkHeldBy(holderId);
  return (link?.targetId === round.id && link.foursomeId) || undefined;
}

export function holderProfile(id: string): Profile {
  return { id, displayName: 'Link', handicapIndex: null, createdAt: new Date(0).toISOString() };
}

/** A link works until a week after the last of its rounds has ended. */
export const hasLapsed = (rounds: Pick<Round, 'endedAt'>[], now: number): boolean =>
  rounds.every(({ endedAt }) => endedAt !== null && now > Date.parse(endedAt) + millisecondsInWeek);
