import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';

export interface Worksheet {
  name: string;
  /** As its cells would be pasted. */
  text: string;
}

const MAX_UNPACKED_BYTES = 20e6;

/** The reader would inflate a large sheet in a Worker, which phones lack. This also leaves pictures packed. */
function inflated(bytes: Uint8Array): Uint8Array {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      total += originalSize;
      if (total > MAX_UNPACKED_BYTES) throw new RangeError('The workbook is too large.');
      return true;
    },
  });
  return zipSync(parts, { level: 0 });
}

function cellText(cell: unknown): string {
  if (typeof cell === 'number') return String(Number(cell.toPrecision(12)));
  if (!(cell instanceof Date)) return String(cell ?? '');
  // Excel keeps a time of day as a fraction of a day in 1899, which can fall just short of the minute.
  const [day, time] = new Date(cell.getTime() + 500).toISOString().split('T');
  return cell.getUTCFullYear() < 1905 ? time.slice(0, 5) : `${day} ${time.slice(0, 5)}`.replace(' 00:00', '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    return (await readExcelFile(inflated(bytes))).map(({ sheet, data }) => ({
      name: sheet,
      text: Papa.unparse(
        data.map((row) => row.map(cellText)),
        { delimiter: '\t', newline: '\n' },
      ),
    }));
  } catch (cause) {
    throw new Error('This workbook is damaged, locked or too large. Copy its cells and paste them instead.', {
      cause,
    });
  }
}
