import { listNames, playersOf } from '@/contract/players';
import type { Round } from '@/contract/records';
import { hasScored } from '@/golf/balls';
import { missingHoles } from '@/golf/progress';
import type { Scores } from '@/golf/types';
import { missingPicks } from '@/golf/wolfPicks';
import { holesText } from '@/golf/words';

/** Something that is not in yet, and what ending the round makes of it. */
export interface Unfinished {
  key: string;
  who: string;
  detail: string;
  /** The players to take out, for no-shows who can be removed. */
  noShows?: string[];
}

/** In tee order. */
export function unfinishedIn(round: Round, scores: Scores): Unfinished[] {
  return round.foursomes.flatMap((foursome): Unfinished[] => {
    const { id, playerRefs } = foursome;
    const gaps = missingHoles({ ...round, foursomes: [foursome] }, scores).map(
      ({ ball, holes }): Unfinished => {
        const about = { key: ball.playerKey, who: ball.name };
        if (hasScored(scores, ball.playerKey)) return { ...about, detail: `Missing ${holesText(holes)}` };
        return { ...about, detail: 'No scores', noShows: ball.players.map(({ playerKey }) => playerKey) };
      },
    );
    const picks = missingPicks(round, scores, foursome);
    if (picks.length === 0) return gaps;
    const detail = `No Wolf pick, and so no points, on ${holesText(picks)}`;
    return [...gaps, { key: id, who: listNames(playerRefs), detail }];
  });
}

export const hasNoShows = (round: Round, scores: Scores): boolean =>
  round.state === 'completed' && unfinishedIn(round, scores).some(({ noShows }) => noShows);

/** Whether someone else could be holding scores that have not arrived. */
export const hasOtherPhones = (round: Round, profileId: string): boolean =>
  playersOf(round).some((ref) => ref.profileId !== null && ref.profileId !== profileId);
