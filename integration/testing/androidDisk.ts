import Database from 'better-sqlite3';

const MB = 1024 * 1024;
const PAGE_BYTES = 4096;
/** Android reads a row through a CursorWindow of this size. */
const ROW_BYTES = 2 * MB;

/**
 * Android's async-storage, with the methods of a Map. The table, its statements and its size limit follow the library's
 * ReactDatabaseSupplier.java and AsyncStorageModule.java; 6 MB is the default in its config.gradle.
 */
export function androidDisk(megabytes = 6) {
  const db = new Database(':memory:');
  db.pragma(`page_size = ${PAGE_BYTES}`);
  db.pragma(`max_page_count = ${Math.ceil((megabytes * MB) / PAGE_BYTES)}`);
  db.exec('CREATE TABLE catalystLocalStorage (key TEXT PRIMARY KEY, value TEXT NOT NULL)');
  const read = db.prepare('SELECT value FROM catalystLocalStorage WHERE key = ?').pluck();
  const write = db.prepare('INSERT OR REPLACE INTO catalystLocalStorage VALUES (?, ?)');
  const remove = db.prepare('DELETE FROM catalystLocalStorage WHERE key = ?');
  const list = db.prepare('SELECT key FROM catalystLocalStorage').pluck();
  return {
    get(key) {
      const value = read.get(key) as string | undefined;
      if (value && Buffer.byteLength(key + value) > ROW_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    set: (key, value) => void write.run(key, value),
    delete: (key) => void remove.run(key),
    keys: () => list.all() as string[],
    /** Uses up the room with what the app cannot remove. */
    fill() {
      expect(() => {
        for (let nth = 0; ; nth++) write.run(`other/${nth}`, 'x'.repeat(200));
      }).toThrow('disk is full');
    },
  };
}
