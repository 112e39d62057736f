import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { playersOf } from '@/contract/players';
import { backUp } from '../server/commands/backup/backup';
import { restore } from '../server/commands/backup/restore';
import { courseBody, createGroup, guest, holes, roundBody, score } from '../server/testing/fixtures';
import { installations } from './testing/installation';
import { Phone } from './testing/Phone';
import { syncAll, twoPhones } from './testing/scene';

const install = installations();

/** Two phones on a real server. `backUpNow` gives the function that takes the server back to that moment. */
async function scene(roundOptions = {}) {
  const server = await (await install()).start();
  const club = await twoPhones(server, roundOptions);
  async function backUpNow() {
    const file = join(server.folder, 'backup.sqlite');
    await backUp(server.location, file);
    return async () => {
      // PostgreSQL is restored under a running server.
      if (server.location.databaseUrl) return restore(server.location, file);
      await server.stop();
      await restore(server.location, file);
      return server.start();
    };
  }
  return { ...club, server, backUpNow };
}

const cards = (players, holeNumbers = holes()) =>
  players.flatMap((player, place) =>
    holeNumbers.map((hole) => score(player, hole, 3 + ((hole + place) % 3) + place, Date.now())),
  );

/** The queues are empty and each phone shows the server's rounds. */
async function expectSettled(...phones) {
  await syncAll(...phones);
  for (const { queue, store, user } of phones) {
    expect(queue).toEqual([]);
    const { rounds } = await user.read('/rounds');
    expect(store.view.rounds).toEqual(Object.fromEntries(rounds.map((round) => [round.id, round])));
  }
}

test('scores in a live round come back, with corrections, a changed index and what was still queued', async () => {
  const { round, ana, ben, cal, four, anas, bens, backUpNow } = await scene();
  await round.enter(ana, cards(four, [1]));
  const goBack = await backUpNow();
  await round.enter(ben, cards(four, [2, 3]));
  await ana.send(`${round.url}/confirmations`, { entries: [{ playerKey: cal.id, indexUsed: 18 }] });
  await syncAll(anas, bens);
  bens.score(round, ben, 1, 9);
  bens.score(round, cal, 3, null);
  await syncAll(bens, anas);
  const before = await round.board();
  bens.score(round, ana, 4, 2);

  await goBack();
  expect((await round.row(ben)).thru).toBe(1);
  await expectSettled(bens, anas);
  expect(anas.strokes(round, ana, 4)).toBe(2);
  await round.enter(ana, [score(ana, 4, null, Date.now() + 1000)]);
  expect(await round.board()).toEqual(before);
});

test('a player added to a completed round comes back with their card', async () => {
  const { round, ana, four, anas, backUpNow } = await scene();
  await round.enter(ana, cards(four));
  const goBack = await backUpNow();
  const zed = guest('Zed');
  await ana.send(`${round.url}/players`, { foursomes: [{ id: randomUUID(), playerRefs: [zed] }] });
  await round.enter(ana, cards([zed]));
  await anas.sync();

  await goBack();
  await expectSettled(anas);
  expect((await round.row(zed)).gross).toBe(72);
});

test('a lost round comes back with its course, though a member’s phone syncs before the admin’s', async () => {
  const { ana, ben, cal, four, anas, bens, createRound, backUpNow } = await scene();
  const goBack = await backUpNow();
  const course = await cal.send('/courses', courseBody({ name: 'Lost Valley' }));
  const visitor = guest('Vic', 20);
  const round = await createRound([four, [visitor]], { courseId: course.id, teeId: course.tees[0].id });
  await round.enter(ana, cards([...four, visitor], holes(9)));
  await anas.sync();
  await round.enter(ben, cards(four, [10]));
  await bens.sync();
  const before = await round.board();

  await goBack();
  await bens.sync();
  await bens.restart();
  expect(bens.refusals).toHaveLength(40);
  await expectSettled(anas, bens);
  expect(await round.board()).toEqual(before);
  expect((await ben.read('/courses?q=lost')).courses).toMatchObject([{ id: course.id, tees: course.tees }]);
});

test('past rounds come back from their final cards once the phone has dropped their entries', async () => {
  const { ana, ben, four, anas, bens, createRound, backUpNow } = await scene();
  const goBack = await backUpNow();
  const rounds = [];
  for (const format of ['wolf', 'skins', 'stroke', 'bestBall', 'stroke']) {
    const round = await createRound([four], { format });
    const pick = { id: randomUUID(), foursomeId: round.body.foursomes[0].id, hole: 1, partnerKey: ben.id };
    const wolfPicks = format === 'wolf' ? [{ ...pick, updatedAt: new Date().toISOString() }] : [];
    await round.enter(ana, cards(four, holes(17)), { wolfPicks });
    await ana.send(`${round.url}/end`);
    rounds.push(round);
  }
  await syncAll(anas, bens);
  expect(rounds.slice(0, 2).map(({ id }) => anas.store.view.entries[id])).toEqual([undefined, undefined]);
  anas.score(rounds[1], ben, 2, 1);
  await anas.sync();
  const results = () => Promise.all(rounds.map(async (round) => (await round.load()).result));
  const before = await results();

  await goBack();
  await expectSettled(anas, bens);
  expect(await results()).toEqual(before);
  expect(rounds.flatMap((round) => anas.round(round).round.heldIds)).toEqual([]);
});

