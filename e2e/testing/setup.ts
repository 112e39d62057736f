import { expect } from '@playwright/test';
import { subWeeks } from 'date-fns/subWeeks';
import { button } from './phone';
import { guest } from './seed';

const NAMES = 'Ana Ben Cal Dee Eli Fay Gus Hal Ivy Jo Kit Lou Max Ned Oli Pia'.split(' ');

export const inFours = (players) =>
  players.flatMap((_, nth) => (nth % 4 === 0 ? [players.slice(nth, nth + 4)] : []));

/** A group of 16 that played a week ago. The first of each foursome has an account, and Ana is the admin. */
export async function league(seed, options = {}) {
  const players = await Promise.all(NAMES.map((name, nth) => (nth % 4 ? guest : seed.user)(name, nth + 4)));
  const teeTime = subWeeks(Date.now() - 60_000, 1).toISOString();
  const last = await seed.round(players[0], inFours(players), { teeTime, ...options });
  return { admin: players[0], players, last };
}

export const foursome = (page, nth) => page.getByRole('group', { name: `Foursome ${nth}`, exact: true });

export const tile = (within, name) => button(within, new RegExp(`^${name}, `));

export const namesIn = (round) => round.foursomes.map(({ playerRefs }) => playerRefs.map(({ name }) => name));

/** Waits for the server to have a round that `wanted` accepts, and gives it. */
export async function onServer(user, wanted) {
  const find = async () => (await user.get('/sync')).changes.rounds.find(wanted);
  await expect.poll(find).toBeDefined();
  return find();
}

/** Every touch on the page from now on is counted, whatever it lands on. */
export async function countTaps(page) {
  await page.evaluate(() => {
    document.body.dataset.taps = '0';
    const count = () => (document.body.dataset.taps = String(Number(document.body.dataset.taps) + 1));
    addEventListener('pointerdown', count, true);
  });
  return async () => Number(await page.locator('body').getAttribute('data-taps'));
}

/** One real finger, which the browser may also take for a scroll. */
export async function finger(page) {
  const cdp = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at = { x: 0, y: 0 };
  return {
    down: (point) => send('touchStart', (at = point)),
    async moveTo(to) {
      const from = at;
      for (let step = 1; step <= 10; step++) {
        at = { x: from.x + ((to.x - from.x) * step) / 10, y: from.y + ((to.y - from.y) * step) / 10 };
        await send('touchMove', at);
      }
    },
    async up() {
      // Lifted while still moving, a finger starts a fling, and Chromium spends the next tap on stopping it.
      await page.waitForTimeout(150);
      await send('touchEnd');
    },
  };
}

/** Two taps on one spot with a `pausable` phone's clock stopped, so that a busy machine cannot part them. */
export async function doubleTap(page, locator) {
  await locator.tap({ trial: true });
  const { x, y } = await centreOf(locator);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function gripOf(locator) {
  const { x, y, height } = await locator.boundingBox();
  return { x: x + 14, y: y + height / 2 };
}
