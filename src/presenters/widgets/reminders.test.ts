import { remindersFor } from './reminders';
import { club, HOUR, SATURDAY } from './testing/club';

jest.mock('@/services/device/clock', () => ({ uses24HourClock: () => true }));

const THURSDAY = SATURDAY - 48 * HOUR;

test('reminders go by the user’s own foursome, and ask for a confirmation only until it is given', async () => {
  const { store, round, ana, ben } = await club();
  const league = round([[ben], [ana]]);
  const teeTime = SATURDAY + 10 * 60_000;
  const reminder = {
    roundId: league.id,
    at: teeTime - HOUR,
    title: 'You tee off at 8:10',
    body: 'League 12 at Alder Creek.',
  };
  expect(remindersFor(store.view, THURSDAY)).toMatchObject([
    {
      at: teeTime - 24 * HOUR,
      title: 'Confirm your handicap',
      body: expect.stringContaining('listed as 12.4'),
    },
    { at: teeTime - 3 * HOUR, title: 'Confirm your handicap' },
    reminder,
  ]);
  league.confirm();
  expect(remindersFor(store.view, THURSDAY)).toMatchObject([reminder]);
  expect(remindersFor(store.view, SATURDAY)).toEqual([]);
});

test('a round that the user is not in brings none', async () => {
  const { store, round, ben } = await club();
  round([[ben]]);
  expect(remindersFor(store.view, THURSDAY)).toEqual([]);
});

test('a season planned ahead keeps the soonest that a phone can hold', async () => {
  const { store, round, ana } = await club();
  for (let week = 24; week >= 0; week--) round([[ana]], { at: SATURDAY + week * 168 * HOUR });
  const notices = remindersFor(store.view, THURSDAY);
  expect(new Set(notices.map(({ id }) => id)).size).toBe(60);
  expect(notices[0].at).toBe(SATURDAY - 24 * HOUR);
});
