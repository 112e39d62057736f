import type { DocumentPickerAsset } from 'expo-document-picker';
import { fileName } from '@/golf/csv';
import { FILE_KINDS, type FileKind } from './fileKinds';

/** Safari reads the file only once the user has agreed to the download. */
const KEPT_MS = 60_000;

export async function saveFile(title: string, kind: FileKind, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: FILE_KINDS[kind].mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName(title, kind) }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}

export const bytesOf = async ({ file }: DocumentPickerAsset): Promise<Uint8Array> =>
  new Uint8Array(await file!.arrayBuffer());
