import { randomUUID } from 'node:crypto';
import { button, expect, PAR, shown, STROKE_INDEX, tab, test } from './testing';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const card = (par = PAR, strokeIndex = STROKE_INDEX) =>
  `Par ${par.join(' ')}\nHandicap ${strokeIndex.join(' ')}`;
const rows = (page) => button(page, /\d+ holes · Par/);

async function fillIn(page, name, town, pasted = card(), rating = '71,2') {
  await field(page, 'Course name').fill(name);
  await field(page, 'Town').fill(town);
  await field(page, 'Paste the card').fill(pasted);
  await field(page, 'Rating').fill(rating);
  await field(page, 'Slope').fill('128');
}

const listed = async (user, query = '') => (await user.get(`/courses?q=${query}`)).courses;

test('an 18-hole course takes its name, town, rating and slope, and one paste', async ({ phone, seed }) => {
  const ana = await seed.user('Ana');
  const page = await phone(ana, '/round/new');
  await button(page, /^Choose a course/).click();
  await button(page, 'Add course').click();
  await page.evaluate(() => {
    const used = (window['used'] = new Set());
    const note = ({ target }) => used.add(target.getAttribute('aria-label') ?? target.textContent);
    for (const type of ['input', 'click']) document.addEventListener(type, note, true);
  });
  await fillIn(page, 'Heron Park', 'Eastwick');
  await button(page, 'Save course').click();

  await expect(button(page, /^Heron Park · White/)).toContainText('Par 72 · 71.2 / 128');
  const used = await page.evaluate(() => [...window['used']]);
  expect(used).toEqual(['Course name', 'Town', 'Paste the card', 'Rating', 'Slope', 'Save course']);
  await expect
    .poll(() => listed(ana))
    .toMatchObject([
      { holes: 18, par: PAR, strokeIndex: STROKE_INDEX, tees: [{ rating: 71.2, slope: 128 }] },
    ]);
});

test('acceptance 9: a repeated stroke index is refused, and the corrected course is found', async ({
  phone,
  seed,
}) => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  await seed.group(ana, [ben]);
  const page = await phone(ben, '/course/new');
  await fillIn(page, 'Château St. Rémy', 'Orléans', card(PAR, STROKE_INDEX.with(1, 7)));
  await button(page, 'Save course').click();
  await expect(shown(page, 'Holes 1 and 2 both have stroke index 7, and 3 is missing.')).toBeVisible();
  await expect(field(page, 'Stroke index, hole 2')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Paste the card')).toHaveValue(/Handicap 7 7 17/);

  await field(page, 'Stroke index, hole 2').fill('3');
  await button(page, 'Save course').click();
  await expect(button(page, 'Add tees')).toBeVisible();
  await expect.poll(() => listed(ana)).toHaveLength(1);

  const other = await phone(ana);
  await tab(other, 'Courses').click();
  await other.getByRole('searchbox').fill('ORLEANS chateau st remy');
  await button(other, /^Château St. Rémy/).click();
  await expect(shown(other, 'Rating 71.2 · Slope 128')).toBeVisible();
});

test('the grid moves on by itself, offers to renumber a nine, and survives a reload', async ({
  phone,
  seed,
}) => {
  const ana = await seed.user('Ana');
  const page = await phone(ana, '/course/new');
  await field(page, 'Course name').fill('Heron Park');
  await field(page, 'Town').fill('Eastwick');
  await page.getByRole('radio', { name: '9 holes' }).click();
  await field(page, 'Par, hole 1').click();
  await page.keyboard.type('435443544' + '71731 11155913' + '71.2');
  await field(page, 'Slope').fill('120');
  await button(page, 'Renumber 1 to 9').click();
  await button(page, 'Save course').click();
  await expect(field(page, 'Rating')).toHaveAccessibleDescription(/looks like an 18-hole rating/);
  await expect(field(page, 'Rating')).toBeFocused();

  await page.reload();
  await expect(shown(page, 'This is what you typed last time')).toBeVisible();
  await field(page, 'Rating').fill('35.6');
  await button(page, 'Save course').click();
  await expect
    .poll(() => listed(ana))
    .toMatchObject([{ par: [4, 3, 5, 4, 4, 3, 5, 4, 4], strokeIndex: [4, 9, 2, 1, 6, 8, 3, 5, 7] }]);
});

test('a likely duplicate is offered before saving', async ({ phone, seed }) => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  await seed.course(ben);
  const page = await phone(ana, '/round/new');
  await button(page, /^Choose a course/).click();
  await button(page, 'Add course').click();
  await fillIn(page, 'The Alder Creek Golf Club', 'millbrook');
  await expect(shown(page, 'Already listed?')).toBeVisible();
  await button(page, 'Save course').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Alder Creek/ })
    .click();

  await expect(button(page, /^Alder Creek · White/)).toBeVisible();
  expect(await listed(ana)).toHaveLength(1);
});

