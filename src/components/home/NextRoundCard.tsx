import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Tap, Text } from '@/components/common';
import { OwnAnswer } from '@/components/league/AnswerRow';
import { WeatherLine } from '@/components/round/WeatherLine';
import { mayConfirmOwn, ownRef } from '@/contract/players';
import type { Round } from '@/contract/records';
import { hasHandicap } from '@/golf/handicap';
import { useAppNavigation } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { useConfirmHandicaps } from '@/hooks/useConfirmHandicaps';
import { ownTeeTime } from '@/presenters/agenda/agenda';
import { teeTimeText } from '@/presenters/agenda/times';
import { setupText } from '@/presenters/agenda/wording';
import { ownConfirmationText } from '@/presenters/setup/handicaps';
import { space } from '@/theme';

export function NextRoundCard({ round }: { round: Round }): ReactElement {
  const navigation = useAppNavigation();
  const confirmHandicaps = useConfirmHandicaps({ round });
  const profileId = useView(({ profile }) => profile.id);
  const me = ownRef(round, profileId);
  const toConfirm = !!me && mayConfirmOwn(me) && !me.out;
  const open = (): void => navigation.navigate('Round', { id: round.id });

  return (
    <>
      <Card feature aria-label="Next round" style={styles.card}>
        <Tap onPress={open} style={styles.summary}>
          <Text variant="label" color="onFeatureVariant" style={styles.when}>
            Next round · {teeTimeText(ownTeeTime(round, profileId))}
          </Text>
          <Text variant="headline" color="onFeature" numberOfLines={2}>
            {round.name}
          </Text>
          <Text color="onFeature">{setupText(round)}</Text>
        </Tap>
        <WeatherLine round={round} color="onFeature" />
        {me?.awaitsAdmin && (
          <Text variant="detail" color="onFeatureVariant">
            Your new index is waiting for an admin.
          </Text>
        )}
        {toConfirm && !hasHandicap(me) && (
          <Text variant="detail" color="onFeatureVariant">
            With no index you play off 0. To give one, open the round.
          </Text>
        )}
        {toConfirm ? (
          <Button variant="onFeature" label={ownConfirmationText(me)} onPress={() => confirmHandicaps(me)} />
        ) : (
          <Button variant="onFeature" label="Open round" onPress={open} />
        )}
      </Card>
      <OwnAnswer round={round} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: space.lg },
  summary: { gap: 2 },
  when: { fontSize: 13, textTransform: 'uppercase' },
});
