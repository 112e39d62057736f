import { button, expect, installed, shown, signIn, tab, test } from './testing';
import {
  expectHole,
  expectScore,
  expectSynced,
  grossOnServer,
  minus,
  oneFoursome,
  parsFor,
  plus,
  pressPad,
  scoreOf,
  scorePath,
} from './testing/scorecard';

const SCORES = /\/rounds\/.*\/scores/;
const NOTHING = { Ana: null, Ben: null, Cal: null, Dee: null };

/** Ben's phone, installed, on the first tee. */
async function onFirstTee(phone, seed) {
  const scene = await oneFoursome(seed);
  const page = await phone(scene.ben, scorePath(scene.round));
  await installed(page);
  const expectOnServer = (gross) =>
    expect.poll(() => grossOnServer(scene.ana, scene.round)).toEqual({ ...NOTHING, ...gross });
  return { ...scene, page, profile: page.context(), expectOnServer };
}

async function tokenOf(page) {
  const [request] = await Promise.all([page.waitForRequest(/wait=/), page.reload()]);
  return request.headers().authorization;
}

test('acceptance 4: three holes scored offline are pending, outlast a reload, then show on a second phone', async ({
  phone,
  seed,
}) => {
  const { page, profile, ana, round } = await onFirstTee(phone, seed);
  const second = await phone(ana, `/round/${round.id}/card`);
  await profile.setOffline(true);
  for (const name of ['Ana', 'Ben', 'Cal']) {
    await plus(page, name).tap();
    await expect(scoreOf(page, name)).toHaveAccessibleName(/bogey, pending$/);
    await button(page, 'Par for the rest').tap();
  }
  await expect(button(page, '12 pending')).toBeVisible();

  await page.reload();
  await expect(button(page, '12 pending')).toBeVisible();
  await expectHole(page, 4);
  await expect(button(second, 'Ana, hole 1: no score')).toBeVisible();

  await profile.setOffline(false);
  await expect(button(second, 'Cal, hole 3: 4')).toBeVisible({ timeout: 10_000 });
  await expectSynced(page);
  await expectSynced(second);
  expect(await grossOnServer(ana, round)).toEqual({ Ana: 12, Ben: 12, Cal: 12, Dee: 11 });
});

test('a round never opened before opens cold by a deep link with no connection', async ({ phone, seed }) => {
  const { ben, round } = await oneFoursome(seed);
  const home = await phone(ben);
  await installed(home);
  const profile = home.context();
  await home.close();
  await profile.setOffline(true);

  const page = await profile.newPage();
  await page.goto(scorePath(round));
  await minus(page, 'Cal').tap();
  await expect(button(page, '1 pending')).toBeVisible();
  await tab(page, 'Card').tap();
  await expect(button(page, 'Cal, hole 1: 3, pending')).toBeVisible();
  await button(page, '1 pending').tap();
  await expect(shown(page, 'Cal, hole 1: 3 · Saturday League 12')).toBeVisible();
  await expect(shown(page, /^Last synced/)).toBeVisible();
});

test('two tabs share one card, and nothing is lost or doubled', async ({ phone, seed }) => {
  const { page, profile, round, expectOnServer } = await onFirstTee(phone, seed);
  const other = await profile.newPage();
  await other.goto(scorePath(round));
  await expectSynced(other);
  await profile.setOffline(true);
  await plus(page, 'Ana').tap();
  await expectScore(other, 'Ana', 5);
  await plus(other, 'Ana').tap();
  await minus(other, 'Ben').tap();
  await expectScore(page, 'Ana', 6);
  await expect(button(page, '2 pending')).toBeVisible();

  await profile.setOffline(false);
  await expectOnServer({ Ana: 6, Ben: 3 });
  await expectSynced(page);
  await expectSynced(other);
  await button(page, 'Who entered what').tap();
  await expect(page.getByText(/^You entered/)).toHaveText([
    'You entered 6',
    'You entered 5 · replaced',
    'You entered 3',
  ]);
});

