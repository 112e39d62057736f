import { club } from '@/presenters/widgets/testing/club';
import { followStart, markOut, setStartHole } from './onCourse';
import { enter, fillPars } from './scoring';

async function wolfRound() {
  const { store, clock, round, ana, ben, cal } = await club();
  const { id, confirm } = round([[ana, ben, cal]], { format: 'wolf' });
  confirm();
  const foursome = () => store.view.rounds[id].foursomes[0];
  const on = (hole, change) => {
    clock.now += 60_000;
    followStart(store, id, foursome().id, hole);
    change();
    clock.now += 60_000;
  };
  const keys = [ana, ben, cal].map(({ playerKey }) => playerKey);
  return {
    foursome,
    queued: () => store.state.getState().queue.map(({ command }) => command.type),
    pars: (...holes) => holes.forEach((hole) => on(hole, () => fillPars(store, id, keys, hole))),
    tap: (hole) => on(hole, () => enter(store, id, { playerKey: keys[0], hole, strokes: 5 })),
    pickBen: (hole) =>
      on(hole, () => enter(store, id, { foursomeId: foursome().id, hole, partnerKey: keys[1] })),
    set: (hole) => setStartHole(store, id, foursome(), hole),
    markCal: (out) => markOut(store, id, foursome().playerRefs[2], out),
  };
}

test('a pick on an unplanned first hole is queued behind the start that makes it valid', async () => {
  const { foursome, queued, pickBen } = await wolfRound();
  // From the 1st, Ben would be the Wolf on the 5th.
  pickBen(5);
  expect(foursome().startHole).toBe(5);
  expect(queued().slice(-2)).toEqual(['setStartHole', 'enterScores']);
});

test('a round that goes to plan sends no start', async () => {
  const { queued, tap, pars } = await wolfRound();
  tap(1);
  pars(1, 2, 4, 3);
  tap(9);
  expect(queued()).not.toContain('setStartHole');
});

test.each([2, 5, 9])(
  'a stray tap on hole %i does not fix the start, even once that hole is played',
  async (stray) => {
    const { foursome, tap, pars } = await wolfRound();
    tap(stray);
    for (let hole = 1; hole <= 9; hole++) {
      pars(hole);
      expect(foursome().startHole).toBe(1);
    }
  },
);

test('a start that someone sets during play stands against the scores', async () => {
  const { foursome, pars, set } = await wolfRound();
  pars(4, 5);
  set(1);
  pars(6, 7);
  expect(foursome().startHole).toBe(1);
});

test('someone who is out for a while misses only the holes between', async () => {
  const { foursome, tap, pars, pickBen, markCal } = await wolfRound();
  pars(1, 2);
  markCal(true);
  pickBen(3);
  tap(3);
  markCal(false);
  expect(foursome().playerRefs[2]).toMatchObject({ out: false, satOut: [3] });
});
