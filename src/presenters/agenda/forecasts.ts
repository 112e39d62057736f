import type { Forecast, Round, Weather } from '@/contract/records';

export const FORECASTS_KEY = 'forecasts';
const FORECASTS_KEPT = 20;

type Occasion = Pick<Round, 'courseId' | 'teeTime'>;

/** Kept by place and time, so that a round that is moved never shows its old weather. */
export interface CachedForecast extends Occasion {
  fetchedAt: number;
  forecast: Forecast;
}

export const isSameOccasion = (a: Occasion, b: Occasion): boolean =>
  a.courseId === b.courseId && a.teeTime === b.teeTime;

/** Newest first; the oldest drop out. */
export function withForecast(cache: CachedForecast[] = [], fresh: CachedForecast): CachedForecast[] {
  return [fresh, ...cache.filter((each) => !isSameOccasion(each, fresh))].slice(0, FORECASTS_KEPT);
}

const degrees = (value: number): string => `${Math.round(value)}°`.replace('-', '−');

/** "18°C / 64°F · 30% rain". */
export function weatherText({ tempC, precipProb }: Weather): string {
  const temperature = `${degrees(tempC)}C / ${degrees(tempC * 1.8 + 32)}F`;
  return precipProb === null ? temperature : `${temperature} · ${Math.round(precipProb * 100)}% rain`;
}
