import fc from 'fast-check';
import { NOW, serverForTests } from '../server/testing/fixtures';
import { startTestServer } from '../server/testing/server';
import { history, historyWithRestores } from './testing/histories/plans';
import { playOut } from './testing/histories/playOut';

const server = serverForTests();
const numRuns = Number(process.env.HISTORIES ?? 200);
const seed = Number(process.env.HISTORY_SEED ?? 20270106);

test(
  `in ${numRuns} random histories, no entry is lost and the result is the same in whatever order the phones reconnect`,
  () =>
    fc.assert(
      fc.asyncProperty(history, (steps) => playOut(server, steps)),
      { numRuns, seed, endOnFailure: true },
    ),
  numRuns * 3000,
);

/** A database of its own keeps each backup small. */
async function playOutAlone(steps) {
  const clock = { now: NOW };
  const own = { clock, ...(await startTestServer({ now: () => clock.now })) };
  await playOut(own, steps).finally(own.close);
}

test(
  `in ${Math.ceil(numRuns / 4)} more with restores, every result and entry also comes back as it was`,
  () =>
    fc.assert(fc.asyncProperty(historyWithRestores, playOutAlone), {
      numRuns: Math.ceil(numRuns / 4),
      seed,
      endOnFailure: true,
    }),
  numRuns * 3000,
);
