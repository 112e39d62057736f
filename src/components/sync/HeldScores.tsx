import { type ReactElement, useState } from 'react';
import { Notice } from '@/components/common';
import type { Entry } from '@/contract/records';
import { useSession } from '@/hooks/session';
import { tryChange, useSubmit } from '@/hooks/useSubmit';
import { describeAllHeld, describeHeld, heldEntries } from '@/presenters/scorecard/held';
import type { RoundData } from '@/services/store/roundData';
import { acceptHeld } from '@/services/store/scoring';

/** More would push the result off the screen. */
const MOST_LISTED = 2;

interface Props {
  data: RoundData;
  /** Names the round, for a page that is not about it. */
  named?: boolean;
}

/** Scores that came after the round ended. An admin settles each, or all, in one tap; others see their own waiting. */
export function HeldScores({ data, named }: Props): ReactElement {
  const { store } = useSession();
  const submit = useSubmit();
  const [showsEach, setShowsEach] = useState(false);
  const { round, isAdmin, profileId } = data;
  const held = heldEntries(data).filter(({ enteredBy }) => isAdmin || enteredBy === profileId);
  const accept = (entries: Entry[]): boolean => tryChange(() => acceptHeld(store, round.id, entries));
  const dismiss = ({ id }: Entry): boolean => submit('reviewHeld', round.id, { entryId: id, acceptAs: null });
  const title = (what: string): string =>
    (isAdmin ? what : 'Held for an admin') + (named ? ` · ${round.name}` : '');
  const areMany = held.length > MOST_LISTED;
  return (
    <>
      {areMany && (
        <Notice
          tone="warning"
          title={title(`${held.length} held scores`)}
          message={describeAllHeld(data, held)}
          actions={[
            ...(isAdmin ? [{ label: 'Accept all', onPress: () => accept(held) }] : []),
            ...(showsEach ? [] : [{ label: 'Show each', onPress: () => setShowsEach(true) }]),
          ]}
        />
      )}
      {(showsEach || !areMany) &&
        held.map((entry) => (
          <Notice
            key={entry.id}
            tone="warning"
            title={title('Held score')}
            message={describeHeld(data, entry)}
            actions={
              isAdmin
                ? [
                    { label: 'Accept', onPress: () => accept([entry]) },
                    { label: 'Dismiss', onPress: () => dismiss(entry) },
                  ]
                : []
            }
          />
        ))}
    </>
  );
}
