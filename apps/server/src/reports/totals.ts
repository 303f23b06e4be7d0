import { cents, formatDecimal, formatMoney, type Report, type ReportTotals } from "@team-mileage/domain";
import { sql } from "kysely";
import type { Database } from "../database/tables.ts";
import type { Units } from "../drives/shared-drives.ts";
import type { VisibleDrives } from "../drives/visibility.ts";

interface Sums {
  drives: number;
  hundredths: number;
  feeCents: number;
  valueCents: number;
}

function addUp(groups: Sums[], currency: string): ReportTotals {
  const sum = (figure: keyof Sums) => groups.reduce((total, group) => total + group[figure], 0);
  return {
    drives: sum("drives"),
    distance: formatDecimal(sum("hundredths"), 2),
    fees: formatMoney(cents(sum("feeCents")), currency),
    value: formatMoney(cents(sum("valueCents")), currency),
  };
}

const byName = new Intl.Collator("en").compare;

/** Totals and breakdowns from one pass over the drives, so that they always agree. */
export async function summarize(
  db: Database,
  drives: VisibleDrives,
  { unit, currency }: Units,
): Promise<Pick<Report, "totals" | "byMember" | "byVehicle">> {
  const perVehicle = drives
    .select((eb) => [
      "drives.userId",
      "vehicleId",
      eb.fn.countAll<number>().as("drives"),
      eb.fn.sum<number>(unit === "mi" ? "hundredthsMi" : "hundredthsKm").as("hundredths"),
      sql<number>`sum("parkingCents" + "tollCents")`.as("feeCents"),
      sql<number>`coalesce(sum("valueCents"), 0)`.as("valueCents"),
    ])
    .groupBy(["drives.userId", "vehicleId"]);
  const groups = await db
    .selectFrom(perVehicle.as("sums"))
    .innerJoin("users", "users.id", "sums.userId")
    .leftJoin("records", (join) =>
      join
        .onRef("records.userId", "=", "sums.userId")
        .on("kind", "=", "vehicle")
        .onRef("records.id", "=", "vehicleId"),
    )
    .selectAll("sums")
    .select(["displayName as member", "records.name as vehicle"])
    .execute();
  groups.sort(
    (a, b) =>
      byName(a.member, b.member) ||
      byName(a.userId, b.userId) ||
      byName(a.vehicle ?? "", b.vehicle ?? "") ||
      byName(a.vehicleId, b.vehicleId),
  );

  return {
    totals: addUp(groups, currency),
    byMember: [...Map.groupBy(groups, ({ userId }) => userId)].map(([id, vehicles]) => {
      return { id, name: vehicles[0]?.member ?? "", ...addUp(vehicles, currency) };
    }),
    byVehicle: groups.map((group) => {
      return {
        id: group.vehicleId,
        userId: group.userId,
        name: group.vehicle ?? "",
        ...addUp([group], currency),
      };
    }),
  };
}
