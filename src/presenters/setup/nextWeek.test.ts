import { randomUUID } from 'node:crypto';
import { settingsIn } from '@/contract/schemas/round';
import { packHistory, unpackHistory } from '@/services/storage/history';
import { upgradeRecords } from '@/services/storage/upgradeRecords';
import { suggestedAwards } from './awards';
import { detailsOf } from './plan';
import { withComingDate } from './suggestion';
import { club, JANUARY, PAR, saturday } from './testing/club';

const closest = { id: randomUUID(), name: 'Closest to the pin', points: 1, holders: 'one', holes: [3, 12] };

test('a repeat week carries over every setting, and each player’s tees and strokes', async () => {
  const { create, keys, red } = await club();
  const last = create({
    teeTime: saturday(-1),
    nine: 'back',
    format: 'stableford',
    options: { ties: 'countback' },
    stake: { cents: 500, places: [70, 30] },
    sideGames: [{ id: 'skins', format: 'skins', allowancePct: 0 }],
    awards: [closest],
    players: { [keys.Dee]: { teeId: red }, [keys.Ben]: { courseHandicap: 7 } },
  });
  const next = create();
  expect(settingsIn(next)).toEqual({ ...settingsIn(last), name: 'League 2', teeTime: saturday(0) });
  expect(next.foursomes[0]).toMatchObject({
    startHole: 10,
    playerRefs: [{}, { courseHandicap: 7 }, {}, { teeId: red }],
  });
});

test('strokes given for nine holes are doubled for eighteen', async () => {
  const { create, next, keys } = await club();
  create({ teeTime: saturday(-1), nine: 'front', players: { [keys.Ben]: { courseHandicap: 7 } } });
  expect(['back', null].map((nine) => next({ nine }).roster.get(keys.Ben).courseHandicap)).toEqual([7, 14]);
});

test.each([
  [['front', 'back'], 'front', 1],
  [['back', 'front'], 'back', 10],
  [['front', 'front'], 'front', 1],
  [['front', 'back', null], null, 1],
])('after %j comes %j, from hole %i', async (nines, nine, hole) => {
  const { create, next } = await club();
  nines.forEach((each, nth) => create({ teeTime: saturday(nth - nines.length), nine: each }));
  expect(next()).toMatchObject({ draft: { nine }, startHoles: [hole, hole, hole] });
});

test('a start that moved on the course is for that day, and one in the draw carries on', async () => {
  const { store, create, next, editing, score, drawn } = await club();
  const foursomes = drawn('Ana Ben', 'Cal Dee', 'Eli Fay', 'Gus Hal');
  foursomes[2].startHole = 10;
  const round = create({ teeTime: saturday(-1), foursomes });
  const setStart = (nth, startHole, guessed) =>
    store.submit('setStartHole', round.id, { foursomeId: round.foursomes[nth].id, startHole, guessed });
  setStart(0, 10, true);
  score(round, 'Ana', 10, 4);
  for (const hole of [10, 12]) for (const nth of [1, 2, 3]) setStart(nth, hole);
  expect(editing(round).startHoles).toEqual([10, 12, 12, 12]);
  expect(next().startHoles).toEqual([1, 1, 10, 1]);

  const edit = detailsOf(editing(round), randomUUID);
  edit.foursomes[3].startHole = 5;
  store.submit('editRound', round.id, edit);
  store.submit('endRound', round.id, {});
  expect(next().startHoles).toEqual([1, 1, 10, 5]);
  const ended = store.view.rounds[round.id];
  expect(unpackHistory(packHistory([ended]))[0].foursomes).toEqual(ended.foursomes);
});

test('one foursome that went off the 10th makes no shotgun of the next round', async () => {
  const { store, create, next } = await club();
  const { id, foursomes } = create({ teeTime: saturday(-1), teeIntervalMinutes: 0 });
  store.submit('setStartHole', id, { foursomeId: foursomes[1].id, startHole: 10 });
  expect(next()).toMatchObject({ draft: { shotgun: false }, startHoles: [1, 1, 1] });
});

test('usual tees outlast a course without them, and are forgotten once the player leaves them', async () => {
  const { create, next, course, keys, red, venue } = await club();
  create({ teeTime: saturday(-3), players: { [keys.Dee]: { teeId: red } } });
  create({ teeTime: saturday(-2), ...course(['Blue']).venue });
  const away = course();
  expect(next(away.venue).roster.get(keys.Dee).teeId).toBe(away.red);
  create({ teeTime: saturday(-1), ...venue, players: { [keys.Dee]: { teeId: null } } });
  expect(next().roster.get(keys.Dee).teeId).toBeNull();
});

test('in January, a round booked for April sets neither the date nor the game', async () => {
  const { create, next } = await club();
  create({ teeTime: saturday(-1), format: 'skins' });
  create({ teeTime: new Date(2027, 3, 16, 13).toISOString(), name: 'Spring Cup', format: 'scramble' });
  expect(next().draft).toMatchObject({ name: 'League 2', teeTime: saturday(0), format: 'skins' });
});

test.each([
  [saturday(-5), saturday(0)],
  [saturday(3), saturday(3)],
  [new Date(2027, 0, 6, 8).toISOString(), new Date(2027, 0, 6, 8).toISOString()],
])('a draft for %s reopens on %s', (teeTime, expected) => {
  expect(withComingDate({ teeTime }, JANUARY).teeTime).toBe(expected);
});

test('a draft stored by release 1.0 opens whole', async () => {
  const { create, next, keys } = await club();
  create({ teeTime: saturday(-1), format: 'house', houseRules: { holeWinPts: 3, birdiePts: 1 } });
  const changes = {
    name: 'Cup',
    interval: '0',
    allowance: '85 %',
    birdiePts: '5',
    indexes: { [keys.Ben]: 16.5 },
  };
  let stored = JSON.stringify([{ roundId: 'r', groupId: 'g', makesGroup: false, changes }]);
  const disk = {
    keys: async () => ['user/ana/note/drafts'],
    get: async () => stored,
    set: async (_, text) => void (stored = text),
  };
  await upgradeRecords(disk);
  await upgradeRecords(disk);

  const plan = next(JSON.parse(stored)[0].changes);
  expect(plan.draft).toMatchObject({
    name: 'Cup',
    allowancePct: 85,
    houseRules: { holeWinPts: 3, birdiePts: 5 },
  });
  expect(plan.startHoles).toEqual([1, 2, 3]);
  expect(plan.roster.get(keys.Ben).indexUsed).toBe(16.5);
});

describe('awards', () => {
  test('for the par 3s follow them to another course', async () => {
    const { create, next, course } = await club();
    create({
      teeTime: saturday(-1),
      awards: [closest, { ...closest, id: randomUUID(), name: 'Sandy', holes: [] }],
    });
    const { venue } = course(['White'], [...PAR].reverse());
    expect(next(venue).draft.awards.map(({ holes }) => holes)).toEqual([[7, 16], []]);
  });

  test('that the group once had are suggested first', async () => {
    const { create, next } = await club();
    create({ teeTime: saturday(-2), awards: [{ ...closest, name: 'Barkie' }] });
    create({ teeTime: saturday(-1), awards: [] });
    expect(suggestedAwards([closest], next().group.awards, PAR).slice(0, 2)).toMatchObject([
      { name: 'Barkie' },
      { name: 'Longest drive', holes: [5, 14] },
    ]);
  });
});
