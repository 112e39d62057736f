import { hasAnyScore } from '@/contract/cells';
import { LIMITS } from '@/contract/limits';
import { playersOf } from '@/contract/players';
import type { Course, PlayerRef, Round } from '@/contract/records';
import { fieldProblems } from '@/contract/schemas/parse';
import { roundDetailsSchema, TOO_MANY_PLAYERS, type RoundDetailsInput } from '@/contract/schemas/round';
import { hasScored } from '@/golf/balls';
import type { FormatId } from '@/golf/formats';
import { fieldProblem, foursomeProblem } from '@/golf/gameFit';
import type { Scores } from '@/golf/types';
import { gameIn, isShotgun, typedNumber, type Draft, type DraftFoursome } from './draft';
import { asRefInput, rosterOf, type Candidate, type Setting } from './roster';
import { keysIn, patched, refitted, startHoles } from './seating';

export interface PlanSetting extends Setting {
  courses: Record<string, Course>;
  /** Of the round being edited. */
  scores?: Scores;
}

/** What the scores already entered do not allow to change. */
interface Fixed {
  game: boolean;
  /** The course and tees as they are being played, once the game is fixed. */
  venue?: string;
  foursomeIds: ReadonlySet<string | undefined>;
  /** They may be moved, unless their foursome is fixed, but not taken out. */
  playerKeys: ReadonlySet<string>;
}

type Problems = Partial<Record<keyof Draft, string>>;

/** A draft worked out against today's group and course: all that the form shows. */
export interface Plan {
  draft: Draft;
  roster: Map<string, Candidate>;
  draw: Candidate[][];
  holes: number;
  startHoles: number[];
  live: boolean;
  fixed: Fixed;
  problems: Problems;
}

function fixedBy({ round, scores }: PlanSetting): Fixed {
  if (!round || !scores) return { game: false, foursomeIds: new Set(), playerKeys: new Set() };
  const game = hasAnyScore(scores);
  const scored = playersOf(round).filter(({ playerKey }) => hasScored(scores, playerKey));
  return {
    game,
    venue: game ? `${round.courseName} · ${round.teeName}` : undefined,
    foursomeIds: new Set(),
    playerKeys: new Set(scored.map(({ playerKey }) => playerKey)),
  };
}

/** The foursomes that `from` becomes with these players and this format. */
export function seatedAs(
  { roster, live, fixed }: Pick<Plan, 'roster' | 'live' | 'fixed'>,
  from: readonly DraftFoursome[],
  playerKeys: readonly string[],
  format: FormatId,
): DraftFoursome[] {
  if (live) return patched(from, playerKeys, fixed.foursomeIds);
  // Someone added in this same step is not on the roster yet.
  const players = playerKeys.map(
    (playerKey) => roster.get(playerKey) ?? { playerKey, indexUsed: null, hasAccount: false },
  );
  return refitted(from, format, players);
}

function settingsOf(draft: Draft): Omit<RoundDetailsInput, 'foursomes'> {
  return {
    ...gameIn(draft),
    name: draft.name,
    teeTime: draft.teeTime,
    courseId: draft.courseId ?? '',
    teeId: draft.teeId ?? '',
    teeIntervalMinutes: typedNumber(draft.interval),
  };
}

function problemsOf(draft: Draft, hasVenue: boolean): Problems {
  const found = fieldProblems(roundDetailsSchema, settingsOf(draft));
  const count = keysIn(draft.foursomes).length;
  const sizes = draft.foursomes.map(({ playerKeys }) => playerKeys.length);
  const misfit = fieldProblem(draft, count) ?? foursomeProblem(draft, sizes) ?? undefined;
  return {
    name: found.name,
    teeTime: found.teeTime && 'Choose a date and a tee time.',
    interval: found.teeIntervalMinutes,
    courseId: hasVenue ? undefined : 'Choose a course first.',
    allowance: found.allowancePct,
    holeWinPts: found['houseRules.holeWinPts'],
    birdiePts: found['houseRules.birdiePts'],
    foursomes: count > LIMITS.playersPerRound ? TOO_MANY_PLAYERS : misfit,
  };
}

export function planOf(given: Draft, setting: PlanSetting): Plan {
  const { group, round, courses } = setting;
  const roster = rosterOf(setting, given);
  const basis = { roster, live: round?.state === 'live', fixed: fixedBy(setting) };

  // Since the draft was made, a guest may have been claimed by an account, and anyone may have left the group.
  const claimants = new Map(group?.claims.map(({ guest, profileId }) => [guest.playerKey, profileId]));
  const listed = new Set(keysIn(given.foursomes));
  const today = (key: string): string => {
    const claimant = roster.has(key) ? undefined : claimants.get(key);
    return claimant && !listed.has(claimant) ? claimant : key;
  };
  const renamed = given.foursomes.map((each) => ({ ...each, playerKeys: each.playerKeys.map(today) }));
  const playing = keysIn(renamed).filter((key) => roster.has(key));
  const foursomes =
    playing.length === listed.size ? renamed : seatedAs(basis, renamed, playing, given.format);

  const draft = { ...given, foursomes };
  const course: Course | undefined = courses[draft.courseId ?? ''];
  const playedCard = basis.fixed.game ? round?.card : undefined;
  const holes = (playedCard ?? course)?.holes ?? 18;
  return {
    ...basis,
    draft,
    draw: foursomes.map(({ playerKeys }) => playerKeys.map((key) => roster.get(key)!)),
    holes,
    startHoles: startHoles(foursomes, holes, isShotgun(draft)),
    problems: problemsOf(draft, !!playedCard || !!course?.tees.some(({ id }) => id === draft.teeId)),
  };
}

/** Those already in the round whose index the plan changes. */
export function changedIndexes({ draw }: Plan, round: Round): Pick<PlayerRef, 'playerKey' | 'indexUsed'>[] {
  const before = new Map(playersOf(round).map((ref) => [ref.playerKey, ref.indexUsed]));
  return draw
    .flat()
    .filter(({ playerKey, indexUsed }) => before.has(playerKey) && before.get(playerKey) !== indexUsed)
    .map(({ playerKey, indexUsed }) => ({ playerKey, indexUsed }));
}

export function detailsOf({ draft, draw, startHoles }: Plan, newId: () => string): RoundDetailsInput {
  return {
    ...settingsOf(draft),
    foursomes: draw.map((players, nth) => ({
      id: draft.foursomes[nth].id ?? newId(),
      startHole: startHoles[nth],
      playerRefs: players.map(asRefInput),
    })),
  };
}
