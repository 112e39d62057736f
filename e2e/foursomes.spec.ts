import { button, expect, guest, test } from './testing';
import {
  centreOf,
  finger,
  foursome,
  gripOf,
  inFours,
  league,
  namesIn,
  onServer,
  tile,
} from './testing/setup';

const isNext = ({ name }) => name === 'Saturday League 13';

async function created(page, admin) {
  await button(page, 'Create').tap();
  return namesIn(await onServer(admin, isNext));
}

test('a finger swaps, moves and reorders players', async ({ seed, phone }) => {
  const ana = await seed.user('Ana');
  const [ben, cal, dee, eli, fay] = ['Ben', 'Cal', 'Dee', 'Eli', 'Fay'].map((name) => guest(name));
  await seed.round(ana, [
    [ana, ben, cal, dee],
    [eli, fay],
  ]);
  // Tall enough that no place lies at the edge, where a drag scrolls the list.
  const page = await phone(ana, '/round/new', { viewport: { width: 430, height: 932 } });
  const touch = await finger(page);

  await touch.down(await gripOf(tile(page, 'Ben')));
  await touch.moveTo(await centreOf(tile(page, 'Eli')));
  await touch.up();
  await expect(tile(foursome(page, 2), 'Ben')).toBeVisible();

  // Away from the grip, a player is picked up by holding them.
  await touch.down(await centreOf(tile(page, 'Cal')));
  await touch.moveTo(await centreOf(button(page, 'Move here: Foursome 2')));
  await touch.up();
  await expect(tile(foursome(page, 2), 'Cal')).toBeVisible();

  await touch.down(await gripOf(tile(page, 'Dee')));
  await touch.moveTo(await centreOf(tile(page, 'You')));
  await touch.up();

  expect(await created(page, ana)).toEqual([
    ['Dee', 'Eli', 'Ana'],
    ['Ben', 'Fay', 'Cal'],
  ]);
});

test('a drag scrolls a list of 144 from its first foursome to its last', async ({ seed, phone }) => {
  const ana = await seed.user('Ana');
  const guests = Array.from({ length: 143 }, (_, nth) => guest(`Player ${nth + 2}`));
  await seed.round(ana, inFours([ana, ...guests]));
  const page = await phone(ana, '/round/new');
  const touch = await finger(page);

  await touch.down(await gripOf(tile(page, 'Player 2')));
  await touch.moveTo({ x: 200, y: 755 });
  await expect(button(page, 'Start a new foursome')).toBeInViewport({ ratio: 1 });
  await expect(tile(page, 'Player 144')).toBeInViewport();
  await touch.moveTo({ x: 200, y: 400 });
  await touch.moveTo(await centreOf(tile(page, 'Player 142')));
  await touch.up();
  await expect(tile(foursome(page, 36), 'Player 2')).toBeVisible();
  await button(page, 'Stats').tap();
  await button(page, 'Back').tap();
  await expect(tile(foursome(page, 36), 'Player 2')).toBeInViewport();

  const names = await created(page, ana);
  expect([names[0][1], names[35][1], new Set(names.flat()).size]).toEqual(['Player 142', 'Player 2', 144]);
});

test('a mouse drags a player by their name, and the drop is not also a click', async ({ seed, phone }) => {
  const { admin } = await league(seed);
  const page = await phone(admin, '/round/new', { hasTouch: false });
  await tile(page, 'Ben').dragTo(tile(page, 'Gus'), { steps: 10 });
  await expect(tile(foursome(page, 2), 'Ben')).toBeVisible();
  await expect(button(page, 'Take out')).toHaveCount(0);

  const styleRules = await page.evaluate(() =>
    [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules].map(({ cssText }) => cssText)),
  );
  const placesPassed = styleRules.filter((rule) => /translateX.*translateY/.test(rule));
  expect(placesPassed).toEqual([]);
});

test('a swipe over a name scrolls the list and moves nobody', async ({ seed, phone }) => {
  const { admin, last } = await league(seed);
  const page = await phone(admin, '/round/new');
  const start = await centreOf(tile(page, 'Eli'));
  const cdp = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  // Sent together, so that a busy machine cannot turn the swipe into a hold.
  await Promise.all([
    send('touchStart', start),
    ...[60, 180, 300].map((rise) => send('touchMove', { x: start.x, y: start.y - rise })),
    send('touchEnd'),
  ]);
  await expect(tile(page, 'Max')).toBeInViewport();
  await button(page, 'Create').click();
  expect(namesIn(await onServer(admin, isNext))).toEqual(namesIn(last));
});

test('two taps swap players or start a foursome, and a full one offers no place', async ({ seed, phone }) => {
  const { admin } = await league(seed);
  const page = await phone(admin, '/round/new');
  await tile(page, 'Ben').tap();
  await expect(button(page, /^Move here/)).toHaveCount(0);
  await tile(page, 'Pia').tap();
  await tile(page, 'Hal').tap();
  await button(page, 'Start a new foursome').tap();

  expect(await created(page, admin)).toEqual([
    ['Ana', 'Pia', 'Cal', 'Dee'],
    ['Eli', 'Fay', 'Gus'],
    ['Ivy', 'Jo', 'Kit', 'Lou'],
    ['Max', 'Ned', 'Oli', 'Ben'],
    ['Hal'],
  ]);
});

test('Balance evens the handicaps', async ({ seed, phone }) => {
  const { admin, players } = await league(seed);
  const page = await phone(admin, '/round/new');
  await button(page, 'Balance').tap();
  const indexOf = (name) => players.find((player) => player.name === name).handicapIndex;
  const totals = (await created(page, admin)).map((names) =>
    names.reduce((sum, name) => sum + indexOf(name), 0),
  );
  expect(Math.max(...totals) - Math.min(...totals)).toBeLessThanOrEqual(2);
});

test('Shuffle parts last week’s foursomes', async ({ seed, phone }) => {
  const { admin, last } = await league(seed);
  const page = await phone(admin, '/round/new');
  await button(page, 'Shuffle').tap();
  const lastFoursome = (name) => namesIn(last).findIndex((names) => names.includes(name));
  const origins = (await created(page, admin)).map((names) => new Set(names.map(lastFoursome)).size);
  expect(Math.min(...origins)).toBeGreaterThanOrEqual(3);
});
