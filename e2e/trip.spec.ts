import { button, expect, guest, installed, PAR, shown, tab, test } from './testing';
import { winners, withShareSheet } from './testing/results';
import { countTaps, namesIn, onServer } from './testing/setup';

const radio = (within, name) => within.getByRole('radio', { name });
const cup = (page) => page.getByRole('group', { name: 'Cup', exact: true });
const overPar = (strokes, holes = 18) => PAR.slice(0, holes).map((par) => par + strokes);

test('a three-round cup is set up with no signal, drawn team against team, followed live and won', async ({
  seed,
  phone,
}) => {
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  const group = await seed.group(ana, [ben]);
  const guests = ['Cal', 'Dee', 'Eli', 'Fay', 'Gus', 'Hal', 'Ivy'].map((name) => guest(name));
  await seed.round(ana, [[ana, ben], guests.slice(0, 4), guests.slice(4)], { group });
  const page = await phone(ana, `/group/${group.id}`);
  const press = async (...names) => {
    for (const name of names) await button(page, name).click();
  };
  await installed(page);
  await page.context().setOffline(true);

  await press('New trip');
  await page.getByLabel('Trip name').fill('Algarve');
  await page.getByRole('switch', { name: /^Play for a cup/ }).click();
  await page.getByLabel('First team').fill('Eagles');
  await press(/^Pick the teams/);
  await radio(page.getByRole('radiogroup', { name: 'Ivy' }), 'Neither').click();
  await press('Done', 'Create', 'Add first round', 'Create', 'Confirm all', 'Back');
  await page.reload();
  await expect(cup(page)).toHaveText('All square0EaglesNeeds about 3½ more0BlueNeeds about 3½ more');
  await page.context().setOffline(false);

  const partners = [];
  /** Each foursome's Eagles and Blues play every hole this many over par. */
  async function play(nth, strokes, holes?) {
    const round = await onServer(
      ana,
      ({ name, foursomes }) =>
        name === `Algarve Round ${nth}` &&
        foursomes.every(({ playerRefs }) => playerRefs.every((ref) => ref.confirmed)),
    );
    for (const names of namesIn(round)) {
      expect(names.join(' ')).toMatch(/^((Ana|Dee|Eli|Hal) ){2}((Ben|Cal|Fay|Gus) ?){2}$/);
      if (nth < 3) partners.push(names.slice(0, 2).sort().join(), names.slice(2).sort().join());
    }
    const cards = round.foursomes.flatMap(({ playerRefs }, place) =>
      playerRefs.map(({ playerKey: id }, position) => [
        { id },
        overPar(strokes[place][Math.floor(position / 2)], holes),
      ]),
    );
    await seed.scores(ana, round, cards);
  }
  await play(1, [
    [0, 1],
    [0, 0],
  ]);
  await expect(cup(page)).toHaveText('Eagles in the lead1½EaglesNeeds about 2 more½BlueNeeds about 3 more');

  await press('Watch link');
  const watcher = await phone(undefined, await shown(page, /\/watch\//).innerText());
  await expect(cup(watcher)).toContainText('1½Eagles');
  await press('Close');

  const taps = await countTaps(page);
  await press('Add next round', 'Create', 'Confirm all');
  expect(await taps()).toBe(3);
  await play(2, [
    [1, 0],
    [1, 0],
  ]);
  expect(new Set(partners).size).toBe(8);
  await press('Back');

  await press('Add next round', /% handicap/);
  await radio(page, /^Singles/).click();
  await press('Done', /^You, /, /^Ben, /);
  await expect(shown(page, /not one team against the other/)).toBeVisible();
  await press('Draw the teams', 'Create', 'Confirm all', 'Back');
  await play(
    3,
    [
      [0, 1],
      [0, 0],
    ],
    10,
  );
  const player = await phone(ben, new URL(page.url()).pathname);
  for (const each of [page, player, watcher]) {
    await expect(cup(each)).toHaveText(
      'Eagles in the lead3½EaglesProjected 4½Needs 1 more2½BlueProjected 3½Needs 2 more',
    );
  }
  await expect(button(player, /Edit trip|Add next round/)).toHaveCount(0);

  await play(3, [
    [0, 1],
    [0, 0],
  ]);
  await expect(cup(player)).toHaveText('Eagles won the cup4½Eagles3½Blue');
  const { rows } = await ben.get(`/trips/${page.url().split('/').pop()}/leaderboard`);
  await expect(winners(player)).toContainText(rows[0].name);
  const shared = await withShareSheet(player);
  for (const name of ['Share', 'Share text', 'Share image']) await button(player, name).click();
  await expect
    .poll(() => shared)
    .toMatchObject([
      { text: expect.stringContaining('Eagles won the cup: Eagles 4½, Blue 3½') },
      { files: ['Algarve.png'] },
    ]);
  await tab(page, 'Rounds').click();
  await expect(shown(page, 'Round 2: Eagles 0, Blue 2')).toBeVisible();

  await tab(watcher, 'Rounds').click();
  await button(watcher, /^Algarve Round 3/).click();
  await button(watcher, /^Algarve Trip/).click();
  await expect(shown(watcher, 'Round 3: Eagles 3, Blue 1')).toBeVisible();

  await press('Home', 'New tournament');
  await expect(shown(page, 'Filled in from Saturday League 12')).toBeVisible();
});
