import type { ReactElement } from 'react';
import { HeldScores } from '@/components/sync/HeldScores';
import { OverrideNotice } from '@/components/sync/OverrideNotice';
import { useAppNavigation } from '@/hooks/routes';
import { useLocal } from '@/hooks/session';
import type { Scoring } from '@/hooks/useScoring';
import { refusedChanges } from '@/services/store/backlog';
import { BlockNotice } from './BlockNotice';
import { NoticeBar } from './NoticeBar';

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
      <OverrideNotice data={data} />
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
