import { formatPoints, formatRank, formatToPar } from '@/golf/notation';
import type { TripCard, TripRow } from '@/golf/trip/standings';
import type { TripRules } from '@/golf/trip/types';
import { counted, dotted } from '@/golf/words';
import { BLANK, type Line, type Standings } from '../results/standings';
import type { TripData } from './tripData';

/** What the order goes by, of a card or of a total. */
export function figureText({ standing }: TripRules, { netToPar, points }: TripRow | TripCard): string {
  if (netToPar === null) return BLANK;
  return standing === 'net' ? formatToPar(netToPar) : formatPoints(points);
}

function noteOn({ teamId, missed, cards }: TripRow, { teams }: TripRules): string | null {
  const playing = cards.find((card) => card?.thru);
  const notes = [
    teams.find(({ id }) => id === teamId)?.name,
    missed > 0 && `missed ${counted(missed, 'round')}`,
    playing && `thru ${playing.thru}`,
  ];
  return dotted(notes) || null;
}

export function tripStandings({ trip, board }: TripData): Standings {
  const byNet = trip.standing === 'net';
  const lines = board.rows.map((row): Line => {
    const { playerKey, name, gross, net } = row;
    return {
      key: playerKey,
      rank: formatRank(row.rank, row.tied),
      playerKeys: [playerKey],
      players: [
        { playerKey, name, handicap: '', figures: [`${gross ?? BLANK}`, `${net ?? BLANK}`], filled: 0 },
      ],
      result: figureText(trip, row),
      aside: null,
      note: noteOn(row, trip),
      opens: null,
      underPar: byNet && (row.netToPar ?? 0) < 0,
      winner: board.winners.includes(playerKey),
    };
  });
  return { headings: ['Gross', 'Net', byNet ? 'To par' : 'Points'], lines, isMatch: false };
}

/** "Gross 84 · Net 72 · thru 12", for one of a player's rounds. */
export function cardText({ gross, net, thru, counts }: TripCard): string {
  return dotted([`Gross ${gross}`, `Net ${net}`, thru && `thru ${thru}`, !counts && 'not counted']);
}
