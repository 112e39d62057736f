import { isOfferedOn } from '@/golf/awards';
import { type Ball, ballHandicap, ballsIn } from '@/golf/balls';
import { holesOf, playedCardOf, usesPicks } from '@/golf/contest';
import { netDoubleBogey } from '@/golf/handicap';
import type { Scores } from '@/golf/types';
import { wolfTurnsOf } from '@/golf/wolfPicks';
import { holesText } from '@/golf/words';
import { keysOf } from '../players';
import type { PlayerRef, Round } from '../records';
import { Refusal } from '../refusal';
import {
  type AwardItem,
  awardItemSchema,
  type EntryItem,
  type EntryList,
  type PickItem,
  pickItemSchema,
  type ScoreItem,
  scoreItemSchema,
} from '../schemas/entries';
import { parseOrRefuse } from '../schemas/parse';
import type { ScorerContext } from './who';

const ballsByRound = new WeakMap<Round, Map<string, Ball<PlayerRef>>>();

/** A ball answers to its own key, and to every key of each of its players. */
function ballsByKey(round: Round): Map<string, Ball<PlayerRef>> {
  if (!ballsByRound.has(round)) {
    const keysOfBall = (ball: Ball<PlayerRef>): string[] => [ball.playerKey, ...ball.players.flatMap(keysOf)];
    ballsByRound.set(
      round,
      new Map(ballsIn(round).flatMap((ball) => keysOfBall(ball).map((key) => [key, ball]))),
    );
  }
  return ballsByRound.get(round)!;
}

function scorableBall({ round, scorable }: ScorerContext, key: string): Ball<PlayerRef> {
  const ball = ballsByKey(round).get(key);
  if (!ball) throw new Refusal('invalid', 'That player is not in this round.');
  if (!scorable.has(ball.playerKey))
    throw new Refusal('not_allowed', `${ball.name} is not in your foursome.`);
  return ball;
}

function onCard<Item extends { hole: number }>(round: Round, item: Item): Item {
  const holes = holesOf(round);
  if (holes.includes(item.hole)) return item;
  throw new Refusal(
    'invalid',
    round.nine ? `This round is over ${holesText(holes)}.` : `This course has ${holes.length} holes.`,
  );
}

function checkScore(given: unknown, context: ScorerContext): ScoreItem {
  const { round } = context;
  const { pickedUp, strokes = null, ...item } = onCard(round, parseOrRefuse(scoreItemSchema, given));
  const ball = scorableBall(context, item.playerKey);
  const score = { ...item, playerKey: ball.playerKey, strokes };
  if (!pickedUp) return score;
  return {
    ...score,
    strokes: netDoubleBogey(ballHandicap(round, ball), playedCardOf(round, ball), item.hole),
    pickedUp,
  };
}

function checkPick(given: unknown, { round, scorable }: ScorerContext, scores: Scores): PickItem {
  const item = onCard(round, parseOrRefuse(pickItemSchema, given));
  if (!usesPicks(round)) throw new Refusal('invalid', 'This round is not a game of Wolf.');
  const foursome = round.foursomes.find(({ id }) => id === item.foursomeId);
  if (!foursome) throw new Refusal('invalid', 'That foursome is not in this round.');
  const keys = foursome.playerRefs.map((ref) => ref.playerKey);
  if (!keys.every((key) => scorable.has(key))) throw new Refusal('not_allowed', 'That is not your foursome.');
  const wolf = wolfTurnsOf(round, scores, foursome).get(item.hole)?.wolf;
  // A phone with no signal may not know who has been marked out, and so whose turn it seems to be.
  const isTurnCertain = !foursome.playerRefs.some(({ satOut }) => satOut?.length);
  const partner = foursome.playerRefs.find((ref) => keysOf(ref).includes(item.partnerKey ?? ''));
  const picksThemselves = isTurnCertain && partner?.playerKey === wolf?.playerKey;
  if (item.partnerKey !== null && (picksThemselves || !partner)) {
    const who = wolf ? `${wolf.name} is the Wolf, and` : 'The Wolf';
    throw new Refusal('invalid', `${who} needs another of the foursome as partner.`);
  }
  return { ...item, partnerKey: partner?.playerKey ?? null };
}

function checkAward(given: unknown, context: ScorerContext): AwardItem {
  const item = onCard(context.round, parseOrRefuse(awardItemSchema, given));
  const award = context.round.awards.find(({ id }) => id === item.awardId);
  if (!award) throw new Refusal('invalid', 'That award is not in this round.');
  if (!isOfferedOn(award, item.hole))
    throw new Refusal('invalid', `${award.name} is not given on hole ${item.hole}.`);
  const { players } = scorableBall(context, item.holderKey);
  const holder = players.find((ref) => keysOf(ref).includes(item.holderKey));
  if (!holder) throw new Refusal('invalid', 'An award goes to one of a team’s players.');
  return { ...item, holderKey: holder.playerKey };
}

/** Each gives the item back clean, or refuses it. */
export const itemChecks: Record<
  EntryList,
  (given: unknown, context: ScorerContext, scores: Scores) => EntryItem
> = {
  scores: checkScore,
  wolfPicks: checkPick,
  awards: checkAward,
};
