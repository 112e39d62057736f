import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { byStamp, cellHistories, cellKey, scoresOf, standingEntry, valueIn, valueOf } from '@/contract/cells';
import { Refusal } from '@/contract/refusal';
import { heldEntries } from '@/presenters/scorecard/held';
import { submitEdit } from '@/presenters/setup/edit';
import { itemOf } from '@/services/store/changes';
import { acceptHeld, enter } from '@/services/store/scoring';
import { scorersEntries } from '@/services/store/view';
import { pull } from '@/services/sync/pages';
import { card, courseBody, createGroup, DAY, HOUR, keyOf, roundBody } from '../../server/testing/fixtures';
import { Phone, settle } from './Phone';
import { backUpInMemory, everythingOf } from './restores';

// Play crowds on to the last holes, so that phones collide and rounds complete.
const hole = fc.integer({ min: 8, max: 9 });
const small = fc.nat(7);
const step = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), phone: small, ...fields }),
});
const strokes = fc.option(fc.integer({ min: 1, max: 15 }), { freq: 8 });

export const history = fc.record({
  phones: fc.integer({ min: 2, max: 8 }),
  format: fc.constantFrom('stroke', 'skins', 'wolf'),
  confirmed: fc.nat(3).map(Boolean),
  prefilled: fc.boolean(),
  steps: fc.array(
    fc.oneof(
      step(12, 'score', { seat: small, hole, strokes }),
      step(4, 'par', { hole }),
      step(2, 'pick', { seat: small, hole }),
      step(8, 'sync'),
      step(2, 'scoreInFlight', { seat: small, hole, strokes }),
      step(3, 'loseReply'),
      step(2, 'strandRequest'),
      step(3, 'redeliver', { which: fc.nat() }),
      step(2, 'restart'),
      step(2, 'dieSyncing', { writes: fc.nat(5) }),
      step(2, 'skew', { ms: fc.constantFrom(0, DAY, -DAY, HOUR, -5000, 40) }),
      step(5, 'wait', { ms: fc.constantFrom(1, 50, 60_000, HOUR) }),
      step(3, 'admin', {
        deed: fc.constantFrom('start', 'revert', 'end', 'confirm', 'move', 'accept', 'dismiss'),
      }),
    ),
    { minLength: 15, maxLength: 60, size: 'max' },
  ),
});

/** The same, with a backup taken somewhere and restored once or twice later on. */
export const historyWithRestores = fc
  .tuple(
    history,
    fc.array(fc.record({ at: fc.nat(60), phone: small, settles: fc.boolean() }), {
      minLength: 2,
      maxLength: 3,
    }),
  )
  .map(([plan, events]) => {
    const steps = [...plan.steps];
    const inOrder = events
      .map((event) => ({ ...event, at: event.at % (steps.length + 1) }))
      .sort((a, b) => a.at - b.at);
    inOrder.forEach((event, nth) =>
      steps.splice(event.at + nth, 0, { ...event, kind: nth === 0 ? 'backUp' : 'restore' }),
    );
    return { ...plan, steps };
  });

/** Any other refusal is a fault, and would leave a history with little in it to check. */
const FAIR_REFUSAL =
  /Wolf|not your foursome|not in your foursome|line-up is fixed|has not started|over\b|has scored/;

let idsMade = 0;
const newId = () =>
  createHash('md5')
    .update(String(idsMade++))
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

