import { button, expect, guest, PAR, shown, tab, test } from './testing';

test('a group is made with no signal, gains a guest, and reaches the server later', async ({
  phone,
  seed,
}) => {
  const ana = await seed.user('Ana', 12.4);
  const page = await phone(ana);
  await page.context().setOffline(true);
  await button(page, 'Create a group').click();
  await button(page, 'Create').click();
  await expect(page.getByLabel('Group name')).toHaveAccessibleDescription('Enter a name for the group.');
  await page.getByLabel('Group name').fill('Dawn Patrol');
  await button(page, 'Create').click();

  await button(page, 'Add a player').click();
  await page.getByLabel('Name', { exact: true }).fill('Gus');
  await page.getByLabel('Handicap index').fill('+2,2');
  await button(page, 'Save').click();
  await expect(page.getByRole('main')).toContainText(/Ana \(you\)Admin12\.4.*GusNo account\+2\.2/);

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await ana.get('/groups')).groups)
    .toMatchObject([
      { name: 'Dawn Patrol', players: [{ name: 'Ana' }, { name: 'Gus', handicapIndex: -2.2 }] },
    ]);
});

test('an admin renames the group, removes a member, hands over and leaves', async ({ phone, seed }) => {
  const [ana, ben, cal] = [await seed.user('Ana'), await seed.user('Ben'), await seed.user('Cal')];
  const group = await seed.group(ana, [ben, cal]);
  const page = await phone(ana, `/group/${group.id}`);

  await button(page, 'Group settings').click();
  await button(page, 'Leave group').click();
  await button(page, 'Leave').click();
  await expect(shown(page, 'A group always keeps an admin')).toBeVisible();
  await page.getByLabel('Group name').fill('Sunday League');
  await button(page, 'Rename').click();

  await button(page, 'Manage Cal').click();
  await button(page, 'Remove from group').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Manage Cal')).toHaveCount(0);
  await button(page, 'Manage Ben').click();
  await button(page, 'Make an admin').click();
  await button(page, 'Make admin').click();

  await button(page, 'Group settings').click();
  await button(page, 'Leave group').click();
  await button(page, 'Leave').click();
  await expect(button(page, 'Create a group')).toBeVisible();
  await expect
    .poll(() => ben.get(`/groups/${group.id}`))
    .toMatchObject({ name: 'Sunday League', adminIds: [ben.id], memberIds: [ben.id] });
});

test('a member has none of an admin’s controls, and can leave', async ({ phone, seed }) => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  const group = await seed.group(ana, [ben]);
  const page = await phone(ben, `/group/${group.id}`);
  await expect(shown(page, 'Ben (you)')).toBeVisible();
  await expect(button(page, /Invite|Manage|Add a player|New tournament/)).toHaveCount(0);

  await button(page, 'Group settings').click();
  await expect(button(page, /Rename|season/)).toHaveCount(0);
  await button(page, 'Leave group').click();
  await button(page, 'Leave').click();
  await expect.poll(async () => (await ana.get(`/groups/${group.id}`)).memberIds).toEqual([ana.id]);
});

test('the season race follows a correction, and a new season keeps the old one', async ({ phone, seed }) => {
  const [ana, ben, cal] = [await seed.user('Ana'), await seed.user('Ben'), guest('Cal')];
  const round = await seed.round(ana, [[ana, ben, cal]]);
  const opening = (strokes) => [strokes, ...PAR.slice(1)];
  await seed.scores(ana, round, [
    [ana, opening(4)],
    [ben, opening(5)],
    [cal, opening(6)],
  ]);
  const page = await phone(ana, `/group/${round.groupId}`);
  const rows = button(page, / points?, /);
  await expect(rows).toHaveText([/^1You.*1 win3$/, /^2Ben.*2$/, /^3Cal.*1$/]);

  await seed.scores(ana, round, [[ana, [6]]]);
  await expect(rows).toHaveText([/^1Ben.*1 win3$/, /^T2You.*0 wins1½$/, /^T2Cal.*1½$/]);

  const year = new Date(round.teeTime).getFullYear();
  const opener = await seed.round(ana, [[ana]], {
    group: { id: round.groupId },
    name: 'Opener',
    teeTime: `${year + 1}-05-01T08:00:00Z`,
  });
  await seed.scores(ana, opener, [[ana, [4]]]);
  await expect(shown(page, `${year + 1} season race`)).toBeVisible();
  await expect(shown(page, 'No points yet')).toBeVisible();
  await page.getByRole('radio', { name: String(year) }).click();
  await expect(rows).toHaveCount(3);
  await tab(page, 'Tournaments').click();
  await expect(button(page, /Saturday League 12/)).toBeVisible();
});
