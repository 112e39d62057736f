import {
  mdiAlertCircleOutline,
  mdiCloudCheckOutline,
  mdiCloudOffOutline,
  mdiCloudUploadOutline,
} from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { Pill } from '@/components/common';
import { useAppNavigation } from '@/hooks/routes';
import { useSyncStatus } from '@/hooks/session';
import { useLocalInFront } from '@/hooks/useViewInFront';
import { countChanges, pendingChanges, refusedChanges } from '@/services/store/backlog';

/** "Synced" means that the server has everything from this phone. `quiet` leaves that case out. */
export const SyncBadge = memo(function SyncBadge({ quiet }: { quiet?: boolean }): ReactElement | null {
  const navigation = useAppNavigation();
  const unsaved = useLocalInFront(({ unsavedIds }) => unsavedIds.size > 0);
  const refused = useLocalInFront(({ queue }) => countChanges(refusedChanges(queue)));
  const pending = useLocalInFront(({ queue }) => countChanges(pendingChanges(queue)));
  const offline = useSyncStatus(({ problem }) => problem !== null);
  const onPress = (): void => navigation.navigate('Sync');

  if (unsaved || refused > 0) {
    const label = unsaved ? 'Not saved' : `${refused} refused`;
    return <Pill tone="error" icon={mdiAlertCircleOutline} label={label} onPress={onPress} />;
  }
  if (pending > 0) {
    const icon = offline ? mdiCloudOffOutline : mdiCloudUploadOutline;
    return <Pill tone="warning" icon={icon} label={`${pending} pending`} onPress={onPress} />;
  }
  return quiet ? null : <Pill icon={mdiCloudCheckOutline} label="Synced" onPress={onPress} />;
});
