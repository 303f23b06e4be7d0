import { HOUR_MS, MINUTE_MS } from "@team-mileage/domain";
import { ApiError } from "./api-error.ts";

const FIRST_MS = 500;
/** Nothing announces that a server is back, and knocking on a closed door costs it nothing. */
const MOST_WHILE_OFFLINE_MS = 4_000;

/** How long to wait after some failures in a row. Spread at random, so that phones do not return together. */
export function retryDelayMs(error: unknown, failures: number): number {
  const known = error instanceof ApiError ? error : undefined;
  const most = known?.failure === "offline" ? MOST_WHILE_OFFLINE_MS : MINUTE_MS;
  const backoff = Math.min(most, FIRST_MS * 2 ** (failures - 1)) * (1 - Math.random() / 2);
  return Math.min(known?.retryAfterMs ?? 0, HOUR_MS) + backoff;
}
