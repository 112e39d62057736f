/** The phone app's own kind of link. */
export const APP_SCHEME = 'golftracker';

/** The first part of the path of each link that people send one another. The phone app takes these from any server. */
export const SHARED_LINKS = ['join', 'score', 'watch'];
