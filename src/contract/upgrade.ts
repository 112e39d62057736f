import { getDefaults } from 'valibot';
import { netDoubleBogey, playingHandicap } from '@/golf/handicap';
import { oneTo, sum } from '@/golf/numbers';
import type { Result } from '@/golf/result';
import { resultOf } from '@/golf/scoreGame';
import { type Command, parseCommand } from './commands';
import { playersOf } from './players';
import type { Entry, Round } from './records';
import { roundSettingsSchema } from './schemas/round';
import { UNPLAYED } from './unplayed';

// The server's migrations and the phone's both bring stored records up to date with these. Each is safe to repeat.

/** Release 1.0 played a missing hole as a real net double bogey, for a no-show too. */
function filledCards(round: Round, { scores }: Result): Record<string, number[]> {
  const { card, allowancePct } = round;
  const cards = playersOf(round).map((ref) => {
    const filled = (hole: number): number =>
      netDoubleBogey(playingHandicap(ref, card, allowancePct), card, hole);
    return [
      ref.playerKey,
      oneTo(card.holes).map((hole) => scores.strokes[ref.playerKey]?.[hole - 1] || filled(hole)),
    ];
  });
  return Object.fromEntries(cards);
}

/** Its rows and winners stand. It gains the points of each hole only where today's rules add up to the same. */
function withDetails(round: Round, result: Result): Result {
  const today = resultOf(round, { ...result.scores, strokes: filledCards(round, result) });
  const placeToday = new Map(today.rows.map(({ playerKey }, nth) => [playerKey, nth]));
  const agrees = result.rows.every(
    ({ playerKey, points }) => Math.abs(today.rows[placeToday.get(playerKey)!].points - points) < 1e-6,
  );
  const details = result.rows.map(({ playerKey }) => {
    const { holePoints, ...detail } = today.details[placeToday.get(playerKey)!];
    return agrees && holePoints ? { ...detail, holePoints } : detail;
  });
  const unwon = round.card.holes - sum(result.rows.map(({ points }) => points));
  return { ...result, details, sideGames: [], ...(today.skins && { skins: { carried: 0, unwon } }) };
}

export function upgradedRound({ pastLineups, ...stored }: Round & { pastLineups?: string[][] }): Round {
  const round: Round = {
    ...getDefaults(roundSettingsSchema),
    ...UNPLAYED,
    ...stored,
    ...(pastLineups && { pastFoursomes: pastLineups }),
  };
  return round.result && !round.result.details
    ? { ...round, result: withDetails(round, round.result) }
    : round;
}

export function upgradedEntry({ setAside, ...entry }: Entry & { setAside?: true }): Entry {
  return setAside ? { ...entry, held: true } : entry;
}

/** A queued command gains the defaults of fields that its release did not have. */
export const upgradedCommand = ({ type, targetId, body }: Command): Command =>
  parseCommand(type, targetId, body);
