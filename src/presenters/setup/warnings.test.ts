import { club, PAR, saturday } from './testing/club';
import { cardChangesText } from './warnings';

test('the form says what has changed on the holes to be played since the group’s last round there', async () => {
  const { store, create, next, course, venue } = await club();
  const history = [create({ teeTime: saturday(-1), nine: 'back' })];
  const notice = (changes) => cardChangesText(next({ nine: null, ...changes }), history);
  const listed = store.view.courses[venue.courseId];
  expect(notice()).toBeUndefined();

  store.submit('editCourse', listed.id, { ...listed, par: PAR.with(0, 5).with(3, 3) });
  expect(notice()).toBe('The card has changed since League 1: the par of holes 1 and 4.');
  expect([notice({ nine: 'back' }), notice(course().venue)]).toEqual([undefined, undefined]);

  const strokeIndex = listed.strokeIndex.toReversed();
  store.submit('editCourse', listed.id, {
    ...listed,
    strokeIndex,
    tees: [{ ...listed.tees[0], slope: 140 }],
  });
  expect(notice()).toBe(
    'The card has changed since League 1: the stroke index of holes 1–18; the rating or slope.',
  );
  history.unshift(create());
  expect(notice()).toBeUndefined();
});
