import { randomUUID } from 'node:crypto';
import { roundAfter, submitEdit } from './edit';
import { keysIn } from './foursomes';
import { handicapChangesText, handicapSides, parseStrokes } from './handicaps';
import { detailsOf, evenedUp, foursomesFor } from './plan';
import { standingMoves } from './standingMoves';
import { teeSheetText } from './teeSheet';
import { club, namesIn } from './testing/club';
import { isUneven, leftOutWithScores, offScratch, withPlayersBack } from './warnings';

jest.mock('@/services/device/clock', () => ({ uses24HourClock: () => false }));

function less(plan, ...keys) {
  const { foursomes } = plan.draft;
  return {
    foursomes: foursomesFor(
      plan,
      foursomes,
      keysIn(foursomes).filter((key) => !keys.includes(key)),
    ),
  };
}

test('taking a player out moves nobody, and evening up is offered', async () => {
  const { next, keys, drawn } = await club();
  const plan = next(less(next({ foursomes: drawn('Ana Ben Cal', 'Dee Eli Fay', 'Gus Hal Ivy') }), keys.Eli));
  expect(namesIn(plan)).toEqual(['Ana Ben Cal', 'Dee Fay', 'Gus Hal Ivy']);
  const evened = next({ foursomes: evenedUp(plan) });
  expect(namesIn(evened)).toEqual(['Ana Ben Cal Dee', 'Gus Hal Ivy Fay']);
  expect([plan, evened].map(isUneven)).toEqual([true, false]);
});

test('no minutes between foursomes is a shotgun only when holes are assigned', async () => {
  const { next, create, editing } = await club();
  expect(editing(create({ teeIntervalMinutes: 0 }))).toMatchObject({
    draft: { shotgun: false },
    startHoles: [1, 1, 1],
  });
  expect(next({ shotgun: true, nine: 'back' }).startHoles).toEqual([10, 11, 12]);
});

test('players with no handicap are named while others get strokes', async () => {
  const { next, keys } = await club();
  const players = { [keys.Ben]: { indexUsed: null }, [keys.Cal]: { indexUsed: null, courseHandicap: 0 } };
  expect(offScratch(next({ players })).map(({ name }) => name)).toEqual(['Ben']);
  expect(offScratch(next({ players, allowancePct: 0 }))).toEqual([]);
});

test('a player whose first score arrives after they were taken out can be put back', async () => {
  const { store, create, editing, score, keys } = await club();
  const round = create();
  const changes = less(editing(round), keys.Ben);
  score(round, 'Ben', 1, 5);
  const plan = editing(round, changes);
  expect(roundAfter(store.view, round, detailsOf(plan, randomUUID)).message).toMatch(/^Ben has scores/);
  expect(leftOutWithScores(plan)).toMatchObject([{ name: 'Ben' }]);
  expect(namesIn(editing(round, withPlayersBack(plan, round)))).toEqual(namesIn(editing(round)));
});

test('a corrected course changes no handicap until its new card is taken', async () => {
  const { store, create, editing, venue, drawn } = await club();
  const { id } = create({ foursomes: drawn('Ana Ben') });
  const course = store.view.courses[venue.courseId];
  store.submit('editCourse', course.id, {
    ...course,
    tees: course.tees.map((tee) => ({ ...tee, rating: 74 })),
  });
  const saved = (changes) => {
    const before = store.view.rounds[id];
    submitEdit(store, before, { ...detailsOf(editing(before), randomUUID), ...changes });
    return handicapChangesText(before, store.view.rounds[id]);
  };
  expect(saved({ name: 'May Medal' })).toBe('No playing handicap would change.');
  expect(saved({ refreshCard: true })).toBe('Playing handicaps would change: Ana 12 → 14 and Ben 1 → 3.');
});

