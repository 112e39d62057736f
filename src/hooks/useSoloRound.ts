import { endOfDay } from 'date-fns/endOfDay';
import { useState } from 'react';
import { gameOf, guestProblem, soloRound, type SoloDraft } from '@/presenters/setup/solo';
import { lastVenue } from '@/presenters/setup/suggestion';
import { newId } from '@/services/ids';
import { useSession } from './session';
import { useSubmit } from './useSubmit';

export interface SoloForm {
  draft: SoloDraft;
  isChanged: boolean;
  lastMoment: Date;
  problems: { date?: string; name?: string };
  change: (changes: Partial<SoloDraft>) => void;
  addGuest: () => void;
  /** Gives the new round's id, or undefined if something is wrong. A name still in its field plays too. */
  start: () => string | undefined;
}

/** A round of the user's own, being set up. */
export function useSoloRound(): SoloForm {
  const { store } = useSession();
  const submit = useSubmit();
  const [first] = useState((): SoloDraft => {
    const venue = lastVenue(store.view, (round) => !round.groupId);
    return { id: newId(), ...venue, teeTime: new Date(), format: 'stroke', guests: [], typedName: '' };
  });
  const [draft, setDraft] = useState(first);
  const [nameProblem, setNameProblem] = useState<string>();
  const lastMoment = endOfDay(new Date());
  const dateProblem = draft.teeTime > lastMoment ? 'Choose today or an earlier day.' : undefined;

  function addGuest(): SoloDraft | undefined {
    const problem = guestProblem(draft.typedName, draft.guests);
    setNameProblem(problem);
    if (problem) return undefined;
    const next = { ...draft, guests: [...draft.guests, draft.typedName.trim()], typedName: '' };
    setDraft(next);
    return next;
  }

  return {
    draft: { ...draft, format: gameOf(draft) },
    isChanged: JSON.stringify(draft) !== JSON.stringify(first),
    lastMoment,
    problems: { date: dateProblem, name: nameProblem },
    change(changes) {
      setDraft({ ...draft, ...changes });
      setNameProblem(undefined);
    },
    addGuest,
    start() {
      const whole = draft.typedName.trim() ? addGuest() : draft;
      if (!whole || dateProblem) return undefined;
      return submit('createRound', whole.id, soloRound(whole, store.view.profile, newId))
        ? whole.id
        : undefined;
    },
  };
}
