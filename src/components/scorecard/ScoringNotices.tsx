import type { ReactElement } from 'react';
import { HeldScores } from '@/components/sync/HeldScores';
import { OverrideNotice } from '@/components/sync/OverrideNotice';
import { useAppNavigation } from '@/hooks/routes';
import { useLocal } from '@/hooks/session';
import type { Scoring } from '@/hooks/useScoring';
import { refusedChanges } from '@/presenters/backlog';
import { BlockNotice } from './BlockNotice';
import { NoticeBar } from './NoticeBar';

const AFTER_THE_END = {
  score: 'Tap a score to correct it, and the result follows.',
  ask: 'Tap a score to ask an admin to correct it.',
  watch: 'Only an admin can change a score.',
};

interface Props {
  scoring: Scoring;
  onChangeStart: () => void;
}

/** All that the scorer needs to know beyond the scores, the most urgent first. */
export function ScoringNotices({ scoring, onChangeStart }: Props): ReactElement {
  const { data, card, lines, blocked } = scoring;
  const { round } = data;
  const { foursome, access } = card;
  const navigation = useAppNavigation();
  const unsaved = useLocal(({ unsavedIds }) => unsavedIds.size > 0);
  const refusal = useLocal(
    ({ queue }) => refusedChanges(queue).findLast(({ command }) => command.targetId === round.id)?.refusal,
  );
  const review = { label: 'Review', onPress: () => navigation.navigate('Sync') };
  const completed = round.state === 'completed';
  const { startHole, plannedStart = startHole } = foursome;
  const hasJustMovedStart = plannedStart !== startHole && lines.every(({ row }) => row.thru < 2);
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
      {round.void && <NoticeBar tone="warning" message="This round is void. Its scores count for nothing." />}
      {!completed && access === 'score' && hasJustMovedStart && (
        <NoticeBar
          tone="info"
          message={`Starting on hole ${startHole}, not ${plannedStart}.`}
          action={{ label: 'Change', onPress: onChangeStart }}
        />
      )}
      {completed && <NoticeBar tone="info" message={`This round is complete. ${AFTER_THE_END[access]}`} />}
      {!completed && access === 'watch' && (
        <NoticeBar
          tone="info"
          message="You are watching. Only this foursome’s players and admins can score."
        />
      )}
    </>
  );
}
