import { oneTo } from './numbers';
import { counted, holesText, listed } from './words';

export const MIN_PAR = 3;
export const MAX_PAR = 6;
const MIN_SLOPE = 55;
const MAX_SLOPE = 155;
const RATING_TOLERANCE = 0.25;

export interface CardProblem {
  field: 'par' | 'strokeIndex';
  /** The holes to mark. */
  holes: number[];
  message: string;
}

export interface TeeProblem {
  field: 'rating' | 'slope';
  message: string;
}

/** A row of the card as typed so far: an empty cell is null. */
type Row = readonly (number | null)[];

const isWithin = (value: number | null, min: number, max: number): boolean =>
  value !== null && Number.isInteger(value) && value >= min && value <= max;

const holesWhere = (row: Row, test: (value: number | null) => boolean): number[] =>
  oneTo(row.length).filter((hole) => test(row[hole - 1]));

const ROWS = {
  par: { one: 'par', many: 'pars' },
  strokeIndex: { one: 'stroke index', many: 'stroke indexes' },
};

function rowProblems(
  field: CardProblem['field'],
  row: Row,
  holes: number,
  min: number,
  max: number,
): CardProblem[] {
  const { one, many } = ROWS[field];
  if (row.length !== holes) {
    const message = `The card has ${counted(row.length, one, many)} for ${holes} holes.`;
    return [{ field, holes: oneTo(holes).slice(row.length), message }];
  }
  const wrong = holesWhere(row, (value) => !isWithin(value, min, max));
  if (wrong.length === 0) return [];
  const who = `${holesText(wrong).replace('h', 'H')} ${wrong.length === 1 ? 'needs' : 'need'}`;
  return [{ field, holes: wrong, message: `${who} a ${one} from ${min} to ${max}.` }];
}

function repeatProblems(strokeIndex: Row): CardProblem[] {
  const values = oneTo(strokeIndex.length);
  const unused = values.filter((value) => !strokeIndex.includes(value));
  const missing = `${listed(unused)} ${unused.length === 1 ? 'is' : 'are'} missing`;
  return values.flatMap((value) => {
    const holes = holesWhere(strokeIndex, (other) => other === value);
    if (holes.length < 2) return [];
    const share = holes.length === 2 ? 'both have' : 'all have';
    const message = `Holes ${listed(holes)} ${share} stroke index ${value}, and ${missing}.`;
    return [{ field: 'strokeIndex' as const, holes, message }];
  });
}

export function cardProblems(card: { holes: number; par: Row; strokeIndex: Row }): CardProblem[] {
  const { holes, par, strokeIndex } = card;
  return [
    ...rowProblems('par', par, holes, MIN_PAR, MAX_PAR),
    ...rowProblems('strokeIndex', strokeIndex, holes, 1, holes),
    ...(strokeIndex.length === holes ? repeatProblems(strokeIndex) : []),
  ];
}

function ratingProblem(rating: number, totalPar: number): string | null {
  const suitsPar = (value: number): boolean => Math.abs(value - totalPar) <= totalPar * RATING_TOLERANCE;
  if (suitsPar(rating)) return null;
  if (!Number.isFinite(rating)) return `Enter the course rating, a number near the par of ${totalPar}.`;

  const tooFar = `A rating of ${rating} is too far from the par of ${totalPar}.`;
  const isNineHoles = totalPar < 18 * MIN_PAR;
  if (isNineHoles && suitsPar(rating / 2)) {
    return `${tooFar} It looks like an 18-hole rating: enter the 9-hole one, about ${(rating / 2).toFixed(1)}.`;
  }
  if (!isNineHoles && suitsPar(rating * 2)) {
    return `${tooFar} It looks like a 9-hole rating: enter the 18-hole one.`;
  }
  if (isWithin(rating, MIN_SLOPE, MAX_SLOPE)) return `${tooFar} It may be the slope.`;
  return `${tooFar} Check it against the card.`;
}

export function teeProblems(tee: { rating: number; slope: number }, totalPar: number): TeeProblem[] {
  const problems: TeeProblem[] = [];
  const message = ratingProblem(tee.rating, totalPar);
  if (message) problems.push({ field: 'rating', message });
  if (!isWithin(tee.slope, MIN_SLOPE, MAX_SLOPE)) {
    problems.push({ field: 'slope', message: `Slope is a whole number from ${MIN_SLOPE} to ${MAX_SLOPE}.` });
  }
  return problems;
}

/** For nine holes printed 1, 3 … 17 or 2, 4 … 18, the same order as 1 to 9. Null for any other row. */
export function renumbered(strokeIndex: Row): number[] | null {
  const isPrinted = (offset: number): boolean =>
    oneTo(9).every((nth) => strokeIndex.includes(2 * nth - offset));
  if (strokeIndex.length !== 9 || !(isPrinted(0) || isPrinted(1))) return null;
  return strokeIndex.map((value) => Math.ceil(value! / 2));
}
