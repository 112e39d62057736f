import { randomUUID } from 'node:crypto';
import { playersOf } from '@/contract/players';
import { card, guest, iso, keyOf, league, NOW, score, serverForTests } from '../testing/fixtures';
import { PASSWORD } from '../testing/server';

const server = serverForTests();

const names = async (round) => playersOf(await round.load()).map(({ name, out }) => (out ? '(out)' : name));

const WAYS_OUT = {
  removed: ({ ana, ben, group }) => ana.send(`${group.url}/removals`, { playerKey: ben.id }),
  leaves: ({ ben, group }) => ben.send(`${group.url}/removals`, { playerKey: ben.id }),
  deleted: ({ ben }) => ben.send('/me/delete', { password: PASSWORD }),
};

describe.each(Object.keys(WAYS_OUT))('when an unconfirmed member goes (%s)', (way) => {
  test.each([
    ['stroke', 4, {}, ['Ana', 'Cal', 'Dee']],
    ['bestNetBall', 4, {}, ['Cal', 'Dee', 'Ana']],
    ['niners', 3, {}, ['Ana', '(out)', 'Cal']],
    ['bestBall', 4, {}, ['Ana', '(out)', 'Cal', 'Dee']],
    ['scramble', 4, { teams: 'pairs' }, ['Ana', '(out)', 'Cal', 'Dee']],
  ])(
    'upcoming %s keeps its sides, and the rest play it to the end',
    async (format, size, options, expected) => {
      const club = await league(server);
      const { ana, ben, cal, dee } = club;
      const players = [ana, ben, cal, dee].slice(0, size);
      const rest = players.filter((player) => player !== ben);
      const round = await club.createRound([players], { format, options, confirm: false });
      await ana.send(`${round.url}/confirmations`, { entries: rest.map(({ id }) => ({ playerKey: id })) });

      await WAYS_OUT[way](club);
      expect(await names(round)).toEqual(expected);
      await ana.send(round.url, { ...(await round.load()), name: 'Still editable' });
      await round.enter(
        cal,
        rest.flatMap((player) => card(player, player === ana ? 4 : 5)),
      );
      expect(await round.board()).toMatchObject({ state: 'completed', winners: [ana.id] });
    },
  );
});

test('a removal unblocks a live round, and takes nobody out of one', async () => {
  const { ana, ben, cal, group, createRound } = await league(server);
  const round = await createRound([[ben, cal, guest('Sam')]], { confirm: false });
  await cal.send(`${round.url}/confirmations`, { entries: [{ playerKey: cal.id }] });
  await ana.send(`${round.url}/start`);
  for (const { id } of [ben, cal]) await ana.send(`${group.url}/removals`, { playerKey: id });
  expect(await names(round)).toEqual(['(out)', 'Cal', 'Sam']);
  expect(await round.enter(ana, [score(cal, 1, 4)])).toEqual(['applied']);
});

test('scores and picks from a phone with no signal give a removed player their place again', async () => {
  const { ana, ben, cal, dee, group, createRound } = await league(server);
  const sam = guest('Sam');
  const round = await createRound(
    [
      [ana, sam, ben, cal],
      [dee, guest('Tom'), guest('Una')],
    ],
    { format: 'wolf' },
  );
  await ana.send(`${group.url}/removals`, sam);
  expect(await round.enter(dee, [score(sam, 1, 9)])).toEqual(['rejected']);
  await cal.send(`${round.url}/out`, { ...sam, out: true });
  expect(await names(round)).not.toContain('Sam');

  const pick = {
    id: randomUUID(),
    foursomeId: round.body.foursomes[0].id,
    hole: 1,
    partnerKey: keyOf(sam),
    updatedAt: iso(NOW),
  };
  expect(await round.enter(cal, [score(sam, 1, 3)], { wolfPicks: [pick] })).toEqual(['applied', 'applied']);
  expect((await names(round)).slice(0, 4)).toEqual(['Ana', 'Sam', 'Ben', 'Cal']);
});

test('they do so after the others have finished, and under no name if the account was deleted', async () => {
  const club = await league(server);
  const { ana, ben, cal } = club;
  const round = await club.createRound([[ben, cal]]);
  await WAYS_OUT.deleted(club);
  expect(JSON.stringify(await round.load())).not.toContain('Ben');
  await round.enter(ana, card(cal, 5));
  await round.enter(cal, card(ben, 4));
  expect(await round.row(ben)).toMatchObject({ name: 'Former player', gross: 72, rank: 1 });
});

test('a guest’s new name follows to unfinished rounds only', async () => {
  const { ana, group, createRound } = await league(server);
  const sam = guest('Sma');
  const [past, next] = [await createRound([[sam]]), await createRound([[sam]])];
  await past.enter(ana, card(sam, 5));
  await ana.send(`${group.url}/guests`, { guests: [{ ...sam, name: 'Sam' }] });
  expect(playersOf(await next.load())).toMatchObject([{ name: 'Sam', guestName: 'Sam' }]);
  expect(await names(past)).toEqual(['Sma']);
});

test('a profile’s new index waits for an admin, and changes no confirmed handicap by itself', async () => {
  const { ana, ben, createRound } = await league(server);
  await ben.send('/me', { handicapIndex: 10 });
  const [open, confirmed, live] = [
    await createRound([[ben]], { confirm: false }),
    await createRound([[ben]]),
    await createRound([[ben]]),
  ];
  await ana.send(`${live.url}/start`);
  const refOf = async (round) => playersOf(await round.load())[0];
  const playing = await refOf(live);

  await ben.send('/me', { handicapIndex: 14 });
  await ben.send(`${open.url}/confirmations`, { entries: [{ playerKey: ben.id }] });
  expect(await refOf(open)).toMatchObject({ indexUsed: 14, confirmed: false, awaitsAdmin: true });
  expect(await refOf(confirmed)).toEqual({ ...playing, offeredIndex: 14 });
  expect(await refOf(live)).toEqual(playing);

  await ana.send(`${confirmed.url}/confirmations`, { entries: [{ playerKey: ben.id, indexUsed: 14 }] });
  expect(await refOf(confirmed)).toEqual({ ...playing, indexUsed: 14 });
});
