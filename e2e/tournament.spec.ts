import { button, expect, PASSWORD, shown, tab, test } from './testing';
import { expectLines, winners } from './testing/results';
import { expectHole, expectSynced, minus, plus } from './testing/scorecard';
import { foursome, tile } from './testing/setup';

const ana = { name: 'Ana', email: 'ana@example.com', index: '4' };
const ben = { name: 'Ben', email: 'ben@example.com', index: '12' };

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function register(page, { name, email, index }) {
  await field(page, 'Your name').fill(name);
  await field(page, 'E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await field(page, 'Handicap index').fill(index);
  await button(page, 'Create account').click();
}

async function parsOn(page, from, to) {
  for (let hole = from; hole <= to; hole++) {
    await expectHole(page, hole);
    await button(page, 'Par for the rest').click();
  }
}

test('a tournament runs from registering to its winner on two phones, and outlives a restart', async ({
  phone,
  server,
}) => {
  const organiser = await phone();
  await button(organiser, 'New here? Create an account').click();
  await register(organiser, ana);
  await button(organiser, 'Create a group').click();
  await field(organiser, 'Group name').fill('Saturday League');
  await button(organiser, 'Create').click();
  await button(organiser, 'Invite').click();
  const link = await shown(organiser, /\/join\//).textContent();

  const player = await phone(undefined, link);
  await register(player, ben);
  await expect(player.getByRole('heading', { name: 'Saturday League', level: 1 })).toBeVisible();

  await test.step('the organiser adds a course and draws two foursomes', async () => {
    await button(organiser, 'Back').click();
    await expect(shown(organiser, '2 players')).toBeVisible();
    await button(organiser, 'New tournament').click();
    await button(organiser, /^Choose a course/).click();
    await button(organiser, 'Add course').click();
    await field(organiser, 'Course name').fill('Heron Park');
    await field(organiser, 'Town').fill('Eastwick');
    await field(organiser, 'Paste the card').fill('Par 4 4 3 5 4 4 3 5 4\nStroke index 4 2 9 6 1 5 8 7 3');
    await field(organiser, 'Rating').fill('36');
    await field(organiser, 'Slope').fill('113');
    await button(organiser, 'Save course').click();
    await button(organiser, 'Paste list').click();
    await field(organiser, 'List of players').fill('Cal\nDee 2\nEli 6\nFay 8');
    await button(organiser, 'Add 4 players').click();
    await expect(tile(foursome(organiser, 2), 'Ben')).toBeVisible();
    await button(organiser, 'Create').click();
  });

  await button(player, 'Home').click();
  await button(player, 'Confirm my index: 12.0').click();
  await button(organiser, 'Confirm all').click();

  await test.step('each scores a foursome and sees the other on the leaderboard', async () => {
    await button(organiser, 'Score').click();
    await minus(organiser, 'Ana').click();
    await parsOn(organiser, 1, 3);
    await expectSynced(organiser);
    await tab(organiser, 'Leaderboard').click();
    await expect(button(organiser, 'Ben, no score yet')).toBeVisible();

    await button(player, /^Saturday League 1/).click();
    await plus(player, 'Ben').click();
    await parsOn(player, 1, 9);
    await button(player, 'Finish card').click();
    await expect(button(player, /Ana, handicap 2, Thru 3, Gross 10, Net −2$/)).toBeVisible();
    await expect(button(organiser, '1, Ben, handicap 6, Thru 9, Gross 37, Net −5')).toBeVisible();

    await button(organiser, 'Score hole 4').click();
    await parsOn(organiser, 4, 9);
    await button(organiser, 'Finish card').click();
  });
  await expect(winners(organiser)).toHaveText('Ben');
  await button(player, 'See the recap').click();
  await expect(winners(player)).toHaveText('Ben');

  await server.restart();
  const newPhone = await phone(ben);
  await button(newPhone, /^Saturday League 1/).click();
  await expectLines(newPhone, [
    '1, You, handicap 6, Gross 37, Net 31, To par −5, winner',
    '2, Fay, handicap 4, Gross 36, Net 32, To par −4',
    /^T3, (Ana|Eli), .* Net 33/,
    /^T3, (Ana|Eli), .* Net 33/,
    '5, Dee, handicap 1, Gross 36, Net 35, To par −1',
    '6, Cal, handicap 0, Gross 36, Net 36, To par E',
  ]);
});
