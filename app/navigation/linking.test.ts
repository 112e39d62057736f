import { linking } from './linking';

jest.mock('expo-linking', () => ({ createURL: () => 'golftracker://' }));

test.each([
  ['/', 'Home', undefined],
  ['/round/new?groupId=g1', 'NewRound', { groupId: 'g1' }],
  ['/round/track', 'TrackRound', undefined],
  ['/round/r1', 'Round', { id: 'r1' }],
  ['/round/r1/score', 'Score', { id: 'r1' }],
  ['/group/new', 'NewGroup', undefined],
  ['/course/new', 'NewCourse', undefined],
  ['/join/abc?roundId=r1', 'Join', { code: 'abc', roundId: 'r1' }],
])('%s opens %s', (path, name, params) => {
  const route = linking.getStateFromPath(path, linking.config).routes.at(-1);
  expect([route.name, route.params]).toEqual([name, params]);
});
