import type { ReactElement } from 'react';
import { type Action, Notice, toast } from '@/components/common';
import type { Attendee } from '@/contract/attendance';
import { useRoundEdit } from '@/hooks/useRoundEdit';
import { drawMismatch, redrawnForAnswers } from '@/presenters/league/redraw';
import { mayIn, type RoundData } from '@/presenters/roundData';

interface Props {
  data: RoundData;
  attendees: Attendee[];
  /** Another way to mend the draw. */
  otherwise?: Action[];
}

function Offer({ data, attendees, text, otherwise = [] }: Props & { text: string }): ReactElement {
  const { plan, history, save } = useRoundEdit(data);
  function redraw(): void {
    const foursomes = redrawnForAnswers(plan, attendees, { group: data.group, history }, new Date());
    if (save({ foursomes })) toast('Redrawn with those who are playing.');
  }
  return <Notice message={text} actions={[{ label: 'Redraw', onPress: redraw }, ...otherwise]} />;
}

/** Tells an admin where the answers and the draw differ. */
export function RedrawOffer(props: Props): ReactElement | null {
  const { data, attendees, otherwise } = props;
  const mismatch =
    data.round.state === 'upcoming' && mayIn(data, 'editRound') && drawMismatch(data.round, attendees);
  if (!mismatch) return null;
  const { text, problem } = mismatch;
  if (!problem) return <Offer {...props} text={text} />;
  return (
    <Notice
      message={`${text} The round can be played as drawn, but not redrawn. ${problem}`}
      actions={otherwise}
    />
  );
}