test.each([
  ['live', 17],
  ['completed', 18],
])('a correction of a %s round shows who would move, and saves nothing', async (state, holes) => {
  const { store, create, editing, score, drawn } = await club();
  const { id } = create({ foursomes: drawn('Ana Ben') });
  for (let hole = 1; hole <= holes; hole++) {
    score({ id }, 'Ana', hole, hole <= 6 ? 5 : 4);
    score({ id }, 'Ben', hole, 4);
  }
  if (state === 'completed') store.submit('endRound', id, {});
  const round = store.view.rounds[id];
  const moves = (changes) =>
    standingMoves(
      round,
      roundAfter(store.view, round, detailsOf(editing(round, changes), randomUUID)),
      store.view.entries[id],
    );

  expect(moves({ name: 'May Medal' })).toEqual([]);
  expect(moves({ allowancePct: 0 })[0].moves).toMatchObject([
    { name: 'Ben', places: ['2nd', '1st'], standings: ['Net −1', 'Net E'] },
    { name: 'Ana', places: ['1st', '2nd'], standings: ['Net −6', 'Net +6'] },
  ]);
  expect(store.view.rounds[id]).toMatchObject({ state, allowancePct: 100 });
});

test.each([
  ['7', { strokes: 7 }],
  [' +2 ', { strokes: -2 }],
  ['6,5', { strokes: 6.5 }],
  ['', { strokes: null }],
  ['-2', { problem: expect.stringContaining('+2 for a plus') }],
  ['1e1', { problem: expect.stringContaining('such as 7') }],
  ['81', { problem: expect.stringContaining('+20 to 80') }],
])('%j is read as strokes', (text, read) => expect(parseStrokes(text)).toEqual(read));

test('the round’s page shows tees, strokes, who is out, matches and team handicaps', async () => {
  const { store, create, drawn, keys, red } = await club();
  const shown = (round) =>
    handicapSides(round, 0).flatMap(({ heading, lines }) => [
      ...(heading ? [heading] : []),
      ...lines.map(({ player, from, figure, note }) => `${player.name}: ${from} → ${figure} ${note}`.trim()),
    ]);
  const field = {
    foursomes: drawn('Ana Ben Cal Lou'),
    players: { [keys.Lou]: { teeId: red }, [keys.Ben]: { courseHandicap: 20 } },
  };
  expect(shown(create({ ...field, format: 'singles' }))).toEqual([
    'Ana: Index 12.4 → 12 → 12 Gets 10 strokes',
    'against',
    'Cal: Index 2.0 → 2 → 2 Gets no strokes',
    'Second match',
    'Ben: 20 strokes → 20 Gets 13 strokes',
    'against',
    'Lou: Index 11.0 → 7 → 7 Red tees · Gets no strokes',
  ]);
  const { id } = create({ ...field, format: 'scramble' });
  store.submit('markOut', id, { playerKey: keys.Cal, out: true });
  expect(shown(store.view.rounds[id]).slice(0, 4)).toEqual([
    'Team handicap 7',
    'Ana: Index 12.4 → 12',
    'Ben: 20 strokes → 20',
    'Cal: Index 2.0 → 2 Out',
  ]);
});

test('the tee sheet gives the draw as text', async () => {
  const { create, drawn, keys, red } = await club();
  const round = create({
    teeTime: new Date(2020, 4, 5, 17, 30).toISOString(),
    nine: 'back',
    format: 'singles',
    sideGames: [{ id: 'skins', format: 'skins', allowancePct: 0 }],
    foursomes: drawn('Ana Ben Cal Dee', 'Eli Fay'),
    players: { [keys.Dee]: { teeId: red } },
  });
  expect(teeSheetText(round).split('\n')).toEqual([
    'League 1',
    'Tue 5 May 2020, 5:30 pm',
    'Otter Bay · White · Back 9',
    'Singles · Gross Skins',
    '',
    '5:30 pm – Ana v Cal, Ben v Dee (Red tees)',
    '5:40 pm – Eli v Fay',
  ]);
});
