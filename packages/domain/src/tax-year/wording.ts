// The words that the tax year's page and its PDF share.
import type { OdometerCover } from "./odometer.ts";
import type { DeductibleUse, Lack } from "./tax-line.ts";

export const NOT_TAX_ADVICE = "This is a record of your driving, not tax advice.";
export const PAID_BEFORE_IMPORT = "Paid before import";
export const PROVISIONAL_RATE =
  "This year's IRS rate is not known here yet, so the last known one stands in for it.";

export const USE_NAMES: Record<DeductibleUse, string> = {
  business: "Business",
  medical: "Medical",
  charity: "Charity",
};

export const LACK_NAMES: Record<Lack, string> = {
  classification: "Not classified",
  destination: "No destination",
  distance: "No distance",
  purpose: "No stated purpose",
};

/** Where a vehicle's total comes from. */
export const TOTAL_SOURCES: Record<OdometerCover, string> = {
  whole: "Odometer",
  part: "Odometer and log",
  none: "Logged drives only",
};
