import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";
import { findPostgres } from "./apps/server/src/testing/postgres.ts";

const patient = { testTimeout: 60_000, hookTimeout: 120_000 };
const server = { ...patient, include: ["apps/server/**/*.test.ts"] };

// Under CI the project runs regardless, and fails if it cannot start PostgreSQL.
const withPostgres = process.env.CI === "true" || findPostgres() !== undefined;
if (!withPostgres) console.warn("Skipping the server's tests on PostgreSQL: it is not installed.");
const postgres = { name: "postgres", ...server, globalSetup: "apps/server/src/testing/postgres-setup.ts" };

export default defineConfig({
  test: {
    maxWorkers: availableParallelism(),
    projects: [
      { test: { name: "unit", ...patient, include: ["packages/**/*.test.ts", "apps/cli/**/*.test.ts"] } },
      { test: { name: "sqlite", ...server } },
      ...(withPostgres ? [{ test: postgres }] : []),
      { test: { name: "system", ...patient, include: ["e2e/**/*.test.ts"], exclude: ["e2e/browser/**"] } },
      { test: { name: "browser", ...patient, include: ["e2e/browser/**/*.test.ts"] } },
    ],
  },
});
