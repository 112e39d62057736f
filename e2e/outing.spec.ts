import { button, expect, guest, installed, PAR, shown, tab, test } from './testing';
import { faultsOf } from './testing/audit';
import { winners } from './testing/results';
import {
  expectHole,
  expectScore,
  expectSynced,
  grossOnServer,
  minus,
  oneFoursome,
  plus,
  scorePath,
} from './testing/scorecard';
import { onServer } from './testing/setup';
import { asPasted, OUTING } from './testing/sheets';

const TELEVISION = { viewport: { width: 1920, height: 1080 }, hasTouch: false, pausable: true };

/** Reads a link from the organiser's "Links and printing". */
async function linkIn(page, row) {
  await button(page, row).tap();
  const url = await page.getByRole('dialog').getByText(/^http/).textContent();
  await button(page, 'Close').tap();
  return url;
}

test('a 72-player shotgun scramble is scored by link, one phone with no signal, while the clubhouse watches', async ({
  seed,
  phone,
}) => {
  test.slow();
  const olga = await seed.user('Olga');
  await seed.course(olga);
  const admin = await phone(olga, '/round/new');
  await button(admin, /^Choose a course/).tap();
  await button(admin, /^Alder Creek/).tap();
  await button(admin, 'Paste list').tap();
  await admin
    .getByLabel('List of players')
    .fill(asPasted(OUTING.slice(0, 73).map((cells) => cells.slice(0, 4))));
  await button(admin, 'Add 72 players').tap();
  await button(admin, /^Stroke play/).tap();
  await admin.getByRole('radio', { name: /^Scramble/ }).tap();
  await button(admin, 'Done').tap();
  await button(admin, /between foursomes/).tap();
  await admin.getByRole('switch', { name: /Shotgun start/ }).tap();
  await button(admin, 'Done').tap();
  await button(admin, 'Create').tap();
  await button(admin, 'Links and printing').tap();

  const board = await phone(undefined, await linkIn(admin, /^Watch link/), TELEVISION);
  await expect(shown(board, 'Not started')).toBeVisible();
  await button(board, 'Stay on this page').click();
  const leader = board.getByRole('listitem').first();
  const round = await onServer(olga, () => true);
  expect(round.foursomes.map(({ startHole }) => startHole)).toEqual(PAR.map((_, nth) => nth + 1));
  const teams = round.foursomes.map(({ playerRefs }) => playerRefs.map(({ name }) => name).join(' & '));
  const scorers = [];
  for (const nth of [1, 2, 3]) {
    const page = await phone(undefined, await linkIn(admin, new RegExp(`^Foursome ${nth} `)));
    await expectHole(page, nth);
    await installed(page);
    scorers.push(page);
  }
  const lost = scorers[2];
  await lost.context().setOffline(true);

  /** The nth team begins with nth + 1 birdies, and then makes pars. */
  async function play(nth, from, to) {
    const page = scorers[nth];
    for (let turn = from; turn < to; turn++) {
      await expectHole(page, ((nth + turn) % 18) + 1);
      if (turn <= nth) await minus(page, teams[nth]).tap();
      await button(page, /^(On to hole|Par for the rest)/).tap();
    }
  }
  await Promise.all([0, 1, 2].map((nth) => play(nth, 0, 9)));
  await expect(leader).toHaveText(new RegExp(`^1${teams[1]}9.*−2$`));
  expect(await faultsOf(board)).toEqual([]);
  await lost.reload();
  await expect(button(lost, '9 pending')).toBeVisible();

  await board.context().setOffline(true);
  await expect(shown(board, /^Reconnecting/)).toBeVisible();
  await Promise.all([0, 1, 2].map((nth) => play(nth, 9, 18)));
  for (const page of scorers) await button(page, 'Finish card').tap();
  const paperCards = round.foursomes.slice(3).map(({ playerRefs }) => [{ id: playerRefs[0].playerKey }, PAR]);
  await seed.scores(olga, round, paperCards);
  await board.context().setOffline(false);
  await expect(leader).toHaveText(`1${teams[1]}1870−2`);

  await lost.context().setOffline(false);
  await expect(shown(board, 'Final')).toBeVisible();
  await expect(leader).toHaveText(`${teams[2]}6969−3`);
  await button(board, 'Turn the pages').click();
  await board.clock.runFor(10_000);
  await expect(shown(board, 'Page 2 of 2')).toBeVisible();
  await button(lost, 'See the recap').tap();
  await expect(winners(lost)).toHaveText(teams[2]);

  await admin.evaluate(() => void (window.print = () => undefined));
  await button(admin, 'Print results').tap();
  await expect(admin.locator('#printout tbody tr').first()).toHaveText(`1${teams[2]} 6969−3`);
});

test('a link’s scores outlast its withdrawal, beside an account in the same browser', async ({
  seed,
  phone,
}) => {
  const { ana, cal, round } = await oneFoursome(seed);
  const admin = await phone(ana, `/round/${round.id}/links`);
  const url = await linkIn(admin, /^Foursome 1/);
  const eve = await seed.user('Eve');
  const solo = await seed.round(eve, [[eve, guest('Flo')]], { group: null });
  const own = await phone(eve, scorePath(solo));
  const browser = own.context();
  const sent = [];
  browser.on('request', (request) => sent.push(request.url().split('#')[0], request.headers().referer));
  const linked = await browser.newPage();
  await linked.goto(url);
  await plus(linked, 'Cal').tap();
  await expect.poll(() => grossOnServer(ana, round)).toMatchObject({ Cal: 5 });
  await seed.scores(ana, round, [[cal, [7]]]);
  await expect(shown(linked, "Ana changed Cal's 1st from 5 to 7")).toBeVisible();

  await button(admin, 'Withdraw all links').tap();
  await button(admin, 'Withdraw').tap();
  await expect(shown(linked, /^This link no longer works/)).toBeVisible();
  await minus(linked, 'Dee').tap();
  await tab(linked, 'Card').tap();
  expect(linked.url()).toBe(url);
  await linked.reload();
  await expectScore(linked, 'Dee', 3);
  await plus(own, 'Flo').tap();
  await expect.poll(() => grossOnServer(eve, solo)).toMatchObject({ Flo: 5 });

  await linked.goto(await linkIn(admin, /^Foursome 1/));
  await expectSynced(linked);
  expect(await grossOnServer(ana, round)).toMatchObject({ Cal: 7, Dee: 3 });
  expect(sent.join()).not.toContain(url.split('#')[1]);
  await button(linked, 'Home').tap();
  await button(linked, 'Go to my own rounds').tap();
  await button(linked, /Your scoring link/).tap();
  await expectScore(linked, 'Dee', 3);

  await admin.goto(scorePath(round));
  await button(admin, 'Who entered what').tap();
  await expect(shown(admin, "Foursome 1's link entered 3")).toBeVisible();
});
