import { setImmediate } from 'node:timers/promises';

const POLLS_PER_LULL = 10;
/** A turn of the event loop shorter than this had nothing to do. */
const IDLE_TURN_MS = 0.1;
/** In turns, not time: Node takes one new connection a turn, so slow polls on every turn would starve writes. */
const MOST_TURNS_PUT_OFF = 30;

/** Lets polls go a few at a time, when nothing else is being done. So under load news gathers, and writes do not wait. */
export class Lulls {
  private readonly waiting: (() => void)[] = [];

  next(): Promise<void> {
    return new Promise((resolve) => {
      if (this.waiting.push(resolve) === 1) void this.letAllGo();
    });
  }

  private async letAllGo(): Promise<void> {
    for (let putOff = 0; this.waiting.length > 0;) {
      const turnBegan = performance.now();
      await setImmediate();
      if (performance.now() - turnBegan > IDLE_TURN_MS && ++putOff < MOST_TURNS_PUT_OFF) continue;
      putOff = 0;
      for (const go of this.waiting.splice(0, POLLS_PER_LULL)) go();
    }
  }
}
