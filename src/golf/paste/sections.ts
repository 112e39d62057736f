import { foldText } from '../names';
import { MONTH, quoted } from '../words';
import { type PastedName, leadingName, undecorated } from './entry';
import { hasWord, soundsDoubtful, wordsOf } from './vocabulary';

/** What a heading says of the names below it. */
export type Section = Pick<PastedName, 'doubt' | 'foursome'>;

const DATE = new RegExp(
  `^(mon|tues?|wed|thur?s?|fri|sat|sun) (\\d|${MONTH})|\\d(st|nd|rd|th)\\b|\\b20\\d\\d$`,
);
const FOURSOME =
  /^(group|foursome|fourball|team|match|flight|tee|hole|game) ?(\d+|[a-z]\b)|^\d\d? \d\d( ?[ap]m)?$/;
const PLAYING =
  /\b(in|playing|players|confirmed|yes|going|men|gents|ladies|women|members|guests|team|room|cart)\b/;

/** Whether a line is a title, a date or a label. Nobody ends one with a decimal, as "Tom Cup 12.4" does. */
export function isHeading(line: string): boolean {
  const text = undecorated(line);
  const isTitle = hasWord(text.split(/[,(\d]| - /)[0], 'title') || DATE.test(foldText(text));
  return leadingName(text) === '' || text.endsWith(':') || (isTitle && !/\d[.,]\d\)?$/.test(text));
}

/** Once players have been listed, a new heading must say that its names play too. */
export function sectionUnder(line: string, followsPlayers: boolean): Section {
  const [heading, words] = [undecorated(line).replace(/[\s:,–-]+$/, ''), foldText(line)];
  const isDoubtful =
    soundsDoubtful(line) || /\b(last week|winner|result|standings|scores|wait list)/.test(words);
  if (!isDoubtful && FOURSOME.test(words)) return { foursome: heading };
  return isDoubtful || (followsPlayers && !PLAYING.test(words))
    ? { doubt: `Listed under ${quoted(heading)}` }
    : {};
}

/** Doubts whoever a sentence such as "Sadly Ben has dropped out" is about. */
export function heeding(sentences: string[], entries: PastedName[]): PastedName[] {
  const about = (text: string) =>
    wordsOf(text.replace(/['’]s\b/g, '')).map((word) => [word, `See ${quoted(text)}`] as const);
  const doubts = new Map(sentences.filter(soundsDoubtful).flatMap(about));
  return entries.map((entry) => ({ ...entry, doubt: entry.doubt ?? doubts.get(wordsOf(entry.name)[0]) }));
}
