import { mdiCrown } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Icon, Tap, Text } from '@/components/common';
import { counted, dotted } from '@/golf/words';
import { BLANK, holds, type Line, type LinePlayer } from '@/presenters/results/standings';
import { confined, radius, useAppTheme } from '@/theme';
import { needsOwnLine, type TableLayout, useTableLayout } from './standingColumns';

interface Props {
  line: Line;
  headings: string[];
  isMatch: boolean;
  /** Marks this player's line, and calls them "You". */
  viewerKey?: string;
  /** Without it the line is plain and closer set, as in a picture. */
  onOpen?: (playerKeys: string[]) => void;
}

const nameOf = (player: LinePlayer, viewerKey?: string): string =>
  player.playerKey === viewerKey ? 'You' : player.name;

/** Such as "T2, You, handicap 12, Thru 14, Gross 64, Net −1". */
function spoken({ line, headings, viewerKey }: Props): string {
  if (line.players.every(({ figures }) => figures[0] === BLANK)) {
    return `${line.players.map((player) => nameOf(player, viewerKey)).join(', ')}, ${line.note ?? 'no score yet'}`;
  }
  const players = line.players.flatMap((player) => [
    nameOf(player, viewerKey),
    player.handicap && `handicap ${player.handicap}`,
    ...player.figures.map((figure, nth) => `${headings[nth]} ${figure}`),
    player.filled > 0 && `${counted(player.filled, 'hole')} at net double bogey`,
  ]);
  const parts = [
    line.rank,
    ...players,
    `${headings[2]} ${line.result}`,
    line.aside,
    line.note,
    line.winner && 'winner',
  ];
  return parts.filter(Boolean).join(', ');
}

type CellProps = Props & TableLayout;

function PlayerCells(props: CellProps & { player: LinePlayer }): ReactElement {
  const { player, line, viewerKey, columns, nameType } = props;
  const { colors } = useAppTheme();
  const shownName = nameOf(player, viewerKey);
  const room = needsOwnLine(shownName) && (line.players.length === 1 ? styles.restOfLine : styles.wholeLine);
  const name = (
    <Text {...confined} variant={nameType} style={line.winner ? styles.crowned : room || styles.name}>
      {shownName}
      {player.filled > 0 && '*'}{' '}
      <Text {...confined} variant="detail">
        {player.handicap}
      </Text>
    </Text>
  );
  return (
    <>
      {line.winner ? (
        <Box style={[styles.winner, room || styles.name]}>
          {name}
          <Box style={[styles.crown, { backgroundColor: colors.winner }]}>
            <Icon path={mdiCrown} size={14} color="onWinner" />
          </Box>
        </Box>
      ) : (
        name
      )}
      {player.figures.map((figure, nth) => (
        <Text key={nth} {...confined} style={columns.figure}>
          {figure}
        </Text>
      ))}
    </>
  );
}

/** A lone player's cells sit straight in the line: every box saved is saved a dozen times as the screen opens. */
function Cells(props: CellProps): ReactElement {
  const { line, isMatch, columns } = props;
  return (
    <>
      {!isMatch && (
        <Text {...confined} variant="strong" style={columns.rank}>
          {line.rank}
        </Text>
      )}
      {line.players.length === 1 ? (
        <PlayerCells {...props} player={line.players[0]} />
      ) : (
        <Box style={columns.players}>
          {line.players.map((player) => (
            <Box key={player.playerKey} style={styles.player}>
              <PlayerCells {...props} player={player} />
            </Box>
          ))}
        </Box>
      )}
      <Text
        {...confined}
        variant="strong"
        color={line.underPar ? 'underPar' : 'onSurface'}
        style={isMatch ? columns.matchResult : columns.result}
      >
        {line.result}
      </Text>
      {(line.aside ?? line.note) && (
        <Text {...confined} variant="caption" style={styles.under}>
          {dotted([line.note, line.aside])}
        </Text>
      )}
    </>
  );
}

function Standing(props: Props): ReactElement {
  const { line, viewerKey, onOpen } = props;
  const { colors } = useAppTheme();
  const layout = useTableLayout();
  const look = [
    layout.columns.row,
    styles.ruled,
    {
      backgroundColor: holds(line, viewerKey) ? colors.highlight : colors.surface,
      borderColor: colors.divider,
    },
  ];
  return (
    <>
      {line.opens && (
        <Text
          variant="label"
          style={[layout.columns.row, styles.match, { backgroundColor: colors.surfaceVariant }]}
        >
          {line.opens}
        </Text>
      )}
      {onOpen ? (
        <Tap
          aria-label={spoken(props)}
          onPress={() => onOpen(line.playerKeys)}
          style={[look, styles.tappable]}
        >
          <Cells {...props} {...layout} />
        </Tap>
      ) : (
        <Box style={look}>
          <Cells {...props} {...layout} />
        </Box>
      )}
    </>
  );
}

/** Every score rebuilds all of the lines, so they are compared by what they say. */
export const StandingRow = memo(
  Standing,
  (before, after) => before.onOpen === after.onOpen && JSON.stringify(before) === JSON.stringify(after),
);

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1, flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  under: { width: '100%', textAlign: 'right' },
  tappable: { minHeight: 47, outlineOffset: -2 },
  match: { paddingVertical: 6 },
  player: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  winner: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flex: 1 },
  // Leaves room for the rank, and none for a figure.
  restOfLine: { flexGrow: 1, width: '83%' },
  wholeLine: { width: '100%' },
  crowned: { flexShrink: 1 },
  crown: { padding: 3, borderRadius: radius.chip },
});
