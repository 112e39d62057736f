import {
  mdiAlertCircleOutline,
  mdiCloudCheckOutline,
  mdiCloudOffOutline,
  mdiCloudUploadOutline,
} from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { Pill } from '@/components/common';
import { oncePer } from '@/golf/maps';
import { useAppNavigation } from '@/hooks/routes';
import { useIsOffline, useSyncStatus } from '@/hooks/session';
import { useLocalInFront } from '@/hooks/useViewInFront';
import { countChanges, pendingChanges, refusedChanges } from '@/presenters/backlog';
import type { LocalState } from '@/services/store/LocalStore';

interface Standing {
  label: string;
  tone: 'error' | 'warning' | 'info';
}

const UNSAVED: Standing = { label: 'Not saved', tone: 'error' };

const standingWith = oncePer((queue: LocalState['queue']): Standing => {
  const refused = countChanges(refusedChanges(queue));
  if (refused > 0) return { label: `${refused} refused`, tone: 'error' };
  const pending = countChanges(pendingChanges(queue));
  return pending > 0 ? { label: `${pending} pending`, tone: 'warning' } : { label: 'Synced', tone: 'info' };
});

const standingOf = ({ unsavedIds, queue }: LocalState): Standing =>
  unsavedIds.size > 0 ? UNSAVED : standingWith(queue);

/** Fits "9 pending", so that a tap moves nothing else in the header. */
const LABEL_WIDTH = 66;

/** "Synced" means that the server has everything from this phone. `quiet` leaves that case out. */
export const SyncBadge = memo(function SyncBadge({ quiet }: { quiet?: boolean }): ReactElement | null {
  const navigation = useAppNavigation();
  const tone = useLocalInFront((state) => standingOf(state).tone);
  const label = useLocalInFront((state) => standingOf(state).label);
  const offline = useIsOffline();
  const outdated = useSyncStatus((status) => status.outdated);
  const open = (): void => navigation.navigate('Sync');
  if (outdated && tone !== 'error')
    return <Pill tone="error" icon={mdiAlertCircleOutline} label="Update needed" onPress={open} />;
  if (quiet && tone === 'info') return null;
  const icons = {
    error: mdiAlertCircleOutline,
    warning: offline ? mdiCloudOffOutline : mdiCloudUploadOutline,
    info: mdiCloudCheckOutline,
  };
  return <Pill tone={tone} icon={icons[tone]} label={label} minLabelWidth={LABEL_WIDTH} onPress={open} />;
});
