import type { CommandContext } from '@/contract/apply/types';
import { type Deed, may } from '@/contract/may';
import { useView } from './session';

/** Whether the user may do something to a group or a course. For a round, use `mayIn`. */
export function useMay(deed: Deed, records: Pick<CommandContext, 'group' | 'course'>): boolean {
  return may(deed, { ...records, actor: useView(({ profile }) => profile) });
}
