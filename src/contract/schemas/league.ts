import * as v from 'valibot';
import { USUAL_HANDICAP_RULES } from '@/golf/league/groupIndex';
import { SEASON_POINTS, USUAL_SEASON_RULES } from '@/golf/stats/seasonRace';
import { LIMITS } from '../limits';
import { handicapIndex, time, uuid, wholeNumber } from './fields';

const cardCount = (label: string, usual: number) =>
  v.nullish(wholeNumber(label, 1, LIMITS.handicapCards), usual);

export const handicapRulesSchema = v.pipe(
  v.object({
    best: cardCount('The number of best cards', USUAL_HANDICAP_RULES.best),
    of: cardCount('The number of latest cards', USUAL_HANDICAP_RULES.of),
    minRounds: cardCount('The number of cards needed', USUAL_HANDICAP_RULES.minRounds),
  }),
  v.forward(
    v.check(({ best, of }) => best <= of, 'The best cards cannot outnumber the latest.'),
    ['best'],
  ),
);

export const seasonRulesSchema = v.object({
  points: v.nullish(v.picklist(SEASON_POINTS, '“points” is "places" or "game".'), USUAL_SEASON_RULES.points),
  bestOf: v.nullish(wholeNumber('The number of rounds that count', 1, LIMITS.bestRounds), null),
});

/** Null lifts it. */
export const fixedIndexSchema = v.object({ playerKey: uuid, index: handicapIndex });

export const answerSchema = v.object({
  playerKey: uuid,
  playing: v.boolean('“playing” is true or false.'),
  updatedAt: v.optional(time),
});
