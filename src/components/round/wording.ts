import type { Round } from '@/contract/records';
import { formats } from '@/golf/formats';
import { dayText, teeTimeText } from '@/presenters/agenda/times';

export { clockText, dayText, teeTimeText } from '@/presenters/agenda/times';

/** "Alder Creek · White · Skins · 90%". */
export const setupText = (round: Round): string =>
  [round.courseName, round.teeName, formats[round.format].name, `${round.allowancePct}%`].join(' · ');

/** "9 May · Alder Creek · Wolf", with the tee time too while it is still to come. */
export function summaryText(round: Round): string {
  const when = round.state === 'upcoming' ? teeTimeText(round.teeTime) : dayText(round.teeTime);
  return [when, round.courseName, formats[round.format].name].join(' · ');
}
