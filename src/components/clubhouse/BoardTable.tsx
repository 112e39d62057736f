import { mdiCrown } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Icon, Text } from '@/components/common';
import type { WideTable } from '@/presenters/links/clubhouse';
import { useAppTheme } from '@/theme';
import { type BoardSizes, lettering } from './boardSizes';

/** Widths, in ems. */
const EMS = { rank: 2.4, figure: 3, matchResult: 6.4, letter: 0.56 };

export function BoardTable({ table, sizes }: { table: WideTable; sizes: BoardSizes }): ReactElement {
  const { colors } = useAppTheme();
  const { em, gutter, row, width } = sizes;
  const { headings, lines, isMatch } = table;
  const isResult = (nth: number): boolean => nth === headings.length - 1;
  const widths = headings.map((_, nth) => em * (isMatch && isResult(nth) ? EMS.matchResult : EMS.figure));
  const room = widths.reduce((left, taken) => left - taken, width - em * EMS.rank - 2 * gutter);
  const longest = Math.max(...lines.map(({ names, note }) => names.length + note.length));
  // Long names shrink to fit one line, down to the size at which the row has room for two.
  const nameEm = Math.min(em, Math.max(room / (longest * EMS.letter), row / 2.6));
  const rank = { width: em * EMS.rank };
  const gutters = { paddingHorizontal: gutter };
  return (
    <Box role="main" style={styles.grow}>
      <Box style={[styles.row, gutters, { height: row }]}>
        <Text {...lettering(em, styles.grow)} role="heading" aria-level={2} color="primary">
          {table.title}
        </Text>
        {headings.map((heading, nth) => (
          <Text
            key={heading}
            {...lettering(em * 0.6, [styles.right, { width: widths[nth] }])}
            color="onSurfaceVariant"
          >
            {heading}
          </Text>
        ))}
      </Box>
      <Box role="list">
        {lines.map((line, place) => {
          const isBanded = (isMatch ? Math.floor(place / 2) : place) % 2 === 0;
          const ink = line.winner ? 'onWinner' : 'onSurface';
          const backgroundColor = colors[line.winner ? 'winner' : isBanded ? 'surface' : 'background'];
          return (
            <Box
              key={line.key}
              role="listitem"
              style={[styles.row, gutters, { height: row, backgroundColor }]}
            >
              <Box style={rank}>
                {line.winner ? (
                  <Box role="img" aria-label="Winner">
                    <Icon path={mdiCrown} size={em * 1.2} color={ink} />
                  </Box>
                ) : (
                  <Text {...lettering(em)} color={ink}>
                    {line.rank}
                  </Text>
                )}
              </Box>
              <Text {...lettering(nameEm, styles.grow)} numberOfLines={2} color={ink}>
                {line.note ? `${line.names} (${line.note})` : line.names}
              </Text>
              {line.figures.map((figure, nth) => (
                <Text
                  key={nth}
                  {...lettering(isResult(nth) ? em * 1.1 : em * 0.85, [styles.right, { width: widths[nth] }])}
                  tabular
                  variant={isResult(nth) ? 'strong' : 'body'}
                  color={isResult(nth) && line.underPar && !line.winner ? 'underPar' : ink}
                >
                  {figure}
                </Text>
              ))}
            </Box>
          );
        })}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  right: { textAlign: 'right' },
});
