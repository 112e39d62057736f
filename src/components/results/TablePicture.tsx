import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Text } from '@/components/common';
import { counted } from '@/golf/words';
import { FILLED_NOTE, hasFilledHoles, shortened, type Standings } from '@/presenters/results/standings';
import { radius, space, useAppTheme } from '@/theme';
import { StandingHeadings } from './StandingHeadings';
import { StandingRow } from './StandingRow';

interface Props {
  title: string;
  subtitle: string;
  standings: Standings;
  /** Their line is shown however far down it is. */
  viewerKey?: string;
  /** Stands above the table. */
  children: ReactNode;
}

/** Chat apps shrink a taller picture until it cannot be read. */
const MOST_PLAYERS = 16;

/** What is shared as an image. */
export function TablePicture({ title, subtitle, standings, viewerKey, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { lines, ...table } = standings;
  const shown = shortened(standings, MOST_PLAYERS, viewerKey);
  const more = lines.filter((line) => !shown.includes(line)).flatMap(({ playerKeys }) => playerKeys).length;
  return (
    <Box style={[pictureStyles.picture, { backgroundColor: colors.surround }]}>
      <Box>
        <Text variant="headline">{title}</Text>
        <Text variant="detail">{subtitle}</Text>
      </Box>
      {children}
      <Box style={[pictureStyles.table, { backgroundColor: colors.surface }]}>
        <StandingHeadings {...table} />
        {shown.map((line) => (
          <StandingRow key={line.key} {...table} line={line} />
        ))}
      </Box>
      {more > 0 && <Text variant="detail">And {counted(more, 'more player')}.</Text>}
      {hasFilledHoles(shown) && <Text variant="detail">{FILLED_NOTE}</Text>}
    </Box>
  );
}

/** The table is no `Card`, whose shadow the browser's picture would draw as a smudge. */
export const pictureStyles = StyleSheet.create({
  picture: { gap: 10, padding: space.lg },
  table: { borderRadius: radius.card, overflow: 'hidden' },
});
