import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Action } from '@/components/common';
import { RoundGate } from '@/components/round/RoundGate';
import { AwardsSheet } from '@/components/scorecard/AwardsSheet';
import { CardFrame } from '@/components/scorecard/CardFrame';
import { foursomeLabel, FoursomeSheet } from '@/components/scorecard/FoursomeSheet';
import { GapsSheet } from '@/components/scorecard/GapsSheet';
import { HoleHeading, type HoleSheetName, HoleTools } from '@/components/scorecard/HoleHeading';
import { useHoleLayout } from '@/components/scorecard/holeLayout';
import { HoleLogSheet } from '@/components/scorecard/HoleLogSheet';
import { HolePicker } from '@/components/scorecard/HolePicker';
import { HoleSwipe } from '@/components/scorecard/HoleSwipe';
import { PlayerLines } from '@/components/scorecard/PlayerLines';
import { ScoringNotices } from '@/components/scorecard/ScoringNotices';
import { StakeLine } from '@/components/scorecard/StakeLine';
import { StartSheet } from '@/components/scorecard/StartSheet';
import { StrokePad } from '@/components/scorecard/StrokePad';
import { WolfPick } from '@/components/scorecard/WolfPick';
import { holesOf } from '@/golf/contest';
import { type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { FINISH_CARD, useCardFinish } from '@/hooks/useCardFinish';
import { useScoring } from '@/hooks/useScoring';
import { useShownHole } from '@/hooks/useShownHole';
import type { RoundData } from '@/presenters/roundData';
import { leadingLine, printedHole } from '@/presenters/scorecard/lines';
import { endsCard, gapsIn, holeAfter, isBegun } from '@/presenters/scorecard/progress';
import { space } from '@/theme';

type OpenSheet = HoleSheetName | 'awards' | 'gaps' | 'start' | { playerKey: string } | null;

function Hole({ data }: { data: RoundData }): ReactElement {
  const navigation = useAppNavigation();
  const scoring = useScoring(data);
  const { card, lines, scores, turnedAway, acts } = scoring;
  const { round } = data;
  const holes = holesOf(round);
  const layout = useHoleLayout(round);
  const finish = useCardFinish(round.id);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const { hole, show, turn } = useShownHole(scoring);
  const body = useRef<ScrollView>(null);
  // On a short screen, the reason that a tap did nothing lies below the fold.
  useEffect(() => void (turnedAway && body.current?.scrollToEnd()), [turnedAway]);

  const onStep = useCallback(
    (playerKey: string, step: 1 | -1) => acts.step(playerKey, hole, step),
    [acts, hole],
  );
  const openPad = useCallback((playerKey: string) => setSheet({ playerKey }), []);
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

  const tools = { foursomeLabel: foursomeLabel(scoring), onOpen: setSheet };
  const gap = { gap: layout.gap };
  return (
    <CardFrame scoring={scoring} tab="Score" action={card.access === 'score' ? nextStep() : undefined}>
      <ScrollView ref={body} contentContainerStyle={[styles.content, gap]}>
        <HoleSwipe onTurn={turn} style={gap}>
          <HoleHeading
            {...tools}
            {...printedHole(round, leadingLine(lines), hole)}
            hole={hole}
            height={layout.heading}
            roomy={layout.roomy}
            narrow={layout.narrow}
            onTurn={turn}
          />
          {layout.wolf > 0 && <WolfPick scoring={scoring} hole={hole} height={layout.wolf} />}
          <PlayerLines
            scoring={scoring}
            hole={hole}
            height={layout.row}
            narrow={layout.narrow}
            onStep={onStep}
            onOpen={openPad}
          />
        </HoleSwipe>
        {layout.stake > 0 && (
          <StakeLine scoring={scoring} hole={hole} height={layout.stake} onOpen={setSheet} />
        )}
        {layout.roomy && <HoleTools {...tools} />}
        <ScoringNotices scoring={scoring} onChangeStart={() => setSheet('start')} />
      </ScrollView>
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
    </CardFrame>
  );
}

export function ScoreScreen({ route }: ScreenProps<'Score'>): ReactElement {
  return <RoundGate id={route.params.id}>{(data) => <Hole key={data.round.id} data={data} />}</RoundGate>;
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg } });
