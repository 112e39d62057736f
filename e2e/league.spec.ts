import { readFileSync } from 'node:fs';
import { button, expect, installed, PAR, shown, STROKE_INDEX, tab, test } from './testing';
import { countTaps, onServer } from './testing/setup';
import { asPasted } from './testing/sheets';

// Nothing below comes from the app's rules. Each nine is rated 36.0/113, so a differential is twice the strokes over par.
// Hal drops all seven of his first week on one hole, which is capped at five. Week 5 is rained off, and Sam, off 20.0,
// plays week 6 for Ben.
// prettier-ignore
const SHEET = {
  //   Over par in weeks 1, 2, 3, 4, 6    Index for weeks 4, 6, 7     Points of weeks 1, 2, 3
  Ana: { over: [9, 5, 12, 7, 6],      index: [14, 14, 13.5],   points: [4, 7, 3] },
  Ben: { over: [4, 6, 3, 5, 8],       index: [7, 8, 8],        points: [7, 6, 7] },
  Cal: { over: [14, 11, 13, 9, 12],   index: [24, 22, 22.5],   points: [2, 3, 2] },
  Dee: { over: [7, 7, 8, 11, 4],      index: [14, 14.7, 13],   points: [5.5, 5, 5] },
  Eli: { over: [2, 3, 1, 1, 4],       index: [3, 2.7, 3.5],    points: [8, 8, 8] },
  Fay: { over: [10, 12, 10, 8, 13],   index: [20, 18.7, 20],   points: [3, 2, 4] },
  Gus: { over: [16, 15, 18, 14, 17],  index: [31, 30, 31],     points: [1, 1, 1] },
  Hal: { over: [7, 9, 6, 8, 7],       index: [11, 12.7, 13],   points: [5.5, 4, 6] },
};
const NAMES = Object.keys(SHEET);

const dayOf = (week) => new Date(Date.UTC(2025, 4, 6 + 7 * week, 12));
const ofNine = (row, nine) => (nine === 'back' ? row.slice(9) : row.slice(0, 9));
const total = (numbers) => numbers.reduce((a, b) => a + b);
const byName = (valueOf) => Object.fromEntries(NAMES.map((name) => [name, valueOf(name)]));
const regular = ({ name }) => (name === 'Sam' ? 'Ben' : name);
const refsOf = (round) => round.foursomes.flatMap(({ playerRefs }) => playerRefs);
const indexesIn = (round) => Object.fromEntries(refsOf(round).map((ref) => [ref.name, ref.indexUsed]));
const matchesIn = (round) =>
  round.foursomes.flatMap(({ playerRefs: [a, b, c, d] }) => [
    [a, c],
    [b, d],
  ]);

/** Deals strokes over a nine, hardest hole first. */
function dealt(count, nine) {
  const hardestFirst = ofNine(STROKE_INDEX, nine).sort((a, b) => a - b);
  return ofNine(STROKE_INDEX, nine).map((index) => Math.ceil((count - hardestFirst.indexOf(index)) / 9));
}

function cardOf(name, nth, nine) {
  const over = name === 'Hal' && nth === 0 ? [7] : dealt(SHEET[name].over[nth], nine);
  return ofNine(PAR, nine).map((par, hole) => par + (over[hole] ?? 0));
}

/** Each regular's season points from a week of singles, whoever was drawn against whom. */
function pointsFrom(round, nth) {
  const outcomes = {};
  for (const match of matchesIn(round)) {
    const handicaps = match.map(({ indexUsed }) => Math.round(indexUsed / 2));
    const [home, away] = match.map((ref, side) => {
      const strokes = dealt(handicaps[side] - Math.min(...handicaps), round.nine);
      return cardOf(regular(ref), nth, round.nine).map((gross, hole) => gross - strokes[hole]);
    });
    const outcome = Math.sign(total(home.map((net, hole) => Math.sign(away[hole] - net))));
    [outcomes[regular(match[0])], outcomes[regular(match[1])]] = [outcome, -outcome];
  }
  return byName(
    (name) => 0.5 + total(NAMES.map((other) => (Math.sign(outcomes[name] - outcomes[other]) + 1) / 2)),
  );
}