test('an admin’s correction to a completed round is not held in a member’s name', async () => {
  const { round, ana, ben, four, anas, bens, backUpNow } = await scene();
  await round.enter(ana, cards(four));
  const goBack = await backUpNow();
  await anas.sync();
  anas.score(round, ben, 5, 12);
  await syncAll(anas, bens);
  const before = await round.load();

  await goBack();
  await expectSettled(bens, anas);
  expect(await round.load()).toEqual(before);
});

test('a lost group comes back with its rounds, and a member rejoins it by a new link', async () => {
  const { ana, ben, course, anas, bens, backUpNow } = await scene();
  const goBack = await backUpNow();
  const group = await createGroup(ana, [ben], [{ playerKey: randomUUID(), name: 'Vic' }]);
  const round = roundBody(course, group.id, [[ana, ben]]);
  const url = `/rounds/${round.id}`;
  await ana.send('/rounds', round);
  await ana.send(`${url}/confirmations`, { entries: [{ playerKey: ana.id }, { playerKey: ben.id }] });
  await ben.send(`${url}/scores`, { scores: cards([ana, ben], [1, 2]) });
  await anas.sync();
  await ben.send(`${url}/scores`, { scores: cards([ana, ben], [3]) });
  await bens.sync();
  const before = await ana.read(`${url}/leaderboard`);

  await goBack();
  await syncAll(bens, anas);
  await ben.send(`/invites/${(await ana.send(`${group.url}/invites`)).code}/accept`);
  await expectSettled(bens, anas);
  expect(await ben.read(`${url}/leaderboard`)).toEqual(before);
  expect((await ben.read(group.url)).players.map(({ name }) => name).sort()).toEqual(['Ana', 'Ben', 'Vic']);
});

test('a deleted round stays deleted, whether it went before the backup or after', async () => {
  const { round: early, server, ana, four, anas, bens, createRound, backUpNow } = await scene();
  const late = await createRound([four]);
  const asleep = await Phone.signedIn(server, ana);
  await ana.send(`${early.url}/delete`);
  const goBack = await backUpNow();
  await anas.sync();
  anas.store.submit('deleteRound', late.id, {});
  await syncAll(anas, bens);
  await anas.restart();

  await goBack();
  await expectSettled(asleep, bens, anas);
  expect(await ana.read('/rounds')).toEqual({ rounds: [] });
});

test('a deleted round that came back and was played since is not deleted again', async () => {
  const { course, ana, anas, backUpNow } = await scene();
  const { id } = await ana.send('/rounds', roundBody(course, null, [[ana]]));
  const goBack = await backUpNow();
  await ana.send(`/rounds/${id}/delete`);
  await anas.sync();

  await goBack();
  await ana.send(`/rounds/${id}/scores`, { scores: cards([ana], [1]) });
  await expectSettled(anas);
  expect(anas.strokes({ id }, ana, 1)).toBe(4);
});

test('a profile, a season, a new admin and a removal are sent again', async () => {
  const { group, ana, ben, dee, anas, backUpNow } = await scene();
  const goBack = await backUpNow();
  anas.store.submit('editProfile', ana.id, { handicapIndex: 7.5 });
  anas.store.submit('editGroup', group.id, { seasonYear: 2999 });
  anas.store.submit('addAdmin', group.id, { playerKey: ben.id });
  anas.store.submit('removePlayer', group.id, { playerKey: dee.id });
  await anas.sync();
  const before = await ana.read(group.url);

  await goBack();
  await expectSettled(anas);
  expect(await ana.read(group.url)).toEqual(before);
  expect((await dee.get(group.url)).status).toBe(404);
});

test('a phone that is older than the backup undoes nothing', async () => {
  const { round, ana, ben, cal, anas, backUpNow } = await scene();
  await ana.send(`${round.url}/start`);
  await anas.sync();
  await ana.send('/me', { displayName: 'Anabel' });
  await ana.send(`${round.url}/revert`);
  const [foursome] = round.body.foursomes;
  await ana.send(round.url, {
    ...round.body,
    foursomes: [{ ...foursome, playerRefs: foursome.playerRefs.slice(0, 3) }],
  });
  await ana.send(`${round.url}/confirmations`, { entries: [{ playerKey: ben.id, indexUsed: 5 }] });
  const before = await round.load();

  const goBack = await backUpNow();
  await goBack();
  await expectSettled(anas);
  expect(await round.load()).toEqual(before);
  expect(playersOf(before).map(({ playerKey }) => playerKey)).toEqual([ana.id, ben.id, cal.id]);
  expect(anas.store.view.profile.displayName).toBe('Anabel');
});

