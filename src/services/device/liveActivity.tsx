import type { MatchState } from './widgetContent';

/** Only iOS has live activities. */
export const showMatch: ((match: MatchState | null) => Promise<void>) | undefined = undefined;
