import { parseIndex } from '../notation';
import { quoted } from '../words';
import { HANDICAP, hasWord, isPlainYes, soundsDoubtful } from './vocabulary';

/** Someone named in a list, a chat or a sheet. */
export interface PastedName {
  name: string;
  index: number | null;
  /** A number that may be their index, to take only if the organiser says so. */
  offered?: number;
  /** Why this is not plainly a player who is coming. */
  doubt?: string;
  /** Worth reading, or worth checking, but no reason to leave them out. */
  note?: string;
  warning?: string;
  /** Whatever the text calls it: a number, a tee time or a team. */
  foursome?: string;
  startHole?: number;
  courseHandicap?: number;
  tees?: string;
  cells?: string[];
}

export interface Reading {
  entries: PastedName[];
  /** Titles and sentences. The preview shows them, so that nobody is dropped unseen. */
  skipped: string[];
}

const NAME =
  /^(?:[Pp]layer|[Gg]uest|[Gg]olfer) \d+(?![.,]?\d)|^["“]?\p{L}(?:[\p{L}\p{M}\ufffd'’‘"“”. ]|[-–](?=\p{L})|\B\d)*/u;
const LABEL = `((?:(?:${HANDICAP}|index|idx|whs|hi|plays|off)\\b[.:= ]*)*)`;
const FIGURE = '((?:[+\\-−]|plus )?\\d+(?:[.,]\\d+)?|scr(?:atch)?)(?![\\w:/%])';
const INDEX = new RegExp(`^${LABEL}${FIGURE} ?${LABEL}`, 'i');
/** Emoji, ticks, a chat's bold marks and e-mail addresses. */
const DECORATION =
  /\[[ xX]?\]|(?!\ufffd)[\p{So}\u{1f3fb}-\u{1f3ff}•·→*_~]|\ufe0f|[^\s,;]{1,80}@[^\s,;]+|^\s*@/gu;
const PAYMENT =
  /\b(paid|owes) [£$€]?\d[\d.]*|[£$€] ?\d[\d.]*|\b\d[\d.]* ?([£$€](?!\d)|quid|euros?)| \d+ paid/gi;
const ASIDE =
  /\b((un)?paid|guest|organi[sz]er|captain|cart|buggy|walking|n\/a|nh|tb[ad]|no (handicap|hcp|index))\b|[+(]?\d[\d ()-]{8,}/gi;
const TEES = /\b(black|blue|white|yellow|gold|red|green)( tees?)?\b/i;

export const undecorated = (text: string): string =>
  text.replace(DECORATION, ' ').replace(/\s+/g, ' ').trim();

/** The words that the text starts with, up to the first that is no part of a name. */
export function leadingName(text: string): string {
  const [run = ''] = NAME.exec(text.replace(/ \w\/.*/, '')) ?? [];
  const words = run.trim().split(' ');
  const end = words.findIndex((word) => hasWord(word.replace(/-|^I\./g, 'x'), 'everyday'));
  if (end < 0 || / \d+$/.test(run)) return run.trim();
  const name = words.slice(0, end).join(' ');
  // "Dave will be late" is about Dave.
  return name.replace(/^(\p{Lu}.*?) \p{Ll}+$/u, '$1');
}

/** "Smith, John 12" as "John Smith 12". Null for any other shape. */
export function firstNameFirst(text: string): string | null {
  if (!text.includes(',')) return null;
  const [last, rest = '', ...more] = undecorated(text).split(/, ?(?=\p{L})| and | & /u);
  const first = more.length === 0 && leadingName(last) === last && leadingName(rest);
  return first ? `${first} ${last}${rest.slice(first.length)}` : null;
}

/** An index as written. One that could mean something else, as a minus sign could, is only offered. */
export function indexFrom(written: string, isSure: boolean): Pick<PastedName, 'index' | 'offered' | 'doubt'> {
  const parsed = parseIndex(written.replace(/^([-−]|plus )/i, '+'));
  if ('problem' in parsed) return { index: null, doubt: `${quoted(written)}: ${parsed.problem}` };
  return isSure && !/^[-−]/.test(written) ? parsed : { index: null, offered: parsed.index ?? undefined };
}

/** tail = [index] [remark], which is what follows a name. */
export function readTail(tail: string): Omit<PastedName, 'name'> & { hasRemark: boolean } {
  const bare = tail.replace(PAYMENT, ' ').replace(ASIDE, ' ').replace(TEES, ' ');
  // A dash is a minus sign only with a space before it and none after.
  const text = bare.replace(/^[-–—]|[-–—](?!\d)|[()[\]]/g, ' ').replace(/^[\s,.:;=!]+/, '');
  const [found = '', before, written = '', after] = INDEX.exec(text) ?? [];
  const rest = text.slice(found.length);
  const hasRemark = /[\p{L}\d?+]/u.test(rest) && !isPlainYes(rest);
  // 8.30 may be a time, +1 a guest, and the 9 of "9 holes" neither.
  const isPlain = /^\+?\d+[.,]\d$/.test(written) || (/^\w*$/.test(written) && !hasRemark);
  return {
    ...indexFrom(written, Boolean(before || after) || isPlain),
    tees: TEES.exec(tail)?.[1],
    hasRemark,
  };
}

/** entry = name tail. The name is empty where the text starts with none. */
export function readEntry(text: string): PastedName {
  const plain = undecorated(text);
  const name = leadingName(plain);
  const { hasRemark, ...tail } = readTail(plain.slice(name.length));
  const doubt = hasRemark || soundsDoubtful(text) ? `Written as ${quoted(text)}` : tail.doubt;
  return { ...tail, name: name.replace(/(\p{L}{3})\.$| ?\.{2,}$/u, '$1'), doubt };
}
