import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@/components/common';
import type { TeeDraft, TeeField } from '@/presenters/course/teeDraft';
import { space } from '@/theme';

interface Props {
  tee: TeeDraft;
  onChange: (tee: TeeDraft) => void;
  /** Each field's error, and whatever else its form gives it. */
  propsOf: (field: TeeField) => Partial<ComponentProps<typeof TextField>>;
}

export function TeeFields({ tee, onChange, propsOf }: Props): ReactElement {
  const input = (field: TeeField) => ({
    value: tee[field],
    onChangeText: (text: string) => onChange({ ...tee, [field]: text }),
    autoComplete: 'off' as const,
    ...propsOf(field),
  });
  return (
    <>
      <TextField label="Tee name" autoCapitalize="words" selectTextOnFocus {...input('name')} />
      <View style={styles.figures}>
        <TextField
          label="Rating"
          hint="Such as 71.2"
          inputMode="decimal"
          style={styles.figure}
          {...input('rating')}
        />
        <TextField
          label="Slope"
          hint="Such as 128"
          inputMode="numeric"
          style={styles.figure}
          {...input('slope')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: 'row', gap: space.md }, figure: { flex: 1 } });
