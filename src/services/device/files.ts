import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileName } from '@/golf/csv';
import { FILE_KINDS, type FileKind } from './fileKinds';

/** Opens the share sheet, from which the file can be saved or sent. A browser downloads it instead. */
export async function saveFile(title: string, kind: FileKind, text: string): Promise<void> {
  const file = new File(Paths.cache, fileName(title, kind));
  file.write(text);
  await shareAsync(file.uri, { ...FILE_KINDS[kind], dialogTitle: title });
}

export const bytesOf = ({ uri }: DocumentPickerAsset): Promise<Uint8Array> => new File(uri).bytes();
