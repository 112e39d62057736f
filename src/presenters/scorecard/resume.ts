import { millisecondsInHour } from 'date-fns/constants';
import { hasOpenCard } from '@/contract/apply/openCards';
import type { Round } from '@/contract/records';
import { holesOf } from '@/golf/contest';
import type { Scores } from '@/golf/types';
import type { LocalStore } from '@/services/store/LocalStore';
import { authorOf, scorersScores } from '@/services/store/scoring';
import { roundData } from '../roundData';
import { isBegun, isMidCard, openingHole } from './progress';
import { CARD_CHOICE_KEY, type CardChoice, type ScorersCard, scorersCard } from './scorersCard';

const LAST_CARD_KEY = 'openCard';
/** Long enough for a rain delay or a flat battery, and over by the next morning. */
const RECENT_MS = 4 * millisecondsInHour;

interface LastCard {
  roundId: string;
  at: number;
  turnedTo?: {
    foursomeId: string;
    hole: number;
    /** The hole that was in play when the user left the Hole tab. */
    leftOn?: number;
  };
}

export function rememberCard(
  store: LocalStore,
  roundId: string,
  { foursome }: ScorersCard,
  hole: number,
): void {
  const turnedTo = hole === foursome.startHole ? undefined : { foursomeId: foursome.id, hole };
  store.setDeviceValue(LAST_CARD_KEY, { roundId, at: store.now(), turnedTo } satisfies LastCard);
}

export function forgetCard(store: LocalStore): void {
  if (store.deviceValue(LAST_CARD_KEY)) store.setDeviceValue(LAST_CARD_KEY, undefined);
}

function recentCard(store: LocalStore): LastCard | undefined {
  const last = store.deviceValue<LastCard>(LAST_CARD_KEY);
  return last && store.now() - last.at < RECENT_MS ? last : undefined;
}

/** For leaving the Hole tab. A card that was left for Home stays forgotten. */
export function rememberHole(
  store: LocalStore,
  round: Round,
  card: ScorersCard,
  scores: Scores,
  hole: number,
): void {
  const last = recentCard(store);
  if (last?.roundId !== round.id) return;
  const turnedTo = { foursomeId: card.foursome.id, hole, leftOn: openingHole(round, card, scores) };
  store.setDeviceValue(LAST_CARD_KEY, { ...last, turnedTo } satisfies LastCard);
}

function turnOn(store: LocalStore, round: Round, { foursome }: ScorersCard): LastCard['turnedTo'] {
  const { roundId, turnedTo } = recentCard(store) ?? {};
  const isThisCard = roundId === round.id && turnedTo?.foursomeId === foursome.id;
  return isThisCard && holesOf(round).includes(turnedTo.hole) ? turnedTo : undefined;
}

/** The next hole to score. Until a score shows where play is, only the hole that the user turned to does. */
export function holeToScore(store: LocalStore, round: Round, card: ScorersCard, scores: Scores): number {
  const turnedTo = turnOn(store, round, card);
  return turnedTo && !isBegun(card, scores) ? turnedTo.hole : openingHole(round, card, scores);
}

/** The Hole tab opens where it was left, unless play has moved on since. */
export function holeToShow(store: LocalStore, round: Round, card: ScorersCard, scores: Scores): number {
  const turnedTo = turnOn(store, round, card);
  if (!turnedTo?.leftOn) return holeToScore(store, round, card, scores);
  const inPlay = openingHole(round, card, scores);
  return turnedTo.leftOn === inPlay ? turnedTo.hole : inPlay;
}

/** The round whose card the user was in the middle of, or had yet to finish, when the app closed. */
export function roundToResume(store: LocalStore): string | undefined {
  const last = recentCard(store);
  const data = last && roundData(store.view, last.roundId);
  if (!data) return undefined;
  const { round } = data;
  const card = scorersCard(data, store.deviceValue<CardChoice>(CARD_CHOICE_KEY));
  const isUnfinished =
    hasOpenCard(round, authorOf(store)) || isMidCard(round, card, scorersScores(store, round.id));
  return card.access === 'score' && isUnfinished ? round.id : undefined;
}
