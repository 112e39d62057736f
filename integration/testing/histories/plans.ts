import fc from 'fast-check';
import { FORMAT_IDS, formats, rulesOf } from '@/golf/formats';
import { gameProblem, optionProblem } from '@/golf/gameFit';
import { DAY, HOUR, MINUTE } from '../../../server/testing/fixtures';

const small = fc.nat(23);
const oneIn = (count) => fc.nat(count - 1).map((drawn) => drawn === count - 1);

/** Drawn from the formats' own descriptions, so a new format or option is played with no more said. */
const anyGame = fc.oneof(
  ...FORMAT_IDS.map((format) => {
    const options = Object.entries(formats[format].options).map(([key, { choices, suggested }]) => [
      key,
      fc.constantFrom(...(choices?.map(({ value }) => value) ?? [suggested])),
    ]);
    return fc
      .record({
        format: fc.constant(format),
        options: fc.record(Object.fromEntries(options), { requiredKeys: [] }),
        allowancePct: fc.constantFrom(100, 85, 0),
      })
      .filter((game) => !optionProblem(game, 18));
  }),
);

const round = fc
  .record({
    game: anyGame,
    sideGames: fc.array(fc.oneof(anyGame, anyGame, fc.constant({ format: 'wolf' })), { maxLength: 4 }),
    nine: fc.constantFrom('front', 'back', 'back', null),
    foursomes: fc.array(
      fc.record({
        size: small,
        planned: fc.oneof(fc.constant(0), small),
        astray: fc.oneof(fc.constant(0), small),
      }),
      { minLength: 1, maxLength: 2 },
    ),
  })
  .map(({ game, sideGames, nine, foursomes }) => {
    const { sizes } = rulesOf(game);
    const drawn = foursomes.map((each) => ({ ...each, size: sizes[each.size % sizes.length] }));
    const holeCount = nine && !optionProblem(game, 9) ? 9 : 18;
    const fits = (side) =>
      !gameProblem(
        game,
        side,
        holeCount,
        drawn.map(({ size }) => size),
      );
    return {
      game,
      sideGames: sideGames.filter(fits).map((side, nth) => ({ ...side, id: `side-${nth}` })),
      nine: holeCount === 9 ? nine : null,
      foursomes: drawn,
    };
  });

// A turn is a hole's place in the order of play. Most are the last two, so that phones collide and rounds complete.
const turn = fc.constantFrom(-1, -1, -2, -2, 0, 3);
const strokes = fc.option(fc.integer({ min: 1, max: 15 }), { freq: 8 });
const skew = fc.constantFrom(0, 0, DAY, -DAY, HOUR, -5000, 40);
const step = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), phone: small, ...fields }),
});

const anyStep = fc.oneof(
  step(10, 'score', { place: small, turn, strokes }),
  step(2, 'pickUp', { place: small, turn }),
  step(4, 'par', { turn }),
  step(3, 'playOn', {
    from: fc.constantFrom(0, 0, 3, -2, -2),
    count: fc.constantFrom(2, 2, 3, 18),
    place: small,
  }),
  step(3, 'pick', { place: small, turn }),
  step(3, 'award', { place: small, turn, which: small }),
  step(3, 'markOut', { place: small }),
  step(1, 'setStart', { turn }),
  step(3, 'finishCard'),
  step(5, 'sync'),
  step(1, 'scoreWhileSending', { place: small, turn, strokes }),
  step(1, 'loseReply'),
  step(1, 'strandRequest'),
  step(2, 'redeliver', { which: fc.nat() }),
  step(1, 'restart'),
  step(1, 'dieSyncing', { writes: fc.nat(5) }),
  step(2, 'skew', { ms: skew }),
  step(6, 'wait', { ms: fc.constantFrom(1, 50, MINUTE, MINUTE, 11 * MINUTE, HOUR, 3 * DAY) }),
  step(8, 'admin', {
    deed: fc.constantFrom(
      ...[
        'start',
        'revert',
        'confirm',
        'move',
        'allowance',
        'end',
        'end',
        'shorten',
        'shorten',
        'reopen',
        'void',
      ],
      ...['accept', 'overrule', 'dismiss', 'undoDismissals'],
    ),
    hasSignal: fc.boolean(),
  }),
);

export const history = fc.record({
  round,
  skews: fc.oneof(
    { weight: 4, arbitrary: fc.array(skew, { minLength: 2, maxLength: 4 }) },
    { weight: 1, arbitrary: fc.array(skew, { minLength: 5, maxLength: 8 }) },
  ),
  clocksJump: oneIn(5),
  unconfirmed: oneIn(6),
  prefilled: fc.boolean(),
  steps: fc.array(anyStep, { minLength: 12, maxLength: 36, size: 'max' }),
  /** Seeds the order in which the phones reconnect. */
  draw: fc.nat(),
  betweenPhones: fc.constantFrom(1, MINUTE, 11 * MINUTE, 30 * HOUR),
});

/** The same, with a backup taken somewhere and restored once or twice later on. */
export const historyWithRestores = fc
  .tuple(
    history,
    fc.array(fc.record({ at: fc.nat(60), phone: small, settles: fc.boolean() }), {
      minLength: 2,
      maxLength: 3,
    }),
  )
  .map(([plan, events]) => {
    const steps = [...plan.steps];
    const inOrder = events
      .map((event) => ({ ...event, at: event.at % (steps.length + 1) }))
      .sort((a, b) => a.at - b.at);
    inOrder.forEach((event, nth) =>
      steps.splice(event.at + nth, 0, { ...event, kind: nth === 0 ? 'backUp' : 'restore' }),
    );
    return { ...plan, steps };
  });
