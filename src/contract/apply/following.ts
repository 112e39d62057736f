import { isSame } from '../isSame';
import { personKey, playersOf, withRefs } from '../players';
import type { PlayerRef, Round, UsualPlayer } from '../records';
import { playsOffListedIndex } from './handicaps';
import { withNoShow, withoutPlayer } from './leavers';

/** A confirmed handicap stands, with the new index offered beside it. Any other gives way, and waits for an admin. */
function withNewIndex({ offeredIndex, ...ref }: PlayerRef, index: number | null): PlayerRef {
  if (index === null || index === ref.indexUsed || !playsOffListedIndex(ref)) return ref;
  return ref.confirmed ? { ...ref, offeredIndex: index } : { ...ref, indexUsed: index, awaitsAdmin: true };
}

function followed(
  ref: PlayerRef,
  was: UsualPlayer,
  { name, handicapIndex }: UsualPlayer,
  round: Round,
): PlayerRef {
  const named = name === was.name ? ref : { ...ref, name, guestName: ref.guestName && name };
  return handicapIndex === was.handicapIndex || round.state !== 'upcoming'
    ? named
    : withNewIndex(named, handicapIndex);
}

/** Someone who may have scored stays in a live round. */
function afterLeaving(round: Round, ref: PlayerRef): Round {
  if (round.state === 'upcoming') return withoutPlayer(round, ref);
  return ref.confirmed || ref.out ? round : withNoShow(round, ref);
}

/** Those of `rounds` that change when a list of players does: by a new name, a new index, or someone's leaving. */
export function roundsFollowing(before: UsualPlayer[], after: UsualPlayer[], rounds: Round[]): Round[] {
  const today = new Map(after.map((player) => [player.playerKey, player]));
  const changed = new Map(
    before.filter((was) => !isSame(was, today.get(was.playerKey))).map((was) => [was.playerKey, was]),
  );
  if (changed.size === 0) return [];
  return rounds.flatMap((round) => {
    if (round.result) return [];
    const updated = withRefs(round, (ref) => {
      const [was, is] = [changed.get(personKey(ref)), today.get(personKey(ref))];
      return was && is ? followed(ref, was, is, round) : ref;
    });
    const gone = playersOf(updated).filter(
      (ref) => changed.has(personKey(ref)) && !today.has(personKey(ref)),
    );
    const outcome = gone.reduce(afterLeaving, updated);
    return isSame(outcome, round) ? [] : outcome;
  });
}
