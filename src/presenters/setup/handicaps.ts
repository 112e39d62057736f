import type { PlayerRef, Round } from '@/contract/records';
import { courseHandicap as strokesSchema } from '@/contract/schemas/fields';
import { fieldProblems } from '@/contract/schemas/parse';
import { mainGameOf, playedCardOf, teesOf } from '@/golf/contest';
import { type Entrant, entrantsOf } from '@/golf/entrants';
import { rulesOf } from '@/golf/formats';
import { sidesOf } from '@/golf/formats/sides';
import { courseHandicapOf, type Handicap } from '@/golf/handicap';
import { formatHandicap, formatIndex, formatStrokes, parseNumber } from '@/golf/notation';
import { counted, dotted, someOf } from '@/golf/words';

/** Reads a handicap given in strokes. A plus handicap comes back negative, and empty text is none. */
export function parseStrokes(text: string): { strokes: number | null } | { problem: string } {
  if (text.trim() === '') return { strokes: null };
  const size = parseNumber(text);
  if (!(size >= 0)) return { problem: 'Enter strokes such as 7, or +2 for a plus handicap.' };
  const strokes = /[+＋]/.test(text) ? 0 - size : size;
  const problem = fieldProblems(strokesSchema, strokes)[''];
  return problem ? { problem } : { strokes };
}

/** "Index 12.4", "7 strokes" or "No index". */
export function handicapText({ indexUsed, courseHandicap = null }: Handicap): string {
  if (courseHandicap !== null) return formatStrokes(courseHandicap);
  return indexUsed === null ? 'No index' : `Index ${formatIndex(indexUsed)}`;
}

export const ownConfirmationText = ({ indexUsed, courseHandicap = null }: Handicap): string =>
  courseHandicap === null
    ? `Confirm my index: ${formatIndex(indexUsed) || 'none'}`
    : `Confirm my ${formatStrokes(courseHandicap)}`;

/** The figures that a confirmation is of. */
export const figuresOf = ({ indexUsed, courseHandicap = null }: Handicap): Required<Handicap> => ({
  indexUsed,
  courseHandicap,
});

const CHANGES_NAMED = 12;

/** Whose playing handicap differs between two versions of a round with one draw. */
export function handicapChangesText(before: Round, after: Round): string {
  const [was, is] = [before, after].map((round) =>
    entrantsOf(round, mainGameOf(round), rulesOf(round)).flat(),
  );
  const changes = is.flatMap(({ ball, playingHandicap }, nth) => {
    const figures = [was[nth].playingHandicap, playingHandicap];
    return figures[0] === figures[1] ? [] : `${ball.name} ${figures.map(formatHandicap).join(' → ')}`;
  });
  if (changes.length === 0) return 'No playing handicap would change.';
  return `Playing handicaps would change: ${someOf(changes, CHANGES_NAMED)}.`;
}

export interface HandicapLine {
  player: PlayerRef;
  /** What leads to the figure: "10.0 → 12". */
  from: string;
  /** The playing handicap, or the course handicap of a player who shares a ball. */
  figure: string;
  spoken: string;
  /** Their own tees, their strokes in a match, how their index has moved, and whether they are out. */
  note: string;
}

export interface HandicapSide {
  /** Parts it from the side before. */
  heading: string;
  lines: HandicapLine[];
}

const givenText = ({ gameHandicap }: Entrant): string =>
  gameHandicap === 0 ? 'Gets no strokes' : `Gets ${counted(gameHandicap, 'stroke')}`;

function lineOf(round: Round, player: PlayerRef, entrant: Entrant, move?: string): HandicapLine {
  const { teamWeights, offLowPlayer } = rulesOf(round);
  const { teeName } = teesOf(round, player);
  const course = formatHandicap(courseHandicapOf(player, playedCardOf(round, player)));
  const playing = formatHandicap(entrant.playingHandicap);
  const given = handicapText(player);
  const hasCourseStep = figuresOf(player).courseHandicap === null && player.indexUsed !== null;
  const spoken = [
    given.toLowerCase(),
    hasCourseStep && `course handicap ${course}`,
    !teamWeights && `playing handicap ${playing}`,
  ];
  return {
    player,
    from: hasCourseStep && !teamWeights ? `${given} → ${course}` : given,
    figure: teamWeights ? course : playing,
    spoken: spoken.filter(Boolean).join(', '),
    note: dotted([
      player.out && 'Out',
      player.substitute && 'Substitute',
      move,
      teeName !== round.teeName && `${teeName} tees`,
      offLowPlayer && !teamWeights && givenText(entrant),
    ]),
  };
}

/** The nth foursome's handicaps in the main game, side by side, with opponents next to each other. */
export function handicapSides(round: Round, nth: number, moves?: Map<string, string>): HandicapSide[] {
  const rules = rulesOf(round);
  const entrants = entrantsOf(round, mainGameOf(round), rules)[nth];
  const entrantOf = ({ playerKey }: PlayerRef): Entrant =>
    entrants.find(({ playerKeys }) => playerKeys.includes(playerKey))!;
  return sidesOf(rules, round.foursomes[nth].playerRefs).map((players, place) => {
    const team = rules.teamWeights && entrantOf(players[0]);
    const opposes = rules.isMatch || (rules.teams === 'pairs' && !team);
    return {
      heading: dotted([
        opposes && place > 0 && (place % 2 === 1 ? 'against' : 'Second match'),
        team && `Team handicap ${formatHandicap(team.playingHandicap)}`,
        team && rules.offLowPlayer && givenText(team),
      ]),
      lines: players.map((player) => lineOf(round, player, entrantOf(player), moves?.get(player.playerKey))),
    };
  });
}
