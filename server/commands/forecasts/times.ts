import { tzOffset } from '@date-fns/tz/tzOffset';
import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const SPELLING =
  /^(?<date>.+?)(?:T|,? (?:at )?)(?<hour>\d{1,2})(?:[:.](?<minute>\d\d)(?::(?<second>\d\d)(?:[.,]\d+)?)?|(?= ?[ap]))(?: ?(?<half>[ap])\.?m\.?)? ?(?<utc>Z|UTC|GMT)?(?<offset>[+-]\d\d(?::?\d\d)?)?$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;

const NAMED_MONTHS = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yy', 'MMMM d yyyy', 'yyyy MMMM d'];
const IN_FIGURES = { dmy: ['d M yy', 'd M yyyy'], mdy: ['M d yy', 'M d yyyy'] };
/** Settles the century of a two-digit year. */
const REFERENCE = new Date(2050, 0);

const SERIAL = /^(\d{5}(?:[.,]\d+)?)(?: (0(?:[.,]\d+)?)| (.+))?$/;
const SERIAL_EPOCH = Date.parse('1899-12-30');

/** A cell that is formatted as a number is saved as a count of days, such as 46509.25. */
function spelledOut(text: string): string {
  const [, days, dayPart = '0', clock] = SERIAL.exec(text) ?? [];
  if (!days) return text;
  const [count, part] = [days, dayPart].map((figure) => Number(figure.replace(',', '.')));
  const time = new Date(SERIAL_EPOCH + Math.round((count + part) * minutesInDay) * millisecondsInMinute);
  return clock ? `${time.toISOString().slice(0, 10)} ${clock}` : time.toISOString().replace('Z', '');
}

/** The day as 2027-05-22, if the text is one when read in that order. */
function dayIn(order: DateOrder, date: string): string | undefined {
  const words = date
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=sep)t\b/gi, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const patterns = /^\d{4}/.test(words) ? ['yyyy M d', 'yyyyMMdd'] : IN_FIGURES[order];
  const day = [...patterns, ...NAMED_MONTHS]
    .map((pattern) => parse(words, pattern, REFERENCE))
    .find((parsed) => isValid(parsed) && parsed.getFullYear() >= REFERENCE.getFullYear() - 50);
  return day && lightFormat(day, 'yyyy-MM-dd');
}

/** One 22/05/2027 settles the order for a whole file, unless another date contradicts it. */
export function possibleOrders(times: string[]): DateOrder[] {
  const dates = [...new Set(times.map((time) => SPELLING.exec(time)?.groups?.date ?? ''))];
  const readable = dates.filter((date) => DATE_ORDERS.some((order) => dayIn(order, date)));
  const fitting = DATE_ORDERS.filter((order) => readable.every((date) => dayIn(order, date)));
  return fitting.length > 0 ? fitting : [...DATE_ORDERS];
}

function inZone(wallClock: number, zone: string, text: string): number {
  const offsetAt = (time: number): number => tzOffset(zone, new Date(time)) * millisecondsInMinute;
  const offsets = new Set([wallClock - millisecondsInDay, wallClock + millisecondsInDay].map(offsetAt));
  const fitting = [...offsets].filter((offset) => offsetAt(wallClock - offset) === offset);
  if (fitting.length === 1) return wallClock - fitting[0];
  throw new Error(`the clocks change at “${text}” in ${zone}. Add its offset, such as +01:00, or remove it.`);
}

/** Milliseconds. `zone` is for a time that names none. */
export function readTime(text: string, orders: DateOrder[], zone?: string): number {
  const unreadable = new Error(`“${text}” is not a date and time. Write it like 2027-05-22 08:00.`);
  const parts = SPELLING.exec(spelledOut(text))?.groups;
  if (!parts) throw unreadable;
  const { date, minute = '00', second = '00', half, utc, offset } = parts;
  const [day, otherDay] = [orders[0], orders[orders.length - 1]].map((order) => dayIn(order, date));
  if (!day !== !otherDay)
    throw new Error(`“${date}” has its day and month in another order than other lines.`);
  if (day !== otherDay) {
    throw new Error(`“${date}” could be ${day} or ${otherDay}. Add --dates dmy or --dates mdy.`);
  }
  if (half && Number(parts.hour) > 12) throw unreadable;
  const hour = half ? (Number(parts.hour) % 12) + (/p/i.test(half) ? 12 : 0) : parts.hour;
  const suffix = offset ? offset.replace(':', '').padEnd(5, '0').replace(/\d\d$/, ':$&') : 'Z';
  const time = Date.parse(`${day}T${String(hour).padStart(2, '0')}:${minute}:${second}${suffix}`);
  if (!day || Number.isNaN(time)) throw unreadable;
  if (utc || offset) return time;
  if (zone) return inZone(time, zone, text);
  throw new Error(`“${text}” names no time zone. Add one, such as --zone Europe/London or --zone UTC.`);
}
