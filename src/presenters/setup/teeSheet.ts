import type { Foursome, PlayerRef, Round } from '@/contract/records';
import { gamesOf, holesOf, teesOf } from '@/golf/contest';
import { foursomeTeeTime, isShotgun } from '@/golf/draw/edit';
import { rulesOf } from '@/golf/formats';
import { pairsOf, sidesOf } from '@/golf/formats/sides';
import { gameName } from '@/golf/gameName';
import { NINE_NAMES } from '@/golf/nines';
import { clockText, teeTimeText } from '../agenda/times';

/** "Alder Creek · White · Back 9". */
export const venueText = ({ courseName, teeName, nine }: Round): string =>
  [courseName, teeName, ...(nine ? [NINE_NAMES[nine]] : [])].join(' · ');

export const gamesText = (round: Round): string =>
  [...gamesOf(round).map(gameName), ...round.awards.map(({ name }) => name)].join(' · ');

/** When the nth foursome starts, and where if not everyone starts on the first hole played. */
export function startText(round: Round, nth: number): string {
  const time = clockText(foursomeTeeTime(round.teeTime, nth, round.teeIntervalMinutes));
  const isUsual = round.foursomes.every(({ startHole }) => startHole === holesOf(round)[0]);
  return isUsual ? time : `${time} · from hole ${round.foursomes[nth].startHole}`;
}

function playersText(round: Round, { playerRefs }: Foursome): string {
  const rules = rulesOf(round);
  const named = (ref: PlayerRef): string => {
    const { teeName } = teesOf(round, ref);
    const note = ref.out ? 'out' : teeName !== round.teeName && `${teeName} tees`;
    return note ? `${ref.name} (${note})` : ref.name;
  };
  const sides = sidesOf(rules, playerRefs).map((side) =>
    side.map(named).join(rules.teams === 'pairs' ? ' & ' : ', '),
  );
  return (rules.isMatch ? pairsOf(sides).map((match) => match.join(' v ')) : sides).join(', ');
}

/** The draw as plain text, for a group's chat. */
export function teeSheetText(round: Round): string {
  return [
    round.name,
    `${teeTimeText(round.teeTime)}${isShotgun(round) ? ' · Shotgun start' : ''}`,
    venueText(round),
    gamesText(round),
    '',
    ...round.foursomes.map((foursome, nth) => `${startText(round, nth)} – ${playersText(round, foursome)}`),
  ].join('\n');
}
