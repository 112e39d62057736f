import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, serverForTests } from '../server/testing/fixtures';
import { Phone, settle } from './testing/Phone';
import { syncAll, twoPhones } from './testing/scene';

const server = serverForTests();

describe('nothing is lost or doubled when', () => {
  test('the app is killed just after a tap', async () => {
    const { round, ben, bens, entries } = await twoPhones(server);
    bens.score(round, ben, 1, 5);
    await bens.restart();
    expect(bens.strokes(round, ben, 1)).toBe(5);
    await bens.sync();
    expect(await entries()).toMatchObject([{ strokes: 5, enteredBy: ben.id }]);
    expect(bens.queue).toEqual([]);
  });

  test.each([0, 1, 2, 3])(
    'the app is killed in mid-request, %i writes into storing the reply',
    async (writes) => {
      const { round, ben, bens, entries } = await twoPhones(server);
      bens.score(round, ben, 1, 5);
      await settle();
      bens.life.writesLeft = writes;
      await bens.trySync();
      await bens.restart();
      expect(bens.strokes(round, ben, 1)).toBe(5);
      await bens.sync();
      expect(await entries()).toHaveLength(1);
      expect(bens.round(round).entries).toHaveLength(1);
      expect(bens.queue).toEqual([]);
    },
  );

  test('the server commits a score but the reply is lost, and someone corrects it before the resend', async () => {
    const { round, ben, anas, bens, entries } = await twoPhones(server);
    bens.skew = DAY;
    bens.score(round, ben, 1, 5);
    bens.line.loseReplies = true;
    expect(await bens.trySync()).toBe(false);
    expect(bens.queue).toHaveLength(1);

    server.clock.now += MINUTE;
    await anas.sync();
    anas.score(round, ben, 1, 6);
    await anas.sync();
    server.clock.now += MINUTE;
    bens.line.loseReplies = false;
    await bens.sync();
    expect(await entries()).toHaveLength(2);
    expect(bens.strokes(round, ben, 1)).toBe(6);
  });

  test('the reply to a revert is lost, and the round is started again before the resend', async () => {
    const { round, ana, anas } = await twoPhones(server);
    anas.store.submit('startRound', round.id, {});
    await anas.sync();
    anas.store.submit('revertRound', round.id, {});
    anas.line.loseReplies = true;
    await anas.trySync();
    await ana.send(`${round.url}/start`);
    anas.line.loseReplies = false;
    await anas.sync();
    expect(anas.round(round).round.state).toBe('live');
    expect(anas.queue).toEqual([]);
  });

  test('a score is changed while its earlier value is in flight', async () => {
    const { round, ben, bens, entries } = await twoPhones(server);
    bens.score(round, ben, 1, 5);
    bens.line.beforeReply = () => bens.score(round, ben, 1, 6);
    const seen = new Set();
    bens.store.state.subscribe(() => seen.add(bens.strokes(round, ben, 1)));
    await bens.sync();
    expect([...seen]).toEqual([6]);
    expect(await entries()).toHaveLength(2);
    expect((await round.row(ben)).gross).toBe(6);
  });

  test('many edits fall in one millisecond', async () => {
    const { round, ben, bens } = await twoPhones(server);
    for (const strokes of [5, 6, 7, 8, 3]) bens.score(round, ben, 1, strokes);
    await bens.sync();
    bens.score(round, ben, 1, 2);
    await bens.sync();
    expect((await round.row(ben)).gross).toBe(2);
  });

  test.each([
    ['a day fast', DAY],
    ['a day slow', -DAY],
  ])('a clock is %s', async (_, skew) => {
    const { round, ben, anas, bens } = await twoPhones(server);
    bens.skew = skew;
    const turns = [bens, anas, bens, anas];
    for (const [turn, phone] of turns.entries()) {
      server.clock.now += MINUTE;
      phone.score(round, ben, 1, 3 + turn);
      await syncAll(phone, anas, bens);
      expect(turns.map((each) => each.strokes(round, ben, 1))).toEqual(Array(4).fill(3 + turn));
    }
  });

  test('a clock jumps back between a score and its correction', async () => {
    const { round, ben, bens } = await twoPhones(server);
    bens.score(round, ben, 1, 5);
    bens.skew = -DAY;
    await bens.restart();
    bens.score(round, ben, 1, 6);
    await bens.sync();
    expect((await round.row(ben)).gross).toBe(6);
  });

  test('a wifi login page answers 200', async () => {
    const { round, ben, bens, entries } = await twoPhones(server);
    bens.score(round, ben, 1, 5);
    bens.line.wifiLoginPage = true;
    expect(await bens.trySync()).toBe(false);
    bens.line.wifiLoginPage = false;
    bens.line.intercept = () => ({ status: 200, body: { login: 'required' } });
    expect(await bens.trySync()).toBe(false);
    bens.line.intercept = () => ({ status: 403, body: '<h1>Pay for wifi</h1>' });
    expect(await bens.trySync()).toBe(false);
    expect(bens.queue).toHaveLength(1);
    expect(bens.refusals).toEqual([]);

    bens.line.intercept = null;
    await bens.sync();
    expect(await entries()).toHaveLength(1);
  });

  test.each([408, 429, 500, 503, 507])(
    'the server answers %i for one round, which holds up no other',
    async (status) => {
      const { round, createRound, ben, bens } = await twoPhones(server);
      const other = await createRound([[ben]]);
      await bens.sync();
      bens.score(round, ben, 1, 5);
      bens.score(other, ben, 1, 6);
      bens.line.intercept = ({ url }) =>
        url.includes(round.id) && { status, body: { code: 'x', message: 'Later.' } };
      expect(await bens.trySync()).toBe(false);
      expect((await other.row(ben)).gross).toBe(6);
      expect(bens.refusals).toEqual([]);

      bens.line.intercept = null;
      await bens.sync();
      expect((await round.row(ben)).gross).toBe(5);
    },
  );

  test.each(['before', 'after'])('one phone fills in par %s another enters a 7', async (order) => {
    const { round, four, cal, dee, anas, bens } = await twoPhones(server);
    bens.score(round, cal, 1, 7);
    server.clock.now += MINUTE;
    anas.parForTheRest(round, four, 1);
    await (order === 'before' ? syncAll(anas, bens) : syncAll(bens, anas));
    for (const phone of [anas, bens]) {
      expect([phone.strokes(round, cal, 1), phone.strokes(round, dee, 1)]).toEqual([7, 4]);
    }
  });

  test('par is filled in where a score was cleared', async () => {
    const { round, ben, bens } = await twoPhones(server);
    bens.skew = DAY;
    bens.score(round, ben, 1, 7);
    bens.score(round, ben, 1, null);
    await bens.sync();
    bens.parForTheRest(round, [ben], 1);
    await bens.sync();
    expect((await round.row(ben)).gross).toBe(4);
  });

  test('one item is refused, and the rest still sync', async () => {
    const { round, ana, ben, dee, bens } = await twoPhones(server);
    bens.score(round, dee, 1, 6);
    bens.score(round, ben, 1, 5);
    const [foursome] = round.body.foursomes;
    await ana.send(round.url, {
      ...round.body,
      foursomes: [{ ...foursome, playerRefs: foursome.playerRefs.slice(0, 3) }],
    });
    await bens.sync();
    expect((await round.row(ben)).gross).toBe(5);
    await bens.restart();
    expect(bens.queue).toMatchObject([
      { label: 'Dee, hole 1: 6 · Saturday Medal', refusal: { message: 'That player is not in this round.' } },
    ]);

    await ana.send(round.url, round.body);
    await round.confirmAll();
    bens.store.retry([bens.queue[0].id]);
    await bens.sync();
    expect((await round.row(dee)).gross).toBe(6);
  });

  test('a 4xx parks the batch with the server’s message until it is retried or discarded', async () => {
    const { round, ben, bens, entries } = await twoPhones(server);
    bens.score(round, ben, 1, 5);
    bens.score(round, ben, 2, 6);
    bens.line.conflict = 'The course is closed.';
    await bens.sync();
    bens.line.conflict = null;
    await bens.sync();
    expect(bens.refusals).toEqual(['The course is closed.', 'The course is closed.']);

    const [first, second] = bens.queue;
    await bens.store.discard([first.id]);
    bens.store.retry([second.id]);
    await bens.restart();
    await bens.sync();
    expect(await entries()).toMatchObject([{ hole: 2, strokes: 6 }]);
  });

  test('two tabs score offline and then both sync', async () => {
    const { round, ben, cal, entries } = await twoPhones(server);
    const first = await Phone.signedIn(server, ben, { shared: true });
    const second = await first.newTab();
    first.score(round, ben, 1, 5);
    second.score(round, cal, 1, 6);
    await settle();
    await first.store.refresh();
    expect(first.strokes(round, cal, 1)).toBe(6);

    await Promise.all([first.sync(), second.sync()]);
    expect(await entries()).toHaveLength(2);
    const third = await first.newTab();
    expect(third.queue).toEqual([]);
    expect(third.round(round).entries).toHaveLength(2);
  });

  test('one tab’s slow reply lands after the other has stored a newer one', async () => {
    const { round, ben, cal, anas } = await twoPhones(server);
    const slow = await Phone.signedIn(server, ben, { shared: true });
    const quick = await slow.newTab();
    const scoreElsewhere = (hole) => (anas.score(round, cal, hole, 5), anas.sync());
    await scoreElsewhere(1);
    slow.line.beforeReply = () => scoreElsewhere(2).then(() => quick.sync());
    await slow.sync();
    await scoreElsewhere(3);
    await quick.sync();
    expect((await slow.newTab()).round(round).entries).toHaveLength(3);
  });
});

test('a second tap on Create makes no second change', async () => {
  const { round, anas } = await twoPhones(server);
  const body = { ...round.body, id: randomUUID() };
  anas.store.submit('createRound', body.id, body);
  anas.store.submit('createRound', body.id, body);
  expect(anas.queue).toHaveLength(1);
});
