import { randomUUID } from 'node:crypto';
import { oneTo } from '@/golf/numbers';
import { enter } from '@/services/store/scoring';
import { roundData } from '../../roundData';
import { club as smallClub } from '../../widgets/testing/club';
import { draftToEdit } from '../draft';
import { detailsOf, planOf } from '../plan';
import { roundsOfGroup, roundsSoFar, suggestedDraft } from '../suggestion';

/** A Wednesday. */
export const JANUARY = new Date(2027, 0, 6, 12);
export const saturday = (weeks) => new Date(2027, 0, 9 + 7 * weeks, 8).toISOString();
export const PAR = oneTo(18).map((hole) => ({ 3: 3, 12: 3, 5: 5, 14: 5 })[hole] ?? 4);

/** Ana's phone, driven as the form drives it. Her group has eleven more, whose indexes are their places from 1 up. */
export async function club() {
  const { store } = await smallClub();
  const names = 'Ben Cal Dee Eli Fay Gus Hal Ivy Jo Kit Lou'.split(' ');
  const guests = names.map((name, nth) => ({ playerKey: randomUUID(), name, handicapIndex: nth + 1 }));
  const keys = {
    Ana: store.view.profile.id,
    ...Object.fromEntries(guests.map((each) => [each.name, each.playerKey])),
  };
  const groupId = randomUUID();
  store.submit('createGroup', groupId, { id: groupId, name: 'League', guests });

  function course(teeNames = ['White', 'Red'], par = PAR) {
    const tees = teeNames.map((name, nth) => ({ id: randomUUID(), name, rating: 72 - 4 * nth, slope: 113 }));
    const id = randomUUID();
    store.submit('createCourse', id, {
      id,
      name: 'Otter Bay',
      town: 'Leith',
      holes: 18,
      par,
      strokeIndex: oneTo(18),
      tees,
    });
    return { venue: { courseId: id, teeId: tees[0].id }, red: tees[1]?.id };
  }
  const { venue, red } = course();
  const setting = () => ({ ...store.view, group: store.view.groups[groupId] });

  function next(changes = {}) {
    const history = roundsOfGroup(store.view.rounds, groupId);
    const origin = { ...setting(), history, source: roundsSoFar(history, JANUARY)[0] };
    return planOf(
      suggestedDraft(store.view, origin, { ...(!origin.source && venue), ...changes }, JANUARY),
      setting(),
    );
  }
  function create(changes = {}) {
    const id = randomUUID();
    store.submit('createRound', id, { id, groupId, ...detailsOf(next(changes), randomUUID) });
    store.submit('confirmHandicaps', id, { entries: [{ playerKey: keys.Ana }] });
    return store.view.rounds[id];
  }
  function editing({ id }, changes = {}) {
    const data = roundData(store.view, id);
    return planOf({ ...draftToEdit(data.round), ...changes }, { ...setting(), ...data });
  }
  const score = ({ id }, name, hole, strokes) => enter(store, id, { playerKey: keys[name], hole, strokes });
  const drawn = (...rows) => rows.map((row) => ({ playerKeys: row.split(' ').map((name) => keys[name]) }));
  return { store, keys, venue, red, course, next, create, editing, score, drawn };
}

export const namesIn = ({ draw }) => draw.map((players) => players.map(({ name }) => name).join(' '));
