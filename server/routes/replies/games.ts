import * as v from 'valibot';
import type { Game, Stake } from '@/golf/contest';
import { FORMAT_IDS } from '@/golf/formats';
import type { GameResult, Result, ResultRow, RowDetail } from '@/golf/result';
import type { Award, AwardGiven, Scores, SkinsLeft } from '@/golf/types';
import { moment, number, numberOrNull, numbers, shapeOf, text, texts } from './shape';

export const game = shapeOf<Required<Game>>()({
  id: text,
  format: v.picklist(FORMAT_IDS),
  options: v.record(text, v.unknown()),
  allowancePct: number,
  stake: v.nullable(shapeOf<Stake>()({ cents: number, places: numbers })),
});

export const award = shapeOf<Award>()({
  id: text,
  name: text,
  points: number,
  holders: v.picklist(['one', 'any']),
  holes: numbers,
});

const awardGiven = shapeOf<AwardGiven>()({ awardId: text, hole: number, holderKey: text, updatedAt: moment });

export const scores = shapeOf<Scores>()({
  strokes: v.record(text, numbers),
  pickedUp: v.optional(v.record(text, numbers)),
  picks: v.record(text, v.record(text, v.nullable(text))),
  awards: v.optional(v.record(text, awardGiven)),
});

export const resultRow = shapeOf<ResultRow>()({
  playerKey: text,
  gross: numberOrNull,
  net: numberOrNull,
  points: number,
  rank: numberOrNull,
});

const rowDetail = shapeOf<RowDetail>()({
  playingHandicap: number,
  matchStatus: v.optional(text),
  matchParts: v.optional(text),
  countback: v.optional(number),
  holePoints: v.optional(v.array(numberOrNull)),
});

export const skinsLeft = shapeOf<SkinsLeft>()({ carried: number, unwon: number });

const gameResult = shapeOf<GameResult>()({
  rows: v.array(resultRow),
  details: v.array(rowDetail),
  winners: texts,
  skins: v.optional(skinsLeft),
});

export const result = shapeOf<Result>()({
  ...gameResult.entries,
  scores,
  holes: v.optional(numbers),
  sideGames: v.array(v.object({ id: text, ...gameResult.entries })),
});
