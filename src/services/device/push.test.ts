import * as Notifications from 'expo-notifications';
import { push } from './push';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

test('a notice is scheduled for its time, and a tap on it names its round, at launch or later', async () => {
  await push.schedule({ id: 'r1:1', roundId: 'r1', title: 'Tee off', body: 'Soon', at: 5000 });
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request).toMatchObject({ identifier: 'r1:1', trigger: { type: 'date', date: 5000 } });

  const tap = { notification: { request } };
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(tap);
  push.onReceive(handler);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tap);
  expect(handler.mock.calls).toEqual([['r1'], ['r1']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});
