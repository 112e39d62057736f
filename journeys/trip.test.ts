import { eventually, guest, PAR, phone, seed } from './testing';

test('two admins with no signal each add a round to a trip, which keeps both, is shared, and is deleted', async () => {
  const [ana, ben, cal] = [await seed.user('Ana'), await seed.user('Ben'), guest('Cal')];
  const first = await seed.round(ana, [[ana, ben, cal]], { name: 'Day 1', format: 'stableford' });
  await seed.scores(ana, first, [
    [ana, PAR],
    [ben, PAR],
    [cal, [3, ...PAR.slice(1)]],
  ]);
  const groupUrl = `/groups/${first.groupId}`;
  await ana.post(`${groupUrl}/admins`, { playerKey: ben.id });

  const hers = await phone(ana, `/group/${first.groupId}/new-trip`);
  await hers.type('Trip name', 'Algarve');
  for (const name of ['Points', /^Rounds so far/, /^Day 1/, 'Done', 'Create', 'End the trip here'])
    await hers.press(name);
  await hers.see('Winner · 37 points');
  await hers.synced();

  const [{ id }] = (await ana.get(groupUrl)).trips;
  const phones = [hers, await phone(ben, `/trip/${id}`)];
  for (const hand of phones) {
    await hand.see('Total points');
    await hand.setOffline(true);
    for (const name of ['Add next round', 'Create', /^Algarve/]) await hand.press(name);
    await hand.see(/^2 rounds/);
  }
  for (const hand of phones) await hand.setOffline(false);
  for (const hand of phones) await hand.see(/^3 rounds/);

  for (const name of ['Share', 'Share text']) await hers.press(name);
  await eventually(() => expect(JSON.stringify(hers.device.shared)).toContain('1. Cal: 37'));
  for (const name of ['Close', 'Watch link']) await hers.press(name);
  await hers.see(/\/watch\//);
  const watcher = await phone();
  await watcher.open(hers.words(/\/watch\//)[0]);
  await watcher.see(/^1, Cal, .* Points 37/);
  for (const name of ['Withdraw this link', 'Withdraw', 'Edit trip', 'Delete trip', 'Delete'])
    await hers.press(name);
  await phones[1].see('This trip is not here');
  expect((await ana.get('/rounds')).rounds).toHaveLength(3);
});
