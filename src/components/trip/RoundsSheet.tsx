import { useMemo, type ReactElement } from 'react';
import { CardList, Sheet, Text, ToggleRow } from '@/components/common';
import { useView } from '@/hooks/session';
import { summaryText } from '@/presenters/agenda/wording';
import { roundsOfGroup } from '@/presenters/setup/suggestion';

interface Props {
  groupId: string;
  roundIds: string[];
  onChange: (roundIds: string[]) => void;
  onClose: () => void;
}

export function RoundsSheet({ groupId, roundIds, onChange, onClose }: Props): ReactElement {
  const all = useView((view) => view.rounds);
  const rounds = useMemo(() => roundsOfGroup(all, groupId).filter((round) => !round.void), [all, groupId]);
  return (
    <Sheet
      title="Rounds in this trip"
      scroll={false}
      onClose={onClose}
      action={{ label: 'Done', onPress: onClose }}
    >
      <CardList
        items={rounds}
        keyOf={({ id }) => id}
        empty={<Text>This group has no rounds yet. Add them from the trip’s page.</Text>}
      >
        {(round) => (
          <ToggleRow
            kind="checkbox"
            title={round.name}
            subtitle={summaryText(round)}
            value={roundIds.includes(round.id)}
            onChange={(isIn) =>
              onChange(isIn ? [...roundIds, round.id] : roundIds.filter((id) => id !== round.id))
            }
          />
        )}
      </CardList>
    </Sheet>
  );
}
