import { playedRounds } from '@/contract/history';
import type { PlayedRound } from '@/golf/stats';
import type { LocalStore } from './LocalStore';
import type { Records } from './records';

/** Holds the user's own part in the rounds of groups that they have left. */
export const PAST_CARDS_KEY = 'pastCards';

/** `kept`, with the user's cards in the groups that are in `before` and not in `after`. */
export function withCardsLeft(
  kept: PlayedRound[],
  before: Records,
  after: Pick<Records, 'groups'>,
): PlayedRound[] {
  const left = Object.keys(before.groups).filter((id) => !after.groups[id]);
  if (left.length === 0) return kept;
  const rounds = Object.values(before.rounds).filter(({ groupId }) => groupId && left.includes(groupId));
  return [
    ...kept.filter(({ roundId }) => !before.rounds[roundId]),
    ...playedRounds(rounds, before.profile.id),
  ];
}

/** Saves them as a group's rounds leave the phone, so that the stats stay whole with no signal. */
export function keepOwnCards(store: LocalStore, before: Records, after: Records): void {
  const kept = store.deviceValue<PlayedRound[]>(PAST_CARDS_KEY) ?? [];
  const cards = withCardsLeft(kept, before, after);
  if (cards !== kept) store.setDeviceValue(PAST_CARDS_KEY, cards);
}
