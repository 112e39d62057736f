import { getDefaults } from 'valibot';
import { personKey } from '@/contract/players';
import type { PlayerRef, Round } from '@/contract/records';
import {
  type PlayerSettings,
  type RoundSettings,
  roundSettingsSchema,
  settingsIn,
} from '@/contract/schemas/round';
import { holesOf } from '@/golf/contest';
import { isShotgun } from '@/golf/draw';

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

export interface DraftPlayer extends PlayerSettings {
  /** How many holes the `courseHandicap` was given for, so that it can follow a change between nine and eighteen. */
  holeCount?: number;
}

/** A round being set up. A number that was mistyped is NaN, which the plan names as a problem. */
export interface Draft extends Omit<RoundSettings, keyof Venue>, Venue {
  foursomes: DraftFoursome[];
  /** Foursomes that start at once are each given a hole of their own. */
  shotgun: boolean;
  /** Names by player key, of those whom the group does not know yet. */
  newGuests: Record<string, string>;
  /** By player key: only what is set for this round. Otherwise everyone has their latest index and usual tees. */
  players: Record<string, DraftPlayer>;
  /** The pars of the card on which the awards' holes were chosen. */
  awardPars?: number[];
  /** Of the group that is made along with the round, where the organiser has typed one. */
  groupName?: string;
  /** The round being edited takes its course's corrected card. */
  refreshCard?: boolean;
}

/** What is played until something else is chosen. */
export const PLAIN_GAME = { format: 'stroke', options: {} } as const;

const DEFAULT_HOUSE_RULES = { holeWinPts: 2, birdiePts: 1 };

/** Stroke play with nobody in it, and every other setting at its default. */
export const blankDraft = (given: Pick<Draft, 'name' | 'teeTime' | keyof Venue>): Draft => ({
  ...(getDefaults(roundSettingsSchema) as unknown as RoundSettings),
  ...PLAIN_GAME,
  houseRules: DEFAULT_HOUSE_RULES,
  foursomes: [],
  shotgun: false,
  newGuests: {},
  players: {},
  ...given,
});

const draftFrom = (round: Round, keyOf: (ref: PlayerRef) => string, isBegun = false): Draft => ({
  ...settingsIn(round),
  houseRules: round.houseRules ?? DEFAULT_HOUSE_RULES,
  foursomes: round.foursomes.map(({ id, startHole, playerRefs }) => ({
    id,
    // The first hole played was nobody's choice, so it follows a change of nine.
    ...((startHole !== holesOf(round)[0] || isShotgun(round) || isBegun) && { startHole }),
    playerKeys: playerRefs.map(keyOf),
  })),
  awardPars: round.card.par,
  shotgun: isShotgun(round),
  newGuests: {},
  players: {},
});

export const draftToEdit = (round: Round): Draft =>
  draftFrom(round, (ref) => ref.playerKey, round.state !== 'upcoming');

/** The same set-up for another day, wherever its foursomes went off on this one. */
export function draftToRepeat(round: Round): Draft {
  const foursomes = round.foursomes.map((each) => ({
    ...each,
    startHole: each.drawnStart ?? each.startHole,
  }));
  const draft = draftFrom({ ...round, foursomes }, personKey);
  return {
    ...draft,
    foursomes: draft.foursomes.map(({ id, ...foursome }) => foursome),
  };
}

/** A new index takes the place of any strokes, which would otherwise hide it. */
export const changedPlayer = (player: DraftPlayer | undefined, set: DraftPlayer): DraftPlayer => ({
  ...player,
  ...('indexUsed' in set && { courseHandicap: null }),
  ...set,
});

export const withPlayer = (players: Draft['players'], key: string, set: DraftPlayer): Draft['players'] => ({
  ...players,
  [key]: changedPlayer(players[key], set),
});
