import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/common';
import type { Course } from '@/contract/records';
import { useInputs } from '@/hooks/useInputs';
import { useSubmit } from '@/hooks/useSubmit';
import { useUnsaved } from '@/hooks/useUnsaved';
import { cardDraftOf } from '@/presenters/course/cardDraft';
import { blankTee, teeDraftProblems, teeOf } from '@/presenters/course/teeDraft';
import { newId } from '@/services/ids';
import { TeeFields } from './TeeFields';

interface Props {
  course: Course;
  onAdded: (teeId: string) => void;
  onClose: () => void;
}

export function AddTees({ course, onAdded, onClose }: Props): ReactElement {
  const submit = useSubmit();
  const inputs = useInputs();
  const [blank] = useState(() => blankTee(newId()));
  const [tee, setTee] = useState(blank);
  const [tried, setTried] = useState(false);
  const { askThen } = useUnsaved(tee !== blank, 'Discard these tees?');
  const card = cardDraftOf(course);
  const problems = teeDraftProblems(tee, card, course.tees);

  function save(): void {
    const [wrong] = Object.keys(problems);
    setTried(true);
    if (wrong) inputs.focus(wrong);
    else if (submit('addTee', course.id, teeOf(tee, card))) onAdded(tee.id);
  }

  return (
    <Sheet
      title="Add tees"
      subtitle={course.name}
      onClose={() => askThen(onClose)}
      action={{ label: 'Save tees', onPress: save }}
    >
      <TeeFields
        tee={tee}
        onChange={setTee}
        course={card}
        inputs={inputs}
        errors={tried ? problems : {}}
        onSubmit={save}
      />
    </Sheet>
  );
}
