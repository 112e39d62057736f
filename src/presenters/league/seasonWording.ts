import { format } from 'date-fns/format';
import type { Group } from '@/contract/records';
import type { Season } from '@/contract/season';
import { type CsvCell, csvText } from '@/golf/csv';
import { formatPoints, formatRank } from '@/golf/notation';
import { type SeasonRow, USUAL_SEASON_RULES } from '@/golf/stats';
import { counted } from '@/golf/words';

export const POINTS_WORDING = {
  places: 'Each tournament earns 1 point, plus 1 for each player behind you and ½ for each tied.',
  game: 'Each tournament earns the points of its main game. A game ranked by net, such as stroke play, has none.',
};

function seasonRulesText({ season }: Group): string {
  const { points, bestOf } = season ?? USUAL_SEASON_RULES;
  const best = bestOf === 1 ? 'round counts' : `${bestOf} rounds count`;
  return POINTS_WORDING[points] + (bestOf ? ` Only the best ${best}.` : '');
}

export const tableNote = (group: Group, { rows }: Season): string =>
  seasonRulesText(group) +
  (rows.some(({ dropped }) => dropped.includes(true)) ? ' Weeks in brackets are dropped.' : '');

/** "5 rounds · 2 wins". */
export const recordText = ({ played, wins }: SeasonRow): string =>
  counted(played, 'round') + (wins === undefined ? '' : ` · ${counted(wins, 'win')}`);

export const seasonTitle = (group: Group, { year }: Season): string => `${group.name} ${year} season`;

export function seasonText(group: Group, season: Season): string {
  const lines = season.rows.map(
    ({ rank, tied, name, points, played }) =>
      `${formatRank(rank, tied)}. ${name}: ${formatPoints(points)} (${counted(played, 'round')})`,
  );
  const heading = `${seasonTitle(group, season)}, after ${counted(season.rounds.length, 'round')}`;
  return [heading, '', ...lines, '', seasonRulesText(group)].join('\n');
}

const asNumber = (points: number | null): CsvCell => points && Number(points.toFixed(3));

/** Dropped weeks are named in a column of their own, so that every week stays a number. */
export function seasonCsv({ rounds, rows }: Season): string {
  const weeks = rounds.map(({ name, teeTime }) => `${format(teeTime, 'yyyy-MM-dd')} ${name}`);
  return csvText([
    ['Rank', 'Player', 'Points', 'Played', ...weeks, 'Dropped'],
    ...rows.map((row) => [
      row.rank,
      row.name,
      asNumber(row.points),
      row.played,
      ...row.weeks.map(asNumber),
      weeks.filter((_, nth) => row.dropped[nth]).join('; '),
    ]),
  ]);
}
