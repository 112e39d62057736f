import { createGroup, serverForTests } from '../testing/fixtures';
import { PASSWORD } from '../testing/server';

const server = serverForTests({ inviteOnly: true });

const details = (name) => ({ email: `${name}@example.com`, password: PASSWORD, displayName: name });
const register = (name, inviteCode) =>
  server.client().post('/auth/register', { ...details(name), inviteCode });

test('where sign-up is by invite, every account after the first needs a link that works', async () => {
  const ana = server.client((await register('ana')).body.token);
  const refused = await register('eve');
  expect(refused).toMatchObject({
    status: 403,
    body: { message: expect.stringContaining('need an invite') },
  });
  expect((await register('ana')).body).toEqual(refused.body);

  const group = await createGroup(ana);
  expect((await register('eve', 'abc123')).status).toBe(404);
  expect((await register('ben', group.code.toUpperCase())).status).toBe(200);
  await ana.send(`${group.url}/invites/withdraw`);
  expect((await register('eve', group.code)).status).toBe(404);
  expect((await server.client().post('/auth/login', details('ben'))).status).toBe(200);
});
