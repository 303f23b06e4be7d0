import type { DateRange, Report, ReportSeries } from "@team-mileage/domain";
import { BarChart, dateText, distanceText, moneyText, rangeText, Section } from "../../ui";
import type { Filter } from "./filter";

const SHORT_LABELS: Record<ReportSeries["step"], (period: DateRange) => string> = {
  day: ({ from }) => dateText(from, "dayMonth"),
  week: ({ from }) => dateText(from, "dayMonth"),
  month: ({ from }) => dateText(from, "monthShort"),
  year: ({ from }) => from.slice(0, 4),
};

interface ChartProps {
  series: ReportSeries | undefined;
  report: Report;
  filter: Filter;
}

export function ReportChart({ series, report: { unit, currency }, filter }: ChartProps) {
  if (!series || series.periods.length < 2) return null;
  const valued = !filter.status;
  const label = `${valued ? "Value" : "Distance"} by ${series.step}`;
  return (
    <Section title={label}>
      <BarChart
        label={label}
        bars={series.periods.map((period) => ({
          label: rangeText(period),
          shortLabel: SHORT_LABELS[series.step](period),
          value: Number(valued ? period.value : period.distance),
        }))}
        format={(figure) => {
          const decimal = figure.toFixed(Number.isInteger(figure) ? 0 : 2);
          return valued ? moneyText(decimal, currency) : distanceText(decimal, unit);
        }}
      />
    </Section>
  );
}
