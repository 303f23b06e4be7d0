import { STATUS_NAMES, type Status } from "@team-mileage/domain";
import { moneyText, Row, Stack, Table, Text, useWide } from "../../ui";
import type { Spent } from "./spending";

type Line = Spent & { id: string; name: string };

interface SpendTableProps {
  by: "Month" | "Vehicle";
  lines: readonly Line[];
  all: Spent;
  statuses: readonly Status[];
  currency: string;
}

/** A table where there is room, and rows on a phone. */
export function SpendTable({ by, lines, all, statuses, currency }: SpendTableProps) {
  const wide = useWide();
  const kinds = [
    { title: "Parking", part: "parking" },
    { title: "Tolls", part: "tolls" },
  ] as const;
  const classes = statuses.map((part) => ({ title: STATUS_NAMES[part], part }));

  if (wide) {
    const parts = [...kinds, ...classes, { title: "Total", part: "total" } as const];
    return (
      <Table
        label={`Parking and tolls by ${by.toLowerCase()}`}
        items={lines}
        keyOf={({ id }) => id}
        columns={[
          { title: by, cell: ({ name }) => name, flex: 2 },
          ...parts.map(({ title, part }) => ({
            title,
            numeric: true,
            cell: (line: Line) => moneyText(line[part], currency),
          })),
        ]}
        totals={["Total", ...parts.map(({ part }) => moneyText(all[part], currency))]}
      />
    );
  }

  const caption = (line: Line, parts: readonly { title: string; part: keyof Spent }[]) => (
    <Text variant="caption" color="textMuted">
      {parts
        .flatMap(({ title, part }) =>
          line[part] > 0 ? [`${title}\u00A0${moneyText(line[part], currency)}`] : [],
        )
        .join(" · ")}
    </Text>
  );
  return lines.map((line) => (
    <Row
      key={line.id}
      title={line.name}
      detail={
        <Stack gap="none">
          {caption(line, kinds)}
          {caption(line, classes)}
        </Stack>
      }
      value={moneyText(line.total, currency)}
    />
  ));
}
