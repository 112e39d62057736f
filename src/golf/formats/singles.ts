import { defineFormat } from './format';
import { matchPlay, matchPointOptions } from './matchPlay';
import { strokesOffLowPlayer } from './options';

export const singles = defineFormat({
  name: 'Singles',
  summary: 'Matches, one against one. In a four, player 1 meets 3 and 2 meets 4.',
  usualAllowancePct: 100,
  options: { strokes: strokesOffLowPlayer, ...matchPointOptions },
  rules: (options) => ({ ...matchPlay(options), sizes: [2, 4] }),
});
