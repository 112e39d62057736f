import { mdiDeleteOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Button, confirm, Sheet } from '@/components/common';
import type { Course, Tee } from '@/contract/records';
import { useInputs } from '@/hooks/useInputs';
import { useSubmit } from '@/hooks/useSubmit';
import { useUnsaved } from '@/hooks/useUnsaved';
import { cardDraftOf } from '@/presenters/course/cardDraft';
import { blankTee, teeDraftOf, teeDraftProblems, teeOf } from '@/presenters/course/teeDraft';
import { newId } from '@/services/ids';
import { TeeFields } from './TeeFields';

interface Props {
  course: Course;
  /** The tees to correct. Without them, the sheet adds a set. */
  saved?: Tee;
  onSaved: (teeId: string) => void;
  onClose: () => void;
}

export function TeesSheet({ course, saved, onSaved, onClose }: Props): ReactElement {
  const submit = useSubmit();
  const inputs = useInputs();
  const [initial] = useState(() => (saved ? teeDraftOf(saved, course) : blankTee(newId())));
  const [tee, setTee] = useState(initial);
  const [tried, setTried] = useState(false);
  const { askThen } = useUnsaved(tee !== initial, saved ? 'Discard your changes?' : 'Discard these tees?');
  const card = cardDraftOf(course);
  const others = course.tees.filter(({ id }) => id !== tee.id);
  // Two people with no signal may have added tees of one name, and each must still be able to correct theirs.
  const problems = teeDraftProblems(tee, card, tee.name === saved?.name ? [] : others);

  function save(): void {
    const [wrong] = Object.keys(problems);
    setTried(true);
    if (wrong) inputs.focus(wrong);
    else if (submit(saved ? 'editTee' : 'addTee', course.id, teeOf(tee, card))) onSaved(tee.id);
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: `Delete the ${initial.name} tees?`,
      message: 'Rounds that are set up or played from them stay as they are.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (agreed && submit('deleteTee', course.id, { id: tee.id })) onClose();
  }

  return (
    <Sheet
      title={saved ? 'Correct tees' : 'Add tees'}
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
      {saved && others.length > 0 && (
        <Button variant="danger" icon={mdiDeleteOutline} label="Delete these tees" onPress={remove} />
      )}
    </Sheet>
  );
}