test('a second device that syncs long afterwards undoes no edit made since the restore', async () => {
  const { server, round, group, course, ana, ben, cal, dee, four, anas, createRound, backUpNow } =
    await scene();
  const upcoming = await createRound([four]);
  const setIndex = (player, indexUsed) =>
    ana.send(`${round.url}/confirmations`, { entries: [{ playerKey: player.id, indexUsed }] });
  const setCard = (par) => ana.send(`/courses/${course.id}`, { ...course, par: course.par.with(0, par) });
  const goBack = await backUpNow();
  await ana.send('/me', { displayName: 'Anabel', handicapIndex: 20 });
  await setCard(5);
  await setIndex(ben, 18);
  await setIndex(cal, 11);
  await round.enter(ana, cards(four, [1]));
  await ana.send(`${upcoming.url}/confirmations`, { entries: [{ playerKey: cal.id, indexUsed: 11 }] });
  const lost = await createRound([[ana, ben]]);
  await ana.send(`${group.url}/removals`, { playerKey: dee.id });
  const tablet = await Phone.signedIn(server, ana);

  await goBack();
  await ana.send('/me', { handicapIndex: 7.5 });
  await setCard(3);
  await setIndex(ben, 9);
  const [foursome] = upcoming.body.foursomes;
  const three = [{ ...foursome, playerRefs: foursome.playerRefs.slice(0, 3) }];
  await ana.send(upcoming.url, { ...upcoming.body, name: 'Moved', foursomes: three });
  await dee.send(`${group.url}/removals`, { playerKey: dee.id });
  await dee.send(`/invites/${group.code}/accept`);
  await expectSettled(tablet, anas);

  const indexes = async (each) => playersOf(await each.load()).map((ref) => ref.indexUsed);
  expect(await ana.read('/me')).toMatchObject({ displayName: 'Anabel', handicapIndex: 7.5 });
  expect((await ana.read(`/courses/${course.id}`)).par[0]).toBe(3);
  expect(await indexes(round)).toEqual([null, 9, 11, null]);
  expect(await indexes(lost)).toEqual([20, 18]);
  expect(await upcoming.load()).toMatchObject({ name: 'Moved', foursomes: [{ playerRefs: { length: 3 } }] });
  const { players, memberIds } = await ana.read(group.url);
  expect(players.map(({ handicapIndex }) => handicapIndex)).toEqual([7.5, 9, 11, null]);
  expect(memberIds).toContain(dee.id);
});

test('the newer of two devices’ copies stands, whichever is sent first', async () => {
  const { server, course, ana, ben, backUpNow } = await scene();
  const goBack = await backUpNow();
  const [anasDevices, bensDevices] = [[], []];
  for (const value of [3, 5]) {
    await ana.send(`/courses/${course.id}`, { ...course, par: course.par.with(0, value) });
    await ben.send('/me', { handicapIndex: value });
    anasDevices.push(await Phone.signedIn(server, ana));
    bensDevices.unshift(await Phone.signedIn(server, ben));
  }

  await goBack();
  await expectSettled(...anasDevices, ...bensDevices);
  expect((await ana.read(`/courses/${course.id}`)).par[0]).toBe(5);
  expect((await ben.read('/me')).handicapIndex).toBe(5);
});

test('a copy that waited in the queue undoes no edit made meanwhile', async () => {
  const { ana, anas, backUpNow } = await scene();
  const goBack = await backUpNow();
  await ana.send('/me', { handicapIndex: 20 });
  await anas.sync();

  await goBack();
  anas.line.intercept = ({ method }) => method === 'POST' && { status: 503, body: {} };
  await anas.trySync();
  expect(anas.queue).toHaveLength(1);
  await ana.send('/me', { handicapIndex: 7.5 });
  anas.line.intercept = null;
  await (await anas.restart()).sync();
  expect(anas.queue).toEqual([]);
  expect(anas.store.view.profile.handicapIndex).toBe(7.5);
});

test('a played round gets its line-up back, and keeps the name that it was given since', async () => {
  const { round, ana, ben, four, anas, backUpNow } = await scene();
  const goBack = await backUpNow();
  const visitor = guest('Vic');
  const foursomes = [...round.body.foursomes, { id: randomUUID(), playerRefs: [visitor] }];
  await ana.send(round.url, { ...round.body, foursomes });
  await round.enter(ana, cards([...four, visitor], [1]));
  await anas.sync();
  const before = await round.board();

  await goBack();
  await ana.send(round.url, { ...round.body, name: 'Renamed' });
  await expectSettled(anas);
  expect(await round.board()).toEqual(before);
  expect((await ben.read(round.url)).name).toBe('Renamed');
});
