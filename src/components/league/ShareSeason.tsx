import { mdiTable } from '@mdi/js';
import type { ReactElement } from 'react';
import { Box, Text } from '@/components/common';
import { ShareResults } from '@/components/results/ShareResults';
import { pictureStyles } from '@/components/results/TablePicture';
import type { Group } from '@/contract/records';
import type { Season } from '@/contract/season';
import { seasonCsv, seasonText, seasonTitle, tableNote } from '@/presenters/league/seasonWording';
import { saveFile } from '@/services/device/files';
import { useAppTheme } from '@/theme';
import { RaceLine } from './RaceRow';

const ROWS_PICTURED = 16;

interface Props {
  group: Group;
  season: Season;
  onClose: () => void;
}

export function ShareSeason({ group, season, onClose }: Props): ReactElement {
  const { colors } = useAppTheme();
  const name = seasonTitle(group, season);
  const more = season.rows.length - ROWS_PICTURED;
  const other = {
    icon: mdiTable,
    label: 'Save as CSV',
    onPress: () => saveFile(name, 'csv', seasonCsv(season)),
  };
  return (
    <ShareResults {...{ name, other, onClose }} text={() => seasonText(group, season)}>
      <Box style={[pictureStyles.picture, { backgroundColor: colors.surround }]}>
        <Text variant="headline">{name}</Text>
        <Box style={[pictureStyles.table, { backgroundColor: colors.surface }]}>
          {season.rows.slice(0, ROWS_PICTURED).map((row) => (
            <RaceLine key={row.playerKey} row={row} />
          ))}
        </Box>
        {more > 0 && <Text variant="detail">And {more} more.</Text>}
        <Text variant="detail">{tableNote(group, season)}</Text>
      </Box>
    </ShareResults>
  );
}
