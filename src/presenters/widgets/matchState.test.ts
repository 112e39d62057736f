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

test.each([
  ['stableford', {}, [[3], [4], [4], [4]], '4 points', 'Stableford'],
  ['singles', {}, [[4], [3], [5], [4]], '1 UP', 'Singles'],
  ['singles', { holePts: 2 }, [[4], [3], [5], [4]], '1 UP · 2 points', 'Singles'],
  ['scramble', {}, [[3]], 'Net −2', 'Scramble'],
  ['alternateShot', { match: true }, [[5], [], [4]], '1 DN', 'Alternate shot'],
  ['bestNetBall', { teams: 'foursome', count: 2 }, [[3], [4], [6], [6]], 'Best net −3', 'Best Net Ball'],
])('%s with %j', async (format, options, cards, status, name) => {
  const { store, round, ana, ben, cal, dee } = await club();
  round([[ana, ben, cal, dee]], { format, options }).score(...cards);
  expect(matchState(store.view, SATURDAY)).toMatchObject({ status, detail: `${name} · thru 1` });
});

test('a void round has none', async () => {
  const { store, round, ana } = await club();
  const { id, score } = round([[ana]]);
  score([4]);
  store.submit('voidRound', id, { void: true });
  expect(matchState(store.view, SATURDAY)).toBeNull();
});
