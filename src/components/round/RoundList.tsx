import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Heading, pageContent, scrolling } from '@/components/common';
import type { Round } from '@/contract/records';
import { RoundTile } from './RoundTile';

interface Props {
  /** One with no rounds is left out. */
  sections: { title: string; rounds: Round[] }[];
  header?: ReactElement;
  empty?: ReactElement;
}

type Line = { key: string; isHeading: boolean };

const drawLine = ({ item: { key, isHeading } }: { item: Line }): ReactElement =>
  isHeading ? <Heading title={key} /> : <RoundTile roundId={key} />;

/** Draws only the rounds that are near the screen, however many there are. */
export function RoundList({ sections, header, empty }: Props): ReactElement {
  const lines = useMemo(
    () =>
      sections
        .filter(({ rounds }) => rounds.length > 0)
        .flatMap(({ title, rounds }): Line[] => [
          { key: title, isHeading: true },
          ...rounds.map(({ id }) => ({ key: id, isHeading: false })),
        ]),
    [sections],
  );
  return (
    <FlatList
      {...scrolling}
      data={lines}
      renderItem={drawLine}
      initialNumToRender={7}
      windowSize={5}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      contentContainerStyle={pageContent}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: pageContent.gap } });
