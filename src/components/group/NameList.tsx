import { useState, type ReactElement } from 'react';
import { Button, Card, Row, SearchField } from '@/components/common';
import { matchesSearch } from '@/golf/names';

const SEARCH_FROM = 8;
const PAGE = 30;

interface Props<Item> {
  items: Item[];
  nameOf: (item: Item) => string;
  children: (item: Item) => ReactElement;
}

/** People to choose one from, with a search once there are many. */
export function NameList<Item>({ items, nameOf, children }: Props<Item>): ReactElement {
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState(PAGE);
  const found = items.filter((item) => matchesSearch(query, nameOf(item)));
  return (
    <>
      {items.length > SEARCH_FROM && (
        <SearchField label="Search names" value={query} onChangeText={setQuery} />
      )}
      <Card flush>
        {found.slice(0, shown).map(children)}
        {found.length === 0 && <Row title="Nobody by that name" />}
        {found.length > shown && (
          <Button variant="text" label="Show more names" onPress={() => setShown(shown + PAGE)} />
        )}
      </Card>
    </>
  );
}
