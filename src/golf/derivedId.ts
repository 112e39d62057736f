const GOLDEN_RATIO_BITS = 0x9e3779b1;

/** Another UUID for each `nth` from 1, which every phone and the server work out alike. */
export function derivedId(id: string, nth: number): string {
  const head = (parseInt(id.slice(0, 8), 16) ^ Math.imul(nth, GOLDEN_RATIO_BITS)) >>> 0;
  return head.toString(16).padStart(8, '0') + id.slice(8);
}
