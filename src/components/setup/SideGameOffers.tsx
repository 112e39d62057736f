import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Button, Card, Notice, Row } from '@/components/common';
import { LIMITS } from '@/contract/limits';
import type { Round } from '@/contract/records';
import { formats } from '@/golf/formats';
import { type GameTerms, sideGameOffers } from '@/presenters/setup/games';
import type { Plan } from '@/presenters/setup/plan';
import { space } from '@/theme';

interface Props {
  plan: Plan;
  recent: Round[];
  onAdd: (game: GameTerms) => void;
}

export function SideGameOffers({ plan, recent, onAdd }: Props): ReactElement {
  if (plan.draft.sideGames.length >= LIMITS.sideGames)
    return (
      <Notice message={`A round has at most ${LIMITS.sideGames} side games. Remove one to add another.`} />
    );
  const offers = sideGameOffers(plan, recent);
  if (offers.length === 0)
    return <Notice message="No other game fits these foursomes. Add the players first." />;

  const adding = (label: string, game?: GameTerms) =>
    game && (
      <Button
        variant="outlined"
        label={label}
        aria-label={`${label} ${formats[game.format].name}`}
        onPress={() => onAdd(game)}
      />
    );
  return (
    <Card flush>
      {offers.map(({ format, net, gross }) => (
        <Row
          key={format}
          title={formats[format].name}
          subtitle={formats[format].summary}
          control={
            <Box style={styles.buttons}>
              {adding('Net', net)}
              {adding('Gross', gross)}
            </Box>
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: space.xs } });
