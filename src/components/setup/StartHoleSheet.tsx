import type { ReactElement } from 'react';
import { Chips, Sheet } from '@/components/common';
import type { FormSheetProps } from './form';

export function StartHoleSheet({
  plan,
  nth,
  onChange,
  onClose,
}: FormSheetProps & { nth: number }): ReactElement {
  function choose(hole: number) {
    // The others keep the holes that they show, which in a shotgun start would shift to make room.
    const foursomes = plan.draft.foursomes.map((each, i) => ({
      ...each,
      startHole: i === nth ? hole : plan.startHoles[i],
    }));
    onChange({ foursomes });
    onClose();
  }
  return (
    <Sheet title="Starting hole" subtitle={`Foursome ${nth + 1}`} onClose={onClose}>
      <Chips
        label="Starting hole"
        options={plan.holes.map((value) => ({ value, label: String(value) }))}
        value={plan.startHoles[nth]}
        onChange={choose}
      />
    </Sheet>
  );
}
