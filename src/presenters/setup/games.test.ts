import fc from 'fast-check';
import { FORMAT_IDS } from '@/golf/formats';
import { optionProblem } from '@/golf/gameFit';
import { formatChoices, offeredOptions, sideGameOffers, withMainGame, withOption } from './games';
import { termsText } from './gameWording';
import { soloDraft, soloGames, withGuest } from './solo';
import { club, JANUARY, namesIn } from './testing/club';

test('the group’s usual formats come first, and those that do not fit last', async () => {
  const { next, drawn } = await club();
  const recent = ['wolf', 'stableford', 'stableford'].map((format) => ({ format }));
  const ids = formatChoices(next({ foursomes: drawn('Ana Ben Cal Dee') }), recent).map(({ id }) => id);
  expect([...ids.slice(0, 3), ...ids.slice(-2)]).toEqual(['stableford', 'wolf', 'stroke', 'niners', 'sixes']);
});

test('a new format redraws only foursomes that cannot play it', async () => {
  const { next, drawn } = await club();
  const plan = next({ foursomes: drawn('Ana Ben Cal Dee', 'Eli Fay') });
  const after = (format) =>
    namesIn(next({ ...plan.draft, ...withMainGame(plan, plan.draft.foursomes, { format, options: {} }) }));
  expect(after('skins')).toEqual(['Ana Ben Cal Dee', 'Eli Fay']);
  expect(after('niners')).toEqual(['Ana Ben Cal', 'Eli Fay Dee']);
});

test.each([
  ['singles', {}, 18, ['strokes', 'nassau', 'holePts', 'totalPts']],
  ['singles', {}, 9, ['strokes', 'holePts', 'totalPts']],
  ['singles', { nassau: { front: 1, back: 1, overall: 2 } }, 18, ['strokes', 'nassau']],
  ['singles', { holePts: NaN, totalPts: 2 }, 18, ['strokes', 'holePts', 'totalPts']],
  ['scramble', {}, 18, ['teams', 'ties']],
  ['scramble', { teams: 'pairs' }, 18, ['teams', 'match', 'ties']],
])('%s with %j over %i holes offers %j', (format, options, holes, keys) => {
  expect([...offeredOptions({ format, options }, holes).keys()]).toEqual(keys);
});

test('no run of offered choices leads to options that do not go together', () => {
  const taps = fc.array(fc.nat(), { maxLength: 12 });
  const property = fc.property(
    fc.constantFrom(...FORMAT_IDS),
    fc.constantFrom(9, 18),
    taps,
    (format, holes, picks) => {
      const game = { format, options: {} };
      for (const pick of picks) {
        const offers = [...offeredOptions(game, holes)].flatMap(([key, values]) =>
          values.map((value) => [key, value]),
        );
        if (offers.length > 0) game.options = withOption(game, ...offers[pick % offers.length], holes);
        expect(optionProblem(game, holes)).toBeNull();
      }
    },
  );
  fc.assert(property, { seed: 5, numRuns: 300 });
});

test.each([
  ['stableford', 'skins stroke wolf bestNetBall bestBall house stableford singles'],
  ['scramble', 'skins stroke house stableford scramble'],
])('every side game offered beside %s can be played', async (format, offered) => {
  const { next, create } = await club();
  const offers = sideGameOffers(next({ format }), []);
  expect(offers.map((offer) => offer.format).join(' ')).toBe(offered);
  expect(offers.filter(({ net }) => !net)).toMatchObject([{ format }]);
  const sideGames = offers.map(({ gross }) => ({ ...gross, id: gross.format }));
  expect(create({ format, sideGames }).sideGames).toEqual(sideGames);
});

test('a game’s row says what is not standard, and a mistyped stake is named', async () => {
  const { next } = await club();
  const options = { strokes: 'full', nassau: { front: 1, back: 1, overall: 2 } };
  expect(termsText({ format: 'singles', options, allowancePct: 90, stake: { cents: 250 } }, null)).toBe(
    '90% handicap · Strokes: full handicaps · Nassau: 1-1-2 · Stake 2.50 a player',
  );
  expect(next({ stake: { cents: NaN } }).problems['stake.cents']).toBe(
    'Enter a stake such as 5 or 2.50, up to 10000.',
  );
});

describe('a solo round', () => {
  test.each([
    [[], 'stroke stableford'],
    [['Ben'], 'stroke skins house stableford singles scramble alternateShot'],
    [['Ben', 'Cal'], 'stroke wolf bestNetBall niners sixes skins house stableford scramble'],
  ])('with %j offers %s', (guests, ids) => {
    expect(
      soloGames(guests)
        .map(({ id }) => id)
        .join(' '),
    ).toBe(ids);
  });

  test('says who meets whom', () => {
    expect(soloGames(['Ben', 'Cal', 'Dee']).flatMap(({ summary }) => summary ?? [])).toEqual([
      'You and Ben against Cal and Dee.',
      'You against Cal, and Ben against Dee.',
    ]);
  });

  test('takes a guest’s index, and no guest twice', () => {
    const draft = withGuest(
      soloDraft({ rounds: {}, profile: { id: 'ana' } }, JANUARY),
      { name: 'Ben', index: '+2,2' },
      'ben',
    );
    expect(draft.players.ben.indexUsed).toBe(-2.2);
    expect(withGuest(draft, { name: 'ben ', index: '99' }, 'again').problems).toEqual({
      name: 'Ben is already playing. Add an initial.',
      index: 'A handicap index runs from +10.0 to 54.0.',
    });
  });
});
