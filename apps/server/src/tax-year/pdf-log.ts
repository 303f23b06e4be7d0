// The itemised part of a tax year's PDF. Commutes and other personal drives are never listed.
import {
  DEDUCTIBLE_USES,
  driveValue,
  employerOf,
  formatDecimal,
  formatMoney,
  formatRate,
  ownLabel,
  PAID_BEFORE_IMPORT,
  type TaxLine,
  USE_NAMES,
} from "@team-mileage/domain";
import type { PdfColumn, PdfRow, PdfTable } from "../pdf/document.ts";
import { driveCount, grouped } from "../pdf/wording.ts";
import { PROVISIONAL_MARK } from "../reports/pdf-log.ts";
import type { LoadedTaxYear } from "./load.ts";

interface LogColumn extends PdfColumn {
  cell(line: TaxLine): string;
  total?(lines: TaxLine[]): string;
}

/** A column of hundredths, of a mile or of a dollar, with their sum beneath. */
function summed(label: string, amountOf: (line: TaxLine) => number): LogColumn {
  const total = (lines: TaxLine[]) =>
    grouped(
      formatDecimal(
        lines.reduce((sum, line) => sum + amountOf(line), 0),
        2,
      ),
    );
  return { label, align: "right", cell: (line) => total([line]), total };
}

const DEDUCTION_COLUMNS: LogColumn[] = [
  {
    label: "Rate",
    align: "right",
    cell: ({ deduction }) =>
      deduction ? (deduction.rate.provisional ? PROVISIONAL_MARK : "") + formatRate(deduction.rate.e4) : "",
  },
  summed("Fees", ({ deduction }) => deduction?.feeCents ?? 0),
  summed("Deduction", ({ deduction }) => (deduction ? deduction.mileageCents + deduction.feeCents : 0)),
];

function logTable(heading: string, columns: LogColumn[], lines: TaxLine[]): PdfTable[] {
  if (lines.length === 0) return [];
  const rows = lines.map((line): PdfRow => {
    const cells = columns.map(({ cell }) => cell(line));
    return line.drive.notes.trim() ? { cells, note: line.drive.notes } : cells;
  });
  const total = columns
    .map(({ total }) => total?.(lines) ?? "")
    .with(0, `Total, ${driveCount(lines.length)}`);
  return [
    {
      heading,
      columns: columns.map(({ label, width, align }) => ({ label, width, align })),
      rows: [...rows, { total }],
    },
  ];
}

export function logTables({ taxYear, lines, input }: LoadedTaxYear): PdfTable[] {
  const { favorites, rateBooks } = input;
  const vehicles = new Map(input.vehicles.map(({ id, name }) => [id, name]));
  const journey: LogColumn[] = [
    { label: "Date", cell: ({ drive }) => drive.date },
    { label: "Vehicle", width: 3, cell: ({ drive }) => vehicles.get(drive.vehicleId) ?? "" },
    { label: "From", width: 5, cell: ({ drive }) => ownLabel(drive.start, favorites) },
    { label: "To", width: 5, cell: ({ drive }) => ownLabel(drive.end, favorites) },
  ];
  const purpose: LogColumn = { label: "Purpose", width: 3, cell: (line) => line.purpose };
  const distance: LogColumn[] = [
    { label: "Basis", cell: ({ drive }) => drive.distance.basis },
    summed(`Distance (${taxYear.unit})`, ({ hundredths }) => hundredths),
  ];
  const claim: LogColumn[] = [
    {
      label: "Claimed from",
      width: 4,
      cell: ({ drive }) => employerOf(drive, rateBooks) ?? PAID_BEFORE_IMPORT,
    },
    {
      label: "Value",
      align: "right",
      cell({ drive }) {
        const value = driveValue(drive, drive.rate);
        return drive.rate && value !== null ? grouped(formatMoney(value, drive.rate.currency)) : "–";
      },
    },
  ];
  const usedFor = (wanted: TaxLine["use"]) => lines.filter(({ use }) => use === wanted);
  return [
    ...DEDUCTIBLE_USES.flatMap((use) =>
      logTable(
        `${USE_NAMES[use]} drives`,
        [
          ...journey,
          ...(use === "business" ? [purpose] : []),
          ...distance,
          ...(taxYear.deductions ? DEDUCTION_COLUMNS : []),
        ],
        usedFor(use),
      ),
    ),
    ...logTable(
      "Drives claimed from an employer",
      [...journey, purpose, ...distance, ...claim],
      usedFor("claimed"),
    ),
  ];
}
