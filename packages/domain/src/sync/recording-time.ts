import type { DriveFields } from "../drives/drive.ts";
import { LIMITS } from "../limits.ts";
import type { Change, Op } from "./protocol.ts";

function movedBack({ times, route, ...drive }: DriveFields, ms: number): DriveFields {
  const stops =
    route?.stops.map((it) => ({ ...it, arrivedAt: it.arrivedAt - ms, leftAt: it.leftAt - ms })) ?? [];
  return {
    ...drive,
    times: { ...times, startAt: times.startAt - ms, endAt: times.endAt - ms },
    route: route && { ...route, stops },
  };
}

/**
 * A recording that starts after `now` was timed by a fast clock, and would get the wrong period and rate.
 * It moves back as far as its change did, to `changedAt`, and ends by then. One that may be right is left alone.
 */
export function withRecordingsInThePast(change: Change, changedAt: number, now: number): Change {
  const ops = change.ops.map((op): Op => {
    if (op.type !== "create" || op.kind !== "drive") return op;
    const { origin, times } = op.fields;
    if (origin.source !== "auto" || times.startAt <= now + LIMITS.futureMs) return op;
    const ms = Math.max(change.at, times.endAt) - changedAt;
    return ms > times.startAt ? op : { ...op, fields: movedBack(op.fields, ms) };
  });
  return { ...change, ops };
}
