import { useMemo, useState } from 'react';
import type { Group } from '@/contract/records';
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
import { newId } from '@/services/ids';
import type { Routes } from './routes';
import { useDeviceValue, useView } from './session';
import { useSubmit } from './useSubmit';

/** Holds only what the organiser changed, so that the rest keeps up with the group. */
interface KeptDraft {
  /** Made with the draft, so that creating it twice gives one round. */
  roundId: string;
  groupId: string;
  makesGroup: boolean;
  copyOf?: string;
  changes: Partial<Draft>;
}

interface NewRound extends Origin {
  plan: Plan;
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

/** The tournament being created. The phone keeps one draft for each group, the latest first. */
export function useNewRound({ groupId, copyOf }: NonNullable<Routes['NewRound']>): NewRound {
  const profile = useView((view) => view.profile);
  const courses = useView((view) => view.courses);
  const rounds = useView((view) => view.rounds);
  const allGroups = useView((view) => view.groups);
  const submit = useSubmit();
  const [stored = [], store] = useDeviceValue<KeptDraft[]>('drafts');
  const groups = useMemo(
    () => groupsRunBy({ groups: allGroups, rounds, profile }),
    [allGroups, rounds, profile],
  );
  const groupWith = (id: string | null | undefined) => groups.find((group) => group.id === id);
  const drafts = stored.filter(
    (each) => !rounds[each.roundId] && (each.makesGroup || groupWith(each.groupId)),
  );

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

  const origin = useMemo((): Origin => {
    // Leaves out the round itself, so that the form stands still while the next screen slides in.
    const history = roundsOfGroup(rounds, kept.groupId, kept.roundId);
    return {
      group: allGroups[kept.groupId],
      history,
      source: rounds[kept.copyOf ?? ''] ?? roundsSoFar(history, now)[0],
    };
  }, [allGroups, rounds, kept.groupId, kept.roundId, kept.copyOf, now]);
  const history = useMemo(() => roundsSoFar(origin.history, now), [origin, now]);
  const plan = useMemo(() => {
    const draft = suggestedDraft({ rounds, profile }, origin, kept.changes, now);
    return planOf(draft, { profile, courses, group: origin.group });
  }, [rounds, profile, courses, origin, kept.changes, now]);

  const ownGroup = kept.makesGroup ? undefined : origin.group;
  const others = drafts.filter((each) => !isFor(each, ownGroup));
  return {
    ...origin,
    history,
    plan,
    groups,
    resumed: resumedId === kept.roundId,
    change(changes) {
      const next = { ...kept, changes: { ...kept.changes, ...changes } };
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
      store(others);
      return id;
    },
  };
}
