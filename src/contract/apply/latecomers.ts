import { ballsOf } from '@/golf/balls';
import { foldName } from '@/golf/names';
import { keysOf, playersOf, withRefs } from '../players';
import type { PlayerRef, Round } from '../records';
import type { PlayerRefInput, RoundDetails } from '../schemas/round';
import type { RoundContext } from './who';

type Drawn = Pick<RoundDetails, 'foursomes'>;

export const refsIn = (drawn?: Drawn): PlayerRefInput[] =>
  drawn?.foursomes.flatMap(({ playerRefs }) => playerRefs) ?? [];

/** By the key that the change gives them: those whom another admin has added, unseen, by the same name. */
function twinsIn(
  { round, actor }: RoundContext,
  given: PlayerRefInput[],
  seen: PlayerRefInput[],
): Map<string, PlayerRef> {
  const known = new Set([...playersOf(round).flatMap(keysOf), ...seen.map(({ playerKey }) => playerKey)]);
  const inSight = new Set([...given, ...seen].map(({ playerKey }) => playerKey));
  const unseen = new Map(
    playersOf(round)
      .filter(
        (ref) => ref.addedBy && ref.addedBy !== actor.id && !keysOf(ref).some((key) => inSight.has(key)),
      )
      .map((ref) => [foldName(ref.name), ref]),
  );
  const twins = new Map<string, PlayerRef>();
  for (const ref of given) {
    if (ref.kind !== 'guest' || known.has(ref.playerKey)) continue;
    const name = foldName(ref.guestName);
    if (unseen.has(name)) twins.set(ref.playerKey, unseen.get(name)!);
    unseen.delete(name);
  }
  return twins;
}

/** Each twin answers to their second key, and the first of a whole team of twins to that team's too. */
function withOtherKeys(round: Round, twins: Map<string, PlayerRef>, { foursomes }: Drawn): Round {
  if (twins.size === 0) return round;
  const teams = foursomes
    .filter(({ id }) => !round.foursomes.some((each) => each.id === id))
    .filter(({ playerRefs }) => playerRefs.every(({ playerKey }) => twins.has(playerKey)))
    .flatMap((each) =>
      ballsOf(round, { ...each, playerRefs: each.playerRefs.map(({ playerKey }) => twins.get(playerKey)!) }),
    );
  const owners = [...twins, ...teams.map(({ playerKey, players }) => [playerKey, players[0]] as const)];
  return withRefs(round, (ref) => {
    const keys = owners.filter(([key, owner]) => owner === ref && key !== ref.playerKey).map(([key]) => key);
    return keys.length > 0 ? { ...ref, otherKeys: [...(ref.otherKeys ?? []), ...keys] } : ref;
  });
}

/**
 * Two admins who each add a latecomer by the same name mean one player. Gives the round in which that player answers
 * to both keys, and the change in terms of the first.
 */
export function withLatecomersMatched<Change extends Drawn & { base?: RoundDetails }>(
  context: RoundContext,
  change: Change,
): [RoundContext, Change] {
  const round = withOtherKeys(context.round, twinsIn(context, refsIn(change), refsIn(change.base)), change);
  const firstKeys = new Map(
    playersOf(round).flatMap(({ playerKey, otherKeys = [] }) => otherKeys.map((key) => [key, playerKey])),
  );
  const rekeyed = <Each extends Drawn>(drawn: Each): Each => ({
    ...drawn,
    foursomes: drawn.foursomes.map((each) => ({
      ...each,
      playerRefs: each.playerRefs.map((ref) => ({
        ...ref,
        playerKey: firstKeys.get(ref.playerKey) ?? ref.playerKey,
      })),
    })),
  });
  return [
    { ...context, round },
    { ...rekeyed(change), base: change.base && rekeyed(change.base) },
  ];
}
