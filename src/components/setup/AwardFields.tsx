import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Cluster, LabelledChips, NumberField, TextField } from '@/components/common';
import { Chip } from '@/components/common/Chips';
import { Field } from '@/components/common/Field';
import type { Award } from '@/golf/types';
import { space } from '@/theme';

const HOLDERS = [
  { value: 'one', label: 'One player' },
  { value: 'any', label: 'Any number' },
] as const;

interface Props {
  award: Award;
  /** Those that can be chosen. */
  holes: readonly number[];
  countsPoints: boolean;
  problemWith: (field: keyof Award) => string | undefined;
  onChange: (changes: Partial<Award>) => void;
}

export function AwardFields({ award, holes, countsPoints, problemWith, onChange }: Props): ReactElement {
  const toggle = (hole: number) =>
    onChange({ holes: holes.filter((each) => award.holes.includes(each) !== (each === hole)) });
  return (
    <Box style={styles.fields}>
      <TextField
        label="Award’s name"
        value={award.name}
        error={problemWith('name')}
        onChangeText={(name) => onChange({ name })}
        autoFocus={award.name === ''}
        autoComplete="off"
      />
      <LabelledChips
        label="On a hole it goes to"
        options={HOLDERS}
        value={award.holders}
        onChange={(holders) => onChange({ holders })}
      />
      <Field label="Holes" hint="With none chosen, it is given on every hole.">
        <Cluster role="group" aria-label="Holes of the award">
          {holes.map((hole) => (
            <Chip
              key={hole}
              role="checkbox"
              label={String(hole)}
              checked={award.holes.includes(hole)}
              onPress={() => toggle(hole)}
            />
          ))}
        </Cluster>
      </Field>
      {(countsPoints || problemWith('points')) && (
        <NumberField
          label="Points in house rules"
          hint="Below 0 for a penalty."
          inputMode="text"
          value={award.points}
          error={problemWith('points')}
          onChange={(points) => onChange({ points })}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md, paddingHorizontal: 14, paddingBottom: space.md },
});
