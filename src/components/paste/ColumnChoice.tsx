import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LabelledChips, Tap, Text } from '@/components/common';
import type { Role, Table } from '@/golf/paste';
import { quoted } from '@/golf/words';
import { columnName, ROLE_NAMES, unclearHandicaps, withRole } from '@/presenters/paste/columns';
import { confined, radius, space, useAppTheme } from '@/theme';

const HANDICAPS = [
  { value: 'index', label: 'Handicap indexes' },
  { value: 'strokes', label: 'Strokes for this round' },
] as const;

interface Props {
  table: Table;
  roles: Role[];
  /** The roles that matter here. Any other reads as not used. */
  offered: Role[];
  onChange: (roles: Role[]) => void;
}

/** A sheet's columns, each with what it is read as. */
export function ColumnChoice({ table, roles, offered, onChange }: Props): ReactElement {
  const { colors } = useAppTheme();
  const [open, setOpen] = useState<number>();
  const roleOf = (column: number, from = roles): Role =>
    offered.includes(from[column]) ? from[column] : 'unused';
  // By the first guess, so that no column moves under the finger.
  const lateness = (column: number): number => ['unused', 'hole'].indexOf(table.roles[column]);
  const columns = [...roles.keys()]
    .filter((column) => table.rows.some((cells) => cells[column]))
    .sort((a, b) => lateness(a) - lateness(b) || a - b);
  const asked = open !== undefined && columns.includes(open) ? open : unclearHandicaps(table, roles);

  function tile(column: number): ReactElement {
    const [heading, role] = [table.headings[column], roleOf(column)];
    const example = table.rows.find((cells) => cells[column])![column];
    const ink = role === 'unused' ? 'onSurfaceVariant' : 'onChip';
    const backgroundColor = role === 'unused' ? colors.surface : colors.chip;
    return (
      <Tap
        key={column}
        aria-label={`${columnName(table, column)}: ${ROLE_NAMES[role]}`}
        aria-expanded={column === open}
        onPress={() => setOpen(column === open ? undefined : column)}
        style={[
          styles.tile,
          { backgroundColor, borderColor: column === open ? colors.primary : colors.outlineVariant },
        ]}
      >
        <Text {...confined} variant="caption" color={ink} numberOfLines={1}>
          {heading || `${example}…`}
        </Text>
        <Text {...confined} variant="label" color={ink} numberOfLines={1}>
          {ROLE_NAMES[role]}
        </Text>
      </Tap>
    );
  }

  return (
    <>
      <Text variant="detail">
        {table.headings.some(Boolean)
          ? 'Tap a column to change how it is read.'
          : 'There are no headings. Is each column read rightly? Tap to change.'}
      </Text>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {columns.map(tile)}
      </ScrollView>
      {asked !== undefined && (
        <LabelledChips<Role>
          label={`What is in ${quoted(columnName(table, asked))}?`}
          options={asked === open ? offered.map((value) => ({ value, label: ROLE_NAMES[value] })) : HANDICAPS}
          value={roleOf(asked)}
          onChange={(role) => {
            setOpen(undefined);
            onChange(withRole(roles, asked, role));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  tiles: { gap: space.sm },
  tile: {
    maxWidth: 140,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
});
