import { sqliteStore } from "@team-mileage/client";
import { openDatabaseAsync } from "expo-sqlite";

export const store = sqliteStore(() => openDatabaseAsync("team-mileage.db"));
