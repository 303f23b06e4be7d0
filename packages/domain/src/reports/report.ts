import { string, type TestContext } from "yup";
import { type Basis, STATUSES, type Status } from "../drives/drive.ts";
import { dateInput, exactObject, idInput } from "../inputs.ts";
import type { Unit } from "../money/distance.ts";
import type { LocalDate } from "../time/calendar.ts";

/** A yup test for any object with `from` and `to`. */
export const inDateOrder = (
  { from, to }: { from?: LocalDate | null; to?: LocalDate | null },
  { createError }: TestContext,
) => !from || !to || from <= to || createError({ path: "to", message: "To can't be before From." });

export const reportFilterSchema = exactObject({
  member: idInput("Member"),
  from: dateInput("From"),
  to: dateInput("To"),
  status: string().oneOf(STATUSES),
  vehicle: idInput("Vehicle"),
  purpose: idInput("Purpose"),
  team: idInput("Team"),
}).test(inDateOrder);

/** Without a status, a report holds business drives. */
export interface ReportFilter {
  member?: string;
  from?: LocalDate;
  to?: LocalDate;
  status?: Status;
  vehicle?: string;
  purpose?: string;
  /** A former team, for one's own drives that were claimed from it. Left out, the current team. */
  team?: string;
}

/** A drive as its team's admins may see it, and no more. Decimals are strings. */
export interface SharedDrive {
  id: string;
  userId: string;
  member: string;
  status: Status;
  date: LocalDate;
  startAt: string;
  endAt: string;
  /** Shared labels, never more. */
  startAddress: string;
  endAddress: string;
  distance: string;
  firstDistance: string | null;
  basis: Basis;
  vehicleId: string;
  vehicle: string;
  purposeId: string | null;
  purpose: string | null;
  notes: string;
  rateApplied: string | null;
  rateUnit: Unit | null;
  provisional: boolean;
  parkingFee: string;
  tollFee: string;
  /** Includes the fees. Null where there is no rate. */
  value: string | null;
}

/** Each figure is the sum of the rows' own rounded figures. */
export interface ReportTotals {
  drives: number;
  distance: string;
  fees: string;
  value: string;
}

export interface ReportGroup extends ReportTotals {
  id: string;
  name: string;
}

/** How many business drives have a value that may yet change. */
interface Unsettled {
  /** Valued at the last known rate, until the year's own is published. */
  provisional: number;
  /** Their purpose has no rate, so they add distance and fees but no value. */
  unrated: number;
}

export interface Page<Item> {
  items: Item[];
  /** Pass as `cursor` for the next page. */
  next: string | null;
}

export interface Report extends Page<SharedDrive> {
  unit: Unit;
  currency: string;
  totals: ReportTotals;
  unsettled: Unsettled;
  byMember: ReportGroup[];
  byVehicle: (ReportGroup & { userId: string })[];
}

export interface Named {
  id: string;
  name: string;
}

/** What a report can be narrowed to: only what appears on drives that the viewer may see. */
export interface ReportChoices {
  members: Named[];
  vehicles: (Named & { userId: string })[];
  purposes: Named[];
  /** Teams that the viewer has left, and claimed drives from. */
  formerTeams: Named[];
}
