import type { Logbook } from "@team-mileage/client";
import { AppState } from "react-native";
import { onReconnect } from "../platform/network";
import { cacheReadsOf, queryClient } from "./query-cache";

/** Syncs and refetches while the app is in front, and at once when the network returns. Ends with the session. */
export function keepFresh(logbook: Logbook): () => void {
  const { sync } = logbook;
  const refetch = () => void queryClient.invalidateQueries();
  const forgetReads = cacheReadsOf(logbook);

  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "background") sync.stop();
    if (state !== "active") return;
    sync.start();
    refetch();
  });
  const stopListening = onReconnect(sync.syncNow);

  let { connection } = sync.snapshot();
  const stopFollowing = sync.subscribe(() => {
    const before = connection;
    connection = sync.snapshot().connection;
    if (connection === "online" && before !== "online" && before !== "unknown") refetch();
  });

  sync.start();
  return () => {
    foreground.remove();
    stopListening();
    stopFollowing();
    forgetReads();
  };
}
