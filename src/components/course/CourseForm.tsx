import { mdiDeleteOutline, mdiPlus } from '@mdi/js';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, confirm, Heading, Notice, Page, TextField } from '@/components/common';
import { LIMITS } from '@/contract/limits';
import type { KeptDraft } from '@/hooks/useCourseDraft';
import { useInputs } from '@/hooks/useInputs';
import { draftProblems } from '@/services/course/courseDraft';
import type { TeeDraft } from '@/services/course/teeDraft';
import { newId } from '@/services/ids';
import { space } from '@/theme';
import { CardEntry } from './CardEntry';
import { TeeFields } from './TeeFields';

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
  const problems = draftProblems(draft);

  const named = (name: string) => ({
    ref: inputs.refOf(name),
    error: tried ? problems.fields[name] : undefined,
  });
  const text = (name: 'name' | 'town' | 'location') => ({
    ...named(name),
    value: draft[name],
    autoComplete: 'off' as const,
    onChangeText: (typed: string) => change({ ...draft, [name]: typed }),
  });
  const setTees = (tees: TeeDraft[]) => change({ ...draft, tees });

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
      <Heading title="Tees" />
      {draft.tees.map((tee, place) => (
        <Card key={tee.id} aria-label={`Tees ${place + 1}`} style={styles.tee}>
          <TeeFields
            tee={tee}
            onChange={(next) => setTees(draft.tees.map((each) => (each === tee ? next : each)))}
            propsOf={(field) => named(`tees.${place}.${field}`)}
          />
          {draft.tees.length > 1 && !savedTees.some(({ id }) => id === tee.id) && (
            <Button
              variant="text"
              icon={mdiDeleteOutline}
              label="Remove these tees"
              onPress={() => setTees(draft.tees.filter((each) => each !== tee))}
            />
          )}
        </Card>
      ))}
      {draft.tees.length < LIMITS.teesPerCourse && (
        <Button
          variant="outlined"
          icon={mdiPlus}
          label="Add more tees"
          onPress={() => setTees([...draft.tees, { id: newId(), name: '', rating: '', slope: '' }])}
        />
      )}
      <TextField
        label="Location"
        hint="Optional. Latitude and longitude from a map, such as 56.343, -2.803."
        maxLength={LIMITS.name}
        {...text('location')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ tee: { gap: space.sm } });
