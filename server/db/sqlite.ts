import Database from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type LimitNode,
  type QueryCompiler,
  SqliteDialect,
  type SqliteDialectConfig,
  SqliteDriver,
  SqliteQueryCompiler,
  type TransactionSettings,
  ValueNode,
} from 'kysely';

const STATEMENTS_KEPT = 300;

/** SQLite plans a statement afresh each time that a parameter is bound to its limit. */
class LiteralLimits extends SqliteQueryCompiler {
  protected override visitLimit(node: LimitNode): void {
    const { limit } = node;
    super.visitLimit(ValueNode.is(limit) ? { ...node, limit: ValueNode.createImmediate(limit.value) } : node);
  }
}

export function sqliteDialect(file: string): Dialect {
  const sqlite = new Database(file);
  sqlite.pragma('journal_mode = WAL');
  // Anything less does not put each commit on the disk before it is acknowledged.
  sqlite.pragma('synchronous = FULL');

  const statements = new Map<string, Database.Statement>();
  const config: SqliteDialectConfig = {
    database: {
      close: () => void sqlite.close(),
      prepare(sql) {
        if (statements.size > STATEMENTS_KEPT) statements.clear();
        const statement = statements.get(sql) ?? sqlite.prepare(sql);
        statements.set(sql, statement);
        return statement;
      },
    },
  };

  class LockingDriver extends SqliteDriver {
    /** A writer takes the lock at once: SQLite does not wait for it in the middle of a transaction. */
    override async beginTransaction(
      connection: DatabaseConnection,
      settings?: TransactionSettings,
    ): Promise<void> {
      const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
      await connection.executeQuery(CompiledQuery.raw(begin));
    }

    /** On a full disk SQLite has rolled back already, and a second try would hide the cause. */
    override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
      if (sqlite.inTransaction) await super.rollbackTransaction(connection);
    }
  }

  return new (class extends SqliteDialect {
    override createDriver(): Driver {
      return new LockingDriver(config);
    }

    override createQueryCompiler(): QueryCompiler {
      return new LiteralLimits();
    }
  })(config);
}
