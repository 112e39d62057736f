import type { Round } from '@/contract/records';
import { formats } from '@/golf/formats';
import { venueText } from '../setup/teeSheet';
import { dayText, teeTimeText } from './times';

/** "Alder Creek · White · Skins · 90%". */
export const setupText = (round: Round): string =>
  [venueText(round), formats[round.format].name, `${round.allowancePct}%`].join(' · ');

/** "9 May · Alder Creek · Wolf", with the tee time too while it is still to come. */
export function summaryText(round: Round): string {
  const when = round.state === 'upcoming' ? teeTimeText(round.teeTime) : dayText(round.teeTime);
  return [when, round.courseName, formats[round.format].name].join(' · ');
}
