import type { ReactElement } from 'react';
import { Notice } from '@/components/common';
import { useSubmit } from '@/hooks/useSubmit';
import { newId } from '@/services/ids';
import { describeHeld, heldEntries } from '@/services/scorecard/wording';
import type { RoundData } from '@/services/store/roundData';

interface Props {
  data: RoundData;
  /** Names the round, for a page that is not about it. */
  named?: boolean;
}

/** Scores that came after the round ended. An admin settles each in one tap; others see their own waiting. */
export function HeldScores({ data, named }: Props): ReactElement {
  const submit = useSubmit();
  const { round, isAdmin, profileId } = data;
  const held = heldEntries(data).filter(({ enteredBy }) => isAdmin || enteredBy === profileId);
  const review = (entryId: string, acceptAs: string | null): boolean =>
    submit('reviewHeld', round.id, { entryId, acceptAs });
  return (
    <>
      {held.map((entry) => (
        <Notice
          key={entry.id}
          tone="warning"
          title={(isAdmin ? 'Held score' : 'Held for an admin') + (named ? ` · ${round.name}` : '')}
          message={describeHeld(data, entry)}
          actions={
            isAdmin
              ? [
                  { label: 'Accept', onPress: () => review(entry.id, newId()) },
                  { label: 'Dismiss', onPress: () => review(entry.id, null) },
                ]
              : []
          }
        />
      ))}
    </>
  );
}
