import { useMemo } from 'react';
import type { Group } from '@/contract/records';
import { type Claimable, claimableGuests } from '@/presenters/joining';
import { useSession, useView } from './session';
import { useAttempt } from './useAttempt';
import { useViewInFront } from './useViewInFront';

export function useClaimable(group: Group): Claimable[] {
  const rounds = useViewInFront((view) => view.rounds);
  const profileId = useView((view) => view.profile.id);
  return useMemo(() => claimableGuests(group, Object.values(rounds), profileId), [group, rounds, profileId]);
}

interface ClaimChange {
  busy: boolean;
  problem: string | null;
  change: (playerKey: string, intoKey?: string) => Promise<boolean>;
}

/** Takes over a name-only player, undoes that, or merges two. All rewrite past rounds, so they need the server. */
export function useClaimChange(groupId: string, path: 'claims' | 'claims/undo' | 'merges'): ClaimChange {
  const { api, sync } = useSession();
  const { run, ...attempt } = useAttempt();
  const change = (playerKey: string, intoKey?: string) =>
    run(async () => {
      // A player added a moment ago must reach the server first.
      if (intoKey) await sync.syncNow();
      await api.post(`/groups/${groupId}/${path}`, { playerKey, intoKey });
      await sync.syncNow();
    });
  return { ...attempt, change };
}
