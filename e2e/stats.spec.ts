import { button, expect, PAR, shown, test } from './testing';

test('acceptance 12: two completed rounds give charts, and the third gives the index', async ({
  phone,
  seed,
}) => {
  const ana = await seed.user('Ana', 10);
  const course = await seed.course(ana);
  async function play(teeTime, bogeys) {
    const round = await seed.round(ana, [[ana]], { group: null, course, teeTime });
    await seed.scores(ana, round, [[ana, PAR.map((par, i) => par + Number(i < bogeys))]]);
  }
  const page = await phone(ana);
  await button(page, 'Stats').click();
  await expect(
    shown(page, 'Charts need at least 1 completed round, and the estimated index needs 3.'),
  ).toBeVisible();

  await play('2025-04-12T12:00:00Z', 16);
  await play('2025-05-10T12:00:00Z', 12);
  const chart = (name) => page.getByRole('img', { name, exact: true }).locator('svg');
  await expect(chart('Season trajectory. 12 Apr: +6, 10 May: +2')).toBeVisible();
  await expect(chart('Monthly net trend. Apr ’25: +6, May ’25: +2')).toBeVisible();
  const index = page.getByRole('group', { name: 'Estimated index' });
  await expect(index).toContainText('1 more round to go');
  await expect(index).not.toContainText(/\d\.\d/);

  await play('2025-05-17T12:00:00Z', 17);
  await expect(index).toContainText('10.0');
  await expect(button(page, /Best gross/)).toContainText('84');
  await expect(button(page, /Best net/)).toContainText('74');
  await expect(page.getByRole('main')).toContainText('Average gross87.0Average net77.0');
});
