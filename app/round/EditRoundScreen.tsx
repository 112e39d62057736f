import { useState, type ReactElement } from 'react';
import { Message, Notice, Page, Sheet } from '@/components/common';
import { NewCardOffer } from '@/components/round/NewCardOffer';
import { RoundGate } from '@/components/round/RoundGate';
import { RoundForm } from '@/components/setup/RoundForm';
import { StandingMoves } from '@/components/setup/StandingMoves';
import { listNames } from '@/contract/players';
import { Refusal } from '@/contract/refusal';
import { useAppNavigation, type ScreenProps } from '@/hooks/routes';
import { useRoundEdit } from '@/hooks/useRoundEdit';
import { useUnsaved } from '@/hooks/useUnsaved';
import { mayIn, type RoundData } from '@/presenters/roundData';
import { firstProblem } from '@/presenters/setup/plan';
import { standingMoves } from '@/presenters/setup/standingMoves';
import { leftOutWithScores, withPlayersBack } from '@/presenters/setup/warnings';

function Editor({ data }: { data: RoundData }): ReactElement {
  const { round, entries } = data;
  const navigation = useAppNavigation();
  const { plan, history, isChanged, change, tryOut, save } = useRoundEdit(data);
  const { markSaved } = useUnsaved(isChanged, 'Discard your changes?');
  const [isReviewing, setIsReviewing] = useState(false);

  // Only scores can rule out a plan that has no problem, and they may arrive at any moment.
  const canBeRuledOut = isChanged && plan.live && !firstProblem(plan);
  const outcome = canBeRuledOut ? tryOut() : round;
  const moves = () => (outcome instanceof Refusal ? [] : standingMoves(round, outcome, entries));
  const leftOut = leftOutWithScores(plan);
  const putBack = {
    label: `Put ${listNames(leftOut)} back`,
    onPress: () => change(withPlayersBack(plan, round)),
  };

  function finish() {
    setIsReviewing(false);
    if (!navigation.isFocused() || !save()) return;
    markSaved();
    navigation.popTo('Round', { id: round.id });
  }

  return (
    <RoundForm
      plan={plan}
      history={history}
      onChange={change}
      subtitle="Edit round"
      action={{ label: 'Save', onPress: () => (moves().length > 0 ? setIsReviewing(true) : finish()) }}
      notice={
        outcome instanceof Refusal ? (
          <Notice
            tone="error"
            title="This cannot be saved"
            message={outcome.message}
            actions={leftOut.length > 0 ? [putBack] : []}
          />
        ) : (
          <NewCardOffer data={data} />
        )
      }
    >
      {isReviewing && (
        <Sheet
          title={round.result ? 'This changes the result' : 'This moves the standings'}
          subtitle="Every score stays as it was entered."
          onClose={() => setIsReviewing(false)}
          action={{ label: 'Save changes', onPress: finish }}
        >
          <StandingMoves games={moves()} />
        </Sheet>
      )}
    </RoundForm>
  );
}

export function EditRoundScreen({ route, navigation }: ScreenProps<'EditRound'>): ReactElement {
  const { id } = route.params;
  return (
    <RoundGate id={id}>
      {(data) =>
        mayIn(data, 'editRound') ? (
          <Editor data={data} />
        ) : (
          <Page title={data.round.name}>
            <Message
              title="Only an admin can edit this round"
              actions={[{ label: 'Open the round', onPress: () => navigation.popTo('Round', { id }) }]}
            />
          </Page>
        )
      }
    </RoundGate>
  );
}
