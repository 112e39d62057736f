import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const hasShareSheet = (): boolean => true;

/** Opens the share sheet. A browser that has none copies the text instead. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}

/** Opens the share sheet with a picture of the view. A browser that cannot share files saves it instead. */
export async function shareImage(view: View, title: string): Promise<'shared' | 'saved'> {
  const file = await captureRef(view, { format: 'png' });
  // iOS answers with a bare path, and the share sheet needs an address.
  const address = file.startsWith('file:') ? file : `file://${file}`;
  await shareAsync(address, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
  return 'shared';
}