test('a league imports three weeks, plays three more, and makes week seven in three taps', async ({
  seed,
  phone,
}) => {
  test.slow();
  const [ana, ben] = [await seed.user('Ana'), await seed.user('Ben')];
  const group = await seed.group(ana, [ben], 'Tuesday League');
  await seed.course(ana);
  const page = await phone(ana, `/group/${group.id}`, { pausable: true });
  const press = async (...names) => {
    for (const name of names) await button(page, name).tap();
  };
  const week = (number, state = 'upcoming') =>
    onServer(ana, (round) => round.name === `Week ${number}` && round.state === state);
  async function setUp(number) {
    await page.clock.setSystemTime(dayOf(number - 0.3));
    await page.goto('/');
  }
  function play(round, nth, holes = 9) {
    const before = round.nine === 'back' ? Array(9).fill(0) : [];
    const cards = refsOf(round).map((ref) => [
      { id: ref.playerKey },
      [...before, ...cardOf(regular(ref), nth, round.nine).slice(0, holes)],
    ]);
    return seed.scores(ana, round, cards);
  }
  const sawResult = (number) => expect(page.getByText(/^Completed/).first(), `week ${number}`).toBeVisible();

  for (const [nth, nine] of ['front', 'back', 'front'].entries()) {
    await page.goto(`/group/${group.id}/past-scores`);
    const holes = ofNine([...PAR.keys()], nine).map((hole) => hole + 1);
    const rows = NAMES.map((name) => [name, ...cardOf(name, nth, nine)]);
    await page.getByRole('textbox').fill(
      asPasted([
        [`Week ${nth + 1}`],
        [
          dayOf(nth + 1)
            .toISOString()
            .slice(0, 10),
        ],
        ['Player', ...holes],
        ...rows,
      ]),
    );
    if (nth === 0) {
      await press(/Choose a course/);
      await page.getByRole('searchbox').fill('alder');
      await press(/Alder Creek/);
    }
    await press('Save 8 cards');
    await week(nth + 1, 'completed');
  }

  await setUp(4);
  await press('New tournament', /% handicap/);
  await page.getByRole('radio', { name: /^Singles/ }).tap();
  await press('Done', 'Rotate');
  await page.getByRole('radio', { name: /^New opponents/ }).tap();
  await press('Create');
  await press('Keep our own handicaps');
  await press('Use the new indexes');
  const fourth = await onServer(
    ana,
    (round) => round.name === 'Week 4' && refsOf(round).every((ref) => ref.confirmed),
  );
  expect([fourth.nine, indexesIn(fourth)]).toEqual(['back', byName((name) => SHEET[name].index[0])]);
  await play(fourth, 3);
  await sawResult(4);

  await setUp(5);
  await press('New tournament', 'Create', 'Confirm all', 'Start round');
  await play(await week(5, 'live'), 0, 3);
  await press(/^More options/, 'Void round', 'Void');
  await onServer(ana, (round) => round.void);

  await setUp(6);
  await press('New tournament', 'Create');
  expect(indexesIn(await week(6))).toEqual(byName((name) => SHEET[name].index[1]));
  const bens = await phone(ben, '/', { pausable: true });
  await installed(bens);
  await bens.clock.setSystemTime(dayOf(5.8));
  await bens.context().setOffline(true);
  await bens.reload();
  await bens.getByRole('radio', { name: 'Out' }).tap();
  await expect(button(bens, 'Open round')).toBeVisible();
  await bens.context().setOffline(false);
  await expect(button(page, /^Who is in/)).toContainText('0 in · 1 out · 7 to answer');
  await press('Find a substitute');
  await press('Name a substitute for Ben');
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam');
  await page.getByLabel('Handicap index').fill('20');
  await press('Save substitute', 'Back', 'Confirm all', 'Start round');
  const sixth = await week(6, 'live');
  expect([sixth.nine, indexesIn(sixth).Sam]).toEqual(['front', 20]);
  await play(sixth, 4);
  await sawResult(6);

  await installed(page);
  await page.context().setOffline(true);
  await setUp(7);
  const taps = await countTaps(page);
  await press('New tournament', 'Create', 'Confirm all');
  await expect(shown(page, 'Every handicap is confirmed.')).toBeVisible();
  expect(await taps()).toBe(3);
  await expect(button(page, /^Dee: index 13\.0/)).toContainText('down from 14.7');
  await press(/^Hal: index 13\.0/);
  await expect(button(page, /^Week 1/)).toContainText('43 for 9, capped at 41 · Counts');
  await page.context().setOffline(false);
  const seventh = await week(7);
  expect([seventh.nine, indexesIn(seventh)]).toEqual(['back', byName((name) => SHEET[name].index[2])]);
  expect(refsOf(seventh).filter((ref) => ref.out || ref.substitute)).toEqual([]);
  const met = [fourth, sixth, seventh].flatMap(matchesIn).map((match) => match.map(regular).sort().join());
  expect(new Set(met).size).toBe(12);

  await page.goto(`/group/${group.id}`);
  await expect(tab(page, 'Season')).toHaveAttribute('aria-selected', 'true');
  await press('Scoring');
  await page.getByLabel('Best rounds that count').fill('4');
  await press('Save');
  const singles = [pointsFrom(fourth, 3), pointsFrom(sixth, 4)];
  const weeks = byName((name) => [...SHEET[name].points, ...singles.map((points) => points[name])]);
  const totals = byName((name) => total(weeks[name]) - Math.min(...weeks[name]));
  const written = (points) => String(points).replace('.5', '½');
  for (const name of NAMES) {
    const row = button(
      page,
      new RegExp(`${name.replace('Ana', 'You')}, ${written(totals[name])} points, 5 rounds`),
    );
    await expect(row).toContainText(`(${written(Math.min(...weeks[name]))})`);
  }
  const download = page.waitForEvent('download');
  await press('Share the season', 'Save as CSV');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(`Ben,${totals.Ben},5,${weeks.Ben},`);
  const served = async () =>
    (await ana.get(`/groups/${group.id}/season?year=2025`)).rows.map((row) => [row.name, row.points]);
  await expect.poll(async () => Object.fromEntries(await served())).toEqual(totals);
  await bens.goto('/player/stats');
  await expect(
    bens.getByRole('img', { name: new RegExp(`^Season trajectory.*: ${written(totals.Ben)}$`) }),
  ).toBeVisible();
});
