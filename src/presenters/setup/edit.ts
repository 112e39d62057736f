import { detailsIn, withArrivals, without } from '@/contract/apply/rebase';
import type { Round } from '@/contract/records';
import { parseOrRefuse } from '@/contract/schemas/parse';
import { type RoundDetails, type RoundDetailsInput, roundDetailsSchema } from '@/contract/schemas/round';
import { foursomeProblem } from '@/golf/gameFit';
import type { LocalStore } from '@/services/store/LocalStore';

function setupText(details: RoundDetails): string {
  const { name, teeTime, teeIntervalMinutes, teeId, nine, format, allowancePct, houseRules } = details;
  const lineups = details.foursomes.map(({ id, startHole, playerRefs }) => [
    id,
    startHole,
    playerRefs.map((ref) => ref.playerKey),
  ]);
  return JSON.stringify([
    name,
    teeTime,
    teeIntervalMinutes,
    teeId,
    nine,
    format,
    allowancePct,
    houseRules,
    lineups,
  ]);
}

const isSame = (a: RoundDetails, b: RoundDetails): boolean => setupText(a) === setupText(b);

function submitStep(store: LocalStore, id: string, base: RoundDetails, edit: RoundDetails): void {
  const foursomes = without(edit.foursomes, base.foursomes);
  const adds = foursomes.length > 0;
  const onlyAdds = adds && isSame(edit, { ...base, foursomes: withArrivals(base.foursomes, foursomes) });
  if (!onlyAdds) store.submit('editRound', id, { ...edit, base });
  if (adds) store.submit('addPlayers', id, { foursomes });
}

function suitsGame({ foursomes }: RoundDetails, { format, card }: Round): boolean {
  const sizes = foursomes.map(({ playerRefs }) => playerRefs.length);
  return !foursomeProblem({ format }, sizes) && foursomes.every(({ startHole }) => startHole <= card.holes);
}

/**
 * The draw, its newcomers and the game go as separate changes. The round may have moved on from `seen` so far that one
 * is refused, and the scores that depend on the others must still land.
 */
export function submitEdit(store: LocalStore, seen: Round, details: RoundDetailsInput): void {
  const [base, edit] = [detailsIn(seen), parseOrRefuse(roundDetailsSchema, details)];
  const { name, teeTime, teeIntervalMinutes, foursomes } = edit;
  const halfway = { ...base, name, teeTime, teeIntervalMinutes, foursomes };
  const splits = !isSame(halfway, base) && !isSame(halfway, edit) && suitsGame(edit, seen);
  if (splits) submitStep(store, seen.id, base, halfway);
  submitStep(store, seen.id, splits ? halfway : base, edit);
}
