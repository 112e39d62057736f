import { acceptingAll } from '@/contract/apply/reviews';
import { usesPicks } from '@/golf/contest';
import { holesAllFinished } from '@/golf/progress';
import { wolfTurnsOf } from '@/golf/wolfPicks';
import { awardsOn, awardTap } from '@/presenters/scorecard/awards';
import { heldEntries } from '@/presenters/scorecard/held';
import { scorersCard } from '@/presenters/scorecard/scorersCard';
import { submitEdit } from '@/presenters/setup/edit';
import { endRound, finishCard, followStart, markOut, setStartHole } from '@/services/store/onCourse';
import { acceptHeld, enter, fillPars, scorersScores, stepScore } from '@/services/store/scoring';

const oneOf = (list, place) => list[place % list.length];

/** What a scorer can do on the card, through the functions that its screens call. */
export function cardTaps({ id, orders }, phone) {
  const { store } = phone;
  const round = () => store.view.rounds[id];
  const card = () => scorersCard(phone.round({ id }));
  const scores = () => scorersScores(store, id);
  const order = orders[card().foursome.id];
  const cellAt = ({ place, turn }) => ({
    playerKey: oneOf(card().balls, place).playerKey,
    hole: order.at(turn),
  });
  const follow = (hole) => followStart(store, id, card().foursome.id, hole);

  function record(...values) {
    follow(values[0].hole);
    enter(store, id, ...values);
  }

  const taps = {
    score({ strokes, ...where }) {
      if (strokes) return record({ ...cellAt(where), strokes });
      enter(store, id, { ...cellAt(where), strokes });
      follow();
    },
    pickUp: (where) => record({ ...cellAt(where), strokes: null, pickedUp: true }),
    par({ turn }) {
      const keys = card().expected.map(({ playerKey }) => playerKey);
      follow(order.at(turn));
      fillPars(store, id, keys, order.at(turn));
    },
    pick({ place, turn }) {
      const { foursome } = card();
      const { hole, others } = wolfTurnsOf(round(), scores(), foursome).get(order.at(turn)) ?? {};
      if (!hole || !usesPicks(round())) return;
      record({
        foursomeId: foursome.id,
        hole,
        partnerKey: oneOf([...others, null], place)?.playerKey ?? null,
      });
    },
    playOn({ from, count, place }) {
      for (const turn of [...order.keys()].slice(from).slice(0, count)) {
        taps.pick({ place, turn });
        follow(order[turn]);
        if (turn % 3 === 0) stepScore(store, id, cellAt({ place: place + turn, turn }), place % 2 ? 1 : -1);
        taps.par({ turn });
        phone.server.clock.now += 1000;
      }
    },
    award({ place, turn, which }) {
      const { foursome } = card();
      const award = oneOf(awardsOn(round(), scores(), order.at(turn)), which);
      record(...awardTap(award, foursome, scores(), oneOf(foursome.playerRefs, place)));
    },
    markOut({ place }) {
      // Half of the time it is someone who is out, and so comes back.
      const { playerRefs } = card().foursome;
      const ref = (place >= 12 && playerRefs.find(({ out }) => out)) || oneOf(playerRefs, place);
      markOut(store, id, ref, !ref.out);
    },
    setStart: ({ turn }) => setStartHole(store, id, card().foursome, order.at(turn)),
    finishCard: () => finishCard(store, id),
  };
  return taps;
}

/** What the admin can decide, on their first phone. */
export function adminTaps({ id, everyone, fleet: [phone] }) {
  const { store } = phone;
  const data = phone.round({ id });
  const { round } = data;
  const submit = (type, body = {}) => store.submit(type, id, body);
  const review = (reviews) => reviews.length > 0 && submit('reviewManyHeld', { reviews });
  return {
    start: () => submit('startRound'),
    revert: () => submit('revertRound'),
    confirm: () => submit('confirmHandicaps', everyone),
    end: () => endRound(store, id, false),
    shorten: () => holesAllFinished(round, data.scores).length > 0 && endRound(store, id, true),
    reopen: () => submit('reopenRound'),
    void: () => submit('voidRound', { void: !round.void }),
    accept: () => review(acceptingAll(round, data.entries)),
    overrule: () => heldEntries(data).length > 0 && acceptHeld(store, id, heldEntries(data).slice(0, 1)),
    dismiss: () => review(round.heldIds.slice(0, 1).map((entryId) => ({ entryId, acceptAs: null }))),
    undoDismissals: () => submit('undoDismissals', { entryIds: round.dismissedIds }),
    allowance: () => submitEdit(store, round, { ...round, allowancePct: 100 - round.allowancePct }),
    move() {
      const refs = round.foursomes.flatMap(({ playerRefs }) => playerRefs);
      refs.push(refs.shift());
      const foursomes = round.foursomes.map((each) => ({
        ...each,
        playerRefs: refs.splice(0, each.playerRefs.length),
      }));
      submitEdit(store, round, { ...round, foursomes });
    },
  };
}
