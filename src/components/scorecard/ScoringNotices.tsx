import type { ReactElement } from 'react';
import { HeldScores } from '@/components/sync/HeldScores';
import { useAppNavigation } from '@/hooks/routes';
import { useLocal, useNote, useSession } from '@/hooks/session';
import type { Scoring } from '@/hooks/useScoring';
import { describeOverride, overridesOf, valueToRestore } from '@/services/scorecard/overrides';
import { refusedChanges } from '@/services/store/backlog';
import { BlockNotice } from './BlockNotice';
import { NoticeBar } from './NoticeBar';

const DISMISSALS_KEPT = 200;

/** One at a time, newest first. */
function OverrideNotice({ scoring: { data, seat, acts } }: { scoring: Scoring }): ReactElement | null {
  const { store } = useSession();
  const [dismissed = [], setDismissed] = useNote<string[]>('dismissedOverrides');
  const [latest, ...older] = overridesOf(data.entries, data.profileId, store.device.id).filter(
    ({ standing }) => !dismissed.includes(standing.id),
  );
  if (!latest) return null;
  return (
    <NoticeBar
      tone="warning"
      message={describeOverride(data, latest) + (older.length > 0 ? ` (${older.length} more)` : '')}
      action={seat.canScore && { label: 'Put it back', onPress: () => acts.record(valueToRestore(latest)) }}
      onDismiss={() => setDismissed([...dismissed, latest.standing.id].slice(-DISMISSALS_KEPT))}
    />
  );
}

/** All that the scorer needs to know beyond the scores, the most urgent first. */
export function ScoringNotices({ scoring }: { scoring: Scoring }): ReactElement {
  const { data, seat, blocked } = scoring;
  const { round, isAdmin } = data;
  const navigation = useAppNavigation();
  const unsaved = useLocal(({ unsavedIds }) => unsavedIds.size > 0);
  const refusal = useLocal(
    ({ queue }) => refusedChanges(queue).findLast(({ command }) => command.targetId === round.id)?.refusal,
  );
  const review = { label: 'Review', onPress: () => navigation.navigate('Sync') };
  const completed = round.state === 'completed';
  return (
    <>
      {unsaved && (
        <NoticeBar
          tone="error"
          message="Not saved: this phone’s storage is full or failing. Keep the app open."
          action={review}
        />
      )}
      {refusal && <NoticeBar tone="error" message={`Refused: ${refusal.message}`} action={review} />}
      {blocked && <BlockNotice scoring={scoring} />}
      <HeldScores data={data} />
      <OverrideNotice scoring={scoring} />
      {completed && (
        <NoticeBar
          tone="info"
          message={`This round is complete. ${isAdmin ? 'A correction updates the result.' : 'Only an admin can change a score.'}`}
        />
      )}
      {!completed && !seat.canScore && (
        <NoticeBar tone="info" message="You are watching. Only this round’s players and admins can score." />
      )}
    </>
  );
}
