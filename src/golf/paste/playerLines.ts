import { foldText } from '../names';
import { isBlankIndex, isIndexLike, readEntry, type Reading, splitEntry, undecorated } from './playerEntry';
import { atFullStops, hasFullStop } from './fullStops';
import { isHeading, listsAbsentees } from './playerHeadings';

interface Line {
  line: number;
  /** Without its bullet or list number. */
  text: string;
  isItem: boolean;
  /** A number before the name that no full stop or bracket marks as the list's own. */
  leading?: string;
}

const CHAT_STAMP = /^\[?\d[\d/.:, -]{8,}(?:[ap]m)?[\d/., ]*(?:\]| -) ([^:]{1,40}): ?/i;
const SAYS_YES = /^((i ?a?m|count me) )?in( too| please)?$|^(me|yes)( too| please)?$|^$/;
const BULLET =
  /^(?:#?\d{1,3}[.)]+(?!\d)|\(\d{1,3}\)|#\d{1,3}|[a-z]\)|(?:\d\ufe0f?\u20e3)+|🔟|[-–—•·‣◦▪]|\* |\[[ xX]?\])\s*/u;
const LEADING_NUMBER = /^(\+?\d{1,3}(?:[.,]\d)?)(?:\s*[-–—:,;\t]\s*|\s+)(?![\d\s]|[ap]m\b)/i;
const TEE_TIME = /^\d\d?[:.]\d\d ?(?:[ap]m)?[\s\-–—:,]+/i;
const SEPARATOR = /\s*[\t|;&]\s*|\s*,\s*(?:and )?|\s(?:and|vs?\.?|\+(?= \p{L}))\s|\s?\/\s?(?=\p{L}{2})/u;
/** Bullets, ticks and trailing dots part the players of a list that has lost its line breaks. */
const MARK_BETWEEN = /(?: [•·]| ?[✅✔☑✓]\ufe0f?|\.{3}) (?=\p{Lu})|。/gu;

/** Parts "1. Ana 2. Ben" with semicolons, so that the 2 is not taken for Ana's index. */
function withoutRunOnNumbers(message: string): string {
  let last = Number(/^(\d{1,3})[.)] ?\p{L}/u.exec(message)?.[1]);
  return message.replace(/,? (\d{1,3})[.)] ?(?=\p{L})/gu, (whole, number: string) => {
    if (Number(number) !== last + 1) return whole;
    last++;
    return '; ';
  });
}

function toLine(raw: string, line: number): Line {
  const sender = CHAT_STAMP.exec(raw)?.[1];
  const message = raw
    .replace(CHAT_STAMP, '')
    .replace(/ ?<\S+@\S+>/g, '')
    .trim();
  if (sender && SAYS_YES.test(foldText(message)) && !/[👎❌]/u.test(message))
    return { line, text: sender, isItem: true };
  const text = withoutRunOnNumbers(message).replace(BULLET, '');
  if (text !== message) return { line, text, isItem: true };
  const leading = isHeading(undecorated(text)) ? undefined : LEADING_NUMBER.exec(text)?.[1];
  return { line, text: leading ? text.replace(LEADING_NUMBER, '') : text, isItem: Boolean(leading), leading };
}

/** A line's players, each with the index that follows them. */
function pieces(text: string): string[] {
  const parts = text
    .replace(MARK_BETWEEN, ';')
    .replace(/(^|[^,\d.])(\d+),(\d)(?!\d)/g, '$1$2.$3')
    .replace(/, ?([js]n?r\b)/gi, ' $1')
    // Quotation marks keep "Smith, John" together.
    .replace(/"([^",]+), ?([^",]+)"/g, '$2 $1')
    .replace(/(^|[,;\t] ?)"([^"]*)"(?=$|[,;\t])/g, '$1$2')
    .replace(/\([^)]*\)/g, (aside) => aside.replace(/[,;]/g, ''))
    .split(SEPARATOR)
    .flatMap(atFullStops)
    .map((part) => part.trim())
    .filter((part) => !isBlankIndex(part) && foldText(part) !== '');
  return parts.reduce<string[]>((players, part) => {
    const isNoName = isIndexLike(part) || part.includes('@', 1) || splitEntry(`x ${part}`).name === 'x';
    if (!isNoName || players.length === 0) return [...players, part];
    return part.includes('@') ? players : [...players.slice(0, -1), `${players[players.length - 1]} ${part}`];
  }, []);
}

const hasIndex = (text: string): boolean => splitEntry(text).indexText !== '';

