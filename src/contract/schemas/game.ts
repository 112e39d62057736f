import * as v from 'valibot';
import { MAIN_GAME } from '@/golf/contest';
import { FORMAT_IDS } from '@/golf/formats';
import type { GameOptions } from '@/golf/formats/format';
import { sum } from '@/golf/numbers';
import { LIMITS } from '../limits';
import { holeNumber, line, uuid, wholeNumber } from './fields';

const stakeSchema = v.object({
  cents: wholeNumber('A stake, in cents,', 1, LIMITS.stakeCents),
  places: v.optional(
    v.pipe(
      v.array(wholeNumber('A place’s share of the pot', 1, 100)),
      v.maxLength(LIMITS.paidPlaces, `A pot pays at most ${LIMITS.paidPlaces} places.`),
      v.check((shares) => sum(shares) === 100, 'The places’ shares of the pot must add up to 100.'),
    ),
    [100],
  ),
});

/** Each format checks its own options. Null says the same as leaving one out. */
const optionsSchema = v.pipe(
  v.record(v.string(), v.unknown(), '“options” must be an object.'),
  v.transform((given): GameOptions =>
    Object.fromEntries(Object.entries(given).filter(([, value]) => (value ?? null) !== null)),
  ),
);

export const gameSchema = v.object({
  format: v.picklist(FORMAT_IDS, 'Choose one of the listed formats.'),
  options: v.nullish(optionsSchema, {}),
  allowancePct: v.optional(wholeNumber('The handicap percentage', 0, 100), 100),
  stake: v.nullish(stakeSchema, null),
});

const hasOwnIds = <Item extends { id: string }>(items: Item[]): boolean =>
  new Set(items.map(({ id }) => id)).size === items.length;

const GAME_ID_MESSAGE = `A side game’s id is up to 36 letters, digits and dashes, and not “${MAIN_GAME}”.`;

export const sideGamesSchema = v.pipe(
  v.array(
    v.object({
      id: v.pipe(
        v.string(GAME_ID_MESSAGE),
        v.regex(/^[\w-]{1,36}$/, GAME_ID_MESSAGE),
        v.check((id) => id !== MAIN_GAME, GAME_ID_MESSAGE),
      ),
      ...gameSchema.entries,
    }),
  ),
  v.maxLength(LIMITS.sideGames, `A round has at most ${LIMITS.sideGames} side games.`),
  v.check((games) => hasOwnIds(games), 'Each side game needs its own id.'),
);

export const houseRulesSchema = v.object({
  holeWinPts: wholeNumber('Points for winning a hole', 0, LIMITS.housePoints),
  birdiePts: wholeNumber('Points for a birdie', 0, LIMITS.housePoints),
});

const awardSchema = v.object({
  id: uuid,
  name: line('a name for the award', LIMITS.awardName),
  points: v.optional(wholeNumber('An award’s points', -LIMITS.housePoints, LIMITS.housePoints), 0),
  holders: v.optional(v.picklist(['one', 'any']), 'one'),
  holes: v.optional(v.pipe(v.array(holeNumber), v.maxLength(18)), []),
});

export const awardsSchema = v.pipe(
  v.array(awardSchema),
  v.maxLength(LIMITS.awards, `A round has at most ${LIMITS.awards} awards.`),
  v.check((awards) => hasOwnIds(awards), 'Each award needs its own id.'),
);
