/** "1 skin", "3 skins". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** "1, 2 and 3". */
export function listed(items: readonly (string | number)[], conjunction = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items[items.length - 1]}`;
}

/** "Alder Creek · White", without the parts that are empty. */
export const dotted = (parts: readonly (string | false | 0 | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** A pattern for a month's name, short or in full. */
export const MONTH =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?';

/** "hole 4", or "holes 2, 3 and 10–18". The holes are in rising order. */
export function holesText(holes: readonly number[]): string {
  const runs: number[][] = [];
  for (const hole of holes) {
    if (runs.at(-1)?.at(-1) === hole - 1) runs[runs.length - 1].push(hole);
    else runs.push([hole]);
  }
  const parts = runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.map(String)));
  return `${holes.length === 1 ? 'hole' : 'holes'} ${listed(parts)}`;
}

/** The first `count`, then "3 more". It never ends in "1 more", which would take the same room. */
export const firstFew = (items: readonly string[], count: number): readonly string[] =>
  items.length > count + 1 ? [...items.slice(0, count), `${items.length - count} more`] : items;

/** "Ana, Ben and 3 more". */
export const someOf = (items: readonly string[], count: number): string => listed(firstFew(items, count));

/** Someone's own words, on one line and cut short if they are many. */
export function quoted(text: string): string {
  const line = text.trim().replace(/\s+/g, ' ');
  return `“${line.replace(/^(.{70}).{2,}/u, '$1…')}”`;
}
