import type { ReactElement } from 'react';
import { Card, Text } from '@/components/common';
import { formatIndex } from '@/golf/notation';
import { ROUNDS_FOR_INDEX, type PlayerStats } from '@/golf/stats';
import { counted } from '@/golf/words';

export function IndexCard({ stats: { estimatedIndex, indexRounds } }: { stats: PlayerStats }): ReactElement {
  return (
    <Card feature aria-label="Estimated index">
      <Text variant="label" color="onFeatureVariant">
        Estimated index
      </Text>
      {estimatedIndex === null ? (
        <>
          <Text variant="headline" color="onFeature">
            {counted(ROUNDS_FOR_INDEX - indexRounds, 'more round')} to go
          </Text>
          <Text variant="detail" color="onFeatureVariant">
            The index needs {ROUNDS_FOR_INDEX} completed 18-hole rounds with every hole scored.
          </Text>
        </>
      ) : (
        <>
          <Text variant="display" color="onFeature" tabular>
            {formatIndex(estimatedIndex)}
          </Text>
          <Text variant="detail" color="onFeatureVariant">
            From the best of your recent 18-hole scores. It is not an official handicap.
          </Text>
        </>
      )}
    </Card>
  );
}
