import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { formatPoints, formatToPar } from '@/golf/notation';
import type { PlayerStats } from '@/golf/stats';
import { Chart } from './Chart';

const MONTHS_SHOWN = 12;
const NET_TO_PAR = 'against par, for 18 holes. Lower is better.';

const toParText = (toPar: number): string => formatToPar(Math.round(toPar * 10) / 10);

export function Trends({ stats: { trajectory, months } }: { stats: PlayerStats }): ReactElement {
  const year = new Date(trajectory[0].teeTime).getFullYear();
  // Someone who only plays outside groups earns no points, so their season is told by their scores.
  const inRace = trajectory.some(({ points, netToPar }) => points !== 0 || netToPar === null);
  return (
    <>
      <Chart
        title="Season trajectory"
        measure={inRace ? `Your season points through ${year}.` : `Each net score of ${year} ${NET_TO_PAR}`}
        points={trajectory.map(({ teeTime, total, netToPar }) => ({
          label: format(teeTime, 'd MMM'),
          value: inRace ? total : netToPar!,
        }))}
        formatValue={inRace ? formatPoints : toParText}
      />
      <Chart
        title="Monthly net trend"
        measure={`Average net ${NET_TO_PAR}`}
        points={months.slice(-MONTHS_SHOWN).map(({ month, netToPar }) => ({
          label: format(`${month}-01T12:00`, 'MMM ’yy'),
          value: netToPar,
        }))}
        formatValue={toParText}
      />
    </>
  );
}
