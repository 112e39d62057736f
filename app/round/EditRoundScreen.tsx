import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { confirm, Message, Notice, Page } from '@/components/common';
import { RoundGate } from '@/components/round/RoundGate';
import { RoundForm } from '@/components/setup/RoundForm';
import { playersOf } from '@/contract/players';
import { useAppNavigation, type ScreenProps } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { useSubmit } from '@/hooks/useSubmit';
import { newId } from '@/services/ids';
import { draftToEdit, type Draft } from '@/services/setup/draft';
import { detailsOf, planOf } from '@/services/setup/plan';
import { roundsOfGroup } from '@/services/setup/suggestion';
import type { RoundData } from '@/services/store/roundData';

function Editor({ data: { round, group, scores } }: { data: RoundData }): ReactElement {
  const navigation = useAppNavigation();
  const submit = useSubmit();
  const view = useView((whole) => whole);
  const { profile, courses } = view;
  const [changes, setChanges] = useState<Partial<Draft>>({});
  const [saved, setSaved] = useState(false);
  const plan = useMemo(
    () => planOf({ ...draftToEdit(round), ...changes }, { profile, courses, group, round, scores }),
    [changes, profile, courses, group, round, scores],
  );

  usePreventRemove(!saved && Object.keys(changes).length > 0, async ({ data: { action } }) => {
    const question = { title: 'Discard your changes?', confirmLabel: 'Discard', cancelLabel: 'Keep editing' };
    if (await confirm({ ...question, danger: true })) navigation.dispatch(action);
  });
  useEffect(() => {
    if (saved) navigation.popTo('Round', { id: round.id });
  }, [saved, navigation, round.id]);

  function save() {
    if (saved || !submit('editRound', round.id, detailsOf(plan, newId))) return;
    // The index of someone already in the round changes only by confirming it.
    const before = new Map(playersOf(round).map((ref) => [ref.playerKey, ref.indexUsed]));
    const entries = plan.draw
      .flat()
      .filter(({ playerKey, indexUsed }) => before.has(playerKey) && before.get(playerKey) !== indexUsed)
      .map(({ playerKey, indexUsed }) => ({ playerKey, indexUsed }));
    setSaved(entries.length === 0 || submit('confirmHandicaps', round.id, { entries }));
  }

  return (
    <RoundForm
      plan={plan}
      history={roundsOfGroup(view, round.groupId).filter(({ id }) => id !== round.id)}
      onChange={(more) => setChanges({ ...changes, ...more })}
      subtitle="Edit round"
      action={{ label: 'Save', onPress: save }}
      notice={
        plan.fixed.game && (
          <Notice message="Scores are in, so the course and the game are fixed, and anyone with a score stays in the round." />
        )
      }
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
