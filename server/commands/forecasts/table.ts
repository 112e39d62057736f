import Papa from 'papaparse';
import { foldText } from '@/golf/names';

const HEADINGS = {
  course: /^(golf)?course(name|id)?$/,
  town: /^(town|city)$/,
  date: /^(date|day)$/,
  time: /^(date(and)?)?time(stamp|utc)?$/,
  temperature: /^temp(erature)?(in)?(deg(rees)?)?(c|f|celsius|fahrenheit)?$/,
  rain: /^(rain(chance|probability)?|chanceofrain|precip(itation)?prob(ability)?)(percent|pct)?$/,
  symbol: /^(weather)?(symbol|icon)$/,
};

type Column = keyof typeof HEADINGS;
export type Cells = Record<Column, string>;

const COLUMNS = Object.keys(HEADINGS) as Column[];
const NEEDED: Column[] = ['course', 'time', 'temperature', 'rain', 'symbol'];
const SEPARATORS = [',', ';', '\t', '|'];
const TITLE_ROWS = 30;

export interface Row extends Cells {
  line: number;
}

export const onLine = (line: number, cause: string): Error => new Error(`Line ${line}: ${cause}`);

const columnOf = (heading: string): Column | undefined =>
  COLUMNS.find((column) => HEADINGS[column].test(foldText(heading).replaceAll(' ', '')));

/** The row and separator that give the most known headings. */
function findHeadings(text: string): { delimiter: string; index: number } {
  const candidates = SEPARATORS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: TITLE_ROWS }).data.map((cells, index) => ({
      delimiter,
      index,
      known: new Set(cells.map(columnOf).filter(Boolean)).size,
    })),
  );
  const [best] = candidates.sort((a, b) => b.known - a.known);
  if (best?.known > 1) return best;
  throw new Error('The file needs a row of headings: course, time, temperature, rain chance, symbol.');
}

function placeColumns(headings: string[], line: number): (cells: string[]) => Cells {
  const found = headings.map(columnOf);
  const twice = found.find((column, index) => column && found.indexOf(column) !== index);
  if (twice) throw onLine(line, `there are two “${twice}” columns. Remove one.`);
  // A lone "date" column holds the time too.
  if (!found.includes('time') && found.includes('date')) found[found.indexOf('date')] = 'time';
  const missing = NEEDED.find((column) => !found.includes(column));
  if (missing) throw onLine(line, `there is no “${missing === 'rain' ? 'rain chance' : missing}” column.`);
  return (cells) =>
    Object.fromEntries(COLUMNS.map((column) => [column, cells[found.indexOf(column)] ?? ''])) as Cells;
}

const isUnitsRow = ({ course, time, temperature }: Row): boolean => !course && !/\d/.test(time + temperature);

export function readTable(file: string): { headings: Cells; rows: Row[] } {
  const text = file.replace(/\r\n?/g, '\n');
  const { delimiter, index } = findHeadings(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  let nextLine = 1;
  const lines = data.map((cells) => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells: cells.map((cell) => cell.normalize('NFKC').replace(/\s+/g, ' ').trim()) };
  });
  if (errors[0]) throw onLine(lines[errors[0].row ?? 0].line, 'a quotation mark is not closed.');

  const header = lines[index];
  const pick = placeColumns(header.cells, header.line);
  const rows = lines
    .slice(index + 1)
    .filter(({ cells }) => cells.some(Boolean) && cells.join() !== header.cells.join())
    .map(({ line, cells }) => {
      if (cells.slice(header.cells.length).some(Boolean)) {
        throw onLine(line, `it has more cells than headings. Put quotes round a value with “${delimiter}”.`);
      }
      return { line, ...pick(cells) };
    });
  const headings = pick(header.cells);
  if (rows[0] && isUnitsRow(rows[0])) {
    for (const column of COLUMNS) headings[column] += ` ${rows[0][column]}`;
    rows.shift();
  }
  if (rows.length === 0) throw onLine(header.line, 'there are no forecasts below the headings.');
  return { headings, rows };
}
