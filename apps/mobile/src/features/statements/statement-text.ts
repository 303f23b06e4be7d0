import {
  cents,
  type DateRange,
  monthOf,
  parseMoney,
  type StatementStatus,
  type StatementSummary,
  sumCents,
} from "@team-mileage/domain";
import { dateText, moneyText, rangeText, type Tone } from "../../ui";

export const STATUS_KEYS: Record<StatementStatus, { label: string; tone: Tone }> = {
  submitted: { label: "Submitted", tone: "neutral" },
  returned: { label: "Returned", tone: "danger" },
  approved: { label: "Approved", tone: "personal" },
  paid: { label: "Paid", tone: "business" },
};

/** A whole month by its name. */
export function periodText(period: DateRange): string {
  const { from, to } = monthOf(period.from);
  return from === period.from && to === period.to ? dateText(from, "month") : rangeText(period);
}

/** The sum of one figure over statements of one team. */
export function sumText(statements: readonly StatementSummary[], figure: "due" | "wages", currency: string) {
  return moneyText(sumCents(statements.map((each) => parseMoney(each[figure]) ?? cents(0))), currency);
}
