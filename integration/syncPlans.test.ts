import { randomUUID } from 'node:crypto';
import { byStamp } from '@/contract/cells';
import { leaderboardOf } from '@/presenters/roundData';
import { heldEntries } from '@/presenters/scorecard/held';
import { acceptHeld } from '@/services/store/scoring';
import { scorersEntries } from '@/services/store/view';
import {
  courseBody,
  guest,
  holes,
  keyOf,
  MINUTE,
  roundBody,
  score,
  serverForTests,
} from '../server/testing/fixtures';
import { Phone } from './testing/Phone';
import { syncAll, twoPhones } from './testing/scene';

const server = serverForTests();

describe('while a phone is offline, the admin', () => {
  test('ends the round: earlier scores count, and later ones are held for the admin', async () => {
    const { round, ana, ben, anas, bens } = await twoPhones(server);
    anas.score(round, ben, 1, 4);
    await syncAll(anas, bens);
    bens.score(round, ben, 1, 3);
    bens.score(round, ben, 2, 5);
    server.clock.now += MINUTE;
    await ana.send(`${round.url}/end`);
    server.clock.now += MINUTE;
    bens.score(round, ben, 3, 7);
    await syncAll(bens, anas);
    expect([1, 2, 3].map((hole) => bens.strokes(round, ben, hole))).toEqual([4, 5, null]);
    expect(bens.queue).toEqual([]);

    const { heldIds } = anas.round(round).round;
    expect(heldIds).toHaveLength(2);
    for (const entryId of heldIds)
      anas.store.submit('reviewHeld', round.id, { entryId, acceptAs: randomUUID() });
    await syncAll(anas, bens);
    expect([1, 2, 3].map((hole) => bens.strokes(round, ben, hole))).toEqual([3, 5, 7]);
    expect((await round.row(ben)).gross).toBe(3 + 5 + 7 + 15 * 6);
  });

  test('reverts the round: the scores make it live again', async () => {
    const { round, ana, ben, bens } = await twoPhones(server);
    await ana.send(`${round.url}/start`);
    await bens.sync();
    bens.score(round, ben, 1, 5);
    await ana.send(`${round.url}/revert`);
    await bens.sync();
    expect(await round.board()).toMatchObject({ state: 'live', rows: { 0: { name: 'Ben', gross: 5 } } });
  });

  test('moves a player to another foursome: their scores still land', async () => {
    const { round, ana, dee, bens } = await twoPhones(server);
    bens.score(round, dee, 1, 5);
    const [{ id, playerRefs }] = round.body.foursomes;
    const foursomes = [
      { id, playerRefs: playerRefs.slice(0, 2) },
      { id: randomUUID(), playerRefs: playerRefs.slice(2) },
    ];
    await ana.send(round.url, { ...round.body, foursomes });
    await bens.sync();
    expect((await round.row(dee)).gross).toBe(5);
  });

  test('deletes the round: the scores stay in sight, refused', async () => {
    const { round, ana, ben, bens } = await twoPhones(server);
    bens.score(round, ben, 1, 5);
    await ana.send(`${round.url}/delete`);
    await bens.sync();
    await bens.restart();
    expect(bens.round(round)).toBeUndefined();
    expect(bens.queue).toMatchObject([
      { label: 'Ben, hole 1: 5 · Saturday Medal', refusal: { message: expect.stringContaining('deleted') } },
    ]);
  });

  test('removes the player from the group: its rounds go, and the scores wait until they are let back', async () => {
    const { round, group, ana, ben, bens } = await twoPhones(server);
    bens.score(round, ben, 1, 5);
    await ana.send(`${group.url}/removals`, { playerKey: ben.id });
    await bens.sync();
    expect([bens.store.view.groups, bens.store.view.rounds]).toEqual([{}, {}]);

    const { code } = await ana.send(`${group.url}/invites`);
    await ana.send(`${group.url}/removals/undo`, { playerKey: ben.id });
    await ben.send(`/invites/${code}/accept`);
    await bens.sync();
    expect((await round.row(ben)).gross).toBe(5);
  });
});

test('scores kept while a handicap is unconfirmed count, and go out, once it is confirmed', async () => {
  const { round, ben, bens } = await twoPhones(server, { confirm: false });
  bens.score(round, ben, 1, 5);
  bens.score(round, ben, 1, 6);
  await bens.sync();
  expect(bens.strokes(round, ben, 1)).toBeNull();
  expect(scorersEntries(bens.store.view, round.id)).toHaveLength(2);
  expect(bens.refusals).toEqual([]);

  await round.confirmAll();
  await bens.sync();
  expect((await round.row(ben)).gross).toBe(6);
});

test('a 409 for a handicap that became unconfirmed is retried by itself', async () => {
  const { round, ben, cal, bens } = await twoPhones(server);
  bens.score(round, ben, 1, 5);
  await cal.send(`${round.url}/confirmations`, { entries: [{ playerKey: cal.id, indexUsed: 9 }] });
  await expect(bens.sync()).rejects.toThrow('Still to confirm: Cal.');
  await round.confirmAll();
  await bens.sync();
  expect((await round.row(ben)).gross).toBe(5);
});

test('an admin’s confirmation goes ahead of the scores that were kept before it', async () => {
  const { round, four, ana, anas } = await twoPhones(server, { confirm: false });
  anas.score(round, ana, 1, 5);
  anas.store.submit('confirmHandicaps', round.id, { entries: four.map(({ id }) => ({ playerKey: id })) });
  anas.store.submit('endRound', round.id, {});
  expect(anas.round(round).round.state).toBe('completed');
  await anas.sync();
  expect(anas.queue).toEqual([]);
  expect((await round.row(ana)).thru).toBe(1);
});

