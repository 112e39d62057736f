import { MAX_INDEX, MIN_INDEX } from './handicap';

const MINUS = '−';

/** Reads an index as golfers write it. A plus index comes back negative, and empty text is no index. */
export function parseIndex(text: string): { index: number | null } | { problem: string } {
  const typed = text.normalize('NFKC').trim();
  if (typed === '') return { index: null };
  if (/^scr(atch)?\.?$/i.test(typed)) return { index: 0 };

  const parts = /^([+\-−–]?)\s*(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/.exec(typed);
  if (!parts) return { problem: 'Enter a handicap index such as 12.4, or +2.2 for a plus handicap.' };
  const [, sign, whole, decimals = ''] = parts;
  if (/[1-9]/.test(decimals.slice(1))) {
    return { problem: 'A handicap index has one decimal place, such as 12.4.' };
  }

  const size = Number(`${whole || 0}.${decimals || 0}`);
  if (size === 0) return { index: 0 };
  if (sign !== '' && sign !== '+') {
    return { problem: `An index has no minus sign. Write +${size} for a plus handicap, or else ${size}.` };
  }
  const index = sign === '+' ? -size : size;
  if (index < MIN_INDEX || index > MAX_INDEX) {
    return { problem: `A handicap index runs from ${formatIndex(MIN_INDEX)} to ${formatIndex(MAX_INDEX)}.` };
  }
  return { index };
}

/** NaN unless the text is a plain number, which may have a decimal comma and a percent or currency sign. */
export function parseNumber(text: string): number {
  const plain = text
    .normalize('NFKC')
    .replace(/[%\p{Sc}]/u, '')
    .trim()
    .replace(/^[−–]/, '-');
  // Three digits after a comma or a point may be thousands.
  return /^[+-]?(?=[.,]?\d)\d*([.,]\d{0,2})?$/.test(plain) ? Number(plain.replace(',', '.')) : NaN;
}

/** "12.4" or "+2.2". No index is empty text, as `parseIndex` reads it. */
export function formatIndex(index: number | null): string {
  if (index === null) return '';
  const size = Math.abs(index).toFixed(1);
  return index < 0 && size !== '0.0' ? `+${size}` : size;
}

export const formatHandicap = (handicap: number): string => (handicap < 0 ? `+${-handicap}` : `${handicap}`);

export const formatStrokes = (strokes: number): string =>
  `${formatHandicap(strokes)} ${Math.abs(strokes) === 1 ? 'stroke' : 'strokes'}`;

/** "5" or "2.50". The app knows no currency. */
export const formatMoney = (cents: number): string => (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);

export function formatToPar(toPar: number): string {
  if (toPar === 0) return 'E';
  return toPar > 0 ? `+${toPar}` : `${MINUS}${-toPar}`;
}

const TWELFTHS = ['', '¹⁄₁₂', '⅙', '¼', '⅓', '⁵⁄₁₂', '½', '⁷⁄₁₂', '⅔', '¾', '⅚', '¹¹⁄₁₂'];

/** "14", "2½", "1⅓" or "−3". A share with no such fraction, as among five, has decimals: "0.4". */
export function formatPoints(points: number): string {
  const sign = points < 0 ? MINUS : '';
  const twelfths = Math.abs(points) * TWELFTHS.length;
  const parts = Math.round(twelfths);
  if (Math.abs(twelfths - parts) > 1e-6) return `${sign}${Number(Math.abs(points).toFixed(2))}`;
  if (parts === 0) return '0';
  return `${sign}${Math.floor(parts / TWELFTHS.length) || ''}${TWELFTHS[parts % TWELFTHS.length]}`;
}

/** "1", "T2", or a dash for a player with no score. */
export function formatRank(rank: number | null, tied: boolean): string {
  if (rank === null) return '–';
  return `${tied ? 'T' : ''}${rank}`;
}

export function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${(!isTeen && ['th', 'st', 'nd', 'rd'][place % 10]) || 'th'}`;
}

const SCORE_NAMES = ['albatross', 'eagle', 'birdie', 'par', 'bogey', 'double bogey', 'triple bogey'];

/** "birdie", "double bogey", "5 over". */
export function scoreName(strokes: number, par: number): string {
  if (strokes === 1) return 'hole in one';
  const toPar = strokes - par;
  return SCORE_NAMES[toPar + 3] ?? `${Math.abs(toPar)} ${toPar > 0 ? 'over' : 'under'}`;
}
