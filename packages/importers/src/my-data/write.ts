import {
  type Account,
  type DriveRecord,
  driveValue,
  formatMoney,
  formatRate,
  indexPurposes,
  type RecordOf,
  type WorkDay,
} from "@team-mileage/domain";

export const MY_DATA = { format: "team-mileage", version: 1 };

export interface MyData {
  account: Account;
  /** Deleted records may be passed too. */
  drives: readonly DriveRecord[];
  vehicles: readonly RecordOf<"vehicle">[];
  favorites: readonly RecordOf<"favorite">[];
  workHours: WorkDay[];
  now: number;
}

/** All that a user keeps, private drives and routes included, as JSON with one record a line. */
export function exportMyData({ account, drives, vehicles, favorites, workHours, now }: MyData): string {
  const purposes = indexPurposes(account.rateBooks);
  const kept = drives.filter(({ fields }) => fields.deletedAt === null);
  const driven = new Set(kept.map(({ fields }) => fields.vehicleId));
  const flat = ({ id, fields }: { id: string; fields: object }) => ({ id, ...fields });
  const lists = {
    workHours,
    vehicles: vehicles.filter(({ id, fields }) => fields.deletedAt === null || driven.has(id)).map(flat),
    // A private favorite goes on hiding the drives from before it was deleted.
    favorites: favorites.filter(({ fields }) => fields.deletedAt === null || fields.private).map(flat),
    drives: kept
      .sort((a, b) => a.fields.times.startAt - b.fields.times.startAt)
      .map(({ id, fields, valuation: { rate } }) => {
        const { classification } = fields;
        const value = driveValue(fields, rate);
        return {
          id,
          ...fields,
          purpose:
            classification.status === "business"
              ? purposes.get(classification.purposeId)?.purpose.name
              : undefined,
          rate: rate ? `${formatRate(rate.e4)}/${rate.unit}` : undefined,
          value: rate && value !== null ? formatMoney(value, rate.currency) : undefined,
        };
      }),
  };
  const { user, team } = account;
  const about = {
    ...MY_DATA,
    exportedAt: new Date(now).toISOString(),
    email: user.email,
    displayName: user.displayName,
    team: team.name,
    currency: team.currency,
  };
  const members = [
    ...Object.entries(about).map(([key, value]) => `"${key}": ${JSON.stringify(value)}`),
    ...Object.entries(lists).map(
      ([key, items]) => `"${key}": [\n${items.map((item) => JSON.stringify(item)).join(",\n")}\n]`,
    ),
  ];
  return `{\n${members.join(",\n")}\n}\n`;
}
