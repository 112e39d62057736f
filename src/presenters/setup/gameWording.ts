import { formats, type GameChoice, rulesOf } from '@/golf/formats';
import { formatMoney } from '@/golf/notation';
import type { HouseRules } from '@/golf/types';
import { counted, dotted } from '@/golf/words';
import type { GameTerms } from './games';

function optionTexts({ format, options = {} }: GameChoice): string[] {
  return Object.entries(formats[format].options).flatMap(([key, { label, standard, choices }]) => {
    const value = options[key] ?? standard;
    if (value === standard) return [];
    const figures = typeof value === 'object' ? Object.values(value!).join('-') : value;
    return `${label}: ${choices?.find((choice) => choice.value === value)?.label.toLowerCase() ?? figures}`;
  });
}

/** What is not standard about a game: "Ties: countback · Stake 5 a player". Empty if nothing is. */
export const choicesText = (game: GameTerms): string =>
  [...optionTexts(game), ...(game.stake ? [`Stake ${formatMoney(game.stake.cents)} a player`] : [])].join(
    ' · ',
  );

/** "95% handicap · Ties: countback". */
export function termsText(game: GameTerms, houseRules: HouseRules | null): string {
  const housePoints =
    rulesOf(game).usesHouseRules &&
    houseRules &&
    `${counted(houseRules.holeWinPts, 'point')} for a hole, ${houseRules.birdiePts} for a net birdie`;
  const allowance = game.allowancePct === 0 ? 'Nobody gets strokes' : `${game.allowancePct}% handicap`;
  return dotted([allowance, housePoints, choicesText(game)]);
}
