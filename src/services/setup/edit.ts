import { detailsIn, withArrivals, without } from '@/contract/apply/rebase';
import { setupText } from '@/contract/editTimes';
import type { Round } from '@/contract/records';
import { parseOrRefuse } from '@/contract/schemas/parse';
import { type RoundDetailsInput, roundDetailsSchema } from '@/contract/schemas/round';
import type { LocalStore } from '../store/LocalStore';

/**
 * Newcomers go as a change of their own. The round may have moved on so far that the rest of the edit is refused, and
 * their scores must still land.
 */
export function submitEdit(store: LocalStore, round: Round, details: RoundDetailsInput): void {
  const [base, edit] = [detailsIn(round), parseOrRefuse(roundDetailsSchema, details)];
  const foursomes = without(edit.foursomes, base.foursomes);
  const adds = foursomes.length > 0;
  const onlyAdds =
    adds && setupText(edit) === setupText({ ...base, foursomes: withArrivals(base.foursomes, foursomes) });
  if (!onlyAdds) store.submit('editRound', round.id, { ...edit, base });
  if (adds) store.submit('addPlayers', round.id, { foursomes });
}
