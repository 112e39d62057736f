import { counted } from '@/golf/words';

/** Null if the phone's clock has gone back, so that the age is not known. */
export function ageText(milliseconds: number): string | null {
  const minutes = Math.floor(milliseconds / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < -1) return null;
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  return hours < 24 ? `${hours} h ${minutes % 60} min ago` : `${counted(Math.floor(hours / 24), 'day')} ago`;
}
