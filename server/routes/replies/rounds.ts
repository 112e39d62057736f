import * as v from 'valibot';
import type { Answer, Foursome, Leaver, PlayerRef, Round } from '@/contract/records';
import type { TeeCard } from '@/golf/contest';
import type { LeaderboardRow } from '@/golf/leaderboard';
import { type HouseRules, NINES, ROTATIONS } from '@/golf/types';
import { card } from './courses';
import { award, game, result, resultRow, scores, skinsLeft } from './games';
import { playerKind } from './people';
import { flag, moment, number, numberOrNull, numbers, shapeOf, text, texts } from './shape';

export const playerRef = shapeOf<PlayerRef>()({
  playerKey: text,
  kind: playerKind,
  profileId: v.nullable(text),
  guestName: v.nullable(text),
  name: text,
  indexUsed: numberOrNull,
  courseHandicap: v.nullish(number),
  teeId: v.nullish(text),
  confirmed: v.boolean(),
  awaitsAdmin: flag,
  offeredIndex: v.optional(number),
  usualKey: v.optional(text),
  out: v.optional(v.boolean()),
  satOut: v.optional(numbers),
  markedAt: v.optional(moment),
  addedBy: v.optional(text),
  otherKeys: v.optional(texts),
  groupIndex: v.optional(number),
  substitute: v.optional(v.object({ forKey: text, pointsTo: v.picklist(['regular', 'substitute']) })),
});

export const foursome = shapeOf<Foursome>()({
  id: text,
  startHole: number,
  startSetAt: v.optional(moment),
  plannedStart: v.optional(number),
  drawnStart: v.optional(number),
  playerRefs: v.array(playerRef),
});

const leaver = shapeOf<Leaver>()({
  ref: playerRef,
  foursomeId: text,
  startHole: number,
  order: texts,
  lostKeys: v.optional(texts),
});
const held = { id: text, enteredBy: text, updatedAt: moment };
const heldMark = v.union([
  v.object({ ...held, playerKey: text, out: v.boolean(), satOut: numbers }),
  v.object({ ...held, foursomeId: text, startHole: number, guessed: flag }),
]);

const teeCard = shapeOf<TeeCard>()({ teeName: text, card });
const state = v.picklist(['upcoming', 'live', 'completed']);

export const round = shapeOf<Round>()({
  ...game.entries,
  groupId: v.nullable(text),
  ownerId: text,
  name: text,
  courseId: text,
  courseName: text,
  teeId: text,
  ...teeCard.entries,
  otherTees: v.record(text, teeCard),
  nine: v.nullable(v.picklist(NINES)),
  teeTime: moment,
  teeIntervalMinutes: number,
  sideGames: v.array(game),
  houseRules: v.nullable(shapeOf<HouseRules>()({ holeWinPts: number, birdiePts: number })),
  awards: v.array(award),
  foursomes: v.array(foursome),
  pastFoursomes: v.array(texts),
  leavers: v.optional(v.array(leaver)),
  state,
  openCards: v.record(text, moment),
  heldIds: texts,
  dismissedIds: texts,
  heldMarks: v.optional(v.array(heldMark)),
  endedAt: v.nullable(moment),
  shortened: v.boolean(),
  void: v.boolean(),
  result: v.nullable(result),
  reopenedWith: v.optional(scores),
  rotation: v.nullable(v.picklist(ROTATIONS)),
  answers: v.optional(v.record(text, shapeOf<Answer>()({ playing: v.boolean(), at: moment }))),
  strokesOfAbsent: v.optional(v.record(text, number)),
  firstDraw: v.optional(v.array(texts)),
});

const standing = shapeOf<Omit<LeaderboardRow, 'card' | 'holeStrokes' | 'holeNets' | 'holePoints'>>()({
  ...resultRow.entries,
  name: text,
  foursomeId: text,
  ballKey: text,
  out: v.boolean(),
  playingHandicap: number,
  gameHandicap: number,
  thru: number,
  grossToPar: numberOrNull,
  netToPar: numberOrNull,
  tied: v.boolean(),
  netRank: numberOrNull,
  grossRank: numberOrNull,
  matchStatus: v.nullable(text),
  matchParts: v.nullable(text),
  countback: numberOrNull,
  filledHoles: numbers,
  pickedUpHoles: v.pipe(numbers, v.readonly()),
});

export const leaderboard = v.object({
  state,
  void: v.boolean(),
  rows: v.array(standing),
  winners: texts,
  skins: v.nullable(skinsLeft),
  holesCounted: number,
  provisional: v.boolean(),
  waitingFor: texts,
});

export const link = v.object({ url: text, token: text });
