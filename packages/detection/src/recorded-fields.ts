import { type DriveFields, type Place, placeAt } from "@team-mileage/domain";
import type { DetectedDrive } from "./collect.ts";
import { pointOf } from "./movement.ts";

/** The fields that a detected drive settles. An end where the phone has spent a night is private. */
export function recordedFields(
  drive: DetectedDrive,
  timeZone: string,
  start: Place = placeAt("", pointOf(drive.start)),
  end: Place = placeAt("", pointOf(drive.end)),
): Pick<DriveFields, "times" | "distance" | "start" | "end" | "route" | "origin"> {
  const { startAt, endAt, metres, bridgedM, doubt, mocked, interrupted, route } = drive;
  return {
    times: { startAt, endAt, timeZone },
    distance: { metres, basis: "recorded", bridgedM },
    start: { ...start, private: start.private || drive.start.overnight },
    end: { ...end, private: end.private || drive.end.overnight },
    route,
    origin: {
      source: "auto",
      ...(doubt && { doubt }),
      ...(mocked && { mocked }),
      ...(interrupted && { interrupted }),
    },
  };
}
