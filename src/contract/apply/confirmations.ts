import type { InferOutput } from 'valibot';
import { isRoundAdmin, visibleRound } from '../access';
import { playersOf, withRefs } from '../players';
import type { PlayerRef, Round } from '../records';
import { Refusal } from '../refusal';
import type { confirmationsSchema } from '../schemas/round';
import { completed } from './result';
import { remembering } from './roundSetup';
import type { Effects, CommandContext } from './types';

function byAdmin({ awaitsAdmin, ...ref }: PlayerRef, indexUsed: number | null): PlayerRef {
  return { ...ref, indexUsed, confirmed: true };
}

function byPlayer(ref: PlayerRef, indexUsed: number | null, round: Round, profileId: string): PlayerRef {
  if (ref.profileId !== profileId)
    throw new Refusal('not_allowed', 'You can confirm only your own handicap.');
  if (indexUsed === ref.indexUsed) return { ...ref, confirmed: !ref.awaitsAdmin };
  if (round.state !== 'upcoming') {
    throw new Refusal('not_allowed', 'The round has started, so only an admin can change an index.');
  }
  return { ...ref, indexUsed, confirmed: false, awaitsAdmin: true };
}

export function confirmHandicaps(
  context: CommandContext,
  body: InferOutput<typeof confirmationsSchema>,
): Effects {
  const { actor, group, now } = context;
  const before = visibleRound(context.round, group, actor.id);
  const admin = isRoundAdmin(before, group, actor.id);
  const refs = playersOf(before);
  const updated = new Map<PlayerRef, PlayerRef>();
  for (const { playerKey, indexUsed } of body.entries) {
    const ref = refs.find((each) => each.playerKey === playerKey || each.profileId === playerKey);
    if (!ref) throw new Refusal('invalid', 'One of those players is no longer in the round.');
    const index = indexUsed === undefined ? ref.indexUsed : indexUsed;
    updated.set(ref, admin ? byAdmin(ref, index) : byPlayer(ref, index, before, actor.id));
  }
  const round = withRefs(before, (ref) => updated.get(ref) ?? ref);
  if (round.result) return { round: completed(round, round.result.scores, now) };
  const revised = [...updated].filter(
    ([was, is]) => is.confirmed && (was.awaitsAdmin || was.indexUsed !== is.indexUsed),
  );
  return {
    round,
    group: remembering(
      group,
      revised.map(([, is]) => is),
    ),
  };
}
