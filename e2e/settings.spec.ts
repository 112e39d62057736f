import { button, expect, PAR, PASSWORD, shown, signIn, test } from './testing';

test('the profile is edited, and a bad index is named beside its field', async ({ phone, seed }) => {
  const ana = await seed.user('Ana', 12.4);
  const page = await phone(ana);
  await button(page, 'Settings').click();
  await expect(page.getByText(/App icon|Reminders/)).toHaveCount(0);
  await button(page, /^Edit profile/).click();
  await page.getByLabel('Name', { exact: true }).fill('Ana Silva');
  const index = page.getByRole('textbox', { name: 'Handicap index' });
  await index.fill('60');
  await button(page, 'Save').click();
  await expect(index).toHaveAccessibleDescription(/54/);
  await index.fill('+1,5');
  await button(page, 'Save').click();

  await expect(shown(page, 'Handicap index: +1.5')).toBeVisible();
  await expect.poll(() => ana.get('/me')).toMatchObject({ displayName: 'Ana Silva', handicapIndex: -1.5 });
});

test('other devices are signed out, and the password changes only with the current one', async ({
  phone,
  seed,
}) => {
  const ana = await seed.user('Ana');
  const page = await phone(ana, '/account');
  await button(page, 'Sign out other devices').click();
  await button(page, 'Sign them out').click();
  await expect(shown(page, 'Your other devices are signed out.')).toBeVisible();
  await expect(ana.get('/me')).rejects.toThrow('401');

  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill('not the password');
  await page.getByLabel('New password').fill('another long one');
  await button(page, 'Save').click();
  await expect(shown(page, 'That is not your current password.')).toBeVisible();
  await page.getByLabel('Current password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(shown(page, 'Password changed.')).toBeVisible();

  await button(page, 'Sign out').click();
  await page.getByLabel('E-mail').fill(ana.email);
  await page.getByLabel('Password', { exact: true }).fill('another long one');
  await button(page, 'Sign in').click();
  await expect(button(page, 'Create a group')).toBeVisible();
});

test('signing out warns of unsent changes, and keeps them for the next sign-in', async ({ phone, seed }) => {
  const ana = await seed.user('Ana');
  const page = await phone(ana, '/group/new');
  await page.context().setOffline(true);
  await page.getByLabel('Group name').fill('Dawn Patrol');
  await button(page, 'Create').click();
  await button(page, 'Home').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(shown(page, 'Sign out with 1 change not sent?')).toBeVisible();
  await button(page, 'Stay signed in').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await page.context().setOffline(false);
  expect((await ana.get('/groups')).groups).toEqual([]);
  await signIn(page, ana);
  await expect.poll(async () => (await ana.get('/groups')).groups).toMatchObject([{ name: 'Dawn Patrol' }]);
});

test('deleting an account needs its password and the server, and leaves others’ results whole', async ({
  phone,
  seed,
}) => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  const round = await seed.round(ana, [[ana, ben]]);
  await seed.scores(ana, round, [
    [ana, PAR.map((par) => par + 1)],
    [ben, PAR],
  ]);
  const page = await phone(ben, '/account');
  await page.context().setOffline(true);
  await button(page, 'Delete account').click();
  const password = page.getByLabel('Password', { exact: true });
  await password.fill('not the password');
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'That is not your current password.')).toBeVisible();
  await password.fill(PASSWORD);
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(ben.get('/me')).rejects.toThrow('401');
  expect((await ana.get(`/rounds/${round.id}/leaderboard`)).rows).toMatchObject([
    { name: 'Former player', gross: 72, rank: 1 },
    { name: 'Ana', gross: 90, rank: 2 },
  ]);
});
