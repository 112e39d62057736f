import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/theme';
import { Box } from './Box';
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
            <Box key={keyOf(item)} style={place > 0 && ruled}>
              {children(item)}
            </Box>
          ))}
        </Card>
      )}
    </PagedList>
  );
}

const styles = StyleSheet.create({ ruled: { borderTopWidth: 1 } });
