import { ballPlayedBy, ballsOf } from '@/golf/balls';
import { type Contest, teesOf } from '@/golf/contest';
import type { HoleMark } from '@/golf/formats/format';
import { matchesOf } from '@/golf/formats/sides';
import type { Leaderboard, LeaderboardRow } from '@/golf/leaderboard';
import { formatPoints } from '@/golf/notation';
import { oneTo, sum } from '@/golf/numbers';
import type { Scores } from '@/golf/types';
import { wolfTurnsOf } from '@/golf/wolfPicks';

export interface HoleCell {
  text: string;
  /** Set for a score that was really made, which takes its birdie or bogey mark. */
  strokes?: number;
  mark?: HoleMark;
}

export interface HoleRow {
  label: string;
  kind: 'quiet' | 'plain' | 'points';
  /** One for each of the holes asked for. */
  cells: HoleCell[];
  total: string;
}

type Values = readonly (number | null)[];

const MATCH_RESULTS = ['L', '½', 'W'];

function lowestNets(rows: LeaderboardRow[], holes: number): Values {
  return oneTo(holes).map((hole) => {
    const nets = rows.map((row) => row.holeNets[hole - 1]).filter((net) => net !== null);
    return nets.length > 0 ? Math.min(...nets) : null;
  });
}

/** A player's or a side's card over some holes, with the net scores that they played against and what they won. */
export function holeByHole(
  contest: Contest,
  scores: Scores,
  board: Leaderboard,
  players: LeaderboardRow[],
  holes: number[],
): HoleRow[] {
  const { pointsLabel, isMatch, usesPicks, acrossField } = board.rules;
  const [first] = players;
  const foursome = contest.foursomes.find(({ id }) => id === first.foursomeId)!;

  function numbers(label: string, kind: HoleRow['kind'], all: Values, write = formatPoints): HoleRow {
    const values = holes.map((hole) => all[hole - 1]);
    const known = values.filter((value) => value !== null);
    const cells = values.map((value) => ({ text: value === null ? '' : write(value) }));
    return { label, kind, cells, total: known.length > 0 ? formatPoints(sum(known)) : '' };
  }

  function ownRows({ name, holeStrokes, holeNets, filledHoles, pickedUpHoles }: LeaderboardRow): HoleRow[] {
    const gross = numbers(players.length > 1 ? name : 'Score', 'plain', holeStrokes);
    const cells = gross.cells.map(({ text }, nth): HoleCell =>
      filledHoles.includes(holes[nth])
        ? { text: `${text}*` }
        : {
            text,
            strokes: holeStrokes[holes[nth] - 1] ?? undefined,
            mark: pickedUpHoles.includes(holes[nth]) ? 'pickedUp' : 'holed',
          },
    );
    return [{ ...gross, cells }, numbers('Net', 'plain', holeNets)];
  }

  function rivalRows(): HoleRow[] {
    const isRival = (row: LeaderboardRow): boolean => players.every(({ ballKey }) => ballKey !== row.ballKey);
    const others = board.rows.filter(isRival);
    if (!acrossField || contest.foursomes.length === 1) {
      const balls = ballsOf(contest, foursome).map(({ playerKey, name }) => ({
        ...board.rows.find((row) => row.ballKey === playerKey)!,
        name,
      }));
      const ownMatch =
        isMatch &&
        matchesOf(board.rules, balls)
          .map((sides) => sides.flat())
          .find((match) => !match.every(isRival));
      return (ownMatch || balls).filter(isRival).map((row) => numbers(row.name, 'quiet', row.holeNets));
    }
    return [{ ...numbers('Field', 'quiet', lowestNets(others, contest.card.holes)), total: '' }];
  }

  function wolfSide(hole: number): string {
    const { wolf, partner } = wolfTurnsOf(contest, scores, foursome).get(hole) ?? {};
    if (wolf?.playerKey === first.playerKey) return partner === null ? 'L' : 'W';
    return partner?.playerKey === first.playerKey ? 'P' : '';
  }

  const { par, strokeIndex } = teesOf(contest, ballPlayedBy(contest, first.playerKey)!).card;
  const card = [
    numbers('Par', 'quiet', par),
    { ...numbers('SI', 'quiet', strokeIndex), total: '' },
    ...players.flatMap(ownRows),
  ];
  if (!pointsLabel) return card;
  const wolf: HoleRow[] = usesPicks
    ? [{ label: 'Wolf', kind: 'plain', cells: holes.map((hole) => ({ text: wolfSide(hole) })), total: '' }]
    : [];
  const points = isMatch
    ? { ...numbers('Match', 'points', first.holePoints, (won) => MATCH_RESULTS[won + 1]), total: '' }
    : numbers(pointsLabel, 'points', first.holePoints);
  return [...card, ...wolf, points, ...rivalRows()];
}

/** What the rows of `holeByHole` mean, where that is not plain. */
export function holeKey(contest: Contest, board: Leaderboard): string[] {
  const { pointsLabel, isMatch, usesPicks, acrossField } = board.rules;
  const rivals =
    acrossField && contest.foursomes.length > 1
      ? 'Field is the lowest net score of everyone else.'
      : 'The last rows are the net scores of the others in the foursome.';
  return [
    isMatch && 'W won, L lost, ½ halved.',
    board.rules.offLowPlayer && 'These nets are after strokes off the low player.',
    usesPicks && 'W the Wolf, L a lone Wolf, P the Wolf’s partner.',
    pointsLabel && board.rows.length > 1 && rivals,
  ].filter((note) => typeof note === 'string');
}
