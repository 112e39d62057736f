import { randomUUID } from 'node:crypto';
import { ballsIn } from '@/golf/balls';
import { submitEdit } from '@/presenters/setup/edit';
import {
  card,
  courseBody,
  guest,
  holes,
  keyOf,
  roundBody,
  score,
  serverForTests,
  league,
} from '../server/testing/fixtures';
import { PASSWORD } from '../server/testing/server';
import { Phone } from './testing/Phone';

const server = serverForTests();

/** Ana and Ben are admins, and have pulled a round of Ana, Ben and Cal, followed by Dee. */
async function twoAdmins(details = {}, withDee = []) {
  const club = await league(server);
  const { ana, ben, cal, dee, group } = club;
  await ana.send(`${group.url}/admins`, { playerKey: ben.id });
  const round = await club.createRound(
    [
      [ana, ben, cal],
      [dee, ...withDee],
    ],
    details,
  );
  const [anas, bens] = [await Phone.signedIn(server, ana), await Phone.signedIn(server, ben)];
  /** `change` alters a copy of the round as that phone has it. */
  function edit(phone, change) {
    const seen = phone.round(round).round;
    const details = structuredClone(seen);
    change(details, ...details.foursomes.map(({ playerRefs }) => playerRefs));
    submitEdit(phone.store, seen, details);
  }
  const draw = async () =>
    (await round.load()).foursomes.map(({ playerRefs }) => playerRefs.map(({ name }) => name).join(' '));
  return { ...club, round, anas, bens, edit, draw };
}

describe('an edit made with no signal', () => {
  test('changes only what its editor changed', async () => {
    const { round, ben, anas, bens, edit, draw } = await twoAdmins();
    const [zed, other] = [guest('Zed'), courseBody({ name: 'Otter Bay' }, 9)];
    edit(anas, (details) => (details.name = 'May Medal'));
    bens.store.submit('createCourse', other.id, other);
    edit(bens, (details, first) => {
      Object.assign(details, { allowancePct: 90, courseId: other.id, teeId: other.tees[0].id });
      first.push(zed);
    });
    await bens.sync();
    bens.score(round, zed, 1, 6);
    await anas.sync();
    await bens.sync();

    expect([...anas.queue, ...bens.queue]).toEqual([]);
    expect(await ben.read(round.url)).toMatchObject({
      name: 'May Medal',
      allowancePct: 90,
      courseName: 'Otter Bay',
      card: { holes: 9 },
    });
    expect(await draw()).toEqual(['Ana Ben Cal Zed', 'Dee']);
    expect((await round.row(zed)).gross).toBe(6);
  });

  test('sets starting holes without undoing another admin’s swap', async () => {
    const { round, anas, bens, edit, draw } = await twoAdmins();
    edit(anas, ({ foursomes }) => (foursomes[1].startHole = 10));
    edit(bens, (_, first, second) => ([first[2], second[0]] = [second[0], first[2]]));
    await bens.sync();
    await anas.sync();
    expect(await draw()).toEqual(['Ana Ben Dee', 'Cal']);
    expect((await round.load()).foursomes).toMatchObject([{ startHole: 1 }, { startHole: 10 }]);
  });

  const deeds = {
    'adds Yan': (_, first) => first.push(guest('Yan')),
    'adds Zed': (_, first) => first.push(guest('Zed')),
    'adds a foursome': ({ foursomes }) => foursomes.push({ id: randomUUID(), playerRefs: [guest('Zed')] }),
    'moves Cal': (_, first, second) => second.push(first.pop()),
    'moves Dee': ({ foursomes }, first) => first.push(...foursomes.pop().playerRefs),
    'joins Zed to Dee': (_, __, second) => second.push(guest('Zed')),
    'puts Cal first': (_, first) => first.unshift(first.pop()),
    'removes Cal': (_, first) => first.pop(),
  };

  test.each([
    ['adds Zed', 'adds Yan', ['Ana Ben Cal Zed', 'Dee', 'Yan']],
    ['adds Zed', 'moves Cal', ['Ana Ben Zed', 'Dee Cal']],
    ['adds Zed', 'removes Cal', ['Ana Ben Zed', 'Dee']],
    ['adds Zed', 'moves Dee', ['Ana Ben Cal Dee', 'Zed']],
    ['joins Zed to Dee', 'moves Dee', ['Ana Ben Cal Dee', 'Zed']],
    ['adds a foursome', 'puts Cal first', ['Cal Ana Ben', 'Dee', 'Zed']],
    ['removes Cal', 'moves Cal', ['Ana Ben', 'Dee']],
    ['moves Cal', 'removes Cal', ['Ana Ben', 'Dee']],
    ['moves Cal', 'puts Cal first', ['Cal Ana Ben', 'Dee']],
    ['moves Dee', 'puts Cal first', ['Cal Ana Ben Dee']],
  ])('merges: one admin %s, and one who has not heard %s', async (earlier, later, expected) => {
    const { anas, bens, edit, draw } = await twoAdmins();
    edit(bens, deeds[earlier]);
    edit(anas, deeds[later]);
    await bens.sync();
    await anas.sync();
    expect(anas.queue).toEqual([]);
    expect(await draw()).toEqual(expected);
  });
});

