import { millisecondsInHour } from 'date-fns/constants';
import { isRoundAdmin } from '@/contract/access';
import { ownRef } from '@/contract/players';
import type { Group, Round } from '@/contract/records';
import { foursomeTeeTime } from '@/golf/draw/edit';
import { oldestFirst } from '@/golf/inTime';

/** When a round's day is over. If it is still unfinished then, it is no longer the next or the current one. */
export const lapsesAt = ({ teeTime }: Round): number => Date.parse(teeTime) + 12 * millisecondsInHour;

export interface Agenda {
  /** Latest first. */
  live: Round[];
  /** Soonest first. */
  upcoming: Round[];
  /** Latest first, void ones too. */
  played: Round[];
}

export function agendaOf(rounds: readonly Round[]): Agenda {
  const inOrder = oldestFirst(rounds);
  const inState = (state: Round['state']): Round[] =>
    inOrder.filter((round) => (round.void ? 'completed' : round.state) === state);
  return {
    live: inState('live').reverse(),
    upcoming: inState('upcoming'),
    played: inState('completed').reverse(),
  };
}

/** The soonest round that the user plays in or, failing that, the soonest of their groups. */
export function nextRound({ upcoming }: Agenda, profileId: string, now: number): Round | undefined {
  const ahead = upcoming.filter((round) => lapsesAt(round) > now);
  return ahead.find((round) => ownRef(round, profileId)) ?? ahead[0];
}

/** The played rounds whose late scores wait for this user's decision. */
export function awaitingReview({ played }: Agenda, groups: Group[], profileId: string): Round[] {
  const groupOf = ({ groupId }: Round): Group | undefined => groups.find(({ id }) => id === groupId);
  return played.filter((round) => round.heldIds.length > 0 && isRoundAdmin(round, groupOf(round), profileId));
}

/** When the user's own foursome goes off, or the first if they are not playing. */
export function ownTeeTime(round: Round, profileId: string): Date {
  const place = round.foursomes.findIndex(({ playerRefs }) =>
    playerRefs.some((ref) => ref.profileId === profileId),
  );
  return foursomeTeeTime(round.teeTime, Math.max(0, place), round.teeIntervalMinutes);
}
