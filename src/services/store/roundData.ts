import { isRoundAdmin } from '@/contract/access';
import { scoresOf } from '@/contract/cells';
import { ownRef } from '@/contract/players';
import type { Entry, Group, PlayerRef, Round } from '@/contract/records';
import { buildLeaderboard, type Leaderboard } from '@/golf/leaderboard';
import type { Scores } from '@/golf/types';
import { NO_ENTRIES } from './records';
import type { View } from './view';

/** A round as one user sees it. */
export interface RoundData {
  round: Round;
  group: Group | undefined;
  entries: Entry[];
  /** Those that count: any kept on this phone while scoring is blocked are left out. */
  scores: Scores;
  profileId: string;
  /** The user's own place in the round, if they are playing. */
  me: PlayerRef | undefined;
  isAdmin: boolean;
}

const dataByRound = new WeakMap<Round, RoundData>();

/** Gives the same object until the round, its group or its entries change. */
export function roundData(view: View, roundId: string): RoundData | undefined {
  const round: Round | undefined = view.rounds[roundId];
  if (!round) return undefined;
  const group: Group | undefined = view.groups[round.groupId ?? ''];
  const entries = view.entries[roundId] ?? NO_ENTRIES;
  const known = dataByRound.get(round);
  if (known && known.group === group && known.entries === entries) return known;
  const profileId = view.profile.id;
  const data = {
    round,
    group,
    entries,
    scores: scoresOf(round, entries),
    profileId,
    me: ownRef(round, profileId),
    isAdmin: isRoundAdmin(round, group, profileId),
  };
  dataByRound.set(round, data);
  return data;
}

const boardByData = new WeakMap<RoundData, Leaderboard>();

export function leaderboardOf(data: RoundData): Leaderboard {
  const board = boardByData.get(data) ?? buildLeaderboard(data.round, data.scores);
  boardByData.set(data, board);
  return board;
}
