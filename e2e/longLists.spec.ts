import { randomUUID } from 'node:crypto';
import { button, expect, PAR, shown, tab, test } from './testing';

async function scrollTo(page, text) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(shown(page, text)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 30_000 });
}

test('long lists draw only their start, and scroll to their end after being covered', async ({
  phone,
  seed,
}) => {
  const ana = await seed.user('Ana');
  const shared = { group: await seed.group(ana), course: await seed.course(ana) };
  const guests = [];
  for (let n = 100; n < 180; n++) {
    const teeTime = new Date(Date.now() + n * 86_400_000).toISOString();
    await seed.round(ana, [[ana]], { ...shared, name: `League ${n}`, teeTime, confirmed: false });
    guests.push({ playerKey: randomUUID(), name: `Guest ${n}` });
  }
  await ana.post(`/groups/${shared.group.id}/guests`, { guests });
  const page = await phone(ana);
  await expect(shown(page, 'League 101')).toBeVisible();
  await expect(page.getByText('League 179')).toHaveCount(0);

  async function coverAndReturn() {
    await button(page, 'Stats').click();
    await expect(shown(page, 'No stats yet')).toBeVisible();
    await button(page, 'Back').click();
  }
  await button(page, 'Group: Saturday League').click();
  await tab(page, 'Players').click();
  await coverAndReturn();
  await scrollTo(page, 'Guest 179');
  await button(page, 'Back').click();
  await scrollTo(page, 'League 179');
  await coverAndReturn();
  await expect(shown(page, 'League 179')).toBeInViewport();
});

test('a past round opens by its link, though it is read after the round in play', async ({ phone, seed }) => {
  const ana = await seed.user('Ana');
  const rounds = [];
  for (const week of [1, 2, 3, 4, 5]) {
    rounds.push(await seed.round(ana, [[ana]], { group: null, name: `Week ${week}` }));
    await seed.scores(ana, rounds.at(-1), [[ana, PAR]]);
  }
  const page = await phone(ana);
  await page.addInitScript(() => {
    const note = () => (window.sawMissing ||= document.body?.textContent.includes('not here'));
    new MutationObserver(note).observe(document, { subtree: true, childList: true });
  });
  for (const { id, name } of rounds) {
    await page.goto(`/round/${id}/recap`);
    await expect(page.getByRole('heading', { name })).toBeVisible();
    expect(await page.evaluate('sawMissing')).toBe(false);
  }
});
