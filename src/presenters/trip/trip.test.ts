import { drawCup } from '@/golf/draw/cupDraw';
import { blankDraft } from '../setup/draft';
import { club } from '../setup/testing/club';
import { roundsAtHome, strayMatches, tripDefaults, tripFoursomes } from './nextRound';
import { firstTeams } from './teams';
import { countingNotes } from './wording';

jest.mock('@/golf/draw/cupDraw', () => {
  const real = jest.requireActual('@/golf/draw/cupDraw');
  return { ...real, drawCup: jest.fn(real.drawCup) };
});

const cupOf = (...teams) => ({
  name: 'Algarve',
  standing: 'points',
  teams: teams.map((keys) => ({ id: keys, playerKeys: [...keys] })),
});
const draftOf = (format, ...foursomes) => ({
  ...blankDraft({}),
  format,
  foursomes: foursomes.map((keys) => ({ playerKeys: [...keys] })),
});

test('a trip’s next round is the next day, or today if that has passed', () => {
  const last = { teeTime: new Date(2027, 4, 7, 9, 30).toISOString() };
  const next = (day) => new Date(tripDefaults(cupOf(), last, new Date(2027, 4, day, 10)).teeTime);
  expect([1, 7, 8, 10].map(next)).toEqual([8, 8, 8, 10].map((day) => new Date(2027, 4, day, 9, 30)));
});

test('a cup opens with a match that its numbers suit', () => {
  const formatFor = (...teams) => tripDefaults(cupOf(...teams), undefined, new Date()).format;
  expect([formatFor('ab', 'xy'), formatFor('abc', 'xyz'), formatFor('abc', 'xy')]).toEqual([
    'bestBall',
    'singles',
    'stroke',
  ]);
});

test('a cup is drawn again only when its game, players or teams change', async () => {
  const { next, keys } = await club();
  const everyone = Object.values(keys);
  const teams = [everyone.slice(0, 6), everyone.slice(6)];
  const history = [];
  const draw = (changes, cup = cupOf(...teams)) =>
    tripFoursomes(cup, next({ format: 'bestBall', ...changes }), history);
  const first = draw();
  for (const changes of [{ name: 'Day 1' }, { allowancePct: 90 }, { nine: 'back' }])
    expect(draw(changes)).toEqual(first);
  expect(drawCup).toHaveBeenCalledTimes(1);

  draw({ format: 'singles' });
  draw({ foursomes: first.slice(1) });
  draw({}, cupOf(teams[1], teams[0]));
  expect(drawCup).toHaveBeenCalledTimes(4);
});

test('the form says what would not count', () => {
  const cup = cupOf('abcd', 'wxyz');
  expect(strayMatches(cup, draftOf('singles', 'wxab', 'cydz'))).toBe(2);
  expect(countingNotes(cup, draftOf('singles'))).toEqual([]);
  expect(countingNotes(cup, draftOf('stroke')).join(' ')).toMatch(
    /^Only matches.* Stroke play gives no points/,
  );
});

test('a league’s next week follows its last week, not its trip', () => {
  const history = ['Algarve Round 1', 'Week 10', 'Week 9'].map((name) => ({ id: name, name }));
  const group = { trips: [{ roundIds: ['Algarve Round 1'] }, { roundIds: ['Week 10'] }] };
  expect(roundsAtHome(history, group)).toEqual(history.slice(1));
  expect(roundsAtHome(history.slice(0, 1), group)).toHaveLength(1);
});

test('a cup made after its first matches takes its teams from them', () => {
  const foursomes = ['abwx', 'cy'].map((keys) => ({
    playerRefs: [...keys].map((playerKey) => ({ playerKey })),
  }));
  const teams = firstTeams({}, [{ format: 'singles', sideGames: [], foursomes }]);
  expect(teams.map(({ playerKeys }) => playerKeys.join(''))).toEqual(['abc', 'wxy']);
});
