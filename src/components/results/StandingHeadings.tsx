import type { ReactElement } from 'react';
import { Box, Text } from '@/components/common';
import type { Standings } from '@/presenters/results/standings';
import { confined } from '@/theme';
import { useTableLayout } from './standingColumns';

/** Hidden from screen readers, since each line says its own headings. */
export function StandingHeadings({ headings, isMatch }: Omit<Standings, 'lines'>): ReactElement {
  const { columns, headingType } = useTableLayout();
  const widths = [columns.figure, columns.figure, isMatch ? columns.matchResult : columns.result];
  return (
    <Box aria-hidden style={columns.row}>
      <Text {...confined} variant={headingType} style={columns.players}>
        Player
      </Text>
      {headings.map((heading, nth) => (
        <Text key={heading} {...confined} variant={headingType} style={widths[nth]}>
          {heading}
        </Text>
      ))}
    </Box>
  );
}