test('signing out with no signal signs out the other tab too, and keeps the scores', async ({
  phone,
  seed,
}) => {
  const { page, profile, ben, expectOnServer } = await onFirstTee(phone, seed);
  const other = await profile.newPage();
  await other.goto('/account');
  await profile.setOffline(true);
  await plus(page, 'Ana').tap();
  await other.reload();
  await button(other, 'Sign out').tap();
  await button(other, 'Sign out anyway').tap();
  await expect(button(page, 'Sign in')).toBeVisible();

  await profile.setOffline(false);
  await signIn(page, ben);
  await expectOnServer({ Ana: 5 });
});

test('the phone that loses a conflict is told, and puts its score back in one tap', async ({
  phone,
  seed,
}) => {
  const { page, profile, ana, round, expectOnServer } = await onFirstTee(phone, seed);
  const winner = await phone(ana, scorePath(round));
  await profile.setOffline(true);
  await plus(page, 'Ben').tap();
  await plus(page, 'Cal').tap();
  await pressPad(winner, 'Ben', 6);
  await pressPad(winner, 'Cal', 7);
  await expectSynced(winner);

  await profile.setOffline(false);
  await expect(shown(page, "Ana changed Cal's 1st from 5 to 7")).toBeVisible();
  await button(page, 'Dismiss').tap();
  await expect(shown(page, "Ana changed Ben's 1st from 5 to 6")).toBeVisible();
  await button(page, 'Put it back').tap();
  await expectOnServer({ Ben: 5, Cal: 7 });
  await expect(shown(winner, "Ben changed Ben's 1st from 6 to 5")).toBeVisible();

  await page.reload();
  await button(page, 'Who entered what').tap();
  await expect(
    page
      .getByRole('dialog')
      .getByRole('group', { name: 'Ben' })
      .getByText(/entered/),
  ).toHaveText(['You entered 5', 'Ana entered 6 · replaced', 'You entered 5 · replaced']);
  await expect(shown(page, 'Ana changed')).toBeHidden();
});

