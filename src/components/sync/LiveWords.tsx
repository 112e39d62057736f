import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/hooks/session';
import type { LocalState } from '@/services/store/LocalStore';

export interface LiveWordsProps {
  read: (state: LocalState) => string;
}

/** Words inside a `Text` that follow the store at once, even while the screen's redraw waits. */
export function LiveWords({ read }: LiveWordsProps): ReactNode {
  return useStore(useSession().store.state, read);
}
