import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useAppTheme } from '@/theme';
import type { MomentProps } from './moment';

export function MomentInput({ part, label, onChange, ...dates }: MomentProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <DateTimePicker
      {...dates}
      mode={part}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.fairway}
      onValueChange={(_event, picked) => onChange(picked)}
    />
  );
}
