import { addDays } from 'date-fns/addDays';
import { eventually, guest, PAR, phone, seed } from './testing';

test('with no signal, a league turns on its handicaps, takes answers, redraws and names a substitute', async () => {
  const [ana, ben, eve] = await Promise.all(['Ana', 'Ben', 'Eve'].map((name) => seed.user(name)));
  const regulars = [ana, ben, guest('Cal'), guest('Dee')];
  const [group, course] = [await seed.group(ana, [ben, eve]), await seed.course(ana)];
  for (const days of [-12, -5]) {
    const teeTime = addDays(Date.now(), days).toISOString();
    const round = await seed.round(ana, [regulars], { group, course, teeTime });
    await seed.scores(
      ana,
      round,
      regulars.map((player, nth) => [player, PAR.map((par, hole) => par + Number(hole <= nth * 4))]),
    );
  }

  const admin = await phone(ana, `/group/${group.id}`);
  await admin.press('Handicaps');
  await admin.setOffline(true);
  await admin.press(/^Keep our own handicaps/);
  await admin.press(/^Cal.*9\.0$/);
  await admin.press('Override');
  await admin.type('Handicap index', '7,5');
  await admin.press('Save override');
  await admin.press('Back');
  await admin.press('Share the season');
  await admin.press('Share text');
  await eventually(() => expect(JSON.stringify(admin.device.shared)).toContain('1. Ana'));
  for (const name of ['Close', 'Home', 'New tournament', 'Create']) await admin.press(name);
  await admin.see(/^Ben: index 5\.0.*New group index/);
  await admin.setOffline(false);
  await admin.synced();

  const newcomer = await phone(eve);
  await newcomer.see('Not in the draw');
  await newcomer.setOffline(true);
  await newcomer.press('In');
  await newcomer.restart();
  await newcomer.see('Waiting for a place in the draw');
  await newcomer.setOffline(false);
  const [{ id }] = (await ana.get('/rounds')).rounds;
  for (const player of [ben, regulars[3]])
    await ana.post(`/rounds/${id}/answers`, { playerKey: player.id, playing: false });

  await admin.press(/1 in · 2 out · 2 to answer/);
  await admin.setOffline(true);
  await admin.press('Name a substitute for Dee');
  await admin.type('Name', 'Sam');
  await admin.type('Handicap index', '20');
  for (const name of ['Save substitute', 'Redraw', 'Back', 'Confirm all']) await admin.press(name);
  await admin.setOffline(false);
  await admin.synced();
  const { foursomes } = await ana.get(`/rounds/${id}`);
  expect(foursomes[0].playerRefs.map(({ name, indexUsed }) => `${name} ${indexUsed}`)).toEqual([
    'Ana 1',
    'Eve null',
    'Cal 7.5',
    'Sam 20',
  ]);

  await newcomer.press('Settings');
  await newcomer.press(/^Download my data/);
  await eventually(() => expect(JSON.stringify(newcomer.device.shared)).toMatch(/My.+golf.+data\.json/));
});
