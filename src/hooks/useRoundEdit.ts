import { useMemo, useState } from 'react';
import type { Round } from '@/contract/records';
import type { Refusal } from '@/contract/refusal';
import type { RoundData } from '@/presenters/roundData';
import { draftToEdit, type Draft } from '@/presenters/setup/draft';
import { asSeen, roundAfter, submitEdit } from '@/presenters/setup/edit';
import { detailsOf, planOf, type Plan } from '@/presenters/setup/plan';
import { roundsOfGroup } from '@/presenters/setup/suggestion';
import { newId } from '@/services/ids';
import { useLocal, useSession, useView } from './session';
import { tryChange } from './useSubmit';

interface RoundEdit {
  plan: Plan;
  /** The group's other rounds, latest first. */
  history: Round[];
  isChanged: boolean;
  change: (changes: Partial<Draft>) => void;
  /** The round as saving would leave it, or why it cannot be saved. */
  tryOut: (more?: Partial<Draft>) => Round | Refusal;
  /** Says whether it was saved. */
  save: (more?: Partial<Draft>) => boolean;
}

/** Holds only what the organiser changed, so that the rest keeps up with the round. */
export function useRoundEdit({ round, group, scores }: RoundData, first: Partial<Draft> = {}): RoundEdit {
  const { store } = useSession();
  const profile = useView((view) => view.profile);
  const courses = useView((view) => view.courses);
  const rounds = useView((view) => view.rounds);
  const trimmed = useLocal((state) => state.trimmed);
  const [changes, setChanges] = useState(first);
  // A part stops keeping up once it is changed, so it is compared with what it was changed from.
  const [changedFrom, setChangedFrom] = useState<Partial<Round>>({});
  const { id, groupId } = round;
  const history = useMemo(() => roundsOfGroup(rounds, groupId, id), [rounds, groupId, id]);
  const setting = useMemo(
    () => ({ profile, courses, group, round, scores, rounds, trimmed }),
    [profile, courses, group, round, scores, rounds, trimmed],
  );
  const plan = useMemo(
    () => planOf({ ...draftToEdit(setting.round), ...changes }, setting),
    [changes, setting],
  );

  function asked(more?: Partial<Draft>) {
    const final = more ? planOf({ ...plan.draft, ...more }, setting) : plan;
    return { ...detailsOf(final, newId), refreshCard: final.draft.refreshCard };
  }

  return {
    plan,
    history,
    isChanged: Object.keys(changes).length > 0,
    change(more) {
      const parts = Object.entries(round).filter(([part]) => part in more);
      setChangedFrom({ ...Object.fromEntries(parts), ...changedFrom });
      setChanges({ ...changes, ...more });
    },
    tryOut: (more) => roundAfter(store.view, asSeen(round, changedFrom), asked(more)),
    save: (more) => tryChange(() => submitEdit(store, asSeen(round, changedFrom), asked(more))),
  };
}
