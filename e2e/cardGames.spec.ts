import { randomUUID } from 'node:crypto';
import { button, expect, guest, installed, PAR, shown, STROKE_INDEX, tab, test } from './testing';
import { faultsOf } from './testing/audit';
import {
  expectHole,
  expectScore,
  expectSynced,
  grossOnServer,
  minus,
  plus,
  pressPad,
  scoreOf,
  scorePath,
  SMALL_PHONE,
  winnersOnServer,
} from './testing/scorecard';

// In each, `birdies` birdies the 1st and 2nd of nine holes, and every other ball makes par. Cal has a handicap of 1.
const games = [
  { format: 'stableford', lines: 4, birdies: 'Ana', status: 'Stableford · 16 points', won: ['Ana'] },
  {
    format: 'singles',
    lines: 4,
    birdies: 'Ben',
    status: 'Singles · 1 DN',
    stake: 'Cal can win the match here',
    won: ['Ben', 'Cal'],
  },
  {
    format: 'scramble',
    lines: 1,
    birdies: 'Ana & Ben & Cal & Dee',
    status: 'Scramble · Net −2',
    won: ['Ana', 'Ben', 'Cal', 'Dee'],
  },
  {
    format: 'alternateShot',
    options: { match: true },
    lines: 2,
    birdies: 'Ana & Ben',
    status: 'Alternate shot · 1 UP',
    stake: 'Ana & Ben can win the match here',
    won: ['Ana', 'Ben'],
  },
  {
    format: 'bestNetBall',
    options: { teams: 'foursome', count: 2 },
    lines: 4,
    birdies: 'Dee',
    status: 'Best Net Ball · Best net −3',
    won: ['Ana', 'Ben', 'Cal', 'Dee'],
  },
];

for (const { lines, birdies, status, stake, won, ...game } of games) {
  test(`${game.format} is played to its winners, with no signal from the 2nd hole`, async ({
    phone,
    seed,
  }) => {
    const ana = await seed.user('Ana');
    const course = await seed.course(ana, { holes: 9 });
    const round = await seed.round(ana, [[ana, guest('Ben'), guest('Cal', 2), guest('Dee')]], {
      ...game,
      course,
    });
    const page = await phone(ana, scorePath(round));
    await expect(button(page, /^Score for/)).toHaveCount(lines);
    await installed(page);
    for (let hole = 1; hole <= 9; hole++) {
      await expectHole(page, hole);
      if (hole === 2) await expectSynced(page).then(() => page.context().setOffline(true));
      if (hole <= 2) await minus(page, birdies).tap();
      if (hole === 8)
        for (const words of [status, stake ?? status]) await expect(shown(page, words)).toBeVisible();
      await button(page, /^Par for the rest|^On to hole/).tap();
    }
    await button(page, 'Finish card').tap();
    await expect(page).toHaveURL(/\/recap/);
    await page.context().setOffline(false);
    await expect.poll(() => winnersOnServer(ana, round)).toEqual(won);
  });
}

test('a back nine from mixed tees has each player’s own par and strokes', async ({ phone, seed }) => {
  const ana = await seed.user('Ana');
  const red = {
    id: randomUUID(),
    name: 'Red',
    par: PAR.with(9, 5),
    strokeIndex: STROKE_INDEX.with(9, 2).with(12, 8),
  };
  const course = await seed.course(ana, {
    tees: [{ id: randomUUID(), name: 'White', rating: 72, slope: 113 }, red],
  });
  const round = await seed.round(ana, [[ana, { ...guest('Bea', 2), teeId: red.id }]], {
    course,
    nine: 'back',
  });
  const page = await phone(ana, scorePath(round));
  await expect(button(page, 'Hole 10 Par 4 · Stroke index 8')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Bea' })).toContainText('Par 5 · SI 2● 1 stroke');
  await minus(page, 'Bea').tap();
  await expect(scoreOf(page, 'Bea')).toHaveText('4birdie');
  await pressPad(page, 'Ana', 'Picked up');
  await expect(scoreOf(page, 'Ana')).toHaveText('6picked up');

  await button(page, 'Previous hole').tap();
  await tab(page, 'Card').tap();
  await expect(button(page, /^Ana, hole/)).toHaveCount(9);
  await expect(button(page, 'Ana, hole 10: 6, picked up')).toBeVisible();
  await expect(button(page, 'Bea, hole 10: 4, par 5')).toBeVisible();
  await tab(page, 'Hole').tap();
  await expectHole(page, 18);
  await tab(page, 'Card').tap();
  await button(page, 'Score hole 11').tap();
  for (let hole = 11; hole <= 18; hole++) {
    await expectHole(page, hole);
    await button(page, 'Par for the rest').tap();
  }
  await button(page, 'Finish card').tap();
  await expect.poll(() => winnersOnServer(ana, round)).toEqual(['Bea']);
  expect(await grossOnServer(ana, round)).toEqual({ Ana: 38, Bea: 36 });
});

test('awards are given with no signal on a small phone, beside what is at stake', async ({ phone, seed }) => {
  const ana = await seed.user('Ana');
  const round = await seed.round(ana, [[ana, guest('Ben'), guest('Cal'), guest('Dee')]], {
    format: 'house',
    houseRules: { holeWinPts: 0, birdiePts: 0 },
    sideGames: [{ id: 'skins', format: 'skins' }],
    awards: [
      { id: randomUUID(), name: 'Closest to the pin', points: 2, holes: [3] },
      { id: randomUUID(), name: 'Three-putt', points: -1, holders: 'any' },
    ],
  });
  const page = await phone(ana, scorePath(round), SMALL_PHONE);
  const award = (name) => page.getByRole('checkbox', { name });
  await expectSynced(page);
  await page.context().setOffline(true);
  for (const hole of [2, 3]) {
    await button(page, 'Par for the rest').tap();
    await expectHole(page, hole);
  }
  for (const part of [
    plus(page, 'Ana'),
    plus(page, 'Dee'),
    button(page, 'Awards'),
    shown(page, '3 skins on this hole · Closest to the pin'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await button(page, 'Awards').tap();
  for (const name of [
    'Closest to the pin: Ben',
    'Three-putt: Ana',
    'Closest to the pin: Cal',
    'Three-putt: Dee',
  ])
    await award(name).tap();
  await expect(award('Closest to the pin: Ben')).not.toBeChecked();
  expect(await faultsOf(page)).toEqual([]);
  await button(page, 'Done').tap();
  await expect(button(page, 'Awards · 3')).toBeVisible();
  await expectScore(page, 'Cal', null);

  await page.context().setOffline(false);
  const points = async () =>
    (await ana.get(`/rounds/${round.id}/leaderboard`)).rows.map((row) => `${row.name} ${row.points}`);
  await expect.poll(points).toEqual(['Cal 2', 'Ben 0', 'Ana -1', 'Dee -1']);
});
