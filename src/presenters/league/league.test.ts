import { randomUUID } from 'node:crypto';
import { attendance } from '@/contract/attendance';
import { groupIndexes } from '@/contract/groupHandicaps';
import { playersOf } from '@/contract/players';
import { groupSeason } from '@/contract/season';
import { submitEdit } from '../setup/edit';
import { detailsOf, planOf } from '../setup/plan';
import { asRefInput } from '../setup/roster';
import { club, JANUARY, namesIn, PAR, saturday } from '../setup/testing/club';
import { remindersFor } from '../widgets/reminders';
import { asksWhoIsIn, countsText } from './answers';
import { indexMoves, outdatedIndexes } from './indexMoves';
import { pairsRace } from './pairs';
import { drawMismatch, redrawnForAnswers } from './redraw';
import { seasonCsv, seasonText } from './seasonWording';

jest.mock('@/services/device/clock', () => ({ uses24HourClock: () => false }));

const EIGHT = ['Ana Ben Cal Dee', 'Eli Fay Gus Hal'];

async function league() {
  const made = await club();
  const { store, keys, drawn, editing, next } = made;
  const group = () => next().group;
  const rounds = () => Object.values(store.view.rounds);
  const now = ({ id }) => store.view.rounds[id];
  const attendees = (round) => attendance(now(round), group());
  const first = { teeTime: saturday(0), foursomes: drawn(...EIGHT) };
  return {
    ...{ ...made, group, rounds, now, attendees, first },
    answer({ id }, playing, names) {
      for (const name of names.split(' '))
        store.submit('answerRound', id, { playerKey: keys[name], playing });
    },
    redraw(round) {
      const foursomes = redrawnForAnswers(
        editing(round),
        attendees(round),
        { group: group(), history: [] },
        JANUARY,
      );
      submitEdit(store, now(round), detailsOf(editing(round, { foursomes }), randomUUID));
      return namesIn(editing(round));
    },
    substitute({ id }, regular, name, pointsTo) {
      store.submit('substitute', id, {
        playerKey: keys[regular],
        substitute: asRefInput(next().roster.get(keys[name])),
        pointsTo,
      });
    },
    /** A completed front nine, in which each player bogeys as many holes as `bogeys` says. */
    play(bogeys, changes) {
      const [id, plan] = [randomUUID(), next({ nine: 'front', ...changes })];
      const cards = plan.draw.flat().map(({ playerKey, name }) => ({
        playerKey,
        strokes: PAR.slice(0, 9).map((par, nth) => par + Number(nth < (bogeys[name] ?? 9))),
      }));
      store.submit('createRound', id, { id, groupId: group().id, ...detailsOf(plan, randomUUID), cards });
    },
  };
}

describe('who is in', () => {
  test('Out moves nobody until the redraw, and next week the regular pairs are back', async () => {
    const { create, next, editing, first, answer, attendees, redraw } = await league();
    const round = create({ ...first, format: 'bestBall' });
    answer(round, false, 'Ben Gus');
    answer(round, true, 'Ana Ivy');
    expect(namesIn(editing(round))).toEqual(EIGHT);
    expect(countsText(attendees(round))).toBe('2 in · 2 out · 8 to answer');
    expect(drawMismatch(round, attendees(round))).toEqual({
      text: 'Ben and Gus are out. Ivy is in, and not in the draw.',
      problem: expect.stringContaining('add 1'),
    });
    answer(round, true, 'Jo');
    expect(redraw(round)).toEqual(['Ana Ivy Cal Dee', 'Eli Fay Jo Hal']);
    expect(countsText(attendees(round))).toBe('3 in · 2 out · 7 to answer');
    expect(drawMismatch(round, attendees(round))).toBeUndefined();

    expect(namesIn(next())).toEqual(EIGHT);
    expect(countsText(attendees(create()))).toBe('0 in · 0 out · 12 to answer');
  });

  test('it is not asked of one foursome of guests, until someone answers', async () => {
    const { create, first, drawn, answer, group, now } = await league();
    const round = create({ ...first, foursomes: drawn('Ana Fay Gus Hal') });
    const withMembers = (...memberIds) => asksWhoIsIn(now(round), { ...group(), memberIds });
    expect([withMembers('ana'), withMembers('ana', 'ben')]).toEqual([false, true]);
    answer(round, false, 'Gus');
    expect(withMembers('ana')).toBe(true);
  });

  test('nobody is reminded of a round that they are out of, or that is void', async () => {
    const { store, create, first, answer } = await league();
    const round = create(first);
    const reminders = () => remindersFor(store.view, JANUARY.getTime()).length;
    answer(round, false, 'Ana');
    expect(reminders()).toBe(0);
    answer(round, true, 'Ana');
    expect(reminders()).toBe(1);
    store.submit('voidRound', round.id, { void: true });
    expect(reminders()).toBe(0);
  });

  test('a newcomer who said In stays where the game has room', async () => {
    const { create, next, first, answer, redraw } = await league();
    const round = create(first);
    answer(round, false, 'Ben');
    answer(round, true, 'Ivy');
    redraw(round);
    expect(next().draw.flat()).toHaveLength(9);
  });

  test('a substitute is for one week, and the regular comes back with their own strokes', async () => {
    const { create, next, editing, keys, first, substitute } = await league();
    const round = create({ ...first, players: { [keys.Ben]: { courseHandicap: 7 } } });
    substitute(round, 'Ben', 'Lou');
    expect(editing(round).draw[0][1]).toMatchObject({ name: 'Lou', indexUsed: 11, courseHandicap: null });
    expect(namesIn(next())).toEqual(EIGHT);
    expect(next().draw[0][1].courseHandicap).toBe(7);
  });
});

