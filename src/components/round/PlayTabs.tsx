import type { ReactElement } from 'react';
import { Tabs } from '@/components/common';
import { useAppNavigation } from '@/hooks/routes';
import { useHeldLink } from '@/hooks/session';

const options = [
  { value: 'Score', label: 'Hole' },
  { value: 'Card', label: 'Card' },
  { value: 'Leaderboard', label: 'Leaderboard' },
] as const;

interface Props {
  roundId: string;
  current: (typeof options)[number]['value'];
}

export function PlayTabs({ roundId, current }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const link = useHeldLink();
  if (link && !link.foursomeId) return null;
  return (
    <Tabs
      label="Round"
      options={options}
      value={current}
      onChange={(tab) => navigation.replace(tab, { id: roundId })}
    />
  );
}
