import { getDocumentAsync } from 'expo-document-picker';
import { strToU8 } from 'fflate';
import { bytesOf } from './files';
import { pickSpreadsheet } from './spreadsheets';
import { workbookOf } from './testing/workbook';
import { readWorkbook } from './workbook';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('./files', () => ({ bytesOf: jest.fn() }));

function pick(name, bytes, size = bytes.length) {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name, size, uri: 'file:///a', lastModified: 0 }] });
  jest.mocked(bytesOf).mockResolvedValue(bytes);
  return pickSpreadsheet();
}

test('a workbook’s sheets come as their cells would be pasted', async () => {
  const draw = [['Zoë', 0.1 + 4, { days: 8.5 / 24 }, { days: 46520 }]];
  expect(await readWorkbook(workbookOf({ Draw: draw }))).toEqual([
    { name: 'Draw', text: 'Zoë\t4.1\t08:30\t2027-05-13' },
  ]);
});

test('a large sheet needs no Worker', async () => {
  const [{ text }] = await readWorkbook(workbookOf({ Big: Array(2000).fill(Array(15).fill(4)) }));
  expect(text.split('\n')).toHaveLength(2000);
});

test('what is no workbook is refused', async () => {
  await expect(readWorkbook(strToU8('Ana'))).rejects.toThrow(/damaged, locked or too large/);
});

test('a CSV file is one sheet, and cancelling gives none', async () => {
  expect(await pick('Week 1.csv', strToU8('\ufeffZoë,4.1'))).toEqual([{ name: 'Week 1', text: 'Zoë,4.1' }]);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickSpreadsheet()).toEqual([]);
});

test('a file of unknown size is held to the limit', async () => {
  await expect(pick('a.csv', new Uint8Array(6e6), null)).rejects.toThrow(/over 5 MB/);
});

test.each([
  ['a.xls', 'old', undefined, /Save a.xls as .xlsx or CSV/],
  ['a.csv', ' \n', undefined, /a.csv is empty/],
  ['a.csv', 'Ana', 6e6, /over 5 MB/],
])('%s holding %j is refused with the cause', async (name, text, size, message) => {
  await expect(pick(name, strToU8(text), size)).rejects.toThrow(message);
});
