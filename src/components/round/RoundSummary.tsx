import { mdiCalendarClock, mdiGolf, mdiTrophyOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row } from '@/components/common';
import { WeatherLine } from '@/components/round/WeatherLine';
import { teeTimeText } from '@/components/round/wording';
import { gameWording } from '@/components/setup/wording';
import { playersOf } from '@/contract/players';
import type { Round } from '@/contract/records';
import { coursePar } from '@/golf/card';
import { counted } from '@/golf/words';
import { useAppNavigation } from '@/hooks/routes';
import { teeFigures } from '@/presenters/course/listing';

/** When, where and what is played. */
export function RoundSummary({ round }: { round: Round }): ReactElement {
  const navigation = useAppNavigation();
  const { card } = round;
  const players = counted(playersOf(round).length, 'player');
  return (
    <Card flush>
      <Row
        icon={mdiCalendarClock}
        title={teeTimeText(round.teeTime)}
        subtitle={round.foursomes.length > 1 ? `${players} in ${round.foursomes.length} foursomes` : players}
      />
      {round.state === 'upcoming' && (
        <View style={styles.weather}>
          <WeatherLine round={round} />
        </View>
      )}
      <Row
        icon={mdiGolf}
        title={`${round.courseName} · ${round.teeName}`}
        subtitle={`Par ${coursePar(card)} · ${teeFigures(card)}`}
        onPress={() => navigation.navigate('Course', { id: round.courseId })}
      />
      <Row icon={mdiTrophyOutline} {...gameWording(round)} />
    </Card>
  );
}

const styles = StyleSheet.create({ weather: { paddingHorizontal: 14 } });
