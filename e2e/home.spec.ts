import { writeFileSync } from 'node:fs';
import { button, expect, guest, installed, PAR, shown, tab, test } from './testing';

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

test('acceptance 11: the forecast shows 2 days out, and is not available yet 12 days out', async ({
  phone,
  seed,
  server,
}, testInfo) => {
  const ana = await seed.user('Ana');
  const course = await seed.course(ana);
  const far = await seed.round(ana, [[ana]], { course, teeTime: inDays(12), name: 'Far off' });
  const soon = inDays(2);
  const file = testInfo.outputPath('forecasts.csv');
  const rows = [far.teeTime, soon].map((time) => `Alder Creek,${time},18,30%,cloud`);
  writeFileSync(file, ['course,time,temperature,rain chance,symbol', ...rows].join('\n'));
  await server.command('forecasts', file);

  const page = await phone(ana);
  const card = page.getByRole('group', { name: 'Next round' });
  await expect(card).toContainText('Forecast not available yet');

  await seed.round(ana, [[ana]], { course, teeTime: soon, name: 'Soon' });
  await expect(card).toContainText('18°C / 64°F · 30% rain');
  await expect(card.getByRole('img', { name: 'Cloudy' })).toBeVisible();
  await expect(card).toContainText(/Updated (just now|1 min ago)/);

  await installed(page);
  await page.context().setOffline(true);
  await page.reload();
  await expect(card).toContainText('18°C / 64°F · 30% rain');
});

test('a player confirms their index from Home in one tap, even with no signal', async ({ phone, seed }) => {
  const [ana, ben] = [await seed.user('Ana', 4.1), await seed.user('Ben', 12.4)];
  const round = await seed.round(ana, [[ana, ben]], { confirmed: false, teeTime: inDays(1) });
  const page = await phone(ben);
  await page.context().setOffline(true);
  await button(page, 'Confirm my index: 12.4').click();
  await expect(button(page, 'Open round')).toBeVisible();
  await expect(button(page, '1 pending')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await ana.get(`/rounds/${round.id}`)).foursomes[0].playerRefs[1])
    .toMatchObject({ confirmed: true, indexUsed: 12.4 });
});

test('Home lists live, upcoming and played rounds, and leads to groups and courses', async ({
  phone,
  seed,
}) => {
  const ana = await seed.user('Ana');
  const shared = { group: await seed.group(ana), course: await seed.course(ana) };
  const make = (name, days) => seed.round(ana, [[ana]], { ...shared, name, teeTime: inDays(days) });
  await seed.scores(ana, await make('Last week', -7), [[ana, PAR]]);
  await seed.scores(ana, await make('Under way', 0), [[ana, [4]]]);
  await make('In a fortnight', 14);
  await make('Tomorrow', 1);

  const page = await phone(ana);
  await expect(page.getByRole('main')).toContainText(
    /Live now.*Under way.*Next round.*Tomorrow.*Upcoming.*In a fortnight.*Played.*Last week/,
  );
  await expect(button(page, 'Track a round')).toBeVisible();
  await tab(page, 'Courses').click();
  await expect(shown(page, 'Alder Creek')).toBeVisible();
  await tab(page, 'Rounds').click();
  await button(page, 'Group: Saturday League').click();
  await expect(page.getByRole('heading', { name: 'Saturday League', level: 1 })).toBeVisible();
});

test('an admin is told of a held score, and a player is not', async ({ phone, seed }) => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  const cal = guest('Cal');
  const round = await seed.round(ana, [[ana, ben, cal]]);
  await seed.scores(
    ana,
    round,
    [ana, ben, cal].map((player) => [player, PAR]),
  );
  await seed.scores(ben, round, [[ben, [3]]]);

  const player = await phone(ben);
  await expect(shown(player, 'Played')).toBeVisible();
  await expect(player.getByText('late score')).toHaveCount(0);

  const admin = await phone(ana);
  await expect(shown(admin, '1 late score to review')).toBeVisible();
  await button(admin, 'Review Saturday League 12').click();
  await expect(button(admin, /^Accept/).first()).toBeVisible();
});

test('Home catches up with what changed while another screen was on top', async ({ phone, seed }) => {
  const ana = await seed.user('Ana');
  const round = await seed.round(ana, [[ana]]);
  await seed.scores(ana, round, [[ana, [4]]]);
  const page = await phone(ana);
  await expect(shown(page, 'Live now')).toBeVisible();
  await button(page, 'Stats').click();
  await seed.scores(ana, round, [[ana, PAR]]);
  await expect(shown(page, '1 completed round')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('main')).toContainText(/Played.*Saturday League 12.*You 72/);
});

test('a keyboard presses tabs and buttons', async ({ phone, seed }) => {
  const page = await phone(await seed.user('Ana'));
  await tab(page, 'Groups').press('Space');
  await expect(tab(page, 'Groups')).toHaveAttribute('aria-selected', 'true');
  await tab(page, 'Courses').press('Enter');
  await button(page, 'Add course').press('Enter');
  await expect(button(page, 'Save course')).toBeVisible();
});
