import { addWeeks } from 'date-fns/addWeeks';
import { button, expect, installed, shown, test } from './testing';
import { countTaps, doubleTap, foursome, league, namesIn, onServer, tile } from './testing/setup';
import { pasteIntoFirstTournament } from './testing/sheets';

const isNext = ({ name }) => name === 'Saturday League 13';
const isReady = (round) =>
  round.foursomes.every(({ playerRefs }) => playerRefs.every((ref) => ref.confirmed));

async function createAndConfirm(page) {
  await button(page, 'Create').tap();
  await button(page, 'Confirm all').tap();
  await expect(button(page, 'Score')).toBeVisible();
}

test('last week’s 16 play again in three taps', async ({ seed, phone }) => {
  const game = { format: 'house', allowancePct: 90, houseRules: { holeWinPts: 3, birdiePts: 5 } };
  const { admin, players, last } = await league(seed, game);
  await players[4].post('/me', { displayName: 'Eli', handicapIndex: 6.6 });
  const page = await phone(admin);

  const taps = await countTaps(page);
  await button(page, 'New tournament').tap();
  await createAndConfirm(page);
  expect(await taps()).toBe(3);

  const round = await onServer(admin, (each) => isNext(each) && isReady(each));
  expect(round).toMatchObject({
    ...game,
    teeId: last.teeId,
    teeTime: addWeeks(last.teeTime, 2).toISOString(),
  });
  expect(namesIn(round)).toEqual(namesIn(last));
  expect(round.foursomes[1].playerRefs[0].indexUsed).toBe(6.6);
});

test('two away and one new take eight taps and the name', async ({ seed, phone }) => {
  const { admin } = await league(seed);
  const page = await phone(admin);

  const taps = await countTaps(page);
  await button(page, 'New tournament').tap();
  await button(page, 'Players').tap();
  await page.getByRole('checkbox', { name: 'Cal' }).tap();
  await page.getByRole('checkbox', { name: 'Ned' }).tap();
  await page.getByLabel('Search, or add a name').tap();
  await page.keyboard.type('Sam');
  await button(page, 'Add Sam and finish').tap();
  await createAndConfirm(page);
  expect(await taps()).toBe(8);

  expect(namesIn(await onServer(admin, (each) => isNext(each) && isReady(each)))).toEqual([
    ['Ana', 'Ben', 'Sam', 'Dee'],
    ['Eli', 'Fay', 'Gus', 'Hal'],
    ['Ivy', 'Jo', 'Kit', 'Lou'],
    ['Max', 'Oli', 'Pia'],
  ]);
});

test('a new account sets up 12 players in eight taps and one paste', async ({ seed, phone }) => {
  await seed.course(await seed.user('Greenkeeper'));
  const ana = await seed.user('Ana Lee', 12.4);
  const page = await phone(ana);

  const taps = await countTaps(page);
  await pasteIntoFirstTournament(
    page,
    'Ana\nBen 18\nCal +1.2\nDee\nEli\nFay\nGus\nHal\nIvy\nJo\nKit\nLou 22,5',
  );
  await button(page, 'Add 12 players').tap();
  await createAndConfirm(page);
  expect(await taps()).toBe(8);

  const round = await onServer(ana, isReady);
  expect(namesIn(round).map((names) => names.length)).toEqual([4, 4, 4]);
  expect(round.foursomes[0].playerRefs.map((ref) => ref.indexUsed)).toEqual([12.4, 18, -1.2, null]);
  const { groups } = (await ana.get('/sync')).changes;
  expect(groups).toMatchObject([{ id: round.groupId, name: round.name.replace(/ 1$/, '') }]);
  expect(groups[0].players).toHaveLength(12);
});

test('the draft is still there after the app is closed, and can be discarded', async ({ seed, phone }) => {
  const { admin } = await league(seed);
  const page = await phone(admin, '/round/new', { pausable: true });
  await doubleTap(page, button(page, 'Rename'));
  await expect(page.getByLabel('Tournament name')).toBeFocused();
  await page.getByLabel('Tournament name').fill('Captain’s Day');
  await button(page, 'Done').tap();
  await button(page, 'Players').tap();
  await page.getByLabel('Search, or add a name').fill('Sam 7.5');
  await page.keyboard.press('Enter');
  await button(page, 'Done').tap();
  await expect(shown(page, '17 players')).toBeVisible();

  await page.goto('/');
  await button(page, 'New tournament').tap();
  await expect(page.getByRole('heading', { name: 'Captain’s Day' })).toBeVisible();
  await expect(button(page, 'Sam, Index 7.5')).toBeAttached();

  await button(page, 'Start again').tap();
  await button(page, 'Discard').tap();
  await expect(page.getByRole('heading', { name: 'Saturday League 13' })).toBeVisible();
  await expect(shown(page, '16 players')).toBeVisible();
});

