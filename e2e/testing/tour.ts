import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { guest, PAR } from './seed';

/** A club whose every name is about as long as a name may be. */
export async function longNamedClub(seed) {
  const [admin, ...members] = await Promise.all([
    seed.user('Maximiliana Featherstonehaugh-Wolfeschle', 12.4),
    seed.user('Christopher Montgomery-Cholmondeley III', -2.2),
    seed.user('Jo', 54),
  ]);
  const guests = ['Bartholomew Oyelaran', 'Wilhelmina Wojciecho', 'Al', 'Annabel de la Fuente', 'Siobhán'];
  const [a, b, c, d, e] = guests.map((name, nth) => guest(name, nth ? nth * 7.3 : null));
  const foursomes = [
    [admin, members[0], a, b],
    [members[1], c, d, e],
  ];
  const group = await seed.group(
    admin,
    members,
    'The Honourable Company of Saturday Morning Hackers and Friends',
  );
  const course = await seed.course(admin, {
    name: 'Royal Llanfairpwllgwyngyll and District Golf and Country Club, Championship',
    town: 'Llanfairpwllgwyngyllgogerychwyrndrobwll',
    slope: 131,
    tees: [{ id: randomUUID(), name: 'Championship Black', rating: 73.4, slope: 141 }],
  });

  async function round(format, days, holes, options = {}) {
    const name = `The Lady Captain’s Midsummer Invitational Charity Trophy, ${format}`;
    const teeTime = addDays(Date.now(), days).toISOString();
    const made = await seed.round(admin, foursomes, { group, course, format, name, teeTime, ...options });
    const card = (nth) => PAR.slice(0, holes).map((par, hole) => par - 1 + ((hole * (nth + days + 99)) % 5));
    const cards = foursomes.flat().map((player, nth) => [player, card(nth)]);
    if (holes > 0) await seed.scores(admin, made, cards);
    return `/round/${made.id}`;
  }

  const played = await round('stroke', -2, 18);
  const match = await round('bestBall', -40, 18);
  await round('skins', -70, 18);
  const wolf = await round('wolf', -1, 3);
  const live = await round('skins', 0, 11);
  const upcoming = await round('bestNetBall', 3, 0, { confirmed: false });
  const trip = await admin.post('/trips', {
    id: randomUUID(),
    groupId: group.id,
    name: 'The Honourable Company’s Twenty-Fifth Autumn Tour of the Outer Hebrides',
    roundIds: [played, match, live].map((path) => path.split('/').pop()),
    standing: 'net',
    teams: ['The Lady Captain’s Invincible Irregulars', 'Us'].map((name, side) => ({
      id: randomUUID(),
      name,
      playerKeys: foursomes.flatMap((four) => four.slice(2 * side, 2 * side + 2).map(({ id }) => id)),
    })),
  });
  await admin.post(`/groups/${group.id}`, { handicaps: {}, season: { bestOf: 1 } });
  const onUpcoming = (path, body) => admin.post(`${upcoming.replace('round', 'rounds')}/${path}`, body);
  const substitute = { kind: 'guest', playerKey: randomUUID(), guestName: 'Konstantinos Papadak' };
  await onUpcoming('substitutes', { playerKey: b.id, substitute });
  await onUpcoming('answers', { playerKey: d.id, playing: false });
  const { code } = await admin.post(`/groups/${group.id}/invites`);
  const paths = { group: `/group/${group.id}`, course: `/course/${course.id}`, join: `/join/${code}` };
  const linkTo = async (body) =>
    (await admin.post(`${live.replace('round', 'rounds')}/links`, body)).url.replace(/.*?\/\/[^/]+/, '');
  const [{ id: foursomeId }] = (await admin.get(live.replace('round', 'rounds'))).foursomes;
  const links = { scoringLink: await linkTo({ foursomeId }), watchLink: await linkTo({}) };
  return {
    admin,
    paths: { ...paths, ...links, played, match, wolf, live, upcoming, trip: `/trip/${trip.id}` },
  };
}

/** An address, then the buttons or tabs to press there. Each press leads to another view to look at. */
type Stop = [path: string, ...presses: (string | RegExp)[]];

