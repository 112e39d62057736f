import { millisecondsInHour } from 'date-fns/constants';
import { ownRef } from '@/contract/players';
import type { Round } from '@/contract/records';

/** A round that nobody has started this long after its tee time is no longer the next one. */
const LATE_START = 12 * millisecondsInHour;

export interface Agenda {
  /** Latest first. */
  live: Round[];
  /** Soonest first. */
  upcoming: Round[];
  /** Latest first. */
  played: Round[];
}

// Times are stored in UTC and at one length, so they sort as text.
const soonestFirst = (a: Round, b: Round): number =>
  Number(a.teeTime > b.teeTime) - Number(a.teeTime < b.teeTime);

export function agendaOf(rounds: readonly Round[]): Agenda {
  const inOrder = [...rounds].sort(soonestFirst);
  const inState = (state: Round['state']): Round[] => inOrder.filter((round) => round.state === state);
  return {
    live: inState('live').reverse(),
    upcoming: inState('upcoming'),
    played: inState('completed').reverse(),
  };
}

/** The soonest round that the user plays in or, failing that, the soonest of their groups. */
export function nextRound({ upcoming }: Agenda, profileId: string, now: number): Round | undefined {
  const ahead = upcoming.filter(({ teeTime }) => Date.parse(teeTime) + LATE_START > now);
  return ahead.find((round) => ownRef(round, profileId)) ?? ahead[0];
}