test('chosen once, new opponents last the season, through a void week and a substitute', async () => {
  const { store, create, first, substitute } = await league();
  const weeks = [create({ ...first, format: 'singles', rotation: 'opponents' }), create()];
  substitute(weeks[1], 'Cal', 'Lou', 'substitute');
  store.submit('voidRound', create().id, { void: true });
  while (weeks.length < 7) weeks.push(create());
  const matches = weeks
    .flatMap(({ foursomes }) => foursomes)
    .flatMap(({ playerRefs }) =>
      [0, 1].map((nth) => [playerRefs[nth].name, playerRefs[nth + 2].name].sort().join()),
    );
  expect(new Set(matches).size).toBe(28);
});

test('the form lists the group’s index in place of old strokes, and a round made ahead learns of a new one', async () => {
  const { store, create, next, keys, first, play, group, rounds } = await league();
  play({ Ben: 4 }, { ...first, players: { [keys.Ben]: { courseHandicap: 3 } } });
  play({ Ben: 6 });
  store.submit('editGroup', group().id, { handicaps: {} });
  const ahead = create({ teeTime: saturday(9), players: { [keys.Cal]: { indexUsed: 30 } } });
  expect(playersOf(ahead)[1]).toMatchObject({ indexUsed: 10 });
  expect(indexMoves(ahead, group(), rounds()).get(keys.Ben)).toBe('Group index, up from 1.0');

  const outdated = () => outdatedIndexes(ahead, groupIndexes(group(), rounds()));
  expect(outdated()).toEqual([]);
  play({ Ben: 1, Cal: 1 });
  expect(outdated()).toMatchObject([{ player: { name: 'Ben' }, index: 5 }]);

  const unsure = planOf(next().draft, { ...store.view, group: group(), trimmed: true });
  expect(playersOf(detailsOf(unsure, randomUUID))[1]).not.toHaveProperty('indexUsed');
});

test.each([
  ['bestBall', [2, 1, 1, 0]],
  ['singles', [4, 2, 2, 0]],
])('in %s, regular pairs have a table of their own', async (format, points) => {
  const { store, first, play, group, rounds } = await league();
  store.submit('editGroup', group().id, { season: { points: 'game' } });
  play({ Ana: 0, Ben: 0 }, { ...first, format, allowancePct: 0 });
  play({ Ana: 0, Ben: 0 });
  const rows = pairsRace(groupSeason(group(), rounds()), group());
  expect(rows.map(({ name }) => name)).toEqual(['Ana & Ben', 'Eli & Fay', 'Gus & Hal', 'Cal & Dee']);
  expect(rows.map((row) => row.points)).toEqual(points);
});

test('the season is shared as text, and as a sheet in which names stay text', async () => {
  const { store, keys, drawn, play, group, rounds } = await league();
  play({ Ana: 0 }, { teeTime: saturday(0), foursomes: drawn('Ana Ben') });
  play({ Ana: 0 });
  store.submit('editGroup', group().id, { season: { bestOf: 1 } });
  store.submit('saveGuests', group().id, { guests: [{ playerKey: keys.Ben, name: '=Ben' }] });
  const season = groupSeason(group(), rounds());
  expect(seasonText(group(), season)).toContain('League 2027 season, after 2 rounds\n\n1. Ana: 2 (2 rounds)');
  expect(seasonCsv(season).trim().split('\r\n')).toEqual([
    'Rank,Player,Points,Played,2027-01-09 League 1,2027-01-16 League 2,Dropped',
    '1,Ana,2,2,2,2,2027-01-09 League 1',
    `2,"'=Ben",1,2,1,1,2027-01-09 League 1`,
  ]);
});
