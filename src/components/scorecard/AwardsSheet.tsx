import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Sheet, Text } from '@/components/common';
import { cellKey } from '@/contract/cells';
import { listNames } from '@/contract/players';
import { formatToPar } from '@/golf/notation';
import { dotted } from '@/golf/words';
import type { Scoring } from '@/hooks/useScoring';
import { type AwardOnHole, awardsOn, awardTap } from '@/presenters/scorecard/awards';
import { space } from '@/theme';
import { BlockNotice } from './BlockNotice';
import { STEPPER_SIZE } from './holeLayout';
import { NameKey } from './NameKey';

function AwardKeys({ scoring, offer }: { scoring: Scoring; offer: AwardOnHole }): ReactElement {
  const { card, scores, states, acts } = scoring;
  const { award, hole, holders } = offer;
  const worth =
    award.points !== 0 && `${formatToPar(award.points)} ${Math.abs(award.points) === 1 ? 'point' : 'points'}`;
  const holding = holders.length > 0 ? `${listNames(holders)} has it` : 'One winner in the whole field';
  return (
    <Box role="group" aria-label={award.name}>
      <Text variant="strong">{award.name}</Text>
      <Text variant="detail" numberOfLines={1}>
        {dotted([worth, award.holders === 'one' ? holding : 'Any number of players'])}
      </Text>
      <Box style={styles.keys}>
        {card.foursome.playerRefs.map((player) => (
          <NameKey
            key={player.playerKey}
            role="checkbox"
            name={player.name}
            aria-label={`${award.name}: ${player.name}`}
            checked={holders.includes(player)}
            unsaved={
              states.get(cellKey({ awardId: award.id, holderKey: player.playerKey, hole })) === 'unsaved'
            }
            disabled={card.access === 'watch'}
            onPress={() => acts.record(...awardTap(offer, card.foursome, scores, player))}
          />
        ))}
      </Box>
    </Box>
  );
}

interface Props {
  scoring: Scoring;
  hole: number;
  onClose: () => void;
}

export function AwardsSheet({ scoring, hole, onClose }: Props): ReactElement {
  return (
    <Sheet
      title={`Awards on hole ${hole}`}
      pinned={scoring.blocked && <BlockNotice scoring={scoring} />}
      action={{ label: 'Done', onPress: onClose }}
      onClose={onClose}
    >
      {awardsOn(scoring.data.round, scoring.scores, hole).map((offer) => (
        <AwardKeys key={offer.award.id} scoring={scoring} offer={offer} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', gap: space.xs, height: STEPPER_SIZE, marginTop: space.xs },
});