async function setUp(server, { phones, format, confirmed, prefilled }) {
  const names = ['Ana', 'Ben', 'Cal', 'Dee', 'Eli', 'Fay'].slice(0, phones > 4 ? 6 : 3);
  const users = await Promise.all(names.map((name, seat) => server.signUp(name, seat * 5)));
  const [admin] = users;
  const group = await createGroup(admin, users.slice(1));
  const course = await admin.send('/courses', courseBody({}, 9));
  const lineups = [users.slice(0, 3), users.slice(3)].filter((lineup) => lineup.length > 0);
  const body = roundBody(course, group.id, lineups, { format });
  const url = `/rounds/${body.id}`;
  const everyone = { entries: users.map((user) => ({ playerKey: keyOf(user) })) };
  await admin.send('/rounds', body);
  if (confirmed) await admin.send(`${url}/confirmations`, everyone);
  if (confirmed && prefilled) {
    await admin.send(`${url}/scores`, {
      scores: users.flatMap((user) => card(user, 4, [1, 2, 3, 4, 5, 6, 7])),
    });
  }
  const fleet = [];
  // With more phones than players, some share an account.
  for (let i = 0; i < phones; i++)
    fleet.push(await Phone.signedIn(server, users[i % users.length], { newId }));
  return { admin, fleet, body, url, everyone };
}

function adminDeeds({ fleet: [phone], body, everyone }, dismissed) {
  const submit = (type, details = {}) => phone.store.submit(type, body.id, details);
  const review = (count, settleThem) => {
    const held = heldEntries(phone.round(body)).slice(0, count);
    for (const { id } of held) dismissed.add(id);
    if (held.length > 0) settleThem(held);
  };
  return {
    start: () => submit('startRound'),
    revert: () => submit('revertRound'),
    end: () => submit('endRound'),
    confirm: () => submit('confirmHandicaps', everyone),
    accept: () => review(2, (held) => acceptHeld(phone.store, body.id, held)),
    dismiss: () => review(1, ([{ id }]) => submit('reviewHeld', { entryId: id, acceptAs: null })),
    move() {
      const { round } = phone.round(body);
      const refs = round.foursomes.flatMap(({ playerRefs }) => playerRefs);
      refs.push(refs.shift());
      const foursomes = round.foursomes.map((each, i) => ({
        ...each,
        playerRefs: refs.slice(i * 3, i * 3 + 3),
      }));
      submitEdit(phone.store, round, { ...round, foursomes });
    },
  };
}

export async function playOut(server, plan) {
  const scene = await setUp(server, plan);
  const { admin, fleet, body, url, everyone } = scene;
  /** Every entry that a phone took, with the one that it corrected. */
  const made = [];
  const reviewed = new Set();
  const sent = [];
  let goBack;
  let entriesBeforeRestore;
  const deeds = adminDeeds(scene, reviewed);

  const foursomeOf = (phone) =>
    phone
      .round(body)
      .round.foursomes.find(({ playerRefs }) => playerRefs.some((ref) => ref.profileId === phone.user.id));
  const seated = (phone, seat) => foursomeOf(phone).playerRefs[seat % 3];

  function tap(phone, act) {
    const before = new Set(phone.queue.map(({ id }) => id));
    const histories = cellHistories(scorersEntries(phone.store.view, body.id));
    try {
      act();
    } catch (error) {
      if (!(error instanceof Refusal) || !FAIR_REFUSAL.test(error.message)) throw error;
    }
    for (const item of phone.queue
      .filter(({ id }) => !before.has(id))
      .flatMap((each) => itemOf(each) ?? [])) {
      made.push({ item, phone, corrected: standingEntry(histories.get(cellKey(item))) });
    }
  }

  async function syncWith(phone, faults) {
    Object.assign(phone.line, faults);
    await phone.trySync();
    Object.assign(phone.line, { loseReplies: false, intercept: null, beforeReply: null });
    sent.push(...phone.line.requests.splice(0).filter(({ method }) => method === 'POST'));
  }

  const score = (phone, { seat, hole, strokes }) =>
    tap(phone, () => phone.score(body, seated(phone, seat), hole, strokes));
  const steps = {
    score,
    par: (phone, { hole }) => tap(phone, () => phone.parForTheRest(body, foursomeOf(phone).playerRefs, hole)),
    pick(phone, { seat, hole }) {
      const partnerKey = seat > 5 ? null : seated(phone, seat).playerKey;
      tap(phone, () => enter(phone.store, body.id, { foursomeId: foursomeOf(phone).id, hole, partnerKey }));
    },
    sync: (phone) => syncWith(phone, {}),
    scoreInFlight: (phone, details) => syncWith(phone, { beforeReply: () => score(phone, details) }),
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
    skew: (phone, { ms }) => (phone.skew = ms),
    wait: (_, { ms }) => (server.clock.now += ms),
    backUp: async () => (goBack = await backUpInMemory(server)),
    // One phone has seen everything. Unless the server `settles`, play goes on before that phone is heard from.
    async restore(witness, { settles }) {
      await pull(witness);
      const before = await everythingOf(admin);
      entriesBeforeRestore ??= before.entries[0].entries;
      await goBack();
      if (!settles) return;
      for (const phone of fleet) await pull(phone);
      expect(await everythingOf(admin)).toEqual(before);
    },
    admin: (_, { deed }) => tap(fleet[0], deeds[deed]),
  };
  for (const details of plan.steps) {
    await steps[details.kind](fleet[details.phone % fleet.length], details);
    await settle();
  }

  await admin.send(`${url}/confirmations`, everyone);
  for (const phone of [...fleet, ...fleet, ...(goBack ? fleet : [])]) await phone.sync();
  const round = await admin.read(url);
  const { entries } = await admin.read(`${url}/entries`);
  if (goBack) expect(entries.slice(0, entriesBeforeRestore.length)).toEqual(entriesBeforeRestore);
  await expectPhonesToMatch(fleet, round, entries);
  expectEveryEntryAccountedFor(made, reviewed, round, entries);
}

