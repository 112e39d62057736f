import Papa from 'papaparse';

const MAX_PASTE_LENGTH = 50_000;
export const TOO_LONG = 'That is too much text to read. Copy only the rows that you need.';
const MAX_LINES = 2_000;
const MAX_LINE_LENGTH = 5_000;
const MAX_CELL_LENGTH = 500;

/** In the order tried: a comma is the likeliest to be something other than a delimiter. */
export const DELIMITERS = ['\t', '|', ';', ','];

export interface Row {
  /** From 1, as the person sees their text. */
  line: number;
  cells: string[];
}

export function isTooLong(text: string): boolean {
  if (text.length > MAX_PASTE_LENGTH) return true;
  const lines = text.split(/\r\n?|\n/);
  const hasLongCell = (line: string): boolean =>
    line.split(/[\t|;,]/).some((cell) => cell.trim().length > MAX_CELL_LENGTH);
  return lines.length > MAX_LINES || lines.some((line) => line.length > MAX_LINE_LENGTH || hasLongCell(line));
}

/** One kind of line ending and of space, plain digits and punctuation, and no invisible marks. */
export const plainText = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[\ufeff\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g, '')
    .replace(/ {2,}/g, ' ')
    .replace(/、/g, ',');

/** The rows that hold a letter or a digit, which leaves out empty ones and a table's rules. */
export function delimitedRows(text: string, delimiter: string): Row[] {
  const parse = (fastMode: boolean): Papa.ParseResult<string[]> =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', fastMode });
  const quoted = parse(false);
  // A stray quotation mark, as in a nickname, must not swallow the lines after it.
  const { data } = quoted.errors.length > 0 ? parse(true) : quoted;

  let nextLine = 1;
  return data
    .map((cells) => {
      const line = nextLine;
      nextLine += cells.join('').split('\n').length;
      return { line, cells: cells.map((cell) => cell.replace(/\s+/g, ' ').trim()) };
    })
    .filter(({ cells }) => cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)));
}
