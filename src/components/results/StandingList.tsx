import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Card, PagedList, Text } from '@/components/common';
import { FILLED_NOTE, hasFilledHoles, holds, standingsOf } from '@/presenters/results/standings';
import type { Table } from '@/presenters/results/tables';
import { leaderboardOf, type RoundData } from '@/presenters/roundData';
import { PlayerSheet } from './PlayerSheet';
import { RoundExtras } from './RoundExtras';
import { StandingHeadings } from './StandingHeadings';
import { StandingRow } from './StandingRow';

interface Props {
  data: RoundData;
  table: Table;
  above: ReactNode;
  below?: ReactNode;
  /** How many lines fit under `above` on a tall phone. */
  linesInView: number;
}

/** The body of a page that ranks the field. A line opens that player's card. */
export function StandingList({
  data,
  table: { game, order },
  above,
  below,
  linesInView,
}: Props): ReactElement {
  const [opened, setOpened] = useState<string[]>();
  const board = leaderboardOf(data, game);
  const { lines, ...table } = useMemo(() => standingsOf(data.round, board, order), [data, board, order]);
  const viewerKey = data.me?.playerKey;
  const shared = { ...table, viewerKey, onOpen: setOpened };
  const ownFarDown = lines.slice(linesInView).find((line) => holds(line, viewerKey));
  return (
    <>
      <PagedList
        items={lines}
        pageSize={linesInView}
        header={
          <>
            {above}
            {ownFarDown && (
              <Card flush>
                <StandingRow {...shared} line={ownFarDown} />
              </Card>
            )}
          </>
        }
        footer={
          <>
            {hasFilledHoles(lines) && <Text variant="detail">{FILLED_NOTE}</Text>}
            <RoundExtras data={data} />
            {below}
          </>
        }
      >
        {(shown) => (
          <Card flush>
            <StandingHeadings {...table} />
            {shown.map((line) => (
              <StandingRow key={line.key} {...shared} line={line} />
            ))}
          </Card>
        )}
      </PagedList>
      {opened && (
        <PlayerSheet data={data} board={board} playerKeys={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
