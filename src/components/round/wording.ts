import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import type { Round } from '@/contract/records';
import { formats } from '@/golf/formats';

// Every time here is in the phone's own zone.
type Moment = Date | string;

/** "8:00". */
export const clockText = (moment: Moment): string => format(moment, 'H:mm');

/** "9 May", with the year if it is another. */
export const dayText = (moment: Moment): string =>
  format(moment, isThisYear(moment) ? 'd MMM' : 'd MMM yyyy');

/** "Sat 23 May, 8:00". */
export const teeTimeText = (moment: Moment): string =>
  `${format(moment, 'EEE')} ${dayText(moment)}, ${clockText(moment)}`;

/** "Alder Creek · White · Skins · 90%". */
export const setupText = (round: Round): string =>
  [round.courseName, round.teeName, formats[round.format].name, `${round.allowancePct}%`].join(' · ');

/** "9 May · Alder Creek · Wolf", with the tee time too while it is still to come. */
export function summaryText(round: Round): string {
  const when = round.state === 'upcoming' ? teeTimeText(round.teeTime) : dayText(round.teeTime);
  return [when, round.courseName, formats[round.format].name].join(' · ');
}
