import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { ordinal } from './notation';
import { MONTH } from './words';

const LABEL = '(?:\\b(?:week|wk|round|rd|day|night|match|game|event|leg|no)\\.?|#)';

/** Numbers that do not count the series: years, times, dates, a total, and the likes of "9 holes". */
const NOT_COUNTERS = new RegExp(
  [
    // Matched first only to be kept: the 3 of "Week 3/10" is no date.
    `${LABEL}\\s*\\d{1,3}(?![.:]?\\d|\\s*(?:am|pm)\\b|[- ]?holes?)`,
    '\\b(?:19|20)\\d\\d(?:[-/–]\\d+)*',
    "['’]\\d\\d\\b",
    '\\d+(?:[-/.:]\\d+)+',
    `\\d+(?:st|nd|rd|th)?(?: of)? ${MONTH}\\b`,
    `\\b${MONTH}\\.? \\d{1,2}(?!\\d)`,
    '(?:\\b(?:of|front|back|par|over|under)\\s+|/\\s*)\\d+',
    '\\d+[- ]?(?:am|pm|holes?|holers?|balls?|man|clubs?|s)\\b',
    '\\d+[%+]',
  ].join('|'),
  'gi',
);
const STARTS_WITH_LABEL = new RegExp(`^${LABEL}`, 'i');
const ENDS_IN_LABEL = new RegExp(`${LABEL}\\s*$`, 'i');

/** "Saturday League 12" gives "Saturday League 13", and a name with no counter gains a 2. */
export function nextName(lastName: string): string {
  const name = lastName.trim();
  // Blanked to the same length, so that a place in one text is the same place in the other.
  const counters = name.replace(NOT_COUNTERS, (text) =>
    STARTS_WITH_LABEL.test(text) ? text : ' '.repeat(text.length),
  );
  const numbers = [...counters.matchAll(/(\d{1,3})(st|nd|rd|th)?\b/gi)].filter(
    ({ index }) => !/\d/.test(counters[index - 1] ?? ''),
  );
  const labelled = numbers.filter(({ index }) => ENDS_IN_LABEL.test(name.slice(0, index)));
  const counter = labelled.pop() ?? numbers.pop();
  if (!counter) return `${name} 2`;

  const [text, digits, suffix] = counter;
  const after = name.slice(counter.index + text.length);
  const total = /^\s*(?:of|\/)\s*(\d+)/i.exec(after)?.[1];
  const next = Number(digits) === Number(total) ? 1 : Number(digits) + 1;
  const written = suffix
    ? ordinal(next)
    : String(next).padStart(digits.startsWith('0') ? digits.length : 0, '0');
  return name.slice(0, counter.index) + written + after;
}

const ROUNDS_OF_HABIT = 5;

/**
 * The first usual weekday, at that day's last local time, after both now and the latest round. The usual weekday
 * is the commonest of the last few rounds, so one moved round changes nothing. Null with no history.
 */
export function nextTeeTime(earlierTeeTimes: readonly (Date | string)[], now: Date): Date | null {
  const latestFirst = earlierTeeTimes
    .map((teeTime) => new Date(teeTime))
    .sort((a, b) => b.getTime() - a.getTime())
    .slice(0, ROUNDS_OF_HABIT);
  if (latestFirst.length === 0) return null;

  const onSameDay = (date: Date): number =>
    latestFirst.filter((other) => other.getDay() === date.getDay()).length;
  const usual = latestFirst.reduce((best, date) => (onSameDay(date) > onSameDay(best) ? date : best));
  const after = now > latestFirst[0] ? now : latestFirst[0];
  // Calendar weeks, not multiples of 168 hours, keep the local time when the clocks change.
  const weeks = differenceInCalendarWeeks(after, usual);
  return addWeeks(usual, addWeeks(usual, weeks) > after ? weeks : weeks + 1);
}
