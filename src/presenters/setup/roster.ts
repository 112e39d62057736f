import { groupIndexes } from '@/contract/groupHandicaps';
import { asUsualPlayer, personKey, playersOf, usualPlayers } from '@/contract/players';
import type { Group, Profile, Round } from '@/contract/records';
import type { PlayerRefInput } from '@/contract/schemas/round';
import { ballsIn, hasScored } from '@/golf/balls';
import { holesOf, type TeeCard } from '@/golf/contest';
import type { DrawPlayer } from '@/golf/draw';
import { foldText, inNameOrder } from '@/golf/names';
import type { Scores } from '@/golf/types';
import { roundList } from '@/services/store/records';
import type { Draft, DraftPlayer } from './draft';

/** Someone who can be put in the round. */
export interface Candidate extends DrawPlayer {
  name: string;
  profileId: string | null;
  /** Strokes for the holes played, given in place of an index. */
  courseHandicap: number | null;
  /** Null for the round's own tees. */
  teeId: string | null;
  /** The group's own index for them, where it has one. */
  groupIndex?: number;
  /** This phone lacks the cards behind their index, so the server is left to list it. */
  isUnsure?: boolean;
  /** They or their team have a score, so they cannot be taken out. */
  hasScores: boolean;
}

export interface Setting {
  profile: Profile;
  /** Undefined while the group is still to be made. */
  group: Group | undefined;
  /** The round being edited. */
  round?: Round;
  scores?: Scores;
  /** By id: those that the group's own indexes come from. */
  rounds?: Record<string, Round>;
  /** Some past rounds are missing. */
  trimmed?: boolean;
}

type Listed = Pick<Candidate, 'playerKey' | 'name' | 'profileId' | 'groupIndex' | 'isUnsure'> & DraftPlayer;

interface Ground {
  tees: Record<string, TeeCard>;
  holes: readonly number[];
}

function listedPlayers(
  { profile, group, round, rounds = {}, trimmed }: Setting,
  draft: Draft,
  { tees }: Ground,
): Listed[] {
  const inRound = round ? playersOf(round).map((ref) => ({ ...ref, holeCount: holesOf(round).length })) : [];
  const taken = new Set(inRound.map(personKey));
  const teeIds = new Map(Object.entries(tees).map(([id, { teeName }]) => [foldText(teeName), id]));
  const indexes = groupIndexes(group, roundList(rounds));
  const usual = (group ? usualPlayers(group) : [asUsualPlayer(profile)])
    .filter(({ playerKey }) => !taken.has(playerKey))
    .map(({ playerKey, kind, name, handicapIndex, teeName }) => ({
      playerKey,
      name,
      profileId: kind === 'member' ? playerKey : null,
      indexUsed: indexes.get(playerKey) ?? handicapIndex,
      groupIndex: indexes.get(playerKey),
      courseHandicap: round?.strokesOfAbsent?.[playerKey],
      isUnsure: trimmed && !!group?.handicaps && draft.players[playerKey]?.indexUsed === undefined,
      teeId: teeName && teeIds.get(foldText(teeName)),
    }));
  const added = Object.entries(draft.newGuests).map(([playerKey, name]) => ({
    playerKey,
    name,
    profileId: null,
  }));
  return [...added, ...usual, ...inRound];
}

/** By player key. Those in a round being edited come as it has them, even if they have since left the group. */
export function rosterOf(setting: Setting, draft: Draft, ground: Ground): Map<string, Candidate> {
  const { round, scores } = setting;
  const scoredBalls =
    round && scores ? ballsIn(round).filter((ball) => hasScored(scores, ball.playerKey)) : [];
  const scored = new Set(scoredBalls.flatMap(({ players }) => players.map(({ playerKey }) => playerKey)));
  const played = ground.holes.length;

  function candidate({ playerKey, name, profileId, ...listed }: Listed): Candidate {
    const {
      indexUsed = null,
      courseHandicap = null,
      holeCount = played,
      teeId,
    } = { ...listed, ...draft.players[playerKey] };
    return {
      playerKey,
      name,
      profileId,
      indexUsed,
      courseHandicap: courseHandicap && courseHandicap * (played / holeCount),
      teeId: teeId && teeId !== draft.teeId && teeId in ground.tees ? teeId : null,
      groupIndex: listed.groupIndex,
      isUnsure: listed.isUnsure,
      hasAccount: profileId !== null,
      hasScores: scored.has(playerKey),
    };
  }
  return new Map(listedPlayers(setting, draft, ground).map((each) => [each.playerKey, candidate(each)]));
}

export function asRefInput({
  playerKey,
  name,
  profileId,
  indexUsed,
  courseHandicap,
  teeId,
  groupIndex,
  isUnsure,
}: Listed): PlayerRefInput {
  const basics = { playerKey, ...(!isUnsure && { indexUsed, groupIndex }), courseHandicap, teeId };
  return profileId === null
    ? { kind: 'guest', ...basics, guestName: name }
    : { kind: 'member', ...basics, profileId };
}

/** Those who played at least half of `recent` come first. Each part goes by name, so that a name is easy to find. */
export function usualFirst(players: Iterable<Candidate>, recent: readonly Round[]): Candidate[] {
  const played = new Map<string, number>();
  for (const key of recent.flatMap(playersOf).map(personKey)) played.set(key, (played.get(key) ?? 0) + 1);
  const isRegular = (player: Candidate): number =>
    Number((played.get(personKey(player)) ?? 0) * 2 >= recent.length);
  return inNameOrder([...players]).sort((a, b) => isRegular(b) - isRegular(a));
}
