import { MAX_STROKES } from '@/golf/types';

export interface TypedCard {
  /** In card order. 0 passes a hole over. */
  strokes: number[];
  /** Every hole is typed, and the last cannot be the start of a 10 to 15. */
  isFull: boolean;
  problem?: string;
}

/** Reads a run of digits. A 1 and a digit up to 5 are one score, so a hole in one needs a point, comma or space after it. */
export function readDigits(typed: string, holeCount: number): TypedCard {
  const text = typed.normalize('NFKC');
  const words = text.split(/[\s.,;]+/).filter(Boolean);
  // Where every score stands apart, as in a pasted row, a 16 is no hole in one and a 6.
  const standApart = words.length > 2 && words.every((word) => /^1?\d$/.test(word));
  const numbers = standApart ? words : (text.match(/1[0-5]|\d/g) ?? []);
  const strokes = numbers.map(Number);
  const stray = /[^\d\s.,;]/u.exec(text)?.[0];
  const problem = [
    stray && `“${stray}” is not a score. Type 0 for a hole that has none.`,
    strokes.some((score) => score > MAX_STROKES) && `A score is at most ${MAX_STROKES}.`,
    strokes.length > holeCount && `That is ${strokes.length} scores for ${holeCount} holes.`,
  ].find(Boolean);
  const mayGrow = numbers.at(-1) === '1' && text.endsWith('1');
  return {
    strokes: strokes.slice(0, holeCount),
    isFull: !problem && !mayGrow && strokes.length === holeCount,
    ...(problem && { problem }),
  };
}
