import { PASSWORD } from './seed';

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

/** Screens beneath the one in front stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** Fills in the sign-in screen, which must be showing. */
export async function signIn(page, user) {
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await button(page, 'Home').waitFor();
}

/** Waits until the app can open with no connection. */
export async function installed(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
