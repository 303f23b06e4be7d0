import type { Logbook } from "@team-mileage/client";
import { Problem } from "@team-mileage/domain";
import { useEffect, useState, useSyncExternalStore } from "react";
import { calm } from "./calm";
import { client } from "./client";
import { useClientState } from "./hooks";
import { keepFresh } from "./keep-fresh";

// Not undone by an effect: Android can unmount the screens while the session goes on, and that must not empty the cache.
let followed: { logbook: Logbook; stop(): void } | null = null;

function follow(logbook: Logbook | null) {
  if (followed?.logbook === logbook) return;
  followed?.stop();
  followed = logbook && { logbook, stop: keepFresh(logbook) };
}

/** The older drives are read once the first screen has had the processor to itself. */
const OLDER_AFTER_MS = 300;

const nothing = () => () => {};

export type Launch =
  | { stage: "opening" }
  | { stage: "failed"; error: unknown; retry(): void }
  /** The logbook is null until someone is signed in and their account has arrived. */
  | { stage: "open"; logbook: Logbook | null };

/** Opens the store, loads whoever is signed in, and keeps them in sync. */
export function useLaunch(): Launch {
  const { ready, logbook } = useClientState();
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const [opened, setOpened] = useState(false);
  const known = useSyncExternalStore(logbook?.subscribe ?? nothing, () => !!logbook?.snapshot().account);
  const syncFailure = useSyncExternalStore(
    logbook?.sync.subscribe ?? nothing,
    () => logbook?.sync.snapshot().message,
  );
  const loaded = useSyncExternalStore(
    logbook?.subscribe ?? nothing,
    () => logbook?.snapshot().loaded !== "nothing",
  );

  // Sync and the cached reads would only hold up the first screen's own read.
  useEffect(() => follow(loaded ? logbook : null), [logbook, loaded]);

  useEffect(() => {
    if (failure) return;
    const fail = (error: unknown) => setFailure({ error });
    if (!logbook || !loaded) return void (logbook ? logbook.loadRecent() : client.open()).catch(fail);
    const timer = setTimeout(() => logbook.load(calm).catch(fail), OLDER_AFTER_MS);
    return () => clearTimeout(timer);
  }, [logbook, loaded, failure]);

  if (!opened && ready && (known || !logbook)) setOpened(true);
  if (failure) return { stage: "failed", error: failure.error, retry: () => setFailure(null) };
  if (logbook && loaded && !known && syncFailure) {
    return { stage: "failed", error: new Problem("unavailable", syncFailure), retry: logbook.sync.syncNow };
  }
  return opened ? { stage: "open", logbook: known ? logbook : null } : { stage: "opening" };
}
