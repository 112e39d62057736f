import { isTooFarOff } from '@/contract/records';
import { weatherText, withForecast } from './forecasts';

test('the window closes at exactly ten days', () => {
  const now = Date.parse('2026-05-01T08:00:00Z');
  expect(isTooFarOff('2026-05-11T08:00:00Z', now)).toBe(false);
  expect(isTooFarOff('2026-05-11T08:01:00Z', now)).toBe(true);
});

test.each([
  [18.4, 0.3, '18°C / 65°F · 30% rain'],
  [-3, 0, '−3°C / 27°F · 0% rain'],
  [-0.2, null, '0°C / 32°F'],
])('%s degrees with a chance of %s reads "%s"', (tempC, precipProb, text) => {
  expect(weatherText({ tempC, precipProb, symbol: 'cloud' })).toBe(text);
});

test('the cache keeps one forecast for a place and time, and only the latest twenty', () => {
  const fetched = (day, fetchedAt = 0) => ({ courseId: 'c', teeTime: `day ${day}`, fetchedAt });
  let cache;
  for (let day = 1; day <= 25; day++) cache = withForecast(cache, fetched(day));
  cache = withForecast(cache, fetched(24, 1));
  expect(cache).toHaveLength(20);
  expect([cache[0], cache[1], cache[2], cache[19]]).toEqual([
    fetched(24, 1),
    fetched(25),
    fetched(23),
    fetched(6),
  ]);
});
