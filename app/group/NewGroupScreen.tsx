import { useState, type ReactElement } from 'react';
import { Page, TextField } from '@/components/common';
import { newGroupSchema } from '@/contract/schemas/group';
import { fieldProblems } from '@/contract/schemas/parse';
import type { ScreenProps } from '@/hooks/routes';
import { useFields } from '@/hooks/useFields';
import { useSubmit } from '@/hooks/useSubmit';
import { newId } from '@/services/ids';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactElement {
  const [id] = useState(newId);
  const { typed, field, passes } = useFields({ name: '' });
  const submit = useSubmit();

  function create(): void {
    const body = { id, ...typed };
    if (passes(fieldProblems(newGroupSchema, body)) && submit('createGroup', id, body)) {
      navigation.replace('Group', { id });
    }
  }

  return (
    <Page title="New group" action={{ label: 'Create', onPress: create }}>
      <TextField
        label="Group name"
        hint="Such as Saturday League. You can invite players next."
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={create}
        {...field('name')}
      />
    </Page>
  );
}
