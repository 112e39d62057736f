import { detailsIn, withArrivals, without } from '@/contract/apply/rebase';
import { applyCommand, parseCommand } from '@/contract/commands';
import { isSame } from '@/contract/isSame';
import { playersOf, withRefs } from '@/contract/players';
import type { Round } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import { parseOrRefuse } from '@/contract/schemas/parse';
import {
  type RoundDetails,
  type RoundDetailsInput,
  roundDetailsSchema,
  type RoundEdit,
} from '@/contract/schemas/round';
import type { LocalStore } from '@/services/store/LocalStore';
import { contextOf, type View } from '@/services/store/view';

type Refresh = Pick<RoundEdit, 'refreshCard'>;

/** The round as it would be after this edit of `seen`, or why the edit cannot be made. Nothing is saved. */
export function roundAfter(view: View, seen: Round, asked: RoundDetailsInput & Refresh): Round | Refusal {
  try {
    const command = parseCommand('editRound', seen.id, { ...asked, base: seen });
    return applyCommand(contextOf(view, command, Date.now()), command).round ?? seen;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** The round as its editor has seen it: as it is now, but for the parts that they have `changedFrom`. */
export function asSeen(round: Round, changedFrom: Partial<Round>): Round {
  const today = new Map(playersOf(round).map((ref) => [ref.playerKey, ref]));
  return withRefs({ ...round, ...changedFrom }, (ref) => today.get(ref.playerKey) ?? ref);
}

/** A player with no tees or strokes of their own has null in an edit, and nothing in a round. */
const withoutNulls = (value: object): unknown =>
  JSON.parse(JSON.stringify(value, (_, each) => each ?? undefined));

const saysTheSame = (a: RoundDetails, b: RoundDetails): boolean => isSame(withoutNulls(a), withoutNulls(b));

function submitStep(store: LocalStore, id: string, base: RoundDetails, edit: RoundDetails & Refresh): void {
  const foursomes = without(edit.foursomes, base.foursomes);
  const onlyAdds = saysTheSame(edit, { ...base, foursomes: withArrivals(base.foursomes, foursomes) });
  if (!onlyAdds) store.submit('editRound', id, { ...edit, base });
  if (foursomes.length > 0) store.submit('addPlayers', id, { foursomes });
}

/** `base` with only the edit's name, times and draw. */
function withDrawOf(edit: RoundDetails, base: RoundDetails): RoundDetails {
  const { name, teeTime, teeIntervalMinutes, foursomes } = edit;
  // Starting holes on another nine go with the change of nine.
  const starts = new Map(
    edit.nine === base.nine ? [] : base.foursomes.map(({ id, startHole }) => [id, startHole]),
  );
  const listed = new Map(
    base.foursomes.flatMap(({ playerRefs }) => playerRefs).map((ref) => [ref.playerKey, ref]),
  );
  const draw = foursomes.map((each) => ({
    ...each,
    startHole: starts.get(each.id) ?? each.startHole,
    playerRefs: each.playerRefs.map((ref) => listed.get(ref.playerKey) ?? ref),
  }));
  return { ...base, name, teeTime, teeIntervalMinutes, foursomes: draw };
}

/**
 * Saves the whole edit, or throws and saves none of it. The draw, its newcomers and the game are then sent as separate
 * changes: the server's round may have moved on so far that one is refused, and the scores that depend on the others
 * must still land.
 */
export function submitEdit(store: LocalStore, seen: Round, asked: RoundDetailsInput & Refresh): void {
  const outcome = roundAfter(store.view, seen, asked);
  if (outcome instanceof Refusal) throw outcome;
  const base = detailsIn(seen);
  const edit = { ...parseOrRefuse(roundDetailsSchema, asked), refreshCard: asked.refreshCard };
  const halfway = withDrawOf(edit, base);
  const splits = !(roundAfter(store.view, seen, halfway) instanceof Refusal);
  if (splits) submitStep(store, seen.id, base, halfway);
  submitStep(store, seen.id, splits ? halfway : base, edit);
}
