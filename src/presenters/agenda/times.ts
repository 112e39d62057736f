import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { uses24HourClock } from '@/services/device/clock';

// Every time here is in the phone's own zone.
type Moment = Date | string;

/** "16:30" or "4:30 pm", as the device shows its own clock. */
export const clockText = (moment: Moment): string => format(moment, uses24HourClock() ? 'H:mm' : 'h:mm aaa');

/** "9 May", with the year if it is another. */
export const dayText = (moment: Moment): string =>
  format(moment, isThisYear(moment) ? 'd MMM' : 'd MMM yyyy');

/** "Sat 23 May, 8:00". */
export const teeTimeText = (moment: Moment): string =>
  `${format(moment, 'EEE')} ${dayText(moment)}, ${clockText(moment)}`;
