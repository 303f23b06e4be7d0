// A tax year as it is shown and sent. Distances and amounts are decimals, such as "12.00".
import type { Unit } from "../money/distance.ts";
import type { OdometerReading } from "../records/vehicle.ts";
import type { DateRange, LocalDate } from "../time/calendar.ts";
import type { OdometerCover } from "./odometer.ts";
import type { DeductibleUse } from "./tax-line.ts";

export interface VehicleYear {
  id: string;
  name: string;
  inServiceOn: LocalDate | null;
  /** The year's, and one of the day before or after it. */
  readings: OdometerReading[];
  odometer: OdometerCover;
  total: string;
  /** Claimed drives included. */
  business: string;
  claimed: string;
  commuting: string;
  /** The total less business and commuting. */
  other: string;
  unclassified: string;
  /** What the odometer shows beyond the log, and the other way round. At most one is above zero. */
  unlogged: string;
  overLogged: string;
  /** Per cent, to one decimal. Null for a vehicle that did not move. */
  businessShare: string | null;
}

export interface DeductionSums {
  drives: number;
  distance: string;
  mileage: string;
  fees: string;
  total: string;
  provisional: boolean;
}

export interface UseDeduction extends DeductionSums {
  use: DeductibleUse;
  periods: (DeductionSums & DateRange & { rate: string })[];
}

/** The drives claimed from one team, or with no name those that were paid before they were imported. */
export interface Claim {
  teamId: string | null;
  employer: string | null;
  drives: number;
  distance: string;
  value: string;
  currency: string;
}

export interface TaxYear {
  year: number;
  unit: Unit;
  /** Of all vehicles together. */
  business: string;
  total: string;
  businessShare: string | null;
  vehicles: VehicleYear[];
  /** Business, then medical and charity where there are such drives. Null outside the US, and before the table's first year. */
  deductions: UseDeduction[] | null;
  claims: Claim[];
  /** Whether `ownFirm` was asked for and allowed. */
  ownFirm: boolean;
}
