import { useState, type ReactElement } from 'react';
import { confirm, DeadEnd, Page, toast } from '@/components/common';
import { PastRoundDetails } from '@/components/group/PastRoundDetails';
import { PastePreview } from '@/components/paste/PastePreview';
import type { Group } from '@/contract/records';
import { type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { useMay } from '@/hooks/useMay';
import { usePastScores } from '@/hooks/usePastScores';
import { useUnsaved } from '@/hooks/useUnsaved';
import { SCORE_ROLES } from '@/presenters/paste/columns';
import { countWording } from '@/presenters/paste/wording';
import { cautions, saveWording } from '@/presenters/pastScores/pastRound';

const TITLE = 'Bring past scores';
const SOURCE = {
  label: 'Score sheet',
  hint: 'A row for each player and a column for each hole.',
  placeholder: 'Player 1 2 3 4 5 6 7 8 9\nAna 5 4 4 6 5 3 5 4 5',
};

function PastScoresPage({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const scores = usePastScores(group);
  const { list, players, saved, problems } = scores;
  const [picking, setPicking] = useState(false);
  useUnsaved(list.text.trim() !== '' && !saved, 'Discard this sheet?');

  async function finish(): Promise<void> {
    const problem = problems.holes ?? problems.date;
    if (!saved && problem) return toast(problem);
    if (!saved && !scores.course) return setPicking(true);
    const message = saved ? '' : cautions(list.rows, problems.par);
    const question = {
      title: 'Save it as it is?',
      message,
      confirmLabel: 'Save',
      cancelLabel: 'Check first',
    };
    if (message && !(await confirm(question))) return;
    const id = saved?.id ?? scores.save();
    // This screen stays beneath, for the next round of the same file.
    if (id) navigation.navigate('Recap', { id });
  }

  return (
    <Page
      scroll={false}
      title={TITLE}
      subtitle={countWording(list.rows) ?? group.name}
      action={{
        label: saved ? 'Open the round' : saveWording(players),
        onPress: () => void finish(),
        disabled: players.length === 0,
      }}
    >
      <PastePreview list={list} source={SOURCE} roles={SCORE_ROLES} isPast>
        {list.rows.length > 0 && (
          <PastRoundDetails scores={scores} picking={picking} onPicking={setPicking} />
        )}
      </PastePreview>
    </Page>
  );
}

export function PastScoresScreen({ route }: ScreenProps<'PastScores'>): ReactElement {
  const group = useView(({ groups }): Group | undefined => groups[route.params.id]);
  const mayBring = useMay('createTournament', { group });
  if (group && mayBring) return <PastScoresPage group={group} />;
  return (
    <DeadEnd
      page={TITLE}
      title="Only the group’s admins can do this"
      message="Send the score sheet to one of them."
    />
  );
}
