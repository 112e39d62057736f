import { randomUUID } from 'node:crypto';
import { button, expect, guest, shown, test } from './testing';
import { foursome, league, namesIn, onServer, tile } from './testing/setup';

test('a live round takes a latecomer, a no-show and a move, and keeps every score', async ({
  seed,
  phone,
}) => {
  const { admin, players, last } = await league(seed);
  await seed.scores(admin, last, [
    [players[0], [4, 5]],
    [players[1], [6]],
  ]);
  const page = await phone(admin, `/round/${last.id}/edit`);
  await button(page, 'Players').tap();
  await expect(page.getByRole('checkbox', { name: 'Ben' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Kit' }).tap();
  await page.getByLabel('Search, or add a name').fill('Sam');
  await page.getByLabel('Handicap index').fill('+1.5');
  await button(page, 'Add Sam and finish').tap();
  await tile(page, 'Ben').tap();
  await tile(page, 'Fay').tap();
  await seed.scores(players[4], last, [[players[5], [3]]]);
  await button(page, 'Save').tap();
  await expect(page).toHaveURL(`/round/${last.id}`);

  const round = await onServer(admin, (each) => namesIn(each).flat().includes('Sam'));
  expect(namesIn(round).slice(0, 3)).toEqual([
    ['Ana', 'Fay', 'Cal', 'Dee'],
    ['Eli', 'Ben', 'Gus', 'Hal'],
    ['Ivy', 'Jo', 'Sam', 'Lou'],
  ]);
  expect(round.foursomes.map(({ id }) => id)).toEqual(last.foursomes.map(({ id }) => id));
  const { rows } = await admin.get(`/rounds/${last.id}/leaderboard`);
  const scored = rows.filter(({ gross }) => gross).map(({ name, gross }) => [name, gross]);
  expect(Object.fromEntries(scored)).toEqual({ Ana: 9, Ben: 6, Fay: 3 });
});

test('a swap keeps a player whom someone added while the form was open', async ({ seed, phone }) => {
  const { admin, last } = await league(seed);
  const page = await phone(admin, `/round/${last.id}/edit`);
  await tile(page, 'Ben').tap();
  await tile(page, 'Fay').tap();
  const zeds = {
    id: randomUUID(),
    playerRefs: [{ playerKey: randomUUID(), kind: 'guest', guestName: 'Zed' }],
  };
  await admin.post(`/rounds/${last.id}`, {
    ...last,
    name: 'May Medal',
    foursomes: [...last.foursomes, zeds],
  });
  await expect(shown(page, 'May Medal')).toBeVisible();
  await button(page, 'Save').tap();

  const round = await onServer(admin, (each) => namesIn(each)[0].includes('Fay'));
  expect(namesIn(round).at(-1)).toEqual(['Zed']);
});

test('a first score that arrives while Edit is open says what cannot be saved, and the rest then saves whole', async ({
  seed,
  phone,
}) => {
  const { admin, players, last } = await league(seed);
  const page = await phone(admin, `/round/${last.id}/edit`);
  await page.getByRole('radio', { name: 'Front 9' }).tap();
  await tile(page, 'Ben').tap();
  await button(page, 'Take out').tap();
  await seed.scores(admin, last, [[players[1], [4]]]);
  await expect(page.getByRole('alert')).toContainText('Ben has scores');
  await button(page, 'Put Ben back').tap();
  await expect(tile(foursome(page, 1), 'Ben')).toBeVisible();
  await button(page, 'Save').tap();
  expect(namesIn(await onServer(admin, ({ nine }) => nine === 'front'))).toEqual(namesIn(last));
});

test('an upcoming round is edited, and leaving asks before changes are lost', async ({ seed, phone }) => {
  const ana = await seed.user('Ana', 10);
  const { id } = await seed.round(ana, [[ana, guest('Ben', 18)]]);
  const page = await phone(ana, `/round/${id}`);
  await button(page, /^Edit( round)?$/).tap();
  await button(page, /Stroke play/).tap();
  await page.getByRole('radio', { name: /Skins/ }).tap();
  await button(page, 'Done').tap();
  await tile(page, 'Ben').tap();
  await button(page, 'Index').tap();
  await page.getByLabel('Handicap index').fill('16,5');
  await button(page, 'Save index').tap();

  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();
  await page.goBack();
  await button(page, 'Keep editing').tap();
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss().then(() => dialog.type()));
  await page.evaluate(() => location.reload());
  expect(await asked).toBe('beforeunload');
  await button(page, 'Save').tap();
  await expect(page).toHaveURL(`/round/${id}`);
  const round = await onServer(ana, ({ foursomes }) => foursomes[0].playerRefs[1].indexUsed === 16.5);
  expect(round.format).toBe('skins');
});
