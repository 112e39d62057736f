import { useState, type ReactElement } from 'react';
import { Card, NumberField, Sheet, ToggleRow } from '@/components/common';
import { isSame } from '@/contract/isSame';
import type { Group } from '@/contract/records';
import { seasonRulesSchema } from '@/contract/schemas/league';
import { fieldProblems } from '@/contract/schemas/parse';
import { SEASON_POINTS, USUAL_SEASON_RULES } from '@/golf/stats';
import { useSubmit } from '@/hooks/useSubmit';
import { useUnsaved } from '@/hooks/useUnsaved';
import { POINTS_WORDING } from '@/presenters/league/seasonWording';

const TITLES = { places: 'Places', game: 'The game’s own points' };

export function SeasonRulesSheet({ group, onClose }: { group: Group; onClose: () => void }): ReactElement {
  const submit = useSubmit();
  const saved = group.season ?? USUAL_SEASON_RULES;
  const [season, setSeason] = useState(saved);
  const { askThen } = useUnsaved(!isSame(season, saved), 'Discard this change?');
  const save = () => submit('editGroup', group.id, { season }) && onClose();
  return (
    <Sheet
      title="Season scoring"
      subtitle="Every season is counted this way, past ones too."
      action={{ label: 'Save', onPress: save }}
      onClose={() => askThen(onClose)}
    >
      <Card flush aria-label="What counts">
        {SEASON_POINTS.map((points) => (
          <ToggleRow
            key={points}
            kind="radio"
            title={TITLES[points]}
            subtitle={POINTS_WORDING[points]}
            value={season.points === points}
            onChange={() => setSeason({ ...season, points })}
          />
        ))}
      </Card>
      <NumberField
        label="Best rounds that count"
        hint="Leave it empty to count every round."
        blank={Infinity}
        value={season.bestOf ?? Infinity}
        error={fieldProblems(seasonRulesSchema, season).bestOf}
        onChange={(count) => setSeason({ ...season, bestOf: count === Infinity ? null : count })}
      />
    </Sheet>
  );
}
