import { historyOf, standingEntry } from '@/contract/cells';
import { Refusal } from '@/contract/refusal';
import { itemOf } from '@/services/store/changes';
import { scorersEntries } from '@/services/store/view';
import { pull } from '@/services/sync/pages';
import { closeLapsedCards } from '../../../server/changes/lapsedCards';
import { loadRecords } from '../../../server/changes/records';
import { loadEntries } from '../../../server/store/entries';
import { MINUTE, NOW } from '../../../server/testing/fixtures';
import { settle } from '../Phone';
import { backUpInMemory, everythingOf } from '../restores';
import { expectEveryEntryAccountedFor, expectPhonesToMatch, expectSame, expectTrueResult } from './checks';
import { setUp } from './day';
import { lastWords, reconnectionOrders, rehearse } from './orders';
import { adminTaps, cardTaps } from './taps';

/** What an admin's screens would not have offered. Any other refusal of a tap is a fault. */
const NOT_OFFERED = /has not started|already over|has scored/;

async function wait(server, ms) {
  server.clock.now += ms;
  await closeLapsedCards({ db: server.db, now: () => server.clock.now }, (error) => Promise.reject(error));
}

/** Gives every entry that a phone took, with the one that it corrected. */
async function playSteps(server, day, plan) {
  const { id, admin, fleet } = day;
  const made = [];
  const sent = [];
  let goBack;
  let entriesBeforeRestore;

  function tap(phone, act) {
    const before = new Set(phone.queue);
    const entries = scorersEntries(phone.store.view, id);
    try {
      act();
    } catch (error) {
      if (!(error instanceof Refusal) || !NOT_OFFERED.test(error.message)) throw error;
    }
    for (const item of phone.queue.filter((each) => !before.has(each)).flatMap((each) => itemOf(each) ?? []))
      made.push({ item, corrected: standingEntry(historyOf(entries, item)) });
  }

  async function syncWith(phone, faults) {
    Object.assign(phone.line, faults);
    await phone.trySync();
    Object.assign(phone.line, { loseReplies: false, intercept: null, beforeReply: null });
    sent.push(...phone.line.requests.splice(0).filter(({ method }) => method === 'POST'));
  }

  const onCard = (phone, step) => tap(phone, () => cardTaps(day, phone)[step.kind](step));
  const events = {
    sync: (phone) => syncWith(phone, {}),
    scoreWhileSending: (phone, step) =>
      syncWith(phone, { beforeReply: () => onCard(phone, { ...step, kind: 'score' }) }),
    loseReply: (phone) => syncWith(phone, { loseReplies: true }),
    // The phone gives up on it, but it may turn up at the server later, after newer ones.
    strandRequest: (phone) =>
      syncWith(phone, { intercept: () => ({ status: 504, body: 'Gateway Timeout' }) }),
    redeliver: (phone, { which }) => sent.length > 0 && phone.line.deliver(sent[which % sent.length]),
    restart: (phone) => phone.restart(),
    async dieSyncing(phone, { writes }) {
      phone.life.writesLeft = writes;
      await syncWith(phone, {});
      await phone.restart();
    },
    skew: (phone, { ms }) => plan.clocksJump && (phone.skew = ms),
    wait: (_, { ms }) => wait(server, ms),
    backUp: async () => (goBack = await backUpInMemory(server)),
    // One phone has seen everything. Unless the server `settles`, play goes on before that phone is heard from.
    async restore(witness, { settles }) {
      if (settles && entriesBeforeRestore) for (const phone of fleet) await pull(phone);
      await pull(witness);
      const before = await everythingOf(admin);
      entriesBeforeRestore ??= before.entries[0].entries;
      await goBack();
      if (!settles) return;
      for (const phone of fleet) await pull(phone);
      expectSame(await everythingOf(admin), before);
    },
    async admin(_, { deed, hasSignal }) {
      if (hasSignal) await syncWith(fleet[0], {});
      tap(fleet[0], adminTaps(day)[deed]);
      if (hasSignal && fleet[0].queue.length > 0) await syncWith(fleet[0], {});
    },
  };
  for (const step of plan.steps) {
    await (events[step.kind] ?? onCard)(fleet[step.phone % fleet.length], step);
    await settle();
  }
  // Once every phone has handed back what a restore lost, only their queues are left to put in order.
  if (goBack) for (const phone of [...fleet, ...fleet]) await pull(phone);
  return { made, entriesBeforeRestore: entriesBeforeRestore ?? [] };
}

/** Plays a day, reconnects its phones and checks where it ends. */
export async function playOut(server, plan) {
  server.clock.now = NOW;
  const day = await setUp(server, plan);
  const { id, admin, fleet } = day;
  const { made, entriesBeforeRestore } = await playSteps(server, day, plan);
  if (plan.unconfirmed) await admin.send(`${day.url}/confirmations`, day.everyone);
  await wait(server, MINUTE);

  const { db } = server;
  const stored = async () => ({
    ...(await loadRecords(db, { roundId: id })),
    entries: await loadEntries(db, id),
  });
  const userIds = fleet.map(({ user }) => user.id);
  const applied = await db
    .selectFrom('applied_changes')
    .select('key')
    .where('user_id', 'in', userIds)
    .execute();
  const appliedIds = new Set(applied.map(({ key }) => key.split(' ').at(-1)));
  const dusk = { ...(await stored()), appliedIds, admin, now: server.clock.now };
  const [order, ...others] = reconnectionOrders(fleet, plan.draw);
  const rehearsals = others.map((phones) => rehearse(dusk, phones, plan.betweenPhones));

  for (const phone of order) {
    await phone.sync();
    await wait(server, plan.betweenPhones);
  }
  await fleet[0].sync();
  const seen = fleet[0].round(day);
  for (const [type, body] of lastWords(seen.round, seen.entries)) fleet[0].store.submit(type, id, body);
  for (const phone of fleet) await phone.sync();

  const { round, entries } = await stored();
  expectSame(round.heldIds, []);
  expectSame(entries.slice(0, entriesBeforeRestore.length), entriesBeforeRestore);
  await expectPhonesToMatch(fleet, round, entries);
  expectTrueResult(round, entries);
  expectEveryEntryAccountedFor(made, round, entries);
  for (const other of rehearsals) {
    expectSame(other.refusals, []);
    // A stamp from the future becomes the time of its arrival, which is all that is known of it.
    if (!plan.clocksJump) expectSame([other.round.result, other.round.void], [round.result, round.void]);
  }
}
