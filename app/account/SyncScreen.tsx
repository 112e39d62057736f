import { mdiCloudCheckOutline, mdiCloudOffOutline, mdiCloudUploadOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Card, Notice, Page, Row } from '@/components/common';
import { HeldScores } from '@/components/sync/HeldScores';
import { RefusedChanges } from '@/components/sync/RefusedChanges';
import { WaitingChanges } from '@/components/sync/WaitingChanges';
import { useLocal, useSession, useSyncStatus } from '@/hooks/session';
import { useAttempt } from '@/hooks/useAttempt';
import { teeTimeText } from '@/presenters/agenda/times';
import { countChanges, pendingChanges, refusedChanges } from '@/presenters/backlog';
import { roundData } from '@/presenters/roundData';

export function SyncScreen(): ReactElement {
  const { sync } = useSession();
  const { view, queue, unsavedIds, storageFailed } = useLocal((state) => state);
  const { syncedAt, problem } = useSyncStatus((status) => status);
  const { busy, run } = useAttempt();
  const count = countChanges(pendingChanges(queue));
  const refused = countChanges(refusedChanges(queue));
  const holding = Object.values(view.rounds).filter(({ heldIds }) => heldIds.length > 0);
  const unsaved = unsavedIds.size > 0;
  const settled = refused > 0 ? `${refused} refused` : 'The server has everything from this phone';
  const icon = problem ? mdiCloudOffOutline : queue.length > 0 ? mdiCloudUploadOutline : mdiCloudCheckOutline;

  return (
    <Page title="Sync" action={{ label: 'Sync now', busy, onPress: () => void run(() => sync.syncNow()) }}>
      <Card flush>
        <Row
          icon={icon}
          title={count > 0 ? `${count} pending` : settled}
          subtitle={syncedAt ? `Last synced ${teeTimeText(new Date(syncedAt))}` : 'Not synced yet'}
        />
      </Card>
      {(unsaved || storageFailed) && (
        <Notice
          tone="error"
          title="This phone’s storage is full or failing"
          message={
            unsaved
              ? 'Some changes are not saved, and are lost if the app closes before they are sent. Keep it open, and free some space or find a signal.'
              : 'The latest news from the server could not be stored. Free some space.'
          }
        />
      )}
      {problem && (
        <Notice
          tone="warning"
          icon={mdiCloudOffOutline}
          title={problem}
          message="The app keeps trying by itself."
        />
      )}
      <RefusedChanges queue={queue} />
      {holding.map(({ id }) => (
        <HeldScores key={id} data={roundData(view, id)!} named />
      ))}
      {count > 0 && <WaitingChanges />}
    </Page>
  );
}
