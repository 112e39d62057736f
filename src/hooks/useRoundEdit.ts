import { useMemo, useState } from 'react';
import type { Round } from '@/contract/records';
import { draftToEdit, type Draft } from '@/presenters/setup/draft';
import { submitEdit } from '@/presenters/setup/edit';
import { detailsOf, planOf, type Plan } from '@/presenters/setup/plan';
import { roundsOfGroup } from '@/presenters/setup/suggestion';
import { newId } from '@/services/ids';
import type { RoundData } from '@/services/store/roundData';
import { useSession, useView } from './session';
import { tryChange } from './useSubmit';

interface RoundEdit {
  plan: Plan;
  /** The group's other rounds, latest first. */
  history: Round[];
  isChanged: boolean;
  change: (changes: Partial<Draft>) => void;
  /** Says whether it was saved. */
  save: () => boolean;
}

/** Holds only what the organiser changed, so that the rest keeps up with the round. */
export function useRoundEdit({ round, group, scores }: RoundData): RoundEdit {
  const { store } = useSession();
  const profile = useView((view) => view.profile);
  const courses = useView((view) => view.courses);
  const rounds = useView((view) => view.rounds);
  const [changes, setChanges] = useState<Partial<Draft>>({});
  // A draw stops keeping up once it is changed, so it is compared with the one that it was changed from.
  const [changedFrom, setChangedFrom] = useState<Round['foursomes']>();
  const seen = { ...round, foursomes: changedFrom ?? round.foursomes };
  const { id, groupId } = round;
  const history = useMemo(() => roundsOfGroup(rounds, groupId, id), [rounds, groupId, id]);
  const plan = useMemo(
    () => planOf({ ...draftToEdit(round), ...changes }, { profile, courses, group, round, scores }),
    [changes, profile, courses, group, round, scores],
  );
  return {
    plan,
    history,
    isChanged: Object.keys(changes).length > 0,
    change(more) {
      if (more.foursomes) setChangedFrom(seen.foursomes);
      setChanges({ ...changes, ...more });
    },
    save: () => tryChange(() => submitEdit(store, seen, detailsOf(plan, newId))),
  };
}
