import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { pageContent, scrolling } from './Page';

export interface PagedListProps<Item> {
  items: readonly Item[];
  pageSize: number;
  /** How many a tall phone shows under the header, where that is less than a page. The first paint has only those. */
  inSight?: number;
  /** Changes when these are other items altogether, which are then painted in the same way. */
  subject?: string;
  /** Draws the items that are shown so far. */
  children: (shown: Item[]) => ReactNode;
  header?: ReactNode;
  /** Comes with the last page. */
  footer?: ReactNode;
  /** Takes the place of the items when there are none. */
  empty?: ReactNode;
}

/**
 * Scrolls itself, and draws another page of items as its end comes near. It measures no row, so unlike a
 * FlatList on the web it keeps its rows and its place while another screen covers it.
 */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { items, pageSize, inSight = pageSize, subject = '', children, header, footer, empty } = props;
  const [count, setCount] = useState(pageSize);
  const holdsBack = Math.min(items.length, pageSize) > inSight;
  const paintedSubject = useDeferredValue(holdsBack && subject, false);
  const drawn = holdsBack && paintedSubject !== subject ? inSight : count;
  const { height } = useWindowDimensions();

  /** `heightLeft` runs from the top of the screen to the end of what is drawn, and is 0 while covered. */
  function drawMore(heightLeft: number): void {
    if (count < items.length && heightLeft > 0 && heightLeft < 2 * height) setCount(count + pageSize);
  }

  return (
    <ScrollView
      {...scrolling}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent: { contentSize, contentOffset } }) =>
        drawMore(contentSize.height - contentOffset.y)
      }
      onContentSizeChange={(_width, contentHeight) => drawMore(contentHeight)}
      contentContainerStyle={pageContent}
    >
      {header}
      {items.length > 0 ? children(items.slice(0, drawn)) : empty}
      {drawn >= items.length && footer}
    </ScrollView>
  );
}
