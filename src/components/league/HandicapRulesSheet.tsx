import { useState, type ReactElement } from 'react';
import { NumberField, Sheet } from '@/components/common';
import { isSame } from '@/contract/isSame';
import { handicapRulesSchema } from '@/contract/schemas/league';
import { fieldProblems } from '@/contract/schemas/parse';
import type { HandicapRules } from '@/golf/league/groupIndex';
import { useSubmit } from '@/hooks/useSubmit';
import { useUnsaved } from '@/hooks/useUnsaved';

const FIELDS = [
  ['of', 'Latest cards to look at'],
  ['best', 'Best of those to average'],
  ['minRounds', 'Cards needed for an index'],
] as const;

interface Props {
  groupId: string;
  rules: HandicapRules;
  onClose: () => void;
}

export function HandicapRulesSheet({ groupId, rules, onClose }: Props): ReactElement {
  const submit = useSubmit();
  const [handicaps, setHandicaps] = useState(rules);
  const { askThen } = useUnsaved(!isSame(handicaps, rules), 'Discard this change?');
  const problems = fieldProblems(handicapRulesSchema, handicaps);
  return (
    <Sheet
      title="Which cards count"
      subtitle="No round already played will change."
      onClose={() => askThen(onClose)}
      action={{ label: 'Save', onPress: () => submit('editGroup', groupId, { handicaps }) && onClose() }}
    >
      {FIELDS.map(([name, label]) => (
        <NumberField
          key={name}
          label={label}
          value={handicaps[name]}
          error={problems[name]}
          onChange={(value) => setHandicaps({ ...handicaps, [name]: value })}
        />
      ))}
    </Sheet>
  );
}