describe('two admins add the same latecomer', () => {
  test.each([
    ['to one foursome', (first) => first, {}],
    ['to different foursomes', (_, second) => second, {}],
    ['along with other changes', (first) => first, { name: 'May Medal', allowancePct: 90 }],
  ])('%s: there is one player, with the scores of both phones', async (_, pick, more) => {
    const { round, ana, group, anas, bens, edit, draw } = await twoAdmins();
    const [zed, again] = [guest('Zed'), guest('zed')];
    edit(bens, (_, first) => first.push(zed));
    edit(anas, (details, ...foursomes) => Object.assign(details, more) && pick(...foursomes).push(again));
    bens.score(round, zed, 1, 6);
    anas.score(round, again, 2, 5);
    await bens.sync();
    await anas.sync();

    expect(anas.queue).toEqual([]);
    expect(await draw()).toEqual(['Ana Ben Cal Zed', 'Dee']);
    expect((await round.row(zed)).gross).toBe(11);
    expect((await ana.read(group.url)).players.filter(({ kind }) => kind === 'guest')).toHaveLength(1);
  });

  test('as a team with one ball: it has the scores of both phones', async () => {
    const { round, anas, bens, edit, draw } = await twoAdmins({ format: 'scramble' }, [guest('Eli')]);
    for (const [nth, phone] of [bens, anas].entries()) {
      edit(phone, ({ foursomes }) =>
        foursomes.push({ id: randomUUID(), playerRefs: [guest('Yan'), guest('Zed')] }),
      );
      phone.score(round, ballsIn(phone.round(round).round).at(-1), nth + 1, 4);
    }
    await bens.sync();
    await anas.sync();
    expect(await draw()).toEqual(['Ana Ben Cal', 'Dee Eli', 'Yan Zed']);
    expect((await round.board()).rows[0].gross).toBe(8);
  });

  test('but one admin may add two of a name', async () => {
    const { anas, edit, draw } = await twoAdmins();
    for (const zed of [guest('Zed'), guest('Zed')]) edit(anas, (_, __, second) => second.push(zed));
    await anas.sync();
    expect(await draw()).toEqual(['Ana Ben Cal', 'Dee Zed Zed']);
  });
});

test('two admins each add a side game, and both are played', async () => {
  const { round, anas, bens, edit } = await twoAdmins();
  edit(anas, ({ sideGames }) => sideGames.push({ id: 'a', format: 'skins' }));
  edit(bens, ({ sideGames }) => sideGames.push({ id: 'b', format: 'stableford' }));
  await bens.sync();
  await anas.sync();
  expect((await round.load()).sideGames.map(({ format }) => format)).toEqual(['stableford', 'skins']);
});

