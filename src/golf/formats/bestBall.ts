import { defineFormat } from './format';
import { matchPlay, matchPointOptions } from './matchPlay';
import { strokes } from './options';

export const bestBall = defineFormat({
  name: 'Best Ball',
  summary: 'A match, two against two: the better net ball wins each hole.',
  usualAllowancePct: 90,
  options: { strokes, ...matchPointOptions },
  rules: (options) => ({ ...matchPlay(options), sizes: [4], teams: 'pairs' }),
});
