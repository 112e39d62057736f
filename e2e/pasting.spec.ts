import { randomUUID } from 'node:crypto';
import { workbookOf } from '../src/services/device/testing/workbook';
import { button, expect, installed, PAR, shown, STROKE_INDEX, tab, test } from './testing';
import { faultsOf } from './testing/audit';
import { countTaps, league, namesIn, onServer } from './testing/setup';
import { asPasted, openFile, OUTING, pasteIntoFirstTournament } from './testing/sheets';

const row = (page, name) => page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
const choice = (page, name) => page.getByRole('radio', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const refsOf = (round) => round.foursomes.flatMap(({ playerRefs }) => playerRefs);

test('a new account makes a 144-player sheet a tournament in eight taps', async ({ seed, phone }) => {
  const tees = ['White', 'Red'].map((name) => ({ id: randomUUID(), name, rating: 72, slope: 113 }));
  await seed.course(await seed.user('Greenkeeper'), { tees });
  const ana = await seed.user('Ana Lee');
  const page = await phone(ana);

  const taps = await countTaps(page);
  await pasteIntoFirstTournament(page, asPasted(OUTING));
  await button(page, 'Add 144 players').tap();
  await button(page, 'Create').tap();
  await button(page, 'Confirm all').tap();
  expect(await taps()).toBe(8);

  const round = await onServer(ana, (each) => refsOf(each).every(({ confirmed }) => confirmed));
  const drawn = round.foursomes.flatMap(({ playerRefs }, nth) =>
    playerRefs.map(({ name, teeId, indexUsed }) => [
      nth + 1,
      name,
      teeId === tees[1].id ? 'Red' : 'White',
      indexUsed,
    ]),
  );
  expect(drawn).toEqual(
    OUTING.slice(1).map(([nth, first, last, , tee, index]) => [nth, `${first} ${last}`, tee, index]),
  );
});

test('a chat is corrected in its preview, and those who are out leave the round', async ({ seed, phone }) => {
  const { admin, last } = await league(seed);
  const page = await phone(admin, '/round/new');
  await button(page, 'Paste list').tap();
  const messages = [
    'Ben Cho: In, 22.0',
    'Cal: Sorry, away',
    'Dee: Yes +1',
    'Zed Ito: Maybe',
    '+44 7700 900123: in',
    'Fay: 😂',
  ];
  await page
    .getByLabel('List of players')
    .fill(messages.map((each) => `[07/01/2027, 18:02:11] ${each}`).join('\n'));
  await expect(shown(page, '1 ticked, 5 left out, 1 to check')).toBeVisible();
  expect(await faultsOf(page)).toEqual([]);

  await choice(page, 'Ben, index 5.0').click();
  await expect(row(page, 'Ben')).toContainText('Known · Index 5.0 becomes 22.0');
  await row(page, 'Fay').click();
  await button(page, 'Correct +44 7700 900123').click();
  await field(page, 'Name').fill('Sam Orr');
  await field(page, 'Handicap index').fill('7,5');
  await button(page, 'Done').click();
  await expect(shown(page, 'Unless ticked, Cal will be taken out')).toBeVisible();
  await button(page, 'Add 4 players').click();
  await button(page, 'Create').click();

  const round = await onServer(admin, ({ id }) => id !== last.id);
  const indexes = Object.fromEntries(refsOf(round).map(({ name, indexUsed }) => [name, indexUsed]));
  expect(indexes).toMatchObject({ Ben: 22, Dee: 7, Fay: 9, 'Sam Orr': 7.5 });
  expect([namesIn(round).flat().length, indexes.Cal, indexes['Zed Ito']]).toEqual([16, undefined, undefined]);
});

test('past scores come from a workbook with no signal, and a round’s own CSV makes no second round', async ({
  seed,
  phone,
  server,
}) => {
  const { admin, last } = await league(seed);
  const page = await phone(admin, `/group/${last.groupId}`);
  await installed(page);
  await page.context().setOffline(true);
  await tab(page, 'Tournaments').click();
  await button(page, 'Bring past scores').click();
  const week = [
    ['Week 1, 13 May 2025'],
    ['Player', 'Team #', 10, 11, 12, 13, 14, 15, 16, 17, 18, 'Total', 'Gets'],
    ['Par', '', ...PAR.slice(9), 36],
    ['Ana', 1, 5, 5, 4, 6, 4, 5, 3, 6, 5, 43, 6],
    ['Zoë Marsh', 2, 6, 5, 4, 7, 5, 6, 4, 6, 5, 47, 12],
  ];
  await openFile(page, 'League.xlsx', workbookOf({ Notes: [['Scores by week']], 'Week 1': week }));
  await expect(shown(page, 'The holes add up to 48, but “Total” says 47')).toBeVisible();
  await button(page, 'Gets: Not used').click();
  expect(await faultsOf(page)).toEqual([]);
  await choice(page, 'Strokes').click();
  await expect(row(page, 'Zoë Marsh')).toContainText('New · 12 strokes');
  await button(page, 'Save 2 cards').click();
  await expect(shown(page, 'a total disagrees for Zoë Marsh')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/recap/);
  await expect(shown(page, 'Zoë Marsh')).toBeVisible();

  await page.context().setOffline(false);
  const round = await onServer(admin, ({ state }) => state === 'completed');
  expect(round).toMatchObject({
    name: week[0][0],
    nine: 'back',
    teeTime: expect.stringMatching(/^2025-05-13/),
  });
  expect(round.result.rows).toMatchObject([
    { gross: 48, net: 36 },
    { gross: 43, net: 37 },
  ]);

  const headers = { authorization: `Bearer ${admin.token}` };
  const csv = await fetch(`${server.url}/rounds/${round.id}/results.csv`, { headers });
  await button(page, 'Back').click();
  await expect(button(page, 'Open the round')).toBeVisible();
  await openFile(page, 'Results.csv', await csv.arrayBuffer());
  await expect(button(page, 'Playing handicap: Strokes')).toBeVisible();
  await button(page, 'Open the round').click();
  await expect(page).toHaveURL(new RegExp(`${round.id}/recap`));
});

test('a pasted card fills in its tees, and more can be added with their own pars and no rating', async ({
  seed,
  phone,
}) => {
  const ana = await seed.user('Ana');
  const page = await phone(ana, '/course/new');
  const womensPar = PAR.with(4, 5);
  await field(page, 'Course name').fill('Heron Park');
  await field(page, 'Town').fill('Eastwick');
  const card = [
    ['White 70.6/128 Back 35.5/130'],
    ['Red (L) 71.0/122'],
    ['Par', ...PAR],
    ['SI', ...STROKE_INDEX],
    ['Ladies par', ...womensPar],
  ];
  await field(page, 'Paste the card').fill(asPasted(card));
  await button(page, 'Save course').click();

  await button(page, 'Add tees').click();
  await field(page, 'Tee name').fill('Junior');
  await button(page, /^Nines, own pars/).click();
  await page.getByRole('switch', { name: /^No rating/ }).click();
  await page.getByRole('switch', { name: /^Own pars/ }).click();
  await field(page, 'Par, hole 1, Junior tees').fill('3');
  expect(await faultsOf(page)).toEqual([]);
  await button(page, 'Save tees').click();

  const tees = async () =>
    (await ana.get('/courses')).courses[0]?.tees.map(({ id, courseId, ...tee }) => tee);
  await expect.poll(tees).toEqual([
    { name: 'White', rating: 70.6, slope: 128, back: { rating: 35.5, slope: 130 } },
    { name: 'Red', rating: 71, slope: 122, par: womensPar, strokeIndex: STROKE_INDEX },
    { name: 'Junior', par: PAR.with(0, 3), strokeIndex: STROKE_INDEX },
  ]);
});
