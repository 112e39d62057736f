import { randomUUID } from 'node:crypto';
import { courseBody, guest, holes, iso, league, NOW, score, serverForTests } from '../testing/fixtures';

const server = serverForTests();
let club;
beforeAll(async () => (club = await league(server)));

const PICKED_UP = 'x';
const pars = (changes = {}) => holes().map((hole) => changes[hole] ?? 4);
const times = (count, strokes) => Array(count).fill(strokes);
const off = (handicaps) =>
  Object.fromEntries(Object.entries(handicaps).map(([name, courseHandicap]) => [name, { courseHandicap }]));

/** Plays a round through the routes. Foursomes have a letter for each player, and cards a 0 for a hole not played. */
async function play(
  format,
  foursomes,
  cards,
  { players = {}, startHole, alone = [], out = '', end, ...settings } = {},
) {
  const { ana, createRound } = club;
  const names = [...foursomes.join('')];
  const refs = Object.fromEntries(names.map((name) => [name, { ...guest(name), ...players[name] }]));
  const draw = foursomes.map((letters, nth) => ({
    id: randomUUID(),
    startHole: startHole?.[nth] ?? startHole,
    playerRefs: [...letters].map((name) => refs[name]),
  }));
  const round = await createRound([], { format, foursomes: draw, confirm: false, ...settings });
  const scores = Object.entries(cards).flatMap(([name, card]) =>
    card.flatMap((strokes, nth) => {
      if (strokes === PICKED_UP) return { ...score(refs[name], nth + 1, undefined), pickedUp: true };
      return strokes ? score(refs[name], nth + 1, strokes) : [];
    }),
  );
  const pick = { foursomeId: draw[0].id, partnerKey: null, updatedAt: iso(NOW) };
  for (const name of out) await ana.send(`${round.url}/out`, { playerKey: refs[name].playerKey, out: true });
  await round.enter(ana, scores, { wolfPicks: alone.map((hole) => ({ ...pick, id: randomUUID(), hole })) });
  if (end) await ana.send(`${round.url}/start`).then(() => ana.send(`${round.url}/end`));
  const board = await round.board();
  const column = (field) => [field, names.map((name) => board.rows.find((row) => row.name === name)[field])];
  return { ...board, ...Object.fromEntries(Object.keys(board.rows[0]).map(column)) };
}

async function venue(changes, holeCount = 18) {
  const { id, tees } = await club.ana.send('/courses', courseBody(changes, holeCount));
  return { courseId: id, teeId: tees[0].id };
}

test.each([
  [10, 130, 72, 18, 85, 10],
  [10, 130, 72, 18, 90, 11],
  [11.8, 122, 68.3, 18, 100, 9],
  [-2.2, 113, 72, 18, 100, -2],
  [-2.5, 113, 72, 18, 100, -2],
  [45, 113, 72, 18, 70, 32],
  [null, 140, 75, 18, 100, 0],
  [8.7, 121, 35.3, 9, 100, 4],
])(
  'index %p on %d/%d over %d holes at %d%% plays off %d',
  async (indexUsed, slope, rating, count, allowancePct, handicap) => {
    const course = await venue({ tees: [{ id: randomUUID(), name: 'Blue', rating, slope }] }, count);
    const board = await play('stroke', ['a'], {}, { ...course, allowancePct, players: { a: { indexUsed } } });
    expect(board.playingHandicap).toEqual([handicap]);
  },
);

test('off 3 on a back nine, the strokes fall on its three hardest holes', async () => {
  const course = await venue({
    strokeIndex: [9, 7, 5, 13, 1, 15, 11, 3, 17, 10, 4, 18, 2, 12, 16, 6, 14, 8],
  });
  const a = holes().map((hole) => ([11, 13, 16].includes(hole) ? 4 : 0));
  expect(
    (await play('stroke', ['a'], { a }, { ...course, nine: 'back', players: off({ a: 3 }) })).net,
  ).toEqual([9]);
});

const onHole = (hole, strokes) => [...times(hole - 1, 0), strokes];
const everyone = (names, card) => Object.fromEntries([...names].map((name) => [name, card]));
const twoSkins = { a: pars({ 10: 3 }), b: pars({ 1: 3 }) };
const alonePartner = { a: [3, 3], c: [4, 4], d: [4, 4] };
const end = true;

