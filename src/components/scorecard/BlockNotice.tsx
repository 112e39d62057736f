import type { ReactElement } from 'react';
import type { Action } from '@/components/common';
import { confirmationBlock, unconfirmedPlayers } from '@/contract/players';
import type { PlayerRef } from '@/contract/records';
import { formatIndex } from '@/golf/notation';
import { useSyncStatus } from '@/hooks/session';
import type { Scoring } from '@/hooks/useScoring';
import { useSubmit } from '@/hooks/useSubmit';
import { NoticeBar } from './NoticeBar';

/** Says whose handicap holds up scoring, and offers whatever this user can do about it. */
export function BlockNotice({ scoring }: { scoring: Scoring }): ReactElement {
  const { data, card, keeping, turnedAway, choose } = scoring;
  const { round, me, isAdmin } = data;
  const submit = useSubmit();
  const offline = useSyncStatus(({ problem }) => problem !== null);

  const confirming = (label: string, players: PlayerRef[]): Action => ({
    label,
    onPress: () =>
      submit('confirmHandicaps', round.id, {
        entries: players.map(({ playerKey, indexUsed }) => ({ playerKey, indexUsed })),
      }),
  });
  const wayOut = (): Action | false => {
    if (isAdmin) return confirming('Confirm all', unconfirmedPlayers(round));
    if (me && !me.confirmed && !me.awaitsAdmin) {
      return confirming(`Confirm my index: ${formatIndex(me.indexUsed) || 'none'}`, [me]);
    }
    const keep = { label: 'Keep scores on this phone', onPress: () => choose({ keeping: true }) };
    return card.access === 'score' && offline && !keeping && keep;
  };

  const kept = keeping ? ' Scores on this phone do not count yet.' : '';
  return (
    <NoticeBar
      tone={turnedAway && !keeping ? 'error' : 'warning'}
      message={confirmationBlock(round) + kept}
      action={wayOut()}
    />
  );
}
