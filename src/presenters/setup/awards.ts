import { isSame } from '@/contract/isSame';
import { isOfferedOn } from '@/golf/awards';
import { foldText } from '@/golf/names';
import { oneTo } from '@/golf/numbers';
import type { Award } from '@/golf/types';
import { counted, holesText } from '@/golf/words';

type Unsaved = Omit<Award, 'id'>;

const holesOfPar = (pars: readonly number[], par: number | undefined): number[] =>
  oneTo(pars.length).filter((hole) => pars[hole - 1] === par);

export const OWN_AWARD: Unsaved = { name: '', points: 1, holders: 'one', holes: [] };

const readyAwards = (pars: readonly number[]): Unsaved[] => [
  { ...OWN_AWARD, name: 'Closest to the pin', holes: holesOfPar(pars, 3) },
  { ...OWN_AWARD, name: 'Longest drive', holes: holesOfPar(pars, 5) },
  { ...OWN_AWARD, name: 'Sandy', holders: 'any' },
  { ...OWN_AWARD, name: 'Chip-in', holders: 'any' },
  { ...OWN_AWARD, name: 'Three-putt', holders: 'any', points: -1 },
];

/** The group's own awards, then the common ones, less those that the round has. */
export function suggestedAwards(
  chosen: readonly Award[],
  kept: readonly Award[],
  pars: readonly number[],
): Unsaved[] {
  const ready = readyAwards(pars);
  const isNamedAs = (award: Unsaved) => (other: Unsaved) => foldText(other.name) === foldText(award.name);
  // The holes that the group chose may be those of another course.
  const own = kept.map(({ id, ...award }) => {
    const common = ready.find(isNamedAs(award));
    return !common || award.holes.every((hole) => isOfferedOn(common, hole))
      ? award
      : { ...award, holes: common.holes };
  });
  return [...own, ...ready.filter((award) => !own.some(isNamedAs(award)))].filter(
    (award) => !chosen.some(isNamedAs(award)),
  );
}

/** On another card, an award that was only for holes of one par goes to the holes of that par. */
export function awardsMoved(
  awards: Award[],
  from: readonly number[] | undefined,
  to: readonly number[] | undefined,
): Award[] {
  if (!from || !to || isSame(from, to)) return awards;
  return awards.map((award) => {
    const [par, ...others] = new Set(award.holes.map((hole) => from[hole - 1]));
    const stillFits = award.holes.every((hole) => to[hole - 1] === par);
    return others.length > 0 || stillFits ? award : { ...award, holes: holesOfPar(to, par) };
  });
}

/** "One winner on holes 3 and 7", with its points where a game counts them. */
export function awardText(award: Unsaved, played: readonly number[], countsPoints: boolean): string {
  const holes = played.filter((hole) => isOfferedOn(award, hole));
  if (holes.length === 0) return 'On none of the holes played';
  const where = holes.length === played.length ? 'every hole' : holesText(holes);
  const points = countsPoints
    ? ` · ${award.points < 0 ? '−' : ''}${counted(Math.abs(award.points), 'point')}`
    : '';
  return `${award.holders === 'one' ? 'One winner' : 'Anyone'} on ${where}${points}`;
}
