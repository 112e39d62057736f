import { scoresOf } from '@/contract/cells';
import { type Deed, may } from '@/contract/may';
import { ownRef } from '@/contract/players';
import type { Entry, Group, PlayerRef, Profile, Round } from '@/contract/records';
import { type Game, mainGameOf } from '@/golf/contest';
import { buildLeaderboard, type Leaderboard } from '@/golf/leaderboard';
import { cached } from '@/golf/maps';
import type { Scores } from '@/golf/types';
import { NO_ENTRIES } from '@/services/store/records';
import type { View } from '@/services/store/view';

/** A round as one user sees it. */
export interface RoundData {
  round: Round;
  group: Group | undefined;
  entries: Entry[];
  /** Those that count: any kept on this phone while scoring is blocked are left out. */
  scores: Scores;
  profile: Profile;
  profileId: string;
  /** The user's own place in the round, if they are playing. */
  me: PlayerRef | undefined;
}

// A covered screen asks of an older view than the one in front, so neither answer may push out the other.
const known = new WeakMap<Round, WeakMap<Entry[], WeakMap<Group | Round, RoundData>>>();

/** Gives the same object until the round, its group or its entries change. */
export function roundData(view: View, roundId: string): RoundData | undefined {
  const round: Round | undefined = view.rounds[roundId];
  if (!round) return undefined;
  const group: Group | undefined = view.groups[round.groupId ?? ''];
  const entries = view.entries[roundId] ?? NO_ENTRIES;
  const profileId = view.profile.id;
  const byEntries = cached(known, round, () => new WeakMap());
  const byGroup = cached(byEntries, entries, () => new WeakMap());
  return cached(byGroup, group ?? round, () => ({
    round,
    group,
    entries,
    scores: scoresOf(round, entries),
    profile: view.profile,
    profileId,
    me: ownRef(round, profileId),
  }));
}

const boardsByData = new WeakMap<RoundData, Map<string, Leaderboard>>();

/** Of the main game, unless another is given. A side game costs nothing until it is asked for. */
export function leaderboardOf(data: RoundData, game: Game = mainGameOf(data.round)): Leaderboard {
  const boards = cached(boardsByData, data, () => new Map<string, Leaderboard>());
  return cached(boards, game.id, () => buildLeaderboard(data.round, data.scores, game));
}

/** Whether this user may do something to the round as it stands. */
export const mayIn = ({ profile, round, group, entries }: RoundData, deed: Deed): boolean =>
  may(deed, { actor: profile, round, group, entries });

export const OUTING_FOURSOMES = 5;

/** Links and printing are then among the first things offered. */
export const runsOuting = (data: RoundData): boolean =>
  data.round.foursomes.length >= OUTING_FOURSOMES && mayIn(data, 'shareLinks');
