import { LIMITS } from '@/contract/limits';
import { keyToday } from '@/contract/players';
import type { Course, Group } from '@/contract/records';
import { fieldProblems } from '@/contract/schemas/parse';
import {
  type RoundDetailsInput,
  type RoundSettings,
  roundSettingsSchema,
  settingsIn,
  TOO_MANY_PLAYERS,
} from '@/contract/schemas/round';
import { playableTees, teeCardOf, teeCardsIn } from '@/contract/teeCards';
import { holesOf, type TeeCard, usesHouseRules } from '@/golf/contest';
import { type GameChoice, rulesOf } from '@/golf/formats';
import { fieldProblem, foursomeProblem, gameProblem, optionProblem } from '@/golf/gameFit';
import { cardForNine } from '@/golf/nines';
import { formatMoney } from '@/golf/notation';
import type { Card } from '@/golf/types';
import { awardsMoved } from './awards';
import type { Draft, DraftFoursome } from './draft';
import { keysIn, patched, refitted, sizesOf, startHoles } from './foursomes';
import { asRefInput, rosterOf, type Candidate, type Setting } from './roster';

export interface PlanSetting extends Setting {
  courses: Record<string, Course>;
}

/** By the dotted path of what is wrong in the draft, such as "sideGames.0.allowancePct". */
export type Problems = Partial<Record<string, string>>;

/** A draft worked out against today's group and course: all that the form shows. */
export interface Plan {
  draft: Draft;
  roster: Map<string, Candidate>;
  draw: Candidate[][];
  /** By id: the tees that can be played from. Empty until a course is chosen. */
  tees: Record<string, TeeCard>;
  /** Of the whole course from the round's tees, once they are chosen. */
  card: Card | undefined;
  /** The numbers of the holes played. */
  holes: readonly number[];
  startHoles: number[];
  /** The round exists already, so its players may have seen their times. */
  saved: boolean;
  /** Play has begun, or is over. */
  live: boolean;
  /** Undefined while it is still to be made, and for a solo round. */
  group: Group | undefined;
  problems: Problems;
}

type Field = Pick<Plan, 'draft' | 'roster' | 'saved'>;

// Someone added in this same step is not on the roster yet.
const playersFor = ({ roster }: Field, playerKeys: readonly string[]) =>
  playerKeys.map((playerKey) => roster.get(playerKey) ?? { playerKey, indexUsed: null, hasAccount: false });

/**
 * The foursomes that `from` becomes with these players. Those who stay keep their places, unless a draw that nobody
 * has seen yet outgrows its foursomes.
 */
export function foursomesFor(
  plan: Field,
  from: readonly DraftFoursome[],
  playerKeys: readonly string[],
): DraftFoursome[] {
  const players = playersFor(plan, playerKeys);
  const room = Math.max(keysIn(from).length, from.length * rulesOf(plan.draft).sizes.at(-1)!);
  const isOutgrown = players.length > room;
  return (isOutgrown && !plan.saved ? refitted : patched)(from, plan.draft, players);
}

/** The same players in as few and as even foursomes as the game allows, with few of them moved. */
export const evenedUp = (
  plan: Field,
  from = plan.draft.foursomes,
  game: GameChoice = plan.draft,
): DraftFoursome[] => refitted(from, game, playersFor(plan, keysIn(from)));

function settingsOf(draft: Draft): RoundSettings {
  return settingsIn({
    ...draft,
    courseId: draft.courseId ?? '',
    teeId: draft.teeId ?? '',
    houseRules: usesHouseRules(draft) ? draft.houseRules : null,
  });
}

const STAKE_PROBLEM = `Enter a stake such as 5 or 2.50, up to ${formatMoney(LIMITS.stakeCents)}.`;

