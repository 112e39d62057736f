import type { ReactElement } from 'react';
import { Chips } from '@/components/common';
import { Field } from '@/components/common/Field';
import { isSame } from '@/contract/isSame';
import type { ChoiceProps } from '../common/choice';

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
