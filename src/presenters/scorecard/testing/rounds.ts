import { UNPLAYED } from '@/contract/unplayed';
import { contestOf } from '@/golf/testing/contests';
import { roundData } from '../../roundData';

const NAMES = { a: 'Ana', b: 'Ben', c: 'Cal', d: 'Dee', e: 'Eve' };

/** Round r as `viewer` sees it. Each letter is a member, and Ana is the admin. */
export function viewOf(viewer, entries = [], { format = 'stroke', foursomes = ['abcd'], ...changes } = {}) {
  const contest = contestOf(format, foursomes, changes);
  for (const ref of contest.foursomes.flatMap(({ playerRefs }) => playerRefs)) {
    Object.assign(ref, { name: NAMES[ref.playerKey], profileId: ref.playerKey, confirmed: true });
  }
  return {
    profile: { id: viewer },
    groups: { g: { adminIds: ['a'], memberIds: Object.keys(NAMES), players: [] } },
    rounds: { r: { id: 'r', groupId: 'g', ...UNPLAYED, ...contest } },
    entries: { r: entries },
    keptEntries: {},
  };
}

export const dataOf = (...scene) => roundData(viewOf(...scene), 'r');

let made = 0;

/** Each is later than the one before. Everyone has one phone, unless `value` names another. */
export function entryBy(enteredBy, value) {
  const updatedAt = new Date(++made * 1000).toISOString();
  return { id: `e${made}`, roundId: 'r', enteredBy, deviceId: 'phone', updatedAt, ...value };
}

/** Cards by player, from hole 1; 0 leaves a hole out. */
export const entriesOf = (cards) =>
  Object.entries(cards)
    .flatMap(([playerKey, card]) =>
      card.map((strokes, i) => entryBy('a', { playerKey, hole: i + 1, strokes })),
    )
    .filter(({ strokes }) => strokes);
