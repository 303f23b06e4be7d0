import { indexedDbStore } from "@team-mileage/client";

// Not expo-sqlite: in a browser it fails in a second tab, and on plain http.
export const store = indexedDbStore("team-mileage");
