import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Action } from '@/components/common';
import { RoundGate } from '@/components/round/RoundGate';
import { CardFrame } from '@/components/scorecard/CardFrame';
import { GapsSheet } from '@/components/scorecard/GapsSheet';
import { HoleHeading, type HoleSheetName, HoleTools } from '@/components/scorecard/HoleHeading';
import { useHoleLayout } from '@/components/scorecard/holeLayout';
import { HoleLogSheet } from '@/components/scorecard/HoleLogSheet';
import { HolePicker } from '@/components/scorecard/HolePicker';
import { HoleSwipe } from '@/components/scorecard/HoleSwipe';
import { PlayerLines } from '@/components/scorecard/PlayerLines';
import { ScoringNotices } from '@/components/scorecard/ScoringNotices';
import { seatLabel, SeatSheet } from '@/components/scorecard/SeatSheet';
import { StrokePad } from '@/components/scorecard/StrokePad';
import { WolfPick } from '@/components/scorecard/WolfPick';
import { cellKey } from '@/contract/cells';
import { usesPicks } from '@/golf/contest';
import { wolfTurnsOf } from '@/golf/wolfPicks';
import { redrawingAfterPaint } from '@/hooks/redraws';
import type { ScreenProps } from '@/hooks/routes';
import { useSession } from '@/hooks/session';
import { useCardFinish } from '@/hooks/useCardFinish';
import { useScoring } from '@/hooks/useScoring';
import { endsCard, gapsIn, holeAfter, openingHole } from '@/presenters/scorecard/progress';
import { holeToResume, rememberCard } from '@/presenters/scorecard/resume';
import type { RoundData } from '@/services/store/roundData';
import { space } from '@/theme';

type OpenSheet = HoleSheetName | 'gaps' | { playerKey: string } | null;

function Hole({ data }: { data: RoundData }): ReactElement {
  const { store } = useSession();
  const scoring = useScoring(data);
  const { seat, scores, states, acts } = scoring;
  const { round } = data;
  const { holes, par, strokeIndex } = round.card;
  const { foursome } = seat;
  const hasWolf = usesPicks(round);
  const layout = useHoleLayout(hasWolf);
  const finish = useCardFinish(round.id);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const [chosenHole, setHole] = useState(() => holeToResume(store, round, seat, scores));
  // An admin can move the round to a 9-hole course meanwhile.
  const hole = Math.min(chosenHole, holes);

  // eslint-disable-next-line react-hooks/exhaustive-deps -- once for each hole, though the seat is rebuilt at every score
  useFocusEffect(useCallback(() => rememberCard(store, round.id, seat, hole), [store, round.id, hole]));

  const turn = useCallback((step: 1 | -1) => setHole((from) => holeAfter(from, step, holes)), [holes]);
  const onStep = useCallback(
    (playerKey: string, step: 1 | -1) => redrawingAfterPaint(() => acts.step(playerKey, hole, step)),
    [acts, hole],
  );
  const openPad = useCallback((playerKey: string) => setSheet({ playerKey }), []);
  const close = (): void => setSheet(null);
  const goTo = (next: number): void => {
    setHole(next);
    close();
  };

  const gaps = gapsIn(round, seat, scores);
  const nextStep = (): Action => {
    const isLast = endsCard(round, seat, gaps, hole);
    if (gaps.some((gap) => gap.hole === hole && gap.players.length > 0)) {
      const keys = seat.players.map(({ playerKey }) => playerKey);
      return { label: 'Par for the rest', onPress: () => acts.fillPars(keys, hole) && !isLast && turn(1) };
    }
    if (!isLast) return { label: `On to hole ${holeAfter(hole, 1, holes)}`, onPress: () => turn(1) };
    return { label: 'Finish card', onPress: gaps.length > 0 ? () => setSheet('gaps') : finish };
  };

  const wolfTurn = hasWolf && wolfTurnsOf(round, scores, foursome).get(hole);
  const tools = { seatLabel: seatLabel(scoring), onOpen: setSheet };
  const gap = { gap: layout.gap };
  return (
    <CardFrame scoring={scoring} tab="Score" action={nextStep()}>
      <ScrollView contentContainerStyle={[styles.content, gap]}>
        <HoleSwipe onTurn={turn} style={gap}>
          <HoleHeading
            {...tools}
            hole={hole}
            par={par[hole - 1]}
            strokeIndex={strokeIndex[hole - 1]}
            height={layout.heading}
            roomy={layout.roomy}
            onTurn={turn}
          />
          {wolfTurn && (
            <WolfPick
              wolf={wolfTurn.wolf}
              foursome={foursome}
              hole={hole}
              picked={scores.picks[foursome.id]?.[hole]}
              unsaved={states.get(cellKey({ foursomeId: foursome.id, hole })) === 'unsaved'}
              height={layout.wolf}
              disabled={!seat.canScore}
              onPick={acts.record}
            />
          )}
          <PlayerLines scoring={scoring} hole={hole} height={layout.row} onStep={onStep} onOpen={openPad} />
        </HoleSwipe>
        {layout.roomy && <HoleTools {...tools} />}
        <ScoringNotices scoring={scoring} />
      </ScrollView>
      {sheet === 'holes' && <HolePicker scoring={scoring} hole={hole} onPick={goTo} onClose={close} />}
      {sheet === 'seat' && (
        <SeatSheet
          scoring={scoring}
          onSwitch={(next) => setHole(openingHole(round, next, scores))}
          onClose={close}
        />
      )}
      {sheet === 'log' && <HoleLogSheet scoring={scoring} hole={hole} onClose={close} />}
      {sheet === 'gaps' && <GapsSheet gaps={gaps} onPick={goTo} onFinish={finish} onClose={close} />}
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
