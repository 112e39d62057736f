import { millisecondsInHour } from 'date-fns/constants';
import { mayConfirmOwn, ownRef } from '@/contract/players';
import type { Round } from '@/contract/records';
import { formatIndex } from '@/golf/notation';
import type { Notice } from '@/services/device/push';
import type { Records } from '@/services/store/records';
import { ownTeeTime } from '../agenda/agenda';
import { clockText, teeTimeText } from '../agenda/times';

/** The device value that says whether the user wants reminders. It is absent until they have been asked. */
export const REMINDERS_KEY = 'reminders';

const HOURS_BEFORE = { teeTime: 1, confirm: [24, 3] };
/** iOS holds 64. */
const MOST_NOTICES = 60;

function noticesOf(round: Round, profileId: string): Notice[] {
  const me = round.state !== 'completed' && ownRef(round, profileId);
  if (!me || me.out || round.void) return [];
  const teeTime = ownTeeTime(round, profileId);
  const notice = (hours: number, title: string, body: string): Notice => ({
    id: `${round.id}:${hours}`,
    roundId: round.id,
    title,
    body,
    at: teeTime.getTime() - hours * millisecondsInHour,
  });
  const prompts = mayConfirmOwn(me) ? HOURS_BEFORE.confirm : [];
  const question = `${round.name}, ${teeTimeText(teeTime)}. Your index is listed as ${formatIndex(me.indexUsed) || 'none'}.`;
  return [
    ...prompts.map((hours) => notice(hours, 'Confirm your handicap', question)),
    notice(
      HOURS_BEFORE.teeTime,
      `You tee off at ${clockText(teeTime)}`,
      `${round.name} at ${round.courseName}.`,
    ),
  ];
}

/** Every notice that is still to come, soonest first. */
export function remindersFor(
  { rounds, profile }: Pick<Records, 'rounds' | 'profile'>,
  now: number,
): Notice[] {
  return Object.values(rounds)
    .flatMap((round) => noticesOf(round, profile.id))
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_NOTICES);
}
