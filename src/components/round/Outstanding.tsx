import { mdiCheckCircle, mdiClockOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/common';
import { unconfirmedPlayers } from '@/contract/players';
import type { Round } from '@/contract/records';
import { counted, firstFew, listed } from '@/golf/words';

const NAMES_SHOWN = 8;

/** Who still holds up scoring. */
export function Outstanding({ round }: { round: Round }): ReactElement | null {
  const [showsAll, setShowsAll] = useState(false);
  const names = unconfirmedPlayers(round).map(({ name }) => name);
  if (names.length === 0) {
    return round.state === 'upcoming' ? (
      <Notice icon={mdiCheckCircle} message="Every handicap is confirmed." />
    ) : null;
  }
  const shown = showsAll ? names : firstFew(names, NAMES_SHOWN);
  return (
    <Notice
      tone="warning"
      icon={mdiClockOutline}
      title={`${counted(names.length, 'handicap')} to confirm before scoring`}
      message={`Waiting for ${listed(shown)}.`}
      actions={
        shown.length < names.length ? [{ label: 'Show every name', onPress: () => setShowsAll(true) }] : []
      }
    />
  );
}
