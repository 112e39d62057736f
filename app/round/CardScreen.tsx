import { mdiAccountMultiple } from '@mdi/js';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Card, scrolling, Text } from '@/components/common';
import { RoundGate } from '@/components/round/RoundGate';
import { CardFrame } from '@/components/scorecard/CardFrame';
import { BACK_NINE_TOP, CardNames, CardTable } from '@/components/scorecard/CardTable';
import { ScoringNotices } from '@/components/scorecard/ScoringNotices';
import { SeatSheet } from '@/components/scorecard/SeatSheet';
import { type ScoreCell, StrokePad } from '@/components/scorecard/StrokePad';
import { type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { useSession } from '@/hooks/session';
import { useCardFinish } from '@/hooks/useCardFinish';
import { useScoring } from '@/hooks/useScoring';
import { gapsIn, isOnBackNine } from '@/presenters/scorecard/progress';
import { holeToResume } from '@/presenters/scorecard/resume';
import { canSwitchFoursome } from '@/presenters/scorecard/seat';
import type { RoundData } from '@/services/store/roundData';
import { space } from '@/theme';

function WholeCard({ data }: { data: RoundData }): ReactElement {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const scoring = useScoring(data);
  const { seat, scores } = scoring;
  const { round } = data;
  const finish = useCardFinish(round.id);
  const [cell, setCell] = useState<ScoreCell | null>(null);
  const [switching, setSwitching] = useState(false);
  const hole = holeToResume(store, round, seat, scores);
  const [opensAtBackNine] = useState(() => isOnBackNine(round, seat, hole));
  const table = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    if (opensAtBackNine) table.current?.scrollTo({ y: BACK_NINE_TOP, animated: false });
  }, [opensAtBackNine]);
  const action =
    gapsIn(round, seat, scores).length === 0
      ? { label: 'Finish card', onPress: finish }
      : {
          label: `Score hole ${hole}`,
          onPress: () => navigation.replace('Score', { id: round.id }),
        };
  return (
    <CardFrame scoring={scoring} tab="Card" action={action}>
      <View style={styles.body}>
        <Card flush style={styles.table}>
          <CardNames scoring={scoring} />
          <ScrollView ref={table} {...scrolling}>
            <CardTable scoring={scoring} opensAtBackNine={opensAtBackNine} onOpen={setCell} />
            <View style={styles.key}>
              <Text variant="caption">
                A dot is a stroke received. An amber score is not on the server yet.
              </Text>
              {canSwitchFoursome(data) && (
                <Button
                  variant="outlined"
                  icon={mdiAccountMultiple}
                  label="Switch foursome"
                  onPress={() => setSwitching(true)}
                />
              )}
            </View>
          </ScrollView>
        </Card>
        <ScrollView style={styles.notices} contentContainerStyle={styles.stack}>
          <ScoringNotices scoring={scoring} />
        </ScrollView>
      </View>
      {cell && <StrokePad scoring={scoring} cell={cell} onClose={() => setCell(null)} />}
      {switching && <SeatSheet scoring={scoring} onClose={() => setSwitching(false)} />}
    </CardFrame>
  );
}

export function CardScreen({ route }: ScreenProps<'Card'>): ReactElement {
  return <RoundGate id={route.params.id}>{(data) => <WholeCard data={data} />}</RoundGate>;
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.xs, paddingHorizontal: space.lg, paddingTop: 6 },
  table: { flex: 1 },
  key: { gap: space.sm, padding: space.md },
  notices: { flexGrow: 0, maxHeight: '40%' },
  stack: { gap: space.xs },
});
