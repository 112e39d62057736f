import { createStore } from 'zustand/vanilla';
import { recordingPush } from '@/services/device/testing/recordingPush';
import { SIGNED_OUT_TIMELINE } from '@/services/device/widgetContent';
import { REMINDERS_KEY } from './reminders';
import { club, HOUR, SATURDAY } from './testing/club';
import { WidgetUpdater } from './WidgetUpdater';

jest.mock('@/services/device/clock', () => ({ uses24HourClock: () => false }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());
const settle = () => jest.runAllTimersAsync();

async function signedIn() {
  const scene = await club();
  scene.store.setDeviceValue(REMINDERS_KEY, true);
  const sessions = createStore(() => ({ phase: 'starting' }));
  const outlets = { push: recordingPush(), showWidget: jest.fn(), showMatch: jest.fn() };
  const updater = new WidgetUpdater(sessions, outlets);
  sessions.setState({ phase: 'signedIn', session: { store: scene.store } });
  return { ...scene, ...outlets, sessions, updater };
}

test('a reminder moves with its round, obeys the switch, and goes when the round is deleted', async () => {
  const { store, round, ana, push } = await signedIn();
  const times = async () => (await settle(), push.scheduled.map(({ at }) => at));
  const league = round([[ana]]);
  league.confirm();
  expect(await times()).toEqual([SATURDAY - HOUR]);
  league.moveTo(SATURDAY + 2 * HOUR);
  expect(await times()).toEqual([SATURDAY + HOUR]);
  store.setDeviceValue(REMINDERS_KEY, false);
  expect(await times()).toEqual([]);
  store.setDeviceValue(REMINDERS_KEY, true);
  expect(await times()).toEqual([SATURDAY + HOUR]);
  store.submit('deleteRound', league.id, {});
  expect(await times()).toEqual([]);
});

test('a run of taps reaches the lock screen once, later, and leaves the widget alone', async () => {
  const { round, ana, showMatch, showWidget, updater } = await signedIn();
  const league = round([[ana]]);
  league.score([4]);
  await settle();
  jest.clearAllMocks();

  league.score([4, 4, 4]);
  await jest.advanceTimersByTimeAsync(0);
  expect(showMatch).not.toHaveBeenCalled();
  await settle();
  expect(showMatch.mock.calls).toMatchObject([[{ detail: 'Stroke play · thru 3' }]]);
  expect(showWidget).not.toHaveBeenCalled();

  league.score([4, 4, 4, 4]);
  await updater.refresh();
  expect(showMatch.mock.lastCall).toMatchObject([{ detail: 'Stroke play · thru 4' }]);
});

test('signing out clears everything, even with an update on its way', async () => {
  const { round, ana, push, sessions, showMatch, showWidget } = await signedIn();
  const league = round([[ana]]);
  league.score([4]);
  await settle();
  push.shown = push.scheduled;
  expect(push.scheduled).toHaveLength(1);

  league.score([4, 4]);
  sessions.setState({ phase: 'signedOut' }, true);
  league.score([4, 4, 4]);
  await settle();
  expect(push).toMatchObject({ scheduled: [], shown: [] });
  expect(showWidget).toHaveBeenLastCalledWith(SIGNED_OUT_TIMELINE);
  expect(showMatch).toHaveBeenLastCalledWith(null);
});

test('an outlet that fails holds up no other, and is tried again', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { round, ana, push, showMatch, updater } = await signedIn();
  showMatch.mockRejectedValueOnce(new Error('Live activities are switched off'));
  round([[ana]]).score([4]);
  await settle();
  expect(push.scheduled).toHaveLength(1);
  await updater.refresh();
  expect(showMatch).toHaveBeenCalledTimes(2);
  expect(warn).toHaveBeenCalledTimes(1);
  warn.mockRestore();
});
