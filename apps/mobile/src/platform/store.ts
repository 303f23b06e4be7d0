import { sqliteStore } from "@team-mileage/client";
import { openDatabaseAsync } from "expo-sqlite";

// A cached connection can be dead once Android has torn down a background task's JavaScript.
export const store = sqliteStore(() => openDatabaseAsync("team-mileage.db", { useNewConnection: true }));
