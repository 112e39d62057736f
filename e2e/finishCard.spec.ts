import { button, expect, guest, PAR, shown, tab, test } from './testing';
import {
  expectHole,
  expectScore,
  expectSynced,
  grossOnServer,
  oneFoursome,
  parsFor,
  plus,
  pressPad,
  scorePath,
} from './testing/scorecard';

/** All is in but Ben's 18th, and Ben, who is no admin, has the scorecard open. */
async function onLastScore(phone, seed) {
  const { ana, ben, cal, dee, round } = await oneFoursome(seed);
  await seed.scores(ana, round, [...parsFor([ana, cal, dee], 18), ...parsFor([ben], 17)]);
  const page = await phone(ben, scorePath(round));
  await expectHole(page, 18);
  await page.evaluate(() => {
    window.shares = 0;
    navigator.share = async () => void window.shares++;
  });
  return { page, ana, ben, round, bensGross: async () => (await grossOnServer(ana, round)).Ben };
}

test('both taps on the last score land, and finishing opens the recap and its share sheet', async ({
  phone,
  seed,
}) => {
  const { page, bensGross } = await onLastScore(phone, seed);
  await plus(page, 'Ben').tap();
  await expect.poll(bensGross).toBe(73);
  await plus(page, 'Ben').tap();
  await expectScore(page, 'Ben', 6);

  await button(page, 'Finish card').tap();
  await expect(page).toHaveURL(/\/recap$/);
  await expect.poll(bensGross).toBe(74);
  expect(await page.evaluate(() => window.shares)).toBe(1);
});

for (const from of ['Card', 'Leaderboard']) {
  test(`a full card stays open through every tab and a reload, and is finished from ${from}`, async ({
    phone,
    seed,
  }) => {
    const { page, ana, round, bensGross } = await onLastScore(phone, seed);
    const state = async () => (await ana.get(`/rounds/${round.id}`)).state;
    await plus(page, 'Ben').tap();
    await tab(page, 'Leaderboard').tap();
    await expect.poll(bensGross).toBe(73);
    await page.reload();
    await tab(page, 'Card').tap();
    await button(page, 'Ben, hole 18: 5').tap();
    await button(page, '7').tap();
    await expect.poll(bensGross).toBe(75);
    expect(await state()).toBe('live');

    await tab(page, from).tap();
    await button(page, 'Finish card').tap();
    await expect(page).toHaveURL(/\/recap/);
    await expect.poll(state).toBe('completed');
  });
}

test('a 7 on the last hole stands, though another phone filled in par and finished first', async ({
  phone,
  seed,
}) => {
  const { page, ana, round, bensGross } = await onLastScore(phone, seed);
  await page.context().setOffline(true);
  await pressPad(page, 'Ben', 7);
  const other = await phone(ana, scorePath(round));
  await button(other, 'Par for the rest').tap();
  await button(other, 'Finish card').tap();
  await expect.poll(async () => (await ana.get(`/rounds/${round.id}`)).state).toBe('completed');

  await page.context().setOffline(false);
  await expect.poll(bensGross).toBe(75);
  await other.goto(scorePath(round));
  await expect(shown(other, "Ben changed Ben's 18th from a filled-in par to 7")).toBeVisible();
  await expect(button(other, 'Put it back')).toBeHidden();
});

test('finishing points out skipped holes, and with the field still out leads to the leaderboard', async ({
  phone,
  seed,
}) => {
  const [ana, cal] = [await seed.user('Ana'), guest('Cal')];
  const round = await seed.round(ana, [[ana, cal], [guest('Dee')]]);
  await seed.scores(ana, round, [...parsFor([ana], 17), [cal, PAR.slice(0, 17).with(6, 0)]]);
  const page = await phone(ana, scorePath(round));
  await button(page, 'Par for the rest').tap();
  await button(page, 'Finish card').tap();

  await expect(shown(page, '1 hole skipped')).toBeVisible();
  await button(page, 'Hole 7 No score for Cal').tap();
  await plus(page, 'Cal').tap();
  await button(page, 'Finish card').tap();
  await expect(page).toHaveURL(/\/leaderboard$/);
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ Ana: 72, Cal: 73, Dee: null });
});

