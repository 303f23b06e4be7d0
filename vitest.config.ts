import { defineConfig } from "vitest/config";

const patient = { testTimeout: 60_000, hookTimeout: 120_000 };
const server = { ...patient, include: ["apps/server/**/*.test.ts"] };

export default defineConfig({
  test: {
    projects: [
      { test: { name: "unit", ...patient, include: ["packages/**/*.test.ts", "apps/cli/**/*.test.ts"] } },
      { test: { name: "sqlite", ...server } },
      { test: { name: "postgres", ...server, globalSetup: "apps/server/src/testing/postgres-setup.ts" } },
      { test: { name: "system", ...patient, include: ["e2e/**/*.test.ts"], exclude: ["e2e/browser/**"] } },
      { test: { name: "browser", ...patient, include: ["e2e/browser/**/*.test.ts"] } },
    ],
  },
});
