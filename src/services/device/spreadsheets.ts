import { getDocumentAsync } from 'expo-document-picker';
import { bytesOf } from './files';
import type { Worksheet } from './workbook';

const MAX_FILE_MB = 5;
/** Android and Windows often give a CSV file one of the older labels. */
const TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Asks for a CSV, text or Excel file, and gives its sheets as text. There are none if the user cancels. */
export async function pickSpreadsheet(): Promise<Worksheet[]> {
  const { assets } = await getDocumentAsync({ type: TYPES, base64: false });
  if (!assets?.length) return [];
  const [{ name, size }] = assets;
  // On Android, the app that holds the file need not give its size.
  const unsized = typeof size === 'number' ? undefined : await bytesOf(assets[0]);
  if ((size ?? unsized!.length) > MAX_FILE_MB * 1e6)
    throw new Error(`${name} is over ${MAX_FILE_MB} MB. Paste only the rows that you need.`);
  if (/\.(xls|ods|numbers|pdf|docx?|zip)$/i.test(name))
    throw new Error(`Save ${name} as .xlsx or CSV first, or paste from it.`);

  const bytes = unsized ?? (await bytesOf(assets[0]));
  const sheets = /\.xls[xm]$/i.test(name)
    ? await (await import('./workbook')).readWorkbook(bytes)
    : [{ name: name.replace(/\.\w+$/, ''), text: new TextDecoder().decode(bytes) }];
  const filled = sheets.filter(({ text }) => text.trim() !== '');
  if (filled.length === 0) throw new Error(`${name} is empty.`);
  return filled;
}
