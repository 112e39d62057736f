import { foldText } from '../names';

const TITLE_WORDS =
  /\b(golf|outing|league|tournament|society|cup|open|classic|scramble|medal|trophy|championship|invitational|players|golfers|names?|handicaps?|hcps?|list|roster|entries|line ?up|sign ?ups?|playing|confirmed|tees?|group|foursome|fourball|flight|team|week|round|total|average|report|export(ed)?|generated|page|sheet|source|notes?)\b/;
const STARTS_WITH_DAY =
  /^(this |next )?((mon|tues|wednes|thurs|fri|satur|sun)day\b|(mon|tue|wed|thu|fri|sat|sun) \d+ ?[a-z]|today|tomorrow|in$)/;
const DATE_OR_TIME =
  /\d:\d\d|\d ?[ap]m\b|\d[/.-]\d+[/.-]\d|\b20\d\d\b|\b\d+(st|nd|rd|th)\b|\d (jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;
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
    DATE_OR_TIME.test(text)
  );
}

/** Whether a heading or label introduces people who are not in the field. */
export const listsAbsentees = (text: string): boolean => ABSENT.test(foldText(text));
