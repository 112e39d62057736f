import Papa from 'papaparse';

const MAX_PASTE_LENGTH = 200_000;
export const TOO_LONG = 'That is too much text to read. Copy only the rows that you need.';
const MAX_LINES = 3_000;
const MAX_LINE_LENGTH = 5_000;
const MAX_CELLS = 400;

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
  const isTooWide = (line: string) =>
    line.length > MAX_LINE_LENGTH || line.split(/[\t|;,]+/).length > MAX_CELLS;
  return lines.length > MAX_LINES || lines.some(isTooWide);
}

/** One kind of line ending and of space, plain digits and punctuation, and no invisible marks or code fences. */
export const plainText = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?![\t\n])[\p{Cc}\p{Cf}]|^(```|sep=).*/gmu, '')
    .replace(/ {2,}/g, ' ')
    .replace(/[、。]/g, ',');

/** Undoes a spreadsheet's spellings: an apostrophe that guards text, and 1.2E+01 or 12.0 for 12. */
function plainCell(cell: string): string {
  const text = cell.replace(/\s+/g, ' ').replace(/^ ?'(?=[=+\-@\d])|^ | $/g, '');
  return /^\d+(\.\d+)?e[+-]?\d\d?$|^\d+\.0$/i.test(text) ? String(Number(text)) : text;
}

/** The rows that hold a letter or a digit, which leaves out empty ones and a table's rules. */
export function delimitedRows(text: string, delimiter: string): Row[] {
  const tight = text.replaceAll(`${delimiter} "`, `${delimiter}"`);
  const parse = (fastMode: boolean) => Papa.parse<string[]>(tight, { delimiter, newline: '\n', fastMode });
  const quoted = parse(false);
  // A stray quotation mark, as in a nickname, must not swallow the lines after it.
  const { data } = quoted.errors.length > 0 ? parse(true) : quoted;

  let nextLine = 1;
  return data
    .map((cells) => {
      const line = nextLine;
      nextLine += cells.join('').split('\n').length;
      return { line, cells: cells.map(plainCell) };
    })
    .filter(({ cells }) => cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)));
}

export function mostly<Item>(items: readonly Item[], test: (item: Item) => unknown): boolean {
  const half = items.length / 2;
  let [passed, failed] = [0, 0];
  // Stops once the rest cannot change the answer.
  items.some((item) => (test(item) ? ++passed > half : ++failed >= half));
  return passed > half;
}
