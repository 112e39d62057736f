import { WEATHER_SYMBOLS, type WeatherSymbol } from '@/contract/records';
import { foldText } from '@/golf/names';

export type RainScale = 'percent' | 'fraction';

const EXTREME_CELSIUS = 60;

function numberIn(text: string): number {
  const plain = text.replace(/[−–]/, '-').replace(',', '.').trim();
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(plain) ? Number(plain) : NaN;
}

/** In °C. The unit is the cell's, or else the heading's. */
export function readTemperature(text: string, heading: string): number {
  if (!text) throw new Error('the temperature is missing.');
  const [, figure, unit] = /^(.*?) ?[°o]? ?([cf])?$/i.exec(text) ?? [];
  const fahrenheit = /(f|fahrenheit)$/.test(foldText(unit ?? heading));
  const celsius = fahrenheit ? ((numberIn(figure) - 32) * 5) / 9 : numberIn(figure);
  if (Math.abs(celsius) <= EXTREME_CELSIUS) return Math.round(celsius * 10) / 10 || 0;
  throw new Error(
    `“${text}” is not a temperature from −${EXTREME_CELSIUS} to ${EXTREME_CELSIUS} °C. Mark Fahrenheit with °F.`,
  );
}

/** What a column's bare numbers are, where its heading and values agree on it. */
export function rainScaleOf(heading: string, cells: string[]): RainScale | undefined {
  const bare = cells.map(numberIn);
  const percent = /%|percent|pct/i.test(heading) || bare.some((value) => value > 1);
  const fraction = bare.some((value) => value > 0 && value < 1);
  if (percent === fraction) return undefined;
  return percent ? 'percent' : 'fraction';
}

/** From 0 to 1, or null for a cell left empty. */
export function readRain(text: string, scale: RainScale | undefined): number | null {
  if (/^([-–—]|n\/?a)?$/i.test(text)) return null;
  const value = numberIn(text.replace(/%$/, ''));
  const known = text.endsWith('%') ? 'percent' : scale;
  if (!known && value > 0 && value <= 1) {
    const either = `${value}% or ${Math.round(value * 100)}%`;
    throw new Error(`a rain chance of “${text}” could be ${either}. Add --rain percent or --rain fraction.`);
  }
  const chance = known === 'fraction' ? value : value / 100;
  if (chance >= 0 && chance <= 1) return Math.round(chance * 1000) / 1000;
  throw new Error(`“${text}” is not a rain chance from 0% to 100%.`);
}

const OTHER_WORDS: Record<WeatherSymbol, string[]> = {
  sun: ['sunny', 'clear'],
  'partly-cloudy': ['partly sunny'],
  cloud: ['cloudy', 'clouds', 'overcast'],
  rain: ['rainy', 'showers', 'drizzle'],
  storm: ['stormy', 'thunder', 'thunderstorm'],
  snow: ['snowy'],
  fog: ['foggy', 'mist'],
  wind: ['windy'],
};

export function readSymbol(text: string): WeatherSymbol {
  const word = foldText(text);
  const symbol = WEATHER_SYMBOLS.find((each) => [foldText(each), ...OTHER_WORDS[each]].includes(word));
  if (symbol) return symbol;
  throw new Error(`“${text}” is not a symbol. Use one of: ${WEATHER_SYMBOLS.join(', ')}.`);
}
