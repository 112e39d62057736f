import { button, expect, installed, shown, test } from './testing';
import { expectSynced, grossOnServer, oneFoursome, plus, scorePath } from './testing/scorecard';

/** Each test gives Chromium one of Safari's ways, from the next load on. */
async function reloadWith(page, script) {
  await page.addInitScript(script);
  await page.reload();
}

test('sync goes on after Safari drops its IndexedDB connection, twice', async ({ phone, seed }) => {
  const { ben, round } = await oneFoursome(seed);
  const page = await phone(ben, scorePath(round));
  await reloadWith(
    page,
    `{
      const [used, dropped] = [new Set(), new Set()];
      const { transaction } = IDBDatabase.prototype;
      window.dropConnections = () => used.forEach((database) => dropped.add(database));
      IDBDatabase.prototype.transaction = function (...args) {
        if (dropped.has(this)) throw new DOMException('Connection to Indexed Database server lost.', 'UnknownError');
        used.add(this);
        return transaction.apply(this, args);
      };
    }`,
  );
  for (const strokes of [5, 6]) {
    await expectSynced(page);
    await page.evaluate('dropConnections()');
    await plus(page, 'Cal').tap();
    await expect.poll(() => grossOnServer(ben, round)).toMatchObject({ Cal: strokes });
  }
  await expectSynced(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('/queue/');
});

test('an older Safari signs in, and shows one screen at a time', async ({ phone, seed }) => {
  const { ben } = await oneFoursome(seed);
  const page = await phone(ben);
  await reloadWith(page, 'delete Navigator.prototype.storage');
  await page.addStyleTag({ content: '* { content-visibility: visible !important }' });
  await button(page, 'Settings').tap();
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(page.getByText('New tournament')).toBeAttached();
  await expect(page.getByText('New tournament')).toBeHidden();
});

test('the Home Screen is offered on an iPhone, but never with a score pending', async ({ phone, seed }) => {
  const { ben, round } = await oneFoursome(seed);
  const page = await phone(ben);
  const hint = shown(page, /^Add this app to your Home Screen/);
  await expect(hint).toBeHidden();
  await installed(page);
  await reloadWith(page, 'navigator.standalone = false');
  await expect(hint).toBeVisible();

  await page.goto(scorePath(round));
  // The signal stays good, and only the score is slow to get there.
  let letThrough;
  const delay = new Promise((resolve) => (letThrough = resolve));
  await page.context().route('**/rounds/**', (route) => delay.then(() => route.continue()));
  await plus(page, 'Cal').tap();
  await button(page, 'Home').tap();
  await expect(button(page, 'New tournament')).toBeVisible();
  await expect(hint).toBeHidden();
  letThrough();
  await button(page, 'Got it').tap();
  await expect(hint).toBeHidden();
});
