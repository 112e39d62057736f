import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { radius, useAppTheme } from '@/theme';
import { pageContent, scrolling } from './Page';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  children: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
}

/** Looks like one flush card of rows, but draws only those near the screen. It scrolls itself. */
export function CardList<Item>({ items, keyOf, children, header, footer, empty }: Props<Item>): ReactElement {
  const { colors } = useAppTheme();
  const ground = { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <FlatList
      {...scrolling}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View
          style={[
            ground,
            index === 0 ? styles.first : styles.later,
            index === items.length - 1 && styles.last,
          ]}
        >
          {children(item)}
        </View>
      )}
      initialNumToRender={14}
      windowSize={5}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={footer && <View style={styles.footer}>{footer}</View>}
      ListEmptyComponent={empty}
      contentContainerStyle={[pageContent, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: pageContent.gap, marginBottom: pageContent.gap },
  footer: { marginTop: pageContent.gap },
  first: { overflow: 'hidden', borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  later: { borderTopWidth: 1 },
  last: { overflow: 'hidden', borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
