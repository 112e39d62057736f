import { MONTH, quoted } from '../words';
import { type PastedName, firstNameFirst, leadingName, readEntry, type Reading, undecorated } from './entry';
import { heeding, isHeading, type Section, sectionUnder } from './sections';
import { mostly } from './text';
import { wordsOf } from './vocabulary';

const BULLET =
  /^(?:[#(]?\d{1,3}(?:[.)]+(?!\d)| ?[-–:,]?\s(?![ap]m\b))|[a-z]\)|(?:\d\ufe0f?\u20e3)+|[-–—•·‣◦▪](?!-)|\* )\s*/u;
/** "8:30", "Group 1:" or "Out -", before the names on its line. */
const LABEL = /^(?:\D*\d+\W+)?\d\d?[:.]\d\d(?: ?[ap]m)?[\s:,)–-]+|^[^:]+:(?!\d)|^.+? [-–] /i;
const SEPARATOR = /[\t|;]|,(?!\d\b(?![.,]\d)|[^(]{0,60}\))| ?[&+/@] ?(?=\p{Lu}\p{L})| (?:&|and|vs?\.?) /u;
/** Bullets, ticks and full stops part the names of a list that has lost its line breaks. */
const RUN_ON =
  /(?: [•·]| ?[✅✔☑✓]\ufe0f?|\.{3}|(\b(?!Mrs|Rev|Prof|Capt|[Hh]cp)[A-Za-z]{3,}|\d)\.) (?=\p{Lu})/gu;
const MAIL_HEADER = /^(from|to|b?cc|subject|date|sent):/i;
const SIGN_OFF = /^((\w{4} )?(thank|cheers|regards|wishes|sincerely|yours)|best\W*$|sent from|--$)/i;
const TICK = /[✅✔☑✓]|\[x\]/iu;
const DAY = new RegExp(`^${MONTH} \\d+$`, 'i');
export const MAY_BE_TITLE = 'May be a title';
const SIGNATURE: Section = { doubt: 'Below the end of the message' };

/** names = entry {separator entry}. A piece with no name, such as an index, belongs to the one before it. */
function readNames(text: string): PastedName[] {
  const pieces: string[] = [];
  for (const part of text.replace(RUN_ON, '$1;').split(SEPARATOR)) {
    if (pieces.length === 0 || leadingName(undecorated(part))) pieces.push(part);
    else if (part.trim()) pieces[pieces.length - 1] += `, ${part.trim()}`;
  }
  const entries = pieces.map(readEntry).filter(({ name }) => name);
  if (pieces.length === 1) return entries;
  // In "Ana, Ben and Cal are out" the remark is about them all, unless it is in brackets.
  if (pieces.some((piece) => readEntry(piece.replace(/\(.*?\)|\?/g, '').replace(/[\d.]*\d/g, '1')).doubt)) {
    const names = entries.filter(({ name }) => /^\P{Ll}/u.test(name) || text === text.toLowerCase());
    return names.map((entry) => ({ ...entry, doubt: `Written as ${quoted(text)}` }));
  }
  // In "Jay + Ken 6" the number may be the pair's.
  const isShared = /[&/]|\+\D| and /.test(text) && entries.slice(0, -1).every(({ index }) => index === null);
  if (!isShared) return entries;
  return entries.map((entry) => ({ ...entry, index: null, offered: entry.index ?? entry.offered }));
}

function linesOf(text: string): { text: string; isItem: boolean; aside?: string }[] {
  const lines = text
    .replace(/^[>\t ]+|^player \d+: |,(?= [js]n?r\b)/gim, '')
    .replace(/^(\+?\d\d?[.,]\d) (\D+?)$/gm, '$2 $1')
    .replace(/ ([yn])$/gim, (mark, letter) => (/ y$/im.test(text) ? (/y/i.test(letter) ? '' : ' no') : mark))
    // An e-mail's recipients, as in "Lee, Ana"; "Cho, Ben", take a line each.
    .replace(/(^|[;,] )"([^",\n]+, [^",\n]+)"|; (?=[^;,\n]+, \p{Lu})/gmu, (_, __, name = '') => `\n${name}`)
    // "1. Ana 2. Ben" is two lines, or the 2 would be Ana's index.
    .replace(/(^| )1[.)] ?\p{L}.* 2[.)] ?\p{L}.*/gmu, (line) => line.replace(/,? (?=\d+[.)] ?\p{L})/gu, '\n'))
    .split('\n');
  const lacks = (mark: RegExp, doubt: string): ((line: string) => string | undefined) => {
    const isUsual = lines.filter((line) => mark.test(line)).length > 1;
    return (line) => (isUsual && !mark.test(line) ? doubt : undefined);
  };
  const [apart, unticked] = [lacks(BULLET, 'Stands apart from the list'), lacks(TICK, 'Has no tick')];
  // A first line stands out by a gap or a heading below it, or by having no index where all the rest do.
  const [top, ...rest] = lines.slice(lines.findIndex(Boolean));
  const standsOut = rest[1] && (isHeading(rest[0]) ? rest[2] : rest.every((line) => /\d|^$/.test(line)));
  const title = (standsOut && /^\S+ \D+$|,$/.test(top)) || DAY.test(top) ? top : undefined;
  return lines.flatMap((line) => {
    const [bare, isItem] = [line.replace(BULLET, '').trim(), BULLET.test(line)];
    const aside = apart(line) ?? unticked(line) ?? (line === title ? MAY_BE_TITLE : undefined);
    return /[\p{L}\d]|^--$/u.test(bare) ? { text: bare, isItem, aside } : [];
  });
}

