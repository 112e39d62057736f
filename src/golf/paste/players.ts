import { foldText } from '../names';
import { readPlayerLines } from './playerLines';
import { readPlayerTable } from './playerTable';
import { isTooLong, plainText, TOO_LONG } from './text';

const MAX_ROWS = 1000;

export interface PastedPlayer {
  name: string;
  index: number | null;
  line: number;
}

export interface LineProblem {
  line: number;
  /** Names the line. */
  message: string;
}

export interface PlayerList {
  players: PastedPlayer[];
  problems: LineProblem[];
  /** Lines taken for titles or labels. A preview shows them, so that nobody is dropped unseen. */
  skipped: { line: number; text: string }[];
}

export const lineProblem = (line: number, problem: string): LineProblem => ({
  line,
  message: `Line ${line}: ${problem}`,
});

/** Reads players and their indexes from a chat message, spreadsheet cells or a typed list. */
export function readPlayerList(pasted: string): PlayerList {
  const refused = { players: [], problems: [{ line: 1, message: TOO_LONG }], skipped: [] };
  if (isTooLong(pasted)) return refused;
  const text = plainText(pasted);
  const readings = readPlayerTable(text) ?? readPlayerLines(text);
  if (readings.length > MAX_ROWS) return refused;

  const list: PlayerList = { players: [], problems: [], skipped: [] };
  const firstByName = new Map<string, PastedPlayer>();

  for (const reading of readings) {
    const { line } = reading;
    if ('problem' in reading) list.problems.push(lineProblem(line, reading.problem));
    else if ('skipped' in reading) list.skipped.push({ line, text: reading.skipped });
    else {
      list.players.push(reading);
      const namesake = firstByName.get(foldText(reading.name));
      if (!namesake) firstByName.set(foldText(reading.name), reading);
      else {
        const problem = `${namesake.name} is also on line ${namesake.line}. Add a surname or an initial to tell the two apart.`;
        list.problems.push(lineProblem(line, problem));
      }
    }
  }
  if (list.players.length + list.problems.length === 0 && list.skipped.length > 0) {
    const [{ line, text: title }] = list.skipped;
    list.problems.push(lineProblem(line, `“${title}” reads as a title, and no players follow it.`));
  }
  return list;
}
