import type { InferOutput } from 'valibot';
import { refNamed, withRefs } from '../players';
import type { PlayerRef } from '../records';
import { Refusal } from '../refusal';
import { confirmationsSchema } from '../schemas/round';
import { command } from './command';
import { confirmedByAdmin, isListedAs } from './handicaps';
import { remembering } from './remembering';
import { settled } from './result';
import { type RoundContext, roundViewer } from './who';

type Confirmation = InferOutput<typeof confirmationsSchema>['entries'][number];

function byAdmin(ref: PlayerRef, { seen = {}, groupIndex, ...figures }: Confirmation): PlayerRef {
  const isEdit = !isListedAs({ ...ref, ...seen }, figures);
  if (!isEdit && !isListedAs(ref, seen)) return ref;
  return { ...confirmedByAdmin(ref, figures), ...(groupIndex !== undefined && { groupIndex }) };
}

function byPlayer(
  ref: PlayerRef,
  { seen = {}, ...figures }: Confirmation,
  { round, actor }: RoundContext,
): PlayerRef {
  if (ref.profileId !== actor.id) throw new Refusal('not_allowed', 'You can confirm only your own handicap.');
  if (!isListedAs(ref, seen)) return ref;
  if (isListedAs(ref, figures)) return { ...ref, confirmed: !ref.awaitsAdmin };
  const { indexUsed = ref.indexUsed, courseHandicap } = figures;
  if (!isListedAs(ref, { courseHandicap }))
    throw new Refusal('not_allowed', 'Only an admin can give a handicap in strokes.');
  if (round.state !== 'upcoming') {
    throw new Refusal('not_allowed', 'The round has started, so only an admin can change an index.');
  }
  return { ...ref, indexUsed, confirmed: false, awaitsAdmin: true };
}

/** A confirmation of a figure that has since changed confirms nothing and restores nothing. */
export const confirmHandicaps = command({
  label: 'Confirm handicaps',
  target: 'round',
  path: '/rounds/:id/confirmations',
  schema: confirmationsSchema,
  who: roundViewer,
  apply(context, body) {
    const { round: before, group, isAdmin, now } = context;
    const updated = new Map<PlayerRef, PlayerRef>();
    for (const confirmation of body.entries) {
      const ref = refNamed(before, confirmation.playerKey);
      if (ref) updated.set(ref, isAdmin ? byAdmin(ref, confirmation) : byPlayer(ref, confirmation, context));
      else if (!confirmation.seen)
        throw new Refusal('invalid', 'One of those players is no longer in the round.');
    }
    const round = withRefs(before, (ref) => updated.get(ref) ?? ref);
    return round.result
      ? { round: settled(before, round, round.result.scores, now) }
      : { round, group: remembering(group, before, round) };
  },
});
