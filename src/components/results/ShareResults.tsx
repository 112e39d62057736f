import { mdiImageOutline, mdiText } from '@mdi/js';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type Action, Box, Button, Notice, scrolling, Sheet, toast } from '@/components/common';
import { useAttempt } from '@/hooks/useAttempt';
import { hasShareSheet, shareImage, shareText } from '@/services/device/share';
import { space } from '@/theme';

interface Props {
  /** Of the picture's file. */
  name: string;
  /** The picture. */
  children: ReactNode;
  text: () => string;
  /** One more way to pass the results on. */
  other?: Omit<Action, 'onPress'> & { onPress: () => Promise<void> };
  onClose: () => void;
}

/** Shows the picture before it goes, and offers it or the whole result as text. */
export function ShareResults({ name, children, text, other, onClose }: Props): ReactElement {
  const picture = useRef<View>(null);
  const image = useAttempt();
  const rest = useAttempt();
  const problem = image.problem ?? rest.problem;

  async function sendImage(): Promise<void> {
    if ((await shareImage(picture.current!, name)) === 'saved') toast('Image saved');
  }
  async function sendText(): Promise<void> {
    if ((await shareText(text())) === 'copied') toast('Results copied');
  }

  return (
    <Sheet title="Share the results" scroll={false} onClose={onClose}>
      <ScrollView {...scrolling}>
        <View ref={picture} collapsable={false}>
          {children}
        </View>
      </ScrollView>
      <Box style={styles.foot}>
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
          onPress={() => void rest.run(sendText)}
        />
        {other && <Button variant="text" {...other} onPress={() => void rest.run(other.onPress)} />}
      </Box>
    </Sheet>
  );
}

const styles = StyleSheet.create({ foot: { gap: space.sm, padding: space.lg } });
