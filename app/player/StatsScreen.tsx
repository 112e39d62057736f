import { mdiChartLine } from '@mdi/js';
import type { ReactElement } from 'react';
import { Message, Page } from '@/components/common';
import { CourseAverages } from '@/components/stats/CourseAverages';
import { IndexCard } from '@/components/stats/IndexCard';
import { PersonalRecords } from '@/components/stats/PersonalRecords';
import { Trends } from '@/components/stats/Trends';
import { ROUNDS_FOR_INDEX } from '@/golf/stats';
import { counted } from '@/golf/words';
import type { ScreenProps } from '@/hooks/routes';
import { useIsPainted } from '@/hooks/useIsPainted';
import { usePastCards } from '@/hooks/usePastCards';
import { useViewInFront } from '@/hooks/useViewInFront';
import { ownStats } from '@/presenters/ownStats';

export function StatsScreen({ navigation }: ScreenProps<'Stats'>): ReactElement {
  const pastCards = usePastCards();
  const view = useViewInFront((whole) => whole);
  const stats = ownStats(view, pastCards);
  const isPainted = useIsPainted();
  return (
    <Page
      title="Stats"
      subtitle={stats.rounds > 0 ? counted(stats.rounds, 'completed round') : undefined}
      action={{ label: 'Track a round', onPress: () => navigation.navigate('TrackRound') }}
    >
      {stats.rounds === 0 ? (
        <Message
          icon={mdiChartLine}
          title="No stats yet"
          message={`Charts need at least 1 completed round, and the estimated index needs ${ROUNDS_FOR_INDEX}.`}
        />
      ) : (
        <>
          <IndexCard stats={stats} />
          <Trends stats={stats} />
          {isPainted && <PersonalRecords records={stats.records} />}
          {isPainted && <CourseAverages courses={stats.courses} />}
        </>
      )}
    </Page>
  );
}
