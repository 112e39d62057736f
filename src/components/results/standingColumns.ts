import { StyleSheet } from 'react-native';
import { space } from '@/theme';

/** What keeps the lines of a leaderboard under its headings. */
export const columns = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14, paddingVertical: space.sm },
  players: { flex: 1, gap: space.xs },
  figure: { width: 48, textAlign: 'right' },
  result: { width: 58 },
  matchResult: { width: 86 },
  right: { textAlign: 'right' },
});
