import { mdiContentPaste, mdiQrcodeScan } from '@mdi/js';
import { useLinkTo } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button, Sheet, TextField } from '@/components/common';
import { useFields } from '@/hooks/useFields';
import { sharedPathIn } from '@/services/links/sharedLinks';
import { LinkScanner } from './LinkScanner';

function LinkSheet({ onClose }: { onClose: () => void }): ReactElement {
  const linkTo = useLinkTo();
  const { typed, field, passes } = useFields({ link: '' });
  const [scanning, setScanning] = useState(false);

  function open(path: string): void {
    onClose();
    linkTo(`/${path}`);
  }

  function openLinkIn(text: string, problem: string): void {
    const path = sharedPathIn(text);
    if (path) open(path);
    else passes({ link: problem });
  }

  const submit = (): void =>
    openLinkIn(typed.link, 'That is not a link from this app. Paste the whole of it.');

  async function paste(): Promise<void> {
    openLinkIn(await getStringAsync(), 'No link was pasted. Copy the one that you were sent, and try again.');
  }

  function scan(): void {
    Keyboard.dismiss();
    setScanning(true);
  }

  return (
    <Sheet title="Open a link" onClose={onClose} action={{ label: 'Open link', onPress: submit }}>
      {scanning ? (
        <LinkScanner onFound={open} />
      ) : (
        <Button variant="outlined" icon={mdiQrcodeScan} label="Scan a QR code" onPress={scan} />
      )}
      <Button variant="outlined" icon={mdiContentPaste} label="Paste the copied link" onPress={paste} />
      <TextField
        label="Link"
        hint="The whole message that it came in will do."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
        {...field('link')}
      />
    </Sheet>
  );
}

/** The way in for a shared link that the phone would otherwise open in its browser. */
export function OpenLinkButton({ variant = 'text' }: { variant?: 'text' | 'outlined' }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon={mdiQrcodeScan}
        label="Paste or scan a link"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LinkSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
