import { PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import { describeError } from './errors';

test('a client that hangs up is not a server fault, which would be logged', async () => {
  const cutShort = await finished(new PassThrough().destroy()).catch((error) => error);
  expect([describeError(cutShort).status, describeError(new Error('Bug')).status]).toEqual([400, 500]);
});
