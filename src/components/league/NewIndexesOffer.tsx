import type { ReactElement } from 'react';
import { Notice } from '@/components/common';
import { formatIndex } from '@/golf/notation';
import { someOf } from '@/golf/words';
import { useGroupIndexes } from '@/hooks/useLeague';
import { useSubmit } from '@/hooks/useSubmit';
import { outdatedIndexes } from '@/presenters/league/indexMoves';
import type { RoundData } from '@/presenters/roundData';
import { figuresOf } from '@/presenters/setup/handicaps';

const NAMES_SHOWN = 8;

/** A round is often made before the one ahead of it has been played. */
export function NewIndexesOffer({ data: { round, group } }: { data: RoundData }): ReactElement | null {
  const submit = useSubmit();
  const outdated = outdatedIndexes(round, useGroupIndexes(group));
  if (outdated.length === 0) return null;
  const moves = outdated.map(
    ({ player, index }) =>
      `${player.name} ${formatIndex(index)}` +
      (player.indexUsed === null ? '' : ` (was ${formatIndex(player.indexUsed)})`),
  );
  const entries = outdated.map(({ player, index }) => ({
    playerKey: player.playerKey,
    indexUsed: index,
    groupIndex: index,
    courseHandicap: null,
    seen: figuresOf(player),
  }));
  return (
    <Notice
      tone="warning"
      title="The group’s handicaps have moved since this round was made"
      message={`${someOf(moves, NAMES_SHOWN)}.`}
      actions={[
        { label: 'Use the new indexes', onPress: () => submit('confirmHandicaps', round.id, { entries }) },
      ]}
    />
  );
}