/** "Smith, John" and "Ana, Ben" have the same shape. */
function mayBeOneName(text: string): boolean {
  const parts = pieces(text);
  return (
    parts.length === 2 &&
    /^[^&/;"]+[,\t]/.test(text) &&
    !hasIndex(parts[0]) &&
    parts.some((part) => !splitEntry(part).name.includes(' '))
  );
}

/** What the list as a whole says about how to read each of its lines. */
function habits(lines: Line[]) {
  const players = lines.filter(({ text, isItem }) => isItem || !isHeading(undecorated(text)));
  const twoPart = players.filter(({ text }) => mayBeOneName(text));
  const mostlyTwoPart = twoPart.length > 1 && twoPart.length * 2 > players.length;
  const items = lines.filter((line) => line.isItem);
  return {
    mostlyTwoPart,
    surnamesFirst: mostlyTwoPart && twoPart.some(({ text }) => hasIndex(text)),
    indexesFirst: lines.some(({ leading }) => /\D/.test(leading ?? '')),
    givesIndexes: players.some(({ text }) => hasIndex(text) && !/\+ ?1$/.test(undecorated(text))),
    listNumbers: new Set(lines.map(({ leading }) => Number(leading))),
    firstItem: items.length > 1 ? items[0].line : 0,
    isOneLine: lines.length === 1,
  };
}

function readPlayers({ line, text, leading }: Line, list: ReturnType<typeof habits>): Reading[] {
  const refuse = (problem: string): Reading[] => [{ line, problem }];
  const parts = pieces(text);
  if (leading && !hasIndex(text)) {
    if (list.indexesFirst) return [{ line, ...readEntry(text, leading) }];
    const nth = Number(leading);
    if (nth !== 1 && !list.listNumbers.has(nth - 1) && !list.listNumbers.has(nth + 1)) {
      return refuse(`Is ${leading} an index or a place in the list? Write an index after the name.`);
    }
  }
  if (mayBeOneName(text)) {
    if (list.surnamesFirst) return [{ line, ...readEntry(parts.join(', ')) }];
    if (list.mostlyTwoPart || hasIndex(text)) {
      return refuse(`Is “${text}” one player or two? Give each player a line, first name first.`);
    }
  }
  if (parts.some(hasFullStop)) return refuse(`Is “${text}” one player or two? Put a comma between players.`);
  if (list.isOneLine && parts.length === 1 && splitEntry(text).name.split(' ').length > 3) {
    return refuse(`Is “${text}” one player or several? Put commas between players.`);
  }
  return parts.flatMap((part) =>
    !list.givesIndexes && /\+ ?1$/.test(undecorated(part))
      ? refuse(`Is “${part}” a guest or a plus handicap? Name the guest, or write +1.0.`)
      : [{ line, ...readEntry(part) }],
  );
}

/** Parts "Group 1: Ana, Ben" or "8:30 Ana, Ben" into its label and its players. */
function labelled(text: string): { label: string; rest: string } | null {
  const time = TEE_TIME.exec(text)?.[0];
  const label = time ?? /^[^:]+:(?!\d\d)/.exec(text)?.[0];
  if (!label) return null;
  const rest = text.slice(label.length).trim();
  const isLabel = time || listsAbsentees(label) || isHeading(undecorated(label.slice(0, -1)));
  return isLabel && /^\P{N}*\p{L}{2}/u.test(rest) && !isHeading(rest) ? { label, rest } : null;
}

/** Reads a list as it is typed or sent in a chat: a player or several to a line, among titles and remarks. */
export function readPlayerLines(text: string): Reading[] {
  const lines = text
    .split('\n')
    .map((raw, i) => toLine(raw.trim(), i + 1))
    .filter((line) => foldText(line.text) !== '');
  const list = habits(lines);
  let section = '';

  return lines.flatMap((entry, nth): Reading[] => {
    const { line, isItem } = entry;
    const plain = undecorated(entry.text);
    const parted = labelled(entry.text);
    if (!parted && !isItem) {
      const isPreamble = line < list.firstItem && !/\d[.,]\d/.test(plain);
      if (isHeading(plain) || listsAbsentees(plain) || isPreamble) {
        section = plain;
        return [{ line, skipped: entry.text }];
      }
      const standsApart = nth === 0 && lines[1]?.line > line + 1 && lines[2]?.line === lines[1].line + 1;
      if (standsApart && plain.includes(' ') && !hasIndex(plain) && pieces(plain).length === 1) {
        return [
          { line, problem: `Is “${plain}” a title? If it is a player, take out the empty line below.` },
        ];
      }
    }
    const under = parted?.label ?? section;
    const players = parted?.rest ?? entry.text;
    if (listsAbsentees(under)) {
      return [
        { line, problem: `“${players}” is listed under “${under.replace(/:$/, '')}”, so is left out.` },
      ];
    }
    return readPlayers({ ...entry, text: players }, list);
  });
}
