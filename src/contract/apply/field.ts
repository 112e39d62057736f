import { formats, lineupProblem } from '@/golf/formats';
import type { Scores } from '@/golf/types';
import { hasScored } from '../cells';
import { LIMITS } from '../limits';
import { asUsualPlayer, FORMER_PLAYER, guestRef, listNames, personKey, playersOf } from '../players';
import type { Foursome, PlayerRef, Round } from '../records';
import { Refusal } from '../refusal';
import { type PlayerRefInput, type RoundDetails, TOO_MANY_PLAYERS } from '../schemas/round';
import type { CommandContext } from './types';

const keysOf = (foursome: Foursome): string[] => foursome.playerRefs.map((ref) => ref.playerKey);

function newRef(input: PlayerRefInput, { actor, group, round }: CommandContext): PlayerRef {
  const { playerKey } = input;
  const profileId =
    input.kind === 'member'
      ? input.profileId
      : (group?.claims.find(({ guest }) => guest.playerKey === playerKey)?.profileId ?? null);
  const eligible = group?.players ?? [asUsualPlayer(actor)];
  const usual = eligible.find((player) => player.playerKey === (profileId ?? playerKey));
  const indexUsed = input.indexUsed === undefined ? (usual?.handicapIndex ?? null) : input.indexUsed;

  if (input.kind === 'guest' && profileId === null) {
    if (usual?.kind === 'member') throw new Refusal('invalid', 'A guest cannot have a member’s key.');
    return guestRef(playerKey, input.guestName, indexUsed);
  }
  if (group?.deletedIds?.includes(playerKey)) return guestRef(playerKey, FORMER_PLAYER, indexUsed);
  if (usual?.kind !== 'member') {
    const message = group
      ? 'Every member in a round must belong to its group.'
      : 'A solo round is you and your guests.';
    throw new Refusal('invalid', message);
  }
  if (input.kind === 'member' && playerKey !== profileId) {
    throw new Refusal('invalid', 'A member’s key is their profile id.');
  }
  const confirmed = !group || (round?.state ?? 'upcoming') !== 'upcoming';
  return { playerKey, kind: 'member', profileId, guestName: null, name: usual.name, indexUsed, confirmed };
}

/** Players already in the round keep their index and confirmation, which only confirming changes. */
export function foursomesFrom(draw: RoundDetails['foursomes'], context: CommandContext): Foursome[] {
  const inputs = draw.flatMap((foursome) => foursome.playerRefs);
  if (inputs.length > LIMITS.playersPerRound) throw new Refusal('too_large', TOO_MANY_PLAYERS);
  const known = new Map(playersOf(context.round ?? { foursomes: [] }).map((ref) => [ref.playerKey, ref]));
  return draw.map((foursome) => ({
    ...foursome,
    playerRefs: foursome.playerRefs.map((input) => known.get(input.playerKey) ?? newRef(input, context)),
  }));
}

export function checkField(round: Round): void {
  const seen = new Set<string>();
  for (const ref of playersOf(round)) {
    if (seen.has(personKey(ref))) throw new Refusal('invalid', `${ref.name} is in the round twice.`);
    seen.add(personKey(ref));
  }
  if (seen.size === 0) throw new Refusal('invalid', 'A round needs at least one player.');
  if (new Set(round.foursomes.map(({ id }) => id)).size < round.foursomes.length) {
    throw new Refusal('invalid', 'Each foursome needs its own id.');
  }
  if (round.foursomes.some(({ startHole }) => startHole > round.card.holes)) {
    throw new Refusal('invalid', `The starting hole must be from 1 to ${round.card.holes}.`);
  }
  if (
    round.groupId === null &&
    playersOf(round).filter(({ kind }) => kind === 'guest').length > LIMITS.soloGuests
  ) {
    throw new Refusal('invalid', `A solo round has at most ${LIMITS.soloGuests} guests.`);
  }
  const problem = lineupProblem(
    round.format,
    round.foursomes.map(({ playerRefs }) => playerRefs.length),
  );
  if (problem) throw new Refusal('invalid', problem);
}

export function isLineupFixed(round: Round, scores: Scores, foursome: Foursome): boolean {
  return formats[round.format].fixedLineup && keysOf(foursome).some((key) => hasScored(scores, key));
}

/** Changes who plays with whom, unless that would lose a score or break a game under way. */
export function regrouped(round: Round, scores: Scores, foursomes: Foursome[]): Round {
  const staying = new Set(foursomes.flatMap(keysOf));
  const dropped = playersOf(round).find(
    ({ playerKey }) => !staying.has(playerKey) && hasScored(scores, playerKey),
  );
  if (dropped) throw new Refusal('wrong_state', `${dropped.name} has scores, so stays in the round.`);

  const lineupById = new Map(foursomes.map((foursome) => [foursome.id, keysOf(foursome).join()]));
  const changed = round.foursomes.filter(
    (foursome) => lineupById.get(foursome.id) !== keysOf(foursome).join(),
  );
  const fixed = changed.find((foursome) => isLineupFixed(round, scores, foursome));
  if (fixed) {
    const game = formats[round.format].name;
    throw new Refusal(
      'wrong_state',
      `${listNames(fixed.playerRefs)} have started ${game}, so their line-up is fixed.`,
    );
  }
  const past = new Map([...round.pastLineups, ...changed.map(keysOf)].map((keys) => [keys.join(), keys]));
  return { ...round, foursomes, pastLineups: [...past.values()].slice(-LIMITS.playersPerRound) };
}
