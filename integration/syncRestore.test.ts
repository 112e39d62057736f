import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { playersOf } from '@/contract/players';
import { RECEIPT_CHARACTERS } from '@/services/storage/ReceiptLog';
import { backUp } from '../server/commands/backup/backup';
import { restore } from '../server/commands/backup/restore';
import {
  courseBody,
  createGroup,
  DAY,
  guest,
  holes,
  iso,
  MINUTE,
  NOW,
  roundBody,
  score,
  serverForTests,
} from '../server/testing/fixtures';
import { PASSWORD } from '../server/testing/server';
import { installations } from './testing/installation';
import { Phone } from './testing/Phone';
import { backUpInMemory, dropReceipts, everythingOf, expectSettled } from './testing/restores';
import { syncAll, twoPhones } from './testing/scene';

const server = serverForTests();
const install = installations();

const cards = (players, holeNumbers = holes()) =>
  players.flatMap((player, place) =>
    holeNumbers.map((hole) => score(player, hole, 3 + ((hole + place) % 3) + (place % 4))),
  );

const withPlayers = ({ body }, count) => ({
  ...body,
  foursomes: [{ ...body.foursomes[0], playerRefs: body.foursomes[0].playerRefs.slice(0, count) }],
});

test('after the real command has restored a backup, scores come back, with what was still queued', async () => {
  const real = await (await install()).start();
  const { round, ana, ben, four, anas, bens } = await twoPhones(real);
  const file = join(real.folder, 'backup.sqlite');
  await backUp(real.location, file);
  await round.enter(ben, cards(four, [1, 2]));
  await syncAll(anas, bens);
  bens.score(round, ben, 3, 9);

  await real.stop();
  await restore(real.location, file);
  await real.start();
  expect((await round.row(ben)).thru).toBe(0);
  await expectSettled(bens, anas);
  expect([(await round.row(ana)).thru, (await round.row(ben)).gross]).toEqual([2, 19]);
});

describe('everything comes back as it was', () => {
  test.each([
    ['the admin’s phone', ([anas]) => [anas], {}],
    ['a phone that saw only the start, and then the rest', ([anas, bens]) => [bens, anas], {}],
    ['a player’s phone, after the file was copied back by hand', ([, , cals]) => [cals], { byHand: true }],
  ])('from %s', async (_, choose, how) => {
    const { group, ana, ben, cal, dee, anas, bens, createRound, round: spare } = await twoPhones(server);
    const cals = await Phone.signedIn(server, cal);
    const eli = await server.signUp('Eli');
    const goBack = await backUpInMemory(server);

    const course = await ana.send('/courses', courseBody({ name: 'Lost Valley' }));
    const [vic, wes] = [guest('Vic', 20), guest('Wes', 3)];
    const round = await createRound(
      [
        [ana, ben, cal],
        [vic, wes],
      ],
      { format: 'skins', courseId: course.id, teeId: course.tees[0].id },
    );
    await round.enter(ben, cards([ana, ben, cal], holes(17)));
    await bens.sync();
    await round.enter(ana, cards([vic, wes]));
    server.clock.now += MINUTE;
    await ana.send(`${round.url}/end`, { shorten: true });
    const late = [1, 2, 3].map((hole) => score(ben, hole, 1, NOW));
    expect(await round.enter(ben, late)).toEqual(['held', 'held', 'held']);
    await ana.send(`${round.url}/held`, { entryId: late[0].id, acceptAs: null });
    await ana.send(`${round.url}/held`, { entryId: late[1].id, acceptAs: randomUUID() });
    await ana.send(`/courses/${course.id}`, { ...course, strokeIndex: course.strokeIndex.toReversed() });
    await ana.send(`${group.url}/guests`, {
      guests: [{ playerKey: wes.playerKey, name: 'Wesley', handicapIndex: 4 }],
    });
    await eli.send(`/invites/${group.code}/accept`);
    await eli.send(`${group.url}/claims`, { playerKey: vic.playerKey });
    await ben.send('/me', { displayName: 'Benny' });
    await ana.send(`${spare.url}/delete`);
    await ana.send(`${group.url}/removals`, { playerKey: dee.id });
    await syncAll(anas, cals);
    const before = await everythingOf(ana);

    await goBack(how);
    server.clock.now += 3 * DAY;
    await expectSettled(...choose([anas, bens, cals]));
    expect(await everythingOf(ana)).toEqual(before);
    expect([(await eli.get(group.url)).status, (await dee.get(group.url)).status]).toEqual([200, 404]);
    expect((await ben.read(`/courses/${course.id}`)).name).toBe('Lost Valley');
  });

  test.each([
    [0, 1, 2],
    [2, 1, 0],
    [1, 0, 2],
  ])(
    'in a large field, where each phone has only its own scores’ receipts (%i, %i, %i)',
    async (...order) => {
      const { ana, ben, cal, anas, bens, createRound } = await twoPhones(server);
      const phones = [anas, bens, await Phone.signedIn(server, cal)];
      const goBack = await backUpInMemory(server);
      const others = holes(9).map((nth) => holes(4).map((position) => guest(`Guest ${nth}.${position}`)));
      const round = await createRound([[ben], [cal], ...others]);
      await round.enter(ben, cards([ben], holes(12)));
      await round.enter(cal, cards([cal], holes(10)));
      await ana.send(`${round.url}/end`, { shorten: true });
      expect(await round.enter(cal, [score(cal, 1, 1, NOW)])).toEqual(['held']);
      await syncAll(...phones);
      const before = await everythingOf(ana);

      await goBack();
      await expectSettled(...order.map((nth) => phones[nth]));
      expect(await everythingOf(ana)).toEqual(before);
    },
  );

  test('though a dismissed score is sent again first, by a phone that never heard the answer', async () => {
    const { round, ana, ben, four, anas, bens } = await twoPhones(server);
    await round.enter(ana, cards(four, holes(9)));
    await bens.sync();
    const goBack = await backUpInMemory(server);
    await ana.send(`${round.url}/end`);
    bens.score(round, ben, 1, 1);
    bens.line.loseReplies = true;
    await bens.trySync();
    await ana.send(`${round.url}/held`, { entryId: bens.queue[0].id, acceptAs: null });
    await anas.sync();
    const before = await everythingOf(ana);

    await goBack();
    bens.line.loseReplies = false;
    await expectSettled(bens, anas);
    expect(await everythingOf(ana)).toEqual(before);
  });

  test('though an edit is sent again first, which a later one had replaced', async () => {
    const { group, ana, anas, bens } = await twoPhones(server);
    const goBack = await backUpInMemory(server);
    anas.store.submit('editGroup', group.id, { name: 'First' });
    anas.line.loseReplies = true;
    await anas.trySync();
    await ana.send(group.url, { name: 'Second' });
    await bens.sync();

    await goBack();
    anas.line.loseReplies = false;
    await expectSettled(anas, bens);
    expect((await ana.read(group.url)).name).toBe('Second');
  });
});

