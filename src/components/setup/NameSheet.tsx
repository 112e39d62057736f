import type { ReactElement } from 'react';
import { Sheet, TextField } from '@/components/common';
import { LIMITS } from '@/contract/limits';
import { groupNameFor } from '@/presenters/setup/suggestion';
import type { FormSheetProps } from './form';

export function NameSheet({
  plan,
  namesGroup,
  onChange,
  onClose,
}: FormSheetProps & { namesGroup?: boolean }): ReactElement {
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
      {namesGroup && (
        <TextField
          label="Group name"
          hint="The group keeps your players, tournaments and season."
          value={plan.draft.groupName ?? groupNameFor(plan.draft)}
          placeholder={groupNameFor(plan.draft)}
          maxLength={LIMITS.name}
          onChangeText={(groupName) => onChange({ groupName })}
          onSubmitEditing={onClose}
          autoCapitalize="words"
          selectTextOnFocus
        />
      )}
    </Sheet>
  );
}
