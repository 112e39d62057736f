import { Refusal } from '@/contract/refusal';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { userScope } from '../store/scopes';

/** How far a scope has been read. `tag` is that of the commit which wrote this version. */
export interface Position {
  scopeId: string;
  version: number;
  tag: string;
}

export interface Cursor {
  epoch: string;
  positions: Position[];
}

const OWN = 'me';
const CURSOR_FORM = /^[\w-]{1,36}(\.(me|(user:)?[\da-f-]{36})_\d{1,9}_[\da-f]{8}){0,500}$/;

export function encodeCursor({ epoch, positions }: Cursor, userId: string): string {
  const own = userScope(userId);
  const parts = positions.map(({ scopeId, version, tag }) => {
    return `.${scopeId === own ? OWN : scopeId}_${version}_${tag}`;
  });
  return epoch + parts.sort().join('');
}

/** Undefined for the empty cursor of a first pull. */
export function decodeCursor(text: string, userId: string): Cursor | undefined {
  if (text === '') return undefined;
  const [epoch, ...parts] = text.split('.');
  if (parts.length === 0 || !CURSOR_FORM.test(text)) {
    throw new Refusal('invalid', '“since” must be a cursor from an earlier reply.');
  }
  const positions = parts.map((part) => {
    const [scope, version, tag] = part.split('_');
    return { scopeId: scope === OWN ? userScope(userId) : scope, version: Number(version), tag };
  });
  return { epoch, positions };
}

const selectCommit = prepared((db, scopeId: string, version: number) =>
  db
    .selectFrom('commits')
    .select('tag')
    .where('scope_id', '=', scopeId)
    .where('version', '>=', version)
    .orderBy('version')
    .limit(1),
);

export async function tagAt(db: Db, scopeId: string, version: number): Promise<string> {
  return (await selectCommit(db, scopeId, version))[0]?.tag ?? '';
}

/**
 * Undefined unless the database has been restored since the cursor was issued. Then it is the scopes in which the
 * cursor has seen a commit that is gone, which shows even after new writes have taken the counters past it.
 */
export async function lossOf(
  db: Db,
  cursor: Cursor | undefined,
  latest: Cursor,
): Promise<string[] | undefined> {
  if (!cursor) return undefined;
  const lost: string[] = [];
  for (const { scopeId, version, tag } of cursor.positions) {
    const head = latest.positions.find((position) => position.scopeId === scopeId);
    if (tag !== (head?.version === version ? head.tag : await tagAt(db, scopeId, version)))
      lost.push(scopeId);
  }
  return lost.length > 0 || cursor.epoch !== latest.epoch ? lost : undefined;
}