test('a player whose account is newer than the backup keeps their name and card, and a deleted one only the card', async () => {
  const { group, ana, anas, createRound } = await twoPhones(server);
  const goBack = await backUpInMemory(server);
  const [eli, fay] = [await server.signUp('Eli'), await server.signUp('Fay')];
  for (const user of [eli, fay]) await user.send(`/invites/${group.code}/accept`);
  const round = await createRound([[ana, eli, fay]]);
  await round.enter(eli, cards([ana, eli, fay]));
  await fay.send('/me/delete', { password: PASSWORD });
  await anas.sync();
  const { result } = await round.load();

  await goBack();
  await expectSettled(anas);
  expect((await round.load()).result).toEqual(result);
  expect(playersOf(await round.load()).map(({ guestName }) => guestName)).toEqual([
    null,
    'Eli',
    'Former player',
  ]);
  const again = await server.signUp('Eli');
  await again.send(`/invites/${group.code}/accept`);
  await again.send(`${group.url}/claims`, { playerKey: eli.id });
  expect(playersOf(await round.load())[1].profileId).toBe(again.id);
});

describe('a phone that hands its receipts back late', () => {
  test('undoes no edit made since the restore', async () => {
    const { round, group, course, ana, ben, cal, dee, anas } = await twoPhones(server);
    const setIndex = (player, indexUsed) =>
      ana.send(`${round.url}/confirmations`, { entries: [{ playerKey: player.id, indexUsed }] });
    const setCard = (par) => ana.send(`/courses/${course.id}`, { ...course, par: course.par.with(0, par) });
    const goBack = await backUpInMemory(server);
    await ana.send('/me', { displayName: 'Anabel', handicapIndex: 20 });
    await setCard(5);
    await setIndex(ben, 18);
    await setIndex(cal, 11);
    await ana.send(round.url, { ...round.body, name: 'Lost' });
    await dee.send(`${group.url}/removals`, { playerKey: dee.id });
    await anas.sync();

    await goBack();
    await ana.send('/me', { handicapIndex: 7.5 });
    await setCard(3);
    await setIndex(ben, 9);
    await ana.send(round.url, { ...withPlayers(round, 3), name: 'Moved' });
    await dee.send(`${group.url}/removals`, { playerKey: dee.id });
    await dee.send(`/invites/${group.code}/accept`);
    await expectSettled(anas);

    expect(await ana.read('/me')).toMatchObject({ displayName: 'Anabel', handicapIndex: 7.5 });
    expect((await ana.read(`/courses/${course.id}`)).par[0]).toBe(3);
    expect((await round.load()).name).toBe('Moved');
    expect(playersOf(await round.load()).map((ref) => ref.indexUsed)).toEqual([null, 9, 11]);
    const { players } = await dee.read(group.url);
    expect(players.map(({ name, handicapIndex }) => `${name} ${handicapIndex}`)).toEqual([
      'Anabel 7.5',
      'Ben 9',
      'Cal 11',
      'Dee null',
    ]);
  });

  test('deletes no round that has been played or edited since', async () => {
    const { round, course, ana, four, anas, createRound } = await twoPhones(server);
    const solo = await ana.send('/rounds', roundBody(course, null, [[ana]]));
    const [edited, untouched] = [await createRound([four]), await createRound([four])];
    const goBack = await backUpInMemory(server);
    for (const { id } of [round, solo, edited, untouched]) await ana.send(`/rounds/${id}/delete`);
    await anas.sync();
    const tablet = await Phone.signedIn(server, ana);

    await goBack();
    for (const { id } of [round, solo]) await ana.send(`/rounds/${id}/scores`, { scores: cards([ana], [1]) });
    await ana.send(edited.url, { ...edited.body, name: 'Still on' });
    await expectSettled(anas, tablet);
    expect([round, solo].map((each) => anas.strokes(each, ana, 1))).toEqual([4, 4]);
    expect(Object.keys(anas.store.view.rounds).sort()).toEqual([round.id, solo.id, edited.id].sort());
  });

  test('shuts out no score entered since, and its other changes still land', async () => {
    const { round, group, ana, ben, cal, dee, anas } = await twoPhones(server);
    const goBack = await backUpInMemory(server);
    await ana.send(round.url, withPlayers(round, 3));
    await ana.send(`${group.url}/removals`, { playerKey: cal.id });
    await ana.send(`${round.url}/confirmations`, { entries: [{ playerKey: ben.id, indexUsed: 12 }] });
    await anas.sync();

    await goBack();
    await round.enter(ana, cards([dee], [1]));
    for (const hole of holes(3)) await round.enter(cal, cards([cal], [hole]));
    await expectSettled(anas);
    expect([(await round.row(dee)).thru, (await round.row(cal)).thru]).toEqual([1, 3]);
    expect((await round.row(ben)).playingHandicap).toBe(12);
    expect((await cal.get(group.url)).status).toBe(404);
  });
});

