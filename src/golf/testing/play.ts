import { buildLeaderboard, gameStatus } from '../leaderboard';
import { byPlayer, contestOf, scoresOf } from './contests';

export const OVER = { state: 'completed' };

/** A game's leaderboard, with its main columns in tee order. */
export function play(format, foursomes, strokes, { picks, pickedUp, given, ...changes } = {}) {
  const contest = contestOf(format, foursomes, changes);
  const board = buildLeaderboard(contest, { ...scoresOf(strokes, picks), pickedUp, awards: given });
  const column = (field) => [...foursomes.join('')].map((key) => byPlayer(board, field)[key]);
  return {
    ...board,
    column,
    points: column('points'),
    ranks: column('rank'),
    matches: column('matchStatus'),
    status: (key) => gameStatus(board, key),
  };
}

export const oneHole = (nets) => Object.fromEntries(nets.map((net, i) => ['abcd'[i], [net]]));

/** Course handicaps by player, as the `players` of a contest. */
export const off = (handicaps) =>
  Object.fromEntries(Object.entries(handicaps).map(([key, courseHandicap]) => [key, { courseHandicap }]));
