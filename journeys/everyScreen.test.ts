import { screens } from '@/contract/screens';
import { adminStops, longNamedClub, newcomerStops, offlineStops, visitorStops } from '../e2e/testing/tour';
import { phone, seed } from './testing';

/** Makes the browser's tour on a phone, and gives the screen that each stop's address opened. */
async function tour(hand, stops) {
  const opened = [];
  for (const [path, ...presses] of stops) {
    await hand.restart(path);
    await hand.loaded();
    opened.push(hand.screen);
    for (const name of presses) {
      await hand.press(name);
      await hand.loaded();
    }
  }
  return opened;
}

let admin, paths;
beforeAll(async () => ({ admin, paths } = await longNamedClub(seed)));

test('every screen of the navigator opens from its link, and so do its sheets', async () => {
  const opened = [
    ...(await tour(await phone(admin), Object.values(adminStops(paths)).flat())),
    ...(await tour(await phone(), Object.values(visitorStops(paths)).flat())),
  ];
  expect(new Set(opened)).toEqual(new Set(Object.keys(screens)));
});

test('a round opens and takes a score with no signal', async () => {
  const hand = await phone(admin);
  await hand.setOffline(true);
  expect(await tour(hand, offlineStops(paths))).toContain('Score');
});

test('someone with no group can open every link', async () => {
  const hand = await phone(await seed.user('Ana'));
  expect(await tour(hand, newcomerStops(paths))).toContain('Join');
});
