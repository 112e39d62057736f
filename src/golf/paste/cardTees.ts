import { foldText } from '../names';
import { HANDICAP, WOMEN } from './vocabulary';

export interface PastedTee extends Partial<
  Record<'whole' | 'front' | 'back', { rating: number; slope: number }>
> {
  name: string;
  isWomens: boolean;
}

/** A rating and its slope. A table may have a bogey rating or the par between them. */
const RATED =
  /\b(\d\d[.,]\d|\d\d(?= ?\/ ?1))(?:\W+(?:\d+\.\d|(?:par\W+)?[3-7]\d(?=\D+1\d\d)))?[^\d\n]{1,18}(1[0-5]\d|[5-9]\d)\b(?!\.\d)/gi;
const SLOPE_FIRST = /([^/\d] ?)\b(1[0-5]\d)(?: ?\/ ?|[^\w\n]+(?:course )?rating\W+)(\d\d[.,]\d)/gi;
const NOT_NAME = new RegExp(
  `\\b(tees?|course|rating|slope|[cs]r|sss|par|hole|si|index|${HANDICAP}|y(ar)?ds|total|nine|out|in|[mwlfb]|(wo)?men|ladies|(fe)?male|gents)(['’]?s|\\b|(?=9))|[^\\p{L}/]`,
  'giu',
);
const HIGHEST_NINE = 48;

/** Front and Back name tees, unless the rating is a nine's. */
function nameIn(line: string, rating: number): string {
  const words = (rating > HIGHEST_NINE ? line : line.replace(/front|back/gi, '')).replace(NOT_NAME, ' ');
  return words.replace(/ +\/|\/ | +/g, ' ').trim();
}

/** tees = {[name] [men | women] [front | back] rating slope}. What has no name belongs to the tees before it. */
export function readTees(card: string): PastedTee[] {
  const text = card.replace(SLOPE_FIRST, '$1$3/$2');
  const tees = new Map<string, PastedTee>();
  let last = { name: '', isWomens: false, end: 0 };
  let isWomensPart = false;
  for (const { 0: found, 1: figure, 2: slope, index } of text.matchAll(RATED)) {
    const rating = Number(figure.replace(',', '.'));
    const lines = text.slice(last.end, index).split('\n');
    const before = foldText(lines.at(-1)!);
    const heading = lines
      .slice(0, -1)
      .map(foldText)
      .findLast((line) => /^((wo)?men|ladies)\D*$/.test(line));
    if (heading) isWomensPart = WOMEN.test(heading);
    const own = lines.map((line) => nameIn(line, rating)).findLast((name) => /^\S+( \S+){0,2}$/.test(name));
    const name = own ?? last.name;
    const isWomens =
      WOMEN.test(before) || (!/\bm(ens?|ale)?\b/.test(before) && (own ? isWomensPart : last.isWomens));
    const tee = tees.get(`${name}${isWomens}`) ?? { name, isWomens };
    const part =
      rating > HIGHEST_NINE ? 'whole' : tee.front || /\b(back|in|b9)\b/.test(before) ? 'back' : 'front';
    tees.set(`${name}${isWomens}`, { [part]: { rating, slope: Number(slope) }, ...tee });
    last = { name, isWomens, end: index + found.length };
  }
  return [...tees.values()];
}
