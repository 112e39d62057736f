import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Card, Notice, Sheet, Text } from '@/components/common';
import type { Season } from '@/contract/season';
import {
  ALLOWANCES_TRIED,
  type Band,
  CARDS_TO_TELL,
  fairnessOf,
  ROUNDS_TO_TELL,
} from '@/golf/league/fairness';
import { formatHandicap, formatPoints } from '@/golf/notation';
import { counted } from '@/golf/words';
import { confined, space } from '@/theme';

function BandRow({ band: { name, from, to, cards, fortunes } }: { band: Band }): ReactElement {
  const range = [...new Set([from, to])].map(formatHandicap).join(' to ');
  return (
    <Box role="row" style={styles.row}>
      <Box role="rowheader" style={styles.band}>
        <Text {...confined} variant="strong">
          {name}
        </Text>
        <Text {...confined} variant="caption">{`Off ${range}\n${counted(cards, 'card')}`}</Text>
      </Box>
      {fortunes.map(({ beaten, won }, nth) => (
        <Box key={nth} role="cell" style={styles.cell}>
          <Text {...confined} variant="strong" tabular centred>{`${Math.round(beaten * 100)}%`}</Text>
          <Text {...confined} variant="caption" centred>{`won ${formatPoints(won)}`}</Text>
        </Box>
      ))}
    </Box>
  );
}

export function FairnessSheet({ season, onClose }: { season: Season; onClose: () => void }): ReactElement {
  const { rounds, bands, evenest } = useMemo(() => fairnessOf(season.rounds), [season]);
  return (
    <Sheet
      title="Is it fair?"
      subtitle={`From ${counted(rounds, 'round')} of ${season.year}. It changes no result.`}
      onClose={onClose}
    >
      {evenest ? (
        <Notice message={`Low and high handicaps would have fared most alike at ${evenest}%.`} />
      ) : (
        <Notice
          tone="warning"
          title="Too few rounds to tell"
          message={`It takes ${ROUNDS_TO_TELL} rounds between players with different handicaps, and ${CARDS_TO_TELL} whole cards at each level.`}
        />
      )}
      {bands.length > 0 && (
        <Card>
          <Box role="table" aria-label="Share of the field beaten">
            <Box role="row" style={styles.row}>
              <Text {...confined} role="columnheader" variant="detail" style={styles.band}>
                Allowance
              </Text>
              {ALLOWANCES_TRIED.map((allowance) => (
                <Text
                  key={allowance}
                  {...confined}
                  role="columnheader"
                  variant="detail"
                  centred
                  style={styles.cell}
                >{`At ${allowance}%`}</Text>
              ))}
            </Box>
            {bands.map((band) => (
              <BandRow key={band.name} band={band} />
            ))}
          </Box>
        </Card>
      )}
      <Text variant="detail">
        Each round’s whole cards are ranked again by net. A figure is the share of the field that those
        players would have beaten, so 50% all round is fair. Handicaps are for 18 holes, and anyone who had
        none is left out.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  band: { flex: 1.3 },
  cell: { flex: 1 },
});
