import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { formatPoints, formatToPar } from '@/golf/notation';
import type { MonthFigures, PlayerStats } from '@/golf/stats';
import { Chart } from './Chart';

const MONTHS_SHOWN = 12;

const toParText = (toPar: number): string => formatToPar(Math.round(toPar * 10) / 10);
const dayLabel = (teeTime: string): string => format(teeTime, 'd MMM');

interface NetProps {
  title: string;
  measure: string;
  holes: 9 | 18;
  points: { label: string; value: number }[];
}

function NetChart({ title, measure, holes, points }: NetProps): ReactElement | null {
  if (points.length === 0) return null;
  return (
    <Chart
      title={holes === 9 ? `${title}, 9 holes` : title}
      measure={`${measure} against par, for ${holes} holes. Lower is better.`}
      points={points}
      formatValue={toParText}
    />
  );
}

export function Trends({
  stats: { trajectory, months, nineHoleMonths },
}: {
  stats: PlayerStats;
}): ReactElement {
  const year = new Date(trajectory[0].teeTime).getFullYear();
  const eachRound = (holes: 9 | 18, figure: 'netToPar' | 'nineHoleNetToPar'): ReactElement => (
    <NetChart
      title="Season trajectory"
      measure={`Each net score of ${year}`}
      holes={holes}
      points={trajectory.flatMap(({ teeTime, [figure]: value }) =>
        value === null ? [] : { label: dayLabel(teeTime), value },
      )}
    />
  );
  const eachMonth = (holes: 9 | 18, figures: MonthFigures[]): ReactElement => (
    <NetChart
      title="Monthly net trend"
      measure="Average net"
      holes={holes}
      points={figures.slice(-MONTHS_SHOWN).map(({ month, netToPar }) => ({
        label: format(`${month}-01T12:00`, 'MMM ’yy'),
        value: netToPar,
      }))}
    />
  );
  // Someone who only plays outside groups earns no points, so their season is told by their scores.
  const inRace = trajectory.some(({ points }) => points !== 0);
  return (
    <>
      {inRace && (
        <Chart
          title="Season trajectory"
          measure={`Your season points through ${year}.`}
          points={trajectory.map(({ teeTime, total }) => ({ label: dayLabel(teeTime), value: total }))}
          formatValue={formatPoints}
        />
      )}
      {!inRace && eachRound(18, 'netToPar')}
      {!inRace && eachRound(9, 'nineHoleNetToPar')}
      {eachMonth(18, months)}
      {eachMonth(9, nineHoleMonths)}
    </>
  );
}
