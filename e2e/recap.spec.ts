import { readFileSync } from 'node:fs';
import { button, expect, guest, installed, PAR, shown, test } from './testing';
import { expectLines, rankBy, winners, withShareSheet } from './testing/results';

const NINE = PAR.slice(0, 9);
const over = (strokes, holes = 9) => NINE.slice(0, holes).map((par, i) => par + (i < strokes ? 1 : 0));

/** Ana, the admin, gets 5 strokes and plays 3 over; Ben gets none and plays 1 over. */
async function played(seed, holes = 9, others = []) {
  const [ana, ben] = [await seed.user('Ana', 10), await seed.user('Ben')];
  const course = await seed.course(ana, { holes: 9 });
  const round = await seed.round(ana, [[ana, ben, ...others]], { course });
  await seed.scores(ana, round, [
    [ana, over(3, holes)],
    [ben, over(1, holes)],
  ]);
  return { ana, ben, round, at: (screen) => `/round/${round.id}/${screen}` };
}

test('acceptance 10: the last hole opens the recap and, on that phone alone, the share sheet', async ({
  seed,
  phone,
}) => {
  const { ana, ben, at } = await played(seed, 8);
  const [scorer, watcher] = [await phone(ben, at('score')), await phone(ana, at('leaderboard'))];
  const [shared, sharedByWatcher] = [await withShareSheet(scorer), await withShareSheet(watcher)];
  await button(scorer, 'Par for the rest').click();
  await button(scorer, 'Finish card').click();

  await expect(winners(scorer)).toHaveText('Ana');
  await expectLines(scorer, [
    '1, Ana, handicap 5, Gross 39, Net 34, To par −2, winner',
    '2, You, handicap 0, Gross 37, Net 37, To par +1',
  ]);
  await rankBy(scorer, 'Gross');
  await expectLines(scorer, [/^1, You, .* Gross 37/, /^2, Ana, .* Gross 39/]);
  await expect.poll(() => shared).toEqual([{ text: expect.stringContaining('Winner: Ana (Net 34)') }]);

  await button(watcher, 'See the recap').click();
  await expect(winners(watcher)).toHaveText('Ana');
  await scorer.reload();
  await button(scorer, 'Scorecard').click();
  await scorer.goBack();
  await expect(winners(scorer)).toHaveText('Ana');
  await scorer.goto(`${at('recap')}?share=true`);
  await button(scorer, 'Share').click();
  await button(scorer, 'Share image').click();
  await expect.poll(() => shared.slice(1)).toEqual([{ files: ['Saturday League 12.png'] }]);
  expect(sharedByWatcher).toEqual([]);
});

test('ending early leaves a no-show unranked, and fills missing holes with net double bogey', async ({
  seed,
  phone,
}) => {
  const { ana, ben, round, at } = await played(seed, 7, [guest('Gus')]);
  const member = await phone(ben, at('end'));
  await expect(shown(member, 'Only an admin can end the round')).toBeVisible();

  const page = await phone(ana, at('leaderboard'), { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, 'End round').click();
  await expect(shown(page, 'Other phones may still be out')).toBeVisible();
  await expect(shown(page, 'Ben: missing holes 8 and 9')).toBeVisible();
  await button(page, 'End round').click();

  await expectLines(page, [
    '1, You, handicap 5, Gross 44, Net 39, 2 holes at net double bogey, To par +3, winner',
    '2, Ben, handicap 0, Gross 41, Net 41, 2 holes at net double bogey, To par +5',
    'Gus, did not play',
  ]);
  await expect(shown(page, 'Holes with no score count as net double bogey.')).toBeVisible();
  await expect.poll(async () => (await ana.get(`/rounds/${round.id}`)).result?.winners).toEqual([ana.id]);
  expect(await page.evaluate(() => navigator.clipboard.readText())).not.toContain('Winner');
});

test('an admin’s correction changes the result for everyone', async ({ seed, phone }) => {
  const { ana, ben, at } = await played(seed);
  const [admin, member] = [await phone(ana, at('recap')), await phone(ben, at('recap'))];
  await expect(winners(member)).toHaveText('Ana');
  await expect(button(member, /Correct scores|Play again/)).toHaveCount(0);

  await button(admin, 'Correct scores').click();
  await button(admin, /^(Ana|You), hole 1:/).click();
  await button(admin, '8').click();
  await button(admin, 'See the recap').click();
  for (const page of [admin, member]) await expect(winners(page)).toHaveText('Ana and Ben');
  await button(member, 'Home').click();
  await expect(member.getByRole('img', { name: /^Winner: (Ana|You) 37$/ })).toHaveCount(2);
});

test('with no share sheet and no signal, the image is saved and the text copied', async ({ seed, phone }) => {
  const { ana, at } = await played(seed);
  const page = await phone(ana, at('recap'), { permissions: ['clipboard-read', 'clipboard-write'] });
  await installed(page);
  await page.context().setOffline(true);
  await button(page, 'Share').click();

  const saving = page.waitForEvent('download');
  await button(page, 'Save image').click();
  const download = await saving;
  const png = readFileSync(await download.path());
  expect(download.suggestedFilename()).toBe('Saturday League 12.png');
  expect(png.toString('latin1', 1, 4)).toBe('PNG');
  expect(png.readUInt32BE(16), 'its width').toBeGreaterThanOrEqual(390);
  expect(png.length, 'more than a blank picture').toBeGreaterThan(10_000);

  await button(page, 'Copy text').click();
  await expect(shown(page, 'Results copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Net\n1. Ana: 34 (−2)\n2. Ben: 37 (+1)\n\nGross\n1. Ben: 37 (+1)\n2. Ana: 39 (+3)',
  );
});

test('a solo round becomes a group in one step, and only once', async ({ seed, phone }) => {
  const ana = await seed.user('Ana');
  const players = [ana, guest('Ben'), guest('Cal')];
  const round = await seed.round(ana, [players], { group: null });
  await seed.scores(
    ana,
    round,
    players.map((player) => [player, PAR]),
  );
  const page = await phone(ana, `/round/${round.id}/recap`);
  await button(page, 'Make this a group').click();
  await expect(page.getByRole('heading', { name: 'Ana, Ben and Cal', level: 1 })).toBeVisible();
  await expect
    .poll(async () => (await ana.get('/groups')).groups.map((group) => group.players.map(({ name }) => name)))
    .toEqual([['Ana', 'Ben', 'Cal']]);
  await expect(page.getByRole('main')).toContainText('1 round · 1 win');

  const otherPhone = await phone(ana, `/round/${round.id}/recap`);
  await expect(button(otherPhone, 'Open the group')).toBeVisible();
  await expect(button(otherPhone, 'Make this a group')).toHaveCount(0);
});
