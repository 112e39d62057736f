import { randomUUID } from 'node:crypto';
import { LIMITS } from '@/contract/limits';
import { courseBody, holes, league, roundBody, serverForTests } from '../testing/fixtures';

const server = serverForTests();
const tee = (overrides) => ({ id: randomUUID(), name: 'Red', rating: 70, slope: 120, ...overrides });
const found = async (user, query) => (await user.read(`/courses?q=${query}`)).courses.map(({ id }) => id);

/** Ana's group has played a course that Eve, a stranger, added. */
async function sharedCourse() {
  const { ana, ben, createRound } = await league(server);
  const eve = await server.signUp('Eve');
  const body = courseBody({ name: `Gannet ${randomUUID()}` });
  await eve.send('/courses', body);
  const play = async (teeId = body.tees[0].id) =>
    (await createRound([[ana, ben]], { courseId: body.id, teeId })).load();
  return { ana, ben, eve, body, url: `/courses/${body.id}`, play, first: await play() };
}

const asNine = (body) => ({ ...courseBody({ name: body.name }, 9), tees: [{ ...body.tees[0], rating: 36 }] });

test('a course becomes nine holes only while nobody but its author has played it', async () => {
  const { eve, body, url, play, first } = await sharedCourse();
  expect(await eve.post(url, asNine(body))).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('Others play this course as 18 holes') },
  });
  expect((await play()).card).toEqual(first.card);

  const own = await eve.send('/courses', courseBody());
  await eve.send('/rounds', roundBody(own, null, [[eve]]));
  expect((await eve.send(`/courses/${own.id}`, asNine(own))).holes).toBe(9);
});

test('its author’s new pars change no round, and cannot spoil another’s tees', async () => {
  const { ana, eve, body, url, play, first } = await sharedCourse();
  const par = body.par.with(0, 6);
  await eve.send(url, { ...body, par });
  expect(await ana.read(`/rounds/${first.id}`)).toEqual(first);
  expect((await play()).card.par).toEqual(par);

  await ana.send(`${url}/tees`, tee());
  const allSixes = { ...body, par: par.map(() => 6), tees: [{ ...body.tees[0], rating: 90 }] };
  expect((await eve.post(url, allSixes)).status).toBe(400);
});

test('neither a stranger nor the author can use up the room for tees, even by deleting theirs', async () => {
  const { ana, eve, url, play } = await sharedCourse();
  const rex = await server.signUp('Rex');
  for (let count = 1; count < LIMITS.teesPerCourse; count++) await eve.send(`${url}/tees`, tee());
  for (const junk of holes(LIMITS.teesOnOthersCourse).map(() => tee())) {
    await rex.send(`${url}/tees`, junk);
    await rex.send(`${url}/tees/delete`, junk);
  }
  for (const user of [eve, rex]) expect((await user.post(`${url}/tees`, tee())).status).toBe(413);

  const gold = tee({ name: 'Gold' });
  const course = await ana.send(`${url}/tees`, gold);
  expect((await play(gold.id)).teeName).toBe('Gold');
  expect(await eve.send(url, course)).toEqual(course);
});

test('what a group has played comes first in its search, under copies and under another name', async () => {
  const { ben, eve, body, url } = await sharedCourse();
  for (let copies = 0; copies < 50; copies++)
    await eve.send('/courses', courseBody({ name: body.name, town: 'E' }));
  expect(await found(eve, body.name)).not.toContain(body.id);
  for (const query of [body.name, 'gannet', '']) expect((await found(ben, query))[0]).toBe(body.id);

  await eve.send(url, { ...body, name: 'Zzz' });
  for (const query of ['gannet', 'zzz']) expect((await found(ben, query))[0]).toBe(body.id);
});

test('tees are corrected and deleted by whoever added them alone, and stay playable', async () => {
  const { ana, ben, eve, body, url, play } = await sharedCourse();
  const red = tee();
  await ben.send(`${url}/tees`, red);
  const round = await play(red.id);
  for (const user of [ana, eve]) {
    for (const change of ['edit', 'delete'])
      expect((await user.post(`${url}/tees/${change}`, red)).status).toBe(403);
  }
  const spoiled = { ...body, tees: [...body.tees, { ...red, slope: 155 }] };
  expect((await eve.send(url, spoiled)).tees[1]).toMatchObject({ slope: 120, addedBy: ben.id });

  expect((await ben.post(`${url}/tees/edit`, { ...red, rating: 35 })).status).toBe(400);
  await ben.send(`${url}/tees/edit`, { ...red, rating: 71.5 });
  expect([(await ana.read(`/rounds/${round.id}`)).card.rating, (await play(red.id)).card.rating]).toEqual([
    70, 71.5,
  ]);

  for (const path of ['tees/delete', 'tees/delete', 'tees']) await ben.send(`${url}/${path}`, red);
  expect((await eve.send(url, spoiled)).tees).toMatchObject([{ name: 'White' }]);
  expect((await play(red.id)).card).toMatchObject({ rating: 71.5, slope: 120 });
  expect((await eve.post(`${url}/tees/delete`, body.tees[0])).body.message).toMatch(/at least one/);
});

test('a deleted course leaves everyone’s search but theirs who have played it', async () => {
  const { ana, ben, eve, body, url, play, first } = await sharedCourse();
  expect((await ana.post(`${url}/delete`)).status).toBe(403);
  await eve.send(`${url}/delete`);
  await eve.send('/courses', body);
  expect((await eve.post(url, body)).status).toBe(409);
  await ana.send(`${url}/tees`, tee());

  expect([await found(eve, body.name), await found(ben, body.name)]).toEqual([[], [body.id]]);
  expect((await play()).card).toEqual(first.card);
});

test('an account stops at 5,000 courses', async () => {
  const [ana, eve] = [await server.signUp('Ana'), await server.signUp('Eve')];
  const rows = holes(LIMITS.coursesPerUser - 1).map(() => ({
    id: randomUUID(),
    created_by: eve.id,
    record: '{}',
  }));
  await server.db.insertInto('courses').values(rows).execute();
  const last = courseBody();
  const statuses = [];
  for (const [user, body] of [
    [eve, last],
    [eve, last],
    [eve, courseBody()],
    [ana, courseBody()],
  ]) {
    statuses.push((await user.post('/courses', body)).status);
  }
  expect(statuses).toEqual([200, 200, 413, 200]);
});
