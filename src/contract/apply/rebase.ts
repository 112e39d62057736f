import { FOURSOME_SIZE } from '@/golf/types';
import type { Round } from '../records';
import { parseOrRefuse } from '../schemas/parse';
import { type RoundDetails, roundDetailsSchema } from '../schemas/round';

type Draw = RoundDetails['foursomes'];

/** Fields that make sense only together stand or fall together. */
const PARTS = [
  ['name'],
  ['teeTime'],
  ['teeIntervalMinutes'],
  ['courseId', 'teeId'],
  ['format', 'houseRules'],
  ['allowancePct'],
] as const;

export const detailsIn = (round: Round): RoundDetails => parseOrRefuse(roundDetailsSchema, round);

/** `draw` less everyone who is in `others`, and less the foursomes that this empties. */
export function without(draw: Draw, others: Draw): Draw {
  const keys = new Set(others.flatMap(({ playerRefs }) => playerRefs.map((ref) => ref.playerKey)));
  return draw
    .map((each) => ({ ...each, playerRefs: each.playerRefs.filter((ref) => !keys.has(ref.playerKey)) }))
    .filter(({ playerRefs }) => playerRefs.length > 0);
}

/** Seats those of `arrivals` who have no seat: in the foursome that they name or, if it is too full, in a new one. */
export function withArrivals(draw: Draw, arrivals: Draw): Draw {
  return without(arrivals, draw).reduce((seated, party) => {
    const host = seated.find(({ id }) => id === party.id);
    if (!host) return [...seated, party];
    const playerRefs = [...host.playerRefs, ...party.playerRefs];
    // The phone and the server must give a new foursome the same id.
    if (playerRefs.length > FOURSOME_SIZE)
      return [...seated, { ...party, id: party.playerRefs[0].playerKey }];
    return seated.map((each) => (each === host ? { ...host, playerRefs } : each));
  }, draw);
}

const lineupText = ({ id, playerRefs }: Draw[number]): string =>
  [id, ...playerRefs.map((ref) => ref.playerKey)].join();

function rebasedLineups(edit: Draw, base: Draw, current: Draw): Draw {
  const seen = base.map(lineupText);
  if (edit.map(lineupText).join() === seen.join()) return current;
  const redrawn = edit.filter((each) => !seen.includes(lineupText(each)));
  const rest = without(current, redrawn);
  const knownIds = new Set([...base, ...edit].map(({ id }) => id));
  const merged = [
    ...edit.flatMap((each) => (redrawn.includes(each) ? each : rest.filter(({ id }) => id === each.id))),
    ...rest.filter(({ id }) => !knownIds.has(id)),
  ];
  const removed = [...without(base, edit), ...without(base, current)];
  return withArrivals(without(merged, removed), without(current, removed));
}

function rebasedDraw(edit: Draw, base: Draw, current: Draw): Draw {
  return rebasedLineups(edit, base, current).map((each) => {
    const [edited, seen, standing] = [edit, base, current].map(
      (draw) => draw.find(({ id }) => id === each.id)?.startHole,
    );
    return { ...each, startHole: (edited === seen ? standing : edited) ?? each.startHole };
  });
}

/** What an edit of `base` means for a round that is by now `current`: only what the editor changed. */
export function rebased(edit: RoundDetails, base: RoundDetails, current: RoundDetails): RoundDetails {
  const changed = PARTS.filter((fields) =>
    fields.some((field) => JSON.stringify(edit[field]) !== JSON.stringify(base[field])),
  );
  return {
    ...current,
    ...Object.fromEntries(changed.flat().map((field) => [field, edit[field]])),
    foursomes: rebasedDraw(edit.foursomes, base.foursomes, current.foursomes),
  };
}
