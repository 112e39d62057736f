import { MONTH } from '@/golf/words';

const MONTHS = 'janfebmaraprmayjunjulaugsepoctnovdec';
const NOON = 12;

function dayOf(year: string, month: string, day: string): Date | undefined {
  const monthIndex = Number(month) ? Number(month) - 1 : MONTHS.indexOf(month.slice(0, 3).toLowerCase()) / 3;
  const date = new Date(Number(year.padStart(4, '20')), monthIndex, Number(day), NOON);
  return date.getMonth() === monthIndex ? date : undefined;
}

/** The day that a title or a cell names. There is none for 4/5/2027, which could be in April or in May. */
export function dayIn(text: string): Date | undefined {
  // A spreadsheet counts days from the end of 1899, and shows that count in a cell with no date format.
  if (/^[45]\d{4}(\.\d+)?$/.test(text)) return new Date(1899, 11, 30 + parseInt(text, 10), NOON);
  const find = (pattern: string): string[] | undefined =>
    new RegExp(`\\b${pattern}\\b`, 'i').exec(text)?.slice(1);
  const day = '(\\d\\d?)(?:st|nd|rd|th)?';
  const yearFirst = find('(20\\d\\d)[-/.](\\d\\d?)[-/.](\\d\\d?)');
  const dayFirst = find(`${day}[ -](${MONTH})[ ,-]+((?:20)?\\d\\d)(?!:)`);
  const monthFirst = find(`(${MONTH})\\.? ${day},? (20\\d\\d)`);
  const figures = find('(\\d\\d?)[-/.](\\d\\d?)[-/.]((?:20)?\\d\\d)');
  const readings = [
    yearFirst && dayOf(yearFirst[0], yearFirst[1], yearFirst[2]),
    ...[dayFirst, figures].map((parts) => parts && dayOf(parts[2], parts[1], parts[0])),
    ...[monthFirst, figures].map((parts) => parts && dayOf(parts[2], parts[0], parts[1])),
  ].filter((date) => date !== undefined);
  return readings.every((date) => date.getTime() === readings[0].getTime()) ? readings[0] : undefined;
}
