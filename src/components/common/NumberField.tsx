import { useState, type ComponentProps, type ReactElement } from 'react';
import { parseNumber } from '@/golf/notation';
import { TextField } from './TextField';

interface Props extends Omit<ComponentProps<typeof TextField>, 'value' | 'onChange'> {
  value: number;
  /** NaN while the text is no number. */
  onChange: (value: number) => void;
  /** What an empty field stands for, where it may be left empty. */
  blank?: number;
}

/** Keeps the text as typed for as long as it still says `value`. */
export function NumberField({ value, onChange, blank = NaN, ...field }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const read = (text: string) => (text.trim() === '' ? blank : parseNumber(text));
  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      {...field}
      value={read(typed) === value || !Number.isFinite(value) ? typed : String(value)}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
    />
  );
}
