import { ballsIn, hasScore, hasScored } from '@/golf/balls';
import { gamesOf, holesOf } from '@/golf/contest';
import { rulesOf } from '@/golf/formats';
import { gameProblem } from '@/golf/gameFit';
import type { Scores } from '@/golf/types';
import { holesText } from '@/golf/words';
import { LIMITS } from '../limits';
import { personKey, playersOf } from '../players';
import type { Round } from '../records';
import { Refusal } from '../refusal';

function checkPlayers(round: Round): void {
  const seen = new Set<string>();
  for (const ref of playersOf(round)) {
    if (seen.has(personKey(ref))) throw new Refusal('invalid', `${ref.name} is in the round twice.`);
    seen.add(personKey(ref));
  }
  if (seen.size === 0) throw new Refusal('invalid', 'A round needs at least one player.');
  if (new Set(round.foursomes.map(({ id }) => id)).size < round.foursomes.length) {
    throw new Refusal('invalid', 'Each foursome needs its own id.');
  }
  if (
    round.groupId === null &&
    playersOf(round).filter(({ kind }) => kind === 'guest').length > LIMITS.soloGuests
  ) {
    throw new Refusal('invalid', `A solo round has at most ${LIMITS.soloGuests} guests.`);
  }
}

export function checkStartHoles(round: Round): void {
  const holes = holesOf(round);
  if (round.foursomes.every(({ startHole }) => holes.includes(startHole))) return;
  throw new Refusal('invalid', `The starting hole must be from ${holes[0]} to ${holes.at(-1)}.`);
}

export function checkRound(round: Round): void {
  checkPlayers(round);
  if (round.nine && round.card.holes === 9) {
    throw new Refusal('invalid', `${round.courseName} has only nine holes, so there is no “nine” to choose.`);
  }
  checkStartHoles(round);
  const sizes = round.foursomes.map(({ playerRefs }) => playerRefs.length);
  for (const game of gamesOf(round)) {
    const problem = gameProblem(round, game, holesOf(round).length, sizes);
    if (problem) throw new Refusal('invalid', problem);
    if (rulesOf(game).usesHouseRules && !round.houseRules) {
      throw new Refusal('invalid', 'House rules need points for winning a hole and for a birdie.');
    }
  }
}

/** Scores are gross, so any change is allowed but one that leaves a score with no hole or no ball. */
export function checkScoresKept(before: Round, round: Round, scores: Scores): void {
  const scored = ballsIn(before).filter(({ playerKey }) => hasScored(scores, playerKey));
  const dropped = holesOf(before).filter(
    (hole) =>
      !holesOf(round).includes(hole) && scored.some(({ playerKey }) => hasScore(scores, playerKey, hole)),
  );
  if (dropped.length > 0) {
    throw new Refusal(
      'wrong_state',
      `There are scores on ${holesText(dropped)}, which this change would leave out.`,
    );
  }
  const staying = new Set(ballsIn(round).map(({ playerKey }) => playerKey));
  const orphan = scored.find(({ playerKey }) => !staying.has(playerKey));
  if (!orphan) return;
  const [was, is] = [rulesOf(before), rulesOf(round)].map(({ teams, teamWeights }) => teamWeights && teams);
  const message =
    was === is
      ? `${orphan.name} has scores, so stays in the round. Mark them as out instead.`
      : `Scores are in for ${was ? 'these teams' : 'each player’s own ball'}, and ${rulesOf(round).name} cannot use them.`;
  throw new Refusal('wrong_state', message);
}
