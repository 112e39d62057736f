import { upgradeStore } from './format';

function storeOf(contents) {
  const data = new Map(Object.entries(contents));
  return {
    data,
    get: async (key) => data.get(key) ?? null,
    set: async (key, value) => void data.set(key, value),
  };
}

test('a new store is marked as the latest format and needs no migration', async () => {
  const store = storeOf({});
  const migration = jest.fn();
  await upgradeStore(store, [migration]);
  expect(store.data.get('format')).toBe('2');
  expect(migration).not.toHaveBeenCalled();
});

test('an upgrade that was cut short carries on from the migration that failed', async () => {
  const store = storeOf({ format: '1' });
  const migrations = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('Disk is full'))];
  await expect(upgradeStore(store, migrations)).rejects.toThrow('Disk is full');
  await upgradeStore(store, migrations);
  expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([1, 2]);
  expect(store.data.get('format')).toBe('3');
});
