import { foldText } from '@/golf/names';
import type { Role, Table } from '@/golf/paste';

export const ROLE_NAMES: Record<Role, string> = {
  name: 'Name',
  first: 'First name',
  last: 'Last name',
  index: 'Index',
  strokes: 'Strokes',
  tees: 'Tees',
  foursome: 'Foursome',
  start: 'Starting hole',
  status: 'In or out',
  hole: 'A hole',
  total: 'Total',
  date: 'Date',
  unused: 'Not used',
};

const ABOUT_A_PLAYER: Role[] = ['name', 'first', 'last', 'index', 'strokes', 'tees', 'foursome'];
export const LIST_ROLES: Role[] = [...ABOUT_A_PLAYER, 'start', 'status', 'unused'];
export const SCORE_ROLES: Role[] = [...ABOUT_A_PLAYER, 'hole', 'total', 'date', 'status', 'unused'];

/** Several columns may have these. Any other role moves when it is given to a column. */
const REPEATED: Role[] = ['name', 'hole', 'status', 'unused'];

export const columnName = ({ headings }: Table, column: number): string =>
  headings[column] || `Column ${column + 1}`;

export function withRole(roles: readonly Role[], column: number, role: Role): Role[] {
  const isSideBySide = roles.filter((each) => each === 'name' || each === 'first').length > 1;
  const moves = !REPEATED.includes(role) && !isSideBySide;
  return roles.map((each, nth) => (nth === column ? role : moves && each === role ? 'unused' : each));
}

/** The column whose whole numbers, under a plain "Handicap" or no heading, may be indexes or strokes. */
export function unclearHandicaps({ headings, rows }: Table, roles: readonly Role[]): number | undefined {
  return [...roles.keys()].find(
    (column) =>
      ['index', 'strokes'].includes(roles[column]) &&
      !/index|idx|whs|exact|^h ?i$|course|playing/.test(foldText(headings[column])) &&
      !rows.some((cells) => /\d[.,]\d/.test(cells[column])),
  );
}
