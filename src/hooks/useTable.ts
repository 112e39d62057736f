import { useState } from 'react';
import type { Contest } from '@/golf/contest';
import { type Table, tablesOf } from '@/presenters/results/tables';

/** Starts on the table that decides the round, and goes back to it if a change of games takes the choice away. */
export function useTable(contest: Contest): [Table, (value: string) => void] {
  const [chosen, choose] = useState<string>();
  const tables = tablesOf(contest);
  return [tables.find(({ value }) => value === chosen) ?? tables[0], choose];
}
