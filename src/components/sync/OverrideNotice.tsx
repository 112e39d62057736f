import type { ReactElement } from 'react';
import { NoticeBar } from '@/components/scorecard/NoticeBar';
import { useDeviceValue, useSession } from '@/hooks/session';
import { tryChange } from '@/hooks/useSubmit';
import type { RoundData } from '@/presenters/roundData';
import { describeOverride, overridesOf, valueToRestore } from '@/presenters/scorecard/overrides';
import { enter } from '@/services/store/scoring';

const DISMISSALS_KEPT = 200;

/** This phone's scores that another has changed: one at a time, newest first. */
export function OverrideNotice({ data }: { data: RoundData }): ReactElement | null {
  const { store } = useSession();
  const [dismissed = [], setDismissed] = useDeviceValue<string[]>('dismissedOverrides');
  const [latest, ...older] = overridesOf(data.entries, data.profileId, store.device.id).filter(
    ({ standing }) => !dismissed.includes(standing.id),
  );
  if (!latest) return null;
  const putBack = (): boolean => tryChange(() => enter(store, data.round.id, valueToRestore(latest)));
  return (
    <NoticeBar
      tone="warning"
      message={describeOverride(data, latest) + (older.length > 0 ? ` (${older.length} more)` : '')}
      action={!latest.lost.filledAt && { label: 'Put it back', onPress: putBack }}
      onDismiss={() => setDismissed([...dismissed, latest.standing.id].slice(-DISMISSALS_KEPT))}
    />
  );
}
