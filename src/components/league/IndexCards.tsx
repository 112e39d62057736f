import { useMemo, type ReactElement } from 'react';
import { Card, Heading, Row, Text } from '@/components/common';
import { groupCards } from '@/contract/groupHandicaps';
import type { Group } from '@/contract/records';
import { holesOf } from '@/golf/contest';
import { countingCards, indexOfCards } from '@/golf/league/groupIndex';
import { formatIndex } from '@/golf/notation';
import { counted } from '@/golf/words';
import { useAppNavigation } from '@/hooks/routes';
import { useLocal } from '@/hooks/session';
import { useRoundList } from '@/hooks/useLeague';
import { dayText } from '@/presenters/agenda/times';

/** The cards behind one person's group index, as they stand today. */
export function IndexCards({ group, playerKey }: { group: Group; playerKey: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const rounds = useRoundList();
  const trimmed = useLocal((state) => state.trimmed);
  const cards = useMemo(() => groupCards(group, rounds).get(playerKey), [group, rounds, playerKey]);
  const rules = group.handicaps;
  if (!rules || !cards || trimmed) return null;

  const [recent, counting, index] = [
    cards.slice(0, rules.of),
    countingCards(cards, rules),
    indexOfCards(cards, rules),
  ];
  const fixedIndex = group.players.find((player) => player.playerKey === playerKey)?.fixedIndex;
  return (
    <>
      <Heading title="The group’s index" />
      <Text>
        {index === undefined
          ? `The listed index stands for ${counted(rules.minRounds - cards.length, 'more whole card')}.`
          : `${formatIndex(index)}, from the best ${counting.length} of the last ${counted(recent.length, 'card')}.`}
        {fixedIndex !== undefined && ` An admin has overridden it with ${formatIndex(fixedIndex)}.`}
      </Text>
      {recent.length > 0 && (
        <Card flush aria-label="Cards">
          {recent.map((card) => {
            const { round, gross, cappedGross, differential } = card;
            const counts = counting.includes(card);
            const capped = cappedGross < gross ? `, capped at ${cappedGross}` : '';
            return (
              <Row
                key={round.id}
                title={round.name}
                subtitle={`${dayText(round.teeTime)} · ${gross} for ${holesOf(round).length}${capped}${counts ? ' · Counts' : ''}`}
                onPress={() => navigation.navigate('Recap', { id: round.id })}
                trailing={
                  <Text tabular variant={counts ? 'title' : 'detail'}>
                    {formatIndex(differential)}
                  </Text>
                }
              />
            );
          })}
        </Card>
      )}
      <Text variant="detail">
        Each figure is 113 ÷ slope × (gross − rating), doubled for nine holes. A hole is capped at net double
        bogey, or at par + 5 for someone who had no handicap.
      </Text>
    </>
  );
}
