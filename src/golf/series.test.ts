import { execFileSync } from 'node:child_process';
import { nextName, nextTeeTime, seriesName } from './series';

test.each([
  ['Saturday League 12', 'Saturday League 13'],
  ['Week 3 of 10', 'Week 4 of 10'],
  ['Week 10 of 10', 'Week 1 of 10'],
  ['Round 3/10', 'Round 4/10'],
  ['2026 League #09', '2026 League #10'],
  ['Week 3, Division 2', 'Week 4, Division 2'],
  ['Winter League 4 (2026/27)', 'Winter League 5 (2026/27)'],
  ['2nd Annual Outing', '3rd Annual Outing'],
  ['Medal 3, 9 holes, 8:30', 'Medal 4, 9 holes, 8:30'],
  ['Spring Open 2026', 'Spring Open 2026 2'],
  ['Golf Day 2026', 'Golf Day 2026 2'],
  ['Roll-up 12 May', 'Roll-up 12 May 2'],
  ['Back 9', 'Back 9 2'],
  ['Skins ', 'Skins 2'],
])('after %s comes %s', (name, next) => expect(nextName(name)).toBe(next));

test.each([
  ['Tuesday League 1', 'Tuesday League'],
  ['Office Cup - Week 3', 'Office Cup'],
  ['Week 1: Tuesday League', 'Tuesday League'],
  ['Summer League (Round 1 of 12)', 'Summer League'],
  ['1st Annual Outing', 'Annual Outing'],
  ['Ladies Night 1', 'Ladies Night'],
  ['Spring Open 2026', 'Spring Open 2026'],
  ['周末联赛 1', '周末联赛'],
  ...['Week 1', 'Wk. 1', 'Round #1', 'Week 1 of 10', 'Week One', 'Match 1', 'Golf Day 1', '2027', ''].map(
    (name) => [name, null],
  ),
])('%j is of the series %j', (name, series) => expect(seriesName(name)).toBe(series));

describe('the next tee time', () => {
  const may = (day, hour = 8) => new Date(2026, 4, day, hour, 30);

  test.each([
    ['is this week', [may(2)], may(6), may(9)],
    ['is today if it is still to come', [may(2)], may(9, 7), may(9)],
    ['is never in the past', [may(2)], may(23, 9), may(30)],
    ['follows a round already planned', [may(2), may(9)], may(6), may(16)],
    ['ignores one moved round', [may(2), may(9, 9), may(17, 14)], may(18), may(23, 9)],
    ['ignores a round booked far ahead', [may(2), may(97, 14)], may(6), may(9)],
    ['is this week though the only round is far ahead', [may(93)], may(6), may(9)],
    ['follows a run of booked weeks', [may(9), may(16), may(23), may(97)], may(6), may(30)],
    ['is not today once today has its round', [may(2), may(9)], may(9, 7), may(16)],
    ['is unknown with no history', [], may(6), null],
  ])('%s', (_, earlier, now, next) => expect(nextTeeTime(earlier, now)).toEqual(next));

  // A process's time zone is fixed when it starts, so each zone gets its own.
  test.each([
    ['Europe/London', '2026-03-28T08:30:00Z', '2026-04-04T07:30:00.000Z'],
    ['America/New_York', '2026-10-31T12:30:00Z', '2026-11-07T13:30:00.000Z'],
    ['Australia/Sydney', '2026-10-02T22:30:00Z', '2026-10-09T21:30:00.000Z'],
  ])('keeps its local time when the clocks change in %s', (zone, last, next) => {
    const script = `process.stdout.write(require('./series.ts').nextTeeTime(['${last}'], new Date('${last}')).toISOString())`;
    const options = { cwd: __dirname, env: { ...process.env, TZ: zone }, encoding: 'utf8' };
    expect(execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], options)).toBe(next);
  });
});