test('an edit that a new score rules out says why, and none of it is saved', async () => {
  const { round, dee, anas, edit } = await twoAdmins();
  await round.enter(dee, [score(dee, 1, 4)]);
  await anas.sync();
  const changes = { name: 'May Medal', nine: 'back' };
  expect(() => edit(anas, (details) => Object.assign(details, changes))).toThrow('scores on hole 1');
  expect(anas.queue).toEqual([]);
});

describe('the card of a latecomer added with no signal lands', () => {
  test.each([
    ['alone', {}],
    ['with a new name', { name: 'May Medal' }],
  ])('in a round that has completed meanwhile, when added %s', async (_, more) => {
    const { round, ana, ben, cal, dee, anas, edit } = await twoAdmins();
    const zed = guest('Zed');
    edit(anas, (details, first) => {
      Object.assign(details, more);
      first.push(zed);
    });
    for (const hole of holes()) anas.score(round, zed, hole, 3);
    await round.enter(
      ben,
      [ana, ben, cal, dee].flatMap((player) => card(player, 4)),
    );
    await anas.restart();
    await anas.sync();
    expect(anas.refusals).toEqual([]);
    expect(await round.board()).toMatchObject({
      state: 'completed',
      winners: [zed.playerKey],
      rows: { 0: { gross: 54 } },
    });
  });

  test('in the place of the player whom they replace, though the change of game is refused', async () => {
    const { round, dee, anas, edit, draw } = await twoAdmins();
    const zed = guest('Zed');
    edit(anas, (details, first) => {
      details.nine = 'back';
      for (const foursome of details.foursomes) foursome.startHole = 10;
      first[1] = zed;
    });
    anas.score(round, zed, 10, 6);
    await round.enter(dee, [score(dee, 1, 4)]);
    await anas.sync();
    expect(anas.refusals).toEqual([expect.stringContaining('scores on hole 1')]);
    expect(await draw()).toEqual(['Ana Zed Cal', 'Dee']);
    expect((await round.load()).foursomes).toMatchObject([{ startHole: 1 }, { startHole: 1 }]);
    expect((await round.row(zed)).gross).toBe(6);
  });
});

test('a round made with no signal lands, though one of its players has deleted their account', async () => {
  const { ana, ben, group, course } = await league(server);
  const anas = await Phone.signedIn(server, ana);
  await anas.store.rememberCourses([course]);
  const round = roundBody(course, group.id, [[ana, ben]]);
  anas.store.submit('createRound', round.id, round);
  anas.store.submit('confirmHandicaps', round.id, {
    entries: [ana, ben].map((each) => ({ playerKey: keyOf(each), indexUsed: 9 })),
  });
  anas.score(round, ana, 1, 4);
  anas.score(round, ben, 1, 5);
  await ben.send('/me/delete', { password: PASSWORD });
  await anas.sync();

  expect(anas.queue).toEqual([]);
  expect((await ana.read(`/rounds/${round.id}/leaderboard`)).rows).toMatchObject([
    { name: 'Ana', gross: 4 },
    { name: 'Former player', gross: 5 },
  ]);
  expect((await ana.read(group.url)).players.map(({ name }) => name)).toEqual(['Ana', 'Cal', 'Dee']);
});

test('a round made with no signal is not blocked by a player who has been removed meanwhile', async () => {
  const { ana, ben, cal, group, createRound } = await league(server);
  await ana.send(`${group.url}/removals`, { playerKey: ben.id });
  const round = await createRound([[ben, cal]], { confirm: false });
  await cal.send(`${round.url}/confirmations`, { entries: [{ playerKey: cal.id }] });
  expect(await round.enter(cal, [score(cal, 1, 4)])).toEqual(['applied']);
  expect((await round.row(ben)).out).toBe(true);
});