test('a replay that faults keeps no score from the server', async () => {
  const { round, ben, bens } = await twoPhones(server);
  const goBack = await backUpInMemory(server);
  bens.score(round, ben, 1, 5);
  await bens.sync();
  bens.score(round, ben, 2, 4);

  await goBack();
  bens.line.intercept = ({ url }) =>
    url === '/receipts' && { status: 500, body: { code: 'internal', message: 'A fault.' } };
  await expectSettled(bens);
  expect((await round.row(ben)).gross).toBe(9);
});

describe('a receipt', () => {
  test('does nothing if it is altered, someone else’s own, over 30 days old, or handed back twice', async () => {
    const { round, ana, ben, bens } = await twoPhones(server);
    const goBack = await backUpInMemory(server);
    await round.enter(ben, [score(ben, 1, 4)]);
    await ben.send('/me', { handicapIndex: 3 });
    await bens.sync();
    const receipts = (await bens.store.receipts.all()).map(({ sealed }) => sealed);

    await goBack();
    const restored = await everythingOf(ben);
    await ben.send('/receipts', {
      receipts: receipts.map((each) => each.slice(0, 60) + (each[60] === 'A' ? 'B' : 'A') + each.slice(61)),
    });
    server.clock.now = NOW + 31 * DAY;
    await ben.send('/receipts', { receipts });
    expect(await everythingOf(ben)).toEqual(restored);

    server.clock.now = NOW + DAY;
    await ana.send('/receipts', { receipts });
    expect([(await round.row(ben)).thru, (await ben.read('/me')).handicapIndex]).toEqual([1, null]);
    const { cursor } = await ana.read('/sync');
    await ana.send('/receipts', { receipts });
    expect((await ana.read('/sync')).cursor).toBe(cursor);
  });

  test('cannot be given another score or time, though its scores can be read', async () => {
    const { round, ben, bens, entries } = await twoPhones(server);
    const goBack = await backUpInMemory(server);
    await round.enter(ben, cards([ben]));
    await bens.sync();
    const { sealed } = (await bens.store.receipts.all()).at(-1);

    await goBack();
    await ben.send('/receipts', {
      receipts: [sealed.replace('"strokes":5', '"strokes":1'), sealed.replace('2027-05', '2027-04')],
    });
    expect(await entries()).toEqual([]);
    await ben.send('/receipts', { receipts: [sealed] });
    expect(await entries()).toHaveLength(18);
  });

  test('is kept on a phone only within a size and an age', async () => {
    const { bens } = await twoPhones(server);
    const { receipts } = bens.store;
    const batch = (nth) => holes(50).map((each) => ({ id: `${nth}-${each}`, sealed: 'x'.repeat(500) }));
    const before = bens.storage.bytes;
    for (const nth of holes(100)) await receipts.add(batch(nth), NOW + nth);
    expect(bens.storage.bytes - before).toBeLessThan(RECEIPT_CHARACTERS.inAll);
    expect((await receipts.all()).slice(-1000)).toEqual(holes(100).slice(-20).flatMap(batch));
    await receipts.add(batch(0), NOW + 31 * DAY);
    expect(await receipts.all()).toEqual(batch(0));
  });
});

