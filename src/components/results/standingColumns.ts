import { StyleSheet } from 'react-native';
import { useIsNarrow } from '@/components/common';
import { space } from '@/theme';

const columnsOf = (width: Record<'edge' | 'rank' | 'figure' | 'result' | 'matchResult', number>) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: width.edge,
      paddingVertical: space.sm,
    },
    rank: { minWidth: width.rank, paddingRight: space.xs },
    players: { flex: 1, gap: space.xs },
    figure: { width: width.figure, textAlign: 'right' },
    result: { width: width.result, textAlign: 'right' },
    matchResult: { width: width.matchResult, textAlign: 'right' },
  });

const usual = {
  columns: columnsOf({ edge: 14, rank: 36, figure: 48, result: 58, matchResult: 86 }),
  nameType: 'strong',
  headingType: 'detail',
} as const;

const narrow = {
  columns: columnsOf({ edge: 8, rank: 32, figure: 40, result: 44, matchResult: 76 }),
  nameType: 'label',
  headingType: 'caption',
} as const;

export type TableLayout = typeof usual | typeof narrow;

/** What keeps the lines of a leaderboard under its headings. */
export const useTableLayout = (): TableLayout => (useIsNarrow() ? narrow : usual);

/** Beside the figures it would break within a word, or run to many lines, as a team's does. */
export const needsOwnLine = (name: string): boolean => name.length > 28 || /[^\s-]{13}/.test(name);
