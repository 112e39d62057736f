import { mdiChartLine } from '@mdi/js';
import { useMemo, type ReactElement } from 'react';
import { Message, Page } from '@/components/common';
import { CourseAverages } from '@/components/stats/CourseAverages';
import { IndexCard } from '@/components/stats/IndexCard';
import { PersonalRecords } from '@/components/stats/PersonalRecords';
import { Trends } from '@/components/stats/Trends';
import { playedRounds } from '@/contract/history';
import { seasonEarnings } from '@/contract/season';
import { playerStats, ROUNDS_FOR_INDEX } from '@/golf/stats';
import { counted } from '@/golf/words';
import type { ScreenProps } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { useIsPainted } from '@/hooks/useIsPainted';
import { useRoundList } from '@/hooks/useLeague';
import { usePastCards } from '@/hooks/usePastCards';

export function StatsScreen({ navigation }: ScreenProps<'Stats'>): ReactElement {
  const rounds = useRoundList();
  const profileId = useView(({ profile }) => profile.id);
  const groups = useView((view) => view.groups);
  const pastCards = usePastCards();
  const isPainted = useIsPainted();
  const stats = useMemo(
    () =>
      playerStats(
        [...playedRounds(rounds, profileId), ...pastCards],
        seasonEarnings(Object.values(groups), rounds, profileId),
      ),
    [rounds, pastCards, groups, profileId],
  );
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
