import { screens } from '../src/contract/screens';
import { expect, installed, test } from './testing';
import { faultsOf } from './testing/audit';
import { adminStops, longNamedClub, newcomerStops, offlineStops, tour, visitorStops } from './testing/tour';

const small = { viewport: { width: 375, height: 667 } };
const dark = { colorScheme: 'dark' };
const desktop = { viewport: { width: 1280, height: 800 }, hasTouch: false };

const audit = (page, stops) =>
  tour(page, stops, async (view) => expect.soft(await faultsOf(page), view).toEqual([]));

test('with long names on a small phone, every screen fits and is accessible', async ({ phone, seed }) => {
  test.slow();
  const { admin, paths } = await longNamedClub(seed);
  const [signedIn, signedOut] = [adminStops(paths), visitorStops(paths)];
  expect(Object.keys({ ...signedIn, ...signedOut }).sort()).toEqual(Object.keys(screens).sort());
  await audit(await phone(admin, '/', small), Object.values(signedIn).flat());
  await audit(await phone(undefined, '/', small), Object.values(signedOut).flat());
});

test('so are the offline screens in the dark, and the empty ones on a desktop', async ({ phone, seed }) => {
  const { admin, paths } = await longNamedClub(seed);
  const page = await phone(admin, '/', dark);
  await installed(page);
  await page.context().setOffline(true);
  await audit(page, offlineStops(paths));
  await audit(await phone(await seed.user('Ana'), '/', desktop), newcomerStops(paths));
});
