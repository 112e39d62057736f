import type { ReactElement } from 'react';
import { confirm, Notice } from '@/components/common';
import { useSession } from '@/hooks/session';
import { describeChanges, refusalsIn } from '@/services/store/backlog';
import type { Change } from '@/services/store/changes';

const LABELS_SHOWN = 4;

/** Each thing that the server refused, in its own words, until it is retried or discarded. */
export function RefusedChanges({ queue }: { queue: Change[] }): ReactElement {
  const { store } = useSession();
  return (
    <>
      {refusalsIn(queue).map((changes) => {
        const ids = changes.map(({ id }) => id);
        const what = describeChanges(changes, LABELS_SHOWN).join('\n');
        const discard = async (): Promise<void> => {
          const message = `${what}\n\nThe server does not have this, so it will be gone for good.`;
          const question = {
            title: 'Discard this?',
            message,
            confirmLabel: 'Discard for good',
            danger: true,
          };
          if (await confirm(question)) await store.discard(ids);
        };
        return (
          <Notice
            key={ids[0]}
            tone="error"
            title={changes[0].refusal?.message}
            message={what}
            actions={[
              { label: 'Retry', onPress: () => store.retry(ids) },
              { label: 'Discard', onPress: () => void discard() },
            ]}
          />
        );
      })}
    </>
  );
}
