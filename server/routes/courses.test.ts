import { randomUUID } from 'node:crypto';
import { courseBody, holes, serverForTests } from '../testing/fixtures';

const server = serverForTests();
const tee = (overrides) => ({ id: randomUUID(), name: 'Red', rating: 70, slope: 120, ...overrides });
const search = async (user, query) =>
  (await user.read(`/courses?q=${encodeURIComponent(query)}`)).courses.map(({ name }) => name);

test('acceptance 9: a duplicate stroke index is refused, and the corrected course appears in search', async () => {
  const ben = await server.signUp('Ben');
  const body = courseBody({ name: 'Curlew Common' });
  expect(await ben.post('/courses', { ...body, strokeIndex: [...holes(17), 5] })).toMatchObject({
    status: 400,
    body: { message: 'Holes 5 and 18 both have stroke index 5, and 18 is missing.' },
  });
  expect(await search(ben, 'curlew')).toEqual([]);

  const course = await ben.send('/courses', body);
  const tees = [{ ...body.tees[0], courseId: body.id }];
  expect(course).toEqual({ ...body, lat: null, lon: null, createdBy: ben.id, tees });
  const cal = await server.signUp('Cal');
  expect(await cal.read('/courses?q=curlew')).toEqual({ courses: [course] });
  expect(await cal.read(`/courses/${body.id}`)).toEqual(course);
});

test.each([
  ['a par of 2', { par: [2, ...Array(17).fill(4)] }, 18, /Hole 1 needs a par from 3 to 6/],
  ['a par of 7', { par: [...Array(17).fill(4), 7] }, 18, /Hole 18 needs a par/],
  ['too few pars', { par: [4, 4] }, 18, /2 pars for 18 holes/],
  ['12 holes', { holes: 12 }, 18, /9 or 18/],
  ['a slope of 54', { tees: [tee({ slope: 54 })] }, 18, /55 to 155/],
  ['a slope of 156', { tees: [tee({ slope: 156 })] }, 18, /55 to 155/],
  ['an 18-hole rating on 9 holes', { tees: [tee()] }, 9, /18-hole rating/],
  ['stroke indexes 1, 3 … 17', { strokeIndex: holes(9).map((hole) => 2 * hole - 1) }, 9, /from 1 to 9/],
  ['no tees', { tees: [] }, 18, /at least one set/],
  ['a latitude of 91', { lat: 91 }, 18, /Latitude/],
])('a course with %s is refused, with the cause', async (_fault, overrides, holeCount, cause) => {
  const { status, body } = await (
    await server.signUp('Ben')
  ).post('/courses', courseBody(overrides, holeCount));
  expect([status, body.message]).toEqual([400, expect.stringMatching(cause)]);
});

test('anyone adds tees, and a correction by the author keeps them', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const body = courseBody({ name: 'Plovre Hill' });
  await ana.send('/courses', body);
  await ben.send(`/courses/${body.id}/tees`, tee());
  const corrected = await ana.send(`/courses/${body.id}`, { ...body, name: 'Plover Hill' });
  expect(corrected.tees.map(({ name }) => name)).toEqual(['White', 'Red']);
  expect([await search(ben, 'plovre'), await search(ben, 'plover')]).toEqual([[], ['Plover Hill']]);
});

describe('search', () => {
  let ana;
  beforeAll(async () => {
    ana = await server.signUp('Ana');
    for (const [name, town] of [
      ['Royal Oak', 'Leeds'],
      ['Cloak Park', 'Bath'],
      ['Oakmont Fields', 'Derry'],
      ['Oak', 'A town with a very long name'],
      ['St Andrew’s Links', 'Fife'],
      ['Søllerød', 'København'],
      ['霞ヶ関', '川越'],
      ...holes(55).map((nth) => [`Dunes ${nth}`, 'Sandwich']),
    ]) {
      await ana.send('/courses', courseBody({ name, town }));
    }
  });

  test.each([
    ['oak', ['Oak', 'Oakmont Fields', 'Royal Oak', 'Cloak Park']],
    ['LEEDS  royal', ['Royal Oak']],
    ['st. andrews', ['St Andrew’s Links']],
    ['standrews', ['St Andrew’s Links']],
    ['sollerod kobenhavn', ['Søllerød']],
    ['川越', ['霞ヶ関']],
    ['oak fife', []],
    ["%roy%'; --", ['Royal Oak']],
  ])('%s', async (query, names) => {
    expect(await search(ana, query)).toEqual(names);
  });

  test('gives at most 50, with or without a query', async () => {
    expect(await search(ana, 'dunes')).toHaveLength(50);
    expect((await ana.read('/courses')).courses).toHaveLength(50);
    expect((await ana.get(`/courses?q=${'a'.repeat(201)}`)).status).toBe(400);
  });
});
