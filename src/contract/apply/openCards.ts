import { millisecondsInMinute } from 'date-fns/constants';
import { hasFullCard, isFullyScored } from '@/golf/progress';
import type { Scores } from '@/golf/types';
import { scoresOf } from '../cells';
import type { Entry, Round } from '../records';
import { scorerSchema } from '../schemas/entries';
import { type Author, iso } from '../stamps';
import { command } from './command';
import { completedIfDone } from './result';
import { roundScorer } from './who';

const CARD_OPEN_MS = 10 * millisecondsInMinute;

const scorerKey = ({ enteredBy, deviceId = '' }: Author): string => `${enteredBy} ${deviceId}`;

export const hasOpenCard = (round: Round, scorer: Author): boolean => scorerKey(scorer) in round.openCards;

/** When the last open card lapses, or null with none. */
export function cardsLapseAt({ openCards }: Round): string | null {
  const times = Object.values(openCards).map(Date.parse);
  return times.length > 0 ? iso(Math.max(...times) + CARD_OPEN_MS) : null;
}

/** Closes the cards that have had no entry for ten minutes, and `finisher`'s. That may complete the round. */
export function withCardsClosed(round: Round, scores: Scores, now: number, finisher?: Author): Round {
  const all = Object.entries(round.openCards);
  const open = all.filter(
    ([key, at]) => Date.parse(at) + CARD_OPEN_MS > now && key !== (finisher && scorerKey(finisher)),
  );
  return completedIfDone(
    open.length === all.length ? round : { ...round, openCards: Object.fromEntries(open) },
    scores,
    now,
  );
}

/** Only a full card is noted as open, so that the round is not sent to every phone with every score. */
export function withCardOpen(round: Round, scores: Scores, entered: Entry[], now: number): Round {
  if (round.state !== 'live' || entered.length === 0) return round;
  const isOpen =
    hasOpenCard(round, entered[0]) ||
    entered.some((entry) => 'playerKey' in entry && hasFullCard(round, scores, entry.playerKey)) ||
    (entered.some((entry) => 'foursomeId' in entry) && isFullyScored(round, scores));
  return isOpen ? { ...round, openCards: { ...round.openCards, [scorerKey(entered[0])]: iso(now) } } : round;
}

export const finishCard = command({
  label: 'Finish the card',
  target: 'round',
  path: '/rounds/:id/finish',
  schema: scorerSchema,
  who: roundScorer,
  readsEntries: true,
  apply({ round: before, entries, actor, now }, { deviceId }) {
    const round = withCardsClosed(before, scoresOf(before, entries), now, { enteredBy: actor.id, deviceId });
    return round === before ? {} : { round };
  },
});
