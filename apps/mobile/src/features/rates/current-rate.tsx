import { type Program, type Purpose, rateOn } from "@team-mileage/domain";
import { Key, rateText, Stack, Text } from "../../ui";
import { useRateBook, useTeamToday } from "./use-rate-book";

/** A purpose's rate today. */
export function CurrentRate({ purpose, program }: { purpose: Purpose; program: Program }) {
  const { currency } = useRateBook();
  const rate = rateOn(purpose, program, useTeamToday());
  return (
    <Stack gap="xs" align="flex-end">
      {rate ? <Text>{rateText(rate, currency)}</Text> : <Key tone="warning" label="No rate" />}
      {rate?.provisional && <Key tone="warning" label="Provisional" />}
    </Stack>
  );
}
