import { button, expect, PASSWORD, shown, test } from './testing';

test('acceptance 1: a fresh account sees the empty Home with both actions', async ({ phone }) => {
  const page = await phone();
  await button(page, 'New here? Create an account').click();
  await page.getByLabel('Your name').fill('Ana');
  await page.getByLabel('E-mail').fill(' Ana@Example.com ');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Create account').click();

  for (const name of ['Create a group', 'Track a round', 'New tournament']) {
    await expect(button(page, name)).toBeVisible();
  }
  await page.reload();
  await expect(button(page, 'Create a group')).toBeVisible();
});

test('bad input gets a message beside its field and keeps what was typed', async ({ phone }) => {
  const page = await phone();
  await button(page, 'New here? Create an account').click();
  await page.getByLabel('E-mail').fill('ana.example.com');
  await page.getByLabel('Password', { exact: true }).fill('short');
  await page.getByLabel('Handicap index').fill('60');
  await button(page, 'Create account').click();

  await expect(page.getByLabel('Your name')).toHaveAccessibleDescription(/Enter your name/);
  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription(/Enter an e-mail address/);
  await expect(page.getByLabel('Password', { exact: true })).toHaveAccessibleDescription(/at least 8/);
  await expect(page.getByLabel('Handicap index')).toHaveAccessibleDescription(/54/);
  await expect(page.getByLabel('E-mail')).toHaveValue('ana.example.com');
});

test('a wrong password and a missing connection each say so', async ({ phone, seed }) => {
  const ana = await seed.user('Ana');
  const page = await phone();
  await page.getByLabel('E-mail').fill(ana.email);
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/password/i);

  await page.context().setOffline(true);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue(ana.email);
});

test('a forgotten password says whom to ask, and their link works once, signed in or not', async ({
  phone,
  seed,
  server,
}) => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  const page = await phone();
  await button(page, 'Forgot password?').click();
  await expect(shown(page, 'Ask whoever runs this server for a reset link.')).toBeVisible();

  async function follow(link) {
    await page.goto(link);
    await page.getByLabel('New password', { exact: true }).fill('another long one');
    await button(page, 'Save and sign in').click();
  }
  for (const user of [ana, ben]) {
    const [link] = /^http\S+/m.exec(await server.command('reset-password', user.email, '--link'));
    await follow(link);
    await expect(button(page, 'Create a group')).toBeVisible();
    await expect(user.get('/me')).rejects.toThrow('401');
    await follow(link);
    await expect(shown(page, 'This link has been used')).toBeVisible();
    await button(page, 'Keep my password').click();
    await button(page, 'Settings').click();
    await expect(button(page, new RegExp(`^Edit profile: ${user.name}`))).toBeVisible();
  }
});