test('with no signal, known courses are found and a new one is sent once, later', async ({ phone, seed }) => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  await seed.round(ana, [[ana]]);
  await seed.course(ben, { name: 'Millbrook Heath' });
  const page = await phone(ana);
  await page.context().setOffline(true);
  await tab(page, 'Courses').click();
  await page.getByRole('searchbox').fill('mill');
  await expect(shown(page, 'Showing only the courses on this phone')).toBeVisible();
  await expect(rows(page)).toHaveText([/Alder Creek/]);

  await button(page, 'Add course').click();
  await fillIn(page, 'Heron Park', 'Millbrook');
  await button(page, 'Save course').click();
  await expect(shown(page, 'Rating 71.2 · Slope 128')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveText([/Alder Creek/, /Heron Park/]);

  await page.context().setOffline(false);
  await expect.poll(() => listed(ana, 'heron')).toHaveLength(1);
  await expect(rows(page)).toHaveText([/Alder Creek/, /Heron Park/, /Millbrook Heath/]);
});

test('the picker lists recent courses first, picks in one tap, and adds missing tees', async ({
  phone,
  seed,
}) => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  await seed.course(ben, { name: 'Abbey Hill' });
  await seed.round(ana, [[ana]], { course: await seed.course(ben, { name: 'Willow Bend' }) });
  const page = await phone(ana, '/round/new');
  await button(page, /^Willow Bend · White/).click();
  await expect(rows(page)).toHaveText([/Willow Bend/, /Abbey Hill/]);
  await rows(page).last().click();

  await button(page, /^Abbey Hill · White/).click();
  await button(page, 'Add tees').click();
  await field(page, 'Tee name').fill('white');
  await field(page, 'Rating').fill('69,8');
  await field(page, 'Slope').fill('121');
  await button(page, 'Save tees').click();
  await expect(field(page, 'Tee name')).toHaveAccessibleDescription(/already has White tees/);
  await field(page, 'Tee name').fill('Red');
  await button(page, 'Save tees').click();

  await button(page, /^Abbey Hill · Red.*69\.8 \/ 121/).click();
  await page.getByRole('radio', { name: /^White/ }).click();
  await expect(button(page, /^Abbey Hill · White/)).toBeVisible();
});

test('only its creator corrects a course, and a round keeps its card', async ({ phone, seed }) => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  const round = await seed.round(ana, [[ana, ben]]);
  const page = await phone(ana, `/course/${round.courseId}`);
  await button(page, 'Edit').click();
  await field(page, 'Par, hole 1').fill('5');
  await field(page, 'Location').fill('56.343° N, 2.803° W');
  await button(page, 'Save course').click();
  await expect(shown(page, 'Location: 56.343, -2.803')).toBeVisible();
  await expect.poll(async () => (await listed(ben))[0].par[0]).toBe(5);

  const other = await phone(ben, `/round/${round.id}`);
  await button(other, /^Alder Creek · White.*Par 72/).click();
  await expect(shown(other, '18 holes · Par 73')).toBeVisible();
  await expect(button(other, 'Edit')).toBeHidden();
});

test('with no signal, tees are corrected and deleted by who added them, and so is a second copy', async ({
  phone,
  seed,
}) => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  const shared = await seed.course(ana, { name: 'Abbey Hill' });
  await seed.course(ben, { name: 'Abbey Hill GC' });
  for (const name of ['Red', 'Reds'])
    await ben.post(`/courses/${shared.id}/tees`, { id: randomUUID(), name, rating: 60, slope: 121 });
  const page = await phone(ben, '/?tab=courses');
  for (const nth of [0, 1]) {
    await rows(page).nth(nth).click();
    await button(page, 'Back').click();
  }
  await page.context().setOffline(true);

  await rows(page).first().click();
  await button(page, /^Reds/).click();
  await button(page, 'Delete these tees').click();
  await button(page, 'Delete').click();
  await button(page, /^Red/).click();
  await field(page, 'Rating').fill('69.8');
  await button(page, 'Save tees').click();
  await expect(shown(page, 'Rating 69.8 · Slope 121')).toBeVisible();
  await expect(button(page, /^(White|Delete course)/)).toHaveCount(0);
  await button(page, 'Back').click();
  await rows(page).last().click();
  await button(page, 'Delete course').click();
  await button(page, 'Delete').click();
  await expect(rows(page)).toHaveCount(1);

  await page.context().setOffline(false);
  const tees = [{ name: 'White' }, { name: 'Red', rating: 69.8 }];
  await expect.poll(() => listed(ana, 'abbey')).toMatchObject([{ id: shared.id, tees }]);
});
