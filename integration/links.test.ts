import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { LINK_ENDED } from '@/contract/links';
import { Sessions } from '@/services/session/Sessions';
import { finishCard, markOut, setStartHole } from '@/services/store/onCourse';
import { enter } from '@/services/store/scoring';
import { backUp } from '../server/commands/backup/backup';
import { restore } from '../server/commands/backup/restore';
import { DAY, holes, linkHolder, serverForTests } from '../server/testing/fixtures';
import { installations } from './testing/installation';
import { MemoryStorage } from './testing/memoryStorage';
import { Phone, settle } from './testing/Phone';
import { backUpInMemory } from './testing/restores';
import { syncAll, twoPhones } from './testing/scene';
import { StandIn } from './testing/standIn';

const server = serverForTests();
const install = installations();
const SERVER = 'https://golf.test';

const loops = [];
const closeApp = () => Promise.all(loops.splice(0).map((loop) => loop.stop()));
afterEach(closeApp);

/** Starts the app's sessions, and gives the function that opens a link's address there. */
async function startApp(storage, line = new StandIn(server)) {
  const sessions = new Sessions({
    storage: storage.open(),
    secrets: new MemoryStorage().open(),
    newId: randomUUID,
    now: () => server.clock.now,
    http: { baseURL: SERVER, adapter: line.adapter },
    followDevice: (loop) => void loops.push(loop),
  });
  await sessions.links.resume();
  return ({ url }) => {
    const [name, token] = url.split('/').at(-1).split('#');
    return sessions.links.open({ server: SERVER, name, token }).then(({ session }) => session);
  };
}

test('with no signal a link does all that a player does, and the server agrees', async () => {
  const { ana, four, createRound } = await twoPhones(server);
  const award = { id: randomUUID(), name: 'Sandy', points: 1, holders: 'any', holes: [] };
  const round = await createRound([four], { format: 'wolf', awards: [award] });
  const phone = await Phone.signedIn(server, await linkHolder(server, ana, round, 0));
  const [foursome] = phone.round(round).round.foursomes;
  const keys = foursome.playerRefs.map(({ playerKey }) => playerKey);
  setStartHole(phone.store, round.id, foursome, 5);
  markOut(phone.store, round.id, foursome.playerRefs[3], true);
  enter(phone.store, round.id, { awardId: award.id, holderKey: keys[1], hole: 5, given: true });
  for (const hole of holes()) {
    enter(phone.store, round.id, { foursomeId: foursome.id, hole, partnerKey: null });
    phone.score(round, four[0], hole, 3);
    phone.parForTheRest(round, four.slice(0, 3), hole);
  }
  expect(() => phone.store.submit('endRound', round.id, {})).toThrow('Only an admin');
  finishCard(phone.store, round.id);
  const { result } = phone.round(round).round;
  await phone.sync();
  expect([phone.queue, result.winners]).toEqual([[], [keys[0]]]);
  expect((await round.load()).result).toEqual(result);
});

test('unsent scores outlast any wait, and a link that has none is forgotten with its round', async () => {
  const { ana, round } = await twoPhones(server);
  const storage = new MemoryStorage();
  const old = await linkHolder(server, ana, round, 0);
  const { store, sync } = await (await startApp(storage))(old);
  await ana.send(`${round.url}/links/withdraw`);
  enter(store, round.id, { playerKey: ana.id, hole: 1, strokes: 6 });
  await sync.syncNow();
  expect(sync.status.getState().problem).toBe(LINK_ENDED);
  await closeApp();

  server.clock.now += 60 * DAY;
  const open = await startApp(storage);
  const renewed = await open(await linkHolder(server, ana, round, 0));
  await renewed.sync.syncNow();
  expect([(await round.row(ana)).gross, renewed.sync.status.getState().problem]).toEqual([6, null]);
  expect(await open(old)).toBe(renewed);
  await closeApp();

  server.clock.now += 31 * DAY;
  const openAgain = await startApp(storage);
  await settle();
  expect([...storage.data.keys()].sort()).toEqual(['device', 'format']);
  await expect(openAgain(old)).rejects.toThrow(LINK_ENDED);
  await expect(openAgain({ url: old.url.slice(0, -1) })).rejects.toThrow('Part of this link is missing');
});

test('a tab that still shows a withdrawn link takes up the replacement that another has opened', async () => {
  const { ana, round } = await twoPhones(server);
  const storage = new MemoryStorage();
  const stale = await (await startApp(storage))(await linkHolder(server, ana, round, 0));
  await ana.send(`${round.url}/links/withdraw`);
  await (
    await startApp(storage)
  )(await linkHolder(server, ana, round, 0));
  await stale.sync.syncNow();
  await settle();
  enter(stale.store, round.id, { playerKey: ana.id, hole: 1, strokes: 6 });
  await stale.sync.syncNow();
  expect((await round.row(ana)).gross).toBe(6);
});

test('when the database is lost, phones bring back the links, their withdrawal and their scores', async () => {
  const { ana, ben, round, anas } = await twoPhones(server);
  const leaked = await linkHolder(server, ana, round, 0);
  const goBack = await backUpInMemory(server);
  await ana.send(`${round.url}/links/withdraw`);
  const phone = await Phone.signedIn(server, await linkHolder(server, ana, round, 0));
  await anas.sync();
  phone.score(round, ben, 1, 7);
  await phone.sync();
  const before = await ana.read(`${round.url}/entries`);

  await goBack();
  expect(await phone.trySync()).toBe(false);
  await syncAll(anas, phone);
  expect(await ana.read(`${round.url}/entries`)).toEqual(before);
  expect((await leaked.get(round.url)).status).toBe(401);
});

test('the restore command keeps printed codes working, and withdrawn ones not', async () => {
  const real = await (await install()).start();
  const { ana, round } = await twoPhones(real);
  const leaked = await linkHolder(real, ana, round, 0);
  const file = join(real.folder, 'backup.sqlite');
  await backUp(real.location, file);
  await ana.send(`${round.url}/links/withdraw`);
  const printed = await linkHolder(real, ana, round, 0);
  await real.stop();
  await restore(real.location, file);
  await real.start();
  expect([(await leaked.get(round.url)).status, (await printed.get(round.url)).status]).toEqual([401, 200]);
  expect((await linkHolder(real, ana, round, 0)).token).toBe(printed.token);
});
