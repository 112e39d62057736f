import { button, expect, guest, PAR, shown, test } from './testing';

const handicapOf = (page, name) => button(page, new RegExp(`^${name}: `));

test('acceptance 2: index 10.0 at 85% on 130, 72.0 and par 72 plays off 10', async ({ phone, seed }) => {
  const ana = await seed.user('Ana', 10);
  const course = await seed.course(ana, { slope: 130, rating: 72 });
  const round = await seed.round(ana, [[ana]], { course, allowancePct: 85, confirmed: false });
  const page = await phone(ana, `/round/${round.id}`);

  await expect(handicapOf(page, 'Ana')).toContainText('10.0 → 12 → 10');
  await expect(handicapOf(page, 'Ana')).toHaveAccessibleName(/playing handicap 10\./);
  await handicapOf(page, 'Ana').click();
  await expect(page.getByRole('dialog')).toContainText('130');
});

test('acceptance 8: a live round returns to Upcoming only while it has no score', async ({ phone, seed }) => {
  const ana = await seed.user('Ana', 10);
  const round = await seed.round(ana, [[ana, guest('Gus')]]);
  const state = async () => (await ana.get(`/rounds/${round.id}`)).state;
  const page = await phone(ana, `/round/${round.id}`);
  await button(page, 'Start round').click();
  await expect.poll(state).toBe('live');
  await expect(button(page, 'Delete round')).toBeHidden();

  await button(page, 'Return to Upcoming').click();
  await expect(shown(page, 'Upcoming · Saturday League')).toBeVisible();
  await expect.poll(state).toBe('upcoming');

  await button(page, 'Start round').click();
  await expect(button(page, 'Return to Upcoming')).toBeVisible();
  await seed.scores(ana, round, [[ana, [4]]]);
  await expect(button(page, 'Return to Upcoming')).toBeHidden();
  await expect(button(page, 'End round')).toBeVisible();
});

test('a player changes their index, and it waits for an admin', async ({ phone, seed }) => {
  const [ana, ben, cal] = [await seed.user('Ana', 4), await seed.user('Ben', 18), await seed.user('Cal', 25)];
  const round = await seed.round(ana, [[ana, ben, cal, guest('Gus')]], { confirmed: false });
  const player = await phone(ben, `/round/${round.id}`);
  await expect(shown(player, 'Waiting for Ana, Ben and Cal.')).toBeVisible();
  await expect(button(player, /^Change index/)).toHaveCount(1);
  await expect(button(player, 'Start round')).toBeHidden();
  await button(player, 'Confirm my index').click();
  await expect(shown(player, 'Waiting for Ana and Cal.')).toBeVisible();

  await button(player, 'Change index for Ben').click();
  await player.getByLabel('Handicap index').fill('61');
  await button(player, 'Save index').click();
  await expect(player.getByLabel('Handicap index')).toHaveAccessibleDescription(/54\.0/);
  await player.getByLabel('Handicap index').fill('16,4');
  await button(player, 'Save index').click();
  await expect(handicapOf(player, 'Ben')).toContainText('waits for an admin');

  const admin = await phone(ana, `/round/${round.id}`);
  await expect(handicapOf(admin, 'Ben')).toContainText('16.4 → 16 → 16');
  await button(admin, 'Confirm Ben').click();
  await expect(handicapOf(player, 'Ben')).toHaveAccessibleName(/16\. Confirmed/);

  await button(admin, 'Change index for Cal').click();
  await admin.getByLabel('Handicap index').fill('+2.2');
  await button(admin, 'Save index').click();
  await expect(handicapOf(admin, 'Cal')).toContainText('+2.2 → +2 → +2');
  await button(admin, 'Confirm all').click();
  await expect(shown(player, 'Every handicap is confirmed.')).toBeVisible();
  await button(admin, 'Score').click();
  await expect(admin).toHaveURL(/\/score$/);
});

test('a confirmation made with no signal does not undo an admin’s correction', async ({ phone, seed }) => {
  const [ana, ben] = [await seed.user('Ana', 4), await seed.user('Ben', 18)];
  const round = await seed.round(ana, [[ana, ben]], { confirmed: false });
  const page = await phone(ben, `/round/${round.id}`);
  await page.context().setOffline(true);
  await button(page, 'Confirm my index').click();
  await ana.post(`/rounds/${round.id}/confirmations`, { entries: [{ playerKey: ben.id, indexUsed: 15 }] });
  await page.context().setOffline(false);

  await expect(button(page, '1 pending')).toBeHidden();
  await expect(handicapOf(page, 'Ben')).toHaveAccessibleName(/index 15\.0.*Confirmed/);
});

test('an upcoming round is deleted after a question, and a past one is played again', async ({
  phone,
  seed,
}) => {
  const ana = await seed.user('Ana', 4);
  const group = await seed.group(ana);
  const past = await seed.round(ana, [[ana]], { group });
  await seed.scores(ana, past, [[ana, PAR]]);
  const next = await seed.round(ana, [[ana]], { group, name: 'Rained off' });
  const page = await phone(ana, `/round/${next.id}`);
  await button(page, 'Delete round').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'New tournament')).toBeVisible();
  await expect.poll(async () => (await ana.get('/rounds')).rounds).toHaveLength(1);

  await page.goto(`/round/${past.id}`);
  await expect(button(page, 'Recap')).toBeVisible();
  await button(page, 'Play again').click();
  await expect(page).toHaveURL(new RegExp(`copyOf=${past.id}`));
});

test('a field of 144 draws only what is near the screen, own foursome first, and scrolls on after being covered', async ({
  phone,
  seed,
}) => {
  const ana = await seed.user('Ana', 4);
  const guests = Array.from({ length: 144 }, (_, nth) => guest(`Player ${nth + 1}`, 12));
  const players = guests.with(80, ana);
  const foursomes = Array.from({ length: 36 }, (_, nth) => players.slice(nth * 4, nth * 4 + 4));
  const round = await seed.round(ana, foursomes);
  const page = await phone(ana, `/round/${round.id}`);
  await expect(shown(page, '144 players in 36 foursomes')).toBeVisible();
  await expect(handicapOf(page, 'Player 144')).toHaveCount(0);
  await expect(shown(page, 'Foursome 21 · yours')).toBeInViewport();
  await button(page, 'Stats').click();
  await button(page, 'Back').click();

  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(handicapOf(page, 'Player 144')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
