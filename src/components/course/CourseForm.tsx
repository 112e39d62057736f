import { useState, type ReactElement, type ReactNode } from 'react';
import { confirm, Notice, Page, TextField } from '@/components/common';
import { LIMITS } from '@/contract/limits';
import type { KeptDraft } from '@/hooks/useCourseDraft';
import { useInputs } from '@/hooks/useInputs';
import { useIsPainted } from '@/hooks/useIsPainted';
import { draftProblems } from '@/presenters/course/courseDraft';
import { CardEntry } from './CardEntry';
import { TeeList } from './TeeList';

interface Props {
  title: string;
  subtitle: string;
  kept: KeptDraft;
  /** Tees that are already saved, and so cannot be removed. */
  savedTees?: readonly { id: string }[];
  /** Called only when nothing is wrong. */
  onSave: () => void;
  /** Shown under the name and town. */
  children?: ReactNode;
}

export function CourseForm({ title, subtitle, kept, savedTees = [], onSave, children }: Props): ReactElement {
  const { draft, change } = kept;
  const inputs = useInputs();
  const [tried, setTried] = useState(false);
  const isPainted = useIsPainted();
  const problems = draftProblems(draft);

  const text = (name: 'name' | 'town' | 'location') => ({
    ref: inputs.refOf(name),
    error: tried ? problems.fields[name] : undefined,
    value: draft[name],
    autoComplete: 'off' as const,
    onChangeText: (typed: string) => change({ ...draft, [name]: typed }),
  });

  function save(): void {
    if (!problems.first) return onSave();
    setTried(true);
    inputs.focus(problems.first);
  }

  async function startAgain(): Promise<void> {
    if (!(await confirm({ title: 'Discard what you typed?', confirmLabel: 'Discard', danger: true }))) return;
    setTried(false);
    kept.reset();
  }

  return (
    <Page title={title} subtitle={subtitle} action={{ label: 'Save course', onPress: save }}>
      {kept.isRestored && (
        <Notice
          message="This is what you typed last time. It is not saved yet."
          actions={[{ label: 'Start again', onPress: () => void startAgain() }]}
        />
      )}
      <TextField
        label="Course name"
        autoCapitalize="words"
        onSubmitEditing={() => inputs.focus('town')}
        {...text('name')}
      />
      <TextField label="Town" autoCapitalize="words" {...text('town')} />
      {children}
      <CardEntry draft={draft} problems={problems} tried={tried} inputs={inputs} onChange={change} />
      {isPainted && (
        <>
          <TeeList
            {...{ draft, savedTees, inputs }}
            onChange={(tees) => change({ ...draft, tees })}
            errors={tried ? problems.fields : {}}
          />
          <TextField
            label="Location"
            hint="Optional. Latitude and longitude from a map, such as 56.343, -2.803."
            maxLength={LIMITS.name}
            {...text('location')}
          />
        </>
      )}
    </Page>
  );
}
