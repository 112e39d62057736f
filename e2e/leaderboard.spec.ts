import { button, expect, guest, PAR, shown, test } from './testing';
import { expectLines, rankBy } from './testing/results';

const cellsOf = (page, label) =>
  page
    .getByRole('table', { name: 'Out' })
    .getByRole('row')
    .filter({ has: page.getByRole('rowheader', { name: label, exact: true }) })
    .getByRole('cell');

const thenBlank = (cells, total) => [...cells, ...Array(9 - cells.length).fill(''), total];

test('acceptance 6: net 4, 5 and 5 are worth 5, 2 and 2 in Niners', async ({ seed, phone }) => {
  const ana = await seed.user('Ana', 18);
  const [ben, cal] = [guest('Ben'), guest('Cal')];
  const round = await seed.round(ana, [[ana, ben, cal]], { format: 'niners' });
  await seed.scores(ana, round, [
    [ana, [5]],
    [ben, [5]],
    [cal, [5]],
  ]);
  const page = await phone(ana, `/round/${round.id}/leaderboard`);
  await expectLines(page, [
    '1, You, handicap 18, Thru 1, Net E, Points 5',
    'T2, Ben, handicap 0, Thru 1, Net +1, Points 2',
    'T2, Cal, handicap 0, Thru 1, Net +1, Points 2',
  ]);

  await button(page, /^1, You/).click();
  await expect(cellsOf(page, 'Score')).toHaveText(thenBlank(['5'], '5'));
  await expect(cellsOf(page, 'Net')).toHaveText(thenBlank(['4'], '4'));
  await expect(cellsOf(page, 'Points')).toHaveText(thenBlank(['5'], '5'));
  await expect(cellsOf(page, 'Ben')).toHaveText(thenBlank(['5'], '5'));
});

test('acceptance 7: the leaderboard shows 2 UP for team A and 2 DN for team B', async ({ seed, phone }) => {
  const [ana, cal] = [await seed.user('Ana'), await seed.user('Cal')];
  const [ben, dee] = [guest('Ben'), guest('Dee')];
  const round = await seed.round(ana, [[ana, ben, cal, dee]], { format: 'bestBall' });
  const path = `/round/${round.id}/leaderboard`;
  const [teamA, teamB] = [await phone(ana, path), await phone(cal, path)];
  await seed.scores(ana, round, [
    [ana, [3, 6]],
    [ben, [6, 3]],
    [cal, [4, 4]],
    [dee, [4, 4]],
  ]);
  await expectLines(teamA, [/^You, .* Ben, .* Match 2 UP$/, /^Cal, .* Dee, .* Match 2 DN$/]);
  await expectLines(teamB, [/^Ana, .* Ben, .* Match 2 UP$/, /^You, .* Dee, .* Match 2 DN$/]);

  await button(teamB, /2 DN$/).click();
  await expect(cellsOf(teamB, 'Match')).toHaveText(thenBlank(['L', 'L'], ''));
});

test('a playing handicap opens its working', async ({ seed, phone }) => {
  const ana = await seed.user('Ana', 10);
  const course = await seed.course(ana, { slope: 130 });
  const round = await seed.round(ana, [[ana]], { course, allowancePct: 85 });
  const page = await phone(ana, `/round/${round.id}/leaderboard`);
  await button(page, 'You, no score yet').click();
  await button(page, 'Playing handicap 10').click();
  await expect(shown(page, '10.0 × 130 ÷ 113 + (72.0 − 72) = 11.50…')).toBeVisible();
  await expect(shown(page, '12 × 85% = 10.2')).toBeVisible();
});

test('offline, the board holds this phone’s scores and says how old the rest is', async ({ seed, phone }) => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  const round = await seed.round(ana, [[ana], [ben], [guest('Gus')]]);
  await seed.scores(ben, round, [[ben, [5, 3]]]);
  const page = await phone(ana, `/round/${round.id}/leaderboard`);
  await expect(shown(page, 'Updated just now')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Score hole 1').click();
  await button(page, /^Remove a stroke for/).click();
  await page.clock.setFixedTime(Date.now() + 12.5 * 60_000);
  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await expect(shown(page, 'the rest were updated 12 min ago')).toBeVisible();
  await expect(button(page, '1 pending')).toBeVisible();
  await expectLines(page, [
    '1, You, handicap 0, Thru 1, Gross 3, Net −1',
    '2, Ben, handicap 0, Thru 2, Gross 8, Net E',
    'Gus, no score yet',
  ]);
});

test('a field of 144 scrolls to its end after being covered, with the viewer’s line kept in sight', async ({
  seed,
  phone,
}) => {
  const ana = await seed.user('Ana', 18);
  const field = [ana, ...Array.from({ length: 143 }, (_, nth) => guest(`Player ${nth + 1}`))];
  const foursomes = Array.from({ length: 36 }, (_, nth) => field.slice(nth * 4, nth * 4 + 4));
  const round = await seed.round(ana, foursomes);
  await seed.scores(
    ana,
    round,
    field.map((player) => [player, player === ana ? [9] : [PAR[0]]]),
  );
  const page = await phone(ana, `/round/${round.id}/leaderboard`);
  await rankBy(page, 'Gross');
  await expect(button(page, '144, You, handicap 18, Thru 1, Net 8, Gross +5')).toBeInViewport();
  await expect(button(page, /Player 143,/)).toHaveCount(0);

  await button(page, 'Stats').click();
  await button(page, 'Back').click();
  await expect(button(page, /^T1, Player/).first()).toBeInViewport();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /Player 143,/)).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a tee time is shown in the phone’s zone, not the server’s', async ({ seed, phone }) => {
  const ana = await seed.user('Ana');
  await seed.round(ana, [[ana]], { teeTime: '2098-05-23T20:30:00Z' });
  const inAuckland = await phone(ana, '/', { timezoneId: 'Pacific/Auckland' });
  await expect(shown(inAuckland, /Sat 24 May 2098, 8:30/i)).toBeVisible();
  const inHonolulu = await phone(ana, '/', { timezoneId: 'Pacific/Honolulu' });
  await expect(shown(inHonolulu, /Fri 23 May 2098, 10:30/i)).toBeVisible();
});
