import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createGroup } from '@/contract/apply/founding';
import { oneTo } from '@/golf/numbers';
import { readPlayerList } from '@/golf/paste';
import { emptyRecords } from '@/services/store/records';
import { previewRows } from '../paste/preview';
import { keysIn, patched, placed, refitted, startHoles } from './foursomes';
import { readTyped, withJoiners } from './newcomers';
import { planOf } from './plan';
import { usualFirst } from './roster';
import { groupNameFor, groupsRunBy, suggestedDraft } from './suggestion';

const profile = { id: 'ana', displayName: 'Ana Lee', handicapIndex: 12.4, createdAt: '' };
const guests = ['Ben', 'Cal', 'Dee'].map((name) => ({ playerKey: name, name, handicapIndex: 18 }));
const { group } = createGroup.apply({ actor: profile, now: 0 }, { id: 'g', name: 'League', guests });
const NOON = new Date(2027, 4, 22, 12, 10);

const suggest = (origin = {}, changes = {}, now = NOON) =>
  suggestedDraft(emptyRecords(profile), { group, history: [], ...origin }, changes, now);
const plan = (changes = {}, inGroup = group) =>
  planOf(suggest({}, changes), { profile, group: inGroup, courses: {} });
const drawOf = (...rows) =>
  rows.map((keys, nth) => ({ id: `f${nth}`, startHole: nth + 1, playerKeys: [...keys] }));
const spelt = (foursomes) =>
  foursomes.map(({ id = 'new', playerKeys }) => `${id}:${playerKeys.join('')}`).join(' ');

describe('the suggested tournament', () => {
  test.each([
    [NOON, new Date(2027, 4, 22, 12, 30)],
    [new Date(2027, 4, 22, 21, 0), new Date(2027, 4, 23, 8)],
    [new Date(2027, 4, 22, 23, 50), new Date(2027, 4, 23, 8)],
  ])('with no history, one made at %s tees off at %s', (now, teeTime) => {
    expect(suggest({}, {}, now)).toMatchObject({ name: 'League 1', teeTime: teeTime.toISOString() });
  });

  test.each([
    [['Cup 1', 'Cup 2', 'Cup 3'], 'Cup 4'],
    [['Day 1 of 2', 'Day 2 of 2'], 'Day 2 of 2'],
  ])('playing the first of %j again gives %s', (names, name) => {
    const history = names.map((each) => ({
      name: each,
      teeTime: NOON.toISOString(),
      foursomes: [],
      card: {},
    }));
    expect(suggest({ history, source: history[0] }).name).toBe(name);
  });

  test.each([
    ['Tuesday League 1', 'Tuesday League'],
    ['Week 1', 'Saturday Golf'],
  ])('%s starts the group %s', (name, group) => expect(groupNameFor(suggest({}, { name }))).toBe(group));
});

describe('a draft made earlier', () => {
  const foursomes = [{ playerKeys: ['ana', 'Ben', 'Cal', 'gone'] }];

  test('drops those who left, and takes the latest index unless one was typed', () => {
    const players = group.players.map((player) => ({ ...player, handicapIndex: 5 }));
    const { draw } = plan({ foursomes, players: { Cal: { indexUsed: null } } }, { ...group, players });
    expect(draw.flat().map(({ name, indexUsed }) => [name, indexUsed])).toEqual([
      ['Ana Lee', 5],
      ['Ben', 5],
      ['Cal', null],
    ]);
  });

  test.each([
    [
      ['Cal', 'Ben'],
      ['Cal', 'ana'],
    ],
    [['ana', 'Ben'], ['ana']],
  ])('a claimed guest in %j is their member, once', (playerKeys, expected) => {
    const players = group.players.filter(({ name }) => name !== 'Ben');
    const claimed = { ...group, players, claims: [{ guest: guests[0], profileId: 'ana' }] };
    expect(keysIn(plan({ foursomes: [{ playerKeys }] }, claimed).draft.foursomes)).toEqual(expected);
  });

  test('names what is wrong, field by field', () => {
    expect(plan({ name: ' ', allowancePct: NaN, format: 'niners' }).problems).toEqual({
      name: 'Enter a name for the round.',
      courseId: 'Choose a course first.',
      allowancePct: 'The handicap percentage must be a whole number from 0 to 100.',
      foursomes: 'Niners needs exactly 3 players in each foursome. You have 4 players: add 2 or take out 1.',
    });
  });
});

