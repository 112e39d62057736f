import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice, Progress, Sheet, Text, toast } from '@/components/common';
import { QrCode } from '@/components/invite/QrCode';
import { useAttempt } from '@/hooks/useAttempt';
import { useLoad } from '@/hooks/useLoad';
import { shareText } from '@/services/device/share';

export interface LinkOffer {
  title: string;
  /** What anyone who has it can do. */
  grants: string;
  /** Gives the message to send, and the link to show as a code if there is only one. */
  load: () => Promise<{ message: string; url?: string }>;
}

interface Props {
  offer: LinkOffer;
  onClose: () => void;
  /** Comes beneath the link. */
  children?: ReactNode;
}

/** A link, to scan or to send. */
export function LinkSheet({ offer, onClose, children }: Props): ReactElement {
  const { value, error, retry } = useLoad(offer.load);
  const { run, problem } = useAttempt();
  const share = async (): Promise<void> => {
    if ((await shareText(value!.message)) === 'copied') toast('Copied. Paste it into your chat.');
  };
  return (
    <Sheet
      title={offer.title}
      onClose={onClose}
      action={{ label: 'Share', disabled: !value, onPress: () => void run(share) }}
    >
      {problem && <Notice tone="error" message={problem} />}
      {error && (
        <Notice tone="error" message={error.message} actions={[{ label: 'Try again', onPress: retry }]} />
      )}
      {!value && !error && <Progress label="Fetching the link" />}
      {value?.url && (
        <View style={styles.code}>
          <QrCode text={value.url} label={`QR code: ${offer.title}`} />
        </View>
      )}
      <Text centred>{offer.grants}</Text>
      {value && (
        <Text variant="detail" centred={!!value.url} selectable>
          {value.url ?? value.message}
        </Text>
      )}
      {value && children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center' } });
