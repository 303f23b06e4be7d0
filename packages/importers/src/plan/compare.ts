// Which of a file's drives are in the log already. Files round times to the minute and distances to a tenth,
// and name places as they like, so a drive is known by when it began and how far it went.
import {
  countBefore,
  type DriveFields,
  driveDate,
  localTime,
  MINUTE_MS,
  measuredMetres,
  type Times,
} from "@team-mileage/domain";
import { type Draft, NOON } from "../draft.ts";
import { each, stretch, type Work } from "../work.ts";

export type LoggedDrive = Pick<DriveFields, "times" | "distance" | "origin"> & { id: string };
type Compared = Pick<Draft, "times" | "distance" | "start" | "end" | "clock" | "exportedId">;

/** "present": the log has it. "overlap": the log has another drive at that time. "repeat": so has the file. */
export type Standing = "new" | "present" | "overlap" | "repeat";

// Half of the tenth of a mile to which other apps round, and a little for whole metres.
const ROUNDING_M = 85;
const AROUND = [0, -1, 1];

/** Drives by their minute and distance, found again within a minute and the rounding. */
function startIndex() {
  const minutes = new Map<number, Set<number>>();
  const minuteOf = (ms: number) => Math.floor(ms / MINUTE_MS);
  const stepOf = (metres: number) => Math.floor(metres / ROUNDING_M);
  return {
    add(ms: number, metres: number) {
      minutes.set(minuteOf(ms), (minutes.get(minuteOf(ms)) ?? new Set<number>()).add(stepOf(metres)));
    },
    has: (ms: number, metres: number) =>
      AROUND.some((minute) => {
        const steps = minutes.get(minuteOf(ms) + minute);
        return steps && AROUND.some((step) => steps.has(stepOf(metres) + step));
      }),
  };
}

function wallClock(times: Times): number {
  return Date.parse(`${driveDate({ times })}T${localTime(times.startAt, times.timeZone)}Z`);
}

const hasOnlyDate = ({ times, origin }: LoggedDrive) =>
  origin.source === "import" &&
  times.endAt === times.startAt &&
  [NOON, "00:00"].includes(localTime(times.startAt, times.timeZone));

/** Asks whether any of the drives was under way during a time. */
function busyTimes(drives: LoggedDrive[]): (times: Times) => boolean {
  const sorted = drives.map(({ times }) => times).sort((a, b) => a.startAt - b.startAt);
  let latest = 0;
  const latestEnds = sorted.map(({ endAt }) => {
    latest = Math.max(latest, endAt);
    return latest;
  });
  // Two drives in a row may share the minute in which one ends and the other begins.
  return ({ startAt, endAt }) => {
    const begun = countBefore(sorted, (other) => other.startAt < Math.max(startAt + 1, endAt - MINUTE_MS));
    return (latestEnds[begun - 1] ?? 0) > startAt + MINUTE_MS;
  };
}

/** Asked of each draft in turn, gives the earlier one that it repeats. Keys are made only where starts collide. */
function repeatFinder(drafts: readonly Compared[]): (index: number) => number | undefined {
  const byStart = new Map<number, number>();
  const byKey = new Map<string, number>();
  function firstWithKey(index: number): number {
    const { times, distance, start, end, exportedId } = drafts[index] as Compared;
    const key = [times.startAt, distance.metres, start.address, end.address, exportedId].join("\n");
    if (!byKey.has(key)) byKey.set(key, index);
    return byKey.get(key) ?? index;
  }
  return (index) => {
    const start = Math.floor((drafts[index] as Compared).times.startAt / MINUTE_MS);
    const earlier = byStart.get(start);
    if (earlier === undefined) return void byStart.set(start, index);
    firstWithKey(earlier);
    const first = firstWithKey(index);
    return first === index ? undefined : first;
  };
}

interface OnDate {
  date: string;
  metres: number;
  /** Of a draft; a logged drive has none. */
  index?: number;
  paired?: boolean;
}

/** Pairs drafts with logged drives of their date and distance, one to one: the same trip twice a day is two. */
function pairByDate(drafts: OnDate[], logged: OnDate[]): void {
  const order = (a: OnDate, b: OnDate) =>
    a.date === b.date ? a.metres - b.metres : a.date < b.date ? -1 : 1;
  const free = logged.filter(({ paired }) => !paired).sort(order);
  let next = 0;
  for (const draft of [...drafts].sort(order)) {
    const least = { date: draft.date, metres: draft.metres - ROUNDING_M };
    while (next < free.length && order(free[next] as OnDate, least) < 0) next += 1;
    const other = free[next];
    if (other?.date !== draft.date || other.metres > draft.metres + ROUNDING_M) continue;
    [draft.paired, other.paired] = [true, true];
    next += 1;
  }
}

/** Each draft's standing, and for a repeat the index of the draft that it repeats. */
export function* compare(
  drafts: readonly Compared[],
  log: readonly LoggedDrive[],
): Work<{ standing: Standing; repeats?: number }[]> {
  const exportedIds = new Set(drafts.map(({ exportedId }) => exportedId));
  const ids = new Set<string | undefined>();
  const [byInstant, byWallClock] = [startIndex(), startIndex()];
  const timed: LoggedDrive[] = [];
  const logged = { timed: [] as OnDate[], dated: [] as OnDate[] };
  const indexLog = each(log, (drive) => {
    const { id, times, distance } = drive;
    const onlyDate = hasOnlyDate(drive);
    ids.add(id);
    if (!exportedIds.has(id)) {
      logged[onlyDate ? "dated" : "timed"].push({
        date: driveDate(drive),
        metres: measuredMetres(distance),
      });
    }
    if (onlyDate) return;
    timed.push(drive);
    const wall = wallClock(times);
    for (const metres of [distance.metres, measuredMetres(distance)]) {
      byInstant.add(times.startAt, metres);
      byWallClock.add(wall, metres);
    }
  });
  yield* stretch(indexLog, 0, 0.4);

  const isBusy = busyTimes(timed);
  const firstAlike = repeatFinder(drafts);
  const unmatched = { timed: [] as OnDate[], dated: [] as OnDate[] };
  const results: { standing: Standing; repeats?: number }[] = [];
  const lookUp = each(drafts, (draft, index) => {
    const { times, distance, clock } = draft;
    const present =
      ids.has(draft.exportedId) ||
      (clock !== "date" && byInstant.has(times.startAt, distance.metres)) ||
      // The same file read in another zone is still the same drives.
      (clock === "wall" && timed.length > 0 && byWallClock.has(wallClock(times), distance.metres));
    if (present) return void results.push({ standing: "present" });
    if (log.length > 0) {
      unmatched[clock === "date" ? "dated" : "timed"].push({
        date: driveDate(draft),
        metres: distance.metres,
        index,
      });
    }
    const repeats = firstAlike(index);
    if (clock !== "date" && isBusy(times)) results.push({ standing: "overlap" });
    else results.push(repeats === undefined ? { standing: "new" } : { standing: "repeat", repeats });
  });
  yield* stretch(lookUp, 0.4, 0.9);

  pairByDate(unmatched.timed, logged.dated);
  pairByDate(unmatched.dated, [...logged.dated, ...logged.timed]);
  for (const { index = 0, paired } of [...unmatched.timed, ...unmatched.dated]) {
    if (paired) results[index] = { standing: "present" };
  }
  return results;
}
