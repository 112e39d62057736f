import { foldText } from '../names';
import { quoted } from '../words';
import type { Role, Table } from './columns';
import { type PastedName, firstNameFirst, indexFrom, readEntry, type Reading, undecorated } from './entry';
import { isHeading, type Section, sectionUnder } from './sections';
import { mostly } from './text';
import { HANDICAP, hasWord, soundsDoubtful } from './vocabulary';

const NO_NUMBER = /^([-–—?]*|#?n\/?a|nh|none|null|nan|tb[acd]|unknown|no (handicap|hcp|index))$/i;
const LABELS =
  '(grand )?totals?|average|mean|count|sum|pars?|holes?|yards|yardage|s ?i|(stroke )?index|player|tb[acd]';
const NO_PLAYER = new RegExp(`^(|${LABELS}|${HANDICAP}|.*\\bname)$`);
const COMING =
  /^(y|x|1|true|ok|(un)?paid|active|member|guest|registered|entered|booked|[✓✔✅☑]\ufe0f?)\.?$/iu;
const GONE =
  /\b(withdr[ae]wn?|wd|dns|dq|cancell?ed|wait ?list(ed)?|reserve|injured|refunded|only|no show|not (playing|coming)|(^|dropped |pulled )out|^(maybe|sub|volunteer)|can['’]?t)\b/i;
/** Said once for all the players of a row. */
const SHARED: Role[] = ['tees', 'foursome', 'start', 'status'];

const isComing = (status: string): boolean =>
  COMING.test(status) || (hasWord(status, 'yes') && !soundsDoubtful(status));

function entryOf(name: string, index: string, strokes: string): PastedName {
  const text = firstNameFirst(name.replace(/,(?= [JS]n?r\b)/, '')) ?? name;
  // The column says that this is a name, so only brackets, a dash or a number can end it.
  const read = /[(?]| [-–+\d]/.test(text) ? readEntry(text) : undefined;
  const entry = read?.name ? read : { name: undecorated(text) || text, index: null };
  // A spreadsheet shows one decimal of an index worked out to more, and keeps a plus index as a negative.
  const rounded = index.replace(/\d+\.\d{2,}$/, (figure) => Number(figure).toFixed(1));
  if (!NO_NUMBER.test(index)) Object.assign(entry, indexFrom(rounded.replace(/^[-−]/, '+'), true));
  if (NO_NUMBER.test(strokes)) return entry;
  const [, sign, size] = /^([+\-−](?=1?\d$))?([0-7]?\d)$/.exec(strokes.replace(/^scr(atch)?$/i, '0')) ?? [];
  if (size) return { ...entry, courseHandicap: (sign ? -size : +size) || 0 };
  return { ...entry, doubt: `${quoted(strokes)} is not a handicap in whole strokes` };
}

/** A player a row, or several where the sheet has several columns of names. */
export function readSheet({ titles, headings, rows }: Table, roles: readonly Role[]): Reading {
  const columnsOf = (role: Role): number[] => roles.flatMap((each, nth) => (each === role ? nth : []));
  const columns = new Map(roles.map((role) => [role, columnsOf(role)]));
  const across = Math.max(columnsOf('name').length, columnsOf('first').length, columnsOf('last').length);
  const asked = columnsOf('status').filter((nth) => rows.some((cells) => cells[nth]));
  const [drawn, tenthsAt] = [roles.indexOf('foursome'), roles.indexOf('index') + 1];
  const kind = /^team/i.test(headings[drawn]) ? 'Team ' : 'Foursome ';
  // A cell merged over a foursome's rows is pasted in the first alone.
  const isMerged = !mostly(rows, (cells) => cells[drawn]);
  const { entries, skipped }: Reading = { entries: [], skipped: [...titles] };
  let section: Section = {};

  function playerAt(cells: string[], place: number, row: string): PastedName | [] {
    const cell = (role: Role, own = columns.get(role) ?? []): string =>
      cells[own.length === across ? own[place] : SHARED.includes(role) ? own[0] : -1] ?? '';
    const name = `${cell('name') || cell('first')} ${cell('last')}`.trim();
    if (NO_PLAYER.test(foldText(name))) return [];
    const entry = entryOf(name, cell('index'), cell('strokes'));
    // A decimal comma among commas makes a cell too many.
    const isCut = headings[0] && !headings[cells.findLastIndex(Boolean)] && /^\d$/.test(cells[tenthsAt]);
    const no = asked.find((nth) => !isComing(cells[nth] ?? '')) ?? cells.findIndex((each) => GONE.test(each));
    const label = cell('foursome') || section.foursome || (across > 2 ? row : '');
    const start = cell('start') && `hole ${cell('start')}`;
    if (isCut && tenthsAt > 0) Object.assign(entry, indexFrom(`${cell('index')}.${cells[tenthsAt]}`, false));
    return Object.assign(entry, {
      cells,
      doubt:
        no < 0 ? (section.doubt ?? entry.doubt) : `${headings[no] || 'Marked'}: ${cells[no] || 'no answer'}`,
      tees: cell('tees') || undefined,
      foursome: [label.replace(/^(?=\d+$)/, kind), start].filter(Boolean).join(', ') || undefined,
      startHole: parseInt(cell('start'), 10) || undefined,
    });
  }

  rows.forEach((cells, nth) => {
    const [text, filled] = [cells.join(' ').trim(), cells.filter(Boolean)];
    const isLabel = filled.length === 1 && isHeading(text) && !NO_PLAYER.test(foldText(text));
    if (isLabel) section = sectionUnder(text, entries.length > 0);
    else if (isMerged && cells[drawn]) section = { ...section, foursome: cells[drawn] };
    const found = isLabel ? [] : [...Array(across).keys()].flatMap((at) => playerAt(cells, at, `${nth + 1}`));
    if (found.length === 0) skipped.push(text);
    entries.push(...found);
  });
  return { entries, skipped };
}
