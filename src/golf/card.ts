import { formats } from './formats';
import { oneTo, sum } from './numbers';
import { playingOrder, wolfPick } from './order';
import type { Card, Contest, Golfer, Lineup, Scores } from './types';

export const coursePar = (card: Pick<Card, 'par'>): number => sum(card.par);

/** Out, in and total of any row of the card. An unscored hole adds nothing. */
export function cardSums(row: readonly (number | null)[]): { out: number; in: number; total: number } {
  const values = row.map((value) => value ?? 0);
  const [out, back] = [sum(values.slice(0, 9)), sum(values.slice(9))];
  return { out, in: back, total: out + back };
}

const hasScore = (scores: Scores, playerKey: string, hole: number): boolean =>
  Boolean(scores.strokes[playerKey]?.[hole - 1]);

/** The players who lack a score, each with the holes that they lack. */
export function missingHoles(contest: Contest, scores: Scores): { player: Golfer; holes: number[] }[] {
  const holes = oneTo(contest.card.holes);
  return contest.foursomes
    .flatMap((lineup) => lineup.playerRefs)
    .map((player) => ({ player, holes: holes.filter((hole) => !hasScore(scores, player.playerKey, hole)) }))
    .filter((missing) => missing.holes.length > 0);
}

/** The holes on which a foursome's Wolf has yet to pick. Empty in every other format. */
export function missingPicks(contest: Contest, scores: Scores, lineup: Lineup): number[] {
  if (!formats[contest.format].usesPicks) return [];
  const picks = scores.picks[lineup.id];
  return oneTo(contest.card.holes).filter((hole) => wolfPick(lineup, picks, hole) === undefined);
}

export function isFullyScored(contest: Contest, scores: Scores): boolean {
  const holes = oneTo(contest.card.holes);
  const isDone = (lineup: Lineup): boolean =>
    lineup.playerRefs.every(({ playerKey }) => holes.every((hole) => hasScore(scores, playerKey, hole))) &&
    missingPicks(contest, scores, lineup).length === 0;
  const playing = contest.foursomes.filter((lineup) => lineup.playerRefs.length > 0);
  return playing.length > 0 && playing.every(isDone);
}

/**
 * Where these players have got to: the furthest hole begun, or the next once that is done. Neither a skipped
 * hole nor a player who has left holds them back. After the last hole it is the first one with a gap.
 */
export function holeInPlay(
  card: Pick<Card, 'holes'>,
  lineup: Pick<Lineup, 'startHole' | 'playerRefs'>,
  scores: Scores,
): number {
  const order = playingOrder(card.holes, lineup.startHole);
  const keys = lineup.playerRefs.map((player) => player.playerKey);
  const scoredOn = (hole: number): string[] => keys.filter((key) => hasScore(scores, key, hole));
  const begun = order.filter((hole) => scoredOn(hole).length > 0);
  if (begun.length === 0) return order[0];

  const furthest = begun[begun.length - 1];
  const expected = begun.length > 1 ? scoredOn(begun[begun.length - 2]) : keys;
  const isOpen = (hole: number): boolean => expected.some((key) => !hasScore(scores, key, hole));
  if (isOpen(furthest)) return furthest;
  if (furthest !== order[order.length - 1]) return order[order.indexOf(furthest) + 1];

  // Players who began part of the way round are at the first hole not begun, or still on the one before it.
  const unbegun = order.findIndex((hole) => !begun.includes(hole));
  if (unbegun >= 0) return order[unbegun > 0 && isOpen(order[unbegun - 1]) ? unbegun - 1 : unbegun];
  return order.find((hole) => scoredOn(hole).length < keys.length) ?? furthest;
}
