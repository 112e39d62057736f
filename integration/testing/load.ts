import { score } from '../../server/testing/fixtures';

/**
 * Writers who each send a batch of two scores as soon as their last is answered, until the server goes away
 * or `stop` is called. Hole 18 stays open, so the round never completes.
 */
export function scoreSteadily(users, round) {
  const acknowledged: string[] = [];
  const batches: string[][] = [];
  let waiting = null;
  let stopped = false;

  async function write(user) {
    for (let turn = 0; !stopped; turn++) {
      const scores = [1, 2].map((step) => score(user, ((turn + step) % 17) + 1, (turn % 9) + 1, Date.now()));
      batches.push(scores.map(({ id }) => id));
      const reply = await user.post(`${round.url}/scores`, { scores }).catch(() => undefined);
      if (reply?.status !== 200) return reply?.status;
      acknowledged.push(...reply.body.results.map(({ id }) => id));
      if (acknowledged.length >= waiting?.count) waiting.resolve();
    }
  }

  /** The status that ended each writer, if an answer did. */
  const ended = Promise.all(users.map(write));
  const endedEarly = () => ended.then((statuses) => Promise.reject(new Error(`Writers ended: ${statuses}`)));
  return {
    acknowledged,
    batches,
    ended,
    reach: (count) => Promise.race([new Promise((resolve) => (waiting = { count, resolve })), endedEarly()]),
    stop() {
      stopped = true;
      return ended;
    },
  };
}

export async function storedIds(user, round) {
  return new Set((await user.read(`${round.url}/entries`)).entries.map(({ id }) => id));
}

/** Every acknowledged score is stored, and no batch is stored by halves. */
export function expectNothingLost({ acknowledged, batches }, stored) {
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  expect(batches.filter(([first, second]) => stored.has(first) !== stored.has(second))).toEqual([]);
}
