export type Coordinates = { lat: number | null; lon: number | null };

const DEGREES = String.raw`([-−+]?)\s*(\d+(?:[.,]\d+)?)\s*°?\s*`;
const PAIR = new RegExp(String.raw`^\(?${DEGREES}([NS]?)[\s,;/]+${DEGREES}([EW]?)\)?$`, 'i');
/** Could be one number with a decimal comma. */
const AMBIGUOUS = /^[-−+]?\d+,\d+$/;

function degrees(sign: string, size: string, side: string): number {
  return Number(size.replace(',', '.')) * (/[-−SW]/i.test(sign + side) ? -1 : 1);
}

/** Reads a latitude and a longitude as maps give them. Empty text is no location, and anything else null. */
export function readLocation(typed: string): Coordinates | null {
  const text = typed.trim().replace(/\s+/g, ' ');
  if (text === '') return { lat: null, lon: null };
  const parts = PAIR.exec(text);
  if (!parts || AMBIGUOUS.test(text)) return null;
  return { lat: degrees(parts[1], parts[2], parts[3]), lon: degrees(parts[4], parts[5], parts[6]) };
}

export const locationText = ({ lat, lon }: Coordinates): string =>
  lat === null || lon === null ? '' : `${lat}, ${lon}`;
