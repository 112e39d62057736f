import { mdiCalendarClock, mdiGolf, mdiShareVariant } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Card, Row, toast } from '@/components/common';
import { WeatherLine } from '@/components/round/WeatherLine';
import { RowButton } from '@/components/setup/RowButton';
import { playersOf } from '@/contract/players';
import { playedCardOf } from '@/golf/contest';
import { isShotgun } from '@/golf/draw';
import { counted } from '@/golf/words';
import { useAppNavigation } from '@/hooks/routes';
import { teeTimeText } from '@/presenters/agenda/times';
import { cardFigures } from '@/presenters/course/listing';
import type { RoundData } from '@/presenters/roundData';
import { teeSheetText, venueText } from '@/presenters/setup/teeSheet';
import { shareText } from '@/services/device/share';
import { RoundGames } from './RoundGames';

/** When, where and what is played. */
export function RoundSummary({ data }: { data: RoundData }): ReactElement {
  const navigation = useAppNavigation();
  const { round } = data;
  const players = counted(playersOf(round).length, 'player');
  const field = round.foursomes.length > 1 ? `${players} in ${round.foursomes.length} foursomes` : players;
  const share = () =>
    shareText(teeSheetText(round)).then(
      (how) => how === 'copied' && toast('Tee sheet copied'),
      (error: Error) => toast(error.message),
    );
  return (
    <Card flush>
      <Row
        icon={mdiCalendarClock}
        title={teeTimeText(round.teeTime)}
        subtitle={isShotgun(round) ? `Shotgun start · ${field}` : field}
        control={
          round.groupId &&
          !round.result && (
            <RowButton
              icon={mdiShareVariant}
              label="Tee sheet"
              aria-label="Share tee sheet"
              onPress={() => void share()}
            />
          )
        }
      />
      {round.state === 'upcoming' && (
        <Box style={styles.weather}>
          <WeatherLine round={round} />
        </Box>
      )}
      <Row
        icon={mdiGolf}
        title={venueText(round)}
        subtitle={cardFigures(playedCardOf(round, {}))}
        onPress={() => navigation.navigate('Course', { id: round.courseId })}
      />
      <RoundGames data={data} />
    </Card>
  );
}

const styles = StyleSheet.create({ weather: { paddingHorizontal: 14 } });
