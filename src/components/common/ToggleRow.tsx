import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { radius, useAppTheme } from '@/theme';
import { Box } from './Box';
import { Icon } from './Icon';
import { RowContent, rowStyles, type RowWording } from './Row';
import { Tap } from './Tap';

interface Props extends RowWording {
  kind?: 'switch' | 'checkbox' | 'radio';
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  trailing?: ReactNode;
  'aria-label'?: string;
  style?: ViewStyle;
}

const marks = {
  checkbox: { on: mdiCheckboxMarked, off: mdiCheckboxBlankOutline },
  radio: { on: mdiRadioboxMarked, off: mdiRadioboxBlank },
};

// Drawn, because a real switch inside the row would be a control within a control.
function SwitchMark({ on }: { on: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const track = on
    ? { backgroundColor: colors.fairway, borderColor: colors.fairway }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  return (
    <Box style={[styles.track, track]}>
      <Box
        style={[
          on ? styles.thumbOn : styles.thumbOff,
          { backgroundColor: on ? colors.onFairway : colors.outline },
        ]}
      />
    </Box>
  );
}

/** A row that is itself the switch, checkbox or radio button. */
export function ToggleRow(props: Props): ReactElement {
  const {
    kind = 'switch',
    value,
    onChange,
    disabled,
    trailing,
    style,
    'aria-label': label,
    ...wording
  } = props;
  return (
    <Tap
      role={kind}
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(kind === 'radio' || !value)}
      style={[rowStyles.row, style]}
    >
      <RowContent {...wording} />
      {trailing}
      {kind === 'switch' ? (
        <SwitchMark on={value} />
      ) : (
        <Icon path={marks[kind][value ? 'on' : 'off']} size={26} color={value ? 'fairway' : 'outline'} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, borderWidth: 2, borderRadius: radius.pill, justifyContent: 'center' },
  thumbOn: { width: 24, height: 24, marginLeft: 22, borderRadius: radius.pill },
  thumbOff: { width: 16, height: 16, marginLeft: 6, borderRadius: radius.pill },
});
