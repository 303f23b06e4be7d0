import type { StatementPreview } from "@team-mileage/domain";
import type { ReactNode } from "react";
import { Banner, Card, countText, distanceText, moneyText, numberText, Stack, space, Text } from "../../ui";
import { StatementLines } from "./statement-lines";
import { periodText } from "./statement-text";

interface BodyProps {
  statement: StatementPreview;
  /** Beside the period. */
  keys?: ReactNode;
  /** Between the figures and the lines. */
  children?: ReactNode;
}

/** A statement's figures and lines, the same before and after it is submitted. */
export function StatementBody({ statement, keys, children }: BodyProps) {
  const { member, team, currency, total, wages, waiting, lines } = statement;
  const money = (amount: string) => moneyText(amount, currency);
  const figures = [
    ["Drives", numberText(statement.drives)],
    ["Distance", distanceText(statement.distance, statement.unit)],
    ...(Number(wages) > 0
      ? [
          ["Tax-free", money(statement.taxFree)],
          ["Above the IRS rate", money(wages)],
        ]
      : []),
  ];
  const unflagged = lines.filter(({ flags }) => flags.length === 0);
  return (
    <>
      <Card>
        <Stack gap="xs">
          <Stack row wrap gap="sm">
            <Text variant="heading">{periodText(statement)}</Text>
            {keys}
          </Stack>
          <Text color="textMuted">{`${member} · ${team}`}</Text>
        </Stack>
        <Stack
          row
          wrap
          gap="xl"
          align="flex-end"
          role="group"
          aria-label="Totals"
          style={{ rowGap: space.sm }}
        >
          <Text variant="figure" style={{ flexGrow: 1, flexBasis: 280 }}>
            {money(total)}
          </Text>
          {figures.map(([label, text]) => (
            <Stack key={label} gap="none" accessible>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text variant="heading">{text}</Text>
            </Stack>
          ))}
        </Stack>
      </Card>
      {children}
      {Number(total) < 0 && (
        <Banner
          tone="neutral"
          message={`Nothing is due. ${money(total)} is carried to the next statement.`}
        />
      )}
      {waiting > 0 && (
        <Banner
          message={`${countText(waiting, "drive has", "drives have")} no rate yet, and will be added once an admin sets one.`}
        />
      )}
      <StatementLines
        title="Flagged for review"
        lines={lines.filter(({ flags }) => flags.length > 0)}
        statement={statement}
      />
      <StatementLines
        title="From earlier periods"
        lines={unflagged.filter(({ kind }) => kind !== "drive")}
        statement={statement}
      />
      <StatementLines
        title="Drives"
        lines={unflagged.filter(({ kind }) => kind === "drive")}
        statement={statement}
      />
    </>
  );
}
