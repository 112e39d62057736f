import { isSame } from '@/contract/isSame';
import { playersOf, withRefs } from '@/contract/players';
import type { Round } from '@/contract/records';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { loadRound, saveRound } from './rounds';
import { roundScope, type Write } from './scopes';

const updateRecord = prepared((db, id: string, record: string) =>
  db.updateTable('rounds').set({ record }).where('id', '=', id),
);
const upsertUpdate = prepared((db, round_id: string, player_key: string, scope_id: string, version: number) =>
  db
    .insertInto('player_updates')
    .values({ round_id, player_key, scope_id, version })
    .onConflict((conflict) =>
      conflict.columns(['round_id', 'player_key']).doUpdateSet({ scope_id, version }),
    ),
);

/** Where only some players changed, as in a confirmation, the round keeps its version and sync sends just them. */
export async function saveRoundChange(write: Write, round: Round, before: Round): Promise<void> {
  const earlier = new Map(playersOf(before).map((ref) => [ref.playerKey, ref]));
  const changed = playersOf(round).filter((ref) => !isSame(ref, earlier.get(ref.playerKey)));
  const rest = withRefs(round, (ref) => earlier.get(ref.playerKey) ?? ref);
  if (round.result || changed.length === 0 || !isSame(rest, before)) return saveRound(write, round, before);
  const scope = roundScope(round);
  write.noteSaved?.('rounds', round.id, before, round);
  await updateRecord(write.db, round.id, JSON.stringify(round));
  for (const { playerKey } of changed)
    await upsertUpdate(write.db, round.id, playerKey, scope, write.nextVersion(scope));
}

const selectUpdates = prepared((db, scopeId: string, after: number) =>
  db
    .selectFrom('player_updates')
    .innerJoin('rounds', 'rounds.id', 'round_id')
    .select(['round_id', 'player_key'])
    .where('player_updates.scope_id', '=', scopeId)
    .where('player_updates.version', '>', after)
    .where('rounds.version', '<=', after),
);

/** The rounds that a reader at `after` has, each with the keys of the players who have changed since. */
export async function updatedPlayers(
  db: Db,
  scopeId: string,
  after: number,
): Promise<[Round, Set<string>][]> {
  const keysByRound = new Map<string, Set<string>>();
  for (const { round_id, player_key } of await selectUpdates(db, scopeId, after)) {
    keysByRound.set(round_id, (keysByRound.get(round_id) ?? new Set()).add(player_key));
  }
  return Promise.all([...keysByRound].map(async ([id, keys]) => [(await loadRound(db, id))!, keys]));
}
