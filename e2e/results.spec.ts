import { randomUUID } from 'node:crypto';
import { button, expect, guest, PAR, shown, test } from './testing';
import { expectLines, rankBy, winners } from './testing/results';

const cardOf = (changes = {}, holes = 18) => PAR.slice(0, holes).map((par, i) => par + (changes[i + 1] ?? 0));
const stamped = (value) => ({ id: randomUUID(), updatedAt: new Date().toISOString(), ...value });

test('each game has its chip and its winner, and the recap settles up', async ({ seed, phone }) => {
  const [ana, ben, cal, dee] = [
    await seed.user('Ana', 18),
    guest('Benedict Ashworth', 0),
    guest('Cal', 0),
    guest('Dee', 0),
  ];
  const pin = { id: randomUUID(), name: 'Closest to the pin', holes: [7] };
  const round = await seed.round(ana, [[ana, ben, cal, dee]], {
    format: 'stableford',
    stake: { cents: 1000 },
    awards: [pin],
    sideGames: [
      { id: 'skins', format: 'skins', allowancePct: 0, stake: { cents: 500 } },
      { id: 'pairs', format: 'bestNetBall', allowancePct: 0 },
      { id: 'nassau', format: 'singles', options: { nassau: { front: 1, back: 1, overall: 1 } } },
    ],
  });
  await ana.post(`/rounds/${round.id}/scores`, {
    awards: [stamped({ awardId: pin.id, hole: 7, holderKey: cal.id, given: true })],
  });
  await seed.scores(
    ana,
    round,
    [ana, ben, cal].map((player) => [player, cardOf({}, 2)]),
  );
  const page = await phone(ana, `/round/${round.id}/leaderboard`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await rankBy(page, 'Gross Skins');
  await expect(shown(page, '2 skins carried. Provisional: waiting for Dee')).toBeVisible();
  await rankBy(page, 'Gross Best Net Ball');
  await expectLines(page, [/^T1, You, .* Points 0, All Square$/, /^T1, Cal, .* Points 0, All Square$/]);

  await seed.scores(
    ana,
    round,
    [ana, ben, cal, dee].map((player) => [player, cardOf(player === ben && { 3: -1 })]),
  );
  await button(page, 'See the recap').click();
  await expect(winners(page)).toHaveText('Ana');
  for (const line of ['Cal (7)', 'Cal pays Ana']) await expect(shown(page, line)).toBeVisible();
  await rankBy(page, 'Gross Skins');
  await expect(winners(page)).toHaveText('Benedict Ashworth');
  await rankBy(page, 'Singles');
  await shown(page, 'Cal pays Ana').scrollIntoViewIfNeeded();
  await button(page, /^Dee, /).click();
  await expect(page.getByRole('rowheader', { name: 'Benedict Ashworth' })).toHaveCount(2);
  await button(page, 'Close').click();

  await button(page, 'Share').click();
  await button(page, 'Copy text').click();
  await expect(shown(page, 'Results copied')).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toContain('Winner: Ana (54 points)\nGross Skins: Benedict Ashworth (3 skins)');
  expect(text).toContain('Settle up\nCal pays Ana 15\nDee pays Ana 10\nDee pays Benedict Ashworth 5');
});

test('a rained-off round is shortened, corrected, made void and reopened', async ({ seed, phone }) => {
  const [ana, ben, gus] = [await seed.user('Ana'), await seed.user('Ben'), guest('Gus')];
  const round = await seed.round(ana, [[ana, ben], [gus]]);
  await seed.scores(ana, round, [
    [ana, cardOf({}, 11)],
    [ben, cardOf({ 1: 1 }, 14)],
  ]);
  const [admin, player] = [await phone(ana, `/round/${round.id}/end`), await phone(ben)];
  await expect(shown(admin, 'Foursome 2: not heard from')).toBeVisible();
  await admin.getByRole('radio', { name: /^Shorten to 11 holes/ }).click();
  await button(admin, 'End round').click();
  await expect(winners(admin)).toHaveText('Ana');
  await expect(shown(admin, 'Shortened to 11 holes')).toBeVisible();

  await expect.poll(async () => (await ana.get(`/rounds/${round.id}`)).state).toBe('completed');
  await seed.scores(ben, round, [[ben, [3]]]);
  await expect(shown(player, 'Provisional')).toBeVisible();
  await button(admin, 'Dismiss').click();
  await expect(shown(player, "An admin dismissed your 3 for Ben's 1st.")).toBeVisible();
  await button(player, 'OK').click();
  await button(admin, 'Undo').click();
  await button(admin, 'Accept').click();
  await expect(winners(admin)).toHaveText('Ben');
  await expect(shown(player, "An admin accepted your 3 for Ben's 1st.")).toBeVisible();

  await button(admin, /^More options/).click();
  await button(admin, 'Void round').click();
  await button(admin, 'Void').click();
  await expect(winners(admin)).toHaveText('This round counts for nothing');
  await button(admin, 'Count it again').click();
  await button(admin, 'Reopen round').click();
  await expect(player.getByRole('heading', { name: 'Live now' })).toBeVisible();
});
