import { mdiAlertOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Card, Icon, ToggleRow } from '@/components/common';
import { formats, type FormatId } from '@/golf/formats';
import type { FormatChoice } from '@/presenters/setup/games';

interface Props {
  options: FormatChoice[];
  label?: string;
  value: FormatId;
  onChange: (format: FormatId) => void;
}

export function FormatList({ options, label = 'Format', value, onChange }: Props): ReactElement {
  return (
    <Card flush aria-label={label}>
      {options.map(({ id, summary = formats[id].summary, misfit }) => (
        <ToggleRow
          key={id}
          kind="radio"
          title={formats[id].name}
          subtitle={misfit ? `${summary}\n${misfit}` : summary}
          trailing={misfit && <Icon path={mdiAlertOutline} size={20} color="error" />}
          value={id === value}
          onChange={() => onChange(id)}
        />
      ))}
    </Card>
  );
}
