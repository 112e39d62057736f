import { useState, type ReactElement, type ReactNode } from 'react';
import { IndexField } from '@/components/account/IndexField';
import { LabelledChips, MoreOptions, Sheet, Text } from '@/components/common';
import { isSame } from '@/contract/isSame';
import { rulesOf } from '@/golf/formats';
import { courseHandicapOf, playingHandicap } from '@/golf/handicap';
import { cardForNine } from '@/golf/nines';
import { formatHandicap, formatIndex, parseIndex } from '@/golf/notation';
import { useUnsaved } from '@/hooks/useUnsaved';
import type { DraftPlayer } from '@/presenters/setup/draft';
import { parseStrokes } from '@/presenters/setup/handicaps';
import type { Plan } from '@/presenters/setup/plan';
import type { Candidate } from '@/presenters/setup/roster';

interface Props {
  plan: Plan;
  player: Candidate;
  /** What saving leads to. */
  subtitle?: string;
  /** For a player, who cannot set their own tees or strokes. */
  onlyIndex?: boolean;
  /** Draws what would follow from saving. */
  children?: (changed: DraftPlayer) => ReactNode;
  /** Is given only what was changed here, so that what others change meanwhile stands. */
  onSave: (changed: DraftPlayer) => void;
  onClose: () => void;
}

function outcomeText({ draft, tees }: Plan, player: Candidate): string {
  const card = cardForNine(tees[player.teeId ?? draft.teeId!].card, draft.nine);
  return rulesOf(draft).teamWeights
    ? `Course handicap ${formatHandicap(courseHandicapOf(player, card))}`
    : `Playing handicap ${formatHandicap(playingHandicap(player, card, draft.allowancePct))}`;
}

/** One player's index, and their own tees and strokes. */
export function HandicapSheet({
  plan,
  player,
  subtitle,
  onlyIndex,
  children,
  onSave,
  onClose,
}: Props): ReactElement {
  const holeCount = plan.holes.length;
  const [before] = useState({
    index: formatIndex(player.indexUsed),
    strokes: player.courseHandicap === null ? '' : formatHandicap(player.courseHandicap),
    teeId: player.teeId,
  });
  const [typed, setTyped] = useState(before);
  const [tried, setTried] = useState(false);
  const { askThen } = useUnsaved(!isSame(typed, before), 'Discard this change?');

  const [index, strokes] = [parseIndex(typed.index), parseStrokes(typed.strokes)];
  const changed = 'index' in index &&
    'strokes' in strokes && {
      ...(typed.index !== before.index && { indexUsed: index.index }),
      ...((typed.index !== before.index || typed.strokes !== before.strokes) && {
        courseHandicap: strokes.strokes,
        holeCount,
      }),
      ...(typed.teeId !== before.teeId && { teeId: typed.teeId }),
    };
  const save = () => (changed ? onSave(changed) : setTried(true));
  const field = (key: 'index' | 'strokes', read: typeof index | typeof strokes) => ({
    selectTextOnFocus: true,
    value: typed[key],
    error: tried && 'problem' in read ? read.problem : undefined,
    onChangeText: (text: string) => setTyped({ ...typed, [key]: text }),
    onSubmitEditing: save,
  });

  const tees = Object.entries(plan.tees).map(([id, { teeName }]) => ({
    value: id === plan.draft.teeId ? null : id,
    label: teeName,
  }));
  const offersTees = !onlyIndex && tees.length > 1;
  const isIndexAlone = isSame({ ...typed, index: before.index }, before);
  return (
    <Sheet
      title={player.name}
      subtitle={subtitle}
      onClose={() => askThen(onClose)}
      action={{ label: isIndexAlone ? 'Save index' : 'Save changes', onPress: save }}
    >
      {offersTees && (
        <LabelledChips
          label="Tees"
          options={tees}
          value={typed.teeId}
          onChange={(teeId) => setTyped({ ...typed, teeId })}
        />
      )}
      <IndexField
        {...field('index', index)}
        autoFocus={!before.strokes}
        hint="Write a plus index as +2.2. With none, a player plays off 0."
      />
      {!onlyIndex && (
        <MoreOptions
          label="Give strokes instead"
          startsOpen={!!before.strokes}
          mustShow={tried && 'problem' in strokes}
          summary={typed.strokes}
        >
          <IndexField
            {...field('strokes', strokes)}
            autoFocus
            label={`Strokes for ${holeCount} holes`}
            hint="Takes the place of the index. Leave it empty to use the index."
          />
        </MoreOptions>
      )}
      {changed && plan.card && !plan.problems.allowancePct && (
        <Text variant="strong" aria-live="polite">
          {outcomeText(plan, { ...player, ...changed })}
        </Text>
      )}
      {changed && children?.(changed)}
    </Sheet>
  );
}
