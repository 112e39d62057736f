import { button, expect, installed, test } from './testing';
import { doubleTap, namesIn, onServer } from './testing/setup';

async function addGuest(page, name) {
  await page.getByLabel('Guest’s first name').fill(name);
  await button(page, 'Add guest').tap();
}

test('acceptance 5: a fourth guest cannot be added, and a blank name is rejected', async ({
  seed,
  phone,
}) => {
  const page = await phone(await seed.user('Ana'), '/round/track');
  await addGuest(page, '   ');
  await expect(page.getByRole('alert')).toHaveText('Enter the guest’s name.');
  await expect(button(page, /^Remove/)).toHaveCount(0);

  for (const name of ['Ben', 'Cal', 'Dee']) await addGuest(page, name);
  await expect(button(page, 'Add guest')).toBeDisabled();
  await button(page, 'Remove Cal').tap();
  await expect(button(page, 'Add guest')).toBeEnabled();
});

test('a past back nine of Wolf starts with no signal, on the last course', async ({ seed, phone }) => {
  const ana = await seed.user('Ana', 10);
  const { teeId } = await seed.round(ana, [[ana]], { group: null });
  const page = await phone(ana, '/round/track', { timezoneId: 'UTC' });
  await installed(page);
  await page.context().setOffline(true);

  await page.getByLabel('Date').fill('2025-05-10');
  await page.getByRole('radio', { name: 'Back 9' }).tap();
  await addGuest(page, 'Ben');
  await page.getByLabel('Guest’s first name').fill('Cal');
  await page.getByLabel('Handicap index').fill('18,2');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('radio', { name: /Best Ball/ })).toHaveCount(0);
  await page.getByRole('radio', { name: /^Wolf/ }).tap();
  await button(page, 'Start').tap();
  await expect(page).toHaveURL(/\/score$/);

  await page.context().setOffline(false);
  const round = await onServer(ana, ({ format }) => format === 'wolf');
  expect(round).toMatchObject({
    groupId: null,
    teeId,
    nine: 'back',
    teeTime: expect.stringMatching(/^2025-05-10/),
  });
  expect(round.foursomes[0].playerRefs.map(({ indexUsed }) => indexUsed)).toEqual([10, null, 18.2]);
  expect(namesIn(round)).toEqual([['Ana', 'Ben', 'Cal']]);
});

test('leaving asks before guests are lost, and a double tap on Start scores nothing', async ({
  seed,
  phone,
}) => {
  const ana = await seed.user('Ana', 10);
  await seed.round(ana, [[ana]], { group: null });
  const page = await phone(ana, '/', { pausable: true });
  await button(page, 'Track a round').tap();
  await page.getByLabel('Guest’s first name').fill('Ben');
  await button(page, 'Home').tap();
  await button(page, 'Keep editing').tap();

  await doubleTap(page, button(page, 'Start'));
  await expect(button(page, 'Score for Ben: no score')).toBeVisible();
  await expect(button(page, /^Hole 1 /)).toBeVisible();
});
