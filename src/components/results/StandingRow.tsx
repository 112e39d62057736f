import { mdiCrown } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Text } from '@/components/common';
import { counted } from '@/golf/words';
import { BLANK, holds, type Line, type LinePlayer } from '@/services/results/standings';
import { radius, space, useAppTheme } from '@/theme';

interface Props {
  line: Line;
  headings: string[];
  isMatch: boolean;
  /** Marks this player's line, and calls them "You". */
  viewerKey?: string;
  isLast?: boolean;
  /** Without it the line is plain and closer set, as in a picture. */
  onOpen?: (playerKeys: string[]) => void;
}

const nameOf = (player: LinePlayer, viewerKey?: string): string =>
  player.playerKey === viewerKey ? 'You' : player.name;

/** Such as "T2, You, handicap 12, Thru 14, Gross 64, Net −1". */
function spoken({ line, headings, viewerKey }: Props): string {
  if (line.players.every(({ figures }) => figures[0] === BLANK)) {
    return `${line.players.map((player) => nameOf(player, viewerKey)).join(', ')}, no score yet`;
  }
  const players = line.players.flatMap((player) => [
    nameOf(player, viewerKey),
    `handicap ${player.handicap}`,
    ...player.figures.map((figure, nth) => `${headings[nth]} ${figure}`),
    player.filled > 0 && `${counted(player.filled, 'hole')} at net double bogey`,
  ]);
  const parts = [line.rank, ...players, `${headings[2]} ${line.result}`, line.aside, line.winner && 'winner'];
  return parts.filter(Boolean).join(', ');
}

function Cells({ line, isMatch, viewerKey }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      {!isMatch && (
        <Text variant="strong" style={styles.rank}>
          {line.rank}
        </Text>
      )}
      <View style={styles.players}>
        {line.players.map((player) => (
          <View key={player.playerKey} style={styles.player}>
            <View style={styles.who}>
              <Text variant="strong" style={styles.name}>
                {nameOf(player, viewerKey)}
                {player.filled > 0 && '*'} <Text variant="detail">{player.handicap}</Text>
              </Text>
              {line.winner && (
                <View style={[styles.crown, { backgroundColor: colors.winner }]}>
                  <Icon path={mdiCrown} size={14} color="onWinner" />
                </View>
              )}
            </View>
            {player.figures.map((figure, nth) => (
              <Text key={nth} maxFontSizeMultiplier={1.3} style={styles.figure}>
                {figure}
              </Text>
            ))}
          </View>
        ))}
      </View>
      <View style={isMatch ? styles.matchResult : styles.result}>
        <Text variant="strong" color={line.underPar ? 'underPar' : 'onSurface'} style={styles.right}>
          {line.result}
        </Text>
        {line.aside && (
          <Text variant="caption" style={styles.right}>
            {line.aside}
          </Text>
        )}
      </View>
    </>
  );
}

function Standing(props: Props): ReactElement {
  const { line, viewerKey, isLast, onOpen } = props;
  const { colors } = useAppTheme();
  const look = [
    styles.row,
    isLast && styles.last,
    {
      backgroundColor: holds(line, viewerKey) ? colors.highlight : colors.surface,
      borderColor: colors.divider,
    },
  ];
  return (
    <>
      {line.opens && (
        <Text variant="label" style={[styles.match, { backgroundColor: colors.surfaceVariant }]}>
          {line.opens}
        </Text>
      )}
      {onOpen ? (
        <Tap
          aria-label={spoken(props)}
          onPress={() => onOpen(line.players.map(({ playerKey }) => playerKey))}
          style={[look, styles.tappable]}
        >
          <Cells {...props} />
        </Tap>
      ) : (
        <View style={look}>
          <Cells {...props} />
        </View>
      )}
    </>
  );
}

/** Every score rebuilds all of the lines, so they are compared by what they say. */
export const StandingRow = memo(
  Standing,
  (before, after) => before.onOpen === after.onOpen && JSON.stringify(before) === JSON.stringify(after),
);

export function StandingHeadings({ headings, isMatch }: Pick<Props, 'headings' | 'isMatch'>): ReactElement {
  const { colors } = useAppTheme();
  const widths = [styles.figure, styles.figure, isMatch ? styles.matchResult : styles.result];
  return (
    <View aria-hidden style={[styles.row, styles.first, { backgroundColor: colors.surface }]}>
      <Text variant="detail" style={styles.players}>
        Player
      </Text>
      {headings.map((heading, nth) => (
        <Text key={heading} variant="detail" maxFontSizeMultiplier={1.15} style={[widths[nth], styles.right]}>
          {heading}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderTopWidth: 1,
  },
  tappable: { minHeight: 47, outlineOffset: -2 },
  first: { borderTopWidth: 0, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  match: { paddingHorizontal: 14, paddingVertical: 6 },
  rank: { minWidth: 38, paddingRight: 6 },
  players: { flex: 1, gap: space.xs },
  player: { flexDirection: 'row', alignItems: 'center' },
  who: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
  crown: { padding: 3, borderRadius: radius.chip },
  figure: { width: 46, textAlign: 'right' },
  result: { width: 64 },
  matchResult: { width: 96 },
  right: { textAlign: 'right' },
});
