import { type ReactElement, useMemo, useState } from 'react';
import type { Action } from '@/components/common';
import { RoundGate } from '@/components/round/RoundGate';
import { AwardsSheet } from '@/components/scorecard/AwardsSheet';
import { CardFrame } from '@/components/scorecard/CardFrame';
import { FoursomeSheet } from '@/components/scorecard/FoursomeSheet';
import { GapsSheet } from '@/components/scorecard/GapsSheet';
import { HoleBody, type HoleSheet, LatestScoring } from '@/components/scorecard/HoleBody';
import { HoleLogSheet } from '@/components/scorecard/HoleLogSheet';
import { HolePicker } from '@/components/scorecard/HolePicker';
import { StartSheet } from '@/components/scorecard/StartSheet';
import { StrokePad } from '@/components/scorecard/StrokePad';
import { holesOf } from '@/golf/contest';
import { type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { FINISH_CARD, useCardFinish } from '@/hooks/useCardFinish';
import { useScoring } from '@/hooks/useScoring';
import { useShownHole } from '@/hooks/useShownHole';
import type { RoundData } from '@/presenters/roundData';
import { endsCard, gapsIn, holeAfter, isBegun } from '@/presenters/scorecard/progress';

function Hole({ data }: { data: RoundData }): ReactElement {
  const navigation = useAppNavigation();
  const scoring = useScoring(data);
  const { card, scores, turnedAway, acts } = scoring;
  const { round } = data;
  const holes = holesOf(round);
  const finish = useCardFinish(round.id);
  const [sheet, setSheet] = useState<HoleSheet | null>(null);
  const { hole, show, turn } = useShownHole(scoring);
  const body = useMemo(
    () => <HoleBody {...{ round, hole, acts, turnedAway }} onTurn={turn} onOpen={setSheet} />,
    [round, hole, acts, turnedAway, turn],
  );
  const close = (): void => setSheet(null);
  const goTo = (next: number): void => {
    show(next);
    close();
  };

  const nextStep = (): Action => {
    const gaps = gapsIn(round, card, scores);
    const isLast = endsCard(round, card, gaps, hole);
    if (gaps.some((gap) => gap.hole === hole && gap.balls.length > 0)) {
      return { label: 'Par for the rest', onPress: () => acts.fillPars(hole) && !isLast && turn(1) };
    }
    if (!isLast) return { label: `On to hole ${holeAfter(hole, 1, holes)}`, onPress: () => turn(1) };
    return { label: FINISH_CARD, onPress: gaps.length > 0 ? () => setSheet('gaps') : finish };
  };

  return (
    <LatestScoring value={scoring}>
      <CardFrame scoring={scoring} tab="Score" action={card.access === 'score' ? nextStep() : undefined}>
        {body}
      </CardFrame>
      {sheet === 'holes' && <HolePicker scoring={scoring} hole={hole} onPick={goTo} onClose={close} />}
      {sheet === 'foursome' && (
        <FoursomeSheet
          scoring={scoring}
          onOpen={(next) =>
            next === 'paper' ? navigation.replace('Card', { id: round.id, sheet: next }) : setSheet(next)
          }
          onClose={close}
        />
      )}
      {sheet === 'start' && (
        <StartSheet scoring={scoring} onSet={isBegun(card, scores) ? undefined : show} onClose={close} />
      )}
      {sheet === 'awards' && <AwardsSheet scoring={scoring} hole={hole} onClose={close} />}
      {sheet === 'log' && <HoleLogSheet scoring={scoring} hole={hole} onClose={close} />}
      {sheet === 'gaps' && <GapsSheet scoring={scoring} onPick={goTo} onClose={close} />}
      {sheet && typeof sheet === 'object' && (
        <StrokePad scoring={scoring} cell={{ ...sheet, hole }} onClose={close} />
      )}
    </LatestScoring>
  );
}

export function ScoreScreen({ route }: ScreenProps<'Score'>): ReactElement {
  return <RoundGate id={route.params.id}>{(data) => <Hole key={data.round.id} data={data} />}</RoundGate>;
}
