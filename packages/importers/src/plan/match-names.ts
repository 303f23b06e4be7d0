import { foldText, LIMITS, type Purpose, type VehicleFields } from "@team-mileage/domain";
import type { Draft } from "../draft.ts";

/** In place of an id: the purpose or vehicle is to be made. */
export const CREATE = "+";

export interface PurposeMatch {
  /** As the file first spells it. Empty for business drives that name none. */
  name: string;
  drives: number;
  /** A purpose's id, or CREATE. */
  target: string;
  /** The team has a purpose of this name. */
  known: boolean;
}

export interface VehicleMatch {
  /** Null for drives that name none. */
  vehicle: VehicleFields | null;
  drives: number;
  /** A vehicle's id, or CREATE. */
  target: string;
  /** What the file knows of the matched vehicle and the account does not. */
  details?: Partial<VehicleFields>;
}

// With more unknown purposes than this, the column holds descriptions, which belong in the notes.
const MOST_NEW_PURPOSES = 25;

/** Gives each spelling's match. `offered` has the default purpose first. */
export function matchPurposes(
  drafts: Draft[],
  offered: Purpose[],
  mayCreate: boolean,
): Map<string, PurposeMatch> {
  const ids = new Map(offered.map(({ id, name }) => [foldText(name), id]));
  const byKey = new Map<string, PurposeMatch>();
  const bySpelling = new Map<string, PurposeMatch>();
  for (const { classification } of drafts) {
    if (classification.status !== "business") continue;
    const name = classification.purpose;
    let match = bySpelling.get(name);
    if (!match) {
      const key = foldText(name);
      match = byKey.get(key) ?? {
        name,
        drives: 0,
        target: ids.get(key) ?? offered[0]?.id ?? "",
        known: ids.has(key),
      };
      byKey.set(key, match);
      bySpelling.set(name, match);
    }
    match.drives += 1;
  }
  const unknown = [...byKey.values()].filter(({ name, known }) => name !== "" && !known);
  if (mayCreate && unknown.length <= Math.min(MOST_NEW_PURPOSES, LIMITS.purposes - offered.length)) {
    for (const match of unknown) match.target = CREATE;
  }
  return bySpelling;
}

/** By name or by plate. Namesakes with different plates are different vehicles. */
function isSameVehicle(given: VehicleFields, own: VehicleFields): boolean {
  const [name, plate, ownPlate] = [given.name, given.plate, own.plate].map((text) => foldText(text ?? ""));
  if (plate && ownPlate) return plate === ownPlate;
  return name === foldText(own.name) || name === ownPlate;
}

function newDetails({ plate, inServiceOn, odometer }: VehicleFields, own: VehicleFields) {
  const details = {
    ...(plate && !own.plate && { plate }),
    ...(inServiceOn && !own.inServiceOn && { inServiceOn }),
    ...(odometer.length > 0 && own.odometer.length === 0 && { odometer }),
  };
  return Object.keys(details).length > 0 ? details : undefined;
}

/** `undriven` are vehicles that the file lists whether or not a drive names them. */
export function matchVehicles(
  drafts: Draft[],
  undriven: VehicleFields[],
  own: readonly (VehicleFields & { id: string })[],
  defaultId: string,
): VehicleMatch[] {
  const counts = new Map<VehicleFields | null, number>(undriven.map((vehicle) => [vehicle, 0]));
  for (const { vehicle } of drafts) counts.set(vehicle, (counts.get(vehicle) ?? 0) + 1);
  let room = LIMITS.vehicles - own.length;
  return [...counts]
    .sort((a, b) => b[1] - a[1])
    .map(([vehicle, drives], rank) => {
      // Nobody has more vehicles than the limit, so the rest of a longer list is not worth a search.
      if (!vehicle || rank > LIMITS.vehicles) return { vehicle, drives, target: defaultId };
      const same = own.find((other) => isSameVehicle(vehicle, other));
      if (same) return { vehicle, drives, target: same.id, details: newDetails(vehicle, same) };
      room -= 1;
      return { vehicle, drives, target: room >= 0 ? CREATE : defaultId };
    });
}
