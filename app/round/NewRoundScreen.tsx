import { mdiAccountGroup } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { confirm, Notice, Row } from '@/components/common';
import { GroupSheet } from '@/components/setup/GroupSheet';
import { RoundForm } from '@/components/setup/RoundForm';
import { TripRoundNotice } from '@/components/trip/TripRoundNotice';
import type { ScreenProps } from '@/hooks/routes';
import { useNewRound } from '@/hooks/useNewRound';
import { groupNameFor } from '@/presenters/setup/suggestion';
import { cardChangesText } from '@/presenters/setup/warnings';

export function NewRoundScreen({ route, navigation }: ScreenProps<'NewRound'>): ReactElement {
  const round = useNewRound(route.params ?? {});
  const { plan, group, groups, source, trip } = round;
  const [choosingGroup, setChoosingGroup] = useState(false);

  const groupName = group?.name ?? groupNameFor(plan.draft);
  const nameNote = groups.length > 0 ? 'Name' : `Also starts the group “${groupName}”`;

  const subtitle = source ? `Filled in from ${source.name}` : 'New tournament';
  const cardChanges = cardChangesText(plan, round.history);

  function create() {
    const id = navigation.isFocused() && round.create();
    if (id) navigation.replace('Round', { id });
  }

  async function startAgain() {
    const question = { title: 'Discard this draft?', confirmLabel: 'Discard', danger: true };
    if (await confirm(question)) round.startAgain();
  }

  return (
    <RoundForm
      plan={plan}
      history={round.history}
      onChange={round.change}
      subtitle={trip ? `Part of ${trip.name}` : subtitle}
      action={{ label: 'Create', onPress: create }}
      nameNote={source ? undefined : nameNote}
      makesGroup={!group}
      notice={
        <>
          {round.resumed && (
            <Notice
              message="This is the draft that you left unfinished."
              actions={[{ label: 'Start again', onPress: () => void startAgain() }]}
            />
          )}
          {cardChanges && <Notice tone="warning" message={cardChanges} />}
          {trip && <TripRoundNotice {...{ trip, plan }} history={round.history} onChange={round.change} />}
        </>
      }
      firstRow={
        !trip &&
        groups.length > 0 && (
          <Row
            icon={mdiAccountGroup}
            title={groupName}
            subtitle={group ? 'Group' : 'New group'}
            onPress={() => setChoosingGroup(true)}
          />
        )
      }
    >
      {choosingGroup && (
        <GroupSheet
          groups={groups}
          chosen={group}
          onChoose={round.chooseGroup}
          onClose={() => setChoosingGroup(false)}
        />
      )}
    </RoundForm>
  );
}
