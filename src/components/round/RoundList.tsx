import { useMemo, type ReactElement } from 'react';
import { Heading, PagedList } from '@/components/common';
import type { Round } from '@/contract/records';
import { RoundTile } from './RoundTile';

interface Props {
  /** One with no rounds is left out. */
  sections: { title: string; rounds: Round[] }[];
  header?: ReactElement;
  /** How many headings and rounds show beneath a tall header. */
  inSight?: number;
  empty?: ReactElement;
}

type Line = { key: string; isHeading: boolean };

const drawLine = ({ key, isHeading }: Line): ReactElement =>
  isHeading ? <Heading key={key} title={key} /> : <RoundTile key={key} roundId={key} />;

/** Opens as fast with 500 rounds as with five. */
export function RoundList({ sections, header, inSight, empty }: Props): ReactElement {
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
    <PagedList items={lines} pageSize={header ? 4 : 7} inSight={inSight} header={header} empty={empty}>
      {(shown) => shown.map(drawLine)}
    </PagedList>
  );
}