/** list = {heading | [bullet] [label] names}. It says how it read any lines such as "Smith, John". */
export function readList(pasted: string, surnamesFirst?: boolean): Reading & { surnamesFirst?: boolean } {
  const lines = linesOf(pasted);
  const named = lines.map(({ text }) => text).filter((text) => !isHeading(text));
  const isOneName = (text: string) => firstNameFirst(text) && !/^\p{Lu}\S* \S+, \S+ \p{L}{2}/u.test(text);
  const isTurned = surnamesFirst ?? (named.length > 1 && mostly(named, isOneName));
  const { entries, skipped }: Reading = { entries: [], skipped: [] };
  let section: Section = {};

  for (const { text, isItem, aside } of lines) {
    const [start = ''] = LABEL.exec(text) ?? [];
    const label = isHeading(start.replace(/:$/, '')) ? start : '';
    const rest = text.slice(label.length);
    const isMail = MAIL_HEADER.test(text) || SIGN_OFF.test(text) || (section === SIGNATURE && !isItem);
    const hasColon = /:\W*$/.test(text);
    const isTitle = hasColon || (!isItem && isHeading(rest) && !/,.* and /.test(rest));
    const found = isMail || isTitle ? [] : readNames((isTurned && firstNameFirst(rest)) || rest);
    if (found.length === 0 || !leadingName(undecorated(rest))) skipped.push(text);

    const { doubt = label ? undefined : aside, foursome } = label ? sectionUnder(label, true) : section;
    entries.push(...found.map((entry) => ({ ...entry, foursome, doubt: entry.doubt ?? doubt })));

    const followsPlayers = entries.some((entry) => !entry.doubt);
    const isLabel = hasColon || (isTitle && !isMail && (followsPlayers || wordsOf(text).length < 7));
    if (SIGN_OFF.test(text) && entries.length > 0) section = SIGNATURE;
    else if (isLabel) section = sectionUnder(text, followsPlayers);
  }
  const heeded = heeding([...skipped, ...named.filter((text) => /^\S+( \p{Ll}\S*){2}/u.test(text))], entries);
  return { entries: heeded, skipped, surnamesFirst: named.some(isOneName) ? isTurned : undefined };
}
