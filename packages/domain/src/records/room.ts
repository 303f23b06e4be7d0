import { LIMITS } from "../limits.ts";
import { Problem } from "../problem.ts";
import { withCommas } from "../text.ts";
import type { OwnedRecord } from "./record.ts";

const MOST = { vehicle: LIMITS.vehicles, favorite: LIMITS.favorites };
export type LimitedKind = keyof typeof MOST;

/** Refuses to add more records of a kind than one user may have. Deleted ones take no room. */
export function checkRoomAmong(
  kind: LimitedKind,
  held: Extract<OwnedRecord, { kind: LimitedKind }>[],
  adding: number,
): void {
  if (held.filter(({ fields }) => fields.deletedAt === null).length + adding <= MOST[kind]) return;
  throw new Problem("conflict", `You can have at most ${withCommas(MOST[kind])} ${kind}s.`);
}
