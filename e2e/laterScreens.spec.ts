import { sum } from '../src/golf/numbers';
import { button, expect, shown, signIn, test } from './testing';
import { expectScore, oneFoursome, plus, scorePath } from './testing/scorecard';

test('scoring needs only the first load, and the other screens open once they arrive', async ({
  phone,
  seed,
}) => {
  const { ben, round } = await oneFoursome(seed);
  const page = await phone(undefined, '/health');
  await page.addInitScript('delete Navigator.prototype.serviceWorker');
  await page.route('**/laterScreens-*', (route) => route.abort());
  await page.goto(scorePath(round));
  await signIn(page, ben);
  await plus(page, 'Cal').tap();
  await expectScore(page, 'Cal', 5);
  const sizes = await page.evaluate(() => performance.getEntries().map((file) => file.transferSize ?? 0));
  expect(sum(sizes)).toBeLessThanOrEqual(400_000);

  await button(page, 'Stats').tap();
  await expect(shown(page, 'This screen is not on this phone yet')).toBeVisible();
  await page.unrouteAll();
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(button(page, 'Track a round').first()).toBeVisible();
});
