import { foldText } from '@/golf/names';
import { playersOf, withRefs } from '../players';
import type { PlayerRef, Round } from '../records';
import type { PlayerRefInput, RoundDetails } from '../schemas/round';
import type { RoundContext } from './who';

type Drawn = Pick<RoundDetails, 'foursomes'>;

const refsIn = (drawn?: Drawn): PlayerRefInput[] =>
  drawn?.foursomes.flatMap(({ playerRefs }) => playerRefs) ?? [];

/** The round, with each name that another admin added unseen answering to the key that this change gives it too. */
function withOtherKeys(
  { round, actor }: RoundContext,
  given: PlayerRefInput[],
  seen: PlayerRefInput[],
): Round {
  const known = new Set(
    playersOf(round).flatMap(({ playerKey, otherKeys = [] }) => [playerKey, ...otherKeys]),
  );
  const seenKeys = new Set(seen.map(({ playerKey }) => playerKey));
  const givenKeys = new Set(given.map(({ playerKey }) => playerKey));
  const newKeys = new Map<string, string>();
  for (const ref of given) {
    if (ref.kind === 'guest' && !known.has(ref.playerKey) && !seenKeys.has(ref.playerKey))
      newKeys.set(foldText(ref.guestName) || ref.guestName, ref.playerKey);
  }
  if (newKeys.size === 0) return round;
  return withRefs(round, (ref): PlayerRef => {
    const { playerKey, addedBy = actor.id, otherKeys = [] } = ref;
    const name = foldText(ref.name) || ref.name;
    const newKey = newKeys.get(name);
    const isInSight = [playerKey, ...otherKeys].some((key) => seenKeys.has(key) || givenKeys.has(key));
    if (!newKey || addedBy === actor.id || isInSight) return ref;
    newKeys.delete(name);
    return { ...ref, otherKeys: [...otherKeys, newKey] };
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
  const round = withOtherKeys(context, refsIn(change), refsIn(change.base));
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
