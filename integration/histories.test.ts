import fc from 'fast-check';
import { serverForTests } from '../server/testing/fixtures';
import { history, playOut } from './testing/histories';

const server = serverForTests();
const numRuns = Number(process.env.HISTORIES ?? 200);
const seed = Number(process.env.HISTORY_SEED ?? 20270106);

test(
  `in ${numRuns} random histories, every phone ends equal to the server and no entry is lost`,
  () =>
    fc.assert(
      fc.asyncProperty(history, (steps) => playOut(server, steps)),
      { numRuns, seed, endOnFailure: true },
    ),
  numRuns * 3000,
);
