import type { ReactElement } from 'react';
import { Card, ToggleRow } from '@/components/common';
import { holesOf } from '@/golf/contest';
import { holesAllFinished } from '@/golf/progress';
import { counted } from '@/golf/words';
import type { RoundData } from '@/presenters/roundData';

export type Ending = 'whole' | 'shortened' | 'void';

interface Props {
  data: RoundData;
  ending: Ending;
  onChange: (ending: Ending) => void;
}

export function EndingChoice({ data: { round, scores }, ending, onChange }: Props): ReactElement {
  const finished = holesAllFinished(round, scores).length;
  const radio = (value: Ending) => ({
    kind: 'radio' as const,
    value: ending === value,
    onChange: () => onChange(value),
  });
  return (
    <Card flush>
      <ToggleRow
        {...radio('whole')}
        title="Count every hole"
        subtitle="A missing hole is a net double bogey. Anyone with no score did not play."
      />
      {finished > 0 && finished < holesOf(round).length && (
        <ToggleRow
          {...radio('shortened')}
          title={`Shorten to ${counted(finished, 'hole')}`}
          subtitle="Those that everyone has finished, as after rain."
        />
      )}
      <ToggleRow {...radio('void')} title="Void it" subtitle="The scores are kept, and count for nothing." />
    </Card>
  );
}
