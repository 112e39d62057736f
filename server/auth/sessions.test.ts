import { DAY, holes, serverForTests } from '../testing/fixtures';
import { PASSWORD } from '../testing/server';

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

const secondPhone = async ({ email }) =>
  server.client((await server.client().send('/auth/login', { email, password: PASSWORD })).token);
const statuses = (...phones) => Promise.all(phones.map(async (phone) => (await phone.get('/me')).status));

test('a session ends once it has gone unused for 180 days', async () => {
  const ana = await server.signUp('Ana');
  const inDrawer = await secondPhone(ana);
  server.clock.now += 179 * DAY;
  expect(await statuses(ana)).toEqual([200]);
  server.clock.now += DAY;
  expect(await statuses(ana, inDrawer)).toEqual([200, 401]);
  server.clock.now += 179 * DAY;
  expect(await statuses(ana, inDrawer)).toEqual([200, 401]);
});

test('signing out other devices spares this one, and other people', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const lost = await secondPhone(ana);
  await ana.send('/auth/logout-others');
  expect(await statuses(ana, lost, ben)).toEqual([200, 401, 200]);
});
