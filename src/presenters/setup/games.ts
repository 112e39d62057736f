import { isSame } from '@/contract/isSame';
import type { Round } from '@/contract/records';
import { type Game, gamesOf } from '@/golf/contest';
import { FORMAT_IDS, type FormatId, formats, type GameChoice, rulesOf } from '@/golf/formats';
import type { GameOptions } from '@/golf/formats/format';
import { fieldProblem, foursomeProblem, gameProblem, optionProblem } from '@/golf/gameFit';
import type { Draft } from './draft';
import { keysIn, sizesOf } from './foursomes';
import { evenedUp, type Plan } from './plan';

/** All that is chosen about one game, main or side. */
export type GameTerms = Required<Omit<Game, 'id'>>;

/** The commonest of `played` first, with ties in its order, and then the rest. */
function usualFirst(played: FormatId[]): FormatId[] {
  const times = (format: FormatId): number => played.filter((each) => each === format).length;
  return [...new Set([...played, ...FORMAT_IDS])].sort((a, b) => times(b) - times(a));
}

export interface FormatChoice {
  id: FormatId;
  /** Takes the place of the format's own. */
  summary?: string;
  /** Why it does not fit the field. */
  misfit?: string | null;
}

/** The group's usual formats first, and last those that it neither plays nor has the right number for. */
export function formatChoices({ draft }: Plan, recent: readonly Round[]): FormatChoice[] {
  const count = keysIn(draft.foursomes).length;
  const played = recent.map(({ format }) => format);
  const isLast = ({ id, misfit }: FormatChoice): number => Number(!!misfit && !played.includes(id));
  // With only the organiser in, the field is still to come.
  const choices = usualFirst(played).map((id) => ({
    id,
    misfit: count > 1 ? fieldProblem({ format: id }, count) : null,
  }));
  return choices.sort((a, b) => isLast(a) - isLast(b));
}

/** The changes that give the main game these terms. The draw `from` is redone only if they cannot be played with it. */
export function withMainGame(
  plan: Plan,
  from: Draft['foursomes'],
  terms: Partial<GameTerms>,
): Partial<Draft> {
  if (!terms.options) return terms;
  // Options belong to their format, so that is kept with them even if the round's changes meanwhile.
  const game = { format: plan.draft.format, ...terms };
  if (plan.live) return game;
  const needsRedraw = foursomeProblem(game, sizesOf(from)) && !fieldProblem(game, keysIn(from).length);
  const foursomes = needsRedraw ? evenedUp(plan, from, game) : from;
  return isSame(foursomes, plan.draft.foursomes) ? game : { ...game, foursomes };
}

/** The game's options with this one set. Going back to its standard value drops those that depended on it. */
export function withOption(game: GameChoice, key: string, value: unknown, holeCount: number): GameOptions {
  const { format, options: before = {} } = game;
  const described = formats[format].options;
  if (value !== described[key].standard) return { ...before, [key]: value };
  let options = {};
  for (const other of Object.keys(described).filter((each) => each !== key && each in before)) {
    const tried = { ...options, [other]: before[other] };
    if (!optionProblem({ format, options: tried }, holeCount)) options = tried;
  }
  return options;
}

/** By key, for each option with something to choose: the values that go with the game's other options. */
export function offeredOptions(game: GameChoice, holeCount: number): Map<string, unknown[]> {
  const described = formats[game.format].options;
  // Points that are half typed must not make the other options come and go.
  const sound = Object.entries(game.options ?? {}).map(([key, value]) => [
    key,
    described[key].suggested ?? value,
  ]);
  const soundGame = { ...game, options: Object.fromEntries(sound) };
  const offers = Object.entries(described).map(([key, option]): [string, unknown[]] => {
    const chosen = soundGame.options[key];
    const values = option.choices?.map(({ value }) => value) ?? [option.standard, option.suggested];
    const fits = (value: unknown): boolean =>
      !optionProblem({ ...game, options: withOption(soundGame, key, value, holeCount) }, holeCount);
    return [key, values.filter((value) => value === chosen || fits(value))];
  });
  return new Map(offers.filter(([, values]) => values.length > 1));
}

/** A format that can be added, with handicaps, without them, or both. */
export interface SideGameOffer {
  format: FormatId;
  net?: GameTerms;
  gross?: GameTerms;
}

/** The games that can be played on this round's scores and are not yet, the group's usual ones first. */
export function sideGameOffers({ draft, holes }: Plan, recent: readonly Round[]): SideGameOffer[] {
  const playing = gamesOf(draft);
  const sizes = sizesOf(draft.foursomes);
  const usual = recent.flatMap(({ sideGames }) => sideGames.map(({ format }) => format));
  // A game of holes contested by the whole field is what most groups put on the side.
  const likely = FORMAT_IDS.filter(
    (format) => rulesOf({ format }).acrossField && !usual.includes(format),
  ).slice(0, 1);
  return usualFirst([...usual, ...likely]).flatMap((format) => {
    // A team's one ball is played in one way only, so beside it goes just the same game again.
    const isOneBall = !!rulesOf({ format }).teamWeights;
    const options = isOneBall ? draft.options : {};
    if (
      (isOneBall && format !== draft.format) ||
      gameProblem(draft, { format, options }, holes.length, sizes)
    )
      return [];
    const [net, gross] = [100, 0].map((allowancePct) => {
      const isPlayed = playing.some(
        (game) =>
          game.format === format && !game.allowancePct === !allowancePct && isSame(game.options, options),
      );
      return isPlayed ? undefined : { format, options, allowancePct, stake: null };
    });
    return net || gross ? { format, net, gross } : [];
  });
}
