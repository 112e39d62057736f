import { holes, serverForTests } from '../testing/fixtures';

const server = serverForTests();

test('calls that arrive together each get their own user, or their own 401', async () => {
  const users = await Promise.all(holes(60).map((nth) => server.signUp(`Player ${nth}`)));
  await users[0].send('/auth/logout');
  const callers = users.flatMap((user) => [user, user, server.client('unknown')]);
  const replies = await Promise.all(callers.map((caller) => caller.get('/me')));
  expect(replies.map(({ status, body }) => body.id ?? status)).toEqual(
    callers.map(({ id }) => (id && id !== users[0].id ? id : 401)),
  );
});
