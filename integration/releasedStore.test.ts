import { upgradeStore } from '@/services/storage/format';
import { roundData } from '@/services/store/roundData';
import release from './fixtures/phone-format-1.json';
import { Phone } from './testing/Phone';

test('a phone store in format 1 opens whole: history, a live card and its queue', async () => {
  const phone = new Phone({}, { profile: release.profile });
  phone.storage.data = new Map(Object.entries(release.stored));
  await upgradeStore(phone.storage.open());
  await phone.restart();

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
