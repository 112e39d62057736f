import { formats, type GameChoice, rulesOf } from '@/golf/formats';
import { gameName } from '@/golf/gameName';
import { formatMoney } from '@/golf/notation';
import type { HouseRules } from '@/golf/types';
import { counted } from '@/golf/words';
import type { GameTerms } from './games';

function optionTexts({ format, options = {} }: GameChoice): string[] {
  return Object.entries(formats[format].options).flatMap(([key, { label, standard, choices }]) => {
    const value = options[key] ?? standard;
    if (value === standard) return [];
    const figures = typeof value === 'object' ? Object.values(value!).join('-') : value;
    return `${label}: ${choices?.find((choice) => choice.value === value)?.label.toLowerCase() ?? figures}`;
  });
}

/** What is not standard about a game: "Ties: countback · 5 a player". Empty if nothing is. */
export const choicesText = (game: GameTerms): string =>
  [...optionTexts(game), ...(game.stake ? [`Stake ${formatMoney(game.stake.cents)} a player`] : [])].join(
    ' · ',
  );

/** The title and subtitle of the row that says how a game is played. */
export function gameWording(
  game: GameTerms,
  houseRules: HouseRules | null,
): { title: string; subtitle: string } {
  const housePoints =
    rulesOf(game).usesHouseRules &&
    houseRules &&
    `${counted(houseRules.holeWinPts, 'point')} for a hole, ${houseRules.birdiePts} for a net birdie`;
  return {
    title: game.allowancePct === 0 ? gameName(game) : `${gameName(game)} · ${game.allowancePct}% handicap`,
    subtitle:
      [housePoints, choicesText(game)].filter(Boolean).join(' · ') ||
      (game.allowancePct === 0 ? 'Nobody gets strokes.' : formats[game.format].summary),
  };
}