describe('made with no signal', () => {
  async function wholeDayOffline() {
    const ana = await server.signUp('Ana', 9);
    const phone = await Phone.signedIn(server, ana);
    const course = courseBody();
    const groupId = randomUUID();
    const players = [ana, guest('Ben', 18), guest('Cal'), guest('Dee')];
    const round = roundBody(course, groupId, [players]);
    phone.store.submit('createCourse', course.id, course);
    phone.store.submit('createGroup', groupId, { id: groupId, name: 'Dawn Patrol' });
    phone.store.submit('createRound', round.id, round);
    phone.store.submit('confirmHandicaps', round.id, {
      entries: players.map((each) => ({ playerKey: keyOf(each) })),
    });
    for (const hole of holes()) for (const player of players) phone.score(round, player, hole, 5);
    await phone.restart();
    return { ana, phone, round };
  }

  test('a course, a group, a round, its confirmations and 72 scores arrive once, with the result shown', async () => {
    const { ana, phone, round } = await wholeDayOffline();
    const shown = leaderboardOf(phone.round(round));
    expect(shown.rows.map(({ name, net }) => [name, net]).slice(0, 2)).toEqual([
      ['Ben', 72],
      ['Ana', 81],
    ]);

    phone.line.loseReplies = true;
    await phone.trySync();
    phone.line.loseReplies = false;
    phone.line.requests = [];
    await phone.sync();
    expect(phone.line.requests).toHaveLength(5);
    expect(phone.queue).toEqual([]);
    expect((await ana.read(`/rounds/${round.id}/entries`)).entries).toHaveLength(72);
    expect((await ana.read('/rounds')).rounds).toHaveLength(1);
    expect((await ana.read(`/rounds/${round.id}/leaderboard`)).winners).toEqual(shown.winners);
  });

  test('a refused round keeps its scores in sight and waiting', async () => {
    const { ana, phone, round } = await wholeDayOffline();
    const refusal = { status: 403, body: { code: 'not_allowed', message: 'No.' } };
    phone.line.intercept = ({ url }) => url.startsWith('/rounds?') && refusal;
    await phone.sync();
    expect(phone.refusals).toEqual(['No.']);
    expect(phone.strokes(round, ana, 18)).toBe(5);

    phone.line.intercept = null;
    phone.store.retry([phone.queue[0].id]);
    phone.store.submit('finishCard', round.id, { deviceId: phone.store.device.id });
    await phone.sync();
    expect((await ana.read(`/rounds/${round.id}`)).state).toBe('completed');
  });
});

test('of two held scores for one hole that are accepted together, the later stands', async () => {
  const { round, ana, ben, cal, anas, entries } = await twoPhones(server);
  await ana.send(`${round.url}/start`);
  await ana.send(`${round.url}/end`);
  server.clock.now += MINUTE;
  await round.enter(cal, [score(ben, 1, 7, server.clock.now)]);
  await round.enter(ben, [score(ben, 1, 6, server.clock.now - 1000)]);
  await anas.sync();
  acceptHeld(anas.store, round.id, heldEntries(anas.round(round)));
  await anas.sync();
  expect([anas.strokes(round, ben, 1), anas.round(round).round.heldIds]).toEqual([7, []]);
  expect((await entries()).sort(byStamp).map(({ strokes }) => strokes)).toEqual([6, 7, 6, 7]);
});

test('held scores accepted with no signal give way to corrections made since, there or elsewhere', async () => {
  const { round, ana, ben, anas } = await twoPhones(server);
  await round.enter(ana, [score(ben, 1, 4), score(ben, 2, 4)]);
  await ana.send(`${round.url}/end`);
  await round.enter(ben, [score(ben, 1, 7), score(ben, 2, 7)]);
  await anas.sync();
  acceptHeld(anas.store, round.id, heldEntries(anas.round(round)));
  expect([1, 2].map((hole) => anas.strokes(round, ben, hole))).toEqual([7, 7]);

  server.clock.now += MINUTE;
  anas.score(round, ben, 1, 5);
  await round.enter(ana, [score(ben, 2, 6, server.clock.now)]);
  server.clock.now += MINUTE;
  await anas.sync();
  expect([1, 2].map((hole) => anas.strokes(round, ben, hole))).toEqual([5, 6]);
});

test('of two late edits in one millisecond, the second is the one held', async () => {
  const { round, ana, ben, bens } = await twoPhones(server);
  await ana.send(`${round.url}/start`);
  await ana.send(`${round.url}/end`);
  server.clock.now += MINUTE;
  for (const strokes of [11, 10, 9, 8, 7, 6, 5, 4]) bens.score(round, ben, 1, strokes);
  await bens.sync();
  const { entries, round: ended } = bens.round(round);
  expect(entries.filter(({ id }) => ended.heldIds.includes(id))).toMatchObject([{ strokes: 4 }]);
});

test('a phone that was away for over a week shows the final scores of a round that is then reopened', async () => {
  const { round, ana, ben, bens } = await twoPhones(server);
  bens.score(round, ben, 1, 4);
  await bens.sync();
  await round.enter(ana, [score(ben, 1, 6, (server.clock.now += MINUTE))]);
  await ana.send(`${round.url}/end`);
  server.clock.now += 8 * 24 * 60 * MINUTE;
  await bens.sync();
  await ana.send(`${round.url}/reopen`);
  await bens.sync();
  expect(bens.strokes(round, ben, 1)).toBe(6);
});
