import { millisecondsInDay } from 'date-fns/constants';
import { LIMITS } from '../limits';

export interface Weather {
  tempC: number;
  /** From 0 to 1. */
  precipProb: number | null;
  symbol: WeatherSymbol;
  /** When the server was given it. Release 1.0 did not note that. */
  loadedAt?: string;
}

export const WEATHER_SYMBOLS = [
  'sun',
  'partly-cloudy',
  'cloud',
  'rain',
  'storm',
  'snow',
  'fog',
  'wind',
] as const;
export type WeatherSymbol = (typeof WEATHER_SYMBOLS)[number];

export type Forecast =
  ({ status: 'available' } & Weather) | { status: 'not_available_yet' } | { status: 'no_data' };

export const isTooFarOff = (teeTime: string, now: number): boolean =>
  Date.parse(teeTime) - now > LIMITS.forecastDays * millisecondsInDay;
