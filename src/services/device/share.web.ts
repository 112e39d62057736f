import type { View } from 'react-native';

export const hasShareSheet = (): boolean => typeof navigator.share === 'function';

async function openSheet(content: ShareData): Promise<'shared'> {
  try {
    await navigator.share(content);
  } catch (error) {
    const wasDismissed = (error as Error).name === 'AbortError';
    if (!wasDismissed) throw new Error('The share sheet did not open. Please try again.', { cause: error });
  }
  return 'shared';
}

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (hasShareSheet()) return openSheet({ text });
  const { setStringAsync } = await import('expo-clipboard');
  if (!(await setStringAsync(text))) throw new Error('This browser did not allow copying.');
  return 'copied';
}

export async function shareImage(view: View, title: string): Promise<'shared' | 'saved'> {
  const { captureRef } = await import('react-native-view-shot');
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
  const file = new File([bytes], `${title}.png`, { type: 'image/png' });
  if (hasShareSheet() && navigator.canShare?.({ files: [file] })) return openSheet({ title, files: [file] });
  const link = { href: `data:image/png;base64,${base64}`, download: file.name };
  Object.assign(document.createElement('a'), link).click();
  return 'saved';
}
