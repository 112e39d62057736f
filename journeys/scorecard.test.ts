import { randomUUID } from 'node:crypto';
import { eventually, guest, PAR, phone, seed } from './testing';

test('a back nine from mixed tees is scored with no signal, and the last card is typed from paper', async () => {
  const [ana, ben] = await Promise.all([seed.user('Ana'), seed.user('Ben')]);
  const red = { id: randomUUID(), name: 'Red', par: PAR.with(15, 5) };
  const course = await seed.course(ana, {
    tees: [{ id: randomUUID(), name: 'White', rating: 72, slope: 113 }, red],
  });
  const round = await seed.round(ana, [[ben, { ...guest('Bea'), teeId: red.id }, guest('Cal')], [ana]], {
    course,
    nine: 'back',
    format: 'skins',
    awards: [{ id: randomUUID(), name: 'Sandy', holders: 'any' }],
  });
  const onServer = () => ana.get(`/rounds/${round.id}`);

  const hand = await phone(ben, `/round/${round.id}/score`);
  await hand.see(/^Hole 10/);
  await hand.setOffline(true);
  for (const name of ['Scoring for all 3', 'Mark out: Cal', 'Done', /^Hole 10/, 'Hole 16'])
    await hand.press(name);
  await hand.press('Remove a stroke for Bea');
  await hand.see('Score for Bea: 4, birdie, pending');
  await hand.see('Starting on hole 16, not 10.');
  for (const name of [
    'Score for Ben: no score',
    'Picked up',
    'Awards',
    'Sandy: Bea',
    'Done',
    'On to hole 17',
  ])
    await hand.press(name);
  for (const hole of [17, 18, 10, 11, 12, 13, 14, 15]) {
    await hand.see(new RegExp(`^Hole ${hole}`));
    if (hole === 18) await hand.see('2 skins on this hole');
    await hand.press('Par for the rest');
  }
  await hand.restart();
  await hand.press('Card');
  await hand.see('Ben, hole 16: 6, picked up, pending');
  await hand.press('Finish card');
  await hand.setOffline(false);
  await hand.see('Synced');
  expect(await onServer()).toMatchObject({
    state: 'live',
    foursomes: [{ startHole: 16 }, { startHole: 10 }],
  });

  const admin = await phone(ana, `/round/${round.id}/card`);
  await admin.press('Type in a paper card');
  await admin.type('Ana', '4354434512');
  await admin.press('Save card');
  await admin.see('See the recap');
  await eventually(async () => {
    const { rows, scores } = (await onServer()).result;
    expect(rows.map(({ gross }) => gross)).toEqual([36, 38, 44, null]);
    expect(Object.values(scores.awards)).toMatchObject([{ hole: 16 }]);
  });
});

test('confirming from the scorecard with no signal does not undo a correction made meanwhile', async () => {
  const [ana, ben] = await Promise.all([seed.user('Ana', 4), seed.user('Ben', 18)]);
  const round = await seed.round(ana, [[ana, ben]], { confirmed: false });
  const hand = await phone(ana, `/round/${round.id}/score`);
  await hand.see('Confirm all');
  await hand.setOffline(true);
  await ana.post(`/rounds/${round.id}/confirmations`, { entries: [{ playerKey: ben.id, indexUsed: 12 }] });
  await hand.press('Confirm all');
  await hand.setOffline(false);
  await hand.synced();
  const { foursomes } = await ana.get(`/rounds/${round.id}`);
  expect(foursomes[0].playerRefs).toMatchObject([
    { indexUsed: 4, confirmed: true },
    { indexUsed: 12, confirmed: true },
  ]);
});
