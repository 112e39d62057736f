import { hasScored } from '@/golf/balls';
import { holesOf } from '@/golf/contest';
import { type Attendee, attendeeIn } from '../attendance';
import { scoresOf } from '../cells';
import { personKey, refNamed, withRefs } from '../players';
import type { Group, PlayerRef, Round } from '../records';
import { Refusal } from '../refusal';
import { answerSchema } from '../schemas/league';
import { type PlayerRefInput, substitutionSchema } from '../schemas/round';
import { iso, noLaterThan } from '../stamps';
import { command } from './command';
import { markOut } from './onCourse';
import { detailsIn } from './rebase';
import { rearranged } from './roundSetup';
import type { Effects } from './types';
import { roundAdmin, type RoundContext, roundViewer } from './who';

const unlessSolo = ({ group }: RoundContext): string | false =>
  !group && 'That is only for a group’s rounds.';

function attendeeOrRefuse(round: Round, group: Group, key: string): Attendee {
  const attendee = attendeeIn(round, group, key);
  if (!attendee) throw new Refusal('invalid', 'That player is not in this group.');
  return attendee;
}

const withAnswer = (round: Round, key: string, playing: boolean, at: string): Round => ({
  ...round,
  answers: { ...round.answers, [key]: { playing, at } },
});

/** The latest answer stands. One that was held up with no signal changes nothing for someone who has since played. */
export const answerRound = command({
  label: 'Answer In or Out',
  target: 'round',
  path: '/rounds/:id/answers',
  schema: answerSchema,
  who: roundViewer,
  unless: unlessSolo,
  readsEntries: true,
  apply(context, body) {
    const { round, group, actor, isAdmin, entries, now } = context;
    const { playerKey, ref, answeredAt = '' } = attendeeOrRefuse(round, group!, body.playerKey);
    if (playerKey !== actor.id && !isAdmin)
      throw new Refusal('not_allowed', 'You can answer only for yourself.');
    const updatedAt = noLaterThan(now, body.updatedAt);
    if (round.result && !body.updatedAt) throw new Refusal('wrong_state', 'This round is over.');
    if (round.result || (!ref && updatedAt < answeredAt)) return {};
    if (!ref) return { round: withAnswer(round, playerKey, body.playing, updatedAt) };
    if (hasScored(scoresOf(round, entries), ref.playerKey)) return {};
    const mark = { playerKey: ref.playerKey, out: !body.playing, updatedAt: body.updatedAt };
    const satOut = body.playing ? undefined : [...holesOf(round)];
    return markOut.apply({ ...context, scorable: new Set([ref.playerKey]) }, { ...mark, satOut });
  },
});

function withPlaceGiven(context: RoundContext, holder: PlayerRef, to: PlayerRefInput): Effects {
  const details = detailsIn(context.round);
  const foursomes = details.foursomes.map((each) => ({
    ...each,
    playerRefs: each.playerRefs.map((ref) => (ref.playerKey === holder.playerKey ? to : ref)),
  }));
  return rearranged(context, { ...details, foursomes });
}

function withoutSubstitute(round: Round, { substitute: named }: Attendee): Effects {
  if (!named) return {};
  return { round: withRefs(round, (ref) => (ref === named ? { ...ref, substitute: undefined } : ref)) };
}

/** Naming the regular as their own substitute gives them their place back. Naming one who is playing only records it. */
export const substitute = command({
  label: 'Name a substitute',
  target: 'round',
  path: '/rounds/:id/substitutes',
  schema: substitutionSchema,
  who: roundAdmin,
  unless: unlessSolo,
  readsEntries: true,
  lists: (body) => (body.substitute ? [body.substitute] : []),
  apply(context, { playerKey, substitute: given, pointsTo }) {
    const regular = attendeeOrRefuse(context.round, context.group!, playerKey);
    if (!given) return withoutSubstitute(context.round, regular);
    const forKey = regular.playerKey;
    const holder = regular.substitute ?? regular.ref;
    const drawn = refNamed(context.round, given.playerKey);
    if (drawn && holder && drawn !== holder)
      throw new Refusal('invalid', `${drawn.name} is already playing.`);
    if (!drawn && !holder) throw new Refusal('invalid', `${regular.name} has no place in this round.`);
    if (regular.ref?.substitute) {
      throw new Refusal('invalid', `${regular.name} is a substitute. Name the player whose place it is.`);
    }
    const effects = drawn ? { round: context.round } : withPlaceGiven(context, holder!, given);
    const incoming = refNamed(effects.round!, given.playerKey)!;
    const isBack = personKey(incoming) === forKey;
    const round = withRefs(effects.round!, (ref) =>
      ref === incoming && !isBack ? { ...ref, substitute: { forKey, pointsTo } } : ref,
    );
    return { ...effects, round: withAnswer(round, forKey, isBack, iso(context.now)) };
  },
});