describe('the foursomes', () => {
  test('a foursome keeps its id when one before it is emptied', () => {
    expect(spelt(placed(drawOf('a', 'bc', 'de'), 'a', { foursome: 2, position: 2 }))).toBe('f1:bc f2:dea');
    expect(spelt(placed(drawOf('a', 'bc'), 'a', { foursome: 2, position: 0 }))).toBe('f1:bc f0:a');
  });

  test('newcomers take the places of those who left, then the last open ones, and nobody else moves', () => {
    const players = [...'acdefwxyz'].map((playerKey) => ({ playerKey }));
    expect(spelt(patched(drawOf('abcd', 'ef'), { format: 'stroke' }, players))).toBe('f0:awcd f1:efxy new:z');
  });

  test('a shotgun start fills the free holes first, and a hole that the course lacks is not kept', () => {
    const foursomes = [{}, { startHole: 1 }, { startHole: 10 }, {}];
    expect(startHoles(foursomes, oneTo(9), true)).toEqual([2, 1, 3, 4]);
    expect(startHoles(foursomes, oneTo(9), false)).toEqual([1, 1, 1, 1]);
  });

  test('any moves keep each of 1 to 144 players once, at most four together, and no id twice', () => {
    const moves = fc.array(fc.tuple(fc.nat(), fc.nat(), fc.nat(3)), { maxLength: 20 });
    const property = fc.property(fc.integer({ min: 1, max: 144 }), moves, (count, steps) => {
      const keys = Array.from({ length: count }, (_, nth) => `p${nth}`);
      const players = keys.map((playerKey) => ({ playerKey, indexUsed: null, hasAccount: false }));
      let foursomes = refitted([], { format: 'stroke' }, players).map((each, nth) => ({
        ...each,
        id: `f${nth}`,
      }));
      for (const [who, where, position] of steps) {
        foursomes = placed(foursomes, keys[who % count], {
          foursome: where % (foursomes.length + 1),
          position,
        });
      }
      const ids = foursomes.flatMap(({ id }) => id ?? []);
      expect(keysIn(foursomes).sort()).toEqual([...keys].sort());
      expect(foursomes.every(({ playerKeys }) => playerKeys.length >= 1 && playerKeys.length <= 4)).toBe(
        true,
      );
      expect(new Set(ids).size).toBe(ids.length);
    });
    fc.assert(property, { seed: 3, numRuns: 100 });
  });
});

describe('adding players', () => {
  const pasted = (text, { roster }) => previewRows(readPlayerList(text).entries, [...roster.values()]);

  test.each([
    ['  Sam ', '', { known: null, name: 'Sam', index: null }],
    ['Sam 12,4', '', { name: 'Sam', index: 12.4 }],
    ['Sam', '+2.2', { name: 'Sam', index: -2.2 }],
    ['BEN', '', { known: { playerKey: 'Ben' } }],
    ['', '', { nameProblem: 'Enter the guest’s name.' }],
    ['Christopher Featherstonehaugh', '', { nameProblem: 'Keep the guest’s name to 20 characters.' }],
    ['Sam 99', '', { nameProblem: expect.stringContaining('runs from +10.0 to 54.0') }],
    ['Sam', '99', { indexProblem: expect.stringContaining('runs from +10.0 to 54.0') }],
  ])('reads %j with index %j', (name, index, expected) => {
    expect(readTyped(plan(), name, index)).toMatchObject(expected);
  });

  test('pasting a list twice makes no duplicates, and a name alone keeps its index', () => {
    const paste = (before) => {
      const { foursomes } = before.draft;
      const players = pasted('ana\nBen\nCal 9\nSam', before);
      return plan(withJoiners(before, foursomes, keysIn(foursomes), players, randomUUID));
    };
    const field = paste(paste(plan())).draw.flat();
    expect(field.map(({ name, indexUsed }) => `${name} ${indexUsed}`).sort()).toEqual([
      'Ana Lee 12.4',
      'Ben 18',
      'Cal 9',
      'Dee 18',
      'Sam null',
    ]);
  });

  test('a sheet’s foursomes are kept, in the order of their numbers', () => {
    const before = plan();
    const joiners = pasted('Name,Group,Hole\nBen,10,4\nKit,2,1\nLou,10,4\nMax,2,1', before);
    const after = plan(withJoiners(before, before.draft.foursomes, ['Cal'], joiners, randomUUID));
    expect(after.draw.map((players) => players.map(({ name }) => name))).toEqual([
      ['Kit', 'Max'],
      ['Ben', 'Lou'],
      ['Cal'],
    ]);
    expect(after.startHoles).toEqual([1, 4, 1]);
  });

  test('a sheet’s strokes and starting holes make a shotgun', () => {
    const before = plan();
    const joiners = pasted('Name,Hole,Playing Handicap\nBen,1A,20\nKit,1B,+1\nLou,2,0\nMax,3,', before);
    const after = plan(withJoiners(before, [], [], joiners, randomUUID));
    expect(after.draw.map(([{ courseHandicap }]) => courseHandicap)).toEqual([20, -1, 0, null]);
    expect([after.draft.shotgun, ...after.startHoles]).toEqual([true, 1, 1, 2, 3]);
  });

  test('usual players are listed first', () => {
    const recent = [{ foursomes: [{ playerRefs: [{ playerKey: 'Dee' }, { playerKey: 'Cal' }] }] }];
    expect(usualFirst(plan().roster.values(), recent).map(({ name }) => name)).toEqual([
      'Cal',
      'Dee',
      'Ana Lee',
      'Ben',
    ]);
  });
});

test('the group that played last is offered first, and one that the user does not run is not', () => {
  const groups = Object.fromEntries(
    ['idle', 'league', 'office', 'other'].map((id) => [
      id,
      { id, memberIds: ['me'], adminIds: id === 'other' ? [] : ['me'] },
    ]),
  );
  const rounds = ['office', 'league', 'office', 'other', null].map((groupId, day) => ({
    groupId,
    teeTime: `2027-05-1${day}T08:00:00.000Z`,
  }));
  const found = groupsRunBy({ groups, rounds: { ...rounds }, profile: { id: 'me' } } as never);
  expect(found.map(({ id }) => id)).toEqual(['office', 'league', 'idle']);
});
