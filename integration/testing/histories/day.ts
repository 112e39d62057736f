import { createHash, randomUUID } from 'node:crypto';
import { ballsOf } from '@/golf/balls';
import { holesOf, usesPicks } from '@/golf/contest';
import { playingOrder } from '@/golf/order';
import {
  courseBody,
  createGroup,
  guest,
  iso,
  keyOf,
  roundBody,
  score,
} from '../../../server/testing/fixtures';
import { Phone } from '../Phone';

/** Ids break ties, so they begin alike each time that a plan is played. */
function idMaker(suffix) {
  let made = 0;
  return () =>
    createHash('md5')
      .update(String(made++))
      .digest('hex')
      .replace(/^(.{8})(.{4})(.{4})(.{4}).*/, `$1-$2-$3-$4-${suffix}`);
}

/** All but the last two holes of each foursome, entered in the order played. */
function earlyHoles(round, orders, now) {
  const batch = { scores: [], wolfPicks: [] };
  for (const foursome of round.foursomes) {
    orders[foursome.id].slice(0, -2).forEach((hole, turn) => {
      const at = now - 100 + turn;
      const scores = ballsOf(round, foursome).map((ball, nth) =>
        score(ball, hole, 4 + ((hole + nth) % 3), at),
      );
      batch.scores.push(...scores);
      if (!usesPicks(round)) return;
      const pick = { foursomeId: foursome.id, hole, partnerKey: null, updatedAt: iso(at) };
      batch.wolfPicks.push({ ...pick, id: randomUUID() });
    });
  }
  return batch;
}

/** The plan's round and its phones. The first is the admin's. */
export async function setUp(
  server,
  { round: { game, foursomes, ...settings }, skews, unconfirmed, prefilled },
) {
  const users = [];
  const draw = foursomes.map(() => []);
  const names = ['Ana', 'Ben', 'Cal', 'Dee', 'Eli', 'Fay', 'Gus', 'Hal'];
  for (let place = 0; place < 4; place++) {
    for (const players of draw.filter((_, nth) => place < foursomes[nth].size)) {
      const [name, index] = [names.shift(), 26 - names.length * 4];
      const hasPhone = users.length < skews.length;
      if (hasPhone) users.push(await server.signUp(name, index));
      players.push(hasPhone ? users.at(-1) : guest(name, index));
    }
  }
  const [admin] = users;
  const group = await createGroup(admin, users.slice(1));
  server.course ??= await admin.send('/courses', courseBody());
  const newId = idMaker(group.id.slice(-12));
  const awards = [
    { id: newId(), name: 'Closest', points: 2, holders: 'one' },
    { id: newId(), name: 'Three-putt', points: -1, holders: 'any' },
  ];
  const houseRules = { holeWinPts: 1, birdiePts: 2 };
  const body = roundBody(server.course, group.id, draw, { ...game, ...settings, awards, houseRules });
  const holes = holesOf({ nine: settings.nine, card: server.course });
  /** By foursome: the holes as it really plays them. */
  const orders = {};
  body.foursomes.forEach((foursome, nth) => {
    const { planned, astray } = foursomes[nth];
    foursome.startHole = holes[planned % holes.length];
    orders[foursome.id] = playingOrder(holes, holes[(planned + astray) % holes.length]);
  });

  const round = await admin.send('/rounds', body);
  const url = `/rounds/${round.id}`;
  const everyone = { entries: users.map((user) => ({ playerKey: keyOf(user) })) };
  if (!unconfirmed) await admin.send(`${url}/confirmations`, everyone);
  if (!unconfirmed && prefilled)
    await admin.send(`${url}/scores`, earlyHoles(round, orders, server.clock.now));
  const fleet = [];
  for (const skew of skews) {
    // With more phones than players, some share an account.
    const phone = Object.assign(new Phone(server, users[fleet.length % users.length], { newId }), { skew });
    await (await phone.restart()).sync();
    fleet.push(phone);
  }
  return { id: round.id, url, admin, fleet, everyone, orders };
}
