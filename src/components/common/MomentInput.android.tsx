import { mdiCalendar, mdiClockOutline } from '@mdi/js';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { clockText } from '@/presenters/agenda/times';
import { Button } from './Button';
import type { MomentProps } from './moment';

export function MomentInput({ part, label, onChange, ...dates }: MomentProps): ReactElement {
  const shown = part === 'date' ? format(dates.value, 'EEE d MMM yyyy') : clockText(dates.value);
  return (
    <Button
      variant="outlined"
      icon={part === 'date' ? mdiCalendar : mdiClockOutline}
      label={shown}
      aria-label={`${label}: ${shown}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...dates,
          mode: part,
          onValueChange: (_event, picked) => onChange(picked),
        })
      }
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minHeight: 48 } });
