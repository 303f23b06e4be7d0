import { IRS_RATES, IRS_TABLE_SOURCE } from "@team-mileage/domain";
import { useState } from "react";
import { Button, dateText, rateText, Stack, Table, Text } from "../../ui";

const NEWEST_FIRST = [...IRS_RATES.business].reverse();
const RECENT = 3;

/** The rates that a US team starts from, shown for its admin to confirm. */
export function IrsTable({ confirmedBy }: { confirmedBy: string }) {
  const [whole, setWhole] = useState(false);
  return (
    <Stack gap="sm">
      <Table
        label="IRS standard mileage rates"
        items={whole ? NEWEST_FIRST : NEWEST_FIRST.slice(0, RECENT)}
        keyOf={({ from }) => from}
        columns={[
          { title: "From", cell: ({ from }) => dateText(from) },
          { title: "Business", cell: ({ rate }) => rateText(rate, "USD"), numeric: true },
        ]}
      />
      <Text variant="caption" color="textMuted">
        {IRS_TABLE_SOURCE} {confirmedBy} confirms them, and you can correct any of them later.
      </Text>
      {!whole && <Button kind="link" label="Show earlier years" onPress={() => setWhole(true)} />}
    </Stack>
  );
}
