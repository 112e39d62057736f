import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/common';
import type { Course } from '@/contract/records';
import { coursePar } from '@/golf/card';
import { useSubmit } from '@/hooks/useSubmit';
import { useUnsaved } from '@/hooks/useUnsaved';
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
  const [tee, setTee] = useState(() => blankTee(newId()));
  const [tried, setTried] = useState(false);
  const { askThen } = useUnsaved(Boolean(tee.name || tee.rating || tee.slope), 'Discard these tees?');
  const problems = teeDraftProblems(tee, coursePar(course), course.tees);

  function save(): void {
    if (Object.keys(problems).length > 0) setTried(true);
    else if (submit('addTee', course.id, teeOf(tee))) onAdded(tee.id);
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
        propsOf={(field) => ({ error: tried ? problems[field] : undefined, onSubmitEditing: save })}
      />
    </Sheet>
  );
}