test('a double tap on Create with no signal gives one group and one round', async ({ seed, phone }) => {
  const ana = await seed.user('Ana', 10);
  await seed.round(ana, [[ana]], { group: null, name: 'Practice' });
  const page = await phone(ana, '/', { pausable: true });
  await installed(page);
  await page.context().setOffline(true);

  await button(page, 'New tournament').tap();
  await doubleTap(page, button(page, 'Create'));
  await expect(button(page, 'Confirm all')).toBeVisible();
  await page.reload();
  await button(page, 'Confirm all').tap();

  await page.context().setOffline(false);
  await onServer(ana, (round) => round.groupId !== null && isReady(round));
  const { groups, rounds } = (await ana.get('/sync')).changes;
  expect(groups).toHaveLength(1);
  expect(rounds.filter(({ groupId }) => groupId !== null)).toHaveLength(1);
});

test('an old tournament is played again under the next free name', async ({ seed, phone }) => {
  const { admin, players, last } = await league(seed);
  const earlier = {
    name: 'Saturday League 11',
    format: 'wolf',
    teeTime: addWeeks(last.teeTime, -1).toISOString(),
  };
  const old = await seed.round(admin, [players.slice(0, 5).reverse().slice(0, 4)], {
    ...earlier,
    group: { id: last.groupId },
  });
  await players[4].post(`/groups/${last.groupId}/removals`, { playerKey: players[4].id });

  const page = await phone(admin, `/round/new?copyOf=${old.id}`);
  await expect(button(foursome(page, 1), 'Dee, Index 7.0, tees off 1st')).toBeVisible();
  await button(page, 'Create').tap();
  const round = await onServer(admin, isNext);
  expect([round.format, namesIn(round)]).toEqual(['wolf', [['Dee', 'Cal', 'Ben']]]);
});

test('someone who runs several groups chooses one', async ({ seed, phone }) => {
  const { admin } = await league(seed);
  const office = await seed.group(admin, [], 'Office');
  const page = await phone(admin, '/round/new');
  await button(page, /^Saturday League Group/).tap();
  await page.getByRole('radio', { name: /Office/ }).tap();
  await button(page, 'Create').tap();
  expect(await onServer(admin, ({ groupId }) => groupId === office.id)).toMatchObject({ name: 'Office 1' });
});

test('the admin of one group starts another for an outing', async ({ seed, phone }) => {
  const { admin, last } = await league(seed);
  const page = await phone(admin, '/round/new');
  await button(page, /^Saturday League Group/).tap();
  await page.getByRole('radio', { name: /A new group/ }).tap();
  await button(page, 'Create').tap();
  expect(namesIn(await onServer(admin, ({ groupId }) => groupId !== last.groupId))).toEqual([['Ana']]);
});

test('Create with no course opens the picker, and a list or index is not dropped unasked', async ({
  seed,
  phone,
}) => {
  const page = await phone(await seed.user('Ana'), '/round/new');
  await button(page, 'Create').tap();
  await expect(page.getByRole('dialog', { name: 'Course' })).toBeVisible();
  await button(page, 'Close').tap();

  for (const [open, label, text] of [
    [() => button(page, 'Paste list').tap(), 'List of players', 'Ben 18'],
    [
      () =>
        tile(page, 'You')
          .tap()
          .then(() => button(page, 'Index').tap()),
      'Handicap index',
      '12.',
    ],
  ] as const) {
    await open();
    await page.getByLabel(label).fill(text);
    await button(page, 'Close').tap();
    await button(page, 'Keep editing').tap();
    await expect(page.getByLabel(label)).toHaveValue(text);
    await button(page, 'Close').tap();
    await button(page, 'Discard').tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});

test('a format that does not fit says why, and a wrong percentage is shown at its field', async ({
  seed,
  phone,
}) => {
  const { admin } = await league(seed);
  const page = await phone(admin, '/round/new');
  await button(page, /Stroke play/).tap();
  const niners = page.getByRole('radio', { name: /Niners/ });
  await expect(niners).toContainText('You have 16 players: add 2 or take out 1.');
  await niners.tap();
  await page.getByLabel('Handicap percentage').fill('120');
  await button(page, 'Done').tap();

  await button(page, 'Create').tap();
  await expect(page.getByRole('alert')).toHaveText(
    'The handicap percentage must be a whole number from 0 to 100.',
  );
  await page.getByRole('radio', { name: '85%' }).tap();
  await button(page, 'Done').tap();
  await tile(page, 'Ben').tap();
  await button(page, 'Take out').tap();
  await expect(foursome(page, 1).getByRole('button', { name: /Index/ })).toHaveText([/You/, /Cal/, /Dee/]);
  await button(page, 'Even up').tap();
  await button(page, /between foursomes/).tap();
  await page.getByRole('switch', { name: /Shotgun start/ }).tap();
  await button(page, 'Done').tap();
  await button(foursome(page, 2), /starting hole/).tap();
  await page.getByRole('radio', { name: '10', exact: true }).tap();
  await button(page, 'Create').tap();

  const round = await onServer(admin, isNext);
  expect(round).toMatchObject({ format: 'niners', allowancePct: 85, teeIntervalMinutes: 0 });
  expect(round.foursomes.map(({ startHole }) => startHole)).toEqual([1, 10, 3, 4, 5]);
});
