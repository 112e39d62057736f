import { oneTo } from '../numbers';
import { flatCard, times } from '../testing/contests';
import { estimatedIndex, placePoints, playerStats, seasonRace } from '.';

const played = (day, gross, changes = {}) => ({
  roundId: `r${day}`,
  teeTime: new Date(2026, 4, day, 12).toISOString(),
  courseId: 'heron',
  courseName: 'Heron Park',
  card: flatCard(),
  gross,
  net: gross - 10,
  scoredEveryHole: true,
  seasonPoints: null,
  ...changes,
});

const withDifferentials = (values) =>
  values.map((value, i) => played(i + 1, 100, { card: flatCard(18, { rating: 100 - value }) }));

describe('the estimated index', () => {
  test.each([
    [[15.3, 15.2], null],
    [[15.3, 15.2, 16.6], 13.2],
    [[40.7, 42.4, 36.1], 34.1],
    [[40.7, 42.4, 36.1, 45.9, 43.6, 45], 37.4],
    [[10.1, 10.2, 20, 20, 20, 20, 20], 10.2],
    [[70, 70, 70], 54],
    [[1.96, 5, 5], 0],
  ])('of differentials %j is %p', (values, index) => {
    expect(estimatedIndex(withDifferentials(values))).toBe(index);
  });

  test('uses more of the best rounds as they mount up', () => {
    const indexes = oneTo(20).map((count) => estimatedIndex(withDifferentials(oneTo(count))));
    expect(indexes.slice(2)).toEqual([
      -1, 0, 1, 0.5, 1.5, 1.5, 2, 2, 2, 2.5, 2.5, 2.5, 3, 3, 3.5, 3.5, 4, 4.5,
    ]);
  });

  test('takes the last 20 by tee time', () => {
    expect(estimatedIndex(withDifferentials([0, ...times(20, 10)]).reverse())).toBe(10);
  });

  test('scales by slope, and leaves out nine holes and unfinished cards', () => {
    const two = [1, 2].map((day) => played(day, 92, { card: flatCard(18, { slope: 130 }) }));
    const uncounted = [played(3, 36, { card: flatCard(9) }), played(4, 72, { scoredEveryHole: false })];
    expect(estimatedIndex([...two, ...uncounted])).toBeNull();
    expect(estimatedIndex([...two, ...uncounted, played(5, 99)])).toBe(15.4);
  });
});

test('a place earns 1, plus 1 for each player behind and ½ for each tied', () => {
  const ranks = [1, 2, 2, 4];
  const points = placePoints([...ranks, null].map((rank) => ({ rank })));
  expect(ranks.map((rank) => points[rank])).toEqual([4, 2.5, 2.5, 1]);
});

test('the season race counts the best weeks, and equal totals tie', () => {
  const weeks = {
    a: [2, 5, 2, -1],
    b: [1 / 3, null, 2 / 3, 0],
    c: [null, 1, null, null],
    d: [0.7, 0.1 + 0.2, null, null],
  };
  const entries = Object.entries(weeks).map(([name, earned]) => ({ name, weeks: earned }));
  expect(seasonRace(entries, 2)).toMatchObject([
    { name: 'a', points: 7, played: 4, rank: 1, tied: false, dropped: [true, false, false, true] },
    { name: 'b', points: 1, played: 3, rank: 2, tied: true, dropped: [false, false, false, true] },
    { name: 'c', points: 1, played: 1, rank: 2 },
    { name: 'd', points: 1, played: 2, rank: 2 },
  ]);
  expect(seasonRace(entries, null)[0].points).toBe(8);
});

describe("a player's stats", () => {
  const stats = playerStats(
    [
      played(40, 48, { card: flatCard(9), courseId: 'nine' }),
      played(2, 90),
      played(9, 84),
      played(16, 78, { scoredEveryHole: false }),
      played(-200, 84),
    ],
    () => [
      { ...played(2), points: 2.5 },
      { ...played(9), points: 4 },
    ],
  );

  test('follow the latest season', () => {
    expect(stats.trajectory.map((step) => step.total)).toEqual([2.5, 6.5, 6.5, 6.5]);
  });

  test('follow whole cards against par, with nine holes apart', () => {
    expect(stats.months).toEqual([
      { month: '2025-10', rounds: 1, netToPar: 2 },
      { month: '2026-05', rounds: 2, netToPar: 5 },
    ]);
    expect(stats.nineHoleMonths).toEqual([{ month: '2026-06', rounds: 1, netToPar: 2 }]);
    expect(stats.trajectory.map((step) => step.netToPar)).toEqual([8, 2, null, null]);
    expect(stats.trajectory.map((step) => step.nineHoleNetToPar)).toEqual([null, null, null, 2]);
  });

  test('keep records for full cards, with nine holes apart', () => {
    expect(stats.records).toMatchObject({
      eighteen: { bestGross: { gross: 84, roundId: 'r-200' }, bestNet: { net: 74 } },
      nine: { bestGross: { gross: 48 } },
    });
    expect(stats.courses).toMatchObject([{ courseId: 'heron', rounds: 3, averageGross: 86 }, { holes: 9 }]);
    expect(stats).toMatchObject({ rounds: 5, indexRounds: 3, estimatedIndex: 10 });
  });

  test('are empty with no rounds', () => {
    expect(playerStats([])).toMatchObject({ estimatedIndex: null, trajectory: [], months: [], courses: [] });
  });
});
