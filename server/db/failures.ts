const codeOf = (error: unknown): string => String(Object(error).code ?? '');

/** Another writer took the same key or the same locks first, so a second try will see its work. */
export function isLostRace(error: unknown): boolean {
  return /^(SQLITE_CONSTRAINT_(PRIMARYKEY|UNIQUE)|23505|40P01)$/.test(codeOf(error));
}

export function isDiskFull(error: unknown): boolean {
  return /^(SQLITE_FULL|53100|ENOSPC)$/.test(codeOf(error));
}

/** SQLite's codes, PostgreSQL's five-character states, a socket's codes, and pg's own uncoded errors. */
export function isDatabaseFailure(error: unknown): boolean {
  return /^(SQLITE_\w+|[\dA-Z]{5}|E[A-Z]+)$/.test(codeOf(error)) || /connect/i.test(Object(error).message);
}
