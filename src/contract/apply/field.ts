import { groupIndexes } from '../groupHandicaps';
import { LIMITS } from '../limits';
import { asUsualPlayer, FORMER_PLAYER, guestRef, keysIn, keyToday, playersOf } from '../players';
import type { Foursome, PlayerRef, Round } from '../records';
import { Refusal } from '../refusal';
import { type PlayerRefInput, type RoundDetails, TOO_MANY_PLAYERS } from '../schemas/round';
import { iso } from '../stamps';
import { confirmedByAdmin, isListedAs } from './handicaps';
import type { CommandContext } from './types';

function newRef(input: PlayerRefInput, { actor, group, round }: CommandContext): PlayerRef {
  const { playerKey } = input;
  if (input.kind === 'member' && playerKey !== input.profileId) {
    throw new Refusal('invalid', 'A member’s key is their profile id.');
  }
  const key = keyToday(group)(playerKey);
  const eligible = group?.players ?? [asUsualPlayer(actor)];
  const usual = eligible.find((player) => player.playerKey === key);
  const indexUsed = input.indexUsed === undefined ? (usual?.handicapIndex ?? null) : input.indexUsed;

  if (input.kind === 'guest' && usual?.kind === 'member' && key === playerKey) {
    throw new Refusal('invalid', 'A guest cannot have a member’s key.');
  }
  if (usual?.kind !== 'member' && group?.deletedIds?.some((id) => id === playerKey || id === key)) {
    return guestRef(playerKey, usual?.name ?? FORMER_PLAYER, indexUsed, key);
  }
  if (usual?.kind !== 'member' && input.kind === 'guest') {
    return guestRef(playerKey, usual && key !== playerKey ? usual.name : input.guestName, indexUsed, key);
  }
  if (usual?.kind !== 'member') {
    const message = group
      ? 'Every member in a round must belong to its group.'
      : 'A solo round is you and your guests.';
    throw new Refusal('invalid', message);
  }
  const confirmed = !group || (round?.state ?? 'upcoming') !== 'upcoming';
  return {
    playerKey,
    kind: 'member',
    profileId: key,
    guestName: null,
    name: usual.name,
    indexUsed,
    confirmed,
    // A round made with no signal can name someone who has since left, and who could never confirm.
    ...(group && !confirmed && !group.memberIds.includes(key) && { out: true }),
  };
}

/** What the input leaves out stays as it was. A handicap that an admin changes is confirmed. */
function refFrom(input: PlayerRefInput, known: PlayerRef | undefined, context: CommandContext): PlayerRef {
  const { courseHandicap = null, groupIndex } = input;
  const listed = known ?? {
    ...newRef(input, context),
    ...(groupIndex !== undefined && { groupIndex }),
    ...(context.round && { addedBy: context.actor.id }),
    ...(courseHandicap !== null && { courseHandicap }),
  };
  const ref = isListedAs(listed, input) ? listed : confirmedByAdmin(listed, input);
  const { teeId = ref.teeId } = input;
  return (teeId ?? undefined) === ref.teeId ? ref : { ...ref, teeId: teeId ?? undefined };
}

/** The first hole of either nine means the first hole played, so that a draw follows a change of nine. */
const startAmong = (holes: readonly number[], startHole: number): number =>
  startHole % 9 === 1 && !holes.includes(startHole) ? holes[0] : startHole;

export function foursomesFrom(
  draw: RoundDetails['foursomes'],
  holes: readonly number[],
  context: CommandContext,
): Foursome[] {
  const inputs = draw.flatMap((foursome) => foursome.playerRefs);
  if (inputs.length > LIMITS.playersPerRound) throw new Refusal('too_large', TOO_MANY_PLAYERS);
  const { foursomes = [] } = context.round ?? {};
  const known = new Map(playersOf({ foursomes }).map((ref) => [ref.playerKey, ref]));
  const isToLookUp = ({ playerKey, indexUsed }: PlayerRefInput): boolean =>
    indexUsed === undefined && !known.has(playerKey);
  const indexes = inputs.some(isToLookUp)
    ? groupIndexes(context.group, context.history?.() ?? [])
    : undefined;
  function listed(input: PlayerRefInput): PlayerRefInput {
    const groupIndex = indexes?.get(keyToday(context.group)(input.playerKey));
    return isToLookUp(input) ? { ...input, indexUsed: groupIndex, groupIndex } : input;
  }
  return draw.map(({ id, playerRefs, ...given }) => {
    const before = foursomes.find((each) => each.id === id);
    const startHole = startAmong(holes, given.startHole);
    const startSetAt = before && before.startHole !== startHole ? iso(context.now) : before?.startSetAt;
    const { plannedStart, drawnStart } = before ?? {};
    const keeps = (hole: number): boolean => before?.startHole === startHole && holes.includes(hole);
    return {
      id,
      startHole,
      ...(startSetAt && { startSetAt }),
      ...(plannedStart && { plannedStart: keeps(plannedStart) ? plannedStart : startHole }),
      ...(drawnStart && keeps(drawnStart) && { drawnStart }),
      playerRefs: playerRefs.map((input) => refFrom(listed(input), known.get(input.playerKey), context)),
    };
  });
}

/** The round's past foursomes, and those that this change breaks up. */
export function pastFoursomesAfter(before: Round, round: Round): string[][] {
  const drawOf = (of: Round): string[][] => of.foursomes.map((each) => [...keysIn(of, each), each.id]);
  const kept = new Set(drawOf(round).map((keys) => keys.join()));
  const changed = drawOf(before).filter((keys) => !kept.has(keys.join()));
  const past = new Map([...before.pastFoursomes, ...changed].map((keys) => [keys.join(), keys]));
  return [...past.values()].slice(-LIMITS.playersPerRound);
}
