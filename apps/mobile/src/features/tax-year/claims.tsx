import { PAID_BEFORE_IMPORT, type TaxYear } from "@team-mileage/domain";
import { countText, distanceText, moneyText, Row, Section } from "../../ui";

export function Claims({ taxYear: { claims, unit } }: { taxYear: TaxYear }) {
  if (claims.length === 0) return null;
  return (
    <Section
      title="Claimed from an employer"
      note="These count as business distance, but are never deducted. The PDF lists each one."
    >
      {claims.map(({ teamId, employer, drives, distance, value, currency }) => (
        <Row
          key={`${teamId} ${employer}`}
          title={employer ?? PAID_BEFORE_IMPORT}
          detail={`${countText(drives, "drive")}, ${distanceText(distance, unit)}`}
          value={moneyText(value, currency)}
        />
      ))}
    </Section>
  );
}
