import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Box } from './Box';
import { Field, type FieldWording } from './Field';
import type { MomentProps } from './moment';
import { MomentInput } from './MomentInput';

interface Props extends FieldWording, Omit<MomentProps, 'part' | 'label'> {
  mode?: 'date' | 'time' | 'datetime';
}

/** In the phone's own time zone. With both parts, the inputs are named "<label>, date" and "<label>, time". */
export function DateTimeField(props: Props): ReactElement {
  const { mode = 'datetime', value, onChange, maximumDate, ...wording } = props;
  const nameOf = (part: string) => (mode === 'datetime' ? `${wording.label}, ${part}` : wording.label);
  return (
    <Field {...wording}>
      <Box style={styles.parts}>
        {mode !== 'time' && (
          <MomentInput part="date" label={nameOf('date')} {...{ value, onChange, maximumDate }} />
        )}
        {mode !== 'date' && <MomentInput part="time" label={nameOf('time')} {...{ value, onChange }} />}
      </Box>
    </Field>
  );
}

const styles = StyleSheet.create({ parts: { flexDirection: 'row', gap: space.sm } });
