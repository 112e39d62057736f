import { button, expect, test } from './testing';
import {
  expectScore,
  expectSynced,
  minus,
  oneFoursome,
  plus,
  pressPad,
  scoreOf,
  scorePath,
} from './testing/scorecard';

/** Whatever waits for a frame now waits until the returned function is called. */
async function holdFrames(page) {
  await page.evaluate(`{
    const request = requestAnimationFrame;
    const held = [];
    window.requestAnimationFrame = (task) => held.push(task);
    window.releaseFrames = () => {
      window.requestAnimationFrame = request;
      held.forEach((task) => request(task));
    };
    undefined;
  }`);
  return () => page.evaluate('releaseFrames()');
}

test('a tap’s first frame has its number, its mark, the totals and no "Synced"', async ({ phone, seed }) => {
  const { ana, round } = await oneFoursome(seed);
  const page = await phone(ana, scorePath(round));
  await expectSynced(page);
  await page.context().setOffline(true);
  const release = await holdFrames(page);

  await plus(page, 'Cal').tap();
  await expect(scoreOf(page, 'Cal')).toHaveText(/^5/);
  await expect(button(page, '1 pending')).toBeVisible();
  const cutOff = await page.getByText('1 pending').evaluate((words) => words.scrollWidth - words.clientWidth);
  expect(cutOff).toBe(0);
  await expect(scoreOf(page, 'Cal')).toHaveAccessibleName('Score for Cal: 5, bogey, pending');
  await expect(page.getByRole('group', { name: 'Cal' })).toContainText('5 · +1');
  await release();
});

test('the number shown follows taps that cancel out, the pad, the hole and another phone', async ({
  phone,
  seed,
}) => {
  const { ana, ben, cal, round } = await oneFoursome(seed);
  const page = await phone(ana, scorePath(round));
  const shownScore = scoreOf(page, 'Cal');
  await plus(page, 'Cal').tap();
  await expectScore(page, 'Cal', 5);

  const release = await holdFrames(page);
  await plus(page, 'Cal').tap();
  await minus(page, 'Cal').tap();
  await release();
  await expectSynced(page);
  await expect(shownScore).toHaveText('5bogey');

  await pressPad(page, 'Cal', 'Clear');
  await expect(shownScore).toHaveText('4no score');
  await button(page, 'Next hole').tap();
  await button(page, 'Next hole').tap();
  await expect(shownScore).toHaveText('3no score');
  await seed.scores(ben, round, [[cal, [4, 4, 2]]]);
  await expect(shownScore).toHaveText('2birdie');
});
