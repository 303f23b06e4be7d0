import { setImmediate } from "node:timers/promises";
import { changeText } from "@team-mileage/domain";
import { csvLines } from "../csv/csv.ts";
import { inBatches } from "../database/batches.ts";
import { type HistoryScope, readEntries, selectPlaces } from "./entries.ts";

const HEADER = ["time", "by", "topic", "action", "details", "changes", "drive_id"];

/** Oldest first, in pieces. Only the entries' places are held all at once, so they are sorted just once. */
export async function* historyCsv(scope: HistoryScope): AsyncGenerator<string> {
  const { ofTeam, ofDrives } = selectPlaces(scope);
  const places = await ofTeam
    .unionAll(ofDrives)
    .orderBy("at")
    .orderBy("source")
    .orderBy("sequence")
    .execute();
  yield csvLines([HEADER]);
  for (const batch of inBatches(places)) {
    const entries = await readEntries(scope, batch);
    yield csvLines(
      entries.map(({ at, by, topic, action, details, changes, driveId }) => {
        return [at, by, topic, action, details, changes.map(changeText).join("; "), driveId];
      }),
    );
    await setImmediate();
  }
}
