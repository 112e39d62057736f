import { useState, type ReactElement } from 'react';
import { Notice, toast, ToggleRow } from '@/components/common';
import type { Group } from '@/contract/records';
import type { Handicap } from '@/golf/handicap';
import { USUAL_HANDICAP_RULES } from '@/golf/league/groupIndex';
import { useSubmit } from '@/hooks/useSubmit';
import { handicapRulesText } from '@/presenters/league/indexMoves';

export function HandicapSwitch({ group }: { group: Group }): ReactElement {
  const submit = useSubmit();
  // Turning it off and on again keeps the group's numbers.
  const [rules] = useState(group.handicaps ?? USUAL_HANDICAP_RULES);
  return (
    <ToggleRow
      title="Keep our own handicaps"
      subtitle={handicapRulesText(group.handicaps ?? rules)}
      value={!!group.handicaps}
      onChange={(isOn) => submit('editGroup', group.id, { handicaps: isOn ? rules : null })}
    />
  );
}

/** For an admin whose players lack an index, until they decide. */
export function HandicapOffer({
  group,
  players,
}: {
  group: Group | undefined;
  players: Handicap[];
}): ReactElement | null {
  const submit = useSubmit();
  if (!group || group.handicaps !== undefined || players.every(({ indexUsed }) => indexUsed !== null))
    return null;
  function turnOn(): void {
    if (submit('editGroup', group!.id, { handicaps: USUAL_HANDICAP_RULES }))
      toast(`On. ${handicapRulesText(USUAL_HANDICAP_RULES)}.`);
  }
  return (
    <Notice
      message="No official index? The group can work out its own from the cards played here."
      actions={[
        { label: 'Keep our own handicaps', onPress: turnOn },
        { label: 'No thanks', onPress: () => submit('editGroup', group.id, { handicaps: null }) },
      ]}
    />
  );
}
