import { contentAt } from '@/services/device/widgetContent';
import { club, HOUR, SATURDAY } from './testing/club';
import { widgetTimeline } from './widgetTimeline';

jest.mock('@/services/device/clock', () => ({ uses24HourClock: () => true }));

test('the widget shows the next round and the top three, and moves on by itself', async () => {
  const { store, round, ana, ben, cal, dee } = await club();
  round([[ana, ben, cal, dee]], { at: SATURDAY - 168 * HOUR }).score(
    ...[5, 4, 5, 6].map((strokes) => Array(9).fill(strokes)),
  );
  const next = round([[ana]]);
  round([[ana]], { at: SATURDAY + 168 * HOUR, name: 'League 13' });
  const timeline = widgetTimeline(store.view, SATURDAY - HOUR);

  expect(contentAt(timeline, SATURDAY)).toEqual({
    heading: 'Next round',
    title: 'League 12',
    details: [expect.stringMatching(/23 May, 8:00$/), 'Alder Creek'],
    season: `${new Date(SATURDAY).getFullYear()} · Saturday League`,
    leaders: [
      { player: '1 Ben', points: '4' },
      { player: 'T2 Ana', points: '2½' },
      { player: 'T2 Cal', points: '2½' },
    ],
    path: `/round/${next.id}`,
  });
  expect(contentAt(timeline, SATURDAY + 24 * HOUR).title).toBe('League 13');
  expect(contentAt(timeline, SATURDAY + 200 * HOUR)).toMatchObject({
    title: 'Nothing planned',
    leaders: { length: 3 },
    path: '/',
  });
});

test('the next round is the user’s own, ahead of a sooner one that they are not in', async () => {
  const { store, round, ana, ben } = await club();
  round([[ben]], { name: 'Without Ana' });
  expect(widgetTimeline(store.view, SATURDAY)[0].content).toMatchObject({
    title: 'Without Ana',
    leaders: [],
  });
  round([[ana]], { at: SATURDAY + 24 * HOUR });
  expect(widgetTimeline(store.view, SATURDAY)[0].content.title).toBe('League 12');
});
