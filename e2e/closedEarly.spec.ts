import { button, expect, installed, shown, test } from './testing';
import { expectScore, grossOnServer, oneFoursome, plus, scorePath } from './testing/scorecard';
import { league, onServer } from './testing/setup';

/** Goes offline and keeps IndexedDB busy, so that no write from this page ever finishes. */
async function stallStorage(page) {
  await installed(page);
  await page.context().setOffline(true);
  await page.evaluate(`new Promise((resolve) => {
    indexedDB.open('golf-tournament-tracker').onsuccess = ({ target: { result: database } }) => {
      const table = database.transaction('keyvaluepairs', 'readwrite').objectStore('keyvaluepairs');
      const keepBusy = () => (table.count().onsuccess = keepBusy);
      keepBusy();
      resolve();
    };
  })`);
}

test('a score outlasts the app being killed just after the tap', async ({ phone, seed }) => {
  const { ben, round } = await oneFoursome(seed);
  const page = await phone(ben, scorePath(round));
  const profile = page.context();
  await stallStorage(page);
  await plus(page, 'Cal').tap();
  await expectScore(page, 'Cal', 5);
  await page.close();

  const reopened = await profile.newPage();
  await reopened.goto(scorePath(round));
  await expectScore(reopened, 'Cal', 5);
  await profile.setOffline(false);
  await expect.poll(() => grossOnServer(ben, round)).toMatchObject({ Cal: 5 });
  await expect.poll(() => reopened.evaluate(() => JSON.stringify(localStorage))).not.toContain('/queue/');
});

test('a new round outlasts a reload before its write finishes, and its draft does not return', async ({
  phone,
  seed,
}) => {
  const { admin } = await league(seed);
  const page = await phone(admin, '/round/new');
  await button(page, 'Rename').tap();
  await page.getByLabel('Tournament name').fill('Captain’s Day');
  await button(page, 'Done').tap();
  await stallStorage(page);
  await button(page, 'Create').tap();
  await expect(button(page, 'Confirm all')).toBeVisible();

  await page.reload();
  await expect(shown(page, 'Captain’s Day')).toBeVisible();
  await page.goto('/round/new');
  await expect(button(page, 'Create')).toBeVisible();
  await expect(button(page, 'Start again')).toBeHidden();
  await page.context().setOffline(false);
  await onServer(admin, ({ name }) => name === 'Captain’s Day');
});