describe('a phone with no receipts, as after an upgrade, loses no score', () => {
  test('of a lost round in a lost group, though a player’s phone syncs before the admin’s', async () => {
    const { ana, ben, anas, bens } = await twoPhones(server);
    const goBack = await backUpInMemory(server);
    const [group, vic] = [await createGroup(ana, [ben]), guest('Vic', 20)];
    const { id } = await ana.send(
      '/rounds',
      roundBody(await ana.send('/courses', courseBody()), group.id, [[ana, ben, vic]]),
    );
    await ana.send(`/rounds/${id}/confirmations`, {
      entries: [{ playerKey: ana.id }, { playerKey: ben.id }],
    });
    await ben.send(`/rounds/${id}/scores`, { scores: cards([ana, ben, vic], [1, 2]) });
    await anas.sync();
    await ben.send(`/rounds/${id}/scores`, { scores: cards([ana, ben, vic], [3]) });
    await bens.sync();
    const before = await ana.read(`/rounds/${id}/leaderboard`);

    await goBack();
    [anas, bens].forEach(dropReceipts);
    await syncAll(bens, anas);
    expect((await bens.restart()).refusals).toHaveLength(9);
    await ben.send(`/invites/${(await ana.send(`${group.url}/invites`)).code}/accept`);
    await expectSettled(bens, anas);
    expect(await ben.read(`/rounds/${id}/leaderboard`)).toEqual(before);
  });

  test('of past rounds whose entries it has let go', async () => {
    const { ana, ben, four, anas, bens, createRound } = await twoPhones(server);
    const goBack = await backUpInMemory(server);
    const rounds = [];
    for (const format of ['wolf', 'skins', 'stroke', 'bestBall', 'stroke']) {
      const round = await createRound([four], { format });
      const pick = {
        id: randomUUID(),
        foursomeId: round.body.foursomes[0].id,
        hole: 1,
        partnerKey: ben.id,
        updatedAt: iso(NOW),
      };
      await round.enter(ana, cards(four, holes(17)), { wolfPicks: format === 'wolf' ? [pick] : [] });
      server.clock.now += MINUTE;
      await ana.send(`${round.url}/end`);
      rounds.push(round);
    }
    await syncAll(anas, bens);
    expect(anas.store.view.entries[rounds[0].id]).toBeUndefined();
    const results = () => Promise.all(rounds.map(async (round) => (await round.load()).result));
    const before = await results();

    await goBack();
    [anas, bens].forEach(dropReceipts);
    await expectSettled(anas, bens);
    expect(await results()).toEqual(before);
  });

  test('and one that was held stays in sight without counting', async () => {
    const { round, ana, ben, four, anas, bens } = await twoPhones(server);
    const goBack = await backUpInMemory(server);
    await round.enter(ana, cards(four));
    await round.enter(ben, [score(ben, 1, 1, NOW)]);
    await syncAll(anas, bens);
    const { result } = await round.load();

    await goBack();
    [anas, bens].forEach(dropReceipts);
    await syncAll(anas, bens);
    expect((await round.load()).result).toEqual(result);
    expect(bens.refusals).toEqual(['It was waiting for an admin when the server was restored.']);
  });
});
