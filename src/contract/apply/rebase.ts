import { FOURSOME_SIZE } from '@/golf/types';
import { isSame } from '../isSame';
import type { Round } from '../records';
import { parseOrRefuse } from '../schemas/parse';
import {
  type PlayerRefInput,
  playerSettingsSchema,
  type RoundDetails,
  roundDetailsSchema,
  type RoundEdit,
  type RoundSettings,
  SETTINGS,
} from '../schemas/round';

type Draw = RoundDetails['foursomes'];

type Setting = keyof RoundSettings;

const PLAYER_SETTINGS = Object.keys(
  playerSettingsSchema.entries,
) as (keyof typeof playerSettingsSchema.entries)[];

/** Settings that make sense only together stand or fall together. */
const LINKED: Setting[][] = [
  ['courseId', 'teeId'],
  ['format', 'options'],
];

export const detailsIn = (round: Round): RoundDetails => parseOrRefuse(roundDetailsSchema, round);

/** `draw` less everyone who is in `others`, and less the foursomes that this empties. */
export function without(draw: Draw, others: Draw): Draw {
  const keys = new Set(others.flatMap(({ playerRefs }) => playerRefs.map((ref) => ref.playerKey)));
  return draw
    .map((each) => ({ ...each, playerRefs: each.playerRefs.filter((ref) => !keys.has(ref.playerKey)) }))
    .filter(({ playerRefs }) => playerRefs.length > 0);
}

/** Places those of `arrivals` who are not in the draw: in the foursome that they name or, if it is too full, in a new one. */
export function withArrivals(draw: Draw, arrivals: Draw): Draw {
  return without(arrivals, draw).reduce((placed, party) => {
    const host = placed.find(({ id }) => id === party.id);
    if (!host) return [...placed, party];
    const playerRefs = [...host.playerRefs, ...party.playerRefs];
    // The phone and the server must give a new foursome the same id.
    if (playerRefs.length > FOURSOME_SIZE)
      return [...placed, { ...party, id: party.playerRefs[0].playerKey }];
    return placed.map((each) => (each === host ? { ...host, playerRefs } : each));
  }, draw);
}

const foursomeText = ({ id, playerRefs }: Draw[number]): string =>
  [id, ...playerRefs.map((ref) => ref.playerKey)].join();

function rebasedFoursomes(edit: Draw, base: Draw, current: Draw): Draw {
  const seen = base.map(foursomeText);
  if (edit.map(foursomeText).join() === seen.join()) return current;
  const redrawn = edit.filter((each) => !seen.includes(foursomeText(each)));
  const rest = without(current, redrawn);
  const knownIds = new Set([...base, ...edit].map(({ id }) => id));
  const merged = [
    ...edit.flatMap((each) => (redrawn.includes(each) ? each : rest.filter(({ id }) => id === each.id))),
    ...rest.filter(({ id }) => !knownIds.has(id)),
  ];
  const removed = [...without(base, edit), ...without(base, current)];
  return withArrivals(without(merged, removed), without(current, removed));
}

const refsByKey = (draw: Draw): Map<string, PlayerRefInput> =>
  new Map(draw.flatMap(({ playerRefs }) => playerRefs).map((ref) => [ref.playerKey, ref]));

/** Of a player already in the round, only what the editor changed is said, so that the rest stays as it is. */
function rebasedRef(
  standing: PlayerRefInput,
  edited?: PlayerRefInput,
  seen?: PlayerRefInput,
): PlayerRefInput {
  const changes = PLAYER_SETTINGS.map((setting) => {
    const isChanged = edited && seen && edited[setting] !== (seen[setting] ?? null);
    return [setting, isChanged ? edited[setting] : undefined];
  });
  return { ...standing, ...Object.fromEntries(changes) };
}

function rebasedDraw(edit: Draw, base: Draw, current: Draw): Draw {
  const [editedRefs, seenRefs, standingRefs] = [edit, base, current].map(refsByKey);
  return rebasedFoursomes(edit, base, current).map((each) => {
    const [edited, seen, standing] = [edit, base, current].map(
      (draw) => draw.find(({ id }) => id === each.id)?.startHole,
    );
    const playerRefs = each.playerRefs.map((ref) =>
      standingRefs.has(ref.playerKey)
        ? rebasedRef(ref, editedRefs.get(ref.playerKey), seenRefs.get(ref.playerKey))
        : ref,
    );
    return { ...each, playerRefs, startHole: (edited === seen ? standing : edited) ?? each.startHole };
  });
}

/** What the editor added to a list, changed in it or took from it, done to the list as it is now. */
function rebasedList<Item extends { id: string }>(edit: Item[], base: Item[], current: Item[]): Item[] {
  if (isSame(base, current)) return edit;
  const find = (list: Item[], { id }: Item): Item | undefined => list.find((item) => item.id === id);
  const merged = current.flatMap((item) =>
    isSame(find(edit, item), find(base, item)) ? item : (find(edit, item) ?? []),
  );
  return [...merged, ...edit.filter((item) => !find(base, item) && !find(current, item))];
}

/** What an edit of `base` means for a round that is by now `current`: only what the editor changed. */
export function rebased(edit: RoundDetails, base: RoundDetails, current: RoundDetails): RoundDetails {
  const changed = SETTINGS.filter((setting) => !isSame(edit[setting], base[setting])).flatMap(
    (setting) => LINKED.find((linked) => linked.includes(setting)) ?? setting,
  );
  return {
    ...current,
    ...Object.fromEntries(changed.map((setting) => [setting, edit[setting]])),
    sideGames: rebasedList(edit.sideGames, base.sideGames, current.sideGames),
    awards: rebasedList(edit.awards, base.awards, current.awards),
    foursomes: rebasedDraw(edit.foursomes, base.foursomes, current.foursomes),
  };
}

/** Without a base there is no telling a new index from a stale one, so only confirming changes an index. */
function withIndexesKept(draw: Draw, current: Draw): Draw {
  const standing = refsByKey(current);
  return draw.map((each) => ({
    ...each,
    playerRefs: each.playerRefs.map((ref) =>
      standing.has(ref.playerKey) ? { ...ref, indexUsed: undefined } : ref,
    ),
  }));
}

/** The details that an edit asks for. */
export function detailsAfter({ base, refreshCard, ...given }: RoundEdit, round: Round): RoundDetails {
  const current = detailsIn(round);
  const seen = { ...current, ...base };
  const said = Object.fromEntries(Object.entries(given).filter(([, value]) => value !== undefined));
  const edit: RoundDetails = { ...seen, ...(given.format !== seen.format && { options: {} }), ...said };
  return base
    ? rebased(edit, seen, current)
    : { ...edit, foursomes: withIndexesKept(edit.foursomes, current.foursomes) };
}
