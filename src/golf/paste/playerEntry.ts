import { foldText } from '../names';
import { parseIndex } from '../notation';

export interface Entry {
  name: string;
  index: number | null;
}

/** What one piece of pasted text turned out to be. */
export type Reading = { line: number } & (Entry | { problem: string } | { skipped: string });

const INDEX_WORD = '(?:handicap index|handicap|h/?cap|h/?cp|h/c|hdcp|hc|index|idx|whs|hi)';
const INDEX_VALUE = '(?:(?:[+\\-−] ?|plus )?\\d+(?:[.,]\\d+)?|\\bscr(?:atch)?\\b)';
const NO_INDEX = /^(|[-–—?]+|#?n\/?a|nh|none|null|nan|tb[acd]|unknown|no (handicap|hcp|index))$/i;
const TRAILING_INDEX = new RegExp(
  `(?:\\b(?:${INDEX_WORD}|plays off|off)[.:= ]*)?(${INDEX_VALUE})(?: ?${INDEX_WORD})?[)\\]. ]*$`,
  'i',
);
const TRAILING_NO_INDEX = /[ (](n\/a|nh|tb[acd]|no (handicap|hcp|index))\)?$/i;

/** Emoji, ticks, bullets and a chat's bold marks. */
const DECORATION = /\[[ xX]?\]|\d\ufe0f?\u20e3|[\p{So}\u{1f3fb}-\u{1f3ff}•·‣◦▪→*_>]|\ufe0f|\u200d/gu;
const REMARK =
  /(?:[-–—,(] ?|\s)(in|yes|paid|unpaid|owes|confirmed|guest|organi[sz]er|captain|cart|buggy|walking)[)!.]*(?= [\d(+]|$)/gi;
const DOUBT =
  /[❌❎✗✘✖🚫👎❓]|~.+~|\p{L} ?\?|[-–—( ](out|maybe|reserve|sub|away|cancell?ed|withdrawn|injured)\)?$/iu;
/** Only in lower case, since several are also names. */
const SENTENCE_WORDS =
  /(^| )([Ii]['’]m|is|are|in|on|at|to|the|for|not|you|we|me|it|there|all|or|with|plus|x|please|can['’]?t)( |$)/;
/** The number in "Guest 2" is part of the name. */
const STAND_IN = /^(player|guest|golfer) ?\d+(?![.,]?\d)/i;
const MAX_NAME_WORDS = 5;

export const undecorated = (text: string): string =>
  text.replace(DECORATION, ' ').replace(/\s+/g, ' ').trim();

/** Whether a cell holds a number that is meant as an index, right or wrong. */
export const isIndexLike = (cell: string): boolean => new RegExp(`^['(]?${INDEX_VALUE}\\)?$`, 'i').test(cell);

export const isBlankIndex = (cell: string): boolean => NO_INDEX.test(cell);

/** "Smith, John" as "John Smith", and "Love, Jr." as it stands. */
function firstNameFirst(name: string): string {
  const [last, first, ...rest] = name.split(/ ?, ?/);
  if (!first || rest.length > 0 || /^\d/.test(first)) return name;
  return /^(jn?r|sn?r|i{2,3})\.?$/i.test(first) ? `${last} ${first}` : `${first} ${last}`;
}

/** Parts "Ana (hcp 4.1)" into the name and the index as written, which is empty if there is none. */
export function splitEntry(text: string): { name: string; indexText: string } {
  const plain = undecorated(text)
    .replace(REMARK, (remark, word: string) => (/^ [A-Z][a-z]/.test(remark) && word === 'In' ? remark : ''))
    .replace(TRAILING_NO_INDEX, '')
    // A dash is a minus sign only with a space before it and none after.
    .replace(/(\p{L})[-–—](?=[\d+])|[-–—] /gu, (dash, letter?: string) => (letter ? `${letter} ` : '– '))
    .replace(/ –(?=\d)/, ' -');
  const match = TRAILING_INDEX.exec(plain);
  const found = match && match.index >= (STAND_IN.exec(plain)?.[0].length ?? 0) ? match : null;
  const name = plain.slice(0, found?.index).replace(/^[@\-–—\s]+|[-–—:=,([@!\s]+$|\s?\.{2,}\s*$/g, '');
  return { name, indexText: found?.[1] ?? '' };
}

const isName = (name: string): boolean =>
  foldText(name) !== '' &&
  !/[\d@:;=!<\ufffd]|– /.test(name.replace(STAND_IN, '')) &&
  !SENTENCE_WORDS.test(name) &&
  name.split(' ').length <= MAX_NAME_WORDS;

/** Reads one player. `indexCell` is their index where it has a cell of its own. */
export function readEntry(text: string, indexCell = ''): Entry | { problem: string } {
  if (DOUBT.test(text.trim())) {
    return { problem: `“${text.trim()}” may not be playing. Leave just the name if they are.` };
  }
  const { name, indexText } = splitEntry(text);
  if (name === '') return { problem: `“${`${text} ${indexCell}`.trim()}” has no name beside it.` };
  if (!isName(name) || (indexText !== '' && !isBlankIndex(indexCell))) {
    return { problem: `“${text.trim()}” does not read as a player. Write a name, then any index: Ana 12.4.` };
  }
  const written = isBlankIndex(indexCell) ? indexText : indexCell;
  const parsed = parseIndex(written.replace(/^['(]|\)$/g, '').replace(/^plus /i, '+'));
  if ('problem' in parsed) return { problem: `${firstNameFirst(name)} has “${written}”. ${parsed.problem}` };
  return { name: firstNameFirst(name), index: parsed.index };
}
