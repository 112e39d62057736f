import { isRoundAdmin, scorableKeys } from '@/contract/access';
import { isLate } from '@/contract/apply/lateEntries';
import { linkedFoursomeId } from '@/contract/links';
import { foursomeOf } from '@/contract/players';
import type { Foursome, PlayerRef } from '@/contract/records';
import { type Ball, ballsOf } from '@/golf/balls';
import type { RoundData } from '../roundData';

/** Phones have the choice stored under this name. */
export const CARD_CHOICE_KEY = 'seat';

/** What the user chose on the scorecard of the round that they scored last. */
export interface CardChoice {
  roundId: string;
  foursomeId?: string;
  /** The balls left to another phone. Whoever joins the foursome later is scored by default. */
  leftOut?: string[];
  /** Scores are kept on the phone while a handicap is unconfirmed. */
  keeping?: boolean;
}

/** The foursome's card that this phone shows, and what its user may do with it. */
export interface ScorersCard {
  foursome: Foursome;
  /** One for each line: the players, or in a one-ball game the teams. */
  balls: Ball<PlayerRef>[];
  /** Those that this phone scores: not out, and not left to another. */
  expected: Ball<PlayerRef>[];
  /** The keys of those left to another phone, in this foursome or any other. */
  leftOut: string[];
  /** With `ask`, the round is over and an entry is held for an admin. */
  access: 'score' | 'ask' | 'watch';
  /** Someone who scores only one foursome stays with it. */
  canSwitch: boolean;
}

type Viewer = Pick<RoundData, 'round' | 'group' | 'profileId' | 'me'>;

export function scorersCard(viewer: Viewer, choice?: CardChoice): ScorersCard {
  const { round, group, profileId, me } = viewer;
  const { foursomeId, leftOut = [] }: Partial<CardChoice> = choice?.roundId === round.id ? choice : {};
  const keys = scorableKeys(round, group, profileId);
  const scorable = round.foursomes.filter(({ playerRefs }) =>
    playerRefs.every(({ playerKey }) => keys.has(playerKey)),
  );
  const canSwitch = round.foursomes.length > 1 && scorable.length !== 1;
  const chosen = canSwitch && round.foursomes.find(({ id }) => id === foursomeId);
  const linkedId = linkedFoursomeId(round, profileId);
  const home = me ? foursomeOf(round, me.playerKey) : round.foursomes.find(({ id }) => id === linkedId);
  const foursome = chosen || home || scorable[0] || round.foursomes[0];
  const balls = ballsOf(round, foursome);
  const own = balls.filter(({ playerKey }) => !leftOut.includes(playerKey));
  return {
    foursome,
    balls,
    expected: (own.length > 0 ? own : balls).filter(({ out }) => !out),
    leftOut: own.length > 0 ? leftOut : [],
    access: !scorable.includes(foursome)
      ? 'watch'
      : isLate({ round, isAdmin: isRoundAdmin(round, group, profileId) })
        ? 'ask'
        : 'score',
    canSwitch,
  };
}
