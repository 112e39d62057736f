import { button, expect, guest, installed, PAR, shown, tab, test } from './testing';
import { faultsOf } from './testing/audit';
import {
  expectHole,
  expectSynced,
  grossOnServer,
  minus,
  oneFoursome,
  parsFor,
  plus,
  scoreOf,
  scorePath,
  winnersOnServer,
} from './testing/scorecard';

const wolf = (page, name) => page.getByRole('radiogroup', { name: `${name} is the Wolf` });

/** Scratch players on Ana's phone, which has no signal. */
async function offline({ phone, seed }, names, details) {
  const ana = await seed.user('Ana');
  const round = await seed.round(ana, [[ana, ...names.map((name) => guest(name))]], await details(ana));
  const page = await phone(ana, scorePath(round));
  await installed(page);
  await page.context().setOffline(true);
  return { ana, round, page };
}

async function turnTo(page, hole) {
  await button(page, /^Hole \d+ Par/).tap();
  await button(page, `Hole ${hole}`).tap();
}

/** Plays the holes in par, but for those who birdie them. */
async function play(page, holes, birdies = {}) {
  for (const hole of holes) {
    await expectHole(page, hole);
    if (birdies[hole]) await minus(page, birdies[hole]).tap();
    await button(page, 'Par for the rest').tap();
  }
}

test('Wolf begun on the 10th after a stray tap starts with player 1, and passes over a no-show', async ({
  phone,
  seed,
}) => {
  const { ana, round, page } = await offline({ phone, seed }, ['Ben', 'Cal', 'Dee'], () => ({
    format: 'wolf',
  }));
  await button(page, 'Scoring for all 4').tap();
  await button(page, 'Mark out: Ben').tap();
  expect(await faultsOf(page)).toEqual([]);
  await button(page, 'Done').tap();
  await expect(scoreOf(page, 'Ben')).toHaveText('out');
  await plus(page, 'Dee').tap();

  await turnTo(page, 10);
  await wolf(page, 'Ana').getByRole('radio', { name: 'Partner Cal' }).tap();
  await expect(shown(page, 'Starting on hole 10, not 1.')).toBeVisible();
  await play(page, [10], { 10: 'Cal' });
  await expect(wolf(page, 'Cal').getByRole('radio')).toHaveText(['Ana', 'Dee', 'LoneWolf']);
  await expect(shown(page, 'Wolf · 1 point')).toBeVisible();

  await page.context().setOffline(false);
  await expectSynced(page);
  expect(await grossOnServer(ana, round)).toEqual({ Ana: 4, Ben: null, Cal: 3, Dee: 9 });
  expect((await ana.get(`/rounds/${round.id}`)).foursomes[0].startHole).toBe(10);
  await scoreOf(page, 'Ben').tap();
  await button(page, 'Back in: Ben').tap();
  await button(page, 'Close').tap();
  await expect(wolf(page, 'Ben')).toBeVisible();
});

test('skins follow a start that a player sets: Ana has the 10th, and Bob nine on the 1st', async ({
  phone,
  seed,
}) => {
  const [ana, bob] = await Promise.all([seed.user('Ana'), seed.user('Bob')]);
  const round = await seed.round(ana, [[ana, bob]], { format: 'skins' });
  const page = await phone(bob, scorePath(round));
  await button(page, 'Scoring for all 2').tap();
  await button(page, 'Starts on hole 1').tap();
  await button(page, 'Start on hole 10').tap();
  await play(page, [10, 11, 12, 13, 14, 15, 16, 17, 18], { 10: 'Ana' });
  await expect(shown(page, '9 skins on this hole')).toBeVisible();
  await play(page, [1], { 1: 'Bob' });
  await expect(shown(page, 'Skins · 9 skins')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Ana' })).toContainText('1 skin');
});

test('a match begun on an unplanned hole by a lone partner stays won when play goes on', async ({
  phone,
  seed,
}) => {
  const details = async (ana) => ({ format: 'bestBall', course: await seed.course(ana, { holes: 9 }) });
  const { ana, round, page } = await offline({ phone, seed }, ['Ben', 'Cal', 'Dee'], details);
  await button(page, 'Scoring for all 4').tap();
  await button(page, 'Mark out: Ben').tap();
  await button(page, 'Done').tap();
  await turnTo(page, 5);
  await play(page, [5, 6], { 5: 'Ana', 6: 'Ana' });
  await expect(shown(page, 'Best Ball · 2 UP')).toBeVisible();
  await play(page, [7, 8, 9, 1, 2, 3, 4], { 7: 'Ana', 8: 'Ana', 9: 'Ana', 1: 'Cal', 2: 'Cal' });
  await expect(shown(page, 'Best Ball · Won 5&4')).toBeVisible();
  await button(page, 'Finish card').tap();
  await page.context().setOffline(false);
  await expect.poll(() => winnersOnServer(ana, round)).toEqual(['Ana']);
});

test('someone who went home is marked out at the finish, and their holes are filled in', async ({
  phone,
  seed,
}) => {
  const { ana, ben, cal, dee, round } = await oneFoursome(seed);
  await seed.scores(ben, round, [...parsFor([ana, ben, cal], 18), ...parsFor([dee], 16)]);
  const page = await phone(ben, scorePath(round));
  await turnTo(page, '18, 3 of 4');
  await plus(page, 'Ben').tap();
  await tab(page, 'Leaderboard').tap();
  await button(page, 'Finish card').tap();
  await button(page, 'Mark out: Dee').tap();
  await button(page.getByRole('dialog'), 'Finish card').tap();
  await expect(page).toHaveURL(/\/recap/);
  await expect.poll(() => winnersOnServer(ben, round)).toEqual(['Cal']);
  await page.goto(`/round/${round.id}/card`);
  await expect(button(page, `Dee, hole 17: ${PAR[16] + 2}, filled in`)).toBeVisible();
});

test('an admin types paper cards as runs of digits, foursome after foursome', async ({ phone, seed }) => {
  const ana = await seed.user('Ana');
  const round = await seed.round(ana, [[ana, guest('Ben')], [guest('Cal')]]);
  const page = await phone(ana, scorePath(round));
  await button(page, 'Scoring for all 2').tap();
  await button(page, 'Type in a paper card').tap();
  await expect(page.getByRole('textbox', { name: 'Ana' })).toBeFocused();
  await page.keyboard.type(PAR.with(2, '1.').join('') + PAR.with(0, 10).with(17, 15).join(''));
  await expect(shown(page, 'Total 89')).toBeVisible();
  expect(await faultsOf(page)).toEqual([]);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('textbox', { name: 'Cal' })).toBeFocused();
  await page.keyboard.type(`${PAR.join('')}4\n`);
  await expect(shown(page, 'That is 19 scores for 18 holes.')).toBeVisible();
  await page.keyboard.press('Backspace');
  await button(page, 'Close').tap();
  await button(page, 'Keep editing').tap();
  await button(page, 'Save card').tap();
  await expect(button(page, 'See the recap')).toBeVisible();
  await expect.poll(() => winnersOnServer(ana, round)).toEqual(['Ana']);
  expect(await grossOnServer(ana, round)).toEqual({ Ana: 70, Ben: 89, Cal: 72 });
});
