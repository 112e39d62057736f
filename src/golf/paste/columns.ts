import { foldText } from '../names';
import { leadingName } from './entry';
import { delimitedRows, DELIMITERS, mostly } from './text';
import { HANDICAP } from './vocabulary';

const MAX_COLUMNS = 100;
/** By their headings. Of two that give one role, the earlier wins. */
const HEADINGS = [
  ['first', /^(player )?(first|given|fore|christian|vor) ?(name)?$|^prenom$/],
  ['last', /^(player )?(last|family|sur|second|nach) ?(name)?$|^nom$/],
  ['name', /^(full|(.*your|player|golfer).*)? ?names? ?\d?$|^(player|golfer|captain|partner)s? ?\d?$/],
  ['name', /^(member|participant|attendee|competitor|entrant|guest|who)s?( name)?$/],
  ['unused', /\b(low|previous|old|id|paid|fee|cart|buggy|clubs|skins|dinner|lunch|meal)\b/],
  ['strokes', new RegExp(`\\bcourse ?${HANDICAP}\\b|^ch$`)],
  ['strokes', new RegExp(`\\b(playing|league|9 hole) ?${HANDICAP}\\b|^(ph|shots|strokes (given|received))$`)],
  ['index', /\b((handicap)?index|idx|whs|exact)\b|^h ?i$/],
  ['index', new RegExp(`\\b${HANDICAP}\\b`)],
  ['tees', /^tees?( (colou?r|box|name|set))?$/],
  ['foursome', /^(group|grp|foursome|fourball|pairing|match)( (no|number))?$/],
  ['foursome', /^((tee|start) ?)?time$/],
  ['foursome', /^(team|flight)( (no|number|name))?$/],
  ['start', /^(start(ing)? (hole|tee)|hole|start)$/],
  ['status', /\b(status|playing|play|attending|coming|rsvp|response|available|confirmed)\b/],
  ['total', /^((total|gross)( (gross|score))?|tot|score|strokes)$/],
  ['date', /^(date( played)?|week|round)$/],
] as const;

export type Role = (typeof HEADINGS)[number][0] | 'hole';

export interface Table {
  /** The lines above the headings. */
  titles: string[];
  /** One for each column, and empty where the sheet has none. */
  headings: string[];
  rows: string[][];
  /** The best guess at what each column holds. */
  roles: Role[];
}

const isNumber = (cell: string): boolean => /^[+-]?\d\d?([.,]\d+)?$/.test(cell);
const holdsNames = (cells: string[]): boolean =>
  mostly(cells, (cell) => !/@/.test(cell) && leadingName(cell)[1]);
export const isNaming = (role: Role): boolean => ['name', 'first', 'last'].includes(role);
/** Row numbers and foursomes count up from 0 or 1. */
const countsUp = (cells: string[]): boolean =>
  [...new Set(cells)].every((cell, nth) => +cell - nth === Math.min(+cells[0], 1));
const rankOf = (folded: string): number => HEADINGS.findIndex(([, pattern]) => pattern.test(folded));

