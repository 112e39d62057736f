import { type ReactElement, useState } from 'react';
import { Notice } from '@/components/common';
import { acceptingAll } from '@/contract/apply/reviews';
import type { Entry } from '@/contract/records';
import { counted } from '@/golf/words';
import { useSession } from '@/hooks/session';
import { tryChange, useSubmit } from '@/hooks/useSubmit';
import { describeAllHeld, describeHeld, heldEntries, isOutdated } from '@/presenters/scorecard/held';
import { mayIn, type RoundData } from '@/services/store/roundData';
import { acceptHeld } from '@/services/store/scoring';
import { HeldDecisions } from './HeldDecisions';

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
  const { round, profileId } = data;
  const reviews = round.heldIds.length > 0 && mayIn(data, 'reviewHeld');
  const held = heldEntries(data).filter(({ enteredBy }) => reviews || enteredBy === profileId);
  const accept = (entries: Entry[]): boolean =>
    submit('reviewManyHeld', round.id, { reviews: acceptingAll(round, entries) });
  const overrule = (entry: Entry): boolean => tryChange(() => acceptHeld(store, round.id, [entry]));
  const dismiss = (entries: Entry[]): boolean =>
    submit('reviewManyHeld', round.id, {
      reviews: entries.map(({ id }) => ({ entryId: id, acceptAs: null })),
    });
  const title = (what: string): string =>
    (reviews ? what : 'Held for an admin') + (named ? ` · ${round.name}` : '');
  const areMany = held.length > MOST_LISTED;
  const forAll = [
    { label: 'Accept all', onPress: () => accept(held) },
    { label: 'Dismiss all', onPress: () => dismiss(held) },
  ];
  const forOne = (entry: Entry) => [
    isOutdated(data, entry)
      ? { label: 'Use it anyway', onPress: () => overrule(entry) }
      : { label: 'Accept', onPress: () => accept([entry]) },
    { label: 'Dismiss', onPress: () => dismiss([entry]) },
  ];
  return (
    <>
      {areMany && (
        <Notice
          tone="warning"
          title={title(`${held.length} held scores`)}
          message={describeAllHeld(data, held)}
          actions={[
            ...(reviews ? forAll : []),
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
            actions={reviews ? forOne(entry) : []}
          />
        ))}
      {round.result && <HeldDecisions data={data} named={named} />}
    </>
  );
}

/** Lets an admin take back a dismissal. */
export function DismissedScores({ data }: Props): ReactElement | null {
  const submit = useSubmit();
  const { id, dismissedIds, result } = data.round;
  if (!result || dismissedIds.length === 0 || !mayIn(data, 'undoDismissals')) return null;
  const undo = { label: 'Undo', onPress: () => submit('undoDismissals', id, { entryIds: dismissedIds }) };
  return <Notice message={`${counted(dismissedIds.length, 'held score')} dismissed.`} actions={[undo]} />;
}
