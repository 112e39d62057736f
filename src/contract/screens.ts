type ById = { id: string };
/** In a browser the token is the address's fragment, and never a parameter. */
type ByLink = { name: string; token?: string; server?: string };

const at = <Params = undefined>(path: string) => ({ path }) as { path: string; params: Params };

/** Every screen: what it is opened with, and its link. A parameter that is not in the path travels in the query. */
export const screens = {
  SignIn: at('sign-in'),
  Home: at<{ tab?: 'rounds' | 'groups' | 'courses' } | undefined>(''),
  Group: at<ById>('group/:id'),
  NewGroup: at('group/new'),
  PastScores: at<ById>('group/:id/past-scores'),
  Handicaps: at<ById>('group/:id/handicaps'),
  Invite: at<ById & { roundId?: string }>('group/:id/invite'),
  /** `server` is where a shared link came from. */
  Join: at<{ code: string; roundId?: string; server?: string }>('join/:code'),
  NewRound: at<{ groupId?: string; copyOf?: string; tripId?: string } | undefined>('round/new'),
  TrackRound: at('round/track'),
  Round: at<ById>('round/:id'),
  EditRound: at<ById>('round/:id/edit'),
  Attendance: at<ById>('round/:id/who-is-in'),
  Score: at<ById>('round/:id/score'),
  Card: at<ById & { sheet?: 'gaps' | 'paper' }>('round/:id/card'),
  Leaderboard: at<ById>('round/:id/leaderboard'),
  Clubhouse: at<ById>('round/:id/clubhouse'),
  Links: at<ById>('round/:id/links'),
  ScoringLink: at<ByLink>('score/:name'),
  WatchLink: at<ByLink>('watch/:name'),
  EndRound: at<ById>('round/:id/end'),
  /** `share` is set on the phone that finished the round, and opens the share sheet once. */
  Recap: at<ById & { share?: true }>('round/:id/recap'),
  Trip: at<ById>('trip/:id'),
  NewTrip: at<ById>('group/:id/new-trip'),
  EditTrip: at<ById>('trip/:id/edit'),
  Course: at<ById>('course/:id'),
  NewCourse: at<{ name?: string; from?: 'picker' } | undefined>('course/new'),
  EditCourse: at<ById>('course/:id/edit'),
  Stats: at('player/stats'),
  Settings: at('account'),
  Sync: at('account/sync'),
  ResetPassword: at<{ token: string; saved?: true }>('account/reset/:token'),
};

export type Routes = { [Name in keyof typeof screens]: (typeof screens)[Name]['params'] };

/** The first words of the screens' links. The server and the service worker answer these with the app. */
export const screenRoots = [...new Set(Object.values(screens).map(({ path }) => path.split('/')[0]))].filter(
  Boolean,
);
