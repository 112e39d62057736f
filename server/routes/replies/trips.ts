import * as v from 'valibot';
import type { Trip } from '@/contract/records';
import type { CupScore } from '@/golf/trip/cup';
import type { TripCard, TripRow } from '@/golf/trip/standings';
import { type CupTeam, STANDINGS } from '@/golf/trip/types';
import { resultRow } from './games';
import { number, numberOrNull, shapeOf, text, texts } from './shape';

export const trip = shapeOf<Trip>()({
  id: text,
  groupId: text,
  name: text,
  roundIds: texts,
  standing: v.picklist(STANDINGS),
  bestOf: numberOrNull,
  plannedRounds: numberOrNull,
  teams: v.array(shapeOf<CupTeam>()({ id: text, name: text, playerKeys: texts })),
});

const card = shapeOf<TripCard>()({
  gross: number,
  net: number,
  netToPar: number,
  points: number,
  thru: numberOrNull,
  counts: v.boolean(),
});

const row = shapeOf<TripRow>()({
  ...resultRow.entries,
  name: text,
  teamId: v.nullable(text),
  tied: v.boolean(),
  netToPar: numberOrNull,
  missed: number,
  cards: v.array(v.nullable(card)),
});

export const tripLeaderboard = v.object({
  roundIds: texts,
  rows: v.array(row),
  teams: v.array(
    shapeOf<CupScore>()({ id: text, name: text, points: number, projected: number, needed: number }),
  ),
  roundsToAdd: number,
  isOver: v.boolean(),
  provisional: v.boolean(),
  winners: texts,
  winningTeamId: v.nullable(text),
});
