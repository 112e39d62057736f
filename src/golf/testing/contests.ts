import { oneTo } from '../numbers';

/** All par 4s off a scratch rating, with hole n at stroke index n, so that an index is its own handicap. */
export const flatCard = (holes = 18, changes = {}) => ({
  holes,
  par: Array(holes).fill(4),
  strokeIndex: oneTo(holes),
  rating: holes * 4,
  slope: 113,
  ...changes,
});

/** Foursomes are strings with a letter for each player, as in `contestOf('skins', ['abc', 'de'])`. */
export const contestOf = (
  format,
  foursomes,
  { indexes = {}, players = {}, startHole = 1, ...changes } = {},
) => ({
  state: 'live',
  format,
  card: flatCard(),
  allowancePct: 100,
  nine: null,
  otherTees: {},
  sideGames: [],
  houseRules: null,
  awards: [],
  foursomes: foursomes.map((keys, nth) => ({
    id: `f${nth + 1}`,
    startHole: startHole[nth] ?? startHole,
    playerRefs: [...keys].map((key) => ({
      playerKey: key,
      name: key,
      indexUsed: indexes[key] ?? null,
      ...players[key],
    })),
  })),
  ...changes,
});

export const scoresOf = (strokes, picks = {}) => ({ strokes, picks: { f1: picks } });

export const times = (count, strokes) => Array(count).fill(strokes);

/** One field of each row, by player. */
export const byPlayer = (board, field) =>
  Object.fromEntries(board.rows.map((row) => [row.playerKey, row[field]]));
