import { attendance, type Attendee } from '@/contract/attendance';
import type { Group, Round } from '@/contract/records';

/** An organiser with one foursome of guests has nobody to ask, unless they have answered for someone. */
export const asksWhoIsIn = (round: Round, group: Group): boolean =>
  round.state === 'upcoming' &&
  (group.memberIds.length > 1 ||
    round.foursomes.length > 1 ||
    attendance(round, group).some(({ playing }) => playing !== undefined));

/** "5 in · 1 out · 2 to answer". */
export function countsText(attendees: readonly Attendee[]): string {
  const count = (answer: boolean | undefined): number =>
    attendees.filter(({ playing }) => playing === answer).length;
  return `${count(true)} in · ${count(false)} out · ${count(undefined)} to answer`;
}
