import { button, expect, test } from './testing';
import {
  expectHole,
  expectScore,
  grossOnServer,
  minus,
  NOTHING,
  oneFoursome,
  parsFor,
  plus,
  scoreOf,
  scorePath,
  SMALL_PHONE,
} from './testing/scorecard';
import { centreOf, doubleTap } from './testing/setup';

/** It keeps time of its own, so that a busy machine cannot turn a tap into a rest. */
async function touchscreen(page) {
  const browser = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  return (type, touchPoints, secondsLater = 0.016) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (timestamp += secondsLater) });
}

async function swipe(page, from, across, down = 0) {
  const { x, y } = await centreOf(from);
  const touch = await touchscreen(page);
  await touch('touchStart', [{ x, y }]);
  for (let nth = 1; nth <= 6; nth++)
    await touch('touchMove', [{ x: x + (across * nth) / 6, y: y + (down * nth) / 6 }]);
  await touch('touchEnd', []);
}

test('swiping turns the hole and records nothing, even from a stepper, and the next tap lands', async ({
  phone,
  seed,
}) => {
  const { ana, round } = await oneFoursome(seed);
  const page = await phone(ana, scorePath(round));
  await swipe(page, plus(page, 'Ben'), -200);
  await expectHole(page, 2);
  await swipe(page, scoreOf(page, 'Cal'), -45);
  await expectHole(page, 3);
  await swipe(page, minus(page, 'Ana'), 120);
  await plus(page, 'Ben').tap();
  await expectHole(page, 2);

  const { x, y } = await centreOf(plus(page, 'Dee'));
  await page.mouse.move(x + 30, y);
  await page.mouse.down();
  await page.mouse.move(x - 30, y, { steps: 6 });
  await page.mouse.up();
  await expectHole(page, 3);

  await plus(page, 'Ana').tap();
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ ...NOTHING, Ana: 4, Ben: 5 });
});

test('a tap that slides a little counts once, as do a click and a key', async ({ phone, seed }) => {
  const { ana, round } = await oneFoursome(seed);
  const page = await phone(ana, scorePath(round));
  await swipe(page, plus(page, 'Ana'), 24);
  await plus(page, 'Ben').click();
  await minus(page, 'Cal').press('Enter');
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ Ana: 5, Ben: 5, Cal: 3, Dee: null });
  await expectHole(page, 1);
});

test('a cancelled or resting touch records nothing, and two thumbs down at once count one each', async ({
  phone,
  seed,
}) => {
  const { ana, round } = await oneFoursome(seed);
  const page = await phone(ana, scorePath(round));
  const touch = await touchscreen(page);
  await touch('touchStart', [await centreOf(plus(page, 'Ana'))]);
  await touch('touchCancel', []);
  await touch('touchStart', [await centreOf(plus(page, 'Dee'))]);
  await touch('touchEnd', [], 3);

  const left = { id: 0, ...(await centreOf(minus(page, 'Ben'))) };
  const right = { id: 1, ...(await centreOf(plus(page, 'Cal'))) };
  await touch('touchStart', [left]);
  await touch('touchStart', [left, right]);
  await touch('touchMove', [left, { ...right, y: right.y + 2 }]);
  await touch('touchEnd', []);
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ ...NOTHING, Ben: 3, Cal: 5 });

  await plus(page, 'Ana').tap();
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ Ana: 5, Ben: 3, Cal: 5, Dee: null });
});

test('every control on the card takes a tap that slides, in any direction', async ({ phone, seed }) => {
  const { ana, round } = await oneFoursome(seed);
  const page = await phone(ana, scorePath(round), SMALL_PHONE);
  await swipe(page, plus(page, 'Ana'), 0, 24);
  await swipe(page, minus(page, 'Ben'), 33);
  await swipe(page, scoreOf(page, 'Cal'), 0, -20);
  await swipe(page, button(page, '9'), 20);
  await expectScore(page, 'Cal', 9);
  await swipe(page, button(page, 'Par for the rest'), 15, -15);
  await swipe(page, button(page, 'Next hole'), 0, 20);
  await expectHole(page, 3);
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ Ana: 5, Ben: 3, Cal: 9, Dee: 4 });
});

test('a short scroll that begins on a stepper records nothing', async ({ phone, seed }) => {
  const { ana, round } = await oneFoursome(seed);
  const page = await phone(ana, scorePath(round), { viewport: { width: 375, height: 480 } });
  const { y } = await centreOf(plus(page, 'Ben'));
  await swipe(page, plus(page, 'Ben'), 0, -30);
  await expect.poll(async () => (await centreOf(plus(page, 'Ben'))).y).toBeLessThan(y);
  await plus(page, 'Cal').click();
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ ...NOTHING, Cal: 5 });
});

test('the second half of a double tap records nothing, whatever comes to lie under it', async ({
  phone,
  seed,
}) => {
  const { ana, round } = await oneFoursome(seed);
  const page = await phone(ana, scorePath(round), { ...SMALL_PHONE, pausable: true });
  for (const [name, key] of [
    ['Cal', 'Picked up'],
    ['Ana', '10'],
  ]) {
    await doubleTap(page, scoreOf(page, name));
    await doubleTap(page, button(page, key));
  }
  await button(page, 'Scoring for all 4').tap();
  await doubleTap(page, button(page, 'Done'));
  await doubleTap(page, plus(page, 'Ben'));
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ Ana: 10, Ben: 6, Cal: 8, Dee: null });

  await doubleTap(page, button(page, 'Par for the rest'));
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ Ana: 10, Ben: 6, Cal: 8, Dee: 4 });
  await expectHole(page, 2);
});

test('a double tap on the last hole’s pars does not finish the card', async ({ phone, seed }) => {
  const { ana, ben, players, round } = await oneFoursome(seed);
  await seed.scores(ana, round, parsFor(players, 17));
  const page = await phone(ben, scorePath(round), { pausable: true });
  await doubleTap(page, button(page, 'Par for the rest'));
  await plus(page, 'Ben').tap();
  await button(page, 'Finish card').tap();
  await expect.poll(() => grossOnServer(ana, round)).toEqual({ Ana: 72, Ben: 73, Cal: 72, Dee: 72 });
});
