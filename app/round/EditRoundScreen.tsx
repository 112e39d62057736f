import type { ReactElement } from 'react';
import { Message, Page } from '@/components/common';
import { RoundGate } from '@/components/round/RoundGate';
import { RoundForm } from '@/components/setup/RoundForm';
import { useAppNavigation, type ScreenProps } from '@/hooks/routes';
import { useRoundEdit } from '@/hooks/useRoundEdit';
import { useUnsaved } from '@/hooks/useUnsaved';
import type { RoundData } from '@/services/store/roundData';

function Editor({ data }: { data: RoundData }): ReactElement {
  const navigation = useAppNavigation();
  const { plan, history, isChanged, change, save } = useRoundEdit(data);
  const { markSaved } = useUnsaved(isChanged, 'Discard your changes?');

  function finish() {
    if (!navigation.isFocused() || !save()) return;
    markSaved();
    navigation.popTo('Round', { id: data.round.id });
  }

  return (
    <RoundForm
      plan={plan}
      history={history}
      onChange={change}
      subtitle="Edit round"
      action={{ label: 'Save', onPress: finish }}
    />
  );
}

export function EditRoundScreen({ route, navigation }: ScreenProps<'EditRound'>): ReactElement {
  const { id } = route.params;
  return (
    <RoundGate id={id}>
      {(data) =>
        data.isAdmin && data.round.state !== 'completed' ? (
          <Editor data={data} />
        ) : (
          <Page title={data.round.name}>
            <Message
              title={data.isAdmin ? 'This round is over' : 'Only an admin can edit this round'}
              message={data.isAdmin ? 'Only its scores and handicaps can be corrected.' : undefined}
              actions={[{ label: 'Open the round', onPress: () => navigation.popTo('Round', { id }) }]}
            />
          </Page>
        )
      }
    </RoundGate>
  );
}
