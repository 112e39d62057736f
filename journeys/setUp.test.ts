import { randomUUID } from 'node:crypto';
import { eventually, guest, phone, seed } from './testing';

async function pressEach(hand, ...names) {
  for (const name of names) await hand.press(name);
}

const roundNamed = async (user, name) =>
  (await user.get('/rounds')).rounds.find((round) => name.test(round.name));

test('a back nine from mixed tees is set up with no signal, shared, and corrected in play', async () => {
  const [ana, ben] = [await seed.user('Ana', 10), guest('Ben', 20)];
  const tees = ['White', 'Red'].map((name, nth) => ({
    id: randomUUID(),
    name,
    rating: 72 - 4 * nth,
    slope: 113,
  }));
  await seed.round(ana, [[ana, ben]], { course: await seed.course(ana, { tees }) });
  const hand = await phone(ana);
  hand.device.uses24hourClock = false;
  await hand.setOffline(true);

  await pressEach(hand, 'New tournament', 'Back 9', /^Ben, /, /^Index\sor tees/, 'Red', 'Save changes');
  await pressEach(hand, 'Add a side game or award', 'Gross Skins', 'Create', 'Confirm all');
  await pressEach(hand, 'Add a side game or award', 'Awards', 'Add Sandy', 'Save', 'Share tee sheet');
  await eventually(() => expect(hand.device.shared[0]).toMatch(/:\d\d [ap]m – Ana, Ben \(Red tees\)$/));
  await hand.setOffline(false);
  await eventually(async () =>
    expect(await roundNamed(ana, /13$/)).toMatchObject({
      nine: 'back',
      sideGames: [{ format: 'skins', allowancePct: 0 }],
      awards: [{ name: 'Sandy' }],
    }),
  );

  const round = await roundNamed(ana, /13$/);
  const fromTenth = (strokes) => [...Array(9).fill(0), strokes];
  await seed.scores(ana, round, [
    [ana, fromTenth(4)],
    [ben, fromTenth(5)],
  ]);
  await hand.see('End round');
  await pressEach(hand, 'Change index for Ben', 'Give strokes instead');
  await hand.type('Strokes for 9 holes', '27');
  await hand.see('2nd → 1st');
  await hand.press('Save changes');
  await eventually(async () =>
    expect((await ana.get(`/rounds/${round.id}/leaderboard`)).rows[0]).toMatchObject({ name: 'Ben', net: 2 }),
  );
});
