import { type DetectedDrive, detectStepwise, type Fix, recordedFields } from "@team-mileage/detection";
import { emptyReading, type Format, type ImportFile, PLAIN_DRAFT } from "../draft.ts";
import type { LineNote } from "../line-note.ts";
import { each, stretch, type Work } from "../work.ts";
import { readGpx } from "./gpx.ts";
import { readTraceCsv } from "./trace-csv.ts";

function* traceFile(
  format: Format,
  fixes: Fix[],
  problems: LineNote[],
  lines?: Map<number, number>,
): Work<ImportFile> {
  const drives: DetectedDrive[] = yield* stretch(detectStepwise(fixes), 0.5, 1);
  return {
    format,
    *read({ timeZone }) {
      const reading = { ...emptyReading(), problems };
      yield* each(drives, (drive) => {
        const { origin, ...fields } = recordedFields(drive, timeZone);
        const { source: _source, ...marks } = origin;
        reading.drafts.push({ ...PLAIN_DRAFT, ...fields, marks, line: lines?.get(drive.startAt) ?? 1 });
      });
      return reading;
    },
  };
}

/** A receiver with no clock gets every point wrong in one way. That is said once. */
function gathered([first, ...others]: LineNote[]): LineNote[] {
  if (!first || others.length < 20) return first ? [first, ...others] : [];
  return [{ ...first, message: `${first.message} ${others.length} more points can't be read.` }];
}

export function* openGpx(bytes: Uint8Array): Work<ImportFile> {
  const { fixes, lines, unreadable, untimed } = yield* stretch(readGpx(bytes), 0, 0.5);
  return yield* traceFile("gpx", fixes, [...gathered(unreadable), ...(untimed ? [untimed] : [])], lines);
}

export function* openTraceCsv(bytes: Uint8Array): Work<ImportFile> {
  return yield* traceFile("trace", yield* stretch(readTraceCsv(bytes), 0, 0.5), []);
}