test.each([
  [
    '3, 20, 23 and 41 get up to three strokes on index 5',
    'stroke',
    ['abcd'],
    everyone('abcd', onHole(5, 4)),
    { players: off({ a: 3, b: 20, c: 23, d: 41 }) },
    { net: [4, 3, 2, 1] },
  ],
  [
    '+2 gives back on indexes 18 and 17',
    'stroke',
    ['abc'],
    { a: onHole(16, 4), b: onHole(17, 4), c: onHole(18, 4) },
    { players: off({ a: -2, b: -2, c: -2 }) },
    { net: [4, 5, 5] },
  ],
  [
    'the modified table',
    'stableford',
    ['abcd', 'ef'],
    { a: [7], b: [5], c: [4], d: [3], e: [2], f: [1] },
    { options: { table: 'modified' } },
    { points: [-3, -1, 0, 2, 5, 8] },
  ],
  ['ranks are shared', 'stroke', ['abcd'], { a: [3], b: [4], c: [4, 4], d: [5] }, {}, { rank: [1, 2, 2, 4] }],
  [
    'five up after 14 stays won',
    'singles',
    ['ab'],
    { a: [...times(5, 3), ...times(9, 4), 9, 9, 9, 9], b: pars() },
    {},
    { matchStatus: ['Won 5&4', 'Lost 5&4'] },
  ],
  [
    'so does a match closed out from the 10th',
    'singles',
    ['ab'],
    { a: [3, ...times(8, 5), ...times(9, 3)], b: pars() },
    { startHole: 10 },
    { matchStatus: ['Won 10&8', 'Lost 10&8'] },
  ],
  [
    'off 4 and 6, two strokes are given',
    'singles',
    ['ab'],
    everyone('ab', times(2, 4)),
    { players: off({ a: 4, b: 6 }) },
    { matchStatus: ['2 DN', '2 UP'], net: [6, 6] },
  ],
  [
    '4, 10, 18 and 27 scramble off 8',
    'scramble',
    ['abcd'],
    { c: pars() },
    { players: off({ a: 4, b: 10, c: 18, d: 27 }) },
    { net: times(4, 64) },
  ],
  [
    'two ties carry to the third hole',
    'skins',
    ['abc'],
    { a: [4, 3, 5], b: [5, 3, 4], c: [4, 4, 5] },
    {},
    { points: [0, 3, 0] },
  ],
  [
    'Skins follow a start on the 10th',
    'skins',
    ['ab'],
    twoSkins,
    { startHole: 10 },
    { points: [1, 9], skins: { unwon: 8 } },
  ],
  [
    'Skins follow the card in a shotgun',
    'skins',
    ['a', 'b'],
    twoSkins,
    { startHole: [10, 4] },
    { points: [9, 1] },
  ],
  [
    'player 1 is the first Wolf from the 10th',
    'wolf',
    ['abcd'],
    { ...everyone('bcd', onHole(10, 4)), a: onHole(10, 3) },
    { startHole: 10, alone: [10] },
    { points: [3, 0, 0, 0] },
  ],
  [
    'a no-show is unranked, with no points',
    'skins',
    ['abc'],
    { a: times(18, 7), b: times(18, 8) },
    { end },
    { rank: [1, 2, null], points: [18, 0, 0], gross: [126, 144, null] },
  ],
  ['a no-show loses by walkover', 'singles', ['ab'], { a: times(18, 9) }, { end }, { points: [1, 0] }],
  [
    'an unplayed ball beats no triple bogey',
    'skins',
    ['abc'],
    { a: pars({ 18: 0 }), ...everyone('bc', pars({ 18: 7 })) },
    { end },
    { points: [0, 0, 0] },
  ],
  [
    'a picked-up ball concedes the hole',
    'skins',
    ['ab'],
    { a: [PICKED_UP], b: [9] },
    {},
    { points: [0, 1], gross: [6, 9] },
  ],
  [
    'Skins go on without a player',
    'skins',
    ['abc'],
    { a: [3], b: [4] },
    {},
    { points: [1, 0, 0], provisional: true },
  ],
  [
    'Wolf goes on without a player',
    'wolf',
    ['abcd'],
    { a: [3], b: [4], c: [4] },
    { alone: [1] },
    { points: [3, 0, 0, 0] },
  ],
  [
    'the Wolf’s turn passes over one who is out',
    'wolf',
    ['abcd'],
    { a: [4, 4], c: [4, 3], d: [4, 4] },
    { out: 'b', alone: [1, 2] },
    { points: [0, 0, 3, 0] },
  ],
  [
    'a partner alone goes 2 UP in Best Ball',
    'bestBall',
    ['abcd'],
    alonePartner,
    {},
    { matchStatus: ['2 UP', '2 UP', '2 DN', '2 DN'] },
  ],
  [
    'and in Best Net Ball',
    'bestNetBall',
    ['abcd'],
    alonePartner,
    {},
    { matchStatus: ['2 UP', '2 UP', '2 DN', '2 DN'], points: [2, 0, 0, 0] },
  ],
  [
    'house rules are even between a four and a pair',
    'house',
    ['abcd', 'ef'],
    everyone('abcdef', pars()),
    { houseRules: { holeWinPts: 1, birdiePts: 2 } },
    { points: times(6, 3) },
  ],
  [
    'a round with no scores has no winner',
    'stroke',
    ['ab'],
    {},
    { end },
    { winners: [], rank: [null, null] },
  ],
])('%s', async (_, format, foursomes, cards, settings, expected) => {
  expect(await play(format, foursomes, cards, settings)).toMatchObject(expected);
});

test.each([
  ['stroke', { carry: false }],
  ['stableford', { strokes: 'low' }],
  ['scramble', { strokes: 'low' }],
  ['bestBall', { ties: 'countback' }],
])('%s with %j is a 400 that names the option', (format, options) =>
  expect(play(format, ['abcd'], {}, { options })).rejects.toThrow(`400: “${Object.keys(options)[0]}”`),
);
