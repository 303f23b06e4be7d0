import { DatabaseSync } from "node:sqlite";
import { type SqliteDatabase, sqliteStore } from "../store/sqlite-store.ts";

/** A real SQLite behind expo-sqlite's signatures. */
export function nodeSqlite(path = ":memory:"): SqliteDatabase {
  const db = new DatabaseSync(path);
  return {
    execAsync: async (source) => db.exec(source),
    runAsync: async (source, params) => db.prepare(source).run(...params),
    getAllAsync: async (source, params) => db.prepare(source).all(...params) as never,
    closeAsync: async () => db.close(),
  };
}

export const nodeStore = (path?: string) => sqliteStore(async () => nodeSqlite(path));
