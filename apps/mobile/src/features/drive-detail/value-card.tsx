import { type Cents, mileageCents } from "@team-mileage/domain";
import { Card, distanceText, Key, moneyText, rateText, Stack, Text } from "../../ui";
import type { DriveProps } from "./use-drive-edit";

/** A business drive's value, and the sum that gives it. */
export function ValueCard({ drive }: DriveProps) {
  const { rate, valueCents, distance, parkingCents, tollCents } = drive;
  if (!rate || valueCents === null) {
    return (
      <Card>
        <Text color="textMuted">No value yet: there is no rate for this purpose on this device.</Text>
      </Card>
    );
  }
  const { currency } = rate;
  const line = (what: string, amount: Cents) => (
    <Stack row justify="space-between" align="flex-start">
      <Stack fill>
        <Text color="textMuted">{what}</Text>
      </Stack>
      <Text>{moneyText(amount, currency)}</Text>
    </Stack>
  );
  return (
    <Card role="group" aria-label="Value">
      <Stack row wrap gap="sm" justify="space-between">
        <Text variant="figure" color="business">
          {moneyText(valueCents, currency)}
        </Text>
        {rate.provisional && <Key tone="warning" label="Provisional" />}
      </Stack>
      <Stack gap="xs">
        {line(
          `${distanceText(distance.metres, rate.unit)} × ${rateText(rate, currency)}`,
          mileageCents(distance.metres, rate, currency),
        )}
        {parkingCents > 0 && line("+ parking", parkingCents)}
        {tollCents > 0 && line("+ tolls", tollCents)}
      </Stack>
      {rate.provisional && (
        <Text variant="caption" color="textMuted">
          The published rate for this date has not been entered yet, so the last known one stands in.
        </Text>
      )}
    </Card>
  );
}
