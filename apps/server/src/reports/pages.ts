import { setImmediate } from "node:timers/promises";
import { pageOf, type SharedRow, selectShared, toDrivePage } from "../drives/shared-drives.ts";
import type { VisibleDrives } from "../drives/visibility.ts";

/** About 10 ms of work, which is as long as an export keeps other requests waiting. */
const ROWS_PER_PAGE = 1_000;

/** Every drive, oldest first, a page at a time. Nothing is held open in the database between pages. */
export async function* drivePages(drives: VisibleDrives): AsyncGenerator<SharedRow[]> {
  for (let cursor: string | undefined; ; ) {
    const rows = await selectShared(pageOf(drives, { size: ROWS_PER_PAGE, cursor, order: "asc" })).execute();
    const { items, next } = toDrivePage(rows, ROWS_PER_PAGE, (row) => row);
    yield items;
    if (!next) return;
    cursor = next;
    // SQLite answers without ever leaving the event loop's turn.
    await setImmediate();
  }
}