function problemsOf(draft: Draft, hasVenue: boolean, holeCount: number): Problems {
  const { teeId, ...found } = fieldProblems(roundSettingsSchema, settingsOf(draft));
  const count = keysIn(draft.foursomes).length;
  const sizes = sizesOf(draft.foursomes);
  const misfit = fieldProblem(draft, count) ?? foursomeProblem(draft, sizes) ?? undefined;
  const sideGames = draft.sideGames.map((game, nth) => [
    `sideGames.${nth}.options`,
    gameProblem(draft, game, holeCount, sizes) ?? undefined,
  ]);
  const stakes = Object.keys(found).filter((path) => path.endsWith('stake.cents'));
  return {
    ...found,
    ...Object.fromEntries(stakes.map((path) => [path, STAKE_PROBLEM])),
    teeTime: found.teeTime && 'Choose a date and a tee time.',
    courseId: hasVenue ? undefined : 'Choose a course first.',
    options: optionProblem(draft, holeCount) ?? undefined,
    foursomes: count > LIMITS.playersPerRound ? TOO_MANY_PLAYERS : misfit,
    ...Object.fromEntries(sideGames),
  };
}

/** The first problem at any of these paths, or beneath one. */
export const problemAt = (problems: Problems, ...paths: string[]): string | undefined =>
  Object.entries(problems).find(
    ([key, problem]) => problem && paths.some((path) => `${key}.`.startsWith(`${path}.`)),
  )?.[1];

/** The path and the message of the first thing to mend, if there is one. */
export const firstProblem = ({ problems }: Plan): [string, string | undefined] | undefined =>
  Object.entries(problems).find(([, problem]) => problem);

/** The card of the holes played, from the round's tees. */
export const playedCard = ({ card, draft }: Plan): Card | undefined => card && cardForNine(card, draft.nine);

function teesFor({ courseId, refreshCard }: Draft, { round, courses }: PlanSetting): Plan['tees'] {
  const course: Course | undefined = courses[courseId ?? ''];
  const listed = Object.fromEntries(
    course ? playableTees(course).map((tee) => [tee.id, teeCardOf(course, tee)]) : [],
  );
  const kept = round?.courseId === courseId ? teeCardsIn(round) : {};
  return { ...listed, ...kept, ...(refreshCard && listed) };
}

/** Since the draft was made, a guest may have been claimed or merged, and anyone may have left the group. */
function foursomesToday(field: Field, { group }: Setting): DraftFoursome[] {
  const { draft, roster } = field;
  const listed = new Set(keysIn(draft.foursomes));
  const today = (key: string): string => {
    const successor = roster.has(key) ? key : keyToday(group)(key);
    return listed.has(successor) ? key : successor;
  };
  const renamed = draft.foursomes.map((each) => ({ ...each, playerKeys: each.playerKeys.map(today) }));
  const playing = keysIn(renamed).filter((key) => roster.has(key));
  return playing.length === listed.size ? renamed : foursomesFor(field, renamed, playing);
}

export function planOf(given: Draft, setting: PlanSetting): Plan {
  const { round } = setting;
  const tees = teesFor(given, setting);
  const chosen: TeeCard | undefined = tees[given.teeId ?? ''];
  const card = chosen?.card ?? { holes: 18 };
  const nine = card.holes === 9 ? null : given.nine;
  const holes = holesOf({ nine, card });
  const roster = rosterOf(setting, given, { tees, holes });
  const saved = !!round;
  const foursomes = foursomesToday({ draft: given, roster, saved }, setting);
  const draft = {
    ...given,
    nine,
    foursomes,
    awards: awardsMoved(given.awards, given.awardPars, chosen?.card.par),
    awardPars: chosen?.card.par,
    shotgun: given.shotgun && given.teeIntervalMinutes === 0,
  };
  return {
    draft,
    roster,
    draw: foursomes.map(({ playerKeys }) => playerKeys.map((key) => roster.get(key)!)),
    tees,
    card: chosen?.card,
    holes,
    startHoles: startHoles(foursomes, holes, draft.shotgun),
    saved,
    live: saved && round.state !== 'upcoming',
    group: setting.group,
    problems: problemsOf(draft, !!chosen, holes.length),
  };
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
