import { button, expect, guest, PAR, shown, tab, test } from './testing';
import {
  expectHole,
  expectScore,
  expectSynced,
  grossOnServer,
  minus,
  NOTHING,
  oneFoursome,
  parsFor,
  plus,
  pressPad,
  scoreOf,
  scorePath,
  SMALL_PHONE,
} from './testing/scorecard';

const NAMES = ['Ana', 'Ben', 'Cal', 'Dee'];

test('acceptance 3: an unconfirmed handicap blocks scoring with a message naming the player', async ({
  phone,
  seed,
}) => {
  const { ana, round } = await oneFoursome(seed, { confirmed: false });
  await ana.post(`/rounds/${round.id}/confirmations`, { entries: [{ playerKey: ana.id }] });
  const page = await phone(ana, scorePath(round));

  await plus(page, 'Ana').tap();
  await expect(page.getByRole('alert')).toContainText('Still to confirm: Ben.');
  await button(page, 'Par for the rest').tap();
  await pressPad(page, 'Cal', 7);
  await expectHole(page, 1);
  for (const name of NAMES) await expectScore(page, name, null);

  await button(page, 'Confirm all').tap();
  await plus(page, 'Ana').tap();
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ ...NOTHING, Ana: 5 });
});

test('a blocked player confirms their own index, and with no signal keeps scores until the rest have', async ({
  phone,
  seed,
}) => {
  const { ana, ben, round } = await oneFoursome(seed, { confirmed: false });
  const page = await phone(ben, scorePath(round));
  await button(page, 'Confirm my index: 18.0').tap();
  await expect(shown(page, 'Still to confirm: Ana.')).toBeVisible();
  await expectSynced(page);
  await expect(button(page, 'Keep scores on this phone')).toBeHidden();

  await page.context().setOffline(true);
  await button(page, 'Keep scores on this phone').tap();
  await plus(page, 'Ben').tap();
  await plus(page, 'Ben').tap();
  await expect(scoreOf(page, 'Ben')).toHaveAccessibleName(/6, not counting/);

  await ana.post(`/rounds/${round.id}/confirmations`, { entries: [{ playerKey: ana.id }] });
  await page.context().setOffline(false);
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ ...NOTHING, Ben: 6 });
  await expect(scoreOf(page, 'Ben')).toHaveAccessibleName(/6, double bogey$/);
});

for (const format of ['stroke', 'wolf']) {
  test(`on a small phone, ${format} shows four players with 72-point steppers that never move`, async ({
    phone,
    seed,
  }) => {
    const { ana, ben, cal, dee, round } = await oneFoursome(seed, { format });
    const page = await phone(ben, scorePath(round), SMALL_PHONE);
    const steppers = NAMES.flatMap((name) => [minus(page, name), plus(page, name)]);
    const places = () => Promise.all(steppers.map((stepper) => stepper.boundingBox()));
    for (const stepper of steppers) await expect(stepper).toBeInViewport({ ratio: 1 });
    const before = await places();
    for (const { width, height } of before) expect(Math.min(width, height)).toBeGreaterThanOrEqual(72);

    await plus(page, 'Cal').tap();
    await expectSynced(page);
    await seed.scores(ana, round, [[cal, [12, 4]], ...parsFor([ana, ben, dee], 2)]);
    await expect(button(page, 'Put it back')).toBeInViewport({ ratio: 1 });
    await expectHole(page, 1);
    expect(await places()).toEqual(before);
  });
}

test('the steppers start from par, and a hole of pars is one tap', async ({ phone, seed }) => {
  const { ana, round } = await oneFoursome(seed);
  const page = await phone(ana, scorePath(round));
  await expect(page.getByRole('group', { name: 'Cal' })).toContainText('2 strokes');
  await plus(page, 'Ana').tap();
  await minus(page, 'Ben').tap();
  await button(page, 'Par for the rest').tap();
  await expectHole(page, 2);
  await expect(page.getByRole('group', { name: 'Ana' })).toContainText('5 · +1');
  await button(page, 'Par for the rest').tap();

  for (const name of NAMES) await plus(page, name).tap();
  await expectHole(page, 3);
  await button(page, 'On to hole 4').tap();
  await expectHole(page, 4);
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ Ana: 13, Ben: 11, Cal: 12, Dee: 12 });
});

