import { listed } from '../words';

const MOST_POINTS = 100;

/** One thing that an organiser can choose about a game. The API checks it, and the form is drawn from it. */
export interface Option<Value = unknown> {
  label: string;
  /** What holds until it is chosen. */
  standard: Value;
  /** For an option that is one of a few values. */
  choices?: { value: Value; label: string }[];
  /** For points, which are off until chosen: what the form starts from, a number or a number for each part. */
  suggested?: Value;
  accepts(value: unknown): boolean;
  /** Ends the sentence "It must be …". */
  expected: string;
}

/** The first is the standard one. */
export function choice<const Value>(label: string, ...pairs: [Value, string][]): Option<Value> {
  const values = pairs.map(([value]) => value);
  return {
    label,
    standard: values[0],
    choices: pairs.map(([value, text]) => ({ value, label: text })),
    accepts: (given) => values.some((value) => value === given),
    expected: listed(
      values.map((value) => JSON.stringify(value)),
      'or',
    ),
  };
}

const isPoints = (given: unknown): boolean => typeof given === 'number' && given >= 0 && given <= MOST_POINTS;

export function points(label: string, suggested: number): Option<number | undefined> {
  return {
    label,
    standard: undefined,
    suggested,
    accepts: isPoints,
    expected: `a number from 0 to ${MOST_POINTS}`,
  };
}

export function pointsByPart<Parts extends Record<string, number>>(
  label: string,
  suggested: Parts,
): Option<Parts | undefined> {
  const parts = Object.keys(suggested);
  return {
    label,
    standard: undefined,
    suggested,
    accepts: (given) =>
      Object.keys(Object(given)).length === parts.length &&
      parts.every((part) => isPoints(Object(given)[part])),
    expected: `${listed(parts)} points, each from 0 to ${MOST_POINTS}`,
  };
}

export const strokes = choice('Strokes', ['full', 'Full handicaps'], ['low', 'Off the low player']);

export const strokesOffLowPlayer: typeof strokes = { ...strokes, standard: 'low' };

export const ties = choice('Ties', ['shared', 'Shared'], ['countback', 'Countback']);

export const teams = choice('Teams', ['pairs', 'Pairs'], ['foursome', 'Whole foursome']);
