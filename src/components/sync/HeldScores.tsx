import { type ReactElement, useState } from 'react';
import { Notice } from '@/components/common';
import { waitingMarks } from '@/contract/apply/marks';
import { accepting } from '@/contract/apply/reviews';
import type { Entry, HeldMark } from '@/contract/records';
import { counted } from '@/golf/words';
import { useSession } from '@/hooks/session';
import { tryChange, useSubmit } from '@/hooks/useSubmit';
import { mayIn, type RoundData } from '@/presenters/roundData';
import {
  describeAllHeld,
  describeHeld,
  describeMark,
  heldEntries,
  isOutdated,
} from '@/presenters/scorecard/held';
import { acceptHeld } from '@/services/store/scoring';
import { HeldDecisions } from './HeldDecisions';

/** More would push the result off the screen. */
const MOST_LISTED = 2;

type Held = Entry | HeldMark;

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
  const isShown = ({ enteredBy }: Held): boolean => reviews || enteredBy === profileId;
  const held = heldEntries(data).filter(isShown);
  const marks = waitingMarks(round).filter(isShown);
  const accept = (chosen: Held[]): boolean =>
    submit('reviewManyHeld', round.id, { reviews: accepting(chosen) });
  const overrule = (entry: Entry): boolean => tryChange(() => acceptHeld(store, round.id, [entry]));
  const dismiss = (chosen: Held[]): boolean =>
    submit('reviewManyHeld', round.id, {
      reviews: chosen.map(({ id }) => ({ entryId: id, acceptAs: null })),
    });
  const title = (what: string): string =>
    (reviews ? what : 'Held for an admin') + (named ? ` · ${round.name}` : '');
  const areMany = held.length > MOST_LISTED;
  const forAll = [
    { label: 'Accept all', onPress: () => accept([...marks, ...held]) },
    { label: 'Dismiss all', onPress: () => dismiss([...marks, ...held]) },
  ];
  const forOne = (one: Held) => [
    'hole' in one && isOutdated(data, one)
      ? { label: 'Use it anyway', onPress: () => overrule(one) }
      : { label: 'Accept', onPress: () => accept([one]) },
    { label: 'Dismiss', onPress: () => dismiss([one]) },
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
      {marks.map((mark) => (
        <Notice
          key={mark.id}
          tone="warning"
          title={title('Held change')}
          message={describeMark(data, mark)}
          actions={reviews ? forOne(mark) : []}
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
