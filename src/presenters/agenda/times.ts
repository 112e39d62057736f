import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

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