test('the pad enters any score, clears one, and records a pick-up as net double bogey', async ({
  phone,
  seed,
}) => {
  const { ana, round } = await oneFoursome(seed);
  const page = await phone(ana, scorePath(round));
  await pressPad(page, 'Ana', 15);
  await plus(page, 'Ana').tap();
  await pressPad(page, 'Dee', 1);
  await minus(page, 'Dee').tap();
  await pressPad(page, 'Cal', 'Picked up');
  await pressPad(page, 'Ben', 9);
  await pressPad(page, 'Ben', 'Clear');
  await expectScore(page, 'Ben', null);
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ Ana: 15, Ben: null, Cal: 8, Dee: 1 });
});

test('a player scores for some of the foursome, and the choice outlasts a reload', async ({
  phone,
  seed,
}) => {
  const { ben, round } = await oneFoursome(seed);
  const page = await phone(ben, scorePath(round));
  await button(page, 'Scoring for all 4').tap();
  for (const name of ['Ana', 'Dee']) await page.getByRole('checkbox', { name }).tap();
  await button(page, 'Done').tap();
  await expect(plus(page, 'Ana')).toBeHidden();
  await button(page, 'Par for the rest').tap();
  await expect.poll(() => grossOnServer(ben, round)).toEqual({ ...NOTHING, Ben: 4, Cal: 4 });

  await page.reload();
  await expect(button(page, 'Scoring for 2 of 4')).toBeVisible();
  await expectHole(page, 2);
});

test('an admin switches foursome, while a spectator only watches', async ({ phone, seed }) => {
  const [ana, eve] = await Promise.all([seed.user('Ana'), seed.user('Eve')]);
  const cal = guest('Cal');
  const round = await seed.round(ana, [[ana], [cal]], { group: await seed.group(ana, [eve]) });
  await seed.scores(ana, round, parsFor([cal], 4));
  const page = await phone(ana, scorePath(round));
  await button(page, 'Scoring for 1').tap();
  await page.getByRole('radio', { name: /Foursome 2/ }).tap();
  await expectHole(page, 5);
  await plus(page, 'Cal').tap();
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ Ana: null, Cal: 21 });

  const watcher = await phone(eve, scorePath(round));
  await expect(shown(watcher, 'You are watching')).toBeVisible();
  await expect(button(watcher, /a stroke for|Par for the rest/)).toHaveCount(0);
});

test('an admin’s choice of players outlasts a visit to another foursome', async ({ phone, seed }) => {
  const ana = await seed.user('Ana');
  const round = await seed.round(ana, [[ana, guest('Ben')], [guest('Cal')]]);
  const page = await phone(ana, scorePath(round));
  await button(page, 'Scoring for all 2').tap();
  await page.getByRole('checkbox', { name: 'Ben' }).tap();
  await page.getByRole('radio', { name: /Foursome 2/ }).tap();
  await button(page, 'Scoring for 1').tap();
  await page.getByRole('radio', { name: /Foursome 1/ }).tap();
  await expect(button(page, 'Scoring for 1 of 2')).toBeVisible();
});

test('the Card tab adds up out, in and total, and a cell can be corrected', async ({ phone, seed }) => {
  const { ana, players, round } = await oneFoursome(seed);
  await seed.scores(ana, round, parsFor(players, 11));
  const page = await phone(ana, scorePath(round));
  await tab(page, 'Card').tap();
  await expect(button(page, 'Ben, hole 18: no score')).toBeInViewport();
  await expect(button(page, 'Ben, hole 10: 4')).toBeInViewport();
  await page.context().setOffline(true);
  await button(page, 'Ben, hole 3: 3').tap();
  await button(page, '6').tap();

  await expect(button(page, 'Ben, hole 3: 6, pending')).toBeVisible();
  const line = (name) => page.getByRole('group', { name, exact: true }).locator('> *');
  await expect(line('Out')).toHaveText(['Out', '36', '36', '39', '36', '36']);
  await expect(line('In')).toHaveText(['In', '36', '7', '7', '7', '7']);
  await expect(line('Total')).toHaveText(['Total', '72', '43', '46', '43', '43']);
  await button(page, 'Score hole 12').tap();
  await expectHole(page, 12);
});

