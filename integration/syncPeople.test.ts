import { playersOf } from '@/contract/players';
import { groupFrom } from '@/presenters/results/soloGroup';
import { card, guest, roundBody, serverForTests } from '../server/testing/fixtures';
import { Phone } from './testing/Phone';
import { backUpInMemory, everythingOf, expectSettled } from './testing/restores';
import { syncAll, twoPhones } from './testing/scene';

const server = serverForTests();

test('with no signal, a rename, a new index and a removal reach an upcoming round just as they will on the server', async () => {
  const { ana, ben, group, anas, bens, createRound } = await twoPhones(server);
  const sam = guest('Sma');
  const round = await createRound([[ana, ben, sam]], { confirm: false });
  await anas.sync();
  anas.store.submit('saveGuests', group.id, { guests: [{ ...sam, name: 'Sam' }] });
  anas.store.submit('editProfile', ana.id, { displayName: 'Anna', handicapIndex: 8 });
  anas.store.submit('removePlayer', group.id, { playerKey: ben.id });
  await anas.restart();
  const shown = anas.store.view.rounds[round.id];
  expect(playersOf(shown)).toMatchObject([{ name: 'Anna', indexUsed: 8, confirmed: false }, { name: 'Sam' }]);

  await expectSettled(anas, bens);
  expect(await round.load()).toEqual(shown);
});

test('a restore loses no merge or removal', async () => {
  const { ana, ben, group, anas, createRound } = await twoPhones(server);
  const [dave, david] = [guest('Dave'), guest('David')];
  for (const player of [dave, david]) await (await createRound([[player]])).enter(ana, card(player, 5));
  const goBack = await backUpInMemory(server);
  await ana.send(`${group.url}/merges`, { ...dave, intoKey: david.playerKey });
  await ana.send(`${group.url}/removals`, { playerKey: ben.id });
  await anas.sync();
  const before = await everythingOf(ana);

  await goBack();
  await expectSettled(anas);
  expect(await everythingOf(ana)).toEqual(before);
  expect((await ben.post(`/invites/${group.code}/accept`)).status).toBe(403);
});

test.each(['created', 'scored', 'moved'])(
  'a solo round ends up in its one group, with a backup from before it was %s',
  async (step) => {
    const { ana, course, anas } = await twoPhones(server);
    const bob = guest('Bob');
    let goBack;
    const reach = async (each) => each === step && (goBack = await backUpInMemory(server));
    await reach('created');
    const solo = await ana.send('/rounds', roundBody(course, null, [[ana, bob]]));
    await reach('scored');
    await ana.send(`/rounds/${solo.id}/scores`, { scores: [...card(ana, 4), ...card(bob, 5)] });
    const phones = [anas, await Phone.signedIn(server, ana)];
    await syncAll(...phones);
    await reach('moved');
    phones[1].score(solo, bob, 1, 3);
    for (const phone of phones)
      phone.store.submit('createGroup', '', groupFrom(phone.store.view.rounds[solo.id]));
    await syncAll(...phones);
    const { entries, ...before } = await everythingOf(ana);
    expect(before.groups).toHaveLength(2);
    expect(anas.store.view.rounds[solo.id]).toMatchObject({
      groupId: groupFrom(solo).id,
      result: { rows: [{ gross: 72 }, { gross: 88 }] },
    });

    await goBack();
    await expectSettled(...phones);
    expect(await everythingOf(ana)).toMatchObject(before);
  },
);
