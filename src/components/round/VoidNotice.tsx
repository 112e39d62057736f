import type { ReactElement } from 'react';
import { Notice } from '@/components/common';
import { useSubmit } from '@/hooks/useSubmit';
import { mayIn, type RoundData } from '@/presenters/roundData';

export function VoidNotice({ data }: { data: RoundData }): ReactElement | null {
  const submit = useSubmit();
  if (!data.round.void) return null;
  const undo = {
    label: 'Count it again',
    onPress: () => submit('voidRound', data.round.id, { void: false }),
  };
  return (
    <Notice
      tone="warning"
      title="This round is void"
      message="Its scores are kept, and count for nothing."
      actions={mayIn(data, 'voidRound') ? [undo] : []}
    />
  );
}
