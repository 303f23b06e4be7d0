import { string } from "yup";
import { dateInput, exactObject, idInput } from "../inputs.ts";

/** Which of the team's business drives to reprice. Every filter is optional. */
export const repricingFilterSchema = exactObject({
  from: dateInput("From"),
  to: dateInput("To"),
  purpose: idInput("Purpose"),
  /** "provisional" leaves alone the drives that were valued at a confirmed rate. */
  only: string().oneOf(["provisional"] as const),
});
export type RepricingFilter = typeof repricingFilterSchema.__outputType;

export interface RepricingTotals {
  drives: number;
  before: string;
  after: string;
  difference: string;
}

/** What giving drives the rate now in force on their dates would change. */
export interface RepricingPreview extends RepricingTotals {
  /** Applying needs this back, and is refused if the drives or rates have changed since. */
  version: string;
  /** Rates read like "0.725/mi". */
  changes: (RepricingTotals & { purpose: string; fromRate: string | null; toRate: string })[];
}
