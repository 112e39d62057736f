import { useMemo } from 'react';
import type { Group } from '@/contract/records';
import { useView } from './session';

/** The user's groups, by name. */
export function useGroups(): Group[] {
  const groups = useView((view) => view.groups);
  return useMemo(() => Object.values(groups).sort((a, b) => a.name.localeCompare(b.name)), [groups]);
}
