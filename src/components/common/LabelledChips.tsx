import type { ReactElement } from 'react';
import { isSame } from '@/contract/isSame';
import { Chips } from './Chips';
import type { ChoiceProps } from './choice';
import { Field } from './Field';

/** Chips under a label, for values of any kind. */
export function LabelledChips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <Chips
        label={label}
        options={options.map((choice, nth) => ({ value: nth, label: choice.label }))}
        value={options.findIndex((choice) => isSame(choice.value, value))}
        onChange={(nth) => onChange(options[nth].value)}
      />
    </Field>
  );
}
