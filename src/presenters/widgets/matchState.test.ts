import { matchState } from './matchState';
import { club, HOUR, SATURDAY } from './testing/club';

test.each([
  ['A', '2 UP'],
  ['B', '2 DN'],
])('acceptance 7: team A wins two holes, so team %s’s live activity shows %s', async (team, status) => {
  const { store, round, ana, ben, cal, dee } = await club();
  const match = round([team === 'A' ? [ana, ben, cal, dee] : [cal, dee, ana, ben]], { format: 'bestBall' });
  match.score([3, 5], [5, 3], [4, 4], [4, 4]);
  expect(matchState(store.view, SATURDAY)).toEqual({
    title: 'League 12',
    status,
    detail: 'Best Ball · thru 2',
    path: `/round/${match.id}/score`,
  });
});

test.each([
  ['niners', '8 points'],
  ['skins', '1 skin · 1 carried'],
  ['stroke', 'Net −2'],
])('%s shows "%s"', async (format, status) => {
  const { store, round, ana, ben, cal } = await club();
  round([[ana, ben, cal]], { format }).score([4, 4], [5, 4], [5, 4]);
  expect(matchState(store.view, SATURDAY).status).toBe(status);
});

test('there is none before a round, after it, for one left unfinished, or for a watcher', async () => {
  const { store, round, ana, ben } = await club();
  round([[ben]]).score([4]);
  const mine = round([[ana]]);
  expect(matchState(store.view, SATURDAY)).toBeNull();
  mine.score([4]);
  expect(matchState(store.view, SATURDAY)).not.toBeNull();
  expect(matchState(store.view, SATURDAY + 24 * HOUR)).toBeNull();
  mine.score(Array(9).fill(4));
  expect(matchState(store.view, SATURDAY)).toBeNull();
});
