import { drawCup, evenTeams, playersByMatch } from '../draw/cupDraw';
import { drawFoursomes } from '../draw';
import { buildLeaderboard } from '../leaderboard';
import { resultOf } from '../scoreGame';
import { byPlayer, contestOf, flatCard, scoresOf, times } from '../testing/contests';
import { ballsIn } from '../balls';
import { buildTripBoard } from '.';

const TEAMS = [
  { id: 'red', name: 'Red', playerKeys: [...'abcd'] },
  { id: 'blue', name: 'Blue', playerKeys: [...'wxyz'] },
];

/** A card of par 4s that is this many over par, with the odd holes first. */
const over = (strokes, holes = 18) =>
  times(holes, 4).map((par, nth) => par + (nth < Math.abs(strokes) ? Math.sign(strokes) : 0));

/** A team's one ball has the card of its first player. */
function played(format, foursomes, cards, changes = {}) {
  const contest = contestOf(format, foursomes, { state: 'completed', ...changes });
  const scores = scoresOf(
    Object.fromEntries(
      ballsIn(contest).map((ball) => [ball.playerKey, cards[ball.players[0].playerKey] ?? []]),
    ),
  );
  const round = contest.state === 'completed' ? { ...contest, result: resultOf(contest, scores) } : contest;
  const playerOf = (key) => ({
    playerKey: key,
    name: key,
    teamId: TEAMS.find(({ playerKeys }) => playerKeys.includes(key))?.id ?? null,
  });
  return {
    round,
    boardOf: (game) => buildLeaderboard(round, scores, game),
    players: new Map([...foursomes.join('')].map((key) => [key, playerOf(key)])),
  };
}

const LIVE = { state: 'live' };
const boardOf = (rules, ...rounds) =>
  buildTripBoard({ standing: 'net', bestOf: null, teams: [], ...rules }, rounds);
const cupOf = (...rounds) =>
  boardOf({ teams: TEAMS }, ...rounds).teams.map(({ points, projected, needed }) => [
    points,
    projected,
    needed,
  ]);

describe('by net', () => {
  const first = played('stroke', ['abc'], { a: over(5), b: over(3), c: over(-9) });

  test('someone who missed a round is behind all who did not, and equal totals share the win', () => {
    const board = boardOf({}, first, played('stableford', ['abcd'], { a: over(1), b: over(3) }));
    expect(byPlayer(board, 'net')).toEqual({ a: 150, b: 150, c: 63, d: null });
    expect(byPlayer(board, 'rank')).toEqual({ a: 1, b: 1, c: 3, d: null });
    expect(byPlayer(board, 'missed')).toEqual({ a: 0, b: 0, c: 1, d: 2 });
    expect(board.winners).toEqual(['a', 'b']);
  });

  test('a missed eighteen is worse than a missed nine, and courses compare against their own par', () => {
    const nine = played('stroke', ['bd'], { b: over(9, 9), d: over(-9, 9) }, { card: flatCard(9) });
    const short = played('stroke', ['e'], { e: times(18, 4) }, { card: flatCard(18, { par: times(18, 3) }) });
    expect(boardOf({}, first, nine, short).rows.map(({ name }) => name)).toEqual([...'bcaed']);
  });

  test('a live round counts against the par of the holes played, also before teeing off', () => {
    const board = boardOf({}, first, played('stroke', ['ab'], { a: over(-3, 12) }, LIVE));
    expect(board.rows.map(({ name, netToPar, missed }) => [name, netToPar, missed])).toEqual([
      ['a', 2, 0],
      ['b', 3, 0],
      ['c', -9, 1],
    ]);
    expect(board.winners).toEqual([]);
  });

  test('a round still to come changes nothing but holds back the winners', () => {
    const board = boardOf({}, first, played('stroke', ['ab'], {}, { state: 'upcoming' }));
    expect([board.rows[0].name, board.winners]).toEqual(['c', []]);
  });

  test('someone who goes home has the same total before and after the round ends', () => {
    const second = (state) =>
      played(
        'stroke',
        ['abc'],
        { a: over(0), b: over(0), c: [4, 4] },
        { state, players: { c: { out: true } } },
      );
    for (const state of ['live', 'completed'])
      expect(boardOf({}, first, second(state)).rows[2]).toMatchObject({
        name: 'c',
        gross: 167,
        net: 167,
        netToPar: 23,
      });
  });

  test('best N forgives a missed round, and a few holes do not displace a whole card', () => {
    const second = played('stroke', ['ab'], { a: over(9), b: over(4) });
    const live = boardOf({ bestOf: 2 }, first, second, played('stroke', ['ab'], { a: [4] }, LIVE));
    expect(live.rows.map(({ name, netToPar }) => [name, netToPar])).toEqual([
      ['b', 7],
      ['a', 14],
      ['c', -9],
    ]);
    const ended = boardOf(
      { bestOf: 2 },
      first,
      second,
      played('stroke', ['ac'], { a: over(0), c: over(15) }),
    );
    expect(byPlayer(ended, 'rank')).toEqual({ a: 1, c: 2, b: 3 });
    expect(ended.rows[0].cards.map(({ counts }) => counts)).toEqual([true, false, true]);
  });
});

