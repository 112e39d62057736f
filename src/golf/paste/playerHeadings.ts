import { foldText } from '../names';
import { MONTH } from '../words';

const TITLE_WORDS =
  /\b(golf|outing|league|tournament|society|cup|open|classic|scramble|medal|trophy|championship|invitational|players|golfers|names?|handicaps?|hcps?|list|roster|entries|line ?up|sign ?ups?|playing|confirmed|tees?|group|foursome|fourball|flight|team|report|export(ed)?|generated)\b|^(week|round|total|average|page|sheet|source|notes?)\b/;
const STARTS_WITH_DAY =
  /^(this |next )?((mon|tues|wednes|thurs|fri|satur|sun)day\b|(mon|tue|wed|thu|fri|sat|sun) \d+ ?[a-z]|today|tomorrow|in$)/;
const TIME_OR_NUMERIC_DATE = /\d:\d\d|\d ?[ap]m\b|\d[/.-]\d+[/.-]\d|\b20\d\d\b|\b\d+(st|nd|rd|th)\b/i;
/** With a day of the week or a time it is caught above; alone, "3 May" may be third in a list. */
const DAY_AND_MONTH = new RegExp(`\\D \\d+ ${MONTH}$|^[1-3]\\d ${MONTH}$`);
const ABSENT =
  /^(out|away|absent|apologies|maybes?|reserves?|subs?|standby|wait(ing)? ?list|not (playing|available|coming)|cant (make it|play)|unavailable)$/;

/** Whether a line is a title, a date or a label rather than a player. */
export function isHeading(text: string): boolean {
  const words = foldText(text);
  // Nobody titles a list with a decimal, so "Tom Cup 12.4" is a player.
  if (/\p{L}[ ,(:]+\+?\d\d?[.,]\d\)?$/u.test(text)) return false;
  return (
    /:$|^#|^sep=/.test(text) ||
    /^who ?i?s\b/.test(words) ||
    TITLE_WORDS.test(words.replace(/ (handicap|hcp|confirmed)( \d+)?$| \d+ (handicap|hcp)$/, '')) ||
    STARTS_WITH_DAY.test(words) ||
    TIME_OR_NUMERIC_DATE.test(text) ||
    DAY_AND_MONTH.test(words)
  );
}

/** Whether a heading or label introduces people who are not in the field. */
export const listsAbsentees = (text: string): boolean => ABSENT.test(foldText(text));
