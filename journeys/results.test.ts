import { eventually, guest, PAR, phone, seed } from './testing';

test('an admin shortens a round with a side game, settles a held score, shares, voids and reopens it', async () => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  const sideGames = [{ id: 'skins', format: 'skins', stake: { cents: 500 } }];
  const round = await seed.round(ana, [[ana, ben], [guest('Gus')]], { sideGames });
  await seed.scores(ana, round, [
    [ana, PAR.slice(0, 11)],
    [ben, [5, ...PAR.slice(1, 14)]],
  ]);
  const hand = await phone(ana, `/round/${round.id}/end`);
  await hand.press(/^Shorten to 11 holes/);
  await hand.press('End round');
  await hand.see('Ben pays Ana');
  await hand.synced();

  await seed.scores(ben, round, [[ben, [3]]]);
  for (const name of ['Dismiss', 'Undo', 'Accept', 'Skins']) await hand.press(name);
  await hand.see('Skins · Winner · 1 skin');
  await hand.see('Ana pays Ben');

  const start = { foursomeId: round.foursomes[0].id, startHole: 10, updatedAt: new Date().toISOString() };
  await ben.post(`/rounds/${round.id}/start-hole`, start);
  await hand.see(/Ben sent word, after the round ended, that Foursome 1 began on hole 10/);
  await hand.press('Accept');
  await hand.see('Skins · Winner · 3 skins');

  for (const name of ['Share', 'Save as CSV']) await hand.press(name);
  await eventually(() => expect(JSON.stringify(hand.device.shared)).toContain('.csv'));
  for (const name of ['Close', /^More options/, 'Void round', 'Void', 'Count it again', 'Reopen round'])
    await hand.press(name);
  await hand.synced();
  expect(await ana.get(`/rounds/${round.id}`)).toMatchObject({ state: 'live', void: false });
});
