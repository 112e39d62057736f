import { likelyDuplicates } from './duplicates';
import { firstCourseNames, lastTees, listCourses, teesOnOffer, usualTee } from './listing';

const course = (name, town = 'Millbrook', par = [4]): never =>
  ({ id: name, name, town, par, strokeIndex: [1], tees: [{ id: 'white' }, { id: 'red' }] }) as never;
const round = (courseId, teeId, day) => ({ courseId, teeId, teeTime: `2027-05-0${day}` }) as never;
const names = (courses) => courses.map(({ name }) => name);

test('courses run from the latest played to the server’s, each once, with their last tees', () => {
  const cached = Object.fromEntries(['Oak', 'Elm', 'Yew', 'Fir'].map((name) => [name, course(name)]));
  const played = lastTees([round('Yew', 'white', 1), round('Oak', 'white', 2), round('Yew', 'red', 3)]);
  const { recent, others } = listCourses('', cached, [course('Ash'), course('Oak')], played);
  expect([names(recent), names(others)]).toEqual([
    ['Yew', 'Oak'],
    ['Elm', 'Fir', 'Ash'],
  ]);
  expect([usualTee(cached.Yew, played).id, usualTee(cached.Elm, played).id]).toEqual(['red', 'white']);
});

test('what was played is still offered once its author has renamed or deleted it, and nothing else deleted is', () => {
  const deletedTees = [{ id: 'gold' }, { id: 'blue' }];
  const cached = {
    Oak: { ...course('Oak'), name: 'Zzz', deleted: true, deletedTees },
    Oaks: { ...course('Oaks'), deleted: true },
  };
  const rounds = [{ ...round('Oak', 'gold', 1), courseName: 'Oak' }];
  const played = lastTees(rounds);
  expect(listCourses('oak', cached, [], played, firstCourseNames(rounds))).toEqual({
    recent: [cached.Oak],
    others: [],
  });
  expect(usualTee(cached.Oak, played).id).toBe('gold');
  expect(teesOnOffer(cached.Oak, 'gold').map(({ id }) => id)).toEqual(['white', 'red', 'gold']);
});

test.each([
  ['St. Andrews Old Course', 'St Andrews', [5], true],
  ['saint andrews old', 'St Andrews, Scotland', [5], true],
  ['The Old Course', '', [5], true],
  ['St Andrews Old', 'Fife', [4], true],
  ['St Andrews Old', 'Chicago', [5], false],
  ['St Andrews New Course', 'St Andrews', [5], false],
  ['Golf Club', 'St Andrews', [4], false],
])('%s in "%s" with pars %j is a likely duplicate: %s', (name, town, par, expected) => {
  const listed = [course('St Andrews Old Course', 'St Andrews')];
  expect(likelyDuplicates(course(name, town, par), listed)).toEqual(expected ? listed : []);
});