/** 7 for "7", "H7" or "Hole 7", and NaN for any other heading. */
export const holeHeaded = (heading: string): number => Number(/^(?:h|hole|#)? ?(1?\d)$/i.exec(heading)?.[1]);

function rolesByHeading(headings: string[]): Role[] {
  const holes = headings.map(holeHeaded);
  const steps = holes.filter(Boolean).map((hole, nth, all) => all[nth + 1] - hole);
  const hasHoles = steps.length > 6 && steps.filter((step) => step !== (steps[0] || 1)).length < 3;
  const ranks = hasHoles || !headings.some(isNumber) ? headings.map(foldText).map(rankOf) : [];
  return ranks.map((rank, nth) => {
    if (hasHoles && holes.indexOf(holes[nth]) === nth) return 'hole';
    const role = HEADINGS[rank]?.[0] ?? 'unused';
    return ranks.some((other) => other < rank && HEADINGS[other]?.[0] === role) ? 'unused' : role;
  });
}

/** Corrects a heading by what stands under it, and guesses at a column whose heading says nothing. */
function roleByContent(nth: number, heading: string, columns: string[][], taken: Role[]): Role {
  const [role, cells] = [taken[nth], columns[nth]];
  const holds = (pattern: RegExp): boolean => mostly(cells, (cell) => pattern.test(cell));
  if (role === 'tees' && holds(/^\d/)) return 'start';
  if ((role === 'start' || !heading) && holds(/^\d\d?:\d\d|^group/i)) return 'foursome';
  if (isNaming(role) && holds(/^(\d+|y|n|yes|no)$/i)) return 'unused';
  if (role === 'status' && holds(/^\d\d/)) return 'unused';
  if (role !== 'start' && (role !== 'unused' || rankOf(foldText(heading)) >= 0)) return role;
  if (holds(/^(y|n|x|yes|no|in|out|true|false|confirmed|withdrawn|\p{So}.?)$/iu)) return 'status';
  if (heading && taken.some(isNaming)) return role;
  if (!heading && holds(/^(black|blue|white|yellow|gold|red|green)$/i)) return 'tees';
  if (holdsNames(cells)) {
    const isAcross = columns.filter(holdsNames).length > 2 && (holds(/ /) || columns.every(holdsNames));
    if (!taken.some(isNaming) || isAcross) return 'name';
    const followsFirstNames =
      taken[nth - 1] === 'name' && !mostly(columns[nth - 1], (cell) => / /.test(cell));
    if (followsFirstNames) return 'last';
  }
  // Whole numbers could be anything, unless they are the only ones and are not all round sums.
  const numbers = columns.filter((each) => mostly(each, isNumber) && !countsUp(each));
  const isIndex = cells.some((cell) => /[.,]\d$/.test(cell) || (numbers.length === 1 && +cell % 5 > 0));
  return !heading && !taken.includes('index') && numbers.includes(cells) && isIndex ? 'index' : role;
}

function guessedRoles(headings: string[], rows: string[][]): Role[] {
  const columns = headings.map((_, nth) => rows.flatMap((row) => row[nth] || []));
  const isRowNumber = /^index$/i.test(headings[0]) && countsUp(columns[0]);
  const roles = rolesByHeading(isRowNumber ? ['', ...headings.slice(1)] : headings);
  headings.forEach((heading, nth) => (roles[nth] = roleByContent(nth, heading, columns, roles)));
  // Beside a surname, a column headed "Name" holds first names, and the other way about.
  const lacking = (['first', 'last'] as const).filter((part) => !roles.includes(part));
  const named = roles.map((role) =>
    role === 'name' && lacking.length < 2 ? (lacking[0] ?? 'unused') : role,
  );
  const count = (pattern: RegExp): number => named.filter((role) => pattern.test(role)).length;
  // Of two indexes for one player, only the organiser knows which is today's.
  return named.map((role) => (role === 'index' && count(/index/) > count(/name|first/) ? 'unused' : role));
}

/** Commas and semicolons also part the names of a typed list, and a tab may only indent one. */
function isGrid(rows: string[][], delimiter: string, text: string): boolean {
  const isTyped = !mostly(rows, (cells) => cells.some(isNumber)) || /, |\p{L} [(+]?\d/u.test(text);
  if (rows.length < 2 || (isTyped && ',;'.includes(delimiter))) return false;
  return mostly(rows, (cells) => cells.filter(foldText).length > 1);
}

/** sheet = {title} [headings] {row}. Undefined if the text is not one. */
export function readTable(text: string): Table | undefined {
  for (const delimiter of DELIMITERS.filter((each) => text.includes(each))) {
    const all = delimitedRows(text, delimiter).map(({ cells }) => cells);
    const known = all.slice(0, 12).map((cells) => {
      const roles = cells.length > 1 ? rolesByHeading(cells).filter((role) => role !== 'unused') : [];
      const hasIndex = roles.includes('index') && !/\d|no /i.test(cells.join());
      return roles.some(isNaming) || roles.includes('hole') || hasIndex ? roles.length : 0;
    });
    const header = known.indexOf(Math.max(1, ...known));
    const rows = all.slice(header + 1);
    const split = rows.filter((cells) => cells.length > 1);
    if (split.length * 2 < rows.length || (header < 0 && !isGrid(split, delimiter, text))) continue;

    const width = Math.min(MAX_COLUMNS, Math.max(...all.map((cells) => cells.length)));
    const headings = Array.from({ length: width }, (_, nth) => all[header]?.[nth] ?? '');
    const titles = all.slice(0, Math.max(header, 0)).map((cells) => cells.join(' ').trim());
    return { titles, headings, rows, roles: guessedRoles(headings, rows) };
  }
}
