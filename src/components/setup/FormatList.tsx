import { mdiAlertOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Card, Icon, ToggleRow } from '@/components/common';
import { formats, type FormatId } from '@/golf/formats';

export interface FormatOption {
  id: FormatId;
  /** Takes the place of the format's own. */
  summary?: string;
  /** Why it does not fit the field. */
  misfit?: string | null;
}

interface Props {
  options: FormatOption[];
  value: FormatId;
  onChange: (format: FormatId) => void;
}

export function FormatList({ options, value, onChange }: Props): ReactElement {
  return (
    <Card flush aria-label="Format">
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
