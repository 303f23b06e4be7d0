import { join } from "node:path";
import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from "kysely";

export const sqliteFile = (dataDir: string) => join(dataDir, "team-mileage.sqlite");

class Driver extends SqliteDriver {
  // A plain `begin` that reads and then writes fails at once if another process wrote in between.
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

class Adapter extends SqliteAdapter {
  // Without this, Kysely runs migrations outside a transaction, and a crash leaves half a schema.
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(dataDir: string): Dialect {
  async function database() {
    const sqlite = new Sqlite(sqliteFile(dataDir));
    sqlite.pragma("journal_mode = WAL");
    // In WAL mode the default skips the fsync of a commit, so a power cut could lose acknowledged drives.
    sqlite.pragma("synchronous = FULL");
    return sqlite;
  }
  return {
    createDriver: () => new Driver({ database }),
    createAdapter: () => new Adapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
