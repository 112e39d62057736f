import * as v from 'valibot';
import { number, numberOrNull, text } from './shape';

const player = { playerKey: text, name: text };

export const handicaps = v.object({ rows: v.array(v.object({ ...player, index: numberOrNull })) });

export const season = v.object({
  year: number,
  rows: v.array(v.object({ ...player, played: number, points: number, rank: number })),
});
