import type { ReactElement, ReactNode } from 'react';
import { Button, CardList, Cluster, LabelledChips, Notice, Text } from '@/components/common';
import { isNaming, type Role } from '@/golf/paste';
import { quoted, someOf } from '@/golf/words';
import type { PastedList } from '@/hooks/usePastedList';
import { ColumnChoice } from './ColumnChoice';
import { PasteSource, type SourceWording } from './PasteSource';
import { PreviewLine } from './PreviewLine';

const SKIPPED_SHOWN = 20;
const TEES_ASKED = 6;
const COMMAS = [
  { value: 'one', label: 'One, surname first' },
  { value: 'two', label: 'Two players' },
];

interface Props {
  list: PastedList;
  source: SourceWording;
  /** What a sheet's columns may be read as. */
  roles: Role[];
  /** It is a score sheet, not a list of who will play. */
  isPast?: boolean;
  /** Shown above the names. */
  children?: ReactNode;
}

/** The pasted text, how it was read, and a line for each name. It scrolls itself. */
export function PastePreview({ list, source, roles, isPast, children }: Props): ReactElement {
  const { table, surnamesFirst, skipped, rows } = list;
  const unticked = rows.filter(({ ticked, isOpen }) => !ticked && !isOpen).map(({ key }) => key);
  const open = rows.filter(({ isOpen }) => isOpen).map(({ key }) => key);
  const tees = list.tees.map(({ id, name }) => ({ value: id, label: name }));
  const header = (
    <>
      <PasteSource {...source} list={list} />
      {table && (
        <ColumnChoice
          table={table}
          roles={list.roles}
          offered={roles}
          onChange={(next) => list.readAs({ roles: next })}
        />
      )}
      {surnamesFirst !== undefined && (
        <LabelledChips
          label="Is a line such as “Smith, John” one player or two?"
          options={COMMAS}
          value={surnamesFirst ? 'one' : 'two'}
          onChange={(count) => list.readAs({ surnamesFirst: count === 'one' })}
        />
      )}
      {children}
      {open.length > 1 && (
        <Notice
          tone="warning"
          message={`${open.length} names are like those of the group’s players. Say who is who below.`}
          actions={[{ label: 'They are all new', onPress: () => list.answer(open, { who: null }) }]}
        />
      )}
      {tees.length > 0 &&
        list.unlistedTees
          .slice(0, TEES_ASKED)
          .map(({ written, teeId }) => (
            <LabelledChips
              key={written}
              label={`The course has no ${quoted(written)} tees. Which are they?`}
              options={tees}
              value={teeId}
              onChange={(id) => list.chooseTees(written, id)}
            />
          ))}
    </>
  );
  const footer = (
    <>
      {unticked.length > 2 && (
        <Cluster>
          <Button
            variant="outlined"
            label={`Tick the other ${unticked.length}`}
            onPress={() => list.answer(unticked, { ticked: true })}
          />
        </Cluster>
      )}
      {skipped.length > 0 && (
        <Text variant="detail">Not read as players: {someOf(skipped.map(quoted), SKIPPED_SHOWN)}.</Text>
      )}
    </>
  );
  const lacksNames = !list.roles.some(isNaming);
  const advice =
    table?.rows.length && lacksNames
      ? 'Tap the column that holds the names.'
      : isPast
        ? 'Give each player a row, with a column for each hole.'
        : 'Give each player a line, starting with their name.';
  const empty = list.text.trim() !== '' && !list.problem && (
    <Notice message={`No ${isPast ? 'cards' : 'players'} were found. ${advice}`} />
  );
  return (
    <CardList items={rows} inSight={table ? 4 : 6} keyOf={({ key }) => key} {...{ header, footer, empty }}>
      {(row) => <PreviewLine row={row} isPast={isPast} onAnswer={list.answer} />}
    </CardList>
  );
}
