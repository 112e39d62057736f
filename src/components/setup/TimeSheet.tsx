import type { ReactElement } from 'react';
import { Card, DateTimeField, NumberField, Sheet, ToggleRow } from '@/components/common';
import { DEFAULT_TEE_INTERVAL } from '@/contract/schemas/round';
import type { FormSheetProps } from './form';

export function TimeSheet({
  plan: { draft, problems, live },
  onChange,
  onClose,
}: FormSheetProps): ReactElement {
  const setShotgun = (on: boolean) =>
    onChange({
      shotgun: on,
      teeIntervalMinutes: on ? 0 : DEFAULT_TEE_INTERVAL,
      foursomes: draft.foursomes.map(({ startHole, ...foursome }) => foursome),
    });
  return (
    <Sheet title="Date and time" onClose={onClose} action={{ label: 'Done', onPress: onClose }}>
      <DateTimeField
        label="First tee time"
        value={new Date(draft.teeTime)}
        error={problems.teeTime}
        onChange={(moment) => onChange({ teeTime: moment.toISOString() })}
      />
      <NumberField
        label="Minutes between foursomes"
        value={draft.teeIntervalMinutes}
        error={problems.teeIntervalMinutes}
        onChange={(teeIntervalMinutes) => onChange({ teeIntervalMinutes })}
      />
      {!live && (
        <Card flush>
          <ToggleRow
            title="Shotgun start"
            subtitle="Everyone starts at once, each foursome on its own hole."
            value={draft.shotgun}
            onChange={setShotgun}
          />
        </Card>
      )}
    </Sheet>
  );
}
