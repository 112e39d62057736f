import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Without it, Excel reads accents in the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** A file for a spreadsheet. Text that would run there as a formula gets an apostrophe, so give numbers as numbers. */
export const csvText = (rows: CsvCell[][]): string =>
  `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: true })}\r\n`;

/** A title as a name that every file system accepts. */
export function fileName(title: string, extension: string): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ');
  return `${[...words].slice(0, 60).join('').trim() || 'Golf'}.${extension}`;
}
