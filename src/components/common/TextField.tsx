import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useId, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type StyleProp, type TextInputProps, type TextStyle } from 'react-native';
import { sharedStyle, space, touchSize, typeScale, useAppTheme } from '@/theme';
import { Box } from './Box';
import { Field, fieldStyles, type FieldWording } from './Field';
import { IconButton } from './IconButton';
import { useEcho } from './useEcho';

interface Props extends FieldWording, Omit<TextInputProps, 'style'> {
  inputStyle?: StyleProp<TextStyle>;
  /** Marks the field as wrong when its message is shown elsewhere. */
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A keyboard must neither correct nor learn a password that is showing. */
const asTyped = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** With `secureTextEntry`, it has a button that shows the password. */
export function TextField(props: Props): ReactElement {
  const { label, hideLabel, hint, error, invalid = Boolean(error), style, inputStyle, ...input } = props;
  const { colors } = useAppTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const edge = invalid ? colors.error : focused ? colors.fairway : colors.outline;
  const [revealed, setRevealed] = useState(false);
  const isPassword = input.secureTextEntry;
  const box = (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      aria-describedby={error || hint ? noteId : undefined}
      placeholderTextColor={colors.faint}
      maxFontSizeMultiplier={1.6}
      {...(isPassword && asTyped)}
      {...input}
      {...useEcho(input)}
      secureTextEntry={isPassword && !revealed}
      onFocus={(event) => {
        setFocused(true);
        input.onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        input.onBlur?.(event);
      }}
      style={[
        fieldStyles.box,
        styles.input,
        input.multiline && styles.multiline,
        isPassword && styles.password,
        sharedStyle({
          color: colors.onSurface,
          backgroundColor: colors.surface,
          borderColor: edge,
          outlineColor: edge,
          outlineWidth: focused ? 2 : 0,
        }),
        inputStyle,
      ]}
    />
  );
  return (
    <Field {...{ label, hideLabel, hint, error, noteId, style }}>
      {isPassword ? (
        <Box style={styles.withButton}>
          {box}
          <IconButton
            icon={revealed ? mdiEyeOffOutline : mdiEyeOutline}
            color="onSurfaceVariant"
            label={revealed ? 'Hide password' : 'Show password'}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        </Box>
      ) : (
        box
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    outlineStyle: 'solid',
    outlineOffset: -2,
  },
  multiline: { minHeight: 120, paddingVertical: space.md, textAlignVertical: 'top' },
  password: { paddingRight: touchSize + space.xs },
  withButton: { justifyContent: 'center' },
  reveal: { position: 'absolute', right: 2 },
});
