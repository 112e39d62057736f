import { personKey } from '@/contract/players';
import type { PlayerRef, Round } from '@/contract/records';
import type { FormatId } from '@/golf/formats';

export interface DraftFoursome {
  /** Only one that is already saved has an id. */
  id?: string;
  /** Left out until someone chooses it. */
  startHole?: number;
  playerKeys: string[];
}

/** Null until a course is chosen. */
export interface Venue {
  courseId: string | null;
  teeId: string | null;
}

/** A round being set up. Numbers are kept as typed, so that a wrong one can be shown and mended. */
export interface Draft extends Venue {
  name: string;
  teeTime: string;
  interval: string;
  format: FormatId;
  allowance: string;
  holeWinPts: string;
  birdiePts: string;
  foursomes: DraftFoursome[];
  /** Names by player key, of those whom the group does not know yet. */
  newGuests: Record<string, string>;
  /** Only those typed for this round. Everyone else plays off their latest index. */
  indexes: Record<string, number | null>;
}

export const DEFAULT_HOUSE_RULES = { holeWinPts: 2, birdiePts: 1 };

function draftFrom(round: Round, keyOf: (ref: PlayerRef) => string): Draft {
  const { name, teeTime, courseId, teeId, format } = round;
  const { holeWinPts, birdiePts } = round.houseRules ?? DEFAULT_HOUSE_RULES;
  return {
    name,
    teeTime,
    interval: String(round.teeIntervalMinutes),
    courseId,
    teeId,
    format,
    allowance: String(round.allowancePct),
    holeWinPts: String(holeWinPts),
    birdiePts: String(birdiePts),
    foursomes: round.foursomes.map(({ id, startHole, playerRefs }) => ({
      id,
      startHole,
      playerKeys: playerRefs.map(keyOf),
    })),
    newGuests: {},
    indexes: {},
  };
}

export const draftToEdit = (round: Round): Draft => draftFrom(round, (ref) => ref.playerKey);

/** The same set-up for another day. */
export function draftToRepeat(round: Round): Draft {
  const draft = draftFrom(round, personKey);
  return { ...draft, foursomes: draft.foursomes.map(({ id, ...foursome }) => foursome) };
}

/** NaN unless the text is a number, which may end in a percent sign. */
export const typedNumber = (text: string): number => Number(text.replace(/%\s*$/, '').trim() || NaN);

export function gameIn(draft: Draft): Pick<Round, 'format' | 'allowancePct' | 'houseRules'> {
  const { format } = draft;
  const houseRules = { holeWinPts: typedNumber(draft.holeWinPts), birdiePts: typedNumber(draft.birdiePts) };
  return {
    format,
    allowancePct: typedNumber(draft.allowance),
    houseRules: format === 'house' ? houseRules : null,
  };
}

/** Every foursome tees off at once, each on its own hole. */
export const isShotgun = (draft: Draft): boolean => typedNumber(draft.interval) === 0;
