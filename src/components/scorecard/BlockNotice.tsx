import type { ReactElement } from 'react';
import type { Action } from '@/components/common';
import { confirmationBlock, mayConfirmOwn, unconfirmedPlayers } from '@/contract/players';
import type { PlayerRef } from '@/contract/records';
import { useIsOffline } from '@/hooks/session';
import { useConfirmHandicaps } from '@/hooks/useConfirmHandicaps';
import type { Scoring } from '@/hooks/useScoring';
import { mayIn } from '@/presenters/roundData';
import { ownConfirmationText } from '@/presenters/setup/handicaps';
import { NoticeBar } from './NoticeBar';

/** Says whose handicap holds up scoring, and offers whatever this user can do about it. */
export function BlockNotice({ scoring }: { scoring: Scoring }): ReactElement {
  const { data, card, keeping, turnedAway, choose } = scoring;
  const { round, me } = data;
  const confirmHandicaps = useConfirmHandicaps(data);
  const offline = useIsOffline();

  const confirming = (label: string, players: PlayerRef[]): Action => ({
    label,
    onPress: () => confirmHandicaps(...players),
  });
  const wayOut = (): Action | false => {
    if (mayIn(data, 'setAnyHandicap')) return confirming('Confirm all', unconfirmedPlayers(round));
    if (me && mayConfirmOwn(me)) return confirming(ownConfirmationText(me), [me]);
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
