export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]): number => sum(values) / values.length;

/** 1, 2 … count. */
export const oneTo = (count: number): number[] => Array.from({ length: count }, (_, i) => i + 1);

/** Divides whole numbers and rounds a half up, with none of the error of decimal fractions, and never to −0. */
export const roundedQuotient = (dividend: number, divisor: number): number =>
  Math.floor((2 * dividend + divisor) / (2 * divisor));

/** Every share that is shown as a fraction, and every hundredth, is a whole number of these. */
const PARTS_OF_A_POINT = 720_720_000;

/** Sheds the error of adding fractions, so that equal totals tie. */
export const sumOfPoints = (points: readonly number[]): number =>
  Math.round(sum(points) * PARTS_OF_A_POINT) / PARTS_OF_A_POINT || 0;
