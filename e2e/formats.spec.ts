import { button, expect, installed, shown, test } from './testing';
import { winners } from './testing/results';
import { expectHole, minus, plus } from './testing/scorecard';
import { onServer } from './testing/setup';

// Everyone makes par, but Ben birdies the 1st and 2nd and drops three on the 3rd. Cal has a stroke on the 5th.
const BEN_TO_PAR = [-1, -1, 3, 0, 0, 0, 0, 0, 0];
const PLAYERS = ['Ana', 'Ben', 'Cal 2', 'Dee'];

const games = [
  { game: 'Stroke play', names: 'Cal', score: 'Winner · Net 35' },
  { game: 'Wolf', names: 'Ben', score: 'Winner · 5 points' },
  { game: 'Best Net Ball', names: 'Ana & Ben', score: 'Winners · Best net −2' },
  { game: 'Best Ball', names: 'Ana & Ben', score: 'Winners · 1 UP' },
  { game: 'Niners', size: 3, names: 'Ben and Cal', score: 'Joint winners · 28 points' },
  { game: 'Sixes', size: 3, names: 'Ben and Cal', score: 'Joint winners · 19 points' },
  { game: 'Skins', names: 'Cal', score: 'Winner · 3 skins', note: '4 skins unwon' },
  { game: 'House rules', names: 'Ben', score: 'Winner · 12½ points' },
];

async function create(page, game, size) {
  await button(page, 'New tournament').click();
  await button(page, /^Choose a course/).click();
  await button(page, /^Alder Creek/).click();
  await button(page, 'Paste list').click();
  await page.getByLabel('List of players').fill(PLAYERS.slice(0, size).join('\n'));
  await button(page, `Add ${size} players`).click();
  await button(page, /^Stroke play/).click();
  await page.getByRole('radio', { name: new RegExp(`^${game}`) }).click();
  if (game === 'House rules') {
    await page.getByLabel('Points for a hole won').fill('2');
    await page.getByLabel('Points for a net birdie').fill('3');
  }
  await button(page, 'Done').click();
  await button(page, 'Create').click();
  await button(page, 'Confirm all').click();
}

for (const { game, size = 4, names, score, note = 'Low gross' } of games) {
  test(`${game} is created, played offline and finished to its recap`, async ({ seed, phone }) => {
    const ana = await seed.user('Ana');
    await seed.course(ana, { holes: 9 });
    const page = await phone(ana);
    await create(page, game, size);
    await installed(page);
    await page.context().setOffline(true);

    await button(page, 'Score').click();
    for (const [i, toPar] of BEN_TO_PAR.entries()) {
      await expectHole(page, i + 1);
      if (game === 'Wolf') await page.getByRole('radio', { name: 'Lone Wolf' }).click();
      for (let tap = 0; tap < Math.abs(toPar); tap++) await (toPar > 0 ? plus : minus)(page, 'Ben').click();
      await button(page, 'Par for the rest').click();
    }
    await button(page, 'Finish card').click();
    await expect(winners(page)).toHaveText(names);
    await expect(shown(page, score)).toBeVisible();
    await expect(shown(page, note)).toBeVisible();

    await page.context().setOffline(false);
    const { result, foursomes } = await onServer(ana, ({ state }) => state === 'completed');
    const won = foursomes[0].playerRefs.filter(({ playerKey }) => result.winners.includes(playerKey));
    expect(won.map(({ name }) => name)).toEqual(names.split(/ & | and /));
  });
}