const withoutEmptyCards = ({ strokes, picks }) => ({
  strokes: Object.fromEntries(Object.entries(strokes).filter(([, holes]) => holes.some(Boolean))),
  picks,
});
const inIdOrder = (entries) => [...entries].sort((a, b) => (a.id < b.id ? -1 : 1));

async function expectPhonesToMatch(fleet, round, entries) {
  for (const phone of fleet) {
    // What is on its disk counts, not what is in its memory.
    await phone.restart();
    expect(phone.queue.filter(({ refusal }) => !refusal)).toEqual([]);
    expect(phone.refusals.filter((message) => !FAIR_REFUSAL.test(message))).toEqual([]);
    expect(phone.round(round).round).toEqual(round);
    expect(inIdOrder(phone.round(round).entries)).toEqual(inIdOrder(entries));
  }
  const fromEntries = scoresOf({ ...round, result: null }, entries);
  expect(withoutEmptyCards(scoresOf(round, entries))).toEqual(withoutEmptyCards(fromEntries));
}

function expectEveryEntryAccountedFor(made, reviewed, round, entries) {
  const scores = scoresOf(round, entries);
  for (const { item, phone, corrected } of made) {
    const copies = entries.filter(({ id }) => id === item.id);
    const refused = phone.queue.some(({ id, refusal }) => id === item.id && refusal);
    if (refused && copies.length === 0) continue;
    expect(copies).toHaveLength(1);

    const [entry] = copies;
    expect(valueOf(entry)).toBe(valueOf(item));
    const cell = cellHistories(entries).get(cellKey(entry));
    const fate = {
      stands: valueIn(scores, entry) === valueOf(entry),
      replaced: cell.some((other) => byStamp(other, entry) > 0),
      held: round.heldIds.includes(entry.id) || reviewed.has(entry.id),
    };
    const lost = Object.values(fate).includes(true) ? null : { entry, cell };
    expect(lost).toBeNull();

    // Between two entries of one value, it does not matter which stands.
    const beaten = cell.find((other) => other.id === corrected?.id && valueOf(other) !== valueOf(entry));
    const failedCorrection = beaten && byStamp(entry, beaten) < 0 ? { entry, cell } : null;
    expect(failedCorrection).toBeNull();
  }
}
