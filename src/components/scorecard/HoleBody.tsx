import { createContext, type ReactElement, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Round } from '@/contract/records';
import type { Scoring } from '@/hooks/useScoring';
import { leadingLine, printedHole } from '@/presenters/scorecard/lines';
import { space } from '@/theme';
import { foursomeLabel } from './FoursomeSheet';
import { HoleHeading, type HoleSheetName, HoleTools } from './HoleHeading';
import { useHoleLayout } from './holeLayout';
import { HoleSwipe } from './HoleSwipe';
import { PlayerLines } from './PlayerLines';
import { ScoringNotices } from './ScoringNotices';
import { StakeLine } from './StakeLine';
import { WolfPick } from './WolfPick';

export type HoleSheet = HoleSheetName | 'awards' | 'gaps' | 'start' | { playerKey: string };

/** Takes each new score straight to the parts that show it, so that a tap redraws neither the page nor its scroller. */
export const LatestScoring = createContext<Scoring>(null!);

interface Props extends Pick<Scoring, 'acts' | 'turnedAway'> {
  round: Round;
  hole: number;
  onTurn: (step: 1 | -1) => void;
  onOpen: (sheet: HoleSheet) => void;
}

export function HoleBody({ round, hole, acts, turnedAway, onTurn, onOpen }: Props): ReactElement {
  const { gap, roomy, narrow, ...heights } = useHoleLayout(round);
  const body = useRef<ScrollView>(null);
  // On a short screen, the reason that a tap did nothing lies below the fold.
  useEffect(() => void (turnedAway && body.current?.scrollToEnd()), [turnedAway]);
  const onStep = useCallback(
    (playerKey: string, step: 1 | -1) => acts.step(playerKey, hole, step),
    [acts, hole],
  );
  const openPad = useCallback((playerKey: string) => onOpen({ playerKey }), [onOpen]);

  const drawHole = (scoring: Scoring): ReactElement => (
    <>
      <HoleHeading
        {...{ hole, roomy, narrow, onTurn, onOpen }}
        {...printedHole(round, leadingLine(scoring.lines), hole)}
        foursomeLabel={foursomeLabel(scoring)}
        height={heights.heading}
      />
      {heights.wolf > 0 && <WolfPick scoring={scoring} hole={hole} height={heights.wolf} />}
      <PlayerLines {...{ scoring, hole, narrow, onStep }} height={heights.row} onOpen={openPad} />
    </>
  );
  const drawBelow = (scoring: Scoring): ReactElement => (
    <>
      {heights.stake > 0 && <StakeLine {...{ scoring, hole, onOpen }} height={heights.stake} />}
      {roomy && <HoleTools foursomeLabel={foursomeLabel(scoring)} onOpen={onOpen} />}
      <ScoringNotices scoring={scoring} onChangeStart={() => onOpen('start')} />
    </>
  );
  return (
    <ScrollView ref={body} contentContainerStyle={[styles.content, { gap }]}>
      <HoleSwipe onTurn={onTurn} style={{ gap }}>
        <LatestScoring.Consumer>{drawHole}</LatestScoring.Consumer>
      </HoleSwipe>
      <LatestScoring.Consumer>{drawBelow}</LatestScoring.Consumer>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg } });
