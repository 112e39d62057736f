import { useState, type ReactElement } from 'react';
import { Notice, Sheet } from '@/components/common';
import { Refusal } from '@/contract/refusal';
import { hasNewerCard } from '@/contract/teeCards';
import { useView } from '@/hooks/session';
import { useRoundEdit } from '@/hooks/useRoundEdit';
import { mayIn, type RoundData } from '@/presenters/roundData';
import { handicapChangesText } from '@/presenters/setup/handicaps';
import { EditOutcome } from './EditOutcome';

function NewCardSheet({ data, onClose }: { data: RoundData; onClose: () => void }): ReactElement {
  const { tryOut, save } = useRoundEdit(data, { refreshCard: true });
  const outcome = tryOut();
  return (
    <Sheet
      title="The new card"
      subtitle={data.round.courseName}
      onClose={onClose}
      action={{
        label: 'Use the new card',
        disabled: outcome instanceof Refusal,
        onPress: () => save() && onClose(),
      }}
    >
      {!(outcome instanceof Refusal) && <Notice message={handicapChangesText(data.round, outcome)} />}
      <EditOutcome {...{ data, outcome }} />
    </Sheet>
  );
}

/** A round keeps the card that it was made with, until an admin takes the course's corrected one. */
export function NewCardOffer({ data }: { data: RoundData }): ReactElement | null {
  const { round } = data;
  const course = useView((view) => view.courses[round.courseId]);
  const [isOpen, setIsOpen] = useState(false);
  if (!course || !hasNewerCard(round, course) || !mayIn(data, 'editRound')) return null;
  return (
    <>
      <Notice
        message={`The card of ${course.name} has changed. This round still plays the old one.`}
        actions={[{ label: 'See the new card', onPress: () => setIsOpen(true) }]}
      />
      {isOpen && <NewCardSheet data={data} onClose={() => setIsOpen(false)} />}
    </>
  );
}
