import type { ReactElement } from 'react';
import { Row, Text, ToggleRow } from '@/components/common';
import type { Unfinished } from '@/presenters/results/ending';

interface Props {
  gap: Unfinished;
  removed: boolean;
  onChange: (removed: boolean) => void;
}

/** Someone with holes missing. A no-show can be ticked for removal. */
export function UnfinishedRow({ gap: { who, detail, noShows }, removed, onChange }: Props): ReactElement {
  if (!noShows) return <Row title={who} subtitle={detail} />;
  return (
    <ToggleRow
      kind="checkbox"
      aria-label={`Remove ${who} from the round`}
      title={who}
      subtitle={removed ? 'Left out of the result' : detail}
      trailing={<Text variant="label">Remove</Text>}
      value={removed}
      onChange={onChange}
    />
  );
}
