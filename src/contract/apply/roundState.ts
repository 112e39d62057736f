import { hasScored } from '@/golf/balls';
import { holesAllFinished } from '@/golf/progress';
import { hasAnyScore, scoresOf } from '../cells';
import { isSame } from '../isSame';
import { personKey, withRefs } from '../players';
import type { PlayerRef } from '../records';
import { Refusal } from '../refusal';
import { endingSchema, nothingSchema, voidSchema } from '../schemas/round';
import { command } from './command';
import { completed, settled } from './result';
import { acceptingAll, reviewed } from './reviews';
import { roundAdmin, type RoundContext } from './who';

const isOver = ({ round }: RoundContext): string | false =>
  round.state === 'completed' && 'This round is already over.';

const hasNotStarted = ({ round }: RoundContext): string | false =>
  round.state === 'upcoming' && 'This round has not started.';

export const startRound = command({
  label: 'Start the round',
  target: 'round',
  path: '/rounds/:id/start',
  schema: nothingSchema,
  who: roundAdmin,
  unless: isOver,
  apply: ({ round }) => (round.state === 'live' ? {} : { round: { ...round, state: 'live' } }),
});

export const revertRound = command({
  label: 'Return to Upcoming',
  target: 'round',
  path: '/rounds/:id/revert',
  schema: nothingSchema,
  who: roundAdmin,
  readsEntries: true,
  unless: (context) =>
    isOver(context) ||
    (hasAnyScore(scoresOf(context.round, context.entries)) &&
      'Someone has scored, so the round cannot return to Upcoming.'),
  apply: ({ round }) =>
    round.state === 'upcoming' ? {} : { round: { ...round, state: 'upcoming', openCards: {} } },
});

/** A round that is already over takes the same choices: it may have completed while the admin had no signal. */
export const endRound = command({
  label: 'End the round',
  target: 'round',
  path: '/rounds/:id/end',
  schema: endingSchema,
  who: roundAdmin,
  readsEntries: true,
  unless: hasNotStarted,
  apply({ round: before, entries, now }, { noShows, shorten = before.shortened, orWhole }) {
    const scores = scoresOf(before, entries);
    if (shorten && !orWhole && !before.shortened && holesAllFinished(before, scores).length === 0) {
      throw new Refusal(
        'wrong_state',
        'There is no hole that everyone has finished. End the round whole, or void it.',
      );
    }
    const isNoShow = (ref: PlayerRef): boolean =>
      (noShows.includes(ref.playerKey) || noShows.includes(personKey(ref))) &&
      !hasScored(scores, ref.playerKey);
    const round = {
      ...withRefs(before, (ref) => (isNoShow(ref) ? { ...ref, out: true } : ref)),
      shortened: shorten,
    };
    if (!before.result) return { round: completed(round, scores, now) };
    return isSame(round, before) ? {} : { round: settled(before, round, scores, now) };
  },
});

/** What was held then counts, as it would have had the round never ended. */
export const reopenRound = command({
  label: 'Reopen the round',
  target: 'round',
  path: '/rounds/:id/reopen',
  schema: nothingSchema,
  who: roundAdmin,
  readsEntries: true,
  unless: hasNotStarted,
  apply(context) {
    if (!context.round.result) return {};
    const { round = context.round, newEntries } = reviewed(
      context,
      acceptingAll(context.round, context.entries),
    );
    const reopenedWith = round.result?.scores;
    return {
      newEntries,
      round: { ...round, state: 'live', endedAt: null, result: null, shortened: false, reopenedWith },
    };
  },
});

export const voidRound = command({
  label: 'Void the round, or undo that',
  target: 'round',
  path: '/rounds/:id/void',
  schema: voidSchema,
  who: roundAdmin,
  apply: ({ round }, body) => (round.void === body.void ? {} : { round: { ...round, void: body.void } }),
});
