import { statfs } from 'node:fs/promises';
import { serverForTests } from './testing/fixtures';

jest.mock('node:fs/promises', () => ({ ...jest.requireActual('node:fs/promises'), statfs: jest.fn() }));

const server = serverForTests({ dataDir: '/data', log: () => {} });

test('the health check fails on a nearly full disk, while writes still succeed', async () => {
  statfs.mockResolvedValue({ bavail: 100, bsize: 4096 });
  await server.signUp('Ana');
  expect(await server.client().get('/health')).toMatchObject({ status: 507, body: { code: 'disk_full' } });
  statfs.mockResolvedValue({ bavail: 100_000, bsize: 4096 });
  expect(await server.client().read('/health')).toEqual({ status: 'ok' });
});
