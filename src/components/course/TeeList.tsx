import { mdiDeleteOutline, mdiPlus } from '@mdi/js';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Heading, type TextField } from '@/components/common';
import { LIMITS } from '@/contract/limits';
import { blankTee, type TeeDraft } from '@/presenters/course/teeDraft';
import { newId } from '@/services/ids';
import { space } from '@/theme';
import { TeeFields } from './TeeFields';

interface Props {
  tees: TeeDraft[];
  /** These cannot be removed. */
  savedTees: readonly { id: string }[];
  onChange: (tees: TeeDraft[]) => void;
  /** What the form gives a field such as "tees.0.slope". */
  propsOf: (name: string) => Partial<ComponentProps<typeof TextField>>;
}

export function TeeList({ tees, savedTees, onChange, propsOf }: Props): ReactElement {
  return (
    <>
      <Heading title="Tees" />
      {tees.map((tee, place) => (
        <Card key={tee.id} aria-label={`Tees ${place + 1}`} style={styles.tee}>
          <TeeFields
            tee={tee}
            onChange={(next) => onChange(tees.map((each) => (each === tee ? next : each)))}
            propsOf={(field) => propsOf(`tees.${place}.${field}`)}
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

const styles = StyleSheet.create({ tee: { gap: space.sm } });
