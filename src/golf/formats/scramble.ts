import { defineFormat } from './format';
import { oneBall, oneBallOptions } from './oneBall';
import { teams } from './options';

const TEAM_WEIGHTS = [
  [35, 15],
  [30, 20, 10],
  [25, 20, 15, 10],
];

const wholeFoursomes: typeof teams = { ...teams, standard: 'foursome' };

export const scramble = defineFormat({
  name: 'Scramble',
  summary: 'All play each shot from the team’s best spot, for one score a hole.',
  options: { teams: wholeFoursomes, ...oneBallOptions },
  rules: (options, chosen) => oneBall(options, TEAM_WEIGHTS, chosen),
});
