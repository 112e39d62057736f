import { formatIndex, formatStrokes } from '@/golf/notation';
import { dotted } from '@/golf/words';
import { isToCheck, type PreviewRow } from './preview';

function indexWording({ known, index, courseHandicap }: PreviewRow, isPast: boolean): string {
  const before = known?.indexUsed ?? null;
  if (!isPast && index !== null && before !== null && index !== before)
    return `Index ${formatIndex(before)} becomes ${formatIndex(index)}`;
  if (index === null && courseHandicap !== undefined) return '';
  return (index ?? before) === null ? 'No index' : `Index ${formatIndex(index ?? before)}`;
}

/** "Known · Index 8.4 becomes 9.1 · Red tees · Foursome 2". A round of the past changes no index. */
export function rowWording(row: PreviewRow, isPast = false): string {
  const { courseHandicap: strokes, tees, foursome } = row;
  return dotted([
    !row.isOpen && (row.known ? 'Known' : 'New'),
    indexWording(row, isPast),
    strokes !== undefined && formatStrokes(strokes),
    tees && `${tees.replace(/ tees?$/i, '')} tees`,
    foursome,
  ]);
}

export const NAMES_SHOWN = 4;

export function countWording(rows: readonly PreviewRow[]): string | undefined {
  const ticked = rows.filter((row) => row.ticked).length;
  const toCheck = rows.filter((row) => row.ticked && isToCheck(row)).length;
  const others = [
    rows.length > ticked && `${rows.length - ticked} left out`,
    toCheck > 0 && `${toCheck} to check`,
  ].filter(Boolean);
  return others.length > 0 ? [`${ticked} ticked`, ...others].join(', ') : undefined;
}
