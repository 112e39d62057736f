import { mdiDeleteOutline, mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Heading } from '@/components/common';
import { LIMITS } from '@/contract/limits';
import type { Inputs } from '@/hooks/useInputs';
import type { CourseDraft } from '@/presenters/course/courseDraft';
import { blankTee, type TeeDraft } from '@/presenters/course/teeDraft';
import { newId } from '@/services/ids';
import { space } from '@/theme';
import { TeeFields } from './TeeFields';

interface Props {
  draft: CourseDraft;
  /** These cannot be removed. */
  savedTees: readonly { id: string }[];
  onChange: (tees: TeeDraft[]) => void;
  inputs: Inputs;
  /** By field, such as "tees.0.slope". */
  errors: Record<string, string | undefined>;
}

export function TeeList({ draft, savedTees, onChange, inputs, errors }: Props): ReactElement {
  const { tees } = draft;
  return (
    <>
      <Heading title="Tees" />
      {tees.map((tee, place) => (
        <Card key={tee.id} aria-label={`Tees ${place + 1}`} style={styles.tee}>
          <TeeFields
            {...{ tee, inputs, errors }}
            course={draft}
            onChange={(next) => onChange(tees.map((each) => (each === tee ? next : each)))}
            prefix={`tees.${place}.`}
          />
          {tees.length > 1 && !savedTees.some(({ id }) => id === tee.id) && (
            <Button
              variant="text"
              icon={mdiDeleteOutline}
              label="Remove these tees"
              onPress={() => onChange(tees.filter((each) => each !== tee))}
            />
          )}
        </Card>
      ))}
      {tees.length < LIMITS.teesPerCourse && (
        <Button
          variant="outlined"
          icon={mdiPlus}
          label="Add more tees"
          onPress={() => onChange([...tees, blankTee(newId())])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tee: { gap: space.sm, paddingHorizontal: 10 } });
