import type { ReactElement } from 'react';
import { Chips } from '@/components/common';
import { Field } from '@/components/common/Field';
import { isSame } from '@/contract/isSame';

interface Props<Value> {
  label: string;
  choices: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chips under a label, for values of any kind. */
export function LabelledChips<Value>({ label, choices, value, onChange }: Props<Value>): ReactElement {
  return (
    <Field label={label}>
      <Chips
        label={label}
        options={choices.map((choice, nth) => ({ value: nth, label: choice.label }))}
        value={choices.findIndex((choice) => isSame(choice.value, value))}
        onChange={(nth) => onChange(choices[nth].value)}
      />
    </Field>
  );
}
