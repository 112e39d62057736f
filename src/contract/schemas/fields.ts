import * as v from 'valibot';
import { MAX_COURSE_HANDICAP, MAX_INDEX, MIN_COURSE_HANDICAP, MIN_INDEX } from '@/golf/handicap';

/** Of any version: an id is only ever compared. */
const ANY_UUID = /^[\dA-Fa-f]{8}(-[\dA-Fa-f]{4}){3}-[\dA-Fa-f]{12}$/;
const ID_MESSAGE = 'An id must be a UUID.';
export const uuid = v.pipe(v.string(ID_MESSAGE), v.regex(ANY_UUID, ID_MESSAGE), v.toLowerCase());

const TIME_MESSAGE = 'A time must look like 2027-05-22T08:00:00Z.';
const UTC_TIME_LENGTH = '2027-05-22T08:00:00.000Z'.length;

/** Comes out in UTC and at one length, so that times sort as text. */
export const time = v.pipe(
  v.string(TIME_MESSAGE),
  v.isoTimestamp(TIME_MESSAGE),
  // A date would take 30 February for 2 March.
  v.check((given) => new Date(given.slice(0, 10)).getUTCDate() === Number(given.slice(8, 10)), TIME_MESSAGE),
  v.transform((given): string => new Date(given).toJSON() ?? ''),
  v.length(UTC_TIME_LENGTH, TIME_MESSAGE),
);

/** One line of text; `label` is in lower case, such as "a name". */
export function line(label: string, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(`Enter ${label}.`),
    v.transform((given) => given.replace(/[\s\p{Cc}]+/gu, ' ').trim()),
    v.nonEmpty(`Enter ${label}.`),
    v.check((text) => [...text].length <= maxLength, `Keep ${label} to ${maxLength} characters.`),
  );
}

export function wholeNumber(label: string, min: number, max: number): v.GenericSchema<number> {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}

export function numberBetween(min: number, max: number, message: string): v.GenericSchema<number> {
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
}

export const handicapIndex = v.nullable(
  v.pipe(
    numberBetween(MIN_INDEX, MAX_INDEX, 'A handicap index runs from +10.0 to 54.0.'),
    v.transform((index) => Math.round(index * 10) / 10 || 0),
  ),
);

export const courseHandicap = v.nullable(
  v.pipe(
    numberBetween(
      MIN_COURSE_HANDICAP,
      MAX_COURSE_HANDICAP,
      `A course handicap runs from +${-MIN_COURSE_HANDICAP} to ${MAX_COURSE_HANDICAP} strokes.`,
    ),
    v.transform((strokes) => Math.round(strokes * 100) / 100 || 0),
  ),
);

export const holeNumber = wholeNumber('The hole', 1, 18);