test('after the end a player asks for a correction from the card, and an admin taps the cell', async ({
  phone,
  seed,
}) => {
  const { page, ana, ben, round, bensGross } = await onLastScore(phone, seed);
  await seed.scores(ana, round, [[ben, [...Array(17).fill(0), 4]]]);
  await expect(shown(page, 'Tap a score to ask an admin to correct it.')).toBeVisible();
  await expect(button(page, /a stroke for/)).toHaveCount(0);
  await pressPad(page, 'Ben', 3);
  await expect(shown(page, 'Held for an admin')).toBeVisible();
  await expectScore(page, 'Ben', 4);
  await button(page, 'See the recap').tap();
  await expect(page).toHaveURL(/\/recap$/);
  expect(await page.evaluate(() => window.shares)).toBe(0);

  const admin = await phone(ana, `/round/${round.id}/card`);
  await button(admin, 'Accept').tap();
  await expect.poll(bensGross).toBe(71);
  await button(admin, 'Ben, hole 18: 3').tap();
  await button(admin, '5').tap();
  await expect.poll(bensGross).toBe(73);
});

test('a score that arrives after the round ended is held, and reaches the admin', async ({ phone, seed }) => {
  const { ana, ben, players, round } = await oneFoursome(seed);
  await seed.scores(ana, round, parsFor(players, 3));
  const page = await phone(ben, scorePath(round));
  await page.context().setOffline(true);
  await button(page, 'Previous hole').tap();
  await plus(page, 'Ben').tap();
  await ana.post(`/rounds/${round.id}/end`);
  const { Ben: before } = await grossOnServer(ana, round);
  await page.context().setOffline(false);
  await expect(shown(page, 'Held for an admin')).toBeInViewport();
  await expectScore(page, 'Ben', 3);

  const admin = await phone(ana, '/account/sync');
  await expect(
    shown(admin, "Ben entered 4 for Ben's 3rd during the round, and it arrived late. The card has 3."),
  ).toBeVisible();
  await button(admin, 'Accept').tap();
  await expectScore(page, 'Ben', 4);
  await expect(shown(page, 'Held for an admin')).toBeHidden();
  await expectSynced(page);
  expect((await grossOnServer(ana, round)).Ben).toBe(before + 1);
});

test('the recap tells of a score changed since, and putting it back asks the admin', async ({
  phone,
  seed,
}) => {
  const { page, ana, ben, round, bensGross } = await onLastScore(phone, seed);
  await plus(page, 'Ben').tap();
  await button(page, 'Finish card').tap();
  await expect.poll(bensGross).toBe(73);
  await seed.scores(ana, round, [[ben, [...Array(17).fill(0), 6]]]);

  await expect(shown(page, "Ana changed Ben's 18th from 5 to 6")).toBeVisible();
  await button(page, 'Put it back').tap();
  await expect(shown(page, "You entered 5 for Ben's 18th after the round ended.")).toBeVisible();
  await expect(button(page, 'Put it back')).toBeHidden();
});

test('an admin accepts all of a foursome’s late holes in one tap', async ({ phone, seed }) => {
  const { ana, ben, players, round } = await oneFoursome(seed);
  await seed.scores(ben, round, parsFor(players, 12));
  await ana.post(`/rounds/${round.id}/end`);
  const page = await phone(ana, `/round/${round.id}/recap`);
  await seed.scores(ben, round, parsFor(players, 18));

  await expect(shown(page, 'Ben sent holes 13–18 after the round ended.')).toBeVisible();
  await button(page, 'Show each').tap();
  await expect(button(page, 'Accept')).toHaveCount(24);
  await button(page, 'Accept all').tap();
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ Ana: 72, Ben: 72, Cal: 72, Dee: 72 });
});
