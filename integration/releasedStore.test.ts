import { leaderboardOf, roundData } from '@/presenters/roundData';
import { upgradeStore } from '@/services/storage/format';
import { closeLapsedCards } from '../server/changes/lapsedCards';
import { openDump } from '../server/testing/database';
import { MINUTE, NOW } from '../server/testing/fixtures';
import { startTestServer } from '../server/testing/server';
import unsent from './fixtures/phone-format-1-unsent.json';
import release from './fixtures/phone-format-1.json';
import { Phone } from './testing/Phone';

async function upgradedPhone({ profile, token, stored }, server = {}) {
  const phone = new Phone(server, { profile, token });
  phone.storage.data = new Map(Object.entries(stored));
  await upgradeStore(phone.storage.open());
  return phone.restart();
}

test('a phone store in format 1 opens whole: history, a live card and its queue', async () => {
  const phone = await upgradedPhone(release);

  const { view } = phone.store;
  const rounds = Object.values(view.rounds);
  const grosses = rounds
    .filter(({ result }) => result)
    .map(({ name, result }) => [name, result.rows[0].gross]);
  expect(Object.fromEntries(grosses)).toEqual({ 'Week 1': 72, 'Week 2': 90, 'Week 3': 108, 'Week 4': 126 });
  const live = roundData(view, rounds.find(({ state }) => state === 'live').id);
  expect(live.group.name).toBe('Saturday Swingers');
  expect(live.scores.strokes[release.profile.id].slice(0, 4)).toEqual([5, 0, 7, 0]);
  expect(phone.queue).toHaveLength(2);
  expect(phone.refusals).toEqual(['The course is closed.']);
});

// Its queue holds a round that it was putting back after a restore, and the last hole of a card, which it kept back.
test('a phone and a database of release 1.0.0 keep their results, and the old queue lands with the old token', async () => {
  const clock = { now: NOW };
  const context = { db: await openDump('release-1.0.0-restored.sql'), now: () => clock.now };
  const server = { clock, ...(await startTestServer(context)) };
  const ana = server.client(unsent.token);
  const phone = await upgradedPhone(unsent, server);
  async function expectOldResults() {
    expect(Object.keys(unsent.results)).toHaveLength(4);
    for (const [id, result] of Object.entries(unsent.results)) {
      expect(leaderboardOf(phone.round({ id }))).toMatchObject(result);
      expect(await ana.read(`/rounds/${id}/leaderboard`)).toMatchObject(result);
    }
  }
  await expectOldResults();
  expect(phone.queue).toHaveLength(9);

  await phone.sync();
  clock.now += 11 * MINUTE;
  await closeLapsedCards(context);
  await phone.sync();
  expect((await phone.restart()).queue).toEqual([]);
  await expectOldResults();
  const { rounds } = await ana.read('/rounds');
  const boardOf = (name) => ana.read(`/rounds/${rounds.find((round) => round.name === name).id}/leaderboard`);
  expect(await boardOf('On the last green')).toMatchObject({ state: 'completed', rows: [{ gross: 36 }] });
  expect((await boardOf('Lost in a restore')).rows).toMatchObject([
    { name: 'Ana', gross: 9 },
    { name: 'Ben', gross: 13 },
  ]);
  expect(phone.store.view.rounds).toEqual(Object.fromEntries(rounds.map((round) => [round.id, round])));
  await server.close();
  await server.db.destroy();
});
