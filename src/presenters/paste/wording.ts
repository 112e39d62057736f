import { formatHandicap, formatIndex } from '@/golf/notation';
import type { PreviewRow } from './preview';

function indexWording({ known, index, courseHandicap }: PreviewRow): string {
  const before = known?.indexUsed ?? null;
  if (index !== null && before !== null && index !== before)
    return `Index ${formatIndex(before)} becomes ${formatIndex(index)}`;
  if (index === null && courseHandicap !== undefined) return '';
  return (index ?? before) === null ? 'No index' : `Index ${formatIndex(index ?? before)}`;
}

/** "Known · Index 8.4 becomes 9.1 · Red tees · Foursome 2". */
export function rowWording(row: PreviewRow): string {
  const { courseHandicap: strokes, tees, foursome } = row;
  return [
    !row.isOpen && (row.known ? 'Known' : 'New'),
    indexWording(row),
    strokes !== undefined && `${formatHandicap(strokes)} ${Math.abs(strokes) === 1 ? 'stroke' : 'strokes'}`,
    tees && `${tees.replace(/ tees?$/i, '')} tees`,
    foursome,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function countWording(rows: readonly PreviewRow[]): string | undefined {
  const ticked = rows.filter((row) => row.ticked).length;
  return ticked < rows.length ? `${ticked} ticked, ${rows.length - ticked} left out` : undefined;
}
