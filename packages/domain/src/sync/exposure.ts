import type { Classification, Status } from "../drives/drive.ts";
import type { Place } from "../places/place.ts";

const BY_STATUS: Record<Status, number> = { personal: -1, unclassified: 0, business: 1 };

/** 0 if a field's value keeps something from the team, and -1 if the driver chose it for that. Otherwise 1. */
export function exposure(field: string, value: unknown): number {
  if (field === "classification") return BY_STATUS[(value as Classification).status];
  if (field === "deletedAt") return value === null ? 1 : -1;
  if (field === "private") return value ? -1 : 1;
  if (field === "start" || field === "end") return (value as Place).private ? -1 : 1;
  return 1;
}

const sightOf = (edit: object) =>
  Object.entries(edit).flatMap(([field, value]) =>
    field === "classification" || field === "deletedAt" ? exposure(field, value) : [],
  );

/** Whether an edit of a drive takes it out of its team's sight, or keeps it so. */
export const hides = (edit: object) => sightOf(edit).some((level) => level <= 0);

/** Whether an edit of a drive makes it business or restores it. */
export const shows = (edit: object) => sightOf(edit).some((level) => level > 0);

/** For a drive that holds some miles which its driver hid: a business one goes back to be classified. */
export const outOfSight = (classification: Classification): Classification =>
  classification.status === "business" ? { status: "unclassified" } : classification;
