import type { GameOptions, Rules } from './format';
import { type MatchOptions, matchPlay, matchPointOptions } from './matchPlay';
import { choice, strokesOffLowPlayer, type teams, ties } from './options';

export const oneBallOptions = {
  match: choice('Play', [false, 'Against the field'], [true, 'A match of two pairs']),
  ties,
  strokes: strokesOffLowPlayer,
  ...matchPointOptions,
};

interface OneBallOptions extends MatchOptions {
  teams: (typeof teams)['standard'];
  ties: (typeof ties)['standard'];
  match: boolean;
}

function againstField(options: OneBallOptions, chosen: GameOptions): Partial<Rules> {
  const stray = ['strokes', ...Object.keys(matchPointOptions)].find((key) => chosen[key] !== undefined);
  return {
    sizes: options.teams === 'pairs' ? [2, 4] : [2, 3, 4],
    countback: options.ties === 'countback',
    problem: () => (stray ? `“${stray}” is only for a “match”.` : null),
  };
}

function asMatch(options: OneBallOptions): Partial<Rules> {
  const rules = { ...matchPlay(options), sizes: [4] };
  if (options.teams !== 'pairs') return { ...rules, problem: () => 'A “match” needs “teams” of pairs.' };
  return options.ties === 'shared'
    ? rules
    : { ...rules, problem: () => 'A “match” has no countback of “ties”.' };
}

/** The rules of any game in which a team plays one ball. */
export function oneBall(
  options: OneBallOptions,
  teamWeights: Rules['teamWeights'],
  chosen: GameOptions = {},
): Partial<Rules> {
  return {
    teams: options.teams,
    teamWeights,
    ...(options.match ? asMatch(options) : againstField(options, chosen)),
  };
}
