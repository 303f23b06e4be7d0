import type { AliasableExpression } from "kysely";
import type { Database } from "../database/tables.ts";
import type { VisibleDrives } from "./visibility.ts";

export type DriveKeys = AliasableExpression<{ pickedId: string; pickedUserId: string }>;

/**
 * Those of the visible drives whose keys are given. Asked with `in`, SQLite walks all of the team's drives
 * for them; a cross join makes it start from the keys.
 */
export function pickedDrives(db: Database, visible: VisibleDrives, keys: DriveKeys): VisibleDrives {
  const picked = db
    .selectFrom(keys.as("picked"))
    .crossJoin(visible.selectAll().as("drives"))
    .whereRef("drives.id", "=", "pickedId")
    .whereRef("drives.userId", "=", "pickedUserId");
  // It has every column of `drives` under that name, and the keys' columns clash with none.
  return picked as unknown as VisibleDrives;
}
