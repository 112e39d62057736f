import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/theme';
import { Card } from './Card';
import { PagedList } from './PagedList';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  children: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
}

/** One flush card of rows, drawn a page at a time. It scrolls itself. */
export function CardList<Item>({ items, keyOf, children, header, footer, empty }: Props<Item>): ReactElement {
  const { colors } = useAppTheme();
  const ruled = [styles.ruled, { borderColor: colors.divider }];
  return (
    <PagedList items={items} pageSize={14}>
      {(shown) => (
        <>
          {header}
          {shown.length === 0 ? (
            empty
          ) : (
            <Card flush>
              {shown.map((item, place) => (
                <View key={keyOf(item)} style={place > 0 && ruled}>
                  {children(item)}
                </View>
              ))}
            </Card>
          )}
          {footer}
        </>
      )}
    </PagedList>
  );
}

const styles = StyleSheet.create({ ruled: { borderTopWidth: 1 } });
