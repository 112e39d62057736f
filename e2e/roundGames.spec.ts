import { randomUUID } from 'node:crypto';
import { button, expect, guest, installed, PAR, shown, tab, test } from './testing';
import { countTaps, league, onServer, tile } from './testing/setup';

const radio = (page, name) => page.getByRole('radio', { name });

const twoTees = (seed, by) =>
  seed.course(by, {
    tees: ['White', 'Red'].map((name, nth) => ({ id: randomUUID(), name, rating: 72 - 4 * nth, slope: 113 })),
  });

test('a back nine with mixed tees and side games is set up with no signal, and repeats in three taps', async ({
  seed,
  phone,
}) => {
  const course = await twoTees(seed, await seed.user('Greenkeeper'));
  const { admin } = await league(seed, { course });
  const page = await phone(admin, '/round/new');
  await installed(page);
  await page.context().setOffline(true);

  await radio(page, 'Back 9').tap();
  await tile(page, 'Dee').tap();
  await button(page, 'Index or tees').tap();
  await radio(page, 'Red').tap();
  await button(page, 'Give strokes instead').tap();
  await page.getByLabel('Strokes for 9 holes').fill('11');
  await button(page, 'Save changes').tap();

  await button(page, /^Stroke play/).tap();
  await radio(page, /^Stableford/).tap();
  await radio(page, '95% (usual)').tap();
  await button(page, 'Options and stake').tap();
  await radio(page, 'Countback').tap();
  await page.getByLabel('Stake for each player').fill('£2.50');
  await button(page, 'Done').tap();

  await button(page, 'Add a side game or award').tap();
  await button(page, 'Gross Skins').tap();
  await button(page, 'Add a side game or award').tap();
  await tab(page, 'Awards').tap();
  await button(page, 'Add Closest to the pin').tap();
  await button(page, 'Add your own award').tap();
  await page.keyboard.type('Barkie');
  await button(page, 'Done').tap();
  await button(page, 'Create').tap();
  await expect(button(page, /^Dee: /)).toContainText('11 strokes → 10Red tees');
  await page.context().setOffline(false);

  await button(page, 'Home').tap();
  const taps = await countTaps(page);
  for (const name of ['New tournament', 'Create', 'Confirm all']) await button(page, name).tap();
  expect(await taps()).toBe(3);
  for (const week of [13, 14]) {
    expect(await onServer(admin, ({ name }) => name === `Saturday League ${week}`)).toMatchObject({
      nine: 'back',
      format: 'stableford',
      allowancePct: 95,
      options: { ties: 'countback' },
      stake: { cents: 250 },
      sideGames: [{ format: 'skins', allowancePct: 0 }],
      awards: [{ holes: [3, 7, 11, 15] }, { name: 'Barkie' }],
      foursomes: {
        0: { startHole: 10, playerRefs: { 3: { teeId: course.tees[1].id, courseHandicap: 11 } } },
      },
    });
  }
});

test('the round’s page adds a side game during play, offers a corrected card and shares the tee sheet', async ({
  seed,
  phone,
}) => {
  const ana = await seed.user('Ana', 10);
  const course = await seed.course(ana);
  const round = await seed.round(ana, [[ana, guest('Ben', 18)]], { course, teeTime: '2020-05-05T17:30:00Z' });
  await seed.scores(ana, round, [[ana, [4, 4]]]);
  await ana.post(`/courses/${course.id}`, { ...course, tees: [{ ...course.tees[0], rating: 66 }] });
  const options = { locale: 'en-US', timezoneId: 'UTC', permissions: ['clipboard-read', 'clipboard-write'] };
  const page = await phone(ana, `/round/${round.id}`, options);

  await button(page, 'Add a side game or award').tap();
  await button(page, 'Net Singles').tap();
  await button(page, /^Singles/).tap();
  await button(page, 'Options and stake').tap();
  await page.getByRole('switch', { name: 'Nassau' }).tap();
  await page.getByLabel('Overall').fill('2');
  await button(page, 'Save').tap();

  await button(page, 'See the new card').tap();
  await expect(shown(page, 'Ana 10 → 4 and Ben 18 → 12')).toBeVisible();
  await button(page, 'Use the new card').tap();
  expect((await onServer(ana, ({ card }) => card.rating === 66)).sideGames).toMatchObject([
    { format: 'singles', options: { nassau: { front: 1, back: 1, overall: 2 } } },
  ]);

  await button(page, 'Share tee sheet').tap();
  await expect(shown(page, 'Tee sheet copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('5:30 pm – Ana, Ben');
});

test('wrong tees are corrected after the end, once the change of winner has been seen', async ({
  seed,
  phone,
}) => {
  const [ana, ben] = [await seed.user('Ana', 10), guest('Ben', 12)];
  const round = await seed.round(ana, [[ana, ben]], { course: await twoTees(seed, ana) });
  await seed.scores(ana, round, [
    [ana, PAR],
    [ben, PAR],
  ]);
  const winners = async () => (await ana.get(`/rounds/${round.id}/leaderboard`)).winners;
  const page = await phone(ana, `/round/${round.id}`);

  await button(page, 'Edit').tap();
  await tile(page, 'Ben').tap();
  await button(page, 'Index or tees').tap();
  await radio(page, 'Red').tap();
  await button(page, 'Save changes').tap();
  await button(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toContainText('BenNet −12 → Net −81st → 2nd');
  expect(await winners()).toEqual([ben.id]);
  await button(page, 'Save changes').tap();
  await expect.poll(winners).toEqual([ana.id]);
});
