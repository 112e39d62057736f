import { including } from '@/services/store/records';
import { card, DAY, guest, holes, iso, league, score, serverForTests } from '../server/testing/fixtures';
import { androidDisk } from './testing/androidDisk';
import { MemoryStorage } from './testing/memoryStorage';
import { pastRoundsLike } from './testing/pastRounds';
import { Phone, settle } from './testing/Phone';

const server = serverForTests();

const stateOf = (phone) => phone.store.state.getState();
const roundCount = (phone) => Object.keys(phone.store.view.rounds).length;

/** Ben's Android phone, in a league that has played `weeks` rounds up to the 17th hole and is on the tee today. */
async function season({ players, weeks, megabytes = 6, afterPlay = undefined }) {
  const { ana, ben, createRound } = await league(server);
  const field = [ben, ...holes(players - 1).map((nth) => guest(`Golfer number ${nth}`, nth / 2))];
  const foursomes = holes(players / 4).map((nth) => field.slice(nth * 4 - 4, nth * 4));
  const past = [];
  for (let week = weeks; week > 0; week--) {
    const round = await createRound(foursomes, { teeTime: iso(server.clock.now - week * 7 * DAY) });
    await round.enter(
      ana,
      field.flatMap((player) => card(player, 5, holes(17))),
    );
    await afterPlay?.(round, ana, ben);
    past.push(round);
  }
  const today = await createRound(foursomes, { teeTime: iso(server.clock.now) });
  const phone = await new Phone(server, ben, {}, new MemoryStorage(androidDisk(megabytes))).restart();
  return { ana, ben, four: foursomes[0], past, today, phone };
}

async function expectRoomForACard({ phone, today, four }) {
  for (const hole of holes()) for (const player of four) phone.score(today, player, hole, 4);
  await settle();
  expect([stateOf(phone).unsavedIds.size, stateOf(phone).storageFailed]).toEqual([0, false]);
  await phone.restart();
  expect(Object.values(phone.round(today).scores.strokes).flat()).toEqual(Array(72).fill(4));
}

test('24 weeks of 60 players left unfinished make room for a new card, and come back with signal', async () => {
  const scene = await season({ players: 60, weeks: 24 });
  const { phone, past, today, ben } = scene;
  await phone.sync();
  expect([roundCount(phone), stateOf(phone).trimmed]).toEqual([25, false]);

  await expectRoomForACard(scene);
  expect([roundCount(phone), stateOf(phone).trimmed]).toEqual([2, true]);

  await phone.sync();
  expect([roundCount(phone), stateOf(phone).trimmed]).toEqual([25, false]);
  expect([phone.strokes(past[0], ben, 17), (await today.row(ben)).gross]).toEqual([5, 72]);
});

test('24 weeks of 60 players with held scores all fit, and each held score is still there', async () => {
  async function afterPlay(round, ana, ben) {
    await ana.send(`${round.url}/end`);
    expect(await round.enter(ben, [score(ben, 17, 6, server.clock.now)])).toEqual(['held']);
  }
  const scene = await season({ players: 60, weeks: 24, afterPlay });
  const { phone, past } = scene;
  await phone.sync();
  await expectRoomForACard(scene);
  const held = past.map((round) => phone.round(round).entries.find((entry) => entry.held).strokes);
  expect([held, stateOf(phone).trimmed]).toEqual([Array(24).fill(6), false]);
});

test.each([
  { megabytes: 6, rounds: 2 },
  { megabytes: 256, rounds: 2603 },
])('ten groups’ five years leave room for a new card in $megabytes MB', async ({ megabytes, rounds }) => {
  const scene = await season({ players: 60, weeks: 2, megabytes });
  const { phone, past, ana } = scene;
  await ana.send(`${past[0].url}/end`);
  await phone.sync();
  const history = pastRoundsLike(await past[0].load(), 10 * 5 * 52);
  await phone.store.update(({ records, cursor }) => ({
    snapshot: { cursor, records: { ...records, rounds: including(records.rounds, history) } },
    answeredIds: [],
    changes: [],
  }));
  await expectRoomForACard(scene);
  expect(roundCount(phone)).toBe(rounds);
});

async function expectWholeRounds(phone, past) {
  await phone.restart();
  const kept = past.filter((round) => phone.round(round));
  for (const round of kept) expect(phone.round(round).entries).toHaveLength(16 * 17);
  expect(kept.length === past.length || stateOf(phone).trimmed || !stateOf(phone).pulled).toBe(true);
}

test('killed at any write while making room, a phone has each round whole or knows that it lacks some', async () => {
  const scene = await season({ players: 16, weeks: 3, megabytes: 0.5 });
  const { past, today, ben, four } = scene;
  for (let writes = 0, isDone = false; !isDone; writes++) {
    const phone = await new Phone(server, ben, {}, new MemoryStorage(androidDisk(0.5))).restart();
    await phone.sync();
    phone.storage.data.fill();
    for (const hole of holes(5)) for (const player of four) phone.score(today, player, hole, 4);
    phone.life.writesLeft = writes;
    await settle();
    await expectWholeRounds(phone, past);
    isDone = phone.queue.length === 20;
  }
});

test('so it has when killed while they come back, and then it stores them all again', async () => {
  const scene = await season({ players: 16, weeks: 3, megabytes: 0.5 });
  const { phone, past } = scene;
  const disk = phone.storage.data;
  await phone.sync();
  disk.fill();
  await expectRoomForACard(scene);
  for (const key of disk.keys()) if (key.startsWith('other/')) disk.delete(key);
  for (let writes = 0; stateOf(phone).trimmed; writes++) {
    phone.life.writesLeft = writes;
    await phone.sync();
    await expectWholeRounds(phone, past);
  }
  expect(roundCount(phone)).toBe(4);
});

test('news of a round that was left out does not show it with scores missing', async () => {
  const scene = await season({ players: 16, weeks: 3, megabytes: 0.5 });
  const { phone, past, ana, ben } = scene;
  await phone.sync();
  phone.storage.data.fill();
  await expectRoomForACard(scene);

  await ana.send(past[0].url, { ...past[0].body, name: 'Renamed' });
  await past[0].enter(ana, [score(ben, 18, 3)]);
  const cards = new Set();
  phone.store.state.subscribe(() => cards.add(phone.round(past[0])?.scores.strokes[ben.id].join('')));
  await phone.sync();
  expect([...cards]).toEqual([undefined, `${'5'.repeat(17)}3`]);
});
