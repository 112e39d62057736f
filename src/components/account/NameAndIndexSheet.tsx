import type { ReactElement, ReactNode } from 'react';
import type { GenericSchema } from 'valibot';
import { Sheet, TextField } from '@/components/common';
import type { UsualPlayer } from '@/contract/records';
import { fieldProblems } from '@/contract/schemas/parse';
import { formatIndex, parseIndex } from '@/golf/notation';
import { useFields } from '@/hooks/useFields';
import { IndexField, OPTIONAL_INDEX } from './IndexField';

type Details = Pick<UsualPlayer, 'name' | 'handicapIndex'>;

interface Props {
  title: string;
  initial: Details;
  nameRule: GenericSchema;
  /** Returns whether the change was made. */
  onSave: (details: Details) => boolean;
  onClose: () => void;
  children?: ReactNode;
}

export function NameAndIndexSheet({
  title,
  initial,
  nameRule,
  onSave,
  onClose,
  children,
}: Props): ReactElement {
  const { typed, field, passes } = useFields({
    name: initial.name,
    index: formatIndex(initial.handicapIndex),
  });

  function save(): void {
    const read = parseIndex(typed.index);
    const [name] = Object.values(fieldProblems(nameRule, typed.name));
    if (!passes({ name, index: 'problem' in read ? read.problem : undefined }) || 'problem' in read) return;
    if (onSave({ name: typed.name, handicapIndex: read.index })) onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} action={{ label: 'Save', onPress: save }}>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={save}
        {...field('name')}
      />
      <IndexField hint={OPTIONAL_INDEX} onSubmitEditing={save} {...field('index')} />
      {children}
    </Sheet>
  );
}
