import { endOfDay } from 'date-fns/endOfDay';
import { useState } from 'react';
import { isSame } from '@/contract/isSame';
import type { Draft } from '@/presenters/setup/draft';
import { type Plan, planOf } from '@/presenters/setup/plan';
import { soloDraft, soloRound, type TypedGuest, withFittingGame, withGuest } from '@/presenters/setup/solo';
import { newId } from '@/services/ids';
import { useSession, useView } from './session';
import { useSubmit } from './useSubmit';

export interface SoloForm {
  plan: Plan;
  /** A guest who is not added yet. */
  typed: TypedGuest;
  isChanged: boolean;
  lastMoment: Date;
  problems: Partial<TypedGuest> & { date?: string };
  change: (changes: Partial<Draft>) => void;
  type: (typed: Partial<TypedGuest>) => void;
  addGuest: () => void;
  /** Gives the new round's id, or undefined if something is wrong. A name still in its field plays too. */
  start: () => string | undefined;
}

const NOTHING_TYPED: TypedGuest = { name: '', index: '' };

/** A round of the user's own, being set up. */
export function useSoloRound(): SoloForm {
  const { store } = useSession();
  const submit = useSubmit();
  const profile = useView((view) => view.profile);
  const courses = useView((view) => view.courses);
  const [id] = useState(newId);
  const [first] = useState(() => soloDraft(store.view, new Date()));
  const [draft, setDraft] = useState(first);
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [guestProblems, setGuestProblems] = useState<Partial<TypedGuest>>({});
  const lastMoment = endOfDay(new Date());
  const dateProblem = new Date(draft.teeTime) > lastMoment ? 'Choose today or an earlier day.' : undefined;
  const planFor = (given: Draft): Plan =>
    planOf(withFittingGame(given), { profile, courses, group: undefined });

  function addGuest(): Draft | undefined {
    const next = withGuest(draft, typed, newId());
    if ('problems' in next) return void setGuestProblems(next.problems);
    setDraft(next);
    setTyped(NOTHING_TYPED);
    return next;
  }

  return {
    plan: planFor(draft),
    typed,
    isChanged: !isSame([draft, typed], [first, NOTHING_TYPED]),
    lastMoment,
    problems: { date: dateProblem, ...guestProblems },
    change: (changes) => setDraft({ ...draft, ...changes }),
    type(more) {
      setTyped({ ...typed, ...more });
      setGuestProblems({});
    },
    addGuest,
    start() {
      const whole = (typed.name + typed.index).trim() ? addGuest() : draft;
      if (!whole || dateProblem) return undefined;
      return submit('createRound', id, soloRound(id, planFor(whole), newId)) ? id : undefined;
    },
  };
}
