import type { ReactElement } from 'react';
import { Notice } from '@/components/common';
import { listNames } from '@/contract/players';
import type { Plan } from '@/presenters/setup/plan';
import type { Candidate } from '@/presenters/setup/roster';
import { offScratch } from '@/presenters/setup/warnings';

const NAMES_SHOWN = 3;

export function ScratchWarning({
  plan,
  onMend,
}: {
  plan: Plan;
  onMend: (player: Candidate) => void;
}): ReactElement | null {
  const players = offScratch(plan);
  if (players.length === 0) return null;
  const names = listNames(players, NAMES_SHOWN);
  return (
    <Notice
      tone="warning"
      message={`${names} ${players.length === 1 ? 'has' : 'have'} no index, and will play off scratch while others get strokes.`}
      actions={[{ label: `Give ${players[0].name} an index`, onPress: () => onMend(players[0]) }]}
    />
  );
}