const faults = {
  'requests hang': () => undefined,
  'a wifi login page answers 200': (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Clubhouse wifi</h1>' }),
};
for (const [fault, answer] of Object.entries(faults)) {
  test(`scores stay pending while ${fault}, and go by themselves afterwards`, async ({ phone, seed }) => {
    const { page, profile, expectOnServer } = await onFirstTee(phone, seed);
    let faulty = true;
    await profile.route(/\/(sync|scores)/, (route) => (faulty ? answer(route) : route.continue()));
    await plus(page, 'Ana').tap();
    await button(page, '1 pending').tap();
    await expect(shown(page, 'The server cannot be reached')).toBeVisible({ timeout: 30_000 });
    await button(page, 'Back').tap();
    await plus(page, 'Ana').tap();
    await expect(button(page, '1 pending')).toBeVisible();
    await expectOnServer({});

    faulty = false;
    await expect(button(page, 'Synced')).toBeVisible({ timeout: 60_000 });
    await expectOnServer({ Ana: 6 });
  });
}

test('a 4xx shows the server’s message on the scorecard, and the score can be retried', async ({
  phone,
  seed,
}) => {
  const { page, profile, expectOnServer } = await onFirstTee(phone, seed);
  const json = { code: 'not_allowed', message: 'Scoring is closed for now.' };
  await profile.route(SCORES, (route) => route.fulfill({ status: 403, json }), { times: 1 });
  await plus(page, 'Cal').tap();
  await expect(page.getByRole('alert')).toContainText('Scoring is closed for now.');
  await expectScore(page, 'Cal', null);
  await plus(page, 'Dee').tap();
  await expectOnServer({ Dee: 5 });

  await button(page, 'Review').tap();
  await button(page, 'Retry').tap();
  await expectOnServer({ Cal: 5, Dee: 5 });
  await expect(shown(page, 'The server has everything from this phone')).toBeVisible();
});

test('scores for a round deleted meanwhile stay in sight until they are discarded', async ({
  phone,
  seed,
}) => {
  const { page, profile, ana, round } = await onFirstTee(phone, seed);
  await profile.setOffline(true);
  await button(page, 'Par for the rest').tap();
  await plus(page, 'Cal').tap();
  await ana.post(`/rounds/${round.id}/delete`);
  await profile.setOffline(false);
  await button(page, 'Open Sync').tap();
  await expect(page.getByRole('alert')).toContainText(/That round was deleted.*Dee, hole 1: 4.*and 1 more/s);
  await button(page, 'Show all').tap();
  await expect(page.getByRole('alert')).toContainText('Cal, hole 2: 5');

  await button(page, 'Discard').tap();
  await button(page, 'Cancel').tap();
  await expect(shown(page, '5 refused')).toBeVisible();
  await button(page, 'Discard').tap();
  await button(page, 'Discard for good').tap();
  await expect(shown(page, 'The server has everything from this phone')).toBeVisible();
});

test('scores outlast an expired session, and another user of the phone neither sees nor sends them', async ({
  phone,
  seed,
  server,
}) => {
  const { page, profile, ana, ben, round, expectOnServer } = await onFirstTee(phone, seed);
  const expire = (authorization) =>
    fetch(`${server.url}/auth/logout`, { method: 'POST', headers: { authorization } });
  const bensToken = await tokenOf(page);
  await profile.setOffline(true);
  await plus(page, 'Cal').tap();
  await expire(bensToken);
  await profile.setOffline(false);

  await signIn(page, ana);
  await page.goto(scorePath(round));
  await expectScore(page, 'Cal', null);
  await expectSynced(page);
  const anasToken = await tokenOf(page);
  await expectOnServer({});

  await expire(anasToken);
  await page.reload();
  await signIn(page, ben);
  await expectOnServer({ Cal: 5 });
});

test('a score that full storage refuses is never shown as saved', async ({ phone, seed }) => {
  const { page, profile, expectOnServer } = await onFirstTee(phone, seed);
  await profile.setOffline(true);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => void (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await plus(page, 'Ana').tap();
  await expect(scoreOf(page, 'Ana')).toHaveAccessibleName(/5, not saved$/);
  await expect(page.getByRole('alert')).toContainText('storage is full');

  await button(page, 'Not saved').tap();
  await expect(shown(page, 'lost if the app closes')).toBeVisible();
  await page.evaluate(() => window.freeSpace());
  await button(page, 'Sync now').tap();
  await expect(shown(page, 'lost if the app closes')).toBeHidden();
  await page.reload();
  await expect(shown(page, '1 pending')).toBeVisible();
  await profile.setOffline(false);
  await expectOnServer({ Ana: 5 });
});

test('a new version of the app waits, and does not interrupt a round', async ({ phone, seed }) => {
  const { page, ana, players, round, expectOnServer } = await onFirstTee(phone, seed);
  await seed.scores(ana, round, parsFor(players, 1));
  await button(page, 'Next hole').tap();
  await scoreOf(page, 'Cal').tap();
  // A browser treats a worker from another address just as it does a changed one.
  await page.evaluate(
    async () => void (window.registration = await navigator.serviceWorker.register('/sw.js?next')),
  );
  await page.waitForFunction(() => window.registration.waiting?.state === 'installed');

  await button(page, '7').tap();
  await expectOnServer({ Ana: 4, Ben: 4, Cal: 11, Dee: 4 });
  const workers = await page.evaluate(() => [
    navigator.serviceWorker.controller.scriptURL,
    window.registration.waiting.scriptURL,
  ]);
  expect(workers).toEqual([expect.stringMatching(/sw\.js$/), expect.stringMatching(/next$/)]);
});
