import {
  type DeductionSums,
  PROVISIONAL_RATE,
  TAX_CURRENCY,
  type TaxYear,
  USE_NAMES,
} from "@team-mileage/domain";
import {
  Banner,
  countText,
  distanceText,
  Figures,
  moneyText,
  numberText,
  Row,
  rangeText,
  Section,
  Text,
} from "../../ui";

const dollars = (amount: string) => moneyText(amount, TAX_CURRENCY);
export const shareText = (share: string | null) => (share === null ? "–" : `${numberText(share)}%`);

export function YearFigures({ taxYear }: { taxYear: TaxYear }) {
  const { deductions, claims, business, total, businessShare, unit } = taxYear;
  // Where an employer was asked for every drive, a deduction of nothing would head a full year.
  const own = deductions?.find(
    ({ use, drives }) => use === "business" && (drives > 0 || claims.length === 0),
  );
  return (
    <>
      <Figures
        label="Totals"
        figures={[
          ...(own
            ? [
                {
                  label: `Business deduction${own.provisional ? ", provisional" : ""}`,
                  text: dollars(own.total),
                },
              ]
            : []),
          { label: own ? "Business" : "Business driving", text: distanceText(business, unit) },
          { label: "All driving", text: distanceText(total, unit) },
          { label: "Business share", text: shareText(businessShare) },
        ]}
      />
      {deductions?.some(({ provisional }) => provisional) && (
        <Banner title="Provisional" message={PROVISIONAL_RATE} />
      )}
    </>
  );
}

const drivesAndMiles = ({ drives, distance }: DeductionSums) =>
  `${countText(drives, "drive")}, ${distanceText(distance, "mi")}`;

export function Deductions({ deductions }: Pick<TaxYear, "deductions">) {
  return deductions
    ?.filter(({ drives }) => drives > 0)
    .map(({ use, periods, fees, total }) => (
      <Section key={use} title={`${USE_NAMES[use]} deduction`} aside={<Text strong>{dollars(total)}</Text>}>
        {periods.map((period) => (
          <Row
            key={period.from}
            title={rangeText(period)}
            detail={`${drivesAndMiles(period)} at ${dollars(period.rate)}${period.provisional ? ", provisional" : ""}`}
            value={dollars(period.mileage)}
          />
        ))}
        {Number(fees) > 0 && <Row title="Parking and tolls" value={dollars(fees)} />}
      </Section>
    ));
}
