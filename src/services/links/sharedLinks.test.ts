import { appLinkFor, sharedPathIn } from './sharedLinks';

const server = 'https://golf.example.com';

function read(text) {
  const [path, query] = sharedPathIn(text).split('?');
  return { path, ...Object.fromEntries(new URLSearchParams(query)) };
}

test.each([
  [`${server}/join/ab12`, { server }],
  [`${server}/join/ab12/\n`, { server }],
  [
    `Join Week 3 at Heron Marsh, Sat 9 Jan 08:30: ${server}/join/ab12?roundId=r-1`,
    { server, roundId: 'r-1' },
  ],
  [`Here (${server}/join/ab12?roundId=r-1). See you!`, { server, roundId: 'r-1' }],
  [`Use this:${server}/join/ab12?roundId=r-1.`, { server, roundId: 'r-1' }],
  [`Map: https://maps.example.com/x and <${server}/join/ab12>`, { server }],
  ['golf.example.com/join/ab12', { server: 'golf.example.com' }],
  ['http://192.168.1.20:8080/join/ab12', { server: 'http://192.168.1.20:8080' }],
  [`${server}/join/ab12?server=https://other.example`, { server }],
  [appLinkFor(`${server}/join/ab12?roundId=r-1`), { server, roundId: 'r-1' }],
  ['golftracker:///join/ab12', {}],
])('%j', (text, query) => {
  expect(read(text)).toEqual({ path: 'join/ab12', ...query });
});

test.each([
  `${server}/score/ab12#0f3c`,
  `Team 4: ${server}/score/ab12#0f3c.`,
  appLinkFor(`${server}/score/ab12#0f3c`),
])('the token in %j reaches the app', (text) =>
  expect(read(text)).toEqual({ path: 'score/ab12', server, token: '0f3c' }),
);

test.each([
  '',
  'join us!',
  server,
  `${server}/join/`,
  `${server}/round/1`,
  `${server}/meeting/join/12`,
  'x'.repeat(50_000),
])('text %# holds no link', (text) => expect(sharedPathIn(text)).toBeUndefined());
