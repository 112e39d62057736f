import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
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

/** The number that counts the series: its text, its digits and any "st" or "th". */
function counterIn(name: string): RegExpExecArray | undefined {
  // Blanked to the same length, so that a place in one text is the same place in the other.
  const counters = name.replace(NOT_COUNTERS, (text) =>
    STARTS_WITH_LABEL.test(text) ? text : ' '.repeat(text.length),
  );
  const numbers = [...counters.matchAll(/(\d{1,3})(st|nd|rd|th)?\b/gi)].filter(
    ({ index }) => !/\d/.test(counters[index - 1] ?? ''),
  );
  const labelled = numbers.filter(({ index }) => ENDS_IN_LABEL.test(name.slice(0, index)));
  return labelled.pop() ?? numbers.pop();
}

const TOTAL = /^\s*(?:of|\/)\s*(\d+)/i;
const COUNTED_AS = /(?:\b(?:week|wk|round|rd|day|no)\.?|#)\s*$/i;
const GENERIC = new RegExp(`(?:${LABEL}|\\b(?:golf|tournament|the|first|one))\\b`, 'gi');

/** "Office Cup - Week 3" gives "Office Cup". Null where no name is left, as of "Week 1". */
export function seriesName(roundName: string): string | null {
  const counter = counterIn(roundName);
  const parts = counter
    ? [
        roundName.slice(0, counter.index).replace(COUNTED_AS, ''),
        roundName.slice(counter.index + counter[0].length).replace(TOTAL, ''),
      ]
    : [roundName];
  const name = parts
    .map((part) => part.replace(/^[\s,:)–—-]+|[\s,:(–—-]+$/g, ''))
    .join(' ')
    .trim();
  return name.replace(GENERIC, '').search(/\p{L}/u) < 0 ? null : name;
}

/** "Saturday League 12" gives "Saturday League 13", and a name with no counter gains a 2. */
export function nextName(lastName: string): string {
  const name = lastName.trim();
  const counter = counterIn(name);
  if (!counter) return `${name} 2`;

  const [text, digits, suffix] = counter;
  const after = name.slice(counter.index + text.length);
  const total = TOTAL.exec(after)?.[1];
  const next = Number(digits) === Number(total) ? 1 : Number(digits) + 1;
  const written = suffix
    ? ordinal(next)
    : String(next).padStart(digits.startsWith('0') ? digits.length : 0, '0');
  return name.slice(0, counter.index) + written + after;
}

const ROUNDS_OF_HABIT = 5;

/**
 * The first usual weekday after now that has no round yet, at that day's last local time. The usual weekday is the
 * commonest of the last few rounds, so neither one moved round nor one booked far ahead changes it. Null with no rounds.
 */
export function nextTeeTime(teeTimes: readonly (Date | string)[], now: Date): Date | null {
  const latestFirst = teeTimes.map((teeTime) => new Date(teeTime).getTime()).sort((a, b) => b - a);
  if (latestFirst.length === 0) return null;

  const nextWeek = addWeeks(now, 1).getTime();
  const soFar = latestFirst.filter((time) => time <= nextWeek).slice(0, ROUNDS_OF_HABIT);
  const habit = (soFar.length > 0 ? soFar : latestFirst.slice(-1)).map((time) => new Date(time));
  const onSameDay = (date: Date): number => habit.filter((other) => other.getDay() === date.getDay()).length;
  const usual = habit.reduce((best, date) => (onSameDay(date) > onSameDay(best) ? date : best));
  const today = startOfDay(now).getTime();
  const booked = latestFirst.filter((time) => time >= today);
  // Calendar weeks, not multiples of 168 hours, keep the local time when the clocks change.
  for (let weeks = differenceInCalendarWeeks(now, usual); ; weeks++) {
    const next = addWeeks(usual, weeks);
    if (next > now && !booked.some((time) => isSameDay(time, next))) return next;
  }
}
