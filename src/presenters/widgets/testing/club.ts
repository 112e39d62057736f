import { randomUUID } from 'node:crypto';
import { LocalStore } from '@/services/store/LocalStore';
import { MemoryStorage } from '../../../../integration/testing/memoryStorage';

export const HOUR = 3_600_000;
/** A Saturday, 8:00 in the phone's zone. */
export const SATURDAY = new Date(new Date().getFullYear(), 4, 23, 8).getTime();

/** Ana's phone, with a course and a group of her and four guests. `clock.now` is the phone's time. */
export async function club() {
  const clock = { now: SATURDAY - 48 * HOUR };
  const profile = { id: randomUUID(), displayName: 'Ana', handicapIndex: 12.4, createdAt: '' };
  const device = {
    id: 'phone',
    storage: new MemoryStorage().open(),
    newId: randomUUID,
    now: () => clock.now,
  };
  const store = await LocalStore.open(device, profile);
  const [courseId, teeId, groupId] = [randomUUID(), randomUUID(), randomUUID()];
  store.submit('createCourse', courseId, {
    id: courseId,
    name: 'Alder Creek',
    town: 'Millbrook',
    holes: 9,
    par: Array(9).fill(4),
    strokeIndex: [1, 2, 3, 4, 5, 6, 7, 8, 9],
    tees: [{ id: teeId, name: 'White', rating: 36, slope: 113 }],
  });
  store.submit('createGroup', groupId, { id: groupId, name: 'Saturday League' });
  const ana = { playerKey: profile.id, kind: 'member', profileId: profile.id, indexUsed: 12.4 };
  const [ben, cal, dee, eli] = ['Ben', 'Cal', 'Dee', 'Eli'].map((guestName) => ({
    playerKey: randomUUID(),
    kind: 'guest',
    guestName,
    indexUsed: 12.4,
  }));

  /** Makes a round at `at`, and gives the ways to change it. */
  function round(foursomes, { at = SATURDAY, ...details } = {}) {
    const id = randomUUID();
    const body = {
      id,
      groupId,
      courseId,
      teeId,
      name: 'League 12',
      format: 'stroke',
      teeTime: new Date(at).toISOString(),
      teeIntervalMinutes: 10,
      foursomes: foursomes.map((playerRefs) => ({ id: randomUUID(), playerRefs })),
      ...details,
    };
    store.submit('createRound', id, body);
    const confirm = () => store.submit('confirmHandicaps', id, { entries: foursomes.flat() });
    return {
      id,
      confirm,
      moveTo: (time) => store.submit('editRound', id, { ...body, teeTime: new Date(time).toISOString() }),
      /** One card for each player, in tee order. */
      score(...cards) {
        if (store.view.rounds[id].state === 'upcoming') confirm();
        const updatedAt = new Date(++clock.now).toISOString();
        const scores = cards.flatMap((card, place) => {
          const { playerKey } = foursomes.flat()[place];
          return card.map((strokes, i) => ({ id: randomUUID(), playerKey, hole: i + 1, strokes, updatedAt }));
        });
        for (const score of scores) store.submit('enterScores', id, { scores: [score] });
        store.submit('finishCard', id, { deviceId: device.id });
      },
    };
  }

  return { store, clock, round, ana, ben, cal, dee, eli };
}
