import { mdiAccountMultiple, mdiKeyboardOutline } from '@mdi/js';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Box, Button, Card, scrolling, Text } from '@/components/common';
import { RoundGate } from '@/components/round/RoundGate';
import { CardFrame } from '@/components/scorecard/CardFrame';
import { BACK_NINE_TOP, CardNames, CardTable } from '@/components/scorecard/CardTable';
import { foursomeLabel, FoursomeSheet, PAPER_CARD } from '@/components/scorecard/FoursomeSheet';
import { GapsSheet } from '@/components/scorecard/GapsSheet';
import { PaperSheet } from '@/components/scorecard/PaperSheet';
import { ScoringNotices } from '@/components/scorecard/ScoringNotices';
import { StartSheet } from '@/components/scorecard/StartSheet';
import { type ScoreCell, StrokePad } from '@/components/scorecard/StrokePad';
import { type Routes, type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { useSession } from '@/hooks/session';
import { useCardAction } from '@/hooks/useCardFinish';
import { useScoring } from '@/hooks/useScoring';
import { mayIn, type RoundData } from '@/presenters/roundData';
import { isOnBackNine } from '@/presenters/scorecard/progress';
import { holeToScore, rememberCard, rememberHole } from '@/presenters/scorecard/resume';
import { cardKey } from '@/presenters/scorecard/standing';
import { space } from '@/theme';

type OpenSheet = Routes['Card']['sheet'] | 'foursome' | 'start' | ScoreCell;

function WholeCard({ data, opensWith }: { data: RoundData; opensWith: OpenSheet }): ReactElement {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const scoring = useScoring(data);
  const { card, board, lines, scores } = scoring;
  const { round } = data;
  const mayTypeIn = mayIn(data, 'scoreAnyCard');
  const [sheet, setSheet] = useState(opensWith);
  const [opensAtBackNine] = useState(() =>
    isOnBackNine(round, card, holeToScore(store, round, card, scores)),
  );
  const table = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    if (opensAtBackNine) table.current?.scrollTo({ y: BACK_NINE_TOP, animated: false });
  }, [opensAtBackNine]);
  const close = (): void => {
    setSheet(undefined);
    if (opensWith) navigation.setParams({ sheet: undefined });
  };
  const goTo = (hole: number): void => {
    rememberCard(store, round.id, card, hole);
    rememberHole(store, round, card, scores, hole);
    navigation.replace('Score', { id: round.id });
  };
  return (
    <CardFrame scoring={scoring} tab="Card" action={useCardAction(scoring)}>
      <Box style={styles.body}>
        <Card flush style={styles.table}>
          <CardNames lines={lines} />
          <ScrollView ref={table} {...scrolling}>
            <CardTable scoring={scoring} opensAtBackNine={opensAtBackNine} onOpen={setSheet} />
            <Box style={styles.key}>
              <Text variant="caption">{cardKey(round, board, lines)}</Text>
              <Button
                variant="outlined"
                icon={mdiAccountMultiple}
                label={card.canSwitch ? 'Switch foursome' : foursomeLabel(scoring)}
                onPress={() => setSheet('foursome')}
              />
              {mayTypeIn && (
                <Button
                  variant="outlined"
                  icon={mdiKeyboardOutline}
                  label={PAPER_CARD}
                  onPress={() => setSheet('paper')}
                />
              )}
            </Box>
          </ScrollView>
        </Card>
        <ScrollView style={styles.notices} contentContainerStyle={styles.stack}>
          <ScoringNotices scoring={scoring} onChangeStart={() => setSheet('start')} />
        </ScrollView>
      </Box>
      {typeof sheet === 'object' && <StrokePad scoring={scoring} cell={sheet} onClose={close} />}
      {sheet === 'foursome' && <FoursomeSheet scoring={scoring} onOpen={setSheet} onClose={close} />}
      {sheet === 'start' && <StartSheet scoring={scoring} onClose={close} />}
      {sheet === 'gaps' && card.access === 'score' && (
        <GapsSheet scoring={scoring} onPick={goTo} onClose={close} />
      )}
      {sheet === 'paper' && mayTypeIn && (
        <PaperSheet key={card.foursome.id} scoring={scoring} onClose={close} />
      )}
    </CardFrame>
  );
}

export function CardScreen({ route }: ScreenProps<'Card'>): ReactElement {
  return (
    <RoundGate id={route.params.id}>
      {(data) => <WholeCard data={data} opensWith={route.params.sheet} />}
    </RoundGate>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.xs, paddingHorizontal: space.lg, paddingTop: 6 },
  table: { flex: 1 },
  key: { gap: space.sm, padding: space.md },
  notices: { flexGrow: 0, maxHeight: '40%' },
  stack: { gap: space.xs },
});
