import type { Round } from '@/contract/records';
import { gamesOf } from '@/golf/contest';
import { foursomeTeeTime, isShotgun } from '@/golf/draw';
import { clockText, teeTimeText } from '../agenda/times';
import { gameTables, standingText, wideTable, type WideTable } from '../links/clubhouse';
import { outcomeLine, outcomeOf } from '../results/outcome';
import { gameLabel, tablesOf } from '../results/tables';
import { leaderboardOf, type RoundData } from '../roundData';
import { type HandicapSide, handicapSides } from '../setup/handicaps';
import { gamesText, venueText } from '../setup/teeSheet';
import { type Html, markup, printout } from './markup';

function sheet(round: Round, kind: string, content: Html): string {
  const when = `${teeTimeText(round.teeTime)}${isShotgun(round) ? ' · Shotgun start' : ''}`;
  return printout(
    `${round.name} · ${kind}`,
    markup`<h1>${round.name}</h1><p><b>${kind}</b> · ${when} · ${venueText(round)}</p>${content}`,
  );
}

/** A side runs on from the one before, unless a heading parts them. */
function side({ heading, lines }: HandicapSide, place: number): Html {
  const players = lines.map(
    ({ player, figure, note }, nth) =>
      markup`${nth > 0 && ', '}<b><bdi>${player.name}</bdi></b>&nbsp;<small>(${figure}${note && ` · ${note}`})</small>`,
  );
  return markup`${heading ? markup`<p><small>${heading}</small></p>` : place > 0 && ', '}${players}`;
}

export function printedTeeSheet({ round }: RoundData): string {
  const rows = round.foursomes.map(
    ({ startHole }, nth) => markup`<tr>
      <th class="short">${nth + 1}</th>
      <td class="short">${clockText(foursomeTeeTime(round.teeTime, nth, round.teeIntervalMinutes))}</td>
      <th class="short">${startHole}</th>
      <td>${handicapSides(round, nth).map(side)}</td></tr>`,
  );
  const headings = ['Foursome', 'Time', 'Hole'].map((heading) => markup`<th class="short">${heading}</th>`);
  return sheet(
    round,
    'Tee sheet',
    markup`<p>${gamesText(round)}</p><section><table class="list"><thead><tr>${headings}<th>Players and handicaps</th></tr></thead><tbody>${rows}</tbody></table></section>`,
  );
}

function standings({ title, headings, lines, footnote }: WideTable): Html {
  const rows = lines.map(({ rank, names, note, figures, winner }) => {
    const cells = figures.map(
      (figure, nth) =>
        markup`<td class="figure">${nth === figures.length - 1 ? markup`<b>${figure}</b>` : figure}</td>`,
    );
    return markup`<tr><th class="short">${rank}</th><td>${winner ? markup`<b>${names}</b>` : names} <small>${note}</small></td>${cells}</tr>`;
  });
  const head = markup`<th colspan="2"><h2>${title}</h2></th>${headings.map((heading) => markup`<th class="figure">${heading}</th>`)}`;
  return markup`<section><table class="list"><thead><tr>${head}</tr></thead><tbody>${rows}</tbody></table><small>${footnote}</small></section>`;
}

/** Every game, the awards and the field by net and gross. Who pays whom is not for a notice board. */
export function printedResults(data: RoundData): string {
  const { round } = data;
  const games = gamesOf(round);
  const totals = tablesOf(round)
    .slice(games.length)
    .map((table) => wideTable(data, table, table.label));
  const outcomes =
    round.result &&
    games.map((game) => outcomeLine(gameLabel(round, game), outcomeOf(round, leaderboardOf(data, game))));
  const winners =
    outcomes && markup`<section><h2>Winners</h2>${outcomes.map((line) => markup`<p>${line}</p>`)}</section>`;
  return sheet(
    round,
    `Results: ${standingText(data).toLowerCase()}`,
    markup`${winners}${[...gameTables(data), ...totals].map(standings)}`,
  );
}
