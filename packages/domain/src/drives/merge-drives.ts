import { sumCents } from "../money/money.ts";
import { decodePolyline, encodePolyline, thinToLimit } from "../places/geometry.ts";
import { Problem } from "../problem.ts";
import type { DriveRecord } from "../records/record.ts";
import {
  type Basis,
  type Distance,
  type DriveFields,
  measuredMetres,
  type Route,
  type Stop,
} from "./drive.ts";

type Mergeable = Pick<DriveRecord, "id" | "fields" | "valuation">;

/** The paid figures that a merge or split moves between drives. */
export const SHARED_OUT = ["distance", "parkingCents", "tollCents"] as const satisfies (keyof DriveFields)[];

/** A sum is only as well founded as its weakest part. */
const WEAKEST_FIRST: Basis[] = ["edited", "typed", "estimated", "imported", "routed", "recorded"];

const MUST_AGREE: [what: string, of: (drive: Mergeable) => unknown][] = [
  ["classification", ({ fields }) => fields.classification.status],
  ["classification", ({ fields: { classification: it } }) => it.status === "personal" && it.kind],
  ["purpose", ({ fields: { classification: it } }) => it.status === "business" && it.purposeId],
  ["team", ({ fields, valuation }) => fields.classification.status === "business" && valuation.teamId],
  ["rate", ({ valuation: { rate } }) => rate && `${rate.e4} ${rate.unit}`],
  ["vehicle", ({ fields }) => fields.vehicleId],
  ["reimbursement", ({ fields }) => fields.reimbursed],
];

function sumDistances(parts: Distance[]): Distance {
  const sum = (of: (part: Distance) => number) => parts.reduce((total, part) => total + of(part), 0);
  const bridgedM = sum((part) => part.bridgedM ?? 0);
  return {
    metres: sum((part) => part.metres),
    basis: WEAKEST_FIRST.find((basis) => parts.some((part) => part.basis === basis)) ?? "typed",
    ...(bridgedM > 0 && { bridgedM }),
    ...(parts.some((part) => part.firstM !== undefined) && { firstM: sum(measuredMetres) }),
  };
}

/** One route, with a stop wherever two drives met, so that it can be split there again. */
function joinRoutes(drives: DriveFields[]): Route | null {
  if (drives.every(({ route }) => route === null)) return null;
  const stops: Stop[] = [];
  let metres = 0;
  for (const [index, { route, distance, end, times }] of drives.entries()) {
    for (const stop of route?.stops ?? []) stops.push({ ...stop, metres: metres + stop.metres });
    metres += measuredMetres(distance);
    const leftAt = drives[index + 1]?.times.startAt;
    if (end.point && leftAt !== undefined && leftAt >= times.endAt) {
      stops.push({ ...end.point, arrivedAt: times.endAt, leftAt, metres });
    }
  }
  const points = drives.flatMap(({ route, start, end }) =>
    route ? decodePolyline(route.polyline) : [start.point, end.point].filter((point) => point !== null),
  );
  return { polyline: encodePolyline(thinToLimit(points)), stops };
}

/** The earliest drive's id, and its fields once it has taken in the others. Metres and fees are added up. */
export function mergeDrives(given: readonly Mergeable[]): { id: string; fields: DriveFields } {
  const sorted = [...given].sort((a, b) => a.fields.times.startAt - b.fields.times.startAt);
  const [first] = sorted;
  if (!first || sorted.length < 2) throw new Problem("invalid", "Pick at least two drives to merge.");
  if (sorted.some(({ fields }) => fields.deletedAt !== null)) {
    throw new Problem("invalid", "A deleted drive can't be merged. Restore it first.");
  }
  for (const [what, of] of MUST_AGREE) {
    if (sorted.some((drive) => of(drive) !== of(first))) {
      throw new Problem("invalid", `Only drives with the same ${what} can be merged.`);
    }
  }
  const drives = sorted.map(({ fields }) => fields);
  const last = drives.reduce((a, b) => (b.times.endAt >= a.times.endAt ? b : a));
  return {
    id: first.id,
    fields: {
      ...first.fields,
      distance: sumDistances(drives.map(({ distance }) => distance)),
      times: { ...first.fields.times, endAt: last.times.endAt },
      end: last.end,
      route: joinRoutes(drives),
      notes: [...new Set(drives.map(({ notes }) => notes))].filter(Boolean).join("\n"),
      parkingCents: sumCents(drives.map(({ parkingCents }) => parkingCents)),
      tollCents: sumCents(drives.map(({ tollCents }) => tollCents)),
    },
  };
}
