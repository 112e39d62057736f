import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/theme';
import { Card } from './Card';
import { PagedList, type PagedListProps } from './PagedList';

interface Props<Item> extends Omit<PagedListProps<Item>, 'pageSize' | 'children'> {
  keyOf: (item: Item) => string;
  children: (item: Item) => ReactElement;
}

/** One flush card of rows, drawn a page at a time. It scrolls itself. */
export function CardList<Item>({ keyOf, children, ...list }: Props<Item>): ReactElement {
  const { colors } = useAppTheme();
  const ruled = [styles.ruled, { borderColor: colors.divider }];
  return (
    <PagedList {...list} pageSize={11}>
      {(shown) => (
        <Card flush>
          {shown.map((item, place) => (
            <View key={keyOf(item)} style={place > 0 && ruled}>
              {children(item)}
            </View>
          ))}
        </Card>
      )}
    </PagedList>
  );
}

const styles = StyleSheet.create({ ruled: { borderTopWidth: 1 } });
