import { type ReactElement, useState } from 'react';
import { confirm, Notice } from '@/components/common';
import { useSession } from '@/hooks/session';
import { countChanges, describeChanges, refusalsIn } from '@/presenters/backlog';
import type { Change } from '@/services/store/changes';

const LABELS_SHOWN = 4;

/** Each thing that the server refused, in its own words, until it is retried or discarded. */
export function RefusedChanges({ queue }: { queue: Change[] }): ReactElement {
  const { store } = useSession();
  const [limit, setLimit] = useState(LABELS_SHOWN);
  const showAll = { label: 'Show all', onPress: () => setLimit(Infinity) };
  return (
    <>
      {refusalsIn(queue).map((changes) => {
        const ids = changes.map(({ id }) => id);
        const discard = async (): Promise<void> => {
          const what = describeChanges(changes, LABELS_SHOWN).join('\n');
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
            message={describeChanges(changes, limit).join('\n')}
            actions={[
              { label: 'Retry', onPress: () => store.retry(ids) },
              { label: 'Discard', onPress: () => void discard() },
              ...(countChanges(changes) > limit ? [showAll] : []),
            ]}
          />
        );
      })}
    </>
  );
}
