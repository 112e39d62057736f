import { ServerRefusal } from '../api/client';

/** Under the 30 s at which some proxies give up. */
export const HOLD_SECONDS = 28;

const MS = {
  /** From one poll to the next, unless news is wanted at once. */
  poll: 2000,
  unheldPollOffRound: 5000,
  firstRetry: 500,
  longestRetry: 3000,
  longestSlowRetry: 30_000,
  restFromHolding: 10 * 60_000,
};
const CUTS_BEFORE_RESTING = 2;

export interface Interest {
  /** A round is on screen. */
  watching: boolean;
  /** So many are playing that news never stops, and is better gathered. */
  crowded: boolean;
  connected: boolean;
}

/** Learns from each try how soon to make the next, and whether the server should hold it. */
export class Pace {
  private last: 'news' | 'quiet' | 'unanswered' | 'refused' | 'unknown' = 'unknown';
  private startedAt = 0;
  private held = false;
  private failures = 0;
  private cuts = 0;
  private holdsFrom = 0;

  /** A held poll's silence proves nothing, so one is made only on a line that has just worked. */
  get mayHold(): boolean {
    return (this.last === 'news' || this.last === 'quiet') && performance.now() >= this.holdsFrom;
  }

  forgetLine(): void {
    this.last = 'unknown';
    this.failures = 0;
  }

  started(held: boolean): void {
    this.startedAt = performance.now();
    this.held = held;
  }

  succeeded(broughtNews: boolean): void {
    this.last = this.held && !broughtNews ? 'quiet' : 'news';
    this.failures = 0;
    if (this.last === 'quiet') this.cuts = 0;
  }

  /** A held poll may have been cut by a proxy: the plain one that follows tells whether more is wrong. */
  failed(error: unknown): void {
    if (this.held) {
      this.last = 'unknown';
      if (++this.cuts >= CUTS_BEFORE_RESTING) this.holdsFrom = performance.now() + MS.restFromHolding;
      return;
    }
    if (this.last === 'unknown') this.cuts = this.holdsFrom = 0;
    this.last = error instanceof ServerRefusal ? 'refused' : 'unanswered';
    this.failures++;
  }

  nextDelay({ watching, crowded, connected }: Interest): number {
    if (this.failures > 0) {
      // A device that reports no network may still reach a server of its own, so it keeps trying, slowly.
      if (!connected) return MS.longestSlowRetry;
      const longest = watching || this.last === 'unanswered' ? MS.longestRetry : MS.longestSlowRetry;
      return Math.min(longest, MS.firstRetry * 2 ** this.failures) * (0.5 + Math.random() / 2);
    }
    const isEager = this.last === 'news' && this.mayHold && watching && !crowded;
    if (isEager || this.last === 'unknown') return 0;
    const interval = watching || this.mayHold ? MS.poll : MS.unheldPollOffRound;
    return Math.max(0, this.startedAt + interval - performance.now());
  }
}
