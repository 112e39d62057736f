import type { Round } from '@/contract/records';
import { holesOf, mainGameOf, type TeeCard, teesOf } from '@/golf/contest';
import { type Entrant, entrantsOf } from '@/golf/entrants';
import { rulesOf } from '@/golf/formats';
import { gameName } from '@/golf/gameName';
import { strokesOn } from '@/golf/handicap';
import { formatHandicap } from '@/golf/notation';
import { sum } from '@/golf/numbers';
import { dayText } from '../agenda/times';
import { qrShape } from '../links/qrShape';
import { gamesText, startText, venueText } from '../setup/teeSheet';
import { type Html, markup, printout } from './markup';

/** A hole, or the total of several. */
type Column = number | { label: string; holes: readonly number[] };

function columnsOf(holes: readonly number[]): Column[] {
  const [front, back] = [holes.slice(0, 9), holes.slice(9)];
  const nines =
    back.length > 0
      ? [...front, { label: 'Out', holes: front }, ...back, { label: 'In', holes: back }]
      : front;
  return [...nines, { label: 'Tot', holes }, { label: 'Net', holes: [] }];
}

function row(
  columns: Column[],
  heading: Html | string,
  onHole: (hole: number) => Html | string | number,
  inTotal?: (total: Exclude<Column, number>) => Html | string | number,
): Html {
  const cells = columns.map((column) =>
    typeof column === 'number'
      ? markup`<td>${onHole(column)}</td>`
      : markup`<td class="total">${inTotal?.(column)}</td>`,
  );
  return markup`<tr><th>${heading}</th>${cells}</tr>`;
}

/** A par or stroke index row for each that differs between the foursome's tees. */
function teeRows(columns: Column[], tees: TeeCard[], label: string, list: 'par' | 'strokeIndex'): Html[] {
  const kinds = [...new Set(tees.map(({ card }) => card[list].join()))];
  return kinds.map((kind) => {
    const alike = tees.filter(({ card }) => card[list].join() === kind);
    const onHole = (hole: number): number => alike[0].card[list][hole - 1];
    const heading = markup`${label} ${kinds.length > 1 && markup`<small>${alike.map(({ teeName }) => teeName).join(', ')}</small>`}`;
    return row(columns, heading, onHole, ({ holes }) => (list === 'par' && sum(holes.map(onHole))) || '');
  });
}

function ballRow(
  round: Round,
  columns: Column[],
  { ball, card, playingHandicap, gameHandicap }: Entrant,
): Html {
  const { teeName } = teesOf(round, ball);
  const heading = markup`${ball.name}<br><small>Handicap ${formatHandicap(playingHandicap)}${teeName !== round.teeName && ` · ${teeName}`}</small>`;
  return row(columns, heading, (hole) => {
    const strokes = strokesOn(gameHandicap, card, hole);
    return (strokes < 0 ? '+' : '•').repeat(Math.abs(strokes));
  });
}

function code(url: string): Html {
  const { size, path } = qrShape(url);
  return markup`<p><b>Scan to score</b><br><small>No account needed. Scan while you have a signal.</small></p>
    <svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
}

function scorecard(round: Round, entrants: Entrant[], nth: number, url?: string): Html {
  const columns = columnsOf(holesOf(round));
  const tees = [...new Set(entrants.map(({ ball }) => teesOf(round, ball)))];
  const givesBack = entrants.some(({ gameHandicap }) => gameHandicap < 0);
  return markup`<section class="card">
    <header><div>
      <h2>Foursome ${nth + 1} · ${startText(round, nth)}</h2>
      <p><b>${round.name}</b></p>
      <p>${dayText(round.teeTime)} · ${venueText(round)}</p><small>${gamesText(round)}</small>
    </div>${url && code(url)}</header>
    <table><thead>
      ${row(
        columns,
        'Hole',
        (hole) => markup`<b>${hole}</b>`,
        ({ label }) => markup`<b>${label}</b>`,
      )}
      ${teeRows(columns, tees, 'Par', 'par')}${teeRows(columns, tees, 'Stroke index', 'strokeIndex')}
    </thead><tbody>${entrants.map((entrant) => ballRow(round, columns, entrant))}</tbody></table>
    <small>• is a stroke received in ${gameName(round)}${givesBack && ', and + one given back'}.</small>
    <footer><small>Scorer</small><small>Attest</small></footer>
  </section>`;
}

/** Two to a page. `urls` are the foursomes' scoring links, in their order. */
export function printedScorecards(round: Round, urls: string[] = []): string {
  const cards = entrantsOf(round, mainGameOf(round), rulesOf(round)).map((entrants, nth) =>
    scorecard(round, entrants, nth, urls[nth]),
  );
  return printout(`${round.name} · Scorecards`, markup`${cards}`);
}
