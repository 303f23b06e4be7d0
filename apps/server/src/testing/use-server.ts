import { afterAll, inject } from "vitest";
import { createDatabase } from "./postgres.ts";
import { startTestServer } from "./test-server.ts";

/** The DATABASE_URL of a new database in the PostgreSQL project; undefined in the SQLite one. */
export async function newDatabaseUrl(): Promise<string | undefined> {
  const cluster = inject("postgresUrl");
  return cluster && createDatabase(cluster);
}

/** One server for a test file, on whichever database the project names: `const server = await useServer()`. */
export async function useServer(env: Record<string, string | undefined> = {}) {
  const server = await startTestServer({ DATABASE_URL: await newDatabaseUrl(), ...env });
  afterAll(server.stop);
  return server;
}
