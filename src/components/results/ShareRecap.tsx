import { mdiTable } from '@mdi/js';
import type { ReactElement } from 'react';
import { gamesOf } from '@/golf/contest';
import { resultsCsv } from '@/golf/resultsCsv';
import { summaryText } from '@/presenters/agenda/wording';
import { recapText } from '@/presenters/results/recapText';
import { standingsOf } from '@/presenters/results/standings';
import { tablesOf } from '@/presenters/results/tables';
import { leaderboardOf, type RoundData } from '@/presenters/roundData';
import { saveFile } from '@/services/device/files';
import { ShareResults } from './ShareResults';
import { TablePicture } from './TablePicture';
import { Winners } from './Winners';

export function recapMessage(data: RoundData): string {
  const { round, scores } = data;
  const heading = [round.name, summaryText(round), round.heldIds.length > 0 && 'Provisional']
    .filter(Boolean)
    .join('\n');
  const boards = gamesOf(round).map((game) => leaderboardOf(data, game));
  return recapText(heading, round, scores, boards);
}

export function ShareRecap({ data, onClose }: { data: RoundData; onClose: () => void }): ReactElement {
  const { round, scores, me } = data;
  const saveSheet = (): Promise<void> => saveFile(round.name, 'csv', resultsCsv(round, scores));
  return (
    <ShareResults
      name={round.name}
      text={() => recapMessage(data)}
      other={{ icon: mdiTable, label: 'Save as CSV', onPress: saveSheet }}
      onClose={onClose}
    >
      <TablePicture
        title={round.name}
        subtitle={summaryText(round)}
        standings={standingsOf(round, leaderboardOf(data), tablesOf(round)[0].order)}
        viewerKey={me?.playerKey}
      >
        <Winners data={data} />
      </TablePicture>
    </ShareResults>
  );
}
