import { isOfferedOn } from '@/golf/awards';
import { type Ball, ballHandicap, ballsIn } from '@/golf/balls';
import { holesOf, playedCardOf, usesPicks } from '@/golf/contest';
import { netDoubleBogey } from '@/golf/handicap';
import { oncePer } from '@/golf/maps';
import type { Scores } from '@/golf/types';
import { wolfTurnsOf } from '@/golf/wolfPicks';
import { holesText } from '@/golf/words';
import { keysOf, refNamed } from '../players';
import type { Foursome, PlayerRef, Round } from '../records';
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
import { scorableFoursome, type ScorerContext } from './who';

/** A ball answers to its own key, and to every key of each of its players. */
const ballsByKey = oncePer((round: Round): Map<string, Ball<PlayerRef>> => {
  const keysOfBall = (ball: Ball<PlayerRef>): string[] => [ball.playerKey, ...ball.players.flatMap(keysOf)];
  return new Map(ballsIn(round).flatMap((ball) => keysOfBall(ball).map((key) => [key, ball])));
});

const notYours = ({ name }: { name: string }): Refusal =>
  new Refusal('not_allowed', `${name} is not in your foursome.`);

function scorableBall({ round, scorable }: ScorerContext, key: string): Ball<PlayerRef> {
  const ball = ballsByKey(round).get(key);
  if (!ball) throw new Refusal('invalid', 'That player is not in this round.');
  if (!scorable.has(ball.playerKey)) throw notYours(ball);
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

/** Whether a phone with no signal could have another idea of the foursome's players, or of whose turn it is. */
function hasChanged(
  { pastFoursomes, heldMarks }: Round,
  { id, playerRefs, startSetAt, plannedStart }: Foursome,
): boolean {
  return (
    !!(startSetAt ?? plannedStart ?? heldMarks) ||
    playerRefs.some(({ satOut }) => satOut) ||
    pastFoursomes.some((keys) => keys.includes(id))
  );
}

/** A pick that was sound when it was made is kept. While it does not fit the turn, it counts as no pick. */
function checkPick(given: unknown, context: ScorerContext, scores: Scores): PickItem {
  const { round } = context;
  const item = onCard(round, parseOrRefuse(pickItemSchema, given));
  if (!usesPicks(round)) throw new Refusal('invalid', 'This round is not a game of Wolf.');
  const foursome = scorableFoursome(context, item.foursomeId);
  if (item.partnerKey === null) return item;
  const partner = refNamed(round, item.partnerKey);
  const { wolf, others } = wolfTurnsOf(round, scores, foursome).get(item.hole) ?? {};
  if (partner && (others?.includes(partner) || hasChanged(round, foursome)))
    return { ...item, partnerKey: partner.playerKey };
  const who = wolf ? `${wolf.name} is the Wolf, and` : 'The Wolf';
  throw new Refusal('invalid', `${who} needs another of the foursome as partner.`);
}

function checkAward(given: unknown, context: ScorerContext): AwardItem {
  const item = onCard(context.round, parseOrRefuse(awardItemSchema, given));
  const award = context.round.awards.find(({ id }) => id === item.awardId);
  if (!award) throw new Refusal('invalid', 'That award is not in this round.');
  if (!isOfferedOn(award, item.hole))
    throw new Refusal('invalid', `${award.name} is not given on hole ${item.hole}.`);
  const holder = refNamed(context.round, item.holderKey);
  if (!holder) throw new Refusal('invalid', 'An award goes to one of the round’s players.');
  if (!context.scorable.has(holder.playerKey)) throw notYours(holder);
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
