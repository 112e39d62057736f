import type { Course } from '@/contract/records';
import { iso } from '@/contract/stamps';
import { foldText } from '@/golf/names';
import type { Tables } from '../../db/tables';
import { onLine, readTable, type Row } from './table';
import { type DateOrder, possibleOrders, readTime } from './times';
import { type RainScale, rainScaleOf, readRain, readSymbol, readTemperature } from './weather';

export type ForecastRow = Tables['forecasts'];
type NamedCourse = Pick<Course, 'id' | 'name' | 'town'>;

/** What a file may leave open. */
export interface ReadingOptions {
  zone?: string;
  dates?: DateOrder;
  rain?: RainScale;
}

const keyOf = (...texts: string[]): string => foldText(texts.join(' ')).replaceAll(' ', '');

function courseFinder(courses: NamedCourse[]): (row: Row) => string {
  const byKey = new Map<string, NamedCourse[]>();
  for (const course of courses) {
    for (const key of new Set([keyOf(course.id), keyOf(course.name), keyOf(course.name, course.town)])) {
      byKey.set(key, [...(byKey.get(key) ?? []), course]);
    }
  }
  return ({ course, town }) => {
    if (!course) throw new Error('the course is missing.');
    const named = byKey.get(keyOf(course)) ?? [];
    const found = named.filter((each) => !town || keyOf(each.town) === keyOf(town));
    if (found.length === 1) return found[0].id;
    if (named.length === 0) throw new Error(`there is no course “${course}”. Add it in the app first.`);
    const choices = named.map((each) => `${each.name}, ${each.town} (${each.id})`).join('; ');
    throw new Error(`say which “${course}” is meant, by its town or id: ${choices}.`);
  };
}

/** Every forecast in a CSV file, or an error that names the first line at fault. */
export function readForecasts(text: string, courses: NamedCourse[], options: ReadingOptions): ForecastRow[] {
  const { headings, rows } = readTable(text);
  const findCourse = courseFinder(courses);
  const timeIn = ({ date, time }: Row): string => `${date} ${time}`.trim();
  const orders = options.dates ? [options.dates] : possibleOrders(rows.map(timeIn));
  const zone = /utc/i.test(headings.time) ? 'UTC' : options.zone;
  // A row of totals has no time, and says nothing of the scale.
  const rainCells = rows.filter(timeIn).map(({ rain }) => rain);
  const scale = options.rain ?? rainScaleOf(headings.rain, rainCells);

  const read = new Map<string, { line: number; forecast: ForecastRow }>();
  for (const row of rows) {
    try {
      const forecast = {
        course_id: findCourse(row),
        time: iso(readTime(timeIn(row), orders, zone)),
        temp_c: readTemperature(row.temperature, headings.temperature),
        precip_prob: readRain(row.rain, scale),
        symbol: readSymbol(row.symbol),
      };
      const key = `${forecast.course_id} ${forecast.time}`;
      const earlier = read.get(key);
      if (earlier && JSON.stringify(earlier.forecast) !== JSON.stringify(forecast)) {
        throw new Error(`line ${earlier.line} gives other weather for the same course and time.`);
      }
      read.set(key, { line: row.line, forecast });
    } catch (error) {
      throw onLine(row.line, (error as Error).message);
    }
  }
  return [...read.values()].map(({ forecast }) => forecast);
}
