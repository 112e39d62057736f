import { useMemo } from 'react';
import type { Group } from '@/contract/records';
import { inNameOrder } from '@/golf/names';
import { useView } from './session';

/** The user's groups, by name. */
export function useGroups(): Group[] {
  const groups = useView((view) => view.groups);
  return useMemo(() => inNameOrder(Object.values(groups)), [groups]);
}
