import { mdiImageOutline, mdiTable, mdiText } from '@mdi/js';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Notice, scrolling, Sheet, toast } from '@/components/common';
import { summaryText } from '@/components/round/wording';
import { gamesOf } from '@/golf/contest';
import { resultsCsv } from '@/golf/resultsCsv';
import { useAttempt } from '@/hooks/useAttempt';
import { recapText } from '@/presenters/results/recapText';
import { saveFile } from '@/services/device/files';
import { hasShareSheet, shareImage, shareText } from '@/services/device/share';
import { leaderboardOf, type RoundData } from '@/services/store/roundData';
import { space } from '@/theme';
import { RecapPicture } from './RecapPicture';

export function shareRecapText(data: RoundData): ReturnType<typeof shareText> {
  const { round, scores } = data;
  const heading = [round.name, summaryText(round), round.heldIds.length > 0 && 'Provisional']
    .filter(Boolean)
    .join('\n');
  const boards = gamesOf(round).map((game) => leaderboardOf(data, game));
  return shareText(recapText(heading, round, scores, boards));
}

/** Shows the picture before it goes, and offers it or the whole result as text. */
export function ShareRecap({ data, onClose }: { data: RoundData; onClose: () => void }): ReactElement {
  const picture = useRef<View>(null);
  const image = useAttempt();
  const text = useAttempt();
  const problem = image.problem ?? text.problem;

  async function sendImage(): Promise<void> {
    if ((await shareImage(picture.current!, data.round.name)) === 'saved') toast('Image saved');
  }
  async function sendText(): Promise<void> {
    if ((await shareRecapText(data)) === 'copied') toast('Results copied');
  }
  const saveSheet = (): Promise<void> =>
    saveFile(data.round.name, 'csv', resultsCsv(data.round, data.scores));

  return (
    <Sheet title="Share the results" scroll={false} onClose={onClose}>
      <ScrollView {...scrolling}>
        <RecapPicture data={data} ref={picture} />
      </ScrollView>
      <View style={styles.foot}>
        {problem && <Notice tone="error" message={problem} />}
        <Button
          icon={mdiImageOutline}
          label={hasShareSheet() ? 'Share image' : 'Save image'}
          busy={image.busy}
          onPress={() => void image.run(sendImage)}
        />
        <Button
          variant="tonal"
          icon={mdiText}
          label={hasShareSheet() ? 'Share text' : 'Copy text'}
          onPress={() => void text.run(sendText)}
        />
        <Button variant="text" icon={mdiTable} label="Save as CSV" onPress={() => void text.run(saveSheet)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ foot: { gap: space.sm, padding: space.lg } });
