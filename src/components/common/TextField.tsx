import { useId, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type StyleProp, type TextInputProps, type TextStyle } from 'react-native';
import { space, typeScale, useAppTheme } from '@/theme';
import { Field, fieldStyles, type FieldWording } from './Field';

interface Props extends FieldWording, Omit<TextInputProps, 'style'> {
  inputStyle?: StyleProp<TextStyle>;
  /** Marks the field as wrong when its message is shown elsewhere. */
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: Props): ReactElement {
  const { label, hideLabel, hint, error, invalid = Boolean(error), style, inputStyle, ...input } = props;
  const { colors } = useAppTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const edge = invalid ? colors.error : focused ? colors.fairway : colors.outline;
  return (
    <Field {...{ label, hideLabel, hint, error, noteId, style }}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        aria-describedby={error || hint ? noteId : undefined}
        placeholderTextColor={colors.faint}
        maxFontSizeMultiplier={1.6}
        {...input}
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
          { color: colors.onSurface, backgroundColor: colors.surface, borderColor: edge },
          { outlineColor: edge, outlineWidth: focused ? 2 : 0 },
          inputStyle,
        ]}
      />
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
});
