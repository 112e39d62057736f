import { useMemo, useState } from 'react';
import type { Group, Trip } from '@/contract/records';
import { tripIn } from '@/contract/trips';
import type { Draft } from '@/presenters/setup/draft';
import { detailsOf, planOf, type Plan } from '@/presenters/setup/plan';
import {
  groupNameFor,
  groupsRunBy,
  roundsOfGroup,
  roundsSoFar,
  suggestedDraft,
  withComingDate,
  type Origin,
} from '@/presenters/setup/suggestion';
import { roundsAtHome, tripDefaults, tripFoursomes } from '@/presenters/trip/nextRound';
import { newId } from '@/services/ids';
import type { Routes } from './routes';
import { useDeviceValue, useLocal, useView } from './session';
import { useSubmit } from './useSubmit';

/** Holds only what the organiser changed, so that the rest keeps up with the group. */
interface KeptDraft {
  /** Made with the draft, so that creating it twice gives one round. */
  roundId: string;
  groupId: string;
  makesGroup: boolean;
  copyOf?: string;
  tripId?: string;
  changes: Partial<Draft>;
}

interface NewRound extends Origin {
  plan: Plan;
  /** The trip that the round joins. */
  trip: Trip | undefined;
  /** Those that the user runs. */
  groups: Group[];
  /** The draft was left unfinished earlier. */
  resumed: boolean;
  change: (changes: Partial<Draft>) => void;
  /** Undefined makes a new group along with the tournament. */
  chooseGroup: (group: Group | undefined) => void;
  startAgain: () => void;
  /** Gives the new round's id, or undefined if it was refused. */
  create: () => string | undefined;
}

const freshDraft = (group: Group | undefined, copyOf?: string): KeptDraft => ({
  roundId: newId(),
  groupId: group?.id ?? newId(),
  makesGroup: !group,
  copyOf,
  changes: {},
});

const isFor = (draft: KeptDraft, group: Group | undefined): boolean =>
  group ? draft.groupId === group.id : draft.makesGroup;

/** The tournament being created. The phone keeps one draft for each group and trip, the latest first. */
export function useNewRound({ groupId, copyOf, tripId }: NonNullable<Routes['NewRound']>): NewRound {
  const profile = useView((view) => view.profile);
  const courses = useView((view) => view.courses);
  const rounds = useView((view) => view.rounds);
  const allGroups = useView((view) => view.groups);
  const trimmed = useLocal((state) => state.trimmed);
  const submit = useSubmit();
  const [stored = [], store] = useDeviceValue<KeptDraft[]>('drafts');
  const groups = useMemo(
    () => groupsRunBy({ groups: allGroups, rounds, profile }),
    [allGroups, rounds, profile],
  );
  const groupWith = (id: string | null | undefined) => groups.find((group) => group.id === id);
  const unfinished = stored.filter(
    (each) => !rounds[each.roundId] && (each.makesGroup || groupWith(each.groupId)),
  );
  const drafts = unfinished.filter((each) => each.tripId === tripId);

  const [now] = useState(() => new Date());
  const resumed = (draft: KeptDraft): KeptDraft => ({
    ...draft,
    changes: withComingDate(draft.changes, now),
  });
  const [kept, setKept] = useState(() => {
    const asked = groupWith(rounds[copyOf ?? '']?.groupId ?? groupId);
    const earlier = drafts.find((each) => (copyOf ? each.copyOf === copyOf : !asked || isFor(each, asked)));
    return earlier ? resumed(earlier) : freshDraft(asked ?? groups[0], copyOf);
  });
  const [resumedId] = useState(stored.find(({ roundId }) => roundId === kept.roundId)?.roundId);

  const trip = useMemo(() => tripIn(allGroups[kept.groupId], tripId), [allGroups, kept.groupId, tripId]);
  const [origin, history] = useMemo(() => {
    const group: Group | undefined = allGroups[kept.groupId];
    // Leaves out the round itself, so that the form stands still while the next screen slides in.
    const all = roundsOfGroup(rounds, kept.groupId, kept.roundId);
    const series = trip
      ? all.filter((round) => trip.roundIds.includes(round.id) && !round.void)
      : roundsAtHome(all, group);
    const soFar = trip ? series : roundsSoFar(series, now);
    const from: Origin = { group, history: series, source: rounds[kept.copyOf ?? ''] ?? soFar[0] };
    return [from, soFar];
  }, [allGroups, rounds, trip, kept.groupId, kept.roundId, kept.copyOf, now]);
  const plan = useMemo(() => {
    const changes = { ...(trip && tripDefaults(trip, origin.source, now)), ...kept.changes };
    const setting = { profile, courses, rounds, trimmed, group: origin.group };
    const usual = planOf(suggestedDraft({ rounds, profile }, origin, changes, now), setting);
    if (!trip || kept.changes.foursomes) return usual;
    return planOf({ ...usual.draft, foursomes: tripFoursomes(trip, usual, origin.history) }, setting);
  }, [rounds, trimmed, profile, courses, trip, origin, kept.changes, now]);

  const ownGroup = kept.makesGroup ? undefined : origin.group;
  const others = unfinished.filter((each) => each.tripId !== tripId || !isFor(each, ownGroup));
  return {
    ...origin,
    history,
    plan,
    trip,
    groups,
    resumed: resumedId === kept.roundId,
    change(changes) {
      const next = { ...kept, tripId, changes: { ...kept.changes, ...changes } };
      // A trip's draw follows its game until the organiser takes it in hand.
      if (trip && changes.options && !kept.changes.foursomes) delete next.changes.foursomes;
      setKept(next);
      store([next, ...others]);
    },
    chooseGroup(group) {
      if (isFor(kept, group)) return;
      const { foursomes, newGuests, players, ...settings } = kept.changes;
      const earlier = drafts.find((each) => isFor(each, group));
      setKept(earlier ? resumed(earlier) : { ...freshDraft(group), changes: settings });
    },
    startAgain() {
      setKept(freshDraft(ownGroup, copyOf));
      store(others);
    },
    create() {
      const { roundId: id, groupId, makesGroup } = kept;
      const name = groupNameFor(plan.draft);
      if (makesGroup && !submit('createGroup', groupId, { id: groupId, name })) return undefined;
      if (!submit('createRound', id, { id, groupId, ...detailsOf(plan, newId) })) return undefined;
      if (trip) submit('editTrip', groupId, { id: trip.id, roundIds: [id], base: { roundIds: [] } });
      store(others);
      return id;
    },
  };
}
