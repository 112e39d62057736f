/** Short forms in a name. Initials are told by their length. */
const SHORT_FORMS =
  /^(mrs?|ms|mx|dr|prof|rev|revd|fr|hon|capt|col|maj|lt|sgt|gen|ste?|[js]n?r|wm|chas|geo|thos|jas|robt|md|mohd|h?cp|hcap|hdcp|hc|idx)$/i;

/** The places of the full stops that end a word or a number, and not a short form or an initial. */
const stopsIn = (text: string): number[] =>
  [...text.matchAll(/(\p{L}{2,}|\d)\.(?= \p{L}|$)/gu)]
    .filter(([, word]) => !SHORT_FORMS.test(word))
    .map(({ index, 1: word }) => index + word.length);

export const hasFullStop = (text: string): boolean => stopsIn(text).length > 0;

/** Parts "Ana. Ben. Cal." A lone stop between two words may be a short form, so that text stays whole. */
export function atFullStops(text: string): string[] {
  const stops = stopsIn(text);
  const [only] = stops;
  if (stops.length === 1 && only < text.length - 1 && !/\d/.test(text[only - 1])) return [text];
  return [-1, ...stops].map((stop, nth) => text.slice(stop + 1, stops[nth]));
}
