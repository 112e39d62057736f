import { isLineupFixed } from '@/contract/apply/field';
import { hasScored } from '@/contract/cells';
import { listNames, playersOf } from '@/contract/players';
import type { Round } from '@/contract/records';
import { missingHoles, missingPicks } from '@/golf/card';
import { formats } from '@/golf/formats';
import type { Scores } from '@/golf/types';
import { holesText } from '@/golf/words';

/** Something that is not in yet, and what ending the round makes of it. */
export interface Unfinished {
  key: string;
  who: string;
  detail: string;
  /** The players to take out, for no-shows who can be removed. */
  noShows?: string[];
}

/** In tee order. Where a format fixes the line-up, only a whole foursome that never started can be removed. */
export function unfinishedIn(round: Round, scores: Scores): Unfinished[] {
  const { fixedLineup, name: game } = formats[round.format];
  return round.foursomes.flatMap((foursome): Unfinished[] => {
    const { id, playerRefs } = foursome;
    if (fixedLineup && !isLineupFixed(round, scores, foursome)) {
      const noShows = playerRefs.map(({ playerKey }) => playerKey);
      return [{ key: id, who: listNames(playerRefs), detail: 'No scores', noShows }];
    }
    const gaps = missingHoles({ ...round, foursomes: [foursome] }, scores).map(
      ({ player, holes }): Unfinished => {
        const about = { key: player.playerKey, who: player.name };
        if (hasScored(scores, player.playerKey)) return { ...about, detail: `Missing ${holesText(holes)}` };
        if (fixedLineup)
          return { ...about, detail: `No scores, but stays in: the foursome has started ${game}` };
        return { ...about, detail: 'No scores', noShows: [player.playerKey] };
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
