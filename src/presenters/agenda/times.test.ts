import { uses24HourClock } from '@/services/device/clock';
import { teeTimeText } from './times';

jest.mock('@/services/device/clock', () => ({ uses24HourClock: jest.fn() }));

test.each([
  [true, 16, 'Sat 2 May 2020, 16:05'],
  [false, 16, 'Sat 2 May 2020, 4:05 pm'],
  [false, 12, 'Sat 2 May 2020, 12:05 pm'],
  [false, 8, 'Sat 2 May 2020, 8:05 am'],
])('with a 24-hour clock %s, hour %i is %s', (is24, hour, text) => {
  uses24HourClock.mockReturnValue(is24);
  expect(teeTimeText(new Date(2020, 4, 2, hour, 5))).toBe(text);
});
