import { setImmediate } from 'node:timers/promises';

const POLLS_PER_LULL = 20;
/** A turn of the event loop shorter than `idle` had nothing to do. */
const TURN_MS = { idle: 0.1, longestPutOff: 50 };

/** Lets polls go a few at a time, when nothing else is being done. So under load news gathers, and writes do not wait. */
export class Lulls {
  private readonly waiting: (() => void)[] = [];
  private lastAt = -Infinity;

  next(): Promise<void> {
    return new Promise((resolve) => {
      if (this.waiting.push(resolve) === 1) void this.letAllGo();
    });
  }

  private async letAllGo(): Promise<void> {
    while (this.waiting.length > 0) {
      const turnBegan = performance.now();
      await setImmediate();
      const now = performance.now();
      if (now - turnBegan > TURN_MS.idle && now - this.lastAt < TURN_MS.longestPutOff) continue;
      this.lastAt = now;
      for (const go of this.waiting.splice(0, POLLS_PER_LULL)) go();
    }
  }
}
