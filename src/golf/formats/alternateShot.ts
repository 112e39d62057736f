import { defineFormat } from './format';
import { oneBall, oneBallOptions } from './oneBall';

export const alternateShot = defineFormat({
  name: 'Alternate shot',
  summary: 'Partners take turns to hit one ball.',
  options: oneBallOptions,
  rules: (options, chosen) => oneBall({ ...options, teams: 'pairs' }, [[50, 50]], chosen),
});
