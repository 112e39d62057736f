export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]): number => sum(values) / values.length;

/** 1, 2 … count. */
export const oneTo = (count: number): number[] => Array.from({ length: count }, (_, i) => i + 1);

/** Divides whole numbers and rounds a half up, with none of the error of decimal fractions, and never to −0. */
export const roundedQuotient = (dividend: number, divisor: number): number =>
  Math.floor((2 * dividend + divisor) / (2 * divisor));
