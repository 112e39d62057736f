import type { ReactElement } from 'react';
import { Sheet, TextField } from '@/components/common';
import type { FormSheetProps } from './form';

export function NameSheet({ plan, onChange, onClose }: FormSheetProps): ReactElement {
  return (
    <Sheet title="Name" onClose={onClose} action={{ label: 'Done', onPress: onClose }}>
      <TextField
        label="Tournament name"
        hint="A number in the name goes up by itself next time."
        value={plan.draft.name}
        error={plan.problems.name}
        onChangeText={(name) => onChange({ name })}
        onSubmitEditing={onClose}
        autoCapitalize="words"
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}
