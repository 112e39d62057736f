import { cardsLapseAt, withCardsClosed } from '@/contract/apply/openCards';
import { acceptingAll } from '@/contract/apply/reviews';
import { appended, scoresOf } from '@/contract/cells';
import { applyCommand, parseCommand } from '@/contract/commands';
import { Refusal } from '@/contract/refusal';
import { seededRandom } from '@/golf/random';
import { commandOf } from '@/services/store/changes';
import { nextRun } from '@/services/sync/nextRun';
import { iso } from '../../../server/testing/fixtures';
import { MAY_BE_REFUSED } from './checks';

/** A shuffled order of the phones, its reverse and, from three phones up, one that starts in the middle. */
export function reconnectionOrders(fleet, seed) {
  const random = seededRandom(seed);
  const order = fleet
    .map((phone) => [random(), phone])
    .sort(([a], [b]) => a - b)
    .map(([, phone]) => phone);
  const half = order.length >> 1;
  return [order, order.toReversed(), [...order.slice(half), ...order.slice(0, half)]].slice(0, order.length);
}

/**
 * What the server would store if these phones sent their queues in this order, and the admin then accepted what is held
 * and ended the round. It runs the server's commands on copies, so the day is still there to be played for real.
 */
export function rehearse({ round, entries, group, appliedIds, admin, now }, phones, betweenPhones) {
  const refusals = [];
  function give(actor, { type, targetId, body }) {
    try {
      const effects = applyCommand({ actor, now, round, group, entries }, parseCommand(type, targetId, body));
      round = effects.round ?? round;
      entries = appended(entries, effects.newEntries ?? []);
      refusals.push(...(effects.results ?? []).flatMap(({ message }) => message ?? []));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (!MAY_BE_REFUSED.includes(type)) refusals.push(error.message);
    }
  }

  for (const phone of phones) {
    let queue = phone.queue.filter(({ id }) => !appliedIds.has(id));
    for (let run; (run = nextRun(queue, { rounds: { [round.id]: round } }, new Set()));) {
      give(phone.user.profile, commandOf(run, phone.deviceId));
      queue = queue.filter((change) => !run.includes(change));
    }
    now += betweenPhones;
    if (cardsLapseAt(round) && cardsLapseAt(round) <= iso(now))
      round = withCardsClosed(round, scoresOf(round, entries), now);
  }
  for (const [type, body] of lastWords(round, entries))
    give(admin.profile, { type, targetId: round.id, body });
  return { round, refusals };
}

/** The commands with which an admin closes the day. */
export function lastWords(round, entries) {
  return [
    round.heldIds.length > 0 && ['reviewManyHeld', { reviews: acceptingAll(round, entries) }],
    round.state === 'upcoming' && ['startRound', {}],
    !round.result && ['endRound', {}],
  ].filter(Boolean);
}
