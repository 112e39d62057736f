import { enteredAt } from '@/contract/cells';
import { keysIn } from '@/contract/players';
import type { Entry, Foursome, Round } from '@/contract/records';
import { ballsOf, hasScore } from '@/golf/balls';
import { holesOf } from '@/golf/contest';
import type { Scores } from '@/golf/types';
import { missingPicks } from '@/golf/wolfPicks';
import { holesText } from '@/golf/words';
import type { RoundData } from '../roundData';
import { ageText } from './age';

/** How far a foursome has got, for an admin about to end the round. */
export interface FoursomeProgress {
  id: string;
  title: string;
  lastHeard: string;
  /** One line for each thing that is not in. */
  gaps: string[];
}

function gapsOf(round: Round, scores: Scores, foursome: Foursome): string[] {
  const holes = holesOf(round);
  const balls = ballsOf(round, foursome).map((ball) => ({
    ...ball,
    missing: holes.filter((hole) => !hasScore(scores, ball.playerKey, hole)),
  }));
  const gaps = balls
    .filter(({ missing }) => missing.length > 0)
    .map(({ name, out, missing }) => {
      const lack = missing.length === holes.length ? 'no scores' : `missing ${holesText(missing)}`;
      return `${name}: ${out ? 'out, ' : ''}${lack}`;
    });
  const picks = balls.every(({ missing }) => missing.length === holes.length)
    ? []
    : missingPicks(round, scores, foursome);
  return picks.length > 0 ? [...gaps, `No Wolf pick, and so no points, on ${holesText(picks)}`] : gaps;
}

/** By ball: when its latest score was entered. */
function latestScores(entries: Entry[]): Map<string, string> {
  const latest = new Map<string, string>();
  for (const entry of entries) {
    const at = enteredAt(entry);
    if ('playerKey' in entry && at > (latest.get(entry.playerKey) ?? '')) latest.set(entry.playerKey, at);
  }
  return latest;
}

/** In tee order. */
export function progressOf({ round, scores, entries }: RoundData, now: number): FoursomeProgress[] {
  const latest = latestScores(entries);
  return round.foursomes.map((foursome, nth) => {
    const heardAt = Math.max(...keysIn(round, foursome).map((key) => Date.parse(latest.get(key) ?? '') || 0));
    return {
      id: foursome.id,
      title: `Foursome ${nth + 1}`,
      lastHeard: heardAt > 0 ? `last heard from ${ageText(Math.max(0, now - heardAt))}` : 'not heard from',
      // Worded only for the foursomes that are drawn.
      get gaps() {
        return gapsOf(round, scores, foursome);
      },
    };
  });
}