test('by points the most wins, from all rounds or the best', () => {
  const rounds = [
    played('stableford', ['ab'], { a: over(-4), b: over(0) }),
    played('stableford', ['ab'], { a: over(9), b: over(1) }),
  ];
  expect(byPlayer(boardOf({ standing: 'points' }, ...rounds), 'points')).toEqual({ b: 71, a: 67 });
  expect(boardOf({ standing: 'points', bestOf: 1 }, ...rounds).winners).toEqual(['a']);
});

describe('a cup', () => {
  const fourballs = played('bestBall', ['abwx', 'yzcd'], { b: over(-1), w: over(0), y: over(0), c: over(0) });
  const foursomes = played(
    'alternateShot',
    ['acwy', 'bdxz'],
    { a: over(1), w: over(0), b: over(2), x: over(0) },
    { options: { match: true } },
  );

  test('gives a team each match’s points once, and one-ball rounds to nobody else', () => {
    const board = boardOf({ teams: TEAMS, standing: 'points' }, fourballs, foursomes);
    expect(board.teams.map(({ points }) => points)).toEqual([1.5, 2.5]);
    expect([board.winningTeamId, board.winners]).toEqual(['blue', ['b']]);
    expect(board.rows.find(({ name }) => name === 'w')).toMatchObject({ gross: 72, points: 0, missed: 0 });
  });

  test('scores a match once it is decided, and projects those under way', () => {
    const cards = { a: times(10, 3), w: times(10, 4), b: [3], x: [4], c: [4], y: [4] };
    expect(cupOf(fourballs, foursomes, played('singles', ['abwx', 'cdyz'], cards, LIVE))).toEqual([
      [2.5, 4, 2],
      [2.5, 3, 2],
    ]);
  });

  test.each([
    [{}, 1],
    [{ nassau: { front: 1, back: 1, overall: 2 } }, 2.5],
    [{ holePts: 1, totalPts: 3 }, 11],
  ])('knows what a match with %j is worth', (options, needed) => {
    expect(cupOf(played('singles', ['aw'], {}, { state: 'upcoming', options }))[0]).toEqual([0, 0, needed]);
  });

  test('counts a walkover, a stand-in and a side game’s match, but no match between team-mates', () => {
    const sideGames = [{ id: 'side', format: 'singles', allowancePct: 100 }];
    const rounds = [
      played('singles', ['aw', 'bc'], { a: over(9), b: over(0), c: over(1) }),
      played('bestBall', ['aswx'], { s: over(0), w: over(1) }),
      played('stableford', ['aw'], { a: over(1), w: over(0) }, { sideGames }),
    ];
    expect(cupOf(...rounds).map(([points]) => points)).toEqual([2, 1]);
  });

  test('is not won while rounds are still planned, each reckoned to be like the last', () => {
    const board = boardOf({ teams: TEAMS, plannedRounds: 3 }, fourballs);
    expect(board).toMatchObject({ teams: [{ needed: 2 }, { needed: 3 }], winners: [], winningTeamId: null });
  });

  test('that ends level has no winning team', () => {
    expect(
      boardOf({ teams: TEAMS }, played('singles', ['aw'], { a: over(0), w: over(0) })).winningTeamId,
    ).toBeNull();
  });
});

describe('a cup’s draw', () => {
  function draws(games, teams) {
    const players = [...teams.join('')].map((playerKey, nth) => ({
      playerKey,
      indexUsed: null,
      hasAccount: nth % 2 === 0,
    }));
    const earlier = [];
    return games.map((game) => {
      const draw = drawCup(
        game,
        drawFoursomes(game, players),
        teams.map((team) => [...team]),
        earlier,
      );
      const foursomes = draw.map((foursome) => foursome.map(({ playerKey }) => playerKey));
      earlier.unshift({ ...game, foursomes });
      return foursomes
        .flatMap((keys) => playersByMatch(game, keys))
        .map((sides) => sides.map((side) => side.sort().join('')));
    });
  }
  const [bestBall, singles] = [{ format: 'bestBall' }, { format: 'singles' }];

  test.each([[['ab', 'uv']], [['abcd', 'uvwx']], [['abcdef', 'uvwxyz']]])(
    'sets %j against each other, with new partners and opponents',
    (teams) => {
      const rounds = draws(
        [bestBall, { format: 'scramble', options: { teams: 'pairs', match: true } }, singles, singles],
        teams,
      );
      for (const match of rounds.flat()) expect(match.join(' v ')).toMatch(/^[a-f]+ v [u-z]+$/);
      const [pairs, meetings] = [rounds.slice(0, 2).flat(2), rounds.slice(2).flat().map(String)];
      expect(new Set(pairs).size).toBe(teams[0].length > 2 ? pairs.length : 2);
      expect(new Set(meetings).size).toBe(meetings.length);
    },
  );

  test('keeps a larger team’s spare players to one match', () => {
    const [matches] = draws([bestBall], ['abcdefgh', 'wxyz']);
    expect(matches.filter((match) => /^[a-h]+,[w-z]+$/.test(match.join()))).toHaveLength(2);
  });

  test('picks teams of even strength', () => {
    const players = [20, 1, 9, 4, 15, 12].map((indexUsed) => ({ playerKey: `${indexUsed}`, indexUsed }));
    expect(evenTeams(players)).toEqual([
      ['1', '12', '15'],
      ['4', '9', '20'],
    ]);
  });
});
