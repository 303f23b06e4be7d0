// Starts a throwaway PostgreSQL for the "postgres" test project.
import type { TestProject } from "vitest/node";
import { startPostgres } from "./postgres.ts";

declare module "vitest" {
  interface ProvidedContext {
    /** Absent in the SQLite project. */
    postgresUrl?: string;
  }
}

export default async function setup(project: TestProject) {
  const postgres = await startPostgres({ durable: false });
  project.provide("postgresUrl", postgres.url);
  return postgres.stop;
}
