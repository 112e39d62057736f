import { copyRows, DATA_TABLES } from '../../server/commands/backup/copy';
import { newEpoch } from '../../server/db/migrations';
import { connect } from '../../server/db/open';
import { sqliteDialect } from '../../server/db/sqlite';
import { syncAll } from './scene';

/** Copies a test server's database, and gives the function that takes the server back to the copy. */
export async function backUpInMemory({ db, clock }) {
  const backup = await connect(sqliteDialect(':memory:'));
  await db.transaction().execute((trx) => copyRows(trx, backup));
  /** `byHand` is as when the file is copied back, without the restore command. */
  return async ({ byHand = false } = {}) => {
    clock.now += 1000;
    await db.transaction().execute(async (trx) => {
      for (const table of DATA_TABLES.toReversed()) await trx.deleteFrom(table).execute();
      await copyRows(backup, trx);
      if (!byHand) await trx.updateTable('meta').set({ epoch: newEpoch() }).execute();
    });
  };
}

/** All that the server shows this user. */
export async function everythingOf(user) {
  const { rounds } = await user.read('/rounds');
  const entries = await Promise.all(rounds.map(({ id }) => user.read(`/rounds/${id}/entries`)));
  return { profile: await user.read('/me'), ...(await user.read('/groups')), rounds, entries };
}

/** Once they have synced in this order, the queues are empty and each phone shows the server's rounds. */
export async function expectSettled(...phones) {
  await syncAll(...phones);
  for (const phone of phones) {
    await phone.sync();
    expect(phone.queue).toEqual([]);
    const { rounds } = await phone.user.read('/rounds');
    expect(phone.store.view.rounds).toEqual(Object.fromEntries(rounds.map((round) => [round.id, round])));
  }
}

/** Leaves a phone as one that was upgraded from release 1.0. */
export function dropReceipts({ storage: { data } }) {
  for (const key of data.keys()) if (key.includes('/receipts/')) data.delete(key);
}