test('play can start on any hole and goes round to the first', async ({ phone, seed }) => {
  const { ana, round } = await oneFoursome(seed);
  const page = await phone(ana, scorePath(round));
  await button(page, /^Hole 1 Par/).tap();
  await button(page, 'Hole 17').tap();
  await tab(page, 'Leaderboard').tap();
  await button(page, 'Score hole 17').tap();
  for (const next of [18, 1, 2]) {
    await button(page, 'Par for the rest').tap();
    await expectHole(page, next);
  }
  await plus(page, 'Ana').tap();
  await expectSynced(page);
  await page.reload();
  await expectHole(page, 2);
});

test('reopening at Home returns to the hole in play, until the user leaves for Home', async ({
  phone,
  seed,
}) => {
  const { ana, round } = await oneFoursome(seed);
  const page = await phone(ana, scorePath(round));
  await button(page, 'Par for the rest').tap();
  await plus(page, 'Ben').tap();
  await expectSynced(page);

  await page.goto('/');
  await expectHole(page, 2);
  await expect(page).toHaveURL(new RegExp(`${scorePath(round)}$`));
  await button(page, 'Home').tap();
  await expect(button(page, 'New tournament')).toBeVisible();
  await page.reload();
  await expect(button(page, 'New tournament')).toBeVisible();
  await expect(plus(page, 'Ben')).toBeHidden();
});

test('Wolf shows whose turn it is, takes the pick and shows the hole’s points', async ({ phone, seed }) => {
  const players = [await seed.user('Ana'), guest('Ben'), guest('Cal'), guest('Dee')];
  const round = await seed.round(players[0], [players], { format: 'wolf' });
  const page = await phone(players[0], scorePath(round));
  const line = (name) => page.getByRole('group', { name, exact: true });
  const pick = (wolf, name) =>
    page.getByRole('radiogroup', { name: `${wolf} is the Wolf` }).getByRole('radio', { name });

  await pick('Ana', 'Lone Wolf').tap();
  await minus(page, 'Ana').tap();
  await button(page, 'Par for the rest').tap();
  await expect(pick('Ben', 'Partner Ben')).toHaveCount(0);
  await pick('Ben', 'Partner Dee').tap();
  await expect(pick('Ben', 'Partner Dee')).toBeChecked();
  for (const name of ['Ana', 'Ben', 'Cal']) await plus(page, name).tap();
  await minus(page, 'Dee').tap();
  await expect(line('Ben').getByText('1 pt', { exact: true })).toBeVisible();
  await expect(line('Ana').getByText('0 pts', { exact: true })).toBeVisible();
  await expect(shown(page, 'Wolf · 3 points')).toBeVisible();
});

test('a match is shown from the viewer’s side, and Skins shows what is carried', async ({ phone, seed }) => {
  const [ana, ben] = await Promise.all([seed.user('Ana'), seed.user('Ben')]);
  const players = [ana, guest('Cal'), ben, guest('Dee')];
  const match = await seed.round(ana, [players], { format: 'bestBall' });
  const skins = await seed.round(ana, [players], { format: 'skins' });
  await seed.scores(ana, match, [[ana, [3, 3]], ...parsFor(players.slice(1), 2)]);
  await seed.scores(ana, skins, [
    [ben, [3, ...PAR.slice(1, 3)]],
    ...parsFor(
      players.filter((each) => each !== ben),
      3,
    ),
  ]);

  const page = await phone(ben, scorePath(match));
  await expect(shown(page, 'Best Ball · 2 DN')).toBeVisible();
  await page.goto(scorePath(skins));
  await expect(shown(page, 'Skins · 1 skin · 2 carried')).toBeVisible();
});