/** What the club's admin sees, by screen. */
export const adminStops = ({
  group,
  course,
  played,
  match,
  wolf,
  live,
  upcoming,
  trip,
}): Record<string, Stop[]> => ({
  Home: [['/', 'Groups', 'Courses']],
  Handicaps: [[`${group}/handicaps`, 'Which cards count', 'Close', /^Christopher/, 'Override']],
  Attendance: [[`${upcoming}/who-is-in`, /^Change the substitute/], [`${played}/who-is-in`]],
  Group: [
    [group, 'Scoring', 'Close', 'Is it fair?', 'Close', 'Share the season', 'Close', /\. You, /],
    [group, 'Group settings', 'Close', 'Tournaments', 'Players', 'Manage Jo', 'Remove from group'],
  ],
  NewGroup: [['/group/new', 'Create']],
  Invite: [[`${group}/invite`]],
  PastScores: [[`${group}/past-scores`]],
  NewRound: [
    ['/round/new', 'Rotate'],
    [
      '/round/new',
      /between foursomes$/,
      'Close',
      /^Royal/,
      'Close',
      /% handicap/,
      'Options and stake',
      'Close',
      /^You, /,
    ],
  ],
  EditRound: [[`${upcoming}/edit`, 'Players', 'Close', 'Paste list']],
  TrackRound: [['/round/track', /^Game settings/]],
  Round: [
    [live, /^More options/, 'Add a side game or award', 'Awards'],
    [upcoming, /^Maximiliana.*: /, 'Close', /^Change index for Max/],
  ],
  Score: [
    [`${live}/score`, /^Hole 12/, 'Close', /^Scoring for/, 'Close', /^Score for Chris/],
    [`${wolf}/score`, 'Previous hole', 'Who entered what'],
  ],
  Card: [[`${live}/card`]],
  Leaderboard: [[`${live}/leaderboard`, /You, handicap/]],
  Clubhouse: [[`${match}/clubhouse`]],
  Links: [[`${upcoming}/links`, /^Foursome 1/]],
  EndRound: [[`${live}/end`]],
  Recap: [
    [`${played}/recap`, 'Share'],
    [`${match}/recap`, /You, handicap/],
  ],
  Trip: [[trip, /^\S+, You, /, 'Close', 'Share', 'Close', 'Rounds']],
  NewTrip: [[`${group}/new-trip`, /^Rounds/, 'Close', 'Create']],
  EditTrip: [[`${trip}/edit`, 'More options', /^Pick the teams/]],
  Course: [[course, 'Add tees', /^Nines, own pars/]],
  NewCourse: [['/course/new', 'Save course']],
  EditCourse: [[`${course}/edit`]],
  Stats: [['/player/stats']],
  Settings: [['/account', /^Edit profile/, 'Close', 'Change password', 'Close', 'Delete account']],
  Sync: [['/account/sync']],
});

/** What the admin sees with no signal and a score waiting to be sent. */
export const offlineStops = ({ group, live }): Stop[] => [
  [`${live}/score`, /^Add a stroke for Chris/, 'Card', 'Leaderboard', '1 pending', 'Home'],
  [`${group}/invite`],
];

/** What someone with no account sees. */
export const visitorStops = ({ join, scoringLink, watchLink }): Record<string, Stop[]> => ({
  SignIn: [['/', 'Sign in', 'Forgot password?']],
  ResetPassword: [['/account/reset/gone', 'Save and sign in']],
  Join: [[join], ['/join/gone']],
  ScoringLink: [[scoringLink, 'Home', 'Foursomes and handicaps']],
  WatchLink: [[watchLink], ['/watch/gone']],
});

/** What someone with no groups or rounds sees. */
export const newcomerStops = ({ group, live, join }): Stop[] => [
  ['/', 'Groups', 'Courses', 'Stats'],
  ['/round/new'],
  [group],
  [live],
  [join],
];

/** Calls `look` at each stop and after each press but Close, with a name for the view. */
export async function tour(page, stops: Stop[], look) {
  async function settled(name) {
    await page.getByRole('heading').first().waitFor();
    await page.locator('[role=progressbar]').first().waitFor({ state: 'detached' });
    await look(name);
  }
  for (const [path, ...presses] of stops) {
    await page.goto(path);
    await settled(path);
    for (const name of presses) {
      const wanted = { name, exact: typeof name === 'string' };
      await page.getByRole('button', wanted).or(page.getByRole('tab', wanted)).last().click();
      if (name !== 'Close') await settled(`${path}, after ${name}`);
    }
  }
}
