import { randomUUID } from 'node:crypto';
import { UserDisk } from '@/services/storage/UserDisk';
import { byId, emptyRecords } from '@/services/store/records';
import { card, DAY, guest, holes, MINUTE, serverForTests } from '../server/testing/fixtures';
import { androidDisk } from './testing/androidDisk';
import { MemoryStorage } from './testing/memoryStorage';
import { pastRoundsLike } from './testing/pastRounds';
import { Phone, settle } from './testing/Phone';
import { twoPhones } from './testing/scene';

const server = serverForTests();

test('a score that the storage refuses is flagged, still sent, and stored once there is room', async () => {
  const { round, ben, bens, entries } = await twoPhones(server);
  const state = () => bens.store.state.getState();
  bens.storage.full = true;
  bens.score(round, ben, 1, 5);
  await settle();
  expect([...state().unsavedIds]).toEqual([bens.queue[0].id]);

  await bens.sync();
  expect(await entries()).toHaveLength(1);
  expect(state()).toMatchObject({ storageFailed: true, queue: [] });

  bens.score(round, ben, 2, 6);
  await settle();
  bens.storage.full = false;
  await bens.store.flush();
  expect([state().storageFailed, state().unsavedIds.size]).toEqual([false, 0]);
  await bens.restart();
  expect([1, 2].map((hole) => bens.strokes(round, ben, hole))).toEqual([5, 6]);
});

test('a tap writes one key, and a poll with no news writes none', async () => {
  const { round, ben, bens } = await twoPhones(server);
  bens.storage.writtenKeys = [];
  await bens.sync();
  bens.score(round, ben, 1, 5);
  await settle();
  expect(bens.storage.writtenKeys).toEqual([`user/${ben.id}/queue/${bens.queue[0].id}`]);
});

test('past rounds lose only their entry logs, and reopen as the server has them', async () => {
  const { ana, ben, cal, createRound, bens } = await twoPhones(server);
  const rounds = [];
  for (let week = 0; week < 5; week++) {
    server.clock.now += MINUTE;
    const zoe = guest('Zoë 🏌️', -1.2);
    const round = await createRound([[ana, ben, cal, zoe]], { format: 'wolf' });
    const pick = { foursomeId: round.body.foursomes[0].id, updatedAt: round.body.teeTime };
    const wolfPicks = [
      { ...pick, id: randomUUID(), hole: 1, partnerKey: zoe.playerKey },
      { ...pick, id: randomUUID(), hole: 2, partnerKey: null },
    ];
    await round.enter(ana, [...card(ana, 15), ...card(ben, 3 + week, holes(7)), ...card(zoe, 10)], {
      wolfPicks,
    });
    await ana.send(`${round.url}/end`);
    await bens.sync();
    rounds.push(round);
  }
  await bens.restart();
  expect(rounds.map((round) => bens.round(round).entries.length > 0)).toEqual([
    false,
    false,
    true,
    true,
    true,
  ]);
  for (const round of rounds) expect(bens.round(round).round).toEqual(await round.load());

  const anas = await Phone.signedIn(server, ana);
  anas.score(rounds[0], ben, 1, 9);
  expect(anas.strokes(rounds[0], ben, 2)).toBe(3);
  await anas.sync();
  await bens.sync();
  await bens.restart();
  expect(bens.round(rounds[0]).round).toEqual(await rounds[0].load());
  expect(bens.strokes(rounds[0], ben, 1)).toBe(9);
});

test('500 rounds of 144 players and a live one fit Android’s limits', async () => {
  const { ana, createRound } = await twoPhones(server);
  const field = Array.from({ length: 144 }, (_, position) =>
    guest(`Golfer number ${position}`, position / 4),
  );
  const foursomes = holes(36).map((number) => field.slice(number * 4 - 4, number * 4));
  const played = await createRound(foursomes);
  await played.enter(
    ana,
    field.flatMap((player) => card(player, 5)),
  );
  const template = await played.load();
  const { entries } = await ana.read(`${played.url}/entries`);

  const history = pastRoundsLike(template, 500);
  const live = { ...template, state: 'live', endedAt: null, result: null };
  const records = {
    ...emptyRecords(ana.profile),
    rounds: byId([...history, live]),
    entries: { [live.id]: entries },
  };

  const storage = new MemoryStorage(androidDisk());
  await new UserDisk(storage.open(), ana.profile).writeSnapshot({ records, cursor: 'c' }, 'first');
  expect(storage.bytes).toBeLessThan(4.5 * 1024 * 1024);
  const { rounds, entries: logs } = (await new UserDisk(storage.open(), ana.profile).readSnapshot()).records;
  expect(Object.keys(rounds)).toHaveLength(501);
  expect(rounds[history[499].id]).toEqual(history[499]);
  expect(logs[live.id]).toHaveLength(144 * 18);
});

test('a very long history moves to more keys, and loses no round', async () => {
  const profile = { id: randomUUID() };
  const foursomes = holes(36).map((nth) => ({ id: String(nth), startHole: 1, playerRefs: [] }));
  const result = { rows: [], winners: [], scores: { strokes: {}, picks: {} } };
  const rounds = holes(800).map(() => ({ id: randomUUID(), foursomes, result }));
  const storage = new MemoryStorage();
  const disk = new UserDisk(storage.open(), profile);
  for (const list of [rounds.slice(0, 600), rounds]) {
    await disk.writeSnapshot({ records: { ...emptyRecords(profile), rounds: byId(list) }, cursor: 'c' }, 'r');
  }
  expect(storage.data.size).toBeGreaterThan(100);
  expect((await new UserDisk(storage.open(), profile).readSnapshot()).records.rounds).toEqual(byId(rounds));
});

test('the round in play opens ahead of past ones, and a sync in that moment loses none of them', async () => {
  const { ana, ben, createRound, round } = await twoPhones(server);
  const past = await createRound([[ana, ben]]);
  await past.enter(ana, [...card(ana, 4), ...card(ben, 5)]);
  server.clock.now += 30 * DAY;
  const phone = await Phone.signedIn(server, ben);

  await phone.restartHurriedly();
  expect(Object.keys(phone.store.view.rounds)).toEqual([round.id]);
  phone.score(round, ben, 1, 6);
  await phone.sync();
  expect(phone.store.state.getState().lacksHistory).toBe(false);
  await phone.restart();
  expect([phone.strokes(round, ben, 1), phone.strokes(past, ben, 18)]).toEqual([6, 5]);
});

test('an app killed as Home first appears reopens with everything', async () => {
  const { ben, round } = await twoPhones(server);
  const phone = await new Phone(server, ben, {}).restart();
  phone.store.state.subscribe(({ pulled }) => pulled && (phone.life.writesLeft = 0));
  await phone.sync();
  await phone.restart();
  expect(phone.store.state.getState().pulled).toBe(true);
  expect(phone.round(round).round).toEqual(await round.load());
});
