import { randomUUID } from 'node:crypto';

export const PASSWORD = 'a long password';
export const PAR = [4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 3, 4, 5, 4];
export const STROKE_INDEX = [7, 3, 17, 11, 1, 9, 15, 13, 5, 8, 18, 12, 2, 6, 16, 10, 14, 4];
const NINE_STROKE_INDEX = [4, 2, 9, 6, 1, 5, 8, 7, 3];

export const guest = (name, handicapIndex = null) => ({
  id: randomUUID(),
  name,
  handicapIndex,
  isGuest: true,
});

const refOf = (player) => ({
  playerKey: player.id,
  kind: player.isGuest ? 'guest' : 'member',
  profileId: player.isGuest ? null : player.id,
  guestName: player.isGuest ? player.name : null,
  indexUsed: player.handicapIndex,
  teeId: player.teeId,
});

/** Sets a scene through the API, as an outside client would. */
export function seeder(url) {
  async function call(token, path, body?) {
    const reply = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: body && JSON.stringify(body),
    });
    const json = await reply.json();
    if (!reply.ok) throw new Error(`${path}: ${reply.status} ${json.message}`);
    return json;
  }

  async function account(path, { email, ...details }) {
    const { token, profile } = await call(null, path, { email, password: PASSWORD, ...details });
    return {
      id: profile.id,
      name: profile.displayName,
      email,
      handicapIndex: profile.handicapIndex,
      token,
      get: (path) => call(token, path),
      post: (path, json = {}) => call(token, path, json),
    };
  }

  const user = (displayName, handicapIndex = null) =>
    account('/auth/register', { email: `${randomUUID()}@example.com`, displayName, handicapIndex });

  /** Acts for someone who registered in the app. */
  const signIn = ({ email }) => account('/auth/login', { email });

  /** Slope 113 and a rating of par unless told otherwise, so that a playing handicap equals the index. */
  function course(by, { holes = 18, slope = 113, rating = holes * 4, ...details } = {}) {
    return by.post('/courses', {
      id: randomUUID(),
      name: 'Alder Creek',
      town: 'Millbrook',
      holes,
      par: PAR.slice(0, holes),
      strokeIndex: holes === 18 ? STROKE_INDEX : NINE_STROKE_INDEX,
      tees: [{ id: randomUUID(), name: 'White', rating, slope }],
      ...details,
    });
  }

  async function group(admin, members = [], name = 'Saturday League') {
    const made = await admin.post('/groups', { id: randomUUID(), name });
    const { code } = await admin.post(`/groups/${made.id}/invites`);
    for (const member of members) await member.post(`/invites/${code}/accept`);
    return made;
  }

  /** `foursomes` holds users and guests. A group and a course are made unless given; `group: null` is solo. */
  async function round(admin, foursomes, options = {}) {
    const { confirmed = true, group: givenGroup, course: givenCourse, ...details } = options;
    const players = foursomes.flat();
    const members = players.filter((player) => !player.isGuest && player !== admin);
    const inGroup = givenGroup === undefined ? await group(admin, members) : givenGroup;
    const venue = givenCourse ?? (await course(admin));
    const made = await admin.post('/rounds', {
      id: randomUUID(),
      groupId: inGroup?.id ?? null,
      name: 'Saturday League 12',
      courseId: venue.id,
      teeId: venue.tees[0].id,
      teeTime: new Date().toISOString(),
      format: 'stroke',
      foursomes: foursomes.map((foursome) => ({ id: randomUUID(), playerRefs: foursome.map(refOf) })),
      ...details,
    });
    if (!confirmed) return made;
    return admin.post(`/rounds/${made.id}/confirmations`, { entries: players.map(refOf) });
  }

  /** `cards` pairs each player with their strokes from hole 1; 0 leaves a hole out. */
  function scores(by, { id }, cards) {
    const updatedAt = new Date().toISOString();
    const items = cards.flatMap(([player, card]) =>
      card.map((strokes, i) => ({ id: randomUUID(), playerKey: player.id, hole: i + 1, strokes, updatedAt })),
    );
    return by.post(`/rounds/${id}/scores`, { scores: items.filter(({ strokes }) => strokes) });
  }

  return { user, signIn, course, group, round, scores };
}
