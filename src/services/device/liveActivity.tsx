import type { MatchState } from '../glance/matchState';

/** Only iOS has live activities. */
export const showMatch: ((match: MatchState | null) => Promise<void>) | undefined = undefined;
